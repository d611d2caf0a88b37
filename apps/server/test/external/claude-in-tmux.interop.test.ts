import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { TmuxPane } from '../../src/services/external/tmux-pane';
import { sumInputTokens } from './recorded-terminal';
import { startDesk } from './tmux-desk';

type Desk = Awaited<ReturnType<typeof startDesk>>;

async function listTexts(desk: Desk, id: string, kind: string) {
  return (await desk.listEvents(id)).filter((event) => event.kind === kind).map(({ text }) => text);
}

/** Waits for the end of the turn that `prompt` started. */
async function waitForReply(desk: Desk, id: string, prompt: string) {
  await expect.poll(() => desk.listModelPrompts()?.at(-1)).toBe(prompt);
  await desk.waitForSession(id, { status: 'idle', isUnread: true, queuedMessageCount: 0 });
}

test('a session appears, is approved through the API and at the keyboard, and receives a follow-up', async () => {
  const desk = await startDesk();
  desk.mockModel.setScript('Add two files', [
    { toolCalls: [{ type: 'write', path: 'phone.txt', content: 'x\n' }] },
    { toolCalls: [{ type: 'write', path: 'desk.txt', content: 'y\n' }] },
  ]);
  const id = await desk.startClaude();
  await desk.submitLine('Add two files');

  await desk.decidePermission((await desk.waitForPermission(id)).id, { decision: 'approve' });
  await desk.waitForSession(id, { pendingPermissions: [{ detail: 'desk.txt' }] });
  await desk.waitForScreen('create desk.txt?');
  await desk.pressKeys('Enter');
  await waitForReply(desk, id, 'Add two files');
  await desk.sendMessage(id, 'Thanks');
  await waitForReply(desk, id, 'Thanks');

  expect(await desk.listSystemCodes(id)).toEqual(['permission_approved', 'permission_approved']);
  expect(await listTexts(desk, id, 'user')).toEqual(['Add two files', 'Thanks']);
  const { files } = await desk.request('getResult', { params: { id } });
  expect(files.map(({ path }) => path)).toEqual(['desk.txt', 'phone.txt']);
});

test("a force-push asks despite the user's allow rule, and the phone denies it", async () => {
  const desk = await startDesk();
  desk.mockModel.setScript('Push', [{ toolCalls: [{ type: 'shell', command: 'git push --force' }] }]);
  const id = await desk.startClaude('--allowedTools Bash');
  await desk.submitLine('Push');

  await desk.decidePermission((await desk.waitForPermission(id)).id, { decision: 'deny', message: 'Rebase' });

  await waitForReply(desk, id, 'Push');
  expect(desk.mockModel.getToolOutputs('Push')).toEqual([expect.stringContaining('They said: Rebase')]);
  expect(await desk.listSystemCodes(id)).toEqual(['permission_denied']);
});

test('the phone answers a question and approves a plan', async () => {
  const desk = await startDesk();
  const options = ['Red', 'Blue'].map((label) => ({ label, description: label }));
  desk.mockModel.setScript('Plan it', [
    { toolCalls: [{ type: 'question', questions: [{ text: 'Which color?', options }] }] },
    { toolCalls: [{ type: 'plan', plan: 'Paint it.' }] },
  ]);
  const id = await desk.startClaude('--permission-mode plan');
  await desk.submitLine('Plan it');

  const [question] = (await desk.waitForStatus(id, 'waiting_answer')).pendingQuestions;
  await desk.request('answerQuestion', { params: { id: question.id }, body: { answer: 'Blue' } });
  await desk.decidePermission((await desk.waitForPermission(id)).id, { decision: 'approve' });

  await waitForReply(desk, id, 'Plan it');
  expect(desk.mockModel.getToolOutputs('Plan it')[0]).toContain('"Blue"');
  expect(await desk.listSystemCodes(id)).toEqual(['question_answered', 'permission_approved']);
});

/** Resolves with the pending request of a background subagent that creates `made.txt`. */
async function startSubagentRequest(desk: Desk) {
  const responses = [{ toolCalls: [{ type: 'shell', command: 'touch made.txt' }] }];
  desk.mockModel.setScript('Delegate', [
    { toolCalls: [{ type: 'subagent', task: 'Touch', responses, isBackground: true }] },
  ]);
  const id = await desk.startClaude();
  await desk.sendMessage(id, 'Delegate');
  return desk.waitForPermission(id);
}

