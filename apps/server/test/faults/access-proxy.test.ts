import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../../mobile/src/services/api-client';
import { ServerConnection } from '../../../mobile/src/services/server-connection';
import { NETWORK_TRANSPORT } from '../../../mobile/src/services/transport';
import { startTestServer } from '../support/test-server';

const PROXY_HEADERS = { 'cf-access-client-id': 'client', 'cf-access-client-secret': 'secret' };

/** Connects the app's own client to a server that redirects every request without `PROXY_HEADERS`. */
async function connectThroughProxy(headers: Record<string, string>) {
  const server = await startTestServer({
    middleware(request, response, next) {
      if (Object.entries(PROXY_HEADERS).every(([name, value]) => request.headers[name] === value)) {
        return next();
      }
      response.writeHead(302, { location: '/login' });
      response.end();
    },
  });
  const connection = new ServerConnection({
    apiClient: createApiClient({ getTimeoutMs: () => 30_000, classifyNetworkFailure: () => 'refused' }),
    resolveServer: () => ({
      server: { baseUrl: server.url, machineId: server.services.machineId },
      transport: {
        ...NETWORK_TRANSPORT,
        httpAdapter: (config) => axios.getAdapter('http')({ ...config, maxRedirects: 0, proxy: false }),
      },
    }),
    readCredentials: async () => ({ token: server.token, headers }),
    isInForeground: () => true,
  });
  onTestFinished(() => connection.close());
  return connection;
}

test('the app sends the extra headers with a request', async () => {
  const connection = await connectThroughProxy(PROXY_HEADERS);

  expect(await connection.request('listSessions', {})).toEqual([]);
});

test('the app sends the extra headers with the socket handshake', async () => {
  const connection = await connectThroughProxy(PROXY_HEADERS);

  await connection.connectSocket();

  await expect.poll(() => connection.realtimeChannel.isConnected).toBe(true);
});

test('the app reports the redirect when a header is missing', async () => {
  const connection = await connectThroughProxy({ 'cf-access-client-id': 'client' });

  await expect(connection.request('listSessions', {})).rejects.toMatchObject({ kind: 'proxy_redirect' });
});
