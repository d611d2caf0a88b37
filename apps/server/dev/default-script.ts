import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { MockRequest, MockResponse, MockScript, MockToolCall } from './mock-model/mock-script';
import { SAMPLE_TASKS, type SampleTask } from './sample-tasks';

const TODO_TEXTS = ['Find the cause', 'Apply the fix', 'Run the tests'];
const RUN_TESTS: MockToolCall = { type: 'shell', command: 'npm test' };
const REVIEW_PATTERN = /\breview/i;
const RETRY_PATTERN = /\b(again|continue|go ahead|proceed|resume|retry|yes|fix)\b/i;

/** Plays a coding task on a sample repository for any first prompt, and answers follow-ups by keyword. */
export const runDefaultScript: MockScript = (request) => {
  const task = Object.values(SAMPLE_TASKS).find(({ sourcePath }) =>
    existsSync(path.join(request.workingDirectory, sourcePath)),
  );
  if (!task) return [{ text: 'This model is scripted, and only knows the sample repositories.' }];

  const responses =
    request.prompts.length > 1 ? createFollowUpResponses(request, task) : createTaskResponses(request, task);
  return responses.map((response, index) => ({
    usage: {
      inputTokens: 900,
      outputTokens: 420,
      // Stays below the size at which an agent compacts, which would restart the script.
      cacheReadTokens: 38_000 * Math.min(request.prompts.length, 3) + 9000 * index,
      cacheWriteTokens: 8000,
    },
    ...response,
  }));
};

function createTodoCall(activeIndex: number): MockToolCall {
  return {
    type: 'todo',
    items: TODO_TEXTS.map((text, index) => ({
      text,
      status: index < activeIndex ? 'completed' : index === activeIndex ? 'in_progress' : 'pending',
    })),
  };
}

function hasOutput(request: MockRequest, text: string): boolean {
  return request.toolOutputs.some((output) => output.includes(text));
}

function describeTestRun(request: MockRequest): string {
  if (hasOutput(request, 'fail 0')) return 'All 3 tests pass.';
  return hasOutput(request, 'fail 1') ? 'One of the 3 tests fails.' : 'The tests did not run.';
}

function createTaskResponses(request: MockRequest, task: SampleTask): MockResponse[] {
  const fix = task.fixes.find(({ label }) => hasOutput(request, label)) ?? task.fixes[0];
  const responses: MockResponse[] = [
    {
      text: "I'll check the notes from earlier sessions, then read the code and its tests.",
      toolCalls: [
        createTodoCall(0),
        { type: 'server_tool', name: 'search_notes', input: { query: task.noteQuery } },
        { type: 'read', path: task.sourcePath },
        { type: 'read', path: task.testPath },
      ],
    },
  ];
  if (!hasOutput(request, task.faultyLine.trim())) {
    const text = `I found nothing to change in \`${task.sourcePath}\`: it is already fixed, or I could not read it.`;
    return [...responses, { text }];
  }

  responses.push({
    text: `Found it. ${task.diagnosis} There is one decision for you.`,
    toolCalls: [
      {
        type: 'question',
        questions: [
          {
            text: task.question,
            options: task.fixes.map(({ label, description }) => ({ label, description })),
          },
        ],
      },
    ],
  });

  if (request.isPlanMode || request.hasProposedPlan) {
    const plan = `## ${task.commitSubject}\n\n${task.diagnosis}\n\n1. Change one line in \`${task.sourcePath}\`: **${fix.label.toLowerCase()}**.\n2. Run \`npm test\`.\n3. Write down the rule for later sessions.`;
    responses.push({ toolCalls: [{ type: 'plan', plan }] });
    if (request.isPlanMode)
      return [...responses, { text: 'I changed nothing. Tell me what the plan should do differently.' }];
  }

  responses.push({
    text: `Going with **${fix.label.toLowerCase()}**.`,
    toolCalls: [
      createTodoCall(1),
      { type: 'edit', path: task.sourcePath, oldText: task.faultyLine, newText: fix.line },
    ],
  });
  if (readFileSync(path.join(request.workingDirectory, task.sourcePath), 'utf8').includes(task.faultyLine)) {
    return [...responses, { text: `I left \`${task.sourcePath}\` as it was. Say "continue" to try again.` }];
  }

  return [
    ...responses,
    { toolCalls: [createTodoCall(2), RUN_TESTS] },
    {
      text: "I'll record what I noticed along the way.",
      toolCalls: [
        {
          type: 'server_tool',
          name: 'record_finding',
          input: { severity: 'warn', text: task.finding, file: task.sourcePath },
        },
        ...task.notes.map((input): MockToolCall => ({ type: 'server_tool', name: 'write_note', input })),
        createTodoCall(TODO_TEXTS.length),
      ],
    },
    {
      text: `Fixed in \`${task.sourcePath}\`:\n\n\`\`\`js\n${fix.line.trim()}\n\`\`\`\n\n- ${describeTestRun(request)}\n- **Worth a look:** ${task.finding}\n\nNothing is committed yet.`,
    },
  ];
}

function createFollowUpResponses(request: MockRequest, task: SampleTask): MockResponse[] {
  const prompt = request.prompts.at(-1) ?? '';

  function runCommand(text: string, command: string): MockResponse[] {
    // Codex puts a header before the output.
    const output = request.toolOutputs
      .at(-1)
      ?.replace(/^.*?\nOutput:/s, '')
      .trim();
    return [
      { text, toolCalls: [{ type: 'shell', command }] },
      { text: `The result:\n\n\`\`\`\n${output}\n\`\`\`` },
    ];
  }

  if (/force/i.test(prompt)) return runCommand('Force-pushing the branch.', 'git push --force origin HEAD');
  if (/\bpush/i.test(prompt)) return runCommand('Pushing the branch.', 'git push -u origin HEAD');
  if (/\bcommit/i.test(prompt))
    return runCommand('Committing the change.', `git commit -am "${task.commitSubject}"`);
  if (/\btest/i.test(prompt)) {
    return [{ text: 'Running the tests.', toolCalls: [RUN_TESTS] }, { text: describeTestRun(request) }];
  }
  if (REVIEW_PATTERN.test(prompt)) {
    // Codex requires a new name for each subagent.
    const reviewCount = request.prompts.filter((text) => REVIEW_PATTERN.test(text)).length;
    const responses: MockResponse[] = [
      { toolCalls: [{ type: 'read', path: task.sourcePath }] },
      { text: task.finding },
    ];
    return [
      {
        toolCalls: [{ type: 'subagent', task: `Review ${task.sourcePath}, pass ${reviewCount}`, responses }],
      },
      { text: `The review raised one point. ${task.finding}` },
    ];
  }
  if (request.isPlanMode || request.hasProposedPlan || RETRY_PATTERN.test(prompt)) {
    return createTaskResponses(request, task);
  }
  return [
    {
      text: 'Let me check where things stand.',
      toolCalls: [{ type: 'shell', command: 'git status --short' }],
    },
    {
      text: `${hasOutput(request, task.sourcePath) ? `\`${task.sourcePath}\` has an uncommitted change.` : 'The worktree is clean.'} I can **test**, **review**, **commit** or **push** next.`,
    },
  ];
}
