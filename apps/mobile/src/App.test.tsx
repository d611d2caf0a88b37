import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../dev/fakes/create-fake-adapters';
import { createFakeDeepLinks } from '../dev/fakes/fake-deep-links';
import { setAppState } from '../test/support/app-state';
import { FakeBackend } from '../test/support/fake-backend';
import { createPermission, createSession } from '../test/support/fixtures';
import { pressControl } from '../test/support/press-control';
import { renderApp } from '../test/support/render-app';

const PAIRING_LINK =
  'pennant://pair?url=http%3A%2F%2Frack.local%3A7420&code=c0de&name=rack&machineId=rack-machine';

function createBackend(sessionOverrides = {}) {
  const backend = new FakeBackend();
  const studio = backend.addServer({
    sessions: [createSession({ title: 'Fix rounding', ...sessionOverrides })],
  });
  return { backend, studio };
}

test('shows the three Welcome options on a fresh install, with no request', async () => {
  const backend = new FakeBackend();
  const httpAdapter = jest.spyOn(backend, 'httpAdapter');
  const createSocket = jest.spyOn(backend, 'createSocket');

  await renderApp({ backend });

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Try the demo',
    'Set up a server',
    'Add server',
  ]);
  expect(httpAdapter).not.toHaveBeenCalled();
  expect(createSocket).not.toHaveBeenCalled();
});

test('returns to Welcome from any screen when the demo is exited', async () => {
  await renderApp({ createDemoBackend: () => createBackend().backend });
  await pressControl('button', 'Try the demo');
  await pressControl('tab', 'Settings');
  await pressControl('button', /studio/);

  await pressControl('button', 'Exit demo');

  expect(await screen.findByRole('button', { name: 'Try the demo' })).toBeOnTheScreen();
  expect(screen.queryByText('Sample data on this phone')).toBeNull();
});

test('counts waiting requests on the Fleet tab', async () => {
  await renderApp(createBackend({ status: 'waiting_permission', pendingPermissions: [createPermission()] }));

  expect(await screen.findByRole('tab', { name: 'Fleet, 1 waiting' })).toBeOnTheScreen();
});

test('opens the pairing link that launched the app', async () => {
  const platformAdapters = { ...createFakeAdapters(), deepLinks: createFakeDeepLinks(PAIRING_LINK) };

  await renderApp({ platformAdapters });

  expect(await screen.findByText('Pair with rack?')).toBeOnTheScreen();
});

test('recovers from a render error through the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { platformAdapters } = await renderApp(createBackend());
  jest.spyOn(platformAdapters.deviceInfo, 'getAppVersion').mockImplementation(() => {
    throw new Error('getAppVersion failed');
  });
  await pressControl('tab', 'Settings');

  await pressControl('button', 'Back to the start');

  expect(await screen.findByText('Fix rounding')).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe('deleting a server', () => {
  async function deleteStudio() {
    await pressControl('tab', 'Settings');
    await pressControl('button', /studio\.local/);
    await pressControl('button', 'Delete server');
    await pressControl('button', 'Delete');
  }

  test('removes its sessions and its stored token, and keeps the other server', async () => {
    const { backend } = createBackend();
    backend.addServer({ name: 'rack', sessions: [createSession({ title: 'Upgrade queue' })] });
    const { platformAdapters } = await renderApp({ backend });
    await screen.findByText('Fix rounding');

    await deleteStudio();
    await screen.findByText(/studio was deleted/);
    await pressControl('tab', 'Fleet');

    expect(screen.getByText('Upgrade queue')).toBeOnTheScreen();
    expect(screen.queryByText('Fix rounding')).toBeNull();
    expect(platformAdapters.secureStorage.getAllKeys()).toEqual(['server.rack']);
  });

  test('says that the token was not revoked when the server is off', async () => {
    const { backend, studio } = createBackend();
    studio.availability = 'refused';
    await renderApp({ backend });

    await deleteStudio();

    expect(await screen.findByText(/its token wasn’t revoked/)).toBeOnTheScreen();
  });
});

describe('app lock', () => {
  async function enableAppLock() {
    const view = await renderApp(createBackend());
    await pressControl('tab', 'Settings');
    await pressControl('switch', /App lock/);
    await waitFor(() => expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked());
    return view;
  }

  test('hides the app after a return from the background until authentication succeeds', async () => {
    const { platformAdapters } = await enableAppLock();
    jest.spyOn(platformAdapters.appLock, 'authenticateUser').mockResolvedValueOnce(false);

    await act(async () => setAppState('background'));
    await act(async () => setAppState('active'));
    expect(screen.queryByRole('tab', { name: 'Fleet' })).toBeNull();
    await pressControl('button', 'Unlock');

    expect(await screen.findByRole('tab', { name: 'Fleet' })).toBeOnTheScreen();
  });

  test('hides the app in the app switcher', async () => {
    await enableAppLock();

    await act(async () => setAppState('inactive'));

    expect(screen.queryByRole('tab', { name: 'Fleet' })).toBeNull();
  });

  test('is locked on a cold start', async () => {
    const { platformAdapters, unmount } = await enableAppLock();
    unmount();
    jest.spyOn(platformAdapters.appLock, 'authenticateUser').mockResolvedValue(false);

    await renderApp({ platformAdapters });

    expect(screen.getByText('Pennant is locked')).toBeOnTheScreen();
  });
});
