import { ApiError, type SlashCommand } from '@pennant/shared';
import { and, desc, eq, inArray, max, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { type SessionRow, sessions, slashCommands, type StoredSessionStatus } from '../../db/schema/sessions';
import type { ChangePublisher } from './change-publisher';

const MAX_SEARCH_RESULT_COUNT = 100;
const MAX_RECENT_PROMPT_COUNT = 20;
const ACTIVE_STATUSES: StoredSessionStatus[] = ['starting', 'running'];

type NewSession = Omit<typeof sessions.$inferInsert, 'startedAt' | 'updatedAt'> & { startedAt?: string };

export function isSessionActive(session: Pick<SessionRow, 'status'>): boolean {
  return ACTIVE_STATUSES.includes(session.status);
}

/** Makes a search ignore case and accents. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export class SessionStore {
  private readonly selectRow;

  constructor(
    private readonly database: Database,
    private readonly publisher: ChangePublisher,
  ) {
    this.selectRow = database
      .select()
      .from(sessions)
      .where(eq(sessions.id, sql.placeholder('sessionId')))
      .prepare();
  }

  findRow(sessionId: string): SessionRow | undefined {
    return this.selectRow.get({ sessionId });
  }

  getRow(sessionId: string): SessionRow {
    const row = this.findRow(sessionId);
    if (!row) {
      throw new ApiError('not_found', `session ${sessionId} does not exist`);
    }
    return row;
  }

  listActiveRows(): SessionRow[] {
    return this.database.select().from(sessions).where(inArray(sessions.status, ACTIVE_STATUSES)).all();
  }

  listRowsInWorktree(worktree: string): SessionRow[] {
    return this.database.select().from(sessions).where(eq(sessions.worktree, worktree)).all();
  }

  createSession(session: NewSession): void {
    const now = new Date().toISOString();
    this.database
      .insert(sessions)
      .values({ startedAt: now, updatedAt: now, ...session })
      .run();
    this.publisher.publishListChange(session.id);
  }

  /** Also sets `updatedAt`. */
  updateSession(sessionId: string, changes: Partial<SessionRow>): void {
    this.database
      .update(sessions)
      .set({ updatedAt: new Date().toISOString(), ...changes })
      .where(eq(sessions.id, sessionId))
      .run();
    if (changes.archivedAt === undefined) {
      this.publisher.publishSession(sessionId);
    } else {
      this.publisher.publishListChange(sessionId);
    }
  }

  /** Records a change in the session's requests or messages, which other tables hold. */
  markSessionUpdated(sessionId: string): void {
    this.updateSession(sessionId, {});
  }

  /** Reading is not activity, so it keeps `updatedAt`. */
  markSessionRead(sessionId: string): void {
    const { changes } = this.database
      .update(sessions)
      .set({ isUnread: false })
      .where(and(eq(sessions.id, sessionId), eq(sessions.isUnread, true)))
      .run();
    if (changes > 0) {
      this.publisher.publishSession(sessionId);
    }
  }

  /** Returns the most recently updated sessions that contain every word of `query`. */
  searchSessionIds(query: string): string[] {
    const words = normalizeSearchText(query).split(/\s+/);
    const { id, title, prompt, repo, branch, updatedAt } = sessions;
    return this.database
      .select({ id, text: sql<string>`concat_ws(' ', ${title}, ${prompt}, ${repo}, ${branch})` })
      .from(sessions)
      .orderBy(desc(updatedAt))
      .all()
      .filter((row) => {
        const text = normalizeSearchText(row.text);
        return words.every((word) => text.includes(word));
      })
      .slice(0, MAX_SEARCH_RESULT_COUNT)
      .map((row) => row.id);
  }

  listRecentPrompts(): string[] {
    return this.database
      .select({ prompt: sessions.prompt })
      .from(sessions)
      .where(eq(sessions.launchSource, 'app'))
      .groupBy(sessions.prompt)
      .orderBy(desc(max(sql`rowid`)))
      .limit(MAX_RECENT_PROMPT_COUNT)
      .all()
      .map(({ prompt }) => prompt);
  }

  listSlashCommands(sessionId: string): SlashCommand[] {
    const row = this.database
      .select()
      .from(slashCommands)
      .where(eq(slashCommands.sessionId, sessionId))
      .get();
    return row?.commands ?? [];
  }

  saveSlashCommands(sessionId: string, commands: SlashCommand[]): void {
    this.database
      .insert(slashCommands)
      .values({ sessionId, commands })
      .onConflictDoUpdate({ target: slashCommands.sessionId, set: { commands } })
      .run();
  }
}
