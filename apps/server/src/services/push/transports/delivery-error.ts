export type DeliveryFailure = 'transient' | 'permanent' | 'dead_registration';

/** `message` is logged and shown in Settings, so it holds no push token or endpoint path. */
export class DeliveryError extends Error {
  constructor(
    readonly failure: DeliveryFailure,
    message: string,
  ) {
    super(message);
    this.name = 'DeliveryError';
  }
}

export function classifyHttpStatus(status: number): DeliveryFailure {
  return status === 408 || status === 429 || status >= 500 ? 'transient' : 'permanent';
}

export function createNetworkError(host: string, error: unknown): DeliveryError {
  // fetch reports every network failure as "fetch failed", with the reason as its cause.
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  const reason = cause instanceof Error ? cause.message || cause.name : String(cause);
  return new DeliveryError('transient', `${host} is unreachable: ${reason}`);
}
