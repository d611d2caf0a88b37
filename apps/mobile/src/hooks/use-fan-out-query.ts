import type { EndpointName, EndpointRequest, EndpointResponse } from '@pennant/shared';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getQueryKey } from '../services/query-keys';
import { selectReachability } from '../stores/reachability-store';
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

function selectQueryStates<Data>(queries: UseQueryResult<Data>[]) {
  return queries.map(({ data, error, isPending }) => ({ data, error, isPending }));
}

/** Sends one request to every server. Each result arrives, or fails, independently of the others. */
export function useFanOutQuery<Name extends EndpointName>(
  name: Name,
  request: EndpointRequest<Name>,
  options: ServerQueryOptions = {},
): { results: ServerResult<EndpointResponse<Name>>[]; refetch: () => Promise<void> } {
  const services = useAppServices();
  const servers = useServers();
  const pollErrors = useStore(
    services.reachabilityStore,
    useShallow((state) => servers.map(({ id }) => selectReachability(state, id).error)),
  );
  const queries = useQueries({
    queries: servers.map(({ id }) => getServerQueryOptions(services, id, name, request, options)),
    combine: selectQueryStates<EndpointResponse<Name>>,
  });

  const results = useMemo(
    () =>
      servers.map((server, index) => {
        const { data, error = null, isPending = true } = queries[index] ?? {};
        // A server that the fleet poll cannot reach is reported now, not after this request's own timeout.
        const pollError = isPending ? (pollErrors[index] ?? null) : null;
        return { server, data, error: error ?? pollError, isPending: isPending && pollError === null };
      }),
    [servers, queries, pollErrors],
  );

  async function refetch(): Promise<void> {
    await Promise.all(
      servers.map(({ id }) =>
        services.queryClient.refetchQueries({ queryKey: getQueryKey(id, name, request) }),
      ),
    );
  }

  return { results, refetch };
}
