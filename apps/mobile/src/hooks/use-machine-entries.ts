import { useStore } from 'zustand';

import type { MachineEntry } from '../services/machine-entries';
import { useAppServices } from './use-app-services';

/** Every machine of the active servers, with its sessions. A poll that changes nothing causes no render. */
export function useMachineEntries(): MachineEntry[] {
  return useStore(useAppServices().machineEntryStore, ({ entries }) => entries);
}
