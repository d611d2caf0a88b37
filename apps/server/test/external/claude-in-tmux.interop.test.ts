import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { TmuxPane } from '../../src/services/external/tmux-pane';
import { sumInputTokens } from './recorded-terminal';
import { startTmuxTerminal } from './tmux-terminal';

type TmuxTerminal = Awaited<ReturnType<typeof startTmuxTerminal>>;

async function listTexts(terminal: TmuxTerminal, id: string, kind: string) {
  return (await terminal.listEvents(id)).filter((event) => event.kind === kind).map(({ text }) => text);
}

/** Waits for the end of the turn that `prompt` started. */
async function waitForReply(terminal: TmuxTerminal, id: string, prompt: string) {
  await expect.poll(() => terminal.listModelPrompts()?.at(-1)).toBe(prompt);
  await terminal.waitForSession(id, { status: 'idle', isUnread: true, queuedMessageCount: 0 });
}

test('a session appears, is approved through the API and at the keyboard, and receives a follow-up', async () => {
  const terminal = await startTmuxTerminal();
  terminal.mockModel.setScript('Add two files', [
    { toolCalls: [{ type: 'write', path: 'phone.txt', content: 'x\n' }] },
    { toolCalls: [{ type: 'write', path: 'keyboard.txt', content: 'y\n' }] },
  ]);
  const id = await terminal.startClaude();
  await terminal.submitLine('Add two files');

  await terminal.decidePermission((await terminal.waitForPermission(id)).id, { decision: 'approve' });
  await terminal.waitForSession(id, { pendingPermissions: [{ detail: 'keyboard.txt' }] });
  await terminal.waitForScreen('create keyboard.txt?');
  await terminal.pressKeys('Enter');
  await waitForReply(terminal, id, 'Add two files');
  await terminal.sendMessage(id, 'Thanks');
  await waitForReply(terminal, id, 'Thanks');

  expect(await terminal.listSystemCodes(id)).toEqual(['permission_approved', 'permission_approved']);
  expect(await listTexts(terminal, id, 'user')).toEqual(['Add two files', 'Thanks']);
  const { files } = await terminal.request('getResult', { params: { id } });
  expect(files.map(({ path }) => path)).toEqual(['keyboard.txt', 'phone.txt']);
});

test("a force-push asks despite the user's allow rule, and the phone denies it", async () => {
  const terminal = await startTmuxTerminal();
  terminal.mockModel.setScript('Push', [{ toolCalls: [{ type: 'shell', command: 'git push --force' }] }]);
  const id = await terminal.startClaude('--allowedTools Bash');
  await terminal.submitLine('Push');

  await terminal.decidePermission((await terminal.waitForPermission(id)).id, {
    decision: 'deny',
    message: 'Rebase',
  });

  await waitForReply(terminal, id, 'Push');
  expect(terminal.mockModel.getToolOutputs('Push')).toEqual([expect.stringContaining('They said: Rebase')]);
  expect(await terminal.listSystemCodes(id)).toEqual(['permission_denied']);
});

test('the phone answers a question and approves a plan', async () => {
  const terminal = await startTmuxTerminal();
  const options = ['Red', 'Blue'].map((label) => ({ label, description: label }));
  terminal.mockModel.setScript('Plan it', [
    { toolCalls: [{ type: 'question', questions: [{ text: 'Which color?', options }] }] },
    { toolCalls: [{ type: 'plan', plan: 'Paint it.' }] },
  ]);
  const id = await terminal.startClaude('--permission-mode plan');
  await terminal.submitLine('Plan it');

  const [question] = (await terminal.waitForStatus(id, 'waiting_answer')).pendingQuestions;
  await terminal.request('answerQuestion', { params: { id: question.id }, body: { answer: 'Blue' } });
  await terminal.decidePermission((await terminal.waitForPermission(id)).id, { decision: 'approve' });

  await waitForReply(terminal, id, 'Plan it');
  expect(terminal.mockModel.getToolOutputs('Plan it')[0]).toContain('"Blue"');
  expect(await terminal.listSystemCodes(id)).toEqual(['question_answered', 'permission_approved']);
});

/** Resolves with the pending request of a background subagent that creates `made.txt`. */
async function startSubagentRequest(terminal: TmuxTerminal) {
  const responses = [{ toolCalls: [{ type: 'shell', command: 'touch made.txt' }] }];
  terminal.mockModel.setScript('Delegate', [
    { toolCalls: [{ type: 'subagent', task: 'Touch', responses, isBackground: true }] },
  ]);
  const id = await terminal.startClaude();
  await terminal.sendMessage(id, 'Delegate');
  return terminal.waitForPermission(id);
}

