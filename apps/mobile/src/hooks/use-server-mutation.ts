import {
  ENDPOINTS,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
  type Session,
  sessionSchema,
} from '@pennant/shared';
import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useRef } from 'react';

import { getQueryKey } from '../services/query-keys';
import { isUnreachableError } from '../services/request-error';
import { useAppServices } from './use-app-services';

const IDEMPOTENT_ENDPOINTS: readonly EndpointName[] = ['launchSession', 'sendMessage', 'runShellCommand'];

interface ServerMutationOptions<Name extends EndpointName> {
  /** This server's queries of these endpoints are refetched after a success. */
  invalidates?: EndpointName[];
  onSuccess?: (response: EndpointResponse<Name>, request: EndpointRequest<Name>) => void;
  onError?: (error: Error, request: EndpointRequest<Name>) => void;
}

export function useServerMutation<Name extends EndpointName>(
  serverId: string,
  name: Name,
  { invalidates = [], onSuccess, onError }: ServerMutationOptions<Name> = {},
): UseMutationResult<EndpointResponse<Name>, Error, EndpointRequest<Name>> {
  const services = useAppServices();
  /** The keys of requests that got no answer. The server may have run them, so a retry reuses the key. */
  const unansweredKeys = useRef(new Map<string, string>());

  async function sendIdempotentRequest(request: EndpointRequest<Name>) {
    const requestHash = hashKey([serverId, request]);
    const idempotencyKey = unansweredKeys.current.get(requestHash) ?? nanoid();
    unansweredKeys.current.delete(requestHash);
    try {
      return await services.request(serverId, name, request, { idempotencyKey });
    } catch (error) {
      if (isUnreachableError(error)) unansweredKeys.current.set(requestHash, idempotencyKey);
      throw error;
    }
  }

  return useMutation({
    mutationFn: (request: EndpointRequest<Name>) =>
      IDEMPOTENT_ENDPOINTS.includes(name)
        ? sendIdempotentRequest(request)
        : services.request(serverId, name, request),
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
