import {
  ENDPOINTS,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
  type Session,
  sessionSchema,
} from '@pennant/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getQueryKey } from '../services/query-keys';
import { useAppServices } from './use-app-services';

interface ServerMutationOptions<Name extends EndpointName> {
  /** This server's queries of these endpoints are refetched after a success. */
  invalidates?: EndpointName[];
  getIdempotencyKey?: (serverId: string, request: EndpointRequest<Name>) => string;
  onSuccess?: (response: EndpointResponse<Name>, request: EndpointRequest<Name>) => void;
  onError?: (error: Error, request: EndpointRequest<Name>) => void;
}

export function useServerMutation<Name extends EndpointName>(
  serverId: string,
  name: Name,
  { invalidates = [], getIdempotencyKey, onSuccess, onError }: ServerMutationOptions<Name> = {},
): UseMutationResult<EndpointResponse<Name>, Error, EndpointRequest<Name>> {
  const services = useAppServices();

  return useMutation({
    mutationFn: (request: EndpointRequest<Name>) =>
      services.request(serverId, name, request, { idempotencyKey: getIdempotencyKey?.(serverId, request) }),
    onSuccess: (response, request) => {
      if (ENDPOINTS[name].response === sessionSchema) {
        services.sessionCache.applySession(serverId, response as Session);
      }
      for (const invalidatedName of invalidates) {
        void services.queryClient.invalidateQueries({ queryKey: getQueryKey(serverId, invalidatedName) });
      }
      onSuccess?.(response, request);
    },
    onError,
  });
}
