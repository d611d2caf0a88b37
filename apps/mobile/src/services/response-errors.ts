import { errorBodySchema } from '@pennant/shared';
import type { AxiosResponse } from 'axios';

import { RequestError } from './request-error';

/** What a tunnel or reverse proxy answers when the server behind it is down. 52x and 530 are Cloudflare's. */
const GATEWAY_FAILURE_STATUSES = [502, 503, 504, 521, 522, 523, 524, 530];

/** XMLHttpRequest follows redirects itself, so the only trace of one is the final URL. */
function isRedirected(response: AxiosResponse): boolean {
  if (response.status >= 300 && response.status < 400) return true;
  const finalUrl: string | undefined = response.request?.responseURL;
  if (!finalUrl) return false;
  const [finalUrlWithoutQuery = ''] = finalUrl.split('?');
  return !finalUrlWithoutQuery.endsWith(response.config.url ?? '');
}

/** Classifies a response that is not a success of the expected shape. */
export function createResponseError(response: AxiosResponse): RequestError {
  const { status } = response;

  const errorBody = errorBodySchema.safeParse(response.data);
  if (errorBody.success) {
    const { error, ...details } = errorBody.data;
    const kind = error.code === 'unauthorized' ? 'unauthorized' : 'api';
    return new RequestError(kind, error.message, { status, code: error.code, details });
  }

  const message = `${response.config.url} returned an unexpected body with status ${status}`;
  if (isRedirected(response) || status === 403)
    return new RequestError('proxy_redirect', message, { status });
  if (status === 401) return new RequestError('unauthorized', message, { status });
  if (status === 413) return new RequestError('api', message, { status, code: 'payload_too_large' });
  if (GATEWAY_FAILURE_STATUSES.includes(status)) return new RequestError('refused', message, { status });

  const isIdentityRoute = response.config.url === '/identity' || response.config.url === '/health';
  const isJsonSuccess = status < 300 && typeof response.data === 'object';
  return new RequestError(
    isJsonSuccess && !isIdentityRoute ? 'invalid_response' : 'not_this_server',
    message,
    {
      status,
    },
  );
}
