import type { EndpointName, EndpointRequest, EndpointResponse } from '@pennant/shared';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { AppServices } from '../services/app-services';
import { getQueryKey } from '../services/query-keys';
import { selectPollIntervalMs } from '../stores/reachability-store';
import { useAppServices } from './use-app-services';

export interface ServerQueryOptions {
  enabled?: boolean;
  /** Refetches at the server's poll interval while the app is in the foreground. */
  isPolled?: boolean;
  /** Keeps the data readable after a restart with the server off. */
  isStoredOffline?: boolean;
  staleTime?: number;
}

export function getServerQueryOptions<Name extends EndpointName>(
  services: AppServices,
  serverId: string,
  name: Name,
  request: EndpointRequest<Name>,
  { enabled = true, isPolled, isStoredOffline, staleTime = 0 }: ServerQueryOptions,
): UseQueryOptions<EndpointResponse<Name>> {
  const queryKey = getQueryKey(serverId, name, request);
  return {
    queryKey,
    queryFn: ({ signal }) => services.request(serverId, name, request, { signal }),
    enabled,
    staleTime,
    refetchInterval: () =>
      isPolled ? selectPollIntervalMs(services.reachabilityStore.getState(), serverId) : false,
    ...(isStoredOffline && services.offlineCache.getQueryOptions<EndpointResponse<Name>>(queryKey)),
  };
}

export function useServerQuery<Name extends EndpointName>(
  serverId: string,
  name: Name,
  request: EndpointRequest<Name>,
  options: ServerQueryOptions = {},
): UseQueryResult<EndpointResponse<Name>> {
  return useQuery(getServerQueryOptions(useAppServices(), serverId, name, request, options));
}
