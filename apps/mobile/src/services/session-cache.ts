import type { PermissionRequest, Question, Session } from '@pennant/shared';
import type { QueryClient } from '@tanstack/react-query';

import { type FleetSnapshot, isNewerSession, reuseEqualData, upsertSession } from './fleet-snapshot';
import { getFleetQueryKey, getQueryKey } from './query-keys';

/** Adds or replaces a pending `request`, and removes one in any other status. */
function upsertPendingRequest<Request extends PermissionRequest | Question>(
  requests: Request[],
  request: Request,
): Request[] {
  if (request.status !== 'pending') return requests.filter(({ id }) => id !== request.id);
  if (!requests.some(({ id }) => id === request.id)) return [...requests, request];
  return requests.map((other) => (other.id === request.id ? request : other));
}

/** Merges the three sources of a session (poll, socket, mutation response) so that the newest one wins. */
export function createSessionCache(queryClient: QueryClient) {
  const pollsInFlight = new Set<{ serverId: string; concurrentUpdates: Map<string, Session> }>();

  const getSnapshot = (serverId: string) =>
    queryClient.getQueryData<FleetSnapshot>(getFleetQueryKey(serverId));
  const getSessionKey = (serverId: string, id: string) =>
    getQueryKey(serverId, 'getSession', { params: { id } });

  function applySession(serverId: string, session: Session): void {
    for (const poll of pollsInFlight) {
      const recorded = poll.concurrentUpdates.get(session.id);
      if (poll.serverId === serverId && !(recorded && isNewerSession(recorded, session))) {
        poll.concurrentUpdates.set(session.id, session);
      }
    }
    // An archived session leaves the fleet, so a screen that shows it needs this copy.
    queryClient.setQueryData<Session>(getSessionKey(serverId, session.id), (current) => {
      if (!current) return session.archivedAt === null ? undefined : session;
      return isNewerSession(current, session) ? current : session;
    });
    queryClient.setQueryData<FleetSnapshot>(
      getFleetQueryKey(serverId),
      (snapshot) => snapshot && { ...snapshot, sessions: upsertSession(snapshot.sessions, session) },
    );
  }

  function patchSession(
    serverId: string,
    sessionId: string,
    getPatch: (session: Session) => Partial<Session>,
  ) {
    const session =
      getSnapshot(serverId)?.sessions.find(({ id }) => id === sessionId) ??
      queryClient.getQueryData<Session>(getSessionKey(serverId, sessionId));
    if (session) applySession(serverId, { ...session, ...getPatch(session) });
  }

  return {
    applySession,

    applyPermission(serverId: string, permission: PermissionRequest): void {
      patchSession(serverId, permission.sessionId, (session) => ({
        pendingPermissions: upsertPendingRequest(session.pendingPermissions, permission),
      }));
    },

    applyQuestion(serverId: string, question: Question): void {
      patchSession(serverId, question.sessionId, (session) => ({
        pendingQuestions: upsertPendingRequest(session.pendingQuestions, question),
      }));
    },

    /** Returns the fetched snapshot with the updates that arrived while it was in flight applied on top. */
    async mergePoll(serverId: string, fetchSnapshot: () => Promise<FleetSnapshot>): Promise<FleetSnapshot> {
      const poll = { serverId, concurrentUpdates: new Map<string, Session>() };
      pollsInFlight.add(poll);
      try {
        const polled = await fetchSnapshot();
        const sessions = [...poll.concurrentUpdates.values()].reduce(upsertSession, polled.sessions);
        return reuseEqualData(getSnapshot(serverId), { machines: polled.machines, sessions });
      } finally {
        pollsInFlight.delete(poll);
      }
    },
  };
}

export type SessionCache = ReturnType<typeof createSessionCache>;
