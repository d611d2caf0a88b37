import { join } from 'node:path';

import type { LaunchOptions } from '@pennant/shared';
import { expect, vi } from 'vitest';

import { createTestRepo } from '../support/test-repo';
import { startTestServer, type TestServerOptions } from '../support/test-server';
import { WAIT_OPTIONS } from '../support/wait-options';
import { FAKE_MODEL, FakeAgentAdapter } from './fake-agent-adapter';
import { createSessionClient } from './session-client';

/** Starts a server whose agent the test drives. With `homeDirectory`, it restarts a closed one. */
export async function startFakeAgentServer(options: TestServerOptions = {}) {
  const adapter = new FakeAgentAdapter();
  const server = await startTestServer({ agentAdapters: [adapter], ...options });
  const repoPath = options.homeDirectory
    ? join(options.homeDirectory, 'project')
    : createTestRepo({ parentDirectory: server.homeDirectory }).path;
  const launchDefaults = { repo: repoPath, worktree: repoPath, model: FAKE_MODEL };
  const client = createSessionClient(server, launchDefaults);

  /** Resolves with the run once it has received `messageCount` messages. */
  function waitForRun(runIndex: number, messageCount = 1) {
    return vi.waitFor(() => {
      const run = adapter.runs[runIndex];
      expect.assert(run && run.messages.length >= messageCount);
      return run;
    }, WAIT_OPTIONS);
  }

  /** Launches a session and resolves in the middle of its first turn. */
  async function startSession(launchOptions: Partial<LaunchOptions> = {}) {
    const runIndex = adapter.runs.length;
    const { id, worktree } = await client.launchSession(launchOptions);
    return { id, worktree, params: { id }, run: await waitForRun(runIndex) };
  }

  async function startIdleSession(launchOptions: Partial<LaunchOptions> = {}) {
    const session = await startSession(launchOptions);
    session.run.endTurn();
    await client.waitForStatus(session.id, 'idle');
    return session;
  }

  return {
    ...server,
    ...client,
    adapter,
    repoPath,
    launchDefaults,
    waitForRun,
    startSession,
    startIdleSession,
  };
}
