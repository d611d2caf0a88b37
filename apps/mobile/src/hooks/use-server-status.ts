import { useReachability } from './use-reachability';

/** Reachability, with a rejected token told apart from a server that is off. */
export function useServerStatus(serverId: string) {
  const { status, error } = useReachability(serverId);
  return error?.kind === 'unauthorized' ? 'unauthorized' : status;
}
