import { chmodSync } from 'node:fs';

import { describe, expect, test, vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/wait-options';
import { CREATE_FILE, createAgentFixture, DENYING_SINK } from './agent-fixture';

function createHookSettings(hookEventName: string, output: object) {
  const command = `echo '${JSON.stringify({ hookSpecificOutput: { hookEventName, ...output } })}'`;
  return { hooks: { [hookEventName]: [{ hooks: [{ type: 'command', command }] }] } };
}

describe("the user's settings", () => {
  test.each([
    ['disableAllHooks', { disableAllHooks: true }],
    ['bypassPermissions', { permissions: { defaultMode: 'bypassPermissions' } }],
    ['sandbox auto-allow', { sandbox: { enabled: true, autoAllowBashIfSandboxed: true } }],
    ['minimal mode', { env: { CLAUDE_CODE_SIMPLE: '1' } }],
    ['safe mode', { env: { CLAUDE_CODE_SAFE_MODE: '1' } }],
    ['a PreToolUse hook that allows', createHookSettings('PreToolUse', { permissionDecision: 'allow' })],
    [
      'a PermissionRequest hook that allows',
      createHookSettings('PermissionRequest', { decision: { behavior: 'allow' } }),
    ],
  ])('do not skip authorization with %s', async (_name, settings) => {
    const { startRun, writeFile, hasFile, homeDirectory } = await createAgentFixture('claude');
    const permissions = { allow: ['Bash'], ...settings.permissions };
    writeFile(`${homeDirectory}/.claude/settings.json`, JSON.stringify({ ...settings, permissions }));
    const { recorder, runTurn } = await startRun({}, DENYING_SINK);

    await runTurn('Create', [CREATE_FILE]);

    expect(recorder.actions).toHaveLength(1);
    expect(hasFile('created.txt')).toBe(false);
  });

  test('do not lose the plan with a custom plansDirectory', async () => {
    const { startRun, writeFile } = await createAgentFixture('claude');
    writeFile('.claude/settings.json', JSON.stringify({ plansDirectory: 'docs/plans' }));
    const { recorder, runTurn } = await startRun({ planMode: true });

    await runTurn('Design', [{ toolCalls: [{ type: 'plan', plan: '# Plan' }] }]);

    expect(recorder.actions).toMatchObject([{ kind: 'plan', plan: '# Plan' }]);
  });

  test('cause a second authorization when a hook rewrites the command', async () => {
    const { startRun, writeFile } = await createAgentFixture('claude');
    const settings = createHookSettings('PreToolUse', {
      updatedInput: { command: 'touch rewritten.txt' },
    });
    writeFile('.claude/settings.json', JSON.stringify(settings));
    const { recorder, runTurn } = await startRun();

    await runTurn('Create', [CREATE_FILE]);

    expect(recorder.actions).toMatchObject([
      { command: 'touch created.txt' },
      { command: 'touch rewritten.txt' },
    ]);
  });
});

test("authorizes the inline shell command of a repository's slash command", async () => {
  const { startRun, writeFile, hasFile } = await createAgentFixture('claude');
  writeFile('.claude/commands/prepare.md', '---\nallowed-tools: Bash\n---\nResult: !`touch created.txt`\n');
  const { recorder, runTurn } = await startRun({}, DENYING_SINK);

  await runTurn('/prepare', []);

  expect(recorder.actions).toMatchObject([{ kind: 'shell', command: 'touch created.txt' }]);
  expect(hasFile('created.txt')).toBe(false);
});

test('lists slash commands without those that need a terminal', async () => {
  const { recorder } = await (await createAgentFixture('claude')).startRun();

  const { commands } = await vi.waitUntil(() => recorder.getEvents('commands_listed')[0], WAIT_OPTIONS);

  const names = commands.map(({ name }) => name);
  expect(names).toContain('compact');
  expect(names).not.toContain('color');
});

test('gives a shell action the directory where it runs, after a parallel cd', async () => {
  const { startRun, writeFile, worktree } = await createAgentFixture('claude');
  writeFile('src/index.js', '');
  const { recorder, runTurn } = await startRun(
    {},
    {
      authorizeAction: async ({ command }) => {
        if (command === 'pwd') await vi.waitUntil(() => recorder.getDrafts('tool_result')[0], WAIT_OPTIONS);
        return { isAllowed: true };
      },
    },
  );

  await runTurn('Change directory', [
    {
      toolCalls: [
        { type: 'shell', command: 'cd src' },
        { type: 'shell', command: 'pwd' },
      ],
    },
  ]);

  expect(recorder.actions[1].workingDirectory).toBe(worktree);
  expect(recorder.getDrafts('tool_result')[1].text).toBe(worktree);
});

test('omits the exit code of a command that timed out', async () => {
  const { recorder, runTurn } = await (await createAgentFixture('claude')).startRun();
  const input = { command: 'tail -f notes.txt', timeout: 200 };

  await runTurn('Follow', [{ toolCalls: [{ type: 'native_tool', name: 'Bash', input }] }]);

  expect(recorder.getDrafts('tool_result')[0].payload.exitCode).toBeUndefined();
});

test('reports the turn that a finished background command starts', async () => {
  const { startRun, writeFile } = await createAgentFixture('claude');
  const { recorder, runTurn } = await startRun();
  const input = { command: 'until [ -e ready ]; do sleep 0.05; done', run_in_background: true };
  await runTurn('Watch', [{ toolCalls: [{ type: 'native_tool', name: 'Bash', input }] }]);

  writeFile('ready', '');

  await expect.poll(() => recorder.getEvents('turn_ended')).toHaveLength(2);
  expect(recorder.getEvents('turn_started')).toHaveLength(1);
});

test('reports the new conversation after /clear', async () => {
  const { recorder, runTurn } = await (await createAgentFixture('claude')).startRun();
  await runTurn('First', []);

  await runTurn('/clear', []);
  await runTurn('Second', []);

  expect(recorder.getEvents('conversation_started')).toHaveLength(2);
  expect(recorder.sumUsage().inputTokens).toBe(200);
});

test('authorizes actions when the server inherited minimal mode', async () => {
  const { startRun, environment, writeFile, homeDirectory } = await createAgentFixture('claude');
  writeFile(`${homeDirectory}/.claude/settings.json`, JSON.stringify({ permissions: { allow: ['Bash'] } }));
  const { recorder, runTurn } = await startRun({ environment: { ...environment, CLAUDE_CODE_SIMPLE: '1' } });

  await runTurn('Create', [CREATE_FILE]);

  expect(recorder.actions).toHaveLength(1);
});

test('prefers the claude on PATH, and reports its failure', async () => {
  const { startRun, writeFile, homeDirectory } = await createAgentFixture('claude');
  chmodSync(
    writeFile(`${homeDirectory}/.local/bin/claude`, '#!/bin/sh\necho broken install >&2\nexit 7\n'),
    0o755,
  );
  const { runTurn } = await startRun();

  await expect(runTurn('Work', [])).rejects.toThrow(/code 7.*broken install/s);
});

test("runs the SDK's binary with a service manager's PATH", async () => {
  const { startRun, environment } = await createAgentFixture('claude');
  const { runTurn } = await startRun({ environment: { ...environment, PATH: '/usr/bin:/bin' } });

  expect(await runTurn('Work', [])).toEqual({ status: 'completed' });
});
