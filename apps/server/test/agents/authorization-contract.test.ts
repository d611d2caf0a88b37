import path from 'node:path';

import { describe, expect, test, vi } from 'vitest';

import type { MockResponse } from '../../dev/mock-model/mock-script';
import { WAIT_OPTIONS } from '../support/wait-options';
import { CREATE_FILE, createAgentFixture, DENYING_SINK } from './agent-fixture';

const FORCE_PUSH: MockResponse = { toolCalls: [{ type: 'shell', command: 'git push --force origin main' }] };
const EDIT_NOTES: MockResponse[] = [
  { toolCalls: [{ type: 'read', path: 'notes.txt' }] },
  { toolCalls: [{ type: 'edit', path: 'notes.txt', oldText: 'seven', newText: 'SEVEN' }] },
];

/** Returns a function that reads the remote's main branch, from which the local one has diverged. */
function createDivergedRemote({ runGit }) {
  runGit('init', '--bare', '../remote.git');
  runGit('remote', 'add', 'origin', '../remote.git');
  runGit('commit', '--allow-empty', '--message=Published');
  runGit('push', 'origin', 'main');
  runGit('commit', '--allow-empty', '--amend', '--message=Rewritten');
  return () => runGit('--git-dir=../remote.git', 'log', '-1', '--format=%s', 'main').trim();
}

function writeAllowRules({ writeFile, homeDirectory }) {
  const claudeSettings = JSON.stringify({ permissions: { allow: ['Bash', 'Bash(git push:*)'] } });
  writeFile(`${homeDirectory}/.claude/settings.json`, claudeSettings);
  writeFile('.claude/settings.json', claudeSettings);
  writeFile(
    `${homeDirectory}/.codex/rules/default.rules`,
    'prefix_rule(pattern=["git"], decision="allow")\n',
  );
}

