import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { checkPlugin } from '../../src/services/external/check-plugin';
import { startFakeAgentServer } from '../sessions/fake-agent-server';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { createTestEnvironment } from '../support/test-environment';
import { createPluginWorkspace, installPlugin, REPOSITORY_DIRECTORY } from './plugin-workspace';
import { RecordedTerminal } from './recorded-terminal';

/** Runs the plugin's hook command, and rejects unless it exits with 0. */
function runHookCommand(environment: Record<string, string>, hookInput: object) {
  const scriptPath = join(REPOSITORY_DIRECTORY, 'plugins/claude-code/hooks/report.sh');
  const execution = promisify(execFile)('sh', [scriptPath, '15'], { env: environment });
  execution.child.stdin.on('error', () => {}).end(JSON.stringify(hookInput));
  return execution;
}

async function countReportedSessions(server, variables: Record<string, string> = {}) {
  const hookInput = await new RecordedTerminal(server).replayUntilHook('SessionStart');
  await runHookCommand({ ...createTestEnvironment(server.homeDirectory), ...variables }, hookInput);
  return (await server.request('listSessions')).length;
}

test('the hook command reports to the default data directory', async () => {
  expect(await countReportedSessions(await startFakeAgentServer())).toBe(1);
});

test.each(['PENNANT_DATA_DIRECTORY', 'CLAUDE_PLUGIN_OPTION_DATA_DIRECTORY'])(
  'the hook command reports to the directory in %s, also when its path is too long for a socket',
  async (name) => {
    const dataDirectory = `~/my data/${'x'.repeat(120)}`;
    const server = await startFakeAgentServer({ environment: { PENNANT_DATA_DIRECTORY: dataDirectory } });

    expect(await countReportedSessions(server, { [name]: dataDirectory })).toBe(1);
  },
);

test.each([{ AGENT_LAUNCHED_BY_PENNANT: '1' }, { CLAUDE_CODE_ENTRYPOINT: 'sdk-cli' }])(
  'the hook command reports nothing with %o',
  async (variables) => {
    expect(await countReportedSessions(await startFakeAgentServer(), variables)).toBe(0);
  },
);

test('the hook command is silent when no server has ever run', async () => {
  const environment = createTestEnvironment(createTemporaryDirectory());

  expect(await runHookCommand(environment, {})).toEqual({ stdout: '', stderr: '' });
});

test('the hook command is silent when the connection fails', async ({ onTestFinished }) => {
  const dataDirectory = createTemporaryDirectory();
  const brokenServer = createServer((socket) => socket.destroy()).listen(join(dataDirectory, 'hooks.sock'));
  onTestFinished(() => void brokenServer.close());
  const environment = { ...createTestEnvironment(dataDirectory), PENNANT_DATA_DIRECTORY: dataDirectory };

  expect(await runHookCommand(environment, {})).toEqual({ stdout: '', stderr: '' });
});

test('a server replaces the socket that a killed one left', async () => {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(join(dataDirectory, 'hooks.sock'), '');
  const environment = { PENNANT_DATA_DIRECTORY: dataDirectory };

  expect(await countReportedSessions(await startFakeAgentServer({ environment }), environment)).toBe(1);
});

test('the diagnostic check passes once the two documented commands have installed the plugin', async () => {
  const workspace = await createPluginWorkspace();
  await expect(checkPlugin(workspace.config)).rejects.toThrow('not installed');

  await installPlugin(workspace.environment);

  expect(await checkPlugin(workspace.config)).toBe('enabled');
});
