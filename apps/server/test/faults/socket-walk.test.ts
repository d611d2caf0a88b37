import { once } from 'node:events';

import { errorBodySchema, MAX_JSON_BODY_BYTES } from '@pennant/shared';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';

import { devices } from '../../src/db/schema/devices';
import { SOCKET_REQUEST_SCHEMAS } from '../../src/realtime/socket-handler';
import { startTestServer, type TestServer } from '../support/test-server';
import {
  createSpecialStrings,
  createValidInput,
  createVariants,
  getOversizedValues,
  getWrongTypes,
} from './request-variants';

const EVENTS = Object.entries(SOCKET_REQUEST_SCHEMAS).map(([eventName, schema]) => ({
  eventName,
  request: createValidInput(schema, { cols: 80 }),
}));

/** A socket that can send any event. */
function openSocket(server: TestServer, token?: string) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

test.for(EVENTS)('$eventName is not handled without a token', async ({ eventName, request }) => {
  const socket = openSocket(await startTestServer());
  const acknowledge = vi.fn();
  socket.emit(eventName, request, acknowledge);

  const [error] = await once(socket, 'connect_error');

  expect(error.data).toMatchObject({ error: { code: 'unauthorized' } });
  expect(acknowledge).not.toHaveBeenCalled();
});

test.for(EVENTS)('$eventName is not handled once another process revoked the token', async (event) => {
  const server = await startTestServer();
  const socket = openSocket(server, server.token);
  await once(socket, 'connect');
  server.services.database.delete(devices).run();

  await expect(socket.emitWithAck(event.eventName, event.request)).rejects.toThrow('disconnected');
});

test.for(EVENTS)('$eventName rejects malformed and oversized requests', async ({ eventName, request }) => {
  const server = await startTestServer();
  const socket = openSocket(server, server.token);
  const variants = [
    ...createVariants(request, getWrongTypes),
    ...createVariants(request, getOversizedValues),
  ];

  for (const input of [null, 7, 'text', Buffer.from('binary'), ...variants.map((variant) => variant.input)]) {
    expect(await socket.emitWithAck(eventName, input)).toMatchObject({ error: { code: 'invalid_request' } });
  }
});

test.for(EVENTS)('$eventName treats special strings as text', async ({ eventName, request }) => {
  const server = await startTestServer();
  const socket = openSocket(server, server.token);
  const variants = createVariants(request, (value) =>
    typeof value === 'string' ? createSpecialStrings(server.homeDirectory) : [],
  );

  for (const { input } of variants) {
    const response = await socket.emitWithAck(eventName, input);

    expect([undefined, 'invalid_request', 'not_found']).toContain(
      errorBodySchema.nullish().parse(response)?.error.code,
    );
  }
});

test('a packet past the size limit closes only its own socket', async () => {
  const server = await startTestServer();
  const [socket, otherSocket] = await Promise.all([server.connectSocket(), server.connectSocket()]);

  socket.emit('terminal:input', { terminalId: 'id', data: 'x'.repeat(MAX_JSON_BODY_BYTES) });

  await once(socket, 'disconnect');
  expect(otherSocket.connected).toBe(true);
});

test.for(['error', '__proto__', 'unknown'])('the unknown event %s is ignored', async (eventName) => {
  const server = await startTestServer();
  const socket = openSocket(server, server.token);

  socket.emit(eventName, {});

  expect(await socket.emitWithAck('session:subscribe', { sessionId: 'id' })).toMatchObject({
    error: { code: 'not_found' },
  });
});
