import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { openTestDatabase } from '../../../test/support/test-database';
import { NoteService } from './note-service';

function createNotes(bodiesByTitle: Record<string, string> = {}) {
  const notes = new NoteService(openTestDatabase());
  const ids = Object.entries(bodiesByTitle).map(([title, body]) =>
    notes.writeNote({ project: 'api', title, body }),
  );
  const searchTitles = (query: string) => notes.searchNotes(query, 50).map((result) => result.title);
  return { notes, ids, searchTitles };
}

function listHighlightedText({ snippet, highlights }) {
  return highlights.map(({ start, end }) => snippet.slice(start, end));
}

describe('search', () => {
  const BODIES = {
    Native: 'The addon needs a C++17 compiler.',
    Windows: 'The installer is written in C#.',
    Flags: 'Pass --foo-bar, NOT the old flag.',
    Reversed: 'bar comes before foo in C.',
    Menu: 'Le café est à Zürich.',
    Auth: '認証トークンは毎日更新されます。',
    Seoul: '데이터베이스를 백업합니다',
  };

  test.each([
    ['compil', 'Native', ['compiler']],
    ['C++', 'Native', ['C++']],
    ['c#', 'Windows', ['C#']],
    ['foo-bar', 'Flags', ['foo-bar']],
    ['NOT', 'Flags', ['NOT']],
    ['"old" flag*', 'Flags', ['old', 'flag']],
    ['CAFE zurich', 'Menu', ['café', 'Zürich']],
    ['cafe\u0301', 'Menu', ['café']],
    ['認証', 'Auth', ['認証']],
    ['トークン', 'Auth', ['トークン']],
    ['ﾄｰｸﾝ　更新', 'Auth', ['トークン', '更新']],
    ['베이스', 'Seoul', ['베이스']],
  ])('%s finds only the note %s, and highlights the match', (query, title, expectedHighlights) => {
    const results = createNotes(BODIES).notes.searchNotes(query, 50);

    expect(results.map((result) => [result.title, listHighlightedText(result)])).toEqual([
      [title, expectedHighlights],
    ]);
  });

  test('any text is a valid query, and highlights stay inside the snippet', () => {
    const { notes } = createNotes(BODIES);
    const syntax = fc.constantFrom(
      '"',
      '*',
      '(',
      ':',
      '^',
      '-',
      '+',
      '#',
      ' ',
      'NEAR',
      'OR',
      'the',
      'c',
      '\0',
    );
    const query = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax }));

    fc.assert(
      fc.property(query, (text) =>
        notes
          .searchNotes(text, 50)
          .every(({ snippet, highlights }) =>
            highlights.every(({ start, end }) => start >= 0 && start < end && end <= snippet.length),
          ),
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('a title match ranks above a body match', () => {
    const { searchTitles } = createNotes({
      Deploy: 'Run the migration first.',
      Migration: 'Run it before the deploy.',
      ...BODIES,
    });

    expect(searchTitles('migration')).toEqual(['Migration', 'Deploy']);
  });

  test('the snippet surrounds a match deep in the body', () => {
    const { notes } = createNotes({
      Long: `${'filler '.repeat(200)}**deadlock** in [[Pool]] ${'filler '.repeat(200)}`,
    });

    const [result] = notes.searchNotes('deadlock', 50);

    expect(result.snippet).toMatch(/^…filler .* deadlock in Pool .*…$/);
    expect(listHighlightedText(result)).toEqual(['deadlock']);
  });

  test('a blank query lists the most recent notes', () => {
    expect(createNotes({ First: 'a', Second: 'b' }).searchTitles(' ')).toEqual(['Second', 'First']);
  });

  test('rewriting a note replaces its indexed text', () => {
    const { notes, searchTitles } = createNotes({ Cache: 'Uses redis.' });

    notes.writeNote({ project: 'api', title: 'cache', body: 'Uses memory.' });

    expect([searchTitles('redis'), searchTitles('memory')]).toEqual([[], ['cache']]);
  });
});

describe('links', () => {
  test('a link resolves when its target is written later', () => {
    const { notes, ids } = createNotes({ Deploy: 'See [[ release  Process |the process]].' });

    const targetId = notes.writeNote({ project: 'web', title: 'Release process', body: 'Tag it.' });

    expect(notes.getNote(ids[0]).links).toEqual([targetId]);
    expect(notes.getNote(targetId).backlinks).toEqual([{ id: ids[0], project: 'api', title: 'Deploy' }]);
  });

  test("a link prefers the note of the source's project", () => {
    const { notes, ids } = createNotes({ Deploy: '[[Setup]]', Setup: 'For api.' });

    const otherId = notes.writeNote({ project: 'web', title: 'Setup', body: 'For web.' });

    expect(notes.getNote(ids[0]).links).toEqual([ids[1]]);
    expect(notes.getNote(otherId).backlinks).toEqual([]);
  });

  test('brackets in code are not a link', () => {
    const { notes, ids } = createNotes({ Cargo: 'Add `[[bin]]`.\n```toml\n[[bin]]\n```', Bin: 'Scripts.' });

    expect(notes.getNote(ids[0]).links).toEqual([]);
  });
});

test('ranks an old title match first, then the newest notes, when over 1,000 notes match', () => {
  const laterNotes = Array.from({ length: 1001 }, (_, index) => [`Note ${index}`, 'About rounding.']);
  const { searchTitles } = createNotes({
    'Money rounding': 'Do it once.',
    ...Object.fromEntries(laterNotes),
  });

  expect(searchTitles('round').slice(0, 3)).toEqual(['Money rounding', 'Note 1000', 'Note 999']);
});
