import { getTitleKey, type NoteSearchResult, parseLinkTitleKeys } from '@pennant/shared';

import { type DemoNote, getById, removeById } from '../demo-state';
import type { DemoHandlers } from './handler-types';

const SNIPPET_LENGTH = 140;
const LEAD_IN_LENGTH = 20;

function listLinkedNotes(note: DemoNote, notes: DemoNote[]): DemoNote[] {
  const titleKeys = parseLinkTitleKeys(note.body);
  return notes.filter(({ title }) => titleKeys.includes(getTitleKey(title)));
}

/** Starts a few words before the first match, which two lines of a row would otherwise leave out. */
function createSnippet(body: string, terms: string[]): string {
  const plainText = body.replace(/```[^]*?```|\[\[|]]|`|^- /gm, '').replace(/\s+/g, ' ');
  const matchIndex = plainText.toLowerCase().indexOf(terms[0] ?? '');
  const start = plainText.lastIndexOf(' ', matchIndex - LEAD_IN_LENGTH) + 1;
  const end = start + SNIPPET_LENGTH;
  return `${start > 0 ? '…' : ''}${plainText.slice(start, end)}${end < plainText.length ? '…' : ''}`;
}

function createSearchResult(note: DemoNote, notes: DemoNote[], terms: string[]): NoteSearchResult {
  const { id, project, title, updatedAt } = note;
  const snippet = createSnippet(note.body, terms);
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
