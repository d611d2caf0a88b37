import { onTestFinished } from 'vitest';

import { createAgentEnvironment } from '../../dev/agent-environment';
import { MockModelServer } from '../../dev/mock-model/mock-model-server';
import { createAgentAdapters } from '../../src/services/agents/create-agent-adapters';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { createTestRepo } from '../support/test-repo';
import { startTestServer } from '../support/test-server';
import { createSessionClient } from './session-client';

/** Creates the mock model, a repository with a remote, and an environment for the real Claude Code. */
export async function createClaudeWorkspace() {
  const homeDirectory = createTemporaryDirectory();
  const mockModel = await MockModelServer.start();
  onTestFinished(() => mockModel.close());
  const environment = createAgentEnvironment({ homeDirectory, modelUrl: mockModel.url });
  const repo = createTestRepo({
    parentDirectory: homeDirectory,
    files: { 'a.txt': 'one\n' },
    hasRemote: true,
  });
  // The price library lists the model at $2 for input and $10 for output.
  const launchDefaults = { repo: repo.path, worktree: repo.path, model: 'claude-sonnet-5-6' };
  return { homeDirectory, mockModel, environment, repo, launchDefaults };
}

export async function startClaudeServer() {
  const workspace = await createClaudeWorkspace();
  const { homeDirectory, environment, launchDefaults } = workspace;
  const server = await startTestServer({ agentAdapters: createAgentAdapters(), homeDirectory, environment });
  return { ...workspace, ...server, ...createSessionClient(server, launchDefaults) };
}
