import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, vi } from 'vitest';

import { createAgentAdapters } from '../../src/services/agents/create-agent-adapters';
import { findProcessTree, readProcess, readProcessTable } from '../../src/services/processes/process-table';
import { createSessionClient } from '../sessions/session-client';
import { startTestServer } from '../support/test-server';
import { WAIT_OPTIONS } from '../support/wait-options';
import { createPluginWorkspace, installPlugin } from './plugin-workspace';
import { waitForExternalSession } from './recorded-terminal';

/** Starts a server and a shell in a tmux server of its own, in a home directory that has the plugin. */
export async function startTmuxTerminal(serverOptions: Parameters<typeof startTestServer>[0] = {}) {
  const workspace = await createPluginWorkspace();
  const { homeDirectory, environment, repo, launchDefaults, mockModel } = workspace;
  const dataDirectory = join(homeDirectory, 'server data');
  await installPlugin(environment, ['--config', `data_directory=${dataDirectory}`]);
  const server = await startTestServer({
    agentAdapters: createAgentAdapters(),
    homeDirectory,
    environment: { ...environment, PENNANT_DATA_DIRECTORY: dataDirectory },
    ...serverOptions,
  });

  async function runTmux(...tmuxArguments: string[]) {
    const socketOptions = ['-S', join(homeDirectory, 'tmux.sock'), '-f', '/dev/null'];
    return (await promisify(execFile)('tmux', [...socketOptions, ...tmuxArguments], { env: environment }))
      .stdout;
  }
  await runTmux('new-session', '-d', '-x', '120', '-y', '50', '-c', repo.path, 'bash', '--norc');
  const shellPid = Number(await runTmux('display-message', '-p', '#{pane_pid}'));
  onTestFinished(async () => {
    const paneProcesses = findProcessTree(await readProcessTable(), [shellPid]);
    await runTmux('kill-server');
    await vi.waitFor(
      () => expect(paneProcesses.filter(({ pid }) => readProcess(pid))).toEqual([]),
      WAIT_OPTIONS,
    );
  });

  const readScreen = () => runTmux('capture-pane', '-p');
  const pressKeys = (...keys: string[]) => runTmux('send-keys', ...keys);
  const waitForScreen = (text: string) => expect.poll(readScreen).toContain(text);

  async function submitLine(text: string) {
    await pressKeys('-l', text);
    await waitForScreen(text.slice(-40));
    await pressKeys('Enter');
  }

  /** Resolves with the session's id once the input field is ready. */
  async function startClaude(options = '--permission-mode default') {
    await submitLine(`claude --model ${launchDefaults.model} ${options}`);
    await waitForScreen('❯');
    return waitForExternalSession(server);
  }

  /** The prompts of the main conversation, as the model last received them. */
  const listModelPrompts = () => mockModel.requests.findLast(({ isSideRequest }) => !isSideRequest)?.prompts;

  const client = createSessionClient(server, launchDefaults);
  const terminal = { readScreen, pressKeys, waitForScreen, submitLine, startClaude };
  return { ...workspace, ...server, ...client, ...terminal, listModelPrompts };
}
