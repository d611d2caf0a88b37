import {
  type ClientToServerEvents,
  idSchema,
  terminalAttachSchema,
  terminalInputSchema,
  terminalReferenceSchema,
  terminalResizeSchema,
} from '@pennant/shared';
import type { Logger } from 'pino';
import * as z from 'zod';

import { toApiError } from '../http/api-error';
import { parseInput } from '../validation';
import type { ClientSocket } from './socket-types';

const subscriptionSchema = z.object({ sessionId: idSchema });

/** The request of every event that a client can send. */
export const SOCKET_REQUEST_SCHEMAS = {
  'session:subscribe': subscriptionSchema,
  'session:unsubscribe': subscriptionSchema,
  'terminal:attach': terminalAttachSchema,
  'terminal:detach': terminalReferenceSchema,
  'terminal:input': terminalInputSchema,
  'terminal:resize': terminalResizeSchema,
} satisfies Record<keyof ClientToServerEvents, z.ZodType>;

type SocketRequest<Name extends keyof ClientToServerEvents> = z.output<(typeof SOCKET_REQUEST_SCHEMAS)[Name]>;

export type HandlerRegistrar = ReturnType<typeof createHandlerRegistrar>;

/** The registered handler gets a validated request. Its result or error goes to the client's callback. */
export function createHandlerRegistrar(socket: ClientSocket, logger: Logger) {
  return function registerHandler<Name extends keyof ClientToServerEvents>(
    eventName: Name,
    handle: (request: SocketRequest<Name>) => unknown,
  ): void {
    const schema: z.ZodType = SOCKET_REQUEST_SCHEMAS[eventName];
    socket.on<keyof ClientToServerEvents>(eventName, async (...eventArguments: unknown[]) => {
      let response: unknown;
      try {
        // TypeScript does not relate the schema of a generic `eventName` to its output.
        response = await handle(parseInput(schema, eventArguments[0], 'request') as SocketRequest<Name>);
      } catch (error) {
        response = toApiError(error, logger).toBody();
      }
      const acknowledge = eventArguments.at(-1);
      if (typeof acknowledge === 'function') {
        acknowledge(response);
      }
    });
  };
}
