import { existsSync } from 'node:fs';

import { ApiError } from '@pennant/shared';

import type { SessionRow } from '../../db/schema/sessions';

export function assertNotInTerminal(session: SessionRow): void {
  if (session.isInTerminal) {
    throw new ApiError('session_in_terminal', `session ${session.id} is driven by a process in a terminal`);
  }
}

export function assertWorktreeExists(session: SessionRow): void {
  if (!existsSync(session.worktree)) {
    throw new ApiError('worktree_missing', `worktree ${session.worktree} does not exist`);
  }
}
