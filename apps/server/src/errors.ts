/** A failure that the operator can fix. The CLI prints its message without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/** Returns the `code` of a Node or SQLite error, also when another error wraps it as `cause`. */
export function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return 'code' in error && typeof error.code === 'string' ? error.code : getErrorCode(error.cause);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

// SQLite reports a full disk as an I/O error when it cannot grow the WAL index or hits a quota.
const STORAGE_FULL_CODES = ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', 'SQLITE_IOERR_WRITE', 'ENOSPC', 'EDQUOT'];

export const STORAGE_FULL_MESSAGE = 'The disk is full or cannot be written. Free some space and try again.';

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_CODES.includes(getErrorCode(error) ?? '');
}
