import { randomBytes } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { isStorageFullError } from '../errors';

const RESERVE_BYTE_COUNT = 1024 * 1024;

/** A file that is deleted when the disk is full, so that the server can still start, and store a failure. */
export class StorageReserve {
  private readonly path: string;

  constructor(dataDirectory: string) {
    this.path = join(dataDirectory, 'storage-reserve');
  }

  /** Rejects when the disk has no room for the file. */
  async allocate(): Promise<void> {
    if (existsSync(this.path)) {
      return;
    }
    try {
      // Random, because a file system that compresses would allocate nothing for zeros.
      await writeFile(this.path, randomBytes(RESERVE_BYTE_COUNT));
    } catch (error) {
      await rm(this.path, { force: true });
      throw error;
    }
  }

  /** Calls `write` a second time, in the reserved space, when the disk is full. It must be atomic. */
  runCriticalWrite<Result>(write: () => Result): Result {
    try {
      return write();
    } catch (error) {
      if (!isStorageFullError(error)) {
        throw error;
      }
      rmSync(this.path, { force: true });
      return write();
    }
  }
}
