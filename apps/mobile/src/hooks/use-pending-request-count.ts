import { useMachineEntries } from './use-machine-entries';

/** Counts only the requests that can be answered now, which leaves out offline machines. */
export function usePendingRequestCount(): number {
  return useMachineEntries()
    .filter(({ status }) => status === 'online')
    .flatMap(({ sessions }) => sessions)
    .reduce(
      (count, session) => count + session.pendingPermissions.length + session.pendingQuestions.length,
      0,
    );
}
