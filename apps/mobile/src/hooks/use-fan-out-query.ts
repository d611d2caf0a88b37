import type { EndpointName, EndpointRequest, EndpointResponse } from '@pennant/shared';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getQueryKey } from '../services/query-keys';
import type { Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';
import { getServerQueryOptions, type ServerQueryOptions } from './use-server-query';
import { useServers } from './use-servers';

export interface ServerResult<Data> {
  server: Server;
  data: Data | undefined;
  error: Error | null;
  isPending: boolean;
}

/** Sends one request to every server. Each result arrives, or fails, independently of the others. */
export function useFanOutQuery<Name extends EndpointName>(
  name: Name,
  request: EndpointRequest<Name>,
  options: Omit<ServerQueryOptions, 'keepsPreviousData'> = {},
): { results: ServerResult<EndpointResponse<Name>>[]; refetch: () => Promise<void> } {
  const services = useAppServices();
  const servers = useServers();

  const combine = useCallback(
    (queries: UseQueryResult<EndpointResponse<Name>>[]) =>
      servers.map((server, index) => ({
        server,
        data: queries[index]?.data,
        error: queries[index]?.error ?? null,
        isPending: queries[index]?.isPending ?? true,
      })),
    [servers],
  );
  const results = useQueries({
    queries: servers.map(({ id }) => getServerQueryOptions(services, id, name, request, options)),
    combine,
  });

  async function refetch(): Promise<void> {
    await Promise.all(
      servers.map(({ id }) =>
        services.queryClient.refetchQueries({ queryKey: getQueryKey(id, name, request) }),
      ),
    );
  }

  return { results, refetch };
}
