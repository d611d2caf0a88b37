import { createServer } from 'node:http';
import { PassThrough } from 'node:stream';

import { expect, test } from 'vitest';

import { createLogger } from '../logger';
import { rejectPublicConnections } from './connection-filter';

function isAccepted(remoteAddress: string | undefined) {
  const server = createServer();
  rejectPublicConnections(server, createLogger('silent'));
  const socket = Object.assign(new PassThrough(), { remoteAddress });
  server.emit('connection', socket);
  return !socket.destroyed;
}

test.each([
  '127.0.0.1',
  '::1',
  '::ffff:192.168.1.5',
  '10.0.0.2',
  '100.101.102.103',
  'fd7a::1',
  'fe80::1%br-lan',
])('accepts a connection from %s', (address) => expect(isAccepted(address)).toBe(true));

test.each(['203.0.113.7', '::ffff:203.0.113.7', '172.32.0.1', '2001:db8::1', undefined])(
  'closes a connection from %s',
  (address) => expect(isAccepted(address)).toBe(false),
);
