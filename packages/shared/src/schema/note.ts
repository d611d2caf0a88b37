import * as z from 'zod';

import { emptyResponseSchema, idSchema, timestampSchema } from './primitives';

export const MAX_NOTE_QUERY_LENGTH = 500;

const noteBaseSchema = z.object({
  id: idSchema,
  project: z.string(),
  title: z.string(),
  /** Ids of the existing notes that this note links to. */
  links: z.array(idSchema),
  updatedAt: timestampSchema,
});

export const noteSearchResultSchema = noteBaseSchema.extend({
  snippet: z.string(),
  /** Matches in `snippet`, as UTF-16 offsets with an exclusive `end`. */
  highlights: z.array(z.object({ start: z.int(), end: z.int() })),
});
export type NoteSearchResult = z.infer<typeof noteSearchResultSchema>;

export const noteReferenceSchema = noteBaseSchema.pick({ id: true, project: true, title: true });
export type NoteReference = z.infer<typeof noteReferenceSchema>;

export const brainNoteSchema = noteBaseSchema.extend({
  /** Markdown with `[[Title]]` links. */
  body: z.string(),
  linkedNotes: z.array(noteReferenceSchema),
  backlinks: z.array(noteReferenceSchema),
});
export type BrainNote = z.infer<typeof brainNoteSchema>;

const noteSearchQuerySchema = z.object({
  /** Empty returns the most recently updated notes. */
  q: z.string().max(MAX_NOTE_QUERY_LENGTH).default(''),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const NOTE_ENDPOINTS = {
  searchNotes: {
    method: 'GET',
    path: '/brain/search',
    query: noteSearchQuerySchema,
    response: z.array(noteSearchResultSchema),
  },
  getNote: { method: 'GET', path: '/brain/notes/:id', response: brainNoteSchema },
  deleteNote: { method: 'DELETE', path: '/brain/notes/:id', status: 204, response: emptyResponseSchema },
} as const;
