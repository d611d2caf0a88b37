import { expect, test } from 'vitest';

import { ClaudeTranscriptMapper } from './transcript-mapper';

function createMapper() {
  const mapper = new ClaudeTranscriptMapper({
    worktree: '/repo',
    plansDirectory: '/plans',
    readFile: () => null,
  });
  return {
    mapCall: (name: string, input: unknown) =>
      mapper.mapMessage({ role: 'assistant', content: [{ type: 'tool_use', id: name, name, input }] }),
    mapResult: (name: string, content: string, toolUseResult?: unknown) =>
      mapper.mapMessage(
        { role: 'user', content: [{ type: 'tool_result', tool_use_id: name, content }] },
        { toolUseResult },
      ),
  };
}

test('takes the current task from the task that TaskUpdate starts', () => {
  const { mapCall, mapResult } = createMapper();
  mapCall('TaskCreate', { subject: 'Fix login', activeForm: 'Fixing login' });
  mapResult('TaskCreate', 'Created', { task: { id: '1' } });

  expect(mapCall('TaskUpdate', { taskId: '1', status: 'in_progress' })).toContainEqual({
    type: 'task_changed',
    currentTask: 'Fixing login',
  });
});

test("takes the current task from a command's description when there is no to-do list", () => {
  expect(createMapper().mapCall('Bash', { command: 'npm test', description: 'Run tests' })).toContainEqual({
    type: 'task_changed',
    currentTask: 'Run tests',
  });
});

test('removes reminders for the model from a result', () => {
  const { mapCall, mapResult } = createMapper();
  mapCall('Read', { file_path: '/repo/a.txt' });

  expect(mapResult('Read', 'text\n<system-reminder id="1">Note</system-reminder>')).toMatchObject([
    { event: { text: 'text' } },
  ]);
});

test('omits the exit code of a command that moved to the background', () => {
  const { mapCall, mapResult } = createMapper();
  mapCall('Bash', { command: 'npm test' });

  expect(mapResult('Bash', '', { backgroundTaskId: 'task' })[0].event.payload.exitCode).toBeUndefined();
});

test('maps a call whose input is malformed', () => {
  expect(createMapper().mapCall('TodoWrite', { todos: 'not a list' })).toMatchObject([
    { event: { kind: 'tool_call', payload: { toolKind: 'todo' } } },
  ]);
});
