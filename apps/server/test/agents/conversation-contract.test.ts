import { describe, expect, test, vi } from 'vitest';

import { WAIT_OPTIONS } from '../support/wait-options';
import { createAgentFixture, MODELS } from './agent-fixture';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const COLOR_QUESTION = {
  text: 'Which color?',
  options: [
    { label: 'Red', description: 'Warm' },
    { label: 'Blue', description: 'Cold' },
  ],
};

describe.each(['claude', 'codex'] as const)('%s conversation', (agentType) => {
  test('lists each model once', async () => {
    const { adapter, environment } = await createAgentFixture(agentType);

    const modelIds = (await adapter.listModels(environment)).map((model) => model.id);

    expect(modelIds).toEqual(expect.arrayContaining(MODELS[agentType]));
    expect(modelIds).toEqual([...new Set(modelIds)]);
  });

  test('streams text and then reports the whole message', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();

    const outcome = await runTurn('Greet', [{ text: 'Hello from the model.' }]);

    expect(outcome).toEqual({ status: 'completed' });
    expect(recorder.getEvents('text_delta').map(({ text }) => text)).toEqual([
      'Hello ',
      'from ',
      'the ',
      'model.',
    ]);
    expect(recorder.getDrafts('assistant')).toMatchObject([{ text: 'Hello from the model.' }]);
  });

  test('sends the instructions and an attached image to the model', async () => {
    const { startRun, writeFile, mockModel } = await createAgentFixture(agentType);
    const imagePath = writeFile('screenshot.png', Buffer.from(PNG_BASE64, 'base64'));

    await (await startRun()).runTurn('Look', [], [{ path: imagePath, mediaType: 'image/png' }]);

    expect(mockModel.requests.at(-1)).toMatchObject({
      imageCount: 1,
      instructions: expect.stringContaining('Test instructions.'),
    });
  });

  test('reports each shell command with its output and exit code', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();

    await runTurn('Run', [
      { toolCalls: [{ type: 'shell', command: `echo "it's fine"` }] },
      { toolCalls: [{ type: 'shell', command: 'echo failed; exit 3' }] },
    ]);

    expect(recorder.getDrafts('tool_call')).toMatchObject([
      { text: `echo "it's fine"`, payload: { toolKind: 'shell', target: `echo "it's fine"` } },
      { text: 'echo failed; exit 3' },
    ]);
    expect(recorder.getDrafts('tool_result')).toMatchObject([
      { text: "it's fine", payload: { isError: false, exitCode: 0 } },
      { text: 'failed', payload: { isError: true, exitCode: 3 } },
    ]);
  });

  test('reports the active to-do item as the current task', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();
    const items = [
      { text: 'Read the code', status: 'completed' },
      { text: 'Fix the bug', status: 'in_progress' },
    ] as const;

    await runTurn('Plan', [{ toolCalls: [{ type: 'todo', items: [...items] }] }]);

    expect(recorder.getEvents('task_changed')).toMatchObject([{ currentTask: 'Fix the bug' }]);
    expect(recorder.getDrafts('tool_call')).toMatchObject([
      { text: '- [x] Read the code\n- [ ] Fix the bug', payload: { toolKind: 'todo' } },
    ]);
    expect(recorder.getDrafts('tool_result')).toMatchObject([{ payload: { isError: false } }]);
  });

  test('returns the answers of several questions to the model', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);
    const askQuestions = vi.fn(async () => ['Blue', 'Purple, please']);
    const questions = [COLOR_QUESTION, { ...COLOR_QUESTION, text: 'Which border?' }];

    await (
      await startRun({}, { askQuestions })
    ).runTurn('Ask', [{ toolCalls: [{ type: 'question', questions }] }]);

    expect(askQuestions.mock.calls[0][0]).toMatchObject([
      { text: 'Which color?', options: ['Red', 'Blue'], optionDescriptions: ['Warm', 'Cold'] },
      { text: 'Which border?' },
    ]);
    const [output] = mockModel.getToolOutputs('Ask');
    expect(output).toMatch(/(Which color\?|question_0)\W+(answers\W+)?Blue/);
    expect(output).toMatch(/(Which border\?|question_1)\W+(answers\W+)?Purple, please/);
  });

  test('tells the model when a question expired', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);

    await (
      await startRun()
    ).runTurn('Ask', [{ toolCalls: [{ type: 'question', questions: [COLOR_QUESTION] }] }]);

    expect(mockModel.getToolOutputs('Ask')[0]).toContain('The user did not answer');
  });

  test('executes a server tool', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);
    const { recorder, runTurn } = await startRun();

    await runTurn('Report', [
      { toolCalls: [{ type: 'server_tool', name: 'record_finding', input: { text: 'Slow query' } }] },
    ]);

    expect(mockModel.getToolOutputs('Report')[0]).toContain('Recorded: Slow query');
    expect(recorder.actions).toMatchObject([
      { kind: 'tool', toolName: 'record_finding', isServerTool: true },
    ]);
    expect(recorder.getDrafts('tool_call')).toMatchObject([
      { text: 'text: Slow query', payload: { toolKind: 'finding', target: 'Slow query' } },
    ]);
  });

  test('ends the turn only after a background subagent, whose calls it nests', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();
    const responses = [{ toolCalls: [{ type: 'shell' as const, command: 'echo nested' }] }];

    await runTurn('Delegate', [
      { toolCalls: [{ type: 'subagent', task: 'subtask', responses, isBackground: true }] },
    ]);

    const [subagentCall, shellCall] = recorder.getDrafts('tool_call');
    expect(subagentCall.payload).toMatchObject({ toolKind: 'subagent', target: 'subtask' });
    expect(shellCall.payload.parentToolCallId).toBe(subagentCall.payload.toolCallId);
    expect(recorder.getDrafts('tool_result').map(({ text }) => text)).toContain('nested');
  });

  test('uses the new model after setModel', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);
    const { run, runTurn } = await startRun();
    await runTurn('First', []);

    await run.setModel(MODELS[agentType][1]);
    await runTurn('Second', []);

    expect(mockModel.requests.at(-1).model).toBe(MODELS[agentType][1]);
  });

  test('resumes a conversation without repeating its transcript or usage', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);
    const first = await startRun();
    await first.runTurn('First', [{ text: 'One.', usage: { inputTokens: 5000 } }]);
    await first.run.close();

    const [{ conversationId }] = first.recorder.getEvents('conversation_started');
    const { recorder, runTurn } = await startRun({ conversationId });
    await runTurn('Second', [{ text: 'Two.', usage: { inputTokens: 70 } }]);

    expect(mockModel.requests.at(-1).prompts).toEqual(['First', 'Second']);
    expect(recorder.getDrafts('assistant')).toMatchObject([{ text: 'Two.' }]);
    expect(recorder.sumUsage().inputTokens).toBe(70);
  });

  test('interrupts a turn that has only just been sent', async () => {
    const { startRun, mockModel } = await createAgentFixture(agentType);
    const { run, recorder } = await startRun();
    mockModel.setScript('Wait', [{ waitFor: new Promise(() => {}) }]);

    await run.sendMessage({ text: 'Wait', images: [] });
    await run.interruptTurn();

    const { outcome } = await vi.waitUntil(() => recorder.getEvents('turn_ended')[0], WAIT_OPTIONS);
    expect(outcome).toEqual({ status: 'interrupted' });
  });

  test('ends the process and a running command on close', async () => {
    const { startRun, mockModel, readFile } = await createAgentFixture(agentType);
    const { run, recorder } = await startRun();
    mockModel.setScript('Serve', [
      { toolCalls: [{ type: 'shell', command: 'echo $$ > pid; exec tail -f pid' }] },
    ]);
    await run.sendMessage({ text: 'Serve', images: [] });
    await vi.waitFor(() => expect(readFile('pid')).toMatch(/\d+\n/), WAIT_OPTIONS);

    await run.close();

    expect(recorder.events.at(-1)).toEqual({ type: 'process_exited', errorMessage: null });
    await vi.waitFor(() => expect(() => process.kill(Number(readFile('pid')), 0)).toThrow(), WAIT_OPTIONS);
  });

  test('marks its environment for the terminal plugin', async () => {
    const { recorder, runTurn } = await (await createAgentFixture(agentType)).startRun();

    await runTurn('Print', [{ toolCalls: [{ type: 'shell', command: 'echo $AGENT_LAUNCHED_BY_PENNANT' }] }]);

    expect(recorder.getDrafts('tool_result')).toMatchObject([{ text: '1' }]);
  });
});
