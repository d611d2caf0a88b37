import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Config } from '../config';
import { getErrorCode, OperatorError } from '../errors';

/** Resolves with the bound port, which differs from `port` when that is 0. */
export async function listenOnPort(
  server: Server,
  { host, port }: Pick<Config, 'host' | 'port'>,
): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'EADDRINUSE':
        throw new OperatorError(
          `Port ${port} is in use. Stop the program that uses it, or set PENNANT_PORT.`,
        );
      case 'EACCES':
        throw new OperatorError(`Port ${port} requires privileges. Set PENNANT_PORT to a port above 1023.`);
      case 'EADDRNOTAVAIL':
      case 'ENOTFOUND':
        throw new OperatorError(`PENNANT_HOST must be an address of this machine, received ${host}`);
      default:
        throw error;
    }
  }
  return (server.address() as AddressInfo).port;
}
