import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { startFakeAgentServer } from '../sessions/fake-agent-server';

/** Starts a running session on a database in which every insert of an event fails as on a full disk. */
async function startSessionOnFullDisk(isDiskFull: (reservePath: string) => boolean) {
  const server = await startFakeAgentServer({ environment: { PENNANT_LOG_LEVEL: 'silent' } });
  const session = await server.startSession();
  const connection = server.services.database.$client;
  connection.function('fail_when_full', () => {
    if (isDiskFull(join(server.config.dataDirectory, 'storage-reserve'))) {
      throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
    }
  });
  connection.exec(
    'CREATE TEMP TRIGGER full_disk BEFORE INSERT ON transcript_events BEGIN SELECT fail_when_full(); END',
  );
  return { server, ...session };
}

test('stores the cause of the failure in the reserved space', async () => {
  const { server, id, run } = await startSessionOnFullDisk(existsSync);

  run.emitText('Lost');

  await server.waitForStatus(id, 'failed');
  expect((await server.listEvents(id)).at(-1)?.text).toContain('The disk is full');
});

test('stores the failure once space is freed, when the reserve was not enough', async () => {
  let isDiskFull = true;
  const { server, id, run } = await startSessionOnFullDisk(() => isDiskFull);
  run.emitText('Lost');
  await expect.poll(() => run.isClosed).toBe(true);

  isDiskFull = false;

  await server.waitForStatus(id, 'failed');
});

test('allows no action, whatever the tier, after output could not be stored', async () => {
  const { run } = await startSessionOnFullDisk(existsSync);

  run.emitText('Lost');

  expect(await run.authorizeCommand('ls')).toMatchObject({ isAllowed: false });
});

test('keeps a request pending when its approval cannot be stored', async () => {
  const { server, id, run } = await startSessionOnFullDisk(() => true);
  const authorization = run.authorizeCommand('git push --force');
  const params = { id: (await server.waitForPermission(id)).id };

  const response = await server.send('decidePermission', { params, body: { decision: 'approve' } });

  expect(response).toMatchObject({ status: 507, body: { error: { code: 'storage_full' } } });
  expect(await server.request('getPermission', { params })).toMatchObject({ status: 'pending' });
  await server.close();
  expect(await authorization).toMatchObject({ isAllowed: false });
});

test('ends the agent on Stop although the status cannot be stored', async () => {
  const { server, params, run } = await startSessionOnFullDisk(() => true);

  expect((await server.send('stopSession', { params })).status).toBe(507);

  await expect.poll(() => run.isClosed).toBe(true);
});
