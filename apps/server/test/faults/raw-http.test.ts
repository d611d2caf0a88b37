import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { startServerProcess } from '../support/server-process';
import { startTestServer } from '../support/test-server';

/** Resolves with the whole response to a request that `fetch` would refuse to send. */
async function sendRawRequest(requestLine: string, host: string) {
  const { port } = await startTestServer();
  const socket = connect(port, '127.0.0.1');
  socket.write(`${requestLine}\r\nHost: ${host}\r\nConnection: close\r\n\r\n`);
  return text(socket);
}

test.for([
  { requestLine: 'not http', host: 'studio' },
  { requestLine: 'OPTIONS * HTTP/1.1', host: 'studio' },
  { requestLine: 'TRACE /health HTTP/1.1', host: 'studio' },
  { requestLine: 'GET //[/ HTTP/1.1', host: 'studio' },
  { requestLine: 'GET http://[/health HTTP/1.1', host: 'studio' },
  { requestLine: 'GET /health?q=%E0%A4%A HTTP/1.1', host: 'studio' },
  { requestLine: 'GET /identity/../health HTTP/1.1', host: 'studio' },
  { requestLine: 'GET /health HTTP/1.1', host: 'studio/identity?' },
  { requestLine: 'GET /health HTTP/1.1', host: '[' },
  { requestLine: 'GET /health HTTP/1.1', host: '' },
])('$requestLine with host $host gets a client error in the error shape', async ({ requestLine, host }) => {
  expect(await sendRawRequest(requestLine, host)).toMatch(/^HTTP\/1.1 4\d\d [^]*\{"error":\{"code":/);
});

test.for(['pi', 'my_server', '[fd7a::1]:7420'])('a request for the host %s is routed', async (host) => {
  expect(await sendRawRequest('GET /identity HTTP/1.1', host)).toMatch(/^HTTP\/1.1 200 /);
});

test.for([
  'GET /unknown HTTP/1.1\r\nConnection: Upgrade\r\nUpgrade: websocket',
  'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nConnection: Upgrade\r\nUpgrade: websocket',
  'POST /pair HTTP/1.1\r\nContent-Length: 100',
])('the server survives a connection reset after request head %#', async (requestHead) => {
  const server = await startServerProcess();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(socket, 'connect');
  socket.write(`${requestHead}\r\nHost: studio\r\n\r\n`);
  // After this round trip, the server has read the earlier request.
  await server.request('getHealth');

  socket.resetAndDestroy();

  await server.request('getHealth');
  expect(await server.kill('SIGTERM')).toBe(0);
});
