import { expect, test } from 'vitest';

import { createFindingTool } from '../../src/services/results/finding-tool';
import { createResultFixture } from './result-fixture';

test.each([
  [0, 'info', 'A'],
  [0, 'warn', 'B'],
  [0, 'error', 'C'],
  [1, 'info', 'D'],
  [1, 'error', 'F'],
])('grades exit code %i with a finding of severity %s as %s', async (exitCode, severity, expectedGrade) => {
  const { server, session, recordToolCall, getResult } = await createResultFixture();

  recordToolCall('shell', 'npm test', { exitCode });
  createFindingTool(server.services.findings, session.id).execute({
    severity,
    text: 'Refunds round per line.',
  });

  expect((await getResult()).grade).toBe(expectedGrade);
});

test('grades the last of several test runs', async () => {
  const { recordToolCall, getResult } = await createResultFixture();

  recordToolCall('shell', 'npm test', { exitCode: 1 });
  recordToolCall('edit', 'a.txt', {});
  recordToolCall('shell', 'pytest', { exitCode: 0 });
  recordToolCall('shell', 'git commit -m "Fix rounding"', { exitCode: 0 });

  expect((await getResult()).testEvidence).toMatchObject({ command: 'pytest', outcome: 'passed' });
});

test.each([
  ['a file edit', 'edit', 'a.txt'],
  ['a shell edit', 'shell', "sed -i 's/a/b/' README.md"],
  ['a deletion', 'shell', 'rm README.md'],
])('has no grade when %s follows the test run', async (_name, toolKind, text) => {
  const { recordToolCall, getResult } = await createResultFixture();

  recordToolCall('shell', 'npm test', { exitCode: 0 });
  recordToolCall(toolKind, text, { exitCode: 0 });

  expect((await getResult()).grade).toBeUndefined();
});

test('has no grade when a file was modified after the test run by any means', async () => {
  const { repo, runTurn, recordToolCall, getResult } = await createResultFixture();

  await runTurn(() => {
    recordToolCall('shell', 'npm test', { exitCode: 0 }, { at: new Date(Date.now() - 60_000).toISOString() });
    repo.writeFiles({ 'README.md': 'formatted\n' });
  });

  expect((await getResult()).grade).toBeUndefined();
});

test('keeps the grade when a later edit was denied', async () => {
  const { recordToolCall, getResult } = await createResultFixture();

  recordToolCall('shell', 'npm test', { exitCode: 0 });
  recordToolCall('edit', 'a.txt', { isError: true });

  expect((await getResult()).grade).toBe('A');
});

test.each([
  ['a pipe hid the exit status', 'npm test 2>&1 | tail -20', { exitCode: 0 }],
  ['the tests ran in the background', 'npm test', {}],
])('has no grade when %s', async (_name, command, outcome) => {
  const { recordToolCall, getResult } = await createResultFixture();

  recordToolCall('shell', command, outcome);

  const { grade, testEvidence } = await getResult();
  expect([grade, testEvidence.outcome]).toEqual([undefined, 'unknown']);
});
