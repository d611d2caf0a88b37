import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import * as z from 'zod';

import type { ExternalProcess } from '../../db/schema/external-sessions';
import { readTextFile } from '../agents/read-text-file';

const processStateSchema = z.object({
  sessionId: z.string(),
  status: z.string().default('idle'),
  statusUpdatedAt: z.number().default(0),
  /** Present once a copy of the conversation continues in a background process. */
  parkedJobId: z.string().optional(),
  /** True for a process that was started in advance, for a later background session. */
  spare: z.boolean().optional(),
});
const subagentMetadataSchema = z.object({ toolUseId: z.string() });

/** Returns undefined for a file that is missing, partly written or in another format. */
function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(readTextFile(filePath) ?? ''));
  } catch {
    return undefined;
  }
}

/** A transcript is at `CONFIG_DIRECTORY/projects/PROJECT/ID.jsonl`. */
function getConfigDirectory(transcriptPath: string): string {
  return dirname(dirname(dirname(transcriptPath)));
}

function getSubagentDirectory(transcriptPath: string): string {
  return join(transcriptPath.replace(/\.jsonl$/, ''), 'subagents');
}

export function getPlansDirectory(transcriptPath: string): string {
  return join(getConfigDirectory(transcriptPath), 'plans');
}

/** Reads what `claude agents --json` lists for the process. It is current also when hook calls were missed. */
export function readProcessState({ pid, transcriptPath }: Pick<ExternalProcess, 'pid' | 'transcriptPath'>) {
  return readJsonFile(
    join(getConfigDirectory(transcriptPath), 'sessions', `${pid}.json`),
    processStateSchema,
  );
}

export async function listSubagentIds(transcriptPath: string): Promise<string[]> {
  const fileNames = await readdir(getSubagentDirectory(transcriptPath)).catch(() => []);
  return fileNames.flatMap((fileName) => /^agent-(.+)\.jsonl$/.exec(fileName)?.[1] ?? []);
}

export function getSubagentTranscriptPath(transcriptPath: string, agentId: string): string {
  return join(getSubagentDirectory(transcriptPath), `agent-${agentId}.jsonl`);
}

/** Returns the id of the tool call that started the subagent. */
export function readParentToolCallId(transcriptPath: string, agentId: string): string | undefined {
  const filePath = join(getSubagentDirectory(transcriptPath), `agent-${agentId}.meta.json`);
  return readJsonFile(filePath, subagentMetadataSchema)?.toolUseId;
}
