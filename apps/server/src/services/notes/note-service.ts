import { randomUUID } from 'node:crypto';

import {
  ApiError,
  type BrainNote,
  getTitleKey,
  type NoteSearchResult,
  parseLinkTitleKeys,
} from '@pennant/shared';
import { desc, eq, inArray, or } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { noteLinks, notes } from '../../db/schema/notes';
import { createSnippet } from './create-snippet';
import { resolveLinks } from './note-links';
import { NoteSearchIndex } from './note-search-index';
import { parseQuery, type Phrase } from './tokenize';

type NoteRow = typeof notes.$inferSelect;

export class NoteService {
  private readonly searchIndex: NoteSearchIndex;

  constructor(private readonly database: Database) {
    this.searchIndex = new NoteSearchIndex(database);
  }

  /** Creates the note, or replaces the project's note with that title. Returns its id. */
  writeNote({ project, title, body }: Pick<BrainNote, 'project' | 'title' | 'body'>): string {
    const content = { title, body, updatedAt: new Date().toISOString() };
    return this.database.transaction((transaction) => {
      const note = transaction
        .insert(notes)
        .values({ ...content, id: randomUUID(), project, titleKey: getTitleKey(title) })
        .onConflictDoUpdate({ target: [notes.titleKey, notes.project], set: content })
        .returning()
        .get();
      const links = parseLinkTitleKeys(body).map((targetTitleKey) => ({
        sourceNoteId: note.id,
        targetTitleKey,
      }));
      transaction.delete(noteLinks).where(eq(noteLinks.sourceNoteId, note.id)).run();
      if (links.length > 0) {
        transaction.insert(noteLinks).values(links).run();
      }
      this.searchIndex.indexNote(note);
      return note.id;
    });
  }

  /** A blank `query` returns the most recently updated notes. */
  searchNotes(query: string, limit: number): NoteSearchResult[] {
    const phrases = parseQuery(query);
    const rows = query.trim()
      ? this.findMatchingRows(phrases, limit)
      : this.database
          .select()
          .from(notes)
          .orderBy(desc(notes.updatedAt), desc(notes.searchRowId))
          .limit(limit)
          .all();
    const noteIds = rows.map((row) => row.id);
    const links = resolveLinks(this.database, inArray(noteLinks.sourceNoteId, noteIds));
    return rows.map(({ id, project, title, body, updatedAt }) => ({
      id,
      project,
      title,
      updatedAt,
      links: links.filter(({ source }) => source.id === id).map(({ target }) => target.id),
      ...createSnippet(body, phrases),
    }));
  }

  getNote(id: string): BrainNote {
    const { searchRowId, titleKey, ...note } = this.getRow(id);
    const linkedNotes = resolveLinks(this.database, eq(noteLinks.sourceNoteId, id)).map(
      ({ target }) => target,
    );
    const backlinks = resolveLinks(this.database, eq(noteLinks.targetTitleKey, titleKey))
      .filter(({ target }) => target.id === id)
      .map(({ source }) => source);
    return { ...note, links: linkedNotes.map((linkedNote) => linkedNote.id), linkedNotes, backlinks };
  }

  /** Resolves a title as a link in a note of `project` would. */
  findNote(idOrTitle: string, project: string): BrainNote | undefined {
    const row = this.database
      .select({ id: notes.id })
      .from(notes)
      .where(or(eq(notes.id, idOrTitle), eq(notes.titleKey, getTitleKey(idOrTitle))))
      .orderBy(desc(eq(notes.project, project)), desc(notes.updatedAt))
      .get();
    return row && this.getNote(row.id);
  }

  deleteNote(id: string): void {
    const { searchRowId } = this.getRow(id);
    this.database.transaction((transaction) => {
      transaction.delete(notes).where(eq(notes.id, id)).run();
      this.searchIndex.removeNote(searchRowId);
    });
  }

  private getRow(id: string): NoteRow {
    const row = this.database.select().from(notes).where(eq(notes.id, id)).get();
    if (!row) {
      throw new ApiError('not_found', `No note has id ${JSON.stringify(id)}`);
    }
    return row;
  }

  private findMatchingRows(phrases: Phrase[], limit: number): NoteRow[] {
    const rowIds = this.searchIndex.findRowIds(phrases, limit);
    return this.database
      .select()
      .from(notes)
      .where(inArray(notes.searchRowId, rowIds))
      .all()
      .sort((left, right) => rowIds.indexOf(left.searchRowId) - rowIds.indexOf(right.searchRowId));
  }
}
