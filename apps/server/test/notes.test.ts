import { expect, test } from 'vitest';

import { createNoteTools } from '../src/services/notes/note-tools';
import { startTestServer } from './support/test-server';

async function startServerWithNotes() {
  const server = await startTestServer();
  function callTool(name: string, input: object, project = 'api') {
    const tool = createNoteTools(server.services.notes, project).find((candidate) => candidate.name === name);
    return tool.execute(tool.inputSchema.parse(input));
  }
  callTool('write_note', { title: 'Toolchain', body: 'Needs C++ 20. See [[Flaky tests]].' });
  callTool('write_note', { title: 'Flaky tests', body: 'Freeze the clock.' });
  const [result] = await server.request('searchNotes', { query: { q: 'C++ 20' } });
  return { server, callTool, result };
}

test('a note that an agent wrote is found and opened with its links', async () => {
  const { server, result } = await startServerWithNotes();

  const linkedNote = await server.request('getNote', { params: { id: result.links[0] } });

  expect(linkedNote).toMatchObject({
    title: 'Flaky tests',
    backlinks: [{ id: result.id, title: 'Toolchain' }],
  });
});

test('a deleted note leaves the search results and the backlinks', async () => {
  const { server, result } = await startServerWithNotes();

  await server.request('deleteNote', { params: { id: result.id } });

  expect(await server.request('searchNotes', { query: { q: 'toolchain' } })).toEqual([]);
  expect((await server.request('getNote', { params: { id: result.links[0] } })).backlinks).toEqual([]);
});

test('an agent in another project finds and reads the note', async () => {
  const { callTool } = await startServerWithNotes();

  expect(callTool('search_notes', { query: 'clock' }, 'web')).toContain('[[Flaky tests]] (project: api');
  expect(callTool('read_note', { title: '[[flaky tests]]' }, 'web')).toContain('Freeze the clock.');
});

test('read_note names a title that does not exist', async () => {
  const { callTool } = await startServerWithNotes();

  expect(() => callTool('read_note', { title: 'Absent' })).toThrow('No note has the title or id "Absent"');
});
