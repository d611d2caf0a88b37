import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { NETWORK_TRANSPORT } from '../apps/mobile/src/services/transport';

test('sends the extra proxy headers with the WebSocket upgrade', async () => {
  const proxy = createServer().listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const socket = NETWORK_TRANSPORT.createSocket(`http://127.0.0.1:${proxy.address().port}`, {
    token: null,
    headers: { 'X-Proxy-Key': 'proxy-secret' },
  });

  socket.connect();

  const [request, connection] = await once(proxy, 'upgrade');
  onTestFinished(() => {
    socket.disconnect();
    connection.destroy();
    proxy.close();
  });
  expect(request.headers['x-proxy-key']).toBe('proxy-secret');
});
