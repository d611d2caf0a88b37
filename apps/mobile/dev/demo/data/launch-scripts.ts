import {
  createEditStep,
  createPlanStep,
  createReadStep,
  createShellStep,
  createTaskStep,
  createTestStep,
  createTextStep,
  type ScriptStep,
} from '../sessions/script';

const PLAN = `## Retry failed requests

1. Add \`withRetry\` in \`src/retry.ts\`, with three attempts and a doubling delay.
2. Wrap the one \`fetch\` call in \`src/client.ts\`.
3. Cover a failure that recovers and one that does not.

Nothing outside \`src/\` and \`test/\` changes.`;

/** The task that the demo agent performs, whatever the prompt. */
export function createLaunchScript({ planMode = false, autonomous = false }): ScriptStep[] {
  const question: ScriptStep = {
    type: 'question',
    text: 'How many times should a failed request be tried?',
    options: ['Three times', 'Five times'],
  };
  return [
    createTaskStep('Reading the code'),
    createTextStep(
      'This is the demo, so I will work through a sample task: retrying failed requests. First, the code.',
    ),
    createReadStep(
      'src/client.ts',
      'export async function request(path: string) {\n  return fetch(baseUrl + path);\n}',
    ),
    createReadStep(
      'test/client.test.ts',
      "test('returns the response', async () => {\n  expect((await request('/ok')).ok).toBe(true);\n});",
    ),
    ...(autonomous ? [] : [question]),
    ...(planMode ? [createPlanStep(PLAN)] : []),
    createTaskStep('Adding retries'),
    createEditStep('src/retry.ts', 0, [
      '+export async function withRetry<T>(run: () => Promise<T>, attempts = 3) {',
      '+  for (let attempt = 1; ; attempt += 1) {',
      '+    try {',
      '+      return await run();',
      '+    } catch (error) {',
      '+      if (attempt === attempts) throw error;',
      '+      await sleep(100 * 2 ** attempt);',
      '+    }',
      '+  }',
      '+}',
    ]),
    createEditStep('src/client.ts', 7, [
      ' export async function request(path: string) {',
      '-  return fetch(baseUrl + path);',
      '+  return withRetry(() => fetch(baseUrl + path));',
      ' }',
    ]),
    createTaskStep('Running the tests'),
    createTestStep('npm test', 'Test Files  14 passed (14)\n     Tests  88 passed (88)'),
    {
      type: 'finding',
      severity: 'info',
      text: 'Uploads bypass the client, so they are not retried.',
      file: 'src/upload.ts',
    },
    createTextStep('Failed requests are now retried with a doubling delay, and all **88 tests** pass.'),
  ];
}

export function createFollowUpScript(messageText: string): ScriptStep[] {
  if (messageText.startsWith('/')) {
    return [
      createTextStep(
        'On your own server, the agent runs that command. The demo has nothing for it to work on.',
      ),
    ];
  }
  return [
    createTaskStep('Checking the branch'),
    createTextStep('Let me check where the branch stands first.'),
    createShellStep('git status --short --branch', {
      category: 'read',
      action: 'Show the git status',
      output: '## no conflicts',
    }),
    createTestStep('npm test', 'All tests passed.'),
    createTextStep(
      'The branch is in good shape and the tests pass. On your own server, the agent would now act on your message.',
    ),
  ];
}
