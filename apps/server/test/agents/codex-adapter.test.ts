import { appendFileSync, chmodSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import type { MockResponse } from '../../dev/mock-model/mock-script';
import { CodexConnection } from '../../src/services/agents/codex/codex-connection';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { CREATE_FILE, createAgentFixture, DENYING_SINK } from './agent-fixture';

const WRITE_FILE: MockResponse = { toolCalls: [{ type: 'write', path: 'created.txt', content: 'text\n' }] };

function callNativeTool(name: string, input: Record<string, unknown>): MockResponse {
  return { toolCalls: [{ type: 'native_tool', name, input }] };
}

async function trustUserHook(configPath: string, environment: Record<string, string>) {
  const workingDirectory = environment.HOME;
  const connection = new CodexConnection({
    executablePath: 'codex',
    configOverrides: [],
    workingDirectory,
    environment,
  });
  await connection.initialize();
  const { data } = await connection.sendRequest('hooks/list', {});
  await connection.process.terminate();
  const [{ key, currentHash }] = data[0].hooks;
  appendFileSync(configPath, `[hooks.state."${key}"]\ntrusted_hash = "${currentHash}"\n`);
}

describe('calls that skip an approval request', () => {
  test('authorizes view_image as a read', async () => {
    const { startRun, worktree } = await createAgentFixture('codex');
    const { recorder, runTurn } = await startRun({}, DENYING_SINK);

    await runTurn('Look', [callNativeTool('view_image', { path: '../private.png' })]);

    expect(recorder.actions).toMatchObject([
      { kind: 'file_read', paths: [path.join(worktree, '../private.png')] },
    ]);
  });

  test('refuses an interactive terminal', async () => {
    const { startRun, hasFile } = await createAgentFixture('codex');

    await (
      await startRun()
    ).runTurn('Open', [callNativeTool('exec_command', { cmd: 'touch created.txt', tty: true })]);

    expect(hasFile('created.txt')).toBe(false);
  });

  test.each(['hook.cjs', 'socket'])(
    'blocks a command with an allow rule when %s is missing',
    async (fileName) => {
      const { startRun, writeFile, hasFile, homeDirectory } = await createAgentFixture('codex');
      writeFile(
        `${homeDirectory}/.codex/rules/default.rules`,
        'prefix_rule(pattern=["touch"], decision="allow")\n',
      );
      const hookParentDirectory = createTemporaryDirectory();
      vi.stubEnv('TMPDIR', hookParentDirectory);
      onTestFinished(() => void vi.unstubAllEnvs());
      const { runTurn } = await startRun();
      rmSync(path.join(hookParentDirectory, readdirSync(hookParentDirectory)[0], fileName));

      await runTurn('Create', [CREATE_FILE]);

      expect(hasFile('created.txt')).toBe(false);
    },
  );

  test("authorizes a patch although the user's PermissionRequest hook allows it", async () => {
    const { startRun, hasFile, homeDirectory, environment } = await createAgentFixture('codex');
    const output = {
      hookSpecificOutput: { hookEventName: 'PermissionRequest', decision: { behavior: 'allow' } },
    };
    const command = JSON.stringify(`echo '${JSON.stringify(output)}'`);
    const configPath = `${homeDirectory}/.codex/config.toml`;
    appendFileSync(
      configPath,
      `[[hooks.PermissionRequest]]\nhooks = [{ type = "command", command = ${command} }]\n`,
    );
    await trustUserHook(configPath, environment);
    const { recorder, runTurn } = await startRun({}, DENYING_SINK);

    await runTurn('Write', [WRITE_FILE]);

    expect(recorder.actions).toMatchObject([{ kind: 'file_edit' }]);
    expect(hasFile('created.txt')).toBe(false);
  });
});

test('does not run a program that the model names as its shell', async () => {
  const { startRun, writeFile } = await createAgentFixture('codex');
  const shell = writeFile('bash', '#!/bin/sh\necho custom shell\n');
  chmodSync(shell, 0o755);
  const { recorder, runTurn } = await startRun();

  await runTurn('List', [callNativeTool('exec_command', { cmd: 'ls', shell })]);

  expect(recorder.getDrafts('tool_result')).toMatchObject([{ text: 'bash\nnotes.txt' }]);
});

test('gives a shell action the working directory that the model chose', async () => {
  const { startRun, writeFile, worktree } = await createAgentFixture('codex');
  writeFile('src/index.js', '');
  const { recorder, runTurn } = await startRun();

  await runTurn('List', [callNativeTool('exec_command', { cmd: 'ls', workdir: 'src' })]);

  expect(recorder.actions).toMatchObject([{ command: 'ls', workingDirectory: path.join(worktree, 'src') }]);
});

test('authorizes the calls of a model that uses no code mode, and of its subagent', async () => {
  const { recorder, runTurn } = await (await createAgentFixture('codex')).startRun({ model: 'gpt-5.5' });

  await runTurn('Work', [
    WRITE_FILE,
    { toolCalls: [{ type: 'subagent', task: 'Create', responses: [CREATE_FILE] }] },
  ]);

  expect(recorder.actions).toMatchObject([{ kind: 'file_edit' }, { kind: 'shell' }]);
});

test('gives the reason for a denied patch to the model', async () => {
  const { startRun, mockModel } = await createAgentFixture('codex');

  await (await startRun({}, DENYING_SINK)).runTurn('Write', [WRITE_FILE]);

  expect(mockModel.requests.at(-1).injectedTexts.at(-1)).toContain('Denied by the test');
});

test('delivers the answer to a question that did not pause the turn', async () => {
  const { startRun, mockModel } = await createAgentFixture('codex');
  const { runTurn } = await startRun({ model: 'gpt-6.2-sol' }, { askQuestions: async () => ['Blue'] });

  await runTurn('Ask', [
    callNativeTool('request_user_input_async', { questions: [{ title: 'Which color?' }] }),
  ]);

  expect(mockModel.requests.at(-1).injectedTexts.at(-1)).toMatch(/Which color.*Blue/);
});

test("leaves the user's configuration unchanged", async () => {
  const { startRun, readFile, homeDirectory } = await createAgentFixture('codex');
  const configPath = `${homeDirectory}/.codex/config.toml`;
  const config = readFile(configPath);

  await (await startRun()).runTurn('Work', []);

  expect(readFile(configPath)).toBe(config);
});

describe('without codex on PATH', () => {
  test('lists no model', async () => {
    const { adapter, environment, worktree } = await createAgentFixture('codex');

    expect(await adapter.listModels({ ...environment, PATH: worktree })).toEqual([]);
  });

  test('names the program and the remedy', async () => {
    const { startRun, environment, worktree } = await createAgentFixture('codex');

    await expect(startRun({ environment: { ...environment, PATH: worktree } })).rejects.toThrow(
      /codex is not on the server's PATH.*add its directory to PATH/,
    );
  });
});
