import { getTitleKey, type NoteSearchResult, parseLinkTitleKeys } from '@pennant/shared';

import { type DemoNote, getById, removeById } from '../demo-state';
import type { DemoHandlers } from './handler-types';

const SNIPPET_LENGTH = 140;

function listLinkedNotes(note: DemoNote, notes: DemoNote[]): DemoNote[] {
  const titleKeys = parseLinkTitleKeys(note.body);
  return notes.filter(({ title }) => titleKeys.includes(getTitleKey(title)));
}

function createSearchResult(note: DemoNote, notes: DemoNote[], terms: string[]): NoteSearchResult {
  const { id, project, title, updatedAt } = note;
  const plainText = note.body.replace(/```[^]*?```|\[\[|]]|`/g, '').replace(/\s+/g, ' ');
  const snippet = plainText.length > SNIPPET_LENGTH ? `${plainText.slice(0, SNIPPET_LENGTH)}…` : plainText;
  const highlights = terms
    .map((term) => {
      const start = snippet.toLowerCase().indexOf(term);
      return { start, end: start + term.length };
    })
    .filter(({ start }) => start >= 0)
    .sort((left, right) => left.start - right.start);
  return {
    id,
    project,
    title,
    updatedAt,
    snippet,
    highlights,
    links: listLinkedNotes(note, notes).map((link) => link.id),
  };
}

export const noteHandlers = {
  searchNotes: ({ state: { notes } }, { query }) => {
    const terms = [...new Set(query.q.toLowerCase().match(/\S+/g))];
    return notes
      .filter(({ title, body }) => terms.every((term) => `${title} ${body}`.toLowerCase().includes(term)))
      .slice(0, query.limit)
      .map((note) => createSearchResult(note, notes, terms));
  },
  getNote: ({ state: { notes } }, { params }) => {
    const note = getById(notes, params.id);
    const linkedNotes = listLinkedNotes(note, notes);
    const backlinks = notes.filter((source) => listLinkedNotes(source, [note]).length > 0);
    return { ...note, links: linkedNotes.map((link) => link.id), linkedNotes, backlinks };
  },
  deleteNote: ({ state }, { params }) => removeById(state.notes, params.id),
} satisfies Partial<DemoHandlers>;