test("the phone approves a background subagent's request", async () => {
  const terminal = await startTmuxTerminal();
  const permission = await startSubagentRequest(terminal);

  await terminal.decidePermission(permission.id, { decision: 'approve' });

  await terminal.waitForStatus(permission.sessionId, 'idle');
  expect(await terminal.listSystemCodes(permission.sessionId)).toEqual(['permission_approved']);
  expect(existsSync(join(terminal.repo.path, 'made.txt'))).toBe(true);
});

test("input in the terminal moves a background subagent's request there", async () => {
  const terminal = await startTmuxTerminal();
  await startSubagentRequest(terminal);

  await expect
    .poll(() => terminal.pressKeys('End').then(terminal.readScreen), { interval: 250 })
    .toContain('proceed?');
});

test('follow-ups that look like commands or keys arrive as text', async () => {
  const terminal = await startTmuxTerminal();
  const id = await terminal.startClaude();
  const texts = ['!touch ran', '/clear', 'exit', 'C-c', 'See @a.t', 'One\ntwo; $(x)\nthree\nfour\nfive \\'];

  for (const text of texts) {
    await terminal.sendMessage(id, text);
  }

  await expect.poll(() => listTexts(terminal, id, 'assistant')).toHaveLength(texts.length);
  const { prompts, injectedTexts } = terminal.mockModel.requests.findLast(
    ({ isSideRequest }) => !isSideRequest,
  );
  texts.forEach((text) => expect([...prompts, ...injectedTexts].join('\n')).toContain(text));
  expect(await listTexts(terminal, id, 'user')).toEqual(texts);
  expect(existsSync(join(terminal.repo.path, 'ran'))).toBe(false);
});

test('a follow-up waits for a draft in the terminal to be sent', async () => {
  const terminal = await startTmuxTerminal();
  const id = await terminal.startClaude();
  await terminal.pressKeys('-l', 'My draft');
  await terminal.waitForScreen('My draft');
  const readinessCheck = vi.spyOn(TmuxPane.prototype, 'isReadyForPrompt');

  await terminal.sendMessage(id, 'From the phone');
  await expect.poll(() => readinessCheck.mock.settledResults[0]?.type).toBe('fulfilled');
  await terminal.pressKeys('Enter');

  await expect.poll(terminal.listModelPrompts).toEqual(['My draft', 'From the phone']);
});

test('without tmux, a follow-up arrives at the end of the running turn', async () => {
  const terminal = await startTmuxTerminal();
  terminal.mockModel.setScript('Write', [{ toolCalls: [{ type: 'write', path: 'b.txt', content: 'x\n' }] }]);
  await terminal.submitLine('unset TMUX TMUX_PANE');
  const id = await terminal.startClaude();
  await terminal.submitLine('Write');
  const permission = await terminal.waitForPermission(id);

  await terminal.sendMessage(id, 'Then test it');
  await terminal.decidePermission(permission.id, { decision: 'approve' });

  await terminal.waitForSession(id, { status: 'idle', acceptsFollowUp: false });
  expect(await terminal.readScreen()).toContain('Then test it');
  expect(await listTexts(terminal, id, 'assistant')).toHaveLength(2);
  expect(await listTexts(terminal, id, 'user')).toEqual(['Write', 'Then test it']);
});

test('one session moves from the terminal to the server and back, and counts each request once', async () => {
  const terminal = await startTmuxTerminal();
  const id = await terminal.startClaude();
  await terminal.submitLine('First');
  await waitForReply(terminal, id, 'First');
  await terminal.submitLine('/exit');
  await terminal.waitForSession(id, { status: 'stopped', isInTerminal: false });

  await terminal.sendMessage(id, 'Second');
  await waitForReply(terminal, id, 'Second');
  const { resumeCommand } = await terminal.request('releaseSession', { params: { id } });
  await terminal.submitLine(`clear; ${resumeCommand}`);
  await terminal.waitForSession(id, { isInTerminal: true });
  await terminal.sendMessage(id, 'Third');
  await waitForReply(terminal, id, 'Third');

  expect(terminal.listModelPrompts()).toEqual(['First', 'Second', 'Third']);
  expect(await listTexts(terminal, id, 'user')).toEqual(['First', 'Second', 'Third']);
  expect(await terminal.request('listSessions')).toHaveLength(1);
  expect(await sumInputTokens(terminal)).toBe(300);
});

test('with the server down, the terminal works and shows no hook error', async () => {
  const terminal = await startTmuxTerminal();
  terminal.mockModel.setScript('Read', [
    { toolCalls: [{ type: 'read', path: 'a.txt' }] },
    { text: 'Finished.' },
  ]);
  await terminal.startClaude();
  await terminal.close();

  await terminal.submitLine('Read');

  await terminal.waitForScreen('Finished.');
  await expect.poll(terminal.readScreen).not.toContain('esc to interrupt');
  expect(await terminal.readScreen()).not.toMatch(/hook|error/i);
});
