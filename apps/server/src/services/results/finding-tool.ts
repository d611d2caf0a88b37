import { findingSchema, MAX_PATH_LENGTH } from '@pennant/shared';
import * as z from 'zod';

import type { AgentTool } from '../agents/agent-tool';
import type { FindingStore } from './finding-store';

const MAX_FINDING_LENGTH = 2000;

export const FINDING_INSTRUCTIONS =
  'The user reviews this session on a phone, from a summary of changed files and findings. Call record_finding ' +
  'once for each thing that they should know and that the diff does not show: a bug that you left, a risk, or ' +
  'an assumption. After your last edit, run the tests without piping their output, so that the exit status is known.';

const findingInputSchema = z.object({
  severity: findingSchema.shape.severity.describe(
    'error: something is broken. warn: something needs a review or a decision. info: useful to know.',
  ),
  text: z.string().trim().min(1).max(MAX_FINDING_LENGTH).describe('One or two sentences.'),
  file: z.string().max(MAX_PATH_LENGTH).optional().describe('The path, relative to the repository root.'),
});

export function createFindingTool(
  findings: FindingStore,
  sessionId: string,
): AgentTool<typeof findingInputSchema.shape> {
  return {
    name: 'record_finding',
    description: "Records a finding that the user sees in this session's result.",
    inputSchema: findingInputSchema,
    execute({ severity, text, file }) {
      findings.addFinding({ sessionId, severity, text, file: file || null });
      return 'Finding recorded.';
    },
  };
}
