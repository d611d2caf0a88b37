import { useFleet } from './use-fleet';

/** Counts only the requests that can be answered now, which leaves out unreachable servers. */
export function usePendingRequestCount(): number {
  return useFleet()
    .filter(({ reachability }) => reachability.status !== 'unreachable')
    .flatMap(({ sessions }) => sessions)
    .reduce(
      (count, session) => count + session.pendingPermissions.length + session.pendingQuestions.length,
      0,
    );
}
