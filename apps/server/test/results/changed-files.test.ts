import { rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createResultFixture } from './result-fixture';

const TEN_LINES = Array.from({ length: 10 }, (_, index) => `line ${index}\n`).join('');

test('counts committed, uncommitted and untracked files', async () => {
  const { repo, runTurn, getResult } = await createResultFixture({ files: { 'edited.txt': 'a\nb\n' } });

  await runTurn(() => {
    repo.commitFiles({ 'committed.txt': 'a\n' });
    repo.writeFiles({ 'edited.txt': 'a\nc\nd\n', 'untracked.txt': 'a\nb\n' });
  });

  expect((await getResult()).files).toMatchObject([
    { path: 'committed.txt', changeType: 'added', added: 1, removed: 0 },
    { path: 'edited.txt', changeType: 'modified', added: 2, removed: 1 },
    { path: 'untracked.txt', changeType: 'added', added: 2, removed: 0 },
  ]);
});

test('excludes the changes that were there before the session', async () => {
  const { repo, runTurn, getResult } = await createResultFixture({ files: { 'a.txt': 'a\n' } });
  repo.writeFiles({ 'a.txt': 'a\nuser\n', 'notes.txt': 'user\n' });

  await runTurn(() => repo.writeFiles({ 'a.txt': 'a\nuser\nagent\n' }));

  expect((await getResult()).files).toMatchObject([{ path: 'a.txt', added: 1, removed: 0 }]);
});

test('excludes the files that the user changed between and after its turns', async () => {
  const { repo, runTurn, getResult } = await createResultFixture();

  await runTurn(() => repo.writeFiles({ 'first.txt': 'a\n' }));
  repo.writeFiles({ 'between.txt': 'user\n' });
  rmSync(join(repo.path, 'README.md'));
  await runTurn(() => repo.writeFiles({ 'second.txt': 'a\n' }));
  repo.writeFiles({ 'after.txt': 'user\n' });

  expect((await getResult()).files.map((file) => file.path)).toEqual(['first.txt', 'second.txt']);
});

test('includes the changes of a turn that a crash interrupted', async () => {
  const { server, session, repo, getResult } = await createResultFixture();

  await server.services.changeTracker.recordTurnStart(session);
  repo.writeFiles({ 'a.txt': 'a\n' });

  expect((await getResult()).files).toMatchObject([{ path: 'a.txt' }]);
});

test('adds no object or staged change to the repository', async () => {
  const { repo, runTurn } = await createResultFixture();
  const objectCounts = repo.runGit('count-objects', '-v');

  await runTurn(() => repo.writeFiles({ 'a.txt': 'a\n' }));

  expect([repo.runGit('count-objects', '-v'), repo.runGit('status', '--short')]).toEqual([
    objectCounts,
    '?? a.txt',
  ]);
});

test('gives each file its own diff, whatever its name', async () => {
  const { repo, runTurn, getFileDiff } = await createResultFixture();
  const names = [
    'with space.txt',
    `quo"te's.txt`,
    'résumé.txt',
    '-dash.txt',
    'tab\t.txt',
    'new\nline.txt',
    ':(top)*',
  ];

  await runTurn(() => repo.writeFiles(Object.fromEntries(names.map((name, index) => [name, `${index}\n`]))));

  const diffs = await Promise.all(names.map(getFileDiff));
  expect(diffs.map((diff) => diff.hunks[0].lines)).toEqual(names.map((_name, index) => [`+${index}`]));
});

test('reports a rename as one file', async () => {
  const { repo, runTurn, getResult } = await createResultFixture({ files: { 'old.txt': TEN_LINES } });

  await runTurn(() => {
    rmSync(join(repo.path, 'old.txt'));
    repo.writeFiles({ 'new.txt': `${TEN_LINES}more\n`, 'z.txt': 'a\nb\n' });
  });

  expect((await getResult()).files).toMatchObject([
    { path: 'new.txt', previousPath: 'old.txt', changeType: 'renamed', added: 1, removed: 0 },
    { path: 'z.txt', added: 2 },
  ]);
});

test('reports a binary file without lines', async () => {
  const { repo, runTurn, getFileDiff } = await createResultFixture();

  await runTurn(() => repo.writeFiles({ 'image.png': Buffer.from([0, 1, 2]) }));

  expect(await getFileDiff('image.png')).toMatchObject({ isBinary: true, added: 0, hunks: [] });
});

test('strips CRLF terminators from diff lines', async () => {
  const { repo, runTurn, getFileDiff } = await createResultFixture({ files: { 'a.txt': 'a\r\nb' } });

  await runTurn(() => repo.writeFiles({ 'a.txt': 'a\r\nc\r\n' }));

  expect((await getFileDiff('a.txt')).hunks).toEqual([
    { oldStart: 1, newStart: 1, lines: [' a', '-b', '+c'] },
  ]);
});

test('keeps later diffs aligned after a file becomes a symbolic link', async () => {
  const { repo, runTurn, getFileDiff } = await createResultFixture({ files: { 'a.txt': 'a\n' } });

  await runTurn(() => {
    rmSync(join(repo.path, 'a.txt'));
    symlinkSync('b.txt', join(repo.path, 'a.txt'));
    repo.writeFiles({ 'b.txt': 'b\n' });
  });

  expect((await getFileDiff('b.txt')).hunks[0].lines).toEqual(['+b']);
});

test('truncates the diff of a large file and keeps its full count', async () => {
  const { repo, runTurn, getFileDiff } = await createResultFixture();

  await runTurn(() => repo.writeFiles({ 'large.txt': TEN_LINES.repeat(20_000) }));

  expect(await getFileDiff('large.txt')).toMatchObject({ isTruncated: true, added: 200_000 });
});

test('counts files in a repository without commits', async () => {
  const { repo, runTurn, getResult } = await createResultFixture({ files: null });

  await runTurn(() => repo.writeFiles({ 'a.txt': 'a\n' }));

  expect(await getResult()).toMatchObject({
    files: [{ path: 'a.txt' }],
    worktreeState: { hasUncommittedChanges: true },
  });
});

test('keeps the result after the worktree is deleted', async () => {
  const { repo, runTurn, getResult, getFileDiff } = await createResultFixture();
  await runTurn(() => repo.writeFiles({ 'a.txt': 'a\n' }));

  rmSync(repo.path, { recursive: true });

  expect(await getResult()).toMatchObject({ files: [{ path: 'a.txt' }], worktreeState: null });
  expect((await getFileDiff('a.txt')).hunks[0].lines).toEqual(['+a']);
});

test('serves no diff for a path that the session did not change', async () => {
  const { server, params } = await createResultFixture();

  const response = await server.send('getFileDiff', { params, query: { path: '../../etc/hosts' } });

  expect(response.status).toBe(404);
});
