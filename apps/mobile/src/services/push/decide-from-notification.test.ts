import { ApiError } from '@pennant/shared';

import { createPushPayload } from '../../../test/support/add-push-server';
import { createTestServices } from '../../../test/support/create-test-services';
import { FakeBackend } from '../../../test/support/fake-backend';
import { createPermission } from '../../../test/support/fixtures';

const PERMISSION = createPermission({ id: 'request-1', detail: 'git push --force' });

async function startBackgroundApp() {
  const backend = new FakeBackend();
  const studio = backend.addServer();
  studio.handle('getPermission', () => PERMISSION);
  studio.handle('decidePermission', () => PERMISSION);
  const services = await createTestServices({ backend });
  services.push.registerBackgroundHandlers();
  return { studio, services, gateway: services.platformAdapters.pushGateway };
}

afterEach(() => jest.useRealTimers());

test.each(['approve', 'deny'])('sends %s and shows nothing', async (decision) => {
  const { studio, gateway } = await startBackgroundApp();

  await gateway.pressNotification(decision, createPushPayload());

  expect(studio.getRequests('decidePermission')).toMatchObject([
    { params: { id: 'request-1' }, body: { decision } },
  ]);
  expect(gateway.notifications).toEqual([]);
});

test.each([
  ['was not shown whole', { showsWholeAction: false }],
  ['differs from the text that was shown', { body: 'npm test' }],
])('does not approve a command that %s', async (_name, overrides) => {
  const { studio, gateway } = await startBackgroundApp();

  await gateway.pressNotification('approve', createPushPayload(overrides));

  expect(studio.getRequests('decidePermission')).toEqual([]);
  expect(gateway.notifications).toMatchObject([{ title: 'Not approved yet', requestId: 'request-1' }]);
});

test('does not approve past the app lock', async () => {
  const { studio, services, gateway } = await startBackgroundApp();
  services.settingsStore.setState({ isAppLockEnabled: true });

  await gateway.pressNotification('approve', createPushPayload());

  expect(studio.getRequests('decidePermission')).toEqual([]);
  expect(gateway.notifications[0].body).toContain('app lock');
});

test('sends nothing for a machine that is not saved, whatever address the payload holds', async () => {
  const { studio, gateway } = await startBackgroundApp();

  await gateway.pressNotification(
    'deny',
    createPushPayload({ machineId: 'unknown', baseUrl: studio.baseUrl }),
  );

  expect(studio.requests).toEqual([]);
  expect(gateway.notifications).toMatchObject([{ title: 'Nothing was sent' }]);
});

test('reports the final status of a request that was already handled', async () => {
  const { studio, gateway } = await startBackgroundApp();
  studio.handle('decidePermission', () => {
    throw new ApiError('already_decided', 'decided', { permission: { ...PERMISSION, status: 'approved' } });
  });

  await gateway.pressNotification('deny', createPushPayload());

  expect(gateway.notifications).toMatchObject([
    { title: 'Already handled', body: 'The request on studio had already been approved.' },
  ]);
});

test("keeps a failure's notification when the server removes the request's", async () => {
  const { studio, gateway } = await startBackgroundApp();
  studio.availability = 'refused';
  await gateway.pressNotification('deny', createPushPayload());

  await gateway.emitPush(createPushPayload({ type: 'removal' }));

  expect(gateway.notifications).toMatchObject([{ title: 'Couldn’t confirm your denial on studio' }]);
});

test('reports an unresponsive server before iOS suspends the app', async () => {
  const { studio, services, gateway } = await startBackgroundApp();
  services.settingsStore.setState({ requestTimeoutSec: 60 });
  studio.availability = 'unresponsive';
  jest.useFakeTimers();

  void gateway.pressNotification('approve', createPushPayload());
  await jest.advanceTimersByTimeAsync(24_000);

  expect(gateway.notifications).toMatchObject([{ title: 'Couldn’t confirm your approval on studio' }]);
});
