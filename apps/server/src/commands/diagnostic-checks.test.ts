import { expect, test } from 'vitest';

import { startTestServer } from '../../test/support/test-server';
import { createDiagnosticChecks } from './diagnostic-checks';

async function runCheck(name: string, config, agentAdapters = []) {
  return createDiagnosticChecks(config, agentAdapters)
    .find((check) => check.name === name)
    .run();
}

test('the port check recognizes the running server', async () => {
  const { config, port } = await startTestServer();

  expect(await runCheck('Port', { ...config, port })).toBe(`the server is running on ${port}`);
});

test("the port check fails when another data directory's server has the port", async () => {
  const { config } = await startTestServer();
  const { port } = await startTestServer();

  await expect(runCheck('Port', { ...config, port })).rejects.toThrow(`Port ${port} is in use`);
});

test('the git check fails when PATH lacks git', async () => {
  const { config } = await startTestServer({ environment: { PATH: '/nonexistent' } });

  await expect(runCheck('git', config)).rejects.toThrow('git was not found on PATH /nonexistent');
});

test('the repository root check names a missing directory', async () => {
  const { config } = await startTestServer();

  await expect(runCheck('Repository root', { ...config, repoRoots: ['/nonexistent'] })).rejects.toThrow(
    '/nonexistent',
  );
});

test('an agent check fails when the agent lists no model', async () => {
  const { config } = await startTestServer();
  const adapter = { agentType: 'codex', listModels: async () => [] };

  await expect(runCheck('Agent codex', config, [adapter])).rejects.toThrow('not installed');
});
