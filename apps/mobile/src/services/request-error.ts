import type { ErrorCode } from '@pennant/shared';

export type RequestErrorKind =
  | 'timeout'
  | 'tls'
  | 'refused'
  | 'unauthorized'
  | 'not_this_server'
  | 'proxy_redirect'
  | 'invalid_response'
  | 'api';

interface ResponseFields {
  status?: number;
  code?: string;
  details?: Record<string, unknown>;
}

/** Replaces the axios error, whose `config` holds the bearer token. It has no `cause` for the same reason. */
export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  /** The fields beside `error` in the response body, such as the final `permission` of a 409. */
  readonly details: Record<string, unknown>;

  constructor(kind: RequestErrorKind, message: string, { status, code, details }: ResponseFields = {}) {
    super(message);
    this.name = 'RequestError';
    this.kind = kind;
    this.status = status ?? null;
    this.code = code ?? null;
    this.details = details ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is RequestError {
  return error instanceof RequestError && error.code === code;
}

const UNREACHABLE_KINDS: readonly RequestErrorKind[] = [
  'timeout',
  'tls',
  'refused',
  'not_this_server',
  'proxy_redirect',
];

/** True when no answer came from the Pennant server itself. */
export function isUnreachableError(error: unknown): boolean {
  return error instanceof RequestError && UNREACHABLE_KINDS.includes(error.kind);
}
