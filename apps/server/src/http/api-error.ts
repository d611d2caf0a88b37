import { ApiError } from '@pennant/shared';
import type { Logger } from 'pino';

import { isStorageFullError, STORAGE_FULL_MESSAGE } from '../errors';

/** Converts a thrown value to what a client may see, and logs the unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  logger.error({ err: error }, 'Request failed');
  return isStorageFullError(error)
    ? new ApiError('storage_full', STORAGE_FULL_MESSAGE)
    : new ApiError('internal_error', 'The request failed unexpectedly. The server log has the cause.');
}
