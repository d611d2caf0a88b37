import { expect, test } from 'vitest';

import { startFakeAgentServer } from '../sessions/fake-agent-server';
import { createTestRepo } from '../support/test-repo';

test('launches in a new worktree from a detached HEAD', async () => {
  const server = await startFakeAgentServer();
  const repo = createTestRepo({ parentDirectory: server.homeDirectory, name: 'detached' });
  repo.runGit('switch', '--detach');

  const { params } = await server.startIdleSession({ repo: repo.path, worktree: null });

  expect((await server.request('getResult', { params })).worktreeState?.branch).toMatch(/^fix-build/);
});

test('launches in the checkout of a repository without commits', async () => {
  const server = await startFakeAgentServer();
  const { path } = createTestRepo({ parentDirectory: server.homeDirectory, name: 'empty', files: null });

  const { params } = await server.startIdleSession({ repo: path, worktree: path });

  expect(await server.request('getResult', { params })).toMatchObject({ files: [] });
});
