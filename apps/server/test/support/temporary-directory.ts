import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Registers the cleanup of a test resource. Cleanups run in reverse order. */
export type RegisterCleanup = (cleanUp: () => void | Promise<void>) => void;

/** For resources that a file's tests share: pass `register` to the helpers and `runAll` to `afterAll`. */
export function createCleanupStack() {
  const cleanups: (() => void | Promise<void>)[] = [];
  const register: RegisterCleanup = (cleanUp) => void cleanups.unshift(cleanUp);
  async function runAll() {
    for (const cleanUp of cleanups.splice(0)) {
      await cleanUp();
    }
  }
  return { register, runAll };
}

export function createTemporaryDirectory(registerCleanup: RegisterCleanup = onTestFinished): string {
  const directory = realpathSync(mkdtempSync(join(tmpdir(), 'pennant-test-')));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true, maxRetries: 5 }));
  return directory;
}
