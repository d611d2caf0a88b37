import type { Services } from '../create-services';
import { defineRoute, type Route } from '../http/route';

export function createNoteRoutes({ notes }: Services): Route[] {
  return [
    defineRoute('searchNotes', ({ query }) => notes.searchNotes(query.q, query.limit)),
    defineRoute('getNote', ({ params }) => notes.getNote(params.id)),
    defineRoute('deleteNote', ({ params }) => notes.deleteNote(params.id)),
  ];
}
