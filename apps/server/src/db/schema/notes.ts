import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const notes = sqliteTable(
  'notes',
  {
    /** The note's rowid in the `note_search` FTS5 table, which a custom migration creates. */
    searchRowId: integer().primaryKey(),
    id: text().notNull().unique('notes_id_unique'),
    project: text().notNull(),
    title: text().notNull(),
    /** The normalized title, which links refer to. */
    titleKey: text().notNull(),
    body: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('notes_title_key_project').on(table.titleKey, table.project),
    index('notes_updated_at').on(table.updatedAt),
  ],
);

/** A link names a title instead of a note, so it resolves when that note is written later. */
export const noteLinks = sqliteTable(
  'note_links',
  {
    sourceNoteId: text()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    targetTitleKey: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceNoteId, table.targetTitleKey] }),
    index('note_links_target_title_key').on(table.targetTitleKey),
  ],
);
