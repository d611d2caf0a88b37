import type { NoteReference } from '@pennant/shared';
import { desc, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../../db/database';
import { noteLinks, notes } from '../../db/schema/notes';

const sourceNotes = alias(notes, 'source_notes');
const targetNotes = alias(notes, 'target_notes');

/**
 * Resolves the `noteLinks` rows that satisfy `condition`. When several projects have a note with the linked
 * title, the source's own project wins, and then the most recently updated note.
 */
export function resolveLinks(
  database: Database,
  condition: SQL,
): { source: NoteReference; target: NoteReference }[] {
  const candidates = database
    .select({
      source: { id: sourceNotes.id, project: sourceNotes.project, title: sourceNotes.title },
      target: { id: targetNotes.id, project: targetNotes.project, title: targetNotes.title },
      titleKey: noteLinks.targetTitleKey,
    })
    .from(noteLinks)
    .innerJoin(sourceNotes, eq(sourceNotes.id, noteLinks.sourceNoteId))
    .innerJoin(targetNotes, eq(targetNotes.titleKey, noteLinks.targetTitleKey))
    .where(condition)
    .orderBy(
      noteLinks.targetTitleKey,
      desc(eq(targetNotes.project, sourceNotes.project)),
      desc(targetNotes.updatedAt),
    )
    .all();

  const linksByKey = new Map<string, (typeof candidates)[number]>();
  for (const candidate of candidates) {
    const key = `${candidate.source.id} ${candidate.titleKey}`;
    if (!linksByKey.has(key)) {
      linksByKey.set(key, candidate);
    }
  }
  return [...linksByKey.values()].filter(({ source, target }) => source.id !== target.id);
}
