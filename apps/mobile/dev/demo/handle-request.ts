import { ApiError, type Endpoint, type EndpointName, ENDPOINTS } from '@pennant/shared';
import type * as z from 'zod';

import type { DemoServer } from './demo-server';
import { autonomyHandlers } from './handlers/autonomy-handlers';
import type { DemoHandlers } from './handlers/handler-types';
import { machineHandlers } from './handlers/machine-handlers';
import { noteHandlers } from './handlers/note-handlers';
import { resultHandlers } from './handlers/result-handlers';
import { sessionHandlers } from './handlers/session-handlers';
import { transcriptHandlers } from './handlers/transcript-handlers';
import { usageHandlers } from './handlers/usage-handlers';

const HANDLERS: DemoHandlers = {
  ...autonomyHandlers,
  ...machineHandlers,
  ...noteHandlers,
  ...resultHandlers,
  ...sessionHandlers,
  ...transcriptHandlers,
  ...usageHandlers,
};

export interface DemoRequest {
  method: string;
  path: string;
  query: unknown;
  body: unknown;
}

/** Returns the path parameters, or null when `path` does not match `pattern`. */
function matchPath(pattern: string, path: string): Record<string, string> | null {
  const patternSegments = pattern.split('/');
  const segments = path.split('/');
  const params: Record<string, string> = {};
  const isMatch = patternSegments.every((patternSegment, index) => {
    if (patternSegment.startsWith(':')) {
      params[patternSegment.slice(1)] = decodeURIComponent(segments[index] ?? '');
      return true;
    }
    return patternSegment === segments[index];
  });
  return isMatch && segments.length === patternSegments.length ? params : null;
}

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ApiError('invalid_request', causes.join('; '));
  }
  return result?.data;
}

export function findEndpoint(method: string, path: string) {
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    const params = ENDPOINTS[name].method === method ? matchPath(ENDPOINTS[name].path, path) : null;
    if (params) {
      return { name, params };
    }
  }
  return null;
}

function runHandler(server: DemoServer, fleet: DemoServer[], request: DemoRequest) {
  const match = findEndpoint(request.method, request.path);
  if (!match) {
    throw new ApiError('not_found', `${request.method} ${request.path} is not a route`);
  }
  const { name, params } = match;
  const endpoint: Endpoint = ENDPOINTS[name];
  const query = parseInput(endpoint.query, request.query ?? {});
  const body = parseInput(endpoint.body, request.body);
  const data: unknown = Reflect.apply(HANDLERS[name], undefined, [server, { params, query, body, fleet }]);
  return { status: endpoint.status ?? 200, data };
}

/** Routes and validates a request by `ENDPOINTS`, as the real server does. */
export function handleRequest(
  server: DemoServer,
  fleet: DemoServer[],
  request: DemoRequest,
): { status: number; data: unknown } {
  try {
    return runHandler(server, fleet, request);
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: error.status, data: error.toBody() };
    }
    throw error;
  }
}
