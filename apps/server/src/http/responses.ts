import { promisify } from 'node:util';
import { constants, gzip, gzipSync } from 'node:zlib';

import type { ApiError } from '@pennant/shared';
import { FastResponse } from 'srvx/node';

import { FAILED_ATTEMPT_WINDOW_SECONDS } from '../services/auth/auth-service';
import type { JsonBody } from './route';

// no-store keeps transcripts out of proxy caches and the phone's HTTP cache. Clients hold the ETag themselves.
const COMMON_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
const MIN_COMPRESSED_LENGTH = 1024;
/** Up to this length, compressing takes less time than the round trip to the thread pool. */
const MAX_SYNC_COMPRESSED_LENGTH = 64 * 1024;
/** Each chunk of output is one round trip to the thread pool. */
const GZIP_CHUNK_BYTES = 256 * 1024;

/** An empty `json` is a response without a body. */
export function createResponse(
  status: number,
  json: JsonBody,
  headers: Record<string, string> = {},
): Response {
  const contentType = json ? { 'content-type': 'application/json; charset=utf-8' } : undefined;
  return new FastResponse(json || null, {
    status,
    headers: { ...COMMON_HEADERS, ...contentType, ...headers },
  });
}

export async function createCompressedResponse(
  json: JsonBody,
  headers: Record<string, string>,
  acceptEncoding = '',
): Promise<Response> {
  const acceptsGzip = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(acceptEncoding);
  if (!acceptsGzip || json.length < MIN_COMPRESSED_LENGTH) {
    return createResponse(200, json, headers);
  }
  const level = constants.Z_BEST_SPEED;
  const compressedJson =
    json.length <= MAX_SYNC_COMPRESSED_LENGTH
      ? gzipSync(json, { level })
      : await promisify(gzip)(json, { level, chunkSize: GZIP_CHUNK_BYTES });
  return createResponse(200, compressedJson, { ...headers, 'content-encoding': 'gzip' });
}

export function createErrorResponse(error: ApiError): Response {
  const headers =
    error.code === 'rate_limited' ? { 'retry-after': `${FAILED_ATTEMPT_WINDOW_SECONDS}` } : undefined;
  return createResponse(error.status, JSON.stringify(error.toBody()), headers);
}
