import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

import { ApiError, ENDPOINTS } from '@pennant/shared';
import { Elysia } from 'elysia';
import type { Logger } from 'pino';
import type { ServerRequest } from 'srvx';
import { toNodeHandler } from 'srvx/node';

import { toApiError } from './api-error';
import { createErrorResponse } from './responses';
import type { Route } from './route';
import type { RouteExecutor } from './route-executor';

/** A connect-style function. It calls `next` unless it has answered the request. */
export type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

function getIncomingMessage(request: ServerRequest): IncomingMessage {
  // Every request comes from the HTTP/1.1 listener below.
  return request.runtime?.node?.req as IncomingMessage;
}

function createRouter(routes: Route[], executor: RouteExecutor, logger: Logger): Elysia {
  const router = new Elysia();
  for (const route of routes) {
    const { method, path } = ENDPOINTS[route.name];
    router.route(
      method,
      path,
      ({ request, params, query }) =>
        executor
          .execute(route, { message: getIncomingMessage(request), params, query })
          .catch((error) => createErrorResponse(toApiError(error, logger.child({ route: route.name })))),
      { parse: 'none' },
    );
  }
  router.all(
    '/*',
    ({ request, path }) => {
      try {
        // Without a token, an unknown path is indistinguishable from a known one.
        executor.authenticate(getIncomingMessage(request));
      } catch (error) {
        return createErrorResponse(toApiError(error, logger));
      }
      return createErrorResponse(
        new ApiError('not_found', `No route for ${request.method} ${path.slice(0, 200)}`),
      );
    },
    { parse: 'none' },
  );
  return router;
}

export function createRequestListener(
  routes: Route[],
  executor: RouteExecutor,
  logger: Logger,
): RequestListener {
  const routeRequest = createRouter(routes, executor, logger).fetch;
  // Elysia's own listen() would break the WebSocket upgrade of Socket.IO.
  return toNodeHandler((request) => {
    try {
      return routeRequest(request);
    } catch {
      // The router parses the URL outside its own error handling, and an exception would end the process.
      return createErrorResponse(new ApiError('invalid_request', 'The request URL is invalid'));
    }
  }) as RequestListener;
}