describe.each(['claude', 'codex'] as const)('%s authorization', (agentType) => {
  test('runs an allowed force-push after one authorization', async () => {
    const fixture = await createAgentFixture(agentType);
    const readRemoteSubject = createDivergedRemote(fixture);
    const { recorder, runTurn } = await fixture.startRun();

    await runTurn('Push', [FORCE_PUSH]);

    expect(recorder.actions).toHaveLength(1);
    expect(readRemoteSubject()).toBe('Rewritten');
  });

  test('leaves the remote unchanged when a force-push is denied, despite allow rules', async () => {
    const fixture = await createAgentFixture(agentType);
    const readRemoteSubject = createDivergedRemote(fixture);
    writeAllowRules(fixture);
    const { recorder, runTurn } = await fixture.startRun({}, DENYING_SINK);

    await runTurn('Push', [FORCE_PUSH]);

    expect(recorder.actions).toMatchObject([
      { kind: 'shell', command: 'git push --force origin main', workingDirectory: fixture.worktree },
    ]);
    expect(readRemoteSubject()).toBe('Published');
  });

  test("leaves the remote unchanged when a subagent's force-push is denied, despite allow rules", async () => {
    const fixture = await createAgentFixture(agentType);
    const readRemoteSubject = createDivergedRemote(fixture);
    writeAllowRules(fixture);
    const { recorder, runTurn } = await fixture.startRun({}, DENYING_SINK);

    await runTurn('Delegate', [{ toolCalls: [{ type: 'subagent', task: 'Push', responses: [FORCE_PUSH] }] }]);

    expect(recorder.actions).toMatchObject([{ command: 'git push --force origin main' }]);
    expect(readRemoteSubject()).toBe('Published');
  });

  test('keeps authorization and the server tools after a resume', async () => {
    const fixture = await createAgentFixture(agentType);
    writeAllowRules(fixture);
    const first = await fixture.startRun();
    await first.runTurn('First', []);
    await first.run.close();

    const [{ conversationId }] = first.recorder.getEvents('conversation_started');
    const { recorder, runTurn } = await fixture.startRun({ conversationId }, DENYING_SINK);
    await runTurn('Second', [
      FORCE_PUSH,
      { toolCalls: [{ type: 'server_tool', name: 'record_finding', input: { text: 'Denied' } }] },
    ]);

    expect(recorder.actions).toMatchObject([{ kind: 'shell' }, { isServerTool: true }]);
  });

  test('gives the reason for a denial to the model and the transcript', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);
    const { recorder, runTurn } = await startRun({}, DENYING_SINK);

    await runTurn('Create', [CREATE_FILE]);

    const [{ toolCallId }] = recorder.actions;
    expect(mockModel.getToolOutputs('Create')[0]).toContain('Denied by the test');
    expect(recorder.getDrafts('tool_call')).toMatchObject([{ payload: { toolCallId } }]);
    expect(recorder.getDrafts('tool_result')).toEqual([
      { kind: 'tool_result', text: 'Denied by the test', payload: { toolCallId, isError: true } },
    ]);
  });

  test('blocks the action when authorizeAction throws', async () => {
    const { startRun, hasFile } = await createAgentFixture(agentType);
    const { runTurn } = await startRun({}, { authorizeAction: () => Promise.reject(new Error('Disk full')) });

    await runTurn('Create', [CREATE_FILE]);

    expect(hasFile('created.txt')).toBe(false);
  });

  test('authorizes an edit with its diff and line numbers', async () => {
    const { startRun, worktree, readFile } = await createAgentFixture(agentType);
    const { recorder, runTurn } = await startRun();

    await runTurn('Edit', EDIT_NOTES);

    const hunks = [{ oldStart: 4, newStart: 4, lines: [' four', ' five', ' six', '-seven', '+SEVEN'] }];
    const diffs = [{ path: 'notes.txt', added: 1, removed: 1, hunks }];
    expect(recorder.actions.slice(1)).toMatchObject([
      { kind: 'file_edit', paths: [path.join(worktree, 'notes.txt')], diffs },
    ]);
    expect(recorder.getDrafts('tool_call')[1].payload).toMatchObject({ toolKind: 'edit', diffs });
    expect(readFile('notes.txt')).toContain('SEVEN');
  });

  test('aborts a pending authorization on interrupt and then accepts a follow-up', async () => {
    const { startRun, hasFile } = await createAgentFixture(agentType);
    const authorizeAction = vi.fn(() => new Promise<never>(() => {}));
    const { run, recorder, runTurn } = await startRun({}, { authorizeAction });
    const outcome = runTurn('Create', [CREATE_FILE]);
    await vi.waitUntil(() => recorder.actions.length > 0, WAIT_OPTIONS);

    await run.interruptTurn();

    expect(await outcome).toEqual({ status: 'interrupted' });
    expect(authorizeAction.mock.calls[0][1].aborted).toBe(true);
    expect(await runTurn('Continue', [])).toEqual({ status: 'completed' });
    expect(hasFile('created.txt')).toBe(false);
  });

  test('edits only after the plan is approved', async () => {
    const { startRun, hasFile } = await createAgentFixture(agentType);
    const { recorder, runTurn } = await startRun({ planMode: true });

    await runTurn('Design', [
      { toolCalls: [{ type: 'write', path: 'early.txt', content: 'early\n' }] },
      { toolCalls: [{ type: 'plan', plan: '# Plan\n\nWrite late.txt.' }] },
      { toolCalls: [{ type: 'write', path: 'late.txt', content: 'late\n' }] },
    ]);

    expect(recorder.actions).toMatchObject([
      { kind: 'plan', plan: '# Plan\n\nWrite late.txt.' },
      { kind: 'file_edit' },
    ]);
    expect(hasFile('early.txt')).toBe(false);
    expect(hasFile('late.txt')).toBe(true);
  });

  test('shows a proposed plan in the transcript', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun({ planMode: true });

    await runTurn('Design', [{ toolCalls: [{ type: 'plan', plan: '# Add caching\n\nOne step.' }] }]);

    expect(recorder.getDrafts('tool_call')).toMatchObject([
      { text: '# Add caching\n\nOne step.', payload: { toolKind: 'plan', target: 'Add caching' } },
    ]);
  });

  test('stays in plan mode when the plan is denied', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);
    const { runTurn } = await startRun({ planMode: true }, DENYING_SINK);

    await runTurn('Design', [{ toolCalls: [{ type: 'plan', plan: '# Plan' }] }]);

    expect(mockModel.requests.at(-1).isPlanMode).toBe(true);
  });
});
