import type { EndpointName, EndpointRequest } from '@pennant/shared';

/** Every key starts with the server id, so that one prefix selects all of a server's data. */
export type ServerQueryKey = readonly [serverId: string, ...parts: unknown[]];

/** Without `request`, the result is the prefix of every query of the endpoint. */
export function getQueryKey<Name extends EndpointName>(
  serverId: string,
  name: Name,
  request?: EndpointRequest<Name>,
): ServerQueryKey {
  return request === undefined ? [serverId, name] : [serverId, name, request];
}

export function getFleetQueryKey(serverId: string): ServerQueryKey {
  return [serverId, 'fleet'];
}
