import { useQuery } from '@tanstack/react-query';

import { useAppServices } from './use-app-services';
import { useReachability } from './use-reachability';
import { useServerQuery } from './use-server-query';

/** Reads the session from the fleet, and fetches it separately only when it is not there, as when archived. */
export function useSession(serverId: string, sessionId: string) {
  const services = useAppServices();
  const pollError = useReachability(serverId).error;
  const { data: listedSession } = useQuery({
    ...services.getFleetQueryOptions(serverId),
    select: (snapshot) => snapshot.sessions.find(({ id }) => id === sessionId),
  });
  const unlistedQuery = useServerQuery(
    serverId,
    'getSession',
    { params: { id: sessionId } },
    { enabled: !listedSession, isStoredOffline: true },
  );

  async function refetch(): Promise<void> {
    await Promise.all([services.refreshServer(serverId), !listedSession && unlistedQuery.refetch()]);
  }

  return {
    session: listedSession ?? unlistedQuery.data,
    error: listedSession ? pollError : unlistedQuery.error,
    refetch,
  };
}
