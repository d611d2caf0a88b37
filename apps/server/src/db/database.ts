import { chmodSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { OperatorError } from '../errors';
import { SERVER_PACKAGE_DIRECTORY, SERVER_VERSION } from '../package-info';
import { acquireFileLock, type FileLock } from './file-lock';

const MIGRATION_CONFIG = { migrationsFolder: join(SERVER_PACKAGE_DIRECTORY, 'drizzle') };
const MIGRATION_LOCK_TIMEOUT_MS = 30_000;

export type Database = ReturnType<typeof createDrizzleDatabase>;

function createDrizzleDatabase(connection: Sqlite.Database) {
  return drizzle(connection, { casing: 'snake_case' });
}

function createDataDirectory(dataDirectory: string): void {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  // The user may have created the directory earlier, to hold the .env file.
  chmodSync(dataDirectory, 0o700);
}

/** Keeps a second server out of `dataDirectory`. Other commands open the database without this lock. */
export function lockDataDirectory(dataDirectory: string): FileLock {
  createDataDirectory(dataDirectory);
  const lock = acquireFileLock(join(dataDirectory, 'server.lock'), 0);
  if (!lock) {
    throw new OperatorError(
      `Another Pennant server is using the data directory ${dataDirectory}. Stop it, or set PENNANT_DATA_DIRECTORY to another directory.`,
    );
  }
  return lock;
}

function assertKnownSchemaVersion(connection: Sqlite.Database): void {
  if (!connection.prepare("SELECT 1 FROM sqlite_master WHERE name = '__drizzle_migrations'").get()) {
    return;
  }
  const newestApplied = Number(
    connection.prepare('SELECT max(created_at) FROM __drizzle_migrations').pluck().get(),
  );
  const newestKnown = Math.max(...readMigrationFiles(MIGRATION_CONFIG).map((file) => file.folderMillis));
  if (newestApplied > newestKnown) {
    throw new OperatorError(
      `${connection.name} was written by a newer version of Pennant than ${SERVER_VERSION}. Upgrade Pennant, or restore a backup.`,
    );
  }
}

/** Opens the database in `dataDirectory` and applies the pending migrations. */
export function openDatabase(dataDirectory: string): Database {
  createDataDirectory(dataDirectory);
  // The server and a CLI command can start at the same time, and only one may migrate.
  const migrationLock = acquireFileLock(join(dataDirectory, 'migration.lock'), MIGRATION_LOCK_TIMEOUT_MS);
  if (!migrationLock) {
    throw new OperatorError(
      `Another process is migrating the database in ${dataDirectory}. Try again later.`,
    );
  }
  const connection = new Sqlite(join(dataDirectory, 'pennant.db'));
  try {
    assertKnownSchemaVersion(connection);
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = NORMAL');
    // A migration that rebuilds a table would otherwise cascade the table's deletion.
    connection.pragma('foreign_keys = OFF');
    const database = createDrizzleDatabase(connection);
    migrate(database, MIGRATION_CONFIG);
    connection.pragma('foreign_keys = ON');
    return database;
  } catch (error) {
    connection.close();
    throw error;
  } finally {
    migrationLock.release();
  }
}
