import type { ClientToServerEvents } from '@pennant/shared';
import type { Logger } from 'pino';
import type * as z from 'zod';

import { toApiError } from '../http/api-error';
import { parseInput } from '../validation';
import type { ClientSocket } from './socket-types';

export type HandlerRegistrar = ReturnType<typeof createHandlerRegistrar>;

/** The registered handler gets a validated request. Its result or error goes to the client's callback. */
export function createHandlerRegistrar(socket: ClientSocket, logger: Logger) {
  return function registerHandler<Schema extends z.ZodType>(
    eventName: keyof ClientToServerEvents,
    schema: Schema,
    handle: (request: z.output<Schema>) => unknown,
  ): void {
    socket.on(eventName, async (...eventArguments: unknown[]) => {
      let response: unknown;
      try {
        response = await handle(parseInput(schema, eventArguments[0], 'request'));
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
