import type { ChangedFile, FileDiff } from '@pennant/shared';
import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { changedFiles, type ResultRow, results } from '../../db/schema/results';

/** Keeps an insert under SQLite's limit on bound parameters. */
const INSERT_BATCH_SIZE = 500;

const { sessionId: _sessionId, hunks, isTruncated, ...changedFileColumns } = getTableColumns(changedFiles);

export class ResultStore {
  constructor(private readonly database: Database) {}

  findResult(sessionId: string): ResultRow | undefined {
    return this.database.select().from(results).where(eq(results.sessionId, sessionId)).get();
  }

  openTurn(sessionId: string, trees: Pick<ResultRow, 'baselineTree' | 'latestTree'>): void {
    const values = { ...trees, isTurnOpen: true };
    this.database
      .insert(results)
      .values({ sessionId, ...values })
      .onConflictDoUpdate({ target: results.sessionId, set: values })
      .run();
  }

  updateResult(sessionId: string, changes: Partial<ResultRow>): void {
    this.database.update(results).set(changes).where(eq(results.sessionId, sessionId)).run();
  }

  replaceChangedFiles(
    sessionId: string,
    files: (ChangedFile & FileDiff)[],
    changes: Partial<ResultRow>,
  ): void {
    this.database.transaction(() => {
      this.database.delete(changedFiles).where(eq(changedFiles.sessionId, sessionId)).run();
      for (let start = 0; start < files.length; start += INSERT_BATCH_SIZE) {
        const rows = files.slice(start, start + INSERT_BATCH_SIZE).map((file) => ({ ...file, sessionId }));
        // Two names that are not valid UTF-8 can decode to one path.
        this.database.insert(changedFiles).values(rows).onConflictDoNothing().run();
      }
      this.updateResult(sessionId, changes);
    });
  }

  listChangedFiles(sessionId: string): ChangedFile[] {
    return this.database
      .select(changedFileColumns)
      .from(changedFiles)
      .where(eq(changedFiles.sessionId, sessionId))
      .orderBy(changedFiles.path)
      .all();
  }

  findFileDiff(sessionId: string, filePath: string): FileDiff | undefined {
    const { path, added, removed, isBinary } = changedFileColumns;
    return this.database
      .select({ path, added, removed, isBinary, isTruncated, hunks })
      .from(changedFiles)
      .where(and(eq(changedFiles.sessionId, sessionId), eq(path, filePath)))
      .get();
  }
}
