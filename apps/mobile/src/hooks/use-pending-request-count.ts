import { useStore } from 'zustand';

import { listOnlineSessions } from '../services/machine-entries';
import { useAppServices } from './use-app-services';

/** Counts only the requests that can be answered now, which leaves out offline machines. */
export function usePendingRequestCount(): number {
  return useStore(useAppServices().machineEntryStore, ({ entries }) =>
    listOnlineSessions(entries).reduce(
      (count, session) => count + session.pendingPermissions.length + session.pendingQuestions.length,
      0,
    ),
  );
}
