import Sqlite from 'better-sqlite3';

import { getErrorCode } from '../errors';

export interface FileLock {
  release(): void;
}

/**
 * Takes an exclusive lock on `path`, or returns null when it is still held after `timeoutMs`.
 * SQLite uses an operating system lock, which the kernel releases when the process dies.
 */
export function acquireFileLock(path: string, timeoutMs: number): FileLock | null {
  const connection = new Sqlite(path, { timeout: timeoutMs });
  try {
    connection.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    connection.close();
    if (getErrorCode(error) === 'SQLITE_BUSY') {
      return null;
    }
    throw error;
  }
  return { release: () => connection.close() };
}
