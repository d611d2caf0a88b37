const BASE_DELAY_MS = 250;
const RETRYABLE_STATUSES = new Set([429, 502, 503, 504]);

export function isRetryable(status) {
  return RETRYABLE_STATUSES.has(status);
}

export function getRetryDelayMs(attempt) {
  return BASE_DELAY_MS * 2 ** attempt;
}
