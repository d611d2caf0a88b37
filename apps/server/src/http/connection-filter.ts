import type { Server } from 'node:http';
import type { Socket } from 'node:net';

import { getIpRange } from '@pennant/shared';
import type { Logger } from 'pino';

function isPrivateAddress(address: string | undefined): boolean {
  // Node appends the interface to a link-local address, as in fe80::1%br-lan.
  const range = getIpRange(address?.split('%')[0] ?? '');
  return range !== null && range !== 'public';
}

/** Closes a connection from a public address before any of its bytes are parsed. */
export function rejectPublicConnections(server: Server, logger: Logger): void {
  server.on('connection', (socket: Socket) => {
    if (!isPrivateAddress(socket.remoteAddress)) {
      logger.debug({ remoteAddress: socket.remoteAddress }, 'Rejected a connection from a public address');
      socket.destroy();
    }
  });
}