test("the phone approves a background subagent's request", async () => {
  const desk = await startDesk();
  const permission = await startSubagentRequest(desk);

  await desk.decidePermission(permission.id, { decision: 'approve' });

  await desk.waitForStatus(permission.sessionId, 'idle');
  expect(await desk.listSystemCodes(permission.sessionId)).toEqual(['permission_approved']);
  expect(existsSync(join(desk.repo.path, 'made.txt'))).toBe(true);
});

test("input at the desk moves a background subagent's request there", async () => {
  const desk = await startDesk();
  await startSubagentRequest(desk);

  await expect
    .poll(() => desk.pressKeys('End').then(desk.readScreen), { interval: 250 })
    .toContain('proceed?');
});

test('follow-ups that look like commands or keys arrive as text', async () => {
  const desk = await startDesk();
  const id = await desk.startClaude();
  const texts = ['!touch ran', '/clear', 'exit', 'C-c', 'See @a.t', 'One\ntwo; $(x)\nthree\nfour\nfive \\'];

  for (const text of texts) {
    await desk.sendMessage(id, text);
  }

  await expect.poll(() => listTexts(desk, id, 'assistant')).toHaveLength(texts.length);
  const { prompts, injectedTexts } = desk.mockModel.requests.findLast(({ isSideRequest }) => !isSideRequest);
  texts.forEach((text) => expect([...prompts, ...injectedTexts].join('\n')).toContain(text));
  expect(await listTexts(desk, id, 'user')).toEqual(texts);
  expect(existsSync(join(desk.repo.path, 'ran'))).toBe(false);
});

test('a follow-up waits for a draft at the desk to be sent', async () => {
  const desk = await startDesk();
  const id = await desk.startClaude();
  await desk.pressKeys('-l', 'My draft');
  await desk.waitForScreen('My draft');
  const readinessCheck = vi.spyOn(TmuxPane.prototype, 'isReadyForPrompt');

  await desk.sendMessage(id, 'From the phone');
  await expect.poll(() => readinessCheck.mock.settledResults[0]?.type).toBe('fulfilled');
  await desk.pressKeys('Enter');

  await expect.poll(desk.listModelPrompts).toEqual(['My draft', 'From the phone']);
});

test('without tmux, a follow-up arrives at the end of the running turn', async () => {
  const desk = await startDesk();
  desk.mockModel.setScript('Write', [{ toolCalls: [{ type: 'write', path: 'b.txt', content: 'x\n' }] }]);
  await desk.submitLine('unset TMUX TMUX_PANE');
  const id = await desk.startClaude();
  await desk.submitLine('Write');
  const permission = await desk.waitForPermission(id);

  await desk.sendMessage(id, 'Then test it');
  await desk.decidePermission(permission.id, { decision: 'approve' });

  await desk.waitForSession(id, { status: 'idle', acceptsFollowUp: false });
  expect(await desk.readScreen()).toContain('Then test it');
  expect(await listTexts(desk, id, 'assistant')).toHaveLength(2);
  expect(await listTexts(desk, id, 'user')).toEqual(['Write', 'Then test it']);
});

test('one session moves from the desk to the server and back, and counts each request once', async () => {
  const desk = await startDesk();
  const id = await desk.startClaude();
  await desk.submitLine('First');
  await waitForReply(desk, id, 'First');
  await desk.submitLine('/exit');
  await desk.waitForSession(id, { status: 'stopped', isInTerminal: false });

  await desk.sendMessage(id, 'Second');
  await waitForReply(desk, id, 'Second');
  const { resumeCommand } = await desk.request('releaseSession', { params: { id } });
  await desk.submitLine(`clear; ${resumeCommand}`);
  await desk.waitForSession(id, { isInTerminal: true });
  await desk.sendMessage(id, 'Third');
  await waitForReply(desk, id, 'Third');

  expect(desk.listModelPrompts()).toEqual(['First', 'Second', 'Third']);
  expect(await listTexts(desk, id, 'user')).toEqual(['First', 'Second', 'Third']);
  expect(await desk.request('listSessions')).toHaveLength(1);
  expect(await sumInputTokens(desk)).toBe(300);
});

test('with the server down, the terminal works and shows no hook error', async () => {
  const desk = await startDesk();
  desk.mockModel.setScript('Read', [{ toolCalls: [{ type: 'read', path: 'a.txt' }] }, { text: 'Finished.' }]);
  await desk.startClaude();
  await desk.close();

  await desk.submitLine('Read');

  await desk.waitForScreen('Finished.');
  await expect.poll(desk.readScreen).not.toContain('esc to interrupt');
  expect(await desk.readScreen()).not.toMatch(/hook|error/i);
});
