import type { EndpointName, EndpointRequest } from '@pennant/shared';
import { io } from 'socket.io-client';

import { createDemoBackend } from '../../apps/mobile/dev/demo/create-demo-backend';
import { createApiClient, type RequestTarget } from '../../apps/mobile/src/services/api-client';
import { startDevServers } from '../../apps/server/dev/start-dev-servers';

/** The app's own client, which checks each response against its schema. */
function createRequestFunction(target: RequestTarget) {
  const client = createApiClient({ getTimeoutMs: () => 60_000, classifyNetworkFailure: () => 'refused' });
  return <Name extends EndpointName>(name: Name, request: EndpointRequest<Name>) =>
    client.callEndpoint(target, name, request);
}

export function startDemoServer() {
  const { servers, httpAdapter, createSocket, dispose } = createDemoBackend();
  const baseUrl = servers[0]?.baseUrl ?? '';
  return {
    request: createRequestFunction({ baseUrl, httpAdapter }),
    createSocket: () => createSocket(baseUrl),
    close: dispose,
  };
}

export async function startRealServer() {
  const { servers, close } = await startDevServers({ serverCount: 1 });
  const { baseUrl = '', token } = servers[0] ?? {};
  return {
    request: createRequestFunction({ baseUrl, token }),
    createSocket: () => io(baseUrl, { auth: { token }, transports: ['websocket'], autoConnect: false }),
    close,
  };
}
