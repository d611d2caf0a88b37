import * as z from 'zod';

import { fileDiffSchema } from './diff';
import { idSchema, pathSchema, textSchema, timestampSchema } from './primitives';

export const findingSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  severity: z.enum(['info', 'warn', 'error']),
  text: z.string(),
  file: z.string().nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export const changedFileSchema = z.object({
  path: z.string(),
  previousPath: z.string().nullable(),
  changeType: z.enum(['added', 'modified', 'deleted', 'renamed']),
  added: z.int(),
  removed: z.int(),
  isBinary: z.boolean(),
});
export type ChangedFile = z.infer<typeof changedFileSchema>;

/** The last test run after the last edit. `unknown` means that a pipe or list hid its exit status. */
export const testEvidenceSchema = z.object({
  command: z.string(),
  outcome: z.enum(['passed', 'failed', 'unknown']),
  at: timestampSchema,
});
export type TestEvidence = z.infer<typeof testEvidenceSchema>;

export const worktreeStateSchema = z.object({
  branch: z.string().nullable(),
  hasUncommittedChanges: z.boolean(),
  unpushedCommitCount: z.int(),
  hasRemote: z.boolean(),
  canOpenPullRequest: z.boolean(),
});
export type WorktreeState = z.infer<typeof worktreeStateSchema>;

export const runResultSchema = z.object({
  sessionId: idSchema,
  files: z.array(changedFileSchema),
  /** Absent without a test run of known outcome. */
  grade: z.string().optional(),
  testEvidence: testEvidenceSchema.nullable(),
  findings: z.array(findingSchema),
  /** Requests that expired unanswered, so the run continued without them. */
  skippedRequests: z.array(z.object({ id: idSchema, action: z.string(), detail: z.string() })),
  /** Null once the worktree is gone. */
  worktreeState: worktreeStateSchema.nullable(),
  pullRequestUrl: z.string().nullable(),
});
export type RunResult = z.infer<typeof runResultSchema>;

const diffQuerySchema = z.object({ path: pathSchema });
const commitRequestSchema = z.object({ message: textSchema });

export const RESULT_ENDPOINTS = {
  getResult: { method: 'GET', path: '/sessions/:id/result', response: runResultSchema },
  getFileDiff: {
    method: 'GET',
    path: '/sessions/:id/diff',
    query: diffQuerySchema,
    response: fileDiffSchema,
  },
  commitChanges: {
    method: 'POST',
    path: '/sessions/:id/commit',
    body: commitRequestSchema,
    response: runResultSchema,
  },
  pushBranch: { method: 'POST', path: '/sessions/:id/push', response: runResultSchema },
  openPullRequest: { method: 'POST', path: '/sessions/:id/pull-request', response: runResultSchema },
} as const;
