import {
  buildEndpointPath,
  ENDPOINTS,
  type Endpoint,
  type EndpointName,
  type EndpointRequest,
  type EndpointResponse,
} from '@pennant/shared';
import { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';

import type { NetworkFailureClassifier } from '../platform/network-failure';
import { RequestError } from './request-error';
import { createResponseError } from './response-errors';

/** The latest response of each GET endpoint that sent an ETag. */
export type ETagCache = Map<EndpointName, { requestKey: string; etag: string; data: unknown }>;

export interface RequestTarget {
  baseUrl: string;
  token?: string | null;
  headers?: Record<string, string>;
  /** Absent for a real server, which uses axios's own adapter. */
  httpAdapter?: AxiosAdapter;
  etagCache?: ETagCache;
}

export interface RequestOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

interface ApiClientOptions {
  getTimeoutMs: () => number;
  classifyNetworkFailure: NetworkFailureClassifier;
}

export function createApiClient({ getTimeoutMs, classifyNetworkFailure }: ApiClientOptions) {
  const httpClient = create({ validateStatus: () => true });

  function createNetworkError(error: unknown, url: string | undefined): RequestError {
    const nativeMessage: string = isAxiosError(error) ? error.request?.responseText || error.message : '';
    const cause = classifyNetworkFailure(nativeMessage);
    const kind = cause === 'tls' || cause === 'timeout' ? cause : 'refused';
    return new RequestError(kind, `${url} failed with cause ${cause}`);
  }

  /** Uses an AbortController because Android reports axios's own timeout as a network error. */
  async function sendWithTimeout(config: AxiosRequestConfig, signal?: AbortSignal): Promise<AxiosResponse> {
    const timeoutMs = getTimeoutMs();
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    const outcome = await httpClient.request({ ...config, signal: controller.signal }).then(
      (response) => ({ response }),
      (error: unknown) => ({ error }),
    );
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);

    if ('response' in outcome) return outcome.response;
    if (signal?.aborted) throw new Error(`${config.url} was cancelled by its caller`);
    if (controller.signal.aborted)
      throw new RequestError('timeout', `${config.url} exceeded ${timeoutMs} ms`);
    throw createNetworkError(outcome.error, config.url);
  }

  async function callEndpoint<Name extends EndpointName>(
    target: RequestTarget,
    name: Name,
    request: EndpointRequest<Name>,
    { signal, idempotencyKey }: RequestOptions = {},
  ): Promise<EndpointResponse<Name>> {
    const endpoint: Endpoint = ENDPOINTS[name];
    const { params, query, body } = request as RequestParts;
    const requestKey = JSON.stringify([params, query]);
    const latestEntry = target.etagCache?.get(name);
    const cachedEntry = latestEntry?.requestKey === requestKey ? latestEntry : undefined;

    const response = await sendWithTimeout(
      {
        adapter: target.httpAdapter,
        baseURL: target.baseUrl,
        method: endpoint.method,
        url: buildEndpointPath(endpoint.path, params),
        params: query,
        data: body,
        headers: {
          ...target.headers,
          ...(target.token && { Authorization: `Bearer ${target.token}` }),
          ...(cachedEntry && { 'If-None-Match': cachedEntry.etag }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
      },
      signal,
    );
    if (response.status === 304 && cachedEntry) return cachedEntry.data as EndpointResponse<Name>;

    // An endpoint that ignores its response body must not take a proxy's sign-in page for success.
    const isHtml = String(response.headers['content-type']).startsWith('text/html');
    const parsed = endpoint.response.safeParse(response.data);
    if (response.status >= 300 || isHtml || !parsed.success) throw createResponseError(response);

    const etag: unknown = response.headers.etag;
    if (endpoint.method === 'GET' && typeof etag === 'string') {
      target.etagCache?.set(name, { requestKey, etag, data: parsed.data });
    }
    return parsed.data as EndpointResponse<Name>;
  }

  return { callEndpoint };
}

export type ApiClient = ReturnType<typeof createApiClient>;
