import * as z from 'zod';

import { MAX_TEXT_LENGTH } from '../limits';
import { nulFreeStringSchema, pathSchema } from './primitives';

export const worktreeSchema = z.object({
  path: z.string(),
  /** Null on a detached HEAD. */
  branch: z.string().nullable(),
});
export type Worktree = z.infer<typeof worktreeSchema>;

export const repoSchema = z.object({
  path: z.string(),
  name: z.string(),
  branch: z.string().nullable(),
  /** The main checkout comes first. */
  worktrees: z.array(worktreeSchema),
});
export type Repo = z.infer<typeof repoSchema>;

/** What makes a new worktree able to run the project. */
export const repoSettingsSchema = z.object({
  repo: pathSchema,
  /** Relative to the repository root. */
  copyPaths: z.array(pathSchema).max(100),
  setupCommand: nulFreeStringSchema.max(MAX_TEXT_LENGTH).nullable(),
});
export type RepoSettings = z.infer<typeof repoSettingsSchema>;

const repoQuerySchema = z.object({ repo: pathSchema });

export const REPO_ENDPOINTS = {
  listRepos: { method: 'GET', path: '/repos', response: z.array(repoSchema) },
  listBranches: {
    method: 'GET',
    path: '/repos/branches',
    query: repoQuerySchema,
    response: z.array(z.string()),
  },
  getRepoSettings: {
    method: 'GET',
    path: '/repos/settings',
    query: repoQuerySchema,
    response: repoSettingsSchema,
  },
  saveRepoSettings: {
    method: 'PUT',
    path: '/repos/settings',
    body: repoSettingsSchema,
    response: repoSettingsSchema,
  },
} as const;
