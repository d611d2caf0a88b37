import { ACTIVE_SESSION_STATUSES, type Session } from '@pennant/shared';

const SESSION_ACTIONS = ['result', 'terminal', 'rename', 'model', 'release', 'archive', 'stop'] as const;
export type SessionAction = (typeof SESSION_ACTIONS)[number];

/** The menu actions that apply to the session in its current state. */
export function listSessionActions(session: Session): SessionAction[] {
  const isArchived = session.archivedAt !== null;
  const isActive = ACTIVE_SESSION_STATUSES.includes(session.status);
  const isDrivenByServer = !isArchived && !session.isInTerminal;
  const isAvailableByAction: Record<SessionAction, boolean> = {
    result: true,
    terminal: !isArchived,
    rename: true,
    model: isDrivenByServer,
    release: isDrivenByServer,
    archive: !isArchived && !isActive,
    stop: isDrivenByServer && (isActive || session.status === 'idle'),
  };
  return SESSION_ACTIONS.filter((action) => isAvailableByAction[action]);
}
