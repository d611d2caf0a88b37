import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { type ExternalProcess, externalProcesses, importedRows } from '../../db/schema/external-sessions';
import { type SessionRow, sessions } from '../../db/schema/sessions';
import { usageEntries } from '../../db/schema/usage';

export class ExternalStore {
  private readonly insertImportedRow;
  private readonly selectOtherUsage;

  constructor(private readonly database: Database) {
    const sessionId = sql.placeholder('sessionId');
    this.insertImportedRow = database
      .insert(importedRows)
      .values({ sessionId, rowId: sql.placeholder('rowId') })
      .onConflictDoNothing()
      .prepare();
    this.selectOtherUsage = database
      .select({ sessionId: usageEntries.sessionId })
      .from(usageEntries)
      .where(and(eq(usageEntries.usageId, sql.placeholder('usageId')), ne(usageEntries.sessionId, sessionId)))
      .prepare();
  }

  /** An archived session stays archived, so its conversation continues as a new session. */
  findSession(conversationId: string): SessionRow | undefined {
    return this.database
      .select()
      .from(sessions)
      .where(and(eq(sessions.conversationId, conversationId), isNull(sessions.archivedAt)))
      .orderBy(desc(sessions.startedAt))
      .get();
  }

  listProcesses(): ExternalProcess[] {
    return this.database.select().from(externalProcesses).all();
  }

  saveProcess(externalProcess: ExternalProcess): void {
    this.database
      .insert(externalProcesses)
      .values(externalProcess)
      .onConflictDoUpdate({ target: externalProcesses.sessionId, set: externalProcess })
      .run();
  }

  deleteProcess(sessionId: string): void {
    this.database.delete(externalProcesses).where(eq(externalProcesses.sessionId, sessionId)).run();
  }

  /** Returns false when the row was imported before. */
  markRowImported(sessionId: string, rowId: string): boolean {
    return this.insertImportedRow.run({ sessionId, rowId }).changes > 0;
  }

  /** A forked conversation starts with a copy of another's requests. */
  isUsageCountedElsewhere(sessionId: string, usageId: string): boolean {
    return this.selectOtherUsage.get({ sessionId, usageId }) !== undefined;
  }
}
