import { expect, test } from 'vitest';

import { createFileEditAction } from './convert-file-changes';

test('lists a deleted file and counts its lines', () => {
  const action = createFileEditAction(
    'call',
    [{ path: '/repo/a.txt', kind: { type: 'delete' }, diff: 'a\nb\n' }],
    '/repo',
  );

  expect(action).toMatchObject({
    deletedPaths: ['/repo/a.txt'],
    diffs: [{ path: 'a.txt', added: 0, removed: 2 }],
  });
});

test('lists both paths of a move', () => {
  const change = {
    path: '/repo/a.txt',
    kind: { type: 'update', move_path: '/outside/b.txt' },
    diff: '@@ -1 +1 @@\n-a\n+b\n\n\nMoved to: /outside/b.txt',
  };

  expect(createFileEditAction('call', [change], '/repo')).toMatchObject({
    paths: ['/repo/a.txt', '/outside/b.txt'],
    diffs: [{ path: '/outside/b.txt', added: 1, removed: 1 }],
  });
});
