import type { Database } from '../../db/database';
import { listTerms, type Phrase } from './tokenize';

/** Scoring costs about 1 µs per match, and tells little about a query that matches more notes than this. */
const MAX_SCORED_MATCH_COUNT = 1000;

interface IndexedNote {
  searchRowId: number;
  title: string;
  project: string;
  body: string;
}

/** The FTS5 table, in plain SQL because Drizzle does not model virtual tables. */
export class NoteSearchIndex {
  private readonly upsertStatement;
  private readonly deleteStatement;
  private readonly bestMatchStatement;
  private readonly newestMatchStatement;

  constructor({ $client: connection }: Database) {
    this.upsertStatement = connection.prepare(
      'INSERT OR REPLACE INTO note_search (rowid, title, project, body) VALUES (?, ?, ?, ?)',
    );
    this.deleteStatement = connection.prepare('DELETE FROM note_search WHERE rowid = ?');
    // The bm25 arguments weigh the title, project and body columns.
    this.bestMatchStatement = connection
      .prepare<[string, number], number>(
        'SELECT rowid FROM note_search WHERE note_search MATCH ? ORDER BY bm25(note_search, 10, 2, 1) LIMIT ?',
      )
      .pluck();
    this.newestMatchStatement = connection
      .prepare<[string, number], number>(
        'SELECT rowid FROM note_search WHERE note_search MATCH ? ORDER BY rowid DESC LIMIT ?',
      )
      .pluck();
  }

  indexNote({ searchRowId, title, project, body }: IndexedNote): void {
    this.upsertStatement.run(searchRowId, ...[title, project, body].map((text) => listTerms(text).join(' ')));
  }

  removeNote(searchRowId: number): void {
    this.deleteStatement.run(searchRowId);
  }

  /** Returns the `searchRowId` of the notes that contain every phrase, best match first. */
  findRowIds(phrases: Phrase[], limit: number): number[] {
    if (phrases.length === 0) {
      return [];
    }
    // A term holds no quote, so nothing in it is FTS5 syntax.
    const expression = phrases.map((phrase) => `"${phrase.join(' ')}"*`).join(' AND ');
    const newestRowIds = this.newestMatchStatement.all(expression, MAX_SCORED_MATCH_COUNT + 1);
    if (newestRowIds.length <= MAX_SCORED_MATCH_COUNT) {
      return this.bestMatchStatement.all(expression, limit);
    }
    const titleRowIds = this.newestMatchStatement.all(`title : (${expression})`, limit);
    return [...new Set([...titleRowIds, ...newestRowIds])].slice(0, limit);
  }
}
