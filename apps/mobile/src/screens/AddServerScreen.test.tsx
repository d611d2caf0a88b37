import { ApiError } from '@pennant/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { pressControl } from '../../test/support/press-control';
import { renderScreen } from '../../test/support/render-screen';
import { AddServerScreen } from './AddServerScreen';

const PAIRING_LINK =
  'pennant://pair?url=http%3A%2F%2Fstudio.local%3A7420&code=c0de&name=studio&machineId=studio-machine';

async function renderAddServer({ pairingLink, ...serverOptions } = {}) {
  const backend = new FakeBackend();
  const studio = backend.addServer({ isSaved: false, ...serverOptions });
  studio.handle('pairDevice', () => ({ token: studio.token }));
  const view = await renderScreen(AddServerScreen, { backend, name: 'AddServer', params: { pairingLink } });
  return { ...view, studio, getSavedServers: () => view.services.serverStore.getState().savedServers };
}

const waitForTabs = (navigationRef) =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Tabs'));

async function submitForm({ address = 'studio.local:7420', token = 'studio-token' } = {}) {
  fireEvent.changeText(screen.getByLabelText('Address'), address);
  fireEvent.changeText(screen.getByLabelText('Access token (optional)'), token);
  await pressControl('button', 'Test and save');
}

afterEach(() => jest.useRealTimers());

test('saves a server that passes the test and opens Fleet', async () => {
  const { navigationRef, getSavedServers } = await renderAddServer();

  await submitForm({ address: ' Studio.local:7420/ ', token: 'Bearer studio-token\n' });

  await waitForTabs(navigationRef);
  expect(getSavedServers()).toMatchObject([{ name: 'studio', baseUrl: 'http://studio.local:7420' }]);
});

test('reports an unreachable address at the timeout and saves nothing', async () => {
  const { studio, getSavedServers, platformAdapters } = await renderAddServer({
    baseUrl: 'http://100.84.12.7:7420',
  });
  studio.availability = 'unresponsive';
  jest.useFakeTimers();

  await submitForm({ address: '100.84.12.7' });
  await act(() => jest.advanceTimersByTimeAsync(15_010));

  expect(screen.getByText('No answer in 15 seconds')).toBeOnTheScreen();
  expect(screen.getByText(/This is a Tailscale address/)).toBeOnTheScreen();
  expect(getSavedServers()).toEqual([]);
  expect(platformAdapters.secureStorage.getAllKeys()).toEqual([]);
});

test.each([
  ['Couldn’t connect', (server) => (server.availability = 'refused')],
  ['The secure connection failed (TLS)', (server) => (server.availability = 'tls_failure')],
  ['The server needs a valid token (401)', (server) => (server.token = 'another-token')],
  ['That isn’t a Pennant server', (server) => server.handle('getIdentity', () => ({ service: 'router' }))],
])('names the cause: %s', async (expectedTitle, breakServer) => {
  const { studio } = await renderAddServer();
  breakServer(studio);

  await submitForm();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('sends extra headers with the test', async () => {
  const { studio, navigationRef } = await renderAddServer();
  await pressControl('button', 'Add headers for an access proxy');
  fireEvent.changeText(screen.getByLabelText('Header 1 name'), 'X-Proxy-Key');
  fireEvent.changeText(screen.getByLabelText('Header 1 value'), 'proxy-secret');

  await submitForm();

  await waitForTabs(navigationRef);
  expect(studio.requests.slice(0, 2)).toMatchObject([
    { name: 'getIdentity', headers: { 'X-Proxy-Key': 'proxy-secret' } },
    { name: 'getHealth', headers: { 'X-Proxy-Key': 'proxy-secret' } },
  ]);
});

test('asks before discarding typed text', async () => {
  const { navigationRef } = await renderAddServer();
  fireEvent.changeText(screen.getByLabelText('Address'), 'studio.local');

  await pressControl('button', 'Back');
  expect(navigationRef.getCurrentRoute().name).toBe('AddServer');
  await pressControl('button', 'Discard');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Tabs'));
});

describe('with a pairing link', () => {
  test('sends nothing before the user confirms', async () => {
    const { studio } = await renderAddServer({ pairingLink: PAIRING_LINK });

    expect(screen.getByText('Pair with studio?')).toBeOnTheScreen();
    expect(studio.requests).toEqual([]);
  });

  test('reads the link from the clipboard', async () => {
    const { platformAdapters } = await renderAddServer();
    platformAdapters.clipboard.setText(`${PAIRING_LINK}\n`);

    await pressControl('button', 'Paste pairing link');

    expect(await screen.findByDisplayValue('http://studio.local:7420')).toBeOnTheScreen();
  });

  test('redeems the code only once when the test is retried', async () => {
    const { studio, navigationRef } = await renderAddServer({ pairingLink: PAIRING_LINK });
    const health = { service: 'pennant', machineId: studio.machineId, version: '0.1.0', apiVersion: 1 };
    studio.handle(
      'getHealth',
      jest.fn(() => health).mockRejectedValueOnce(new ApiError('internal_error', 'starting')),
    );

    await pressControl('button', 'Pair and save');
    await pressControl('button', 'Test again');

    await waitForTabs(navigationRef);
    expect(studio.getRequests('pairDevice')).toHaveLength(1);
  });

  test('withholds the code from a different machine', async () => {
    const { studio } = await renderAddServer({ pairingLink: PAIRING_LINK, machine: { id: 'other-machine' } });

    await pressControl('button', 'Pair and save');

    expect(await screen.findByText('A different machine answered')).toBeOnTheScreen();
    expect(studio.getRequests('pairDevice')).toEqual([]);
  });

  test('warns that it replaces a saved server', async () => {
    await renderAddServer({ pairingLink: PAIRING_LINK, isSaved: true });

    expect(screen.getByText(/replaces the saved address and token of studio/)).toBeOnTheScreen();
  });
});
