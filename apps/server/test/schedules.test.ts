import { expect, onTestFinished, test } from 'vitest';

import { createAgentEnvironment } from '../dev/agent-environment';
import { MockModelServer } from '../dev/mock-model/mock-model-server';
import { createAgentAdapters } from '../src/services/agents/create-agent-adapters';
import { createTemporaryDirectory } from './support/temporary-directory';
import { createTestRepo } from './support/test-repo';
import { startTestServer } from './support/test-server';

const FUTURE_TIME = '2099-01-05T09:00:00.000Z';

async function startServerWithRepo() {
  const mockModel = await MockModelServer.start();
  onTestFinished(() => mockModel.close());
  const homeDirectory = createTemporaryDirectory();
  const repo = createTestRepo({ parentDirectory: homeDirectory });
  const server = await startTestServer({
    homeDirectory,
    agentAdapters: createAgentAdapters().filter(({ agentType }) => agentType === 'claude'),
    environment: createAgentEnvironment({ homeDirectory, modelUrl: mockModel.url }),
  });
  const [model] = await server.request('listModels');
  return { server, launchOptions: { repo: repo.path, prompt: 'Update the docs', model: model.id } };
}

test('a scheduled launch runs an autonomous session', async () => {
  const { server, launchOptions } = await startServerWithRepo();

  await server.request('launchSession', {
    body: { ...launchOptions, runAt: new Date(Date.now() + 2000).toISOString() },
  });

  await expect
    .poll(() => server.request('listSessions'))
    .toMatchObject([{ status: 'finished', launchSource: 'schedule' }]);
  const [session] = await server.request('listSessions');
  expect(await server.request('listSchedules')).toMatchObject([
    { status: 'launched', lastRun: { sessionId: session.id } },
  ]);
});

test('repeating a request with its Idempotency-Key creates one schedule', async () => {
  const { server, launchOptions } = await startServerWithRepo();
  const request = { body: { ...launchOptions, runAt: FUTURE_TIME }, headers: { 'idempotency-key': 'key' } };

  await Promise.all([server.request('launchSession', request), server.request('launchSession', request)]);

  expect(await server.request('listSchedules')).toHaveLength(1);
});

test('an edit changes only the given fields', async () => {
  const { server, launchOptions } = await startServerWithRepo();
  const schedule = await server.request('launchSession', {
    body: { ...launchOptions, runAt: FUTURE_TIME, recurrence: 'daily' },
  });

  const updated = await server.request('updateSchedule', {
    params: { id: schedule.id },
    body: { prompt: 'Other' },
  });

  expect(updated).toEqual({ ...schedule, prompt: 'Other' });
});

test('a schedule that could not launch is refused', async () => {
  const { server, launchOptions } = await startServerWithRepo();

  const { body } = await server.send('launchSession', {
    body: { ...launchOptions, model: 'unknown', runAt: FUTURE_TIME },
  });

  expect(body.error.code).toBe('unknown_model');
  expect(await server.request('listSchedules')).toEqual([]);
});
