import { useMachineEntries } from './use-machine-entries';

/** The status of the machine that the server runs on, with a rejected token told apart from being offline. */
export function useServerStatus(serverId: string) {
  const hostEntry = useMachineEntries().find((entry) => entry.serverId === serverId && entry.isServerHost);
  return hostEntry?.error?.kind === 'unauthorized' ? 'unauthorized' : (hostEntry?.status ?? 'connecting');
}
