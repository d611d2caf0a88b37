import { onTestFinished } from 'vitest';

import { openDatabase } from '../../src/db/database';
import { createTemporaryDirectory } from './temporary-directory';

/** Opens a migrated database for a test of one service. */
export function openTestDatabase() {
  const database = openDatabase(createTemporaryDirectory());
  onTestFinished(() => void database.$client.close());
  return database;
}
