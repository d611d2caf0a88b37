import { hash, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';

import { type Endpoint, ENDPOINTS, idSchema, MAX_JSON_BODY_BYTES } from '@pennant/shared';
import * as z from 'zod';

import type { AuthService } from '../services/auth/auth-service';
import type { IdempotencyStore } from '../services/idempotency-store';
import { parseInput } from '../validation';
import { readJsonBody } from './request-body';
import { createCompressedResponse, createResponse } from './responses';
import { type JsonBody, type Route, type RouteRequest, SerializedJson } from './route';

const paramsSchema = z.record(z.string(), idSchema).default({});

export interface MatchedRequest {
  message: IncomingMessage;
  params: unknown;
  query: unknown;
}

function getBearerToken(message: IncomingMessage): string {
  return /^Bearer +(.+)$/i.exec(message.headers.authorization ?? '')?.[1] ?? '';
}

function getSuccessStatus(route: Route): number {
  const endpoint: Endpoint = ENDPOINTS[route.name];
  return endpoint.status ?? 200;
}

async function callHandler(route: Route, request: RouteRequest): Promise<JsonBody> {
  const result = await route.handle(request);
  if (result === undefined || getSuccessStatus(route) === 204) {
    return '';
  }
  return result instanceof SerializedJson ? result.body : JSON.stringify(result);
}

/** Takes a request through authentication, validation, the route's handler and serialization. */
export class RouteExecutor {
  /** Part of every version ETag, because versions restart with the process. */
  private readonly instanceId = randomUUID();

  constructor(private readonly services: { auth: AuthService; idempotency: IdempotencyStore }) {}

  authenticate(message: IncomingMessage): string {
    return this.services.auth.authenticate(getBearerToken(message), message.socket.remoteAddress ?? '');
  }

  async execute(route: Route, { message, params, query }: MatchedRequest): Promise<Response> {
    const endpoint: Endpoint = ENDPOINTS[route.name];
    const request: RouteRequest = {
      // First, so that the body of an unauthenticated request is never read.
      deviceId: route.isPublic ? '' : this.authenticate(message),
      remoteAddress: message.socket.remoteAddress ?? '',
      requestId: randomUUID(),
      params: parseInput(paramsSchema, params, 'path'),
      query: endpoint.query && parseInput(endpoint.query, query, 'query'),
      body:
        endpoint.body &&
        parseInput(
          endpoint.body,
          await readJsonBody(message, route.maxBodyBytes ?? MAX_JSON_BODY_BYTES),
          'body',
        ),
    };
    return endpoint.method === 'GET'
      ? this.executeRead(route, request, message.headers)
      : this.executeWrite(route, request, message.headers['idempotency-key']);
  }

  private async executeRead(
    route: Route,
    request: RouteRequest,
    requestHeaders: IncomingHttpHeaders,
  ): Promise<Response> {
    const ifNoneMatch = requestHeaders['if-none-match'] ?? '';
    const versionTag = route.getVersion && `"${this.instanceId}-${route.getVersion()}"`;
    const json = versionTag && ifNoneMatch.includes(versionTag) ? '' : await callHandler(route, request);
    const tag = versionTag ?? `"${hash('sha1', json, 'base64url')}"`;
    // Weak, because compression changes the bytes.
    const headers = { etag: `W/${tag}` };
    return ifNoneMatch.includes(tag)
      ? createResponse(304, '', headers)
      : createCompressedResponse(json, headers, requestHeaders['accept-encoding']);
  }

  private async executeWrite(
    route: Route,
    request: RouteRequest,
    idempotencyKey: unknown,
  ): Promise<Response> {
    const status = getSuccessStatus(route);
    if (!route.isIdempotent || idempotencyKey === undefined) {
      return createResponse(status, await callHandler(route, request));
    }
    const json = await this.services.idempotency.executeOnce(
      JSON.stringify([request.deviceId, parseInput(idSchema, idempotencyKey, 'Idempotency-Key')]),
      JSON.stringify([route.name, request.params, request.body]),
      async (requestId) => (await callHandler(route, { ...request, requestId })).toString(),
    );
    return createResponse(status, json);
  }
}
