import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { constants } from 'node:zlib';

import { ApiError, ENDPOINTS } from '@pennant/shared';
import compression from 'compression';
import { Elysia } from 'elysia';
import type { Logger } from 'pino';
import type { ServerRequest } from 'srvx';
import { serve } from 'srvx/node';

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
  const router = createRouter(routes, executor, logger);
  // The package's types require Express objects, but it uses only the node:http ones.
  const compress = compression({
    level: constants.Z_BEST_SPEED,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  }) as unknown as Middleware;

  // Only the handler is used: the app owns the node:http server, because Socket.IO attaches to it.
  const { node } = serve({ fetch: router.fetch, manual: true, gracefulShutdown: false });
  const handleRequest = node?.handler as RequestListener;

  return (request, response) => compress(request, response, () => handleRequest(request, response));
}
