import {
  type ActionCategory,
  ALLOWED_CATEGORIES_BY_TIER,
  type AutonomyTier,
  REQUEST_EXPIRY_MS,
} from '@pennant/shared';

import type { SessionRow } from '../../../db/schema/sessions';

const DESCRIPTION_BY_CATEGORY: Record<ActionCategory, string> = {
  read: 'reading and searching files in the worktree',
  edit: 'creating and changing files in the worktree',
  git: 'git commands that lose nothing, such as commit and a plain push',
  build: 'well-known build, test, lint and type-check commands',
  credential: 'reading or writing secrets, such as .env files',
  force_push: 'force-pushing',
  irreversible: 'deleting files or branches, discarding work and publishing',
  other:
    'network access, inline scripts, unknown programs, adding dependencies and paths outside the worktree',
};

/** Tells an unattended agent which actions will wait for the user, so that it does the others first. */
export function createAutonomyInstructions(
  session: Pick<SessionRow, 'autonomous' | 'gateEnabled' | 'expireUnansweredRequests'>,
  tier: AutonomyTier,
): string {
  if (!session.autonomous) {
    return '';
  }
  const allowedCategories: readonly string[] = ALLOWED_CATEGORIES_BY_TIER[session.gateEnabled ? 'off' : tier];
  const listDescriptions = (isAllowed: boolean) =>
    Object.entries(DESCRIPTION_BY_CATEGORY)
      .filter(([category]) => allowedCategories.includes(category) === isAllowed)
      .map(([, description]) => description)
      .join('; ') || 'none';

  return [
    'Nobody is watching this session. Make reasonable assumptions instead of asking questions.',
    `These actions run at once: ${listDescriptions(true)}.`,
    `These actions wait until the user approves them, which can take hours: ${listDescriptions(false)}.`,
    'Do all the work that needs no approval first, and leave the actions that need it for last.',
    'Never disguise or reroute an action to avoid its approval.',
    ...(session.expireUnansweredRequests
      ? [
          `A request that is unanswered after ${REQUEST_EXPIRY_MS / 60_000} minutes expires. Continue without it.`,
        ]
      : []),
  ].join('\n');
}
