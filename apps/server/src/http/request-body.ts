import type { IncomingMessage } from 'node:http';

import { ApiError } from '@pennant/shared';
import { NodeRequest } from 'srvx/node';

import { getErrorCode } from '../errors';

async function readText(request: IncomingMessage, maxBodyBytes: number): Promise<string> {
  try {
    return await new NodeRequest({ req: request, maxRequestBodySize: maxBodyBytes }).text();
  } catch (error) {
    if (getErrorCode(error) !== 'ERR_BODY_TOO_LARGE') {
      throw new ApiError('invalid_request', 'The connection closed before the end of body');
    }
    // Discards the remainder, so that a client that is still sending can read the response.
    request.resume();
    const received = request.headers['content-length'] ?? 'more';
    throw new ApiError(
      'payload_too_large',
      `body must have at most ${maxBodyBytes} bytes, received ${received}`,
    );
  }
}

/** UTF-8 cannot encode half of a surrogate pair, so SQLite would alter it and model providers reject it. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

/** Ignores Content-Type, so `curl -d` works without the header. An empty body is undefined. */
export async function readJsonBody(request: IncomingMessage, maxBodyBytes: number): Promise<unknown> {
  // trim() also removes a byte order mark.
  const text = (await readText(request, maxBodyBytes)).trim();
  try {
    return text ? JSON.parse(text, replaceLoneSurrogates) : undefined;
  } catch {
    // The parser's message quotes the body, which can hold a secret.
    throw new ApiError('invalid_request', 'body must be valid JSON');
  }
}
