import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../test/support/fake-backend';
import { createPermission, createSession } from '../../test/support/fixtures';
import { pressControl } from '../../test/support/press-control';
import { renderScreen } from '../../test/support/render-screen';
import { COLLAPSED_SESSION_COUNT } from '../components/session-list/session-list-items';
import * as ContextBarModule from '../components/ui/ContextBar';
import { SessionListScreen } from './SessionListScreen';

const SUBNET = '192.168.1.0/24';
const RACK_MAC_ADDRESS = '02:00:00:00:00:02';

let backend;
let spy;
beforeEach(() => {
  backend = new FakeBackend();
});
afterEach(() => {
  jest.useRealTimers();
  spy?.mockRestore();
});

const renderFleet = (options = {}) =>
  renderScreen(SessionListScreen, { backend, name: 'SessionList', ...options });

/** Renders two servers, of which `rack` has answered once and is now off. */
async function renderWithRackOff({ studioSubnet = SUBNET, wakeSupported = true } = {}) {
  const studio = backend.addServer({
    machine: { networkInterfaces: [{ macAddress: '02:00:00:00:00:01', subnet: studioSubnet }] },
  });
  const rack = backend.addServer({
    name: 'rack',
    machine: { wakeSupported, networkInterfaces: [{ macAddress: RACK_MAC_ADDRESS, subnet: SUBNET }] },
    sessions: [createSession({ status: 'waiting_permission', pendingPermissions: [createPermission()] })],
  });
  const { services } = await renderFleet();
  await screen.findByText('npm install decimal.js');
  rack.availability = 'refused';
  await act(() => services.refreshServer('rack'));
  return { studio, rack };
}

test('shows the status, task, repo, model and context of a session', async () => {
  backend.addServer({ sessions: [createSession({ currentTask: 'Reading cart.ts' })] });

  await renderFleet();

  expect(
    await screen.findByLabelText(
      'Fix checkout rounding, Running, Reading cart.ts, storefront, Sonnet, Context 46% used',
    ),
  ).toBeOnTheScreen();
});

test('marks an unread session that was started in a terminal', async () => {
  backend.addServer({ sessions: [createSession({ isUnread: true, launchSource: 'external' })] });

  await renderFleet();

  expect(await screen.findByLabelText(/Unread, From terminal/)).toBeOnTheScreen();
});

test('opens a session', async () => {
  backend.addServer({ sessions: [createSession()] });
  const { navigationRef } = await renderFleet();

  await pressControl('button', /^Fix checkout rounding/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Session',
    params: { serverId: 'studio', sessionId: 'session-1' },
  });
});

test('opens a session beside the list on a tablet', async () => {
  backend.addServer({ sessions: [createSession()] }).handle('listEvents', () => []);
  const { navigationRef } = await renderFleet({ windowName: 'tablet' });

  await pressControl('button', /^Fix checkout rounding/);

  expect(await screen.findByRole('heading', { name: /Fix checkout rounding/ })).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('SessionList');
});

test('offers a launch when there is no session', async () => {
  backend.addServer();

  await renderFleet();

  expect(await screen.findByText('No sessions, launch one')).toBeOnTheScreen();
});

test('opens the terminal of a machine that has no session', async () => {
  backend.addServer();
  const { navigationRef } = await renderFleet();
  await screen.findByText('No sessions, launch one');

  await pressControl('button', 'Open a terminal on studio');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Terminal', params: { serverId: 'studio' } });
});

test('keeps the filters available at 200% text when nothing matches', async () => {
  backend.addServer({ sessions: [createSession()] });
  await renderFleet({ windowName: 'smallPhoneWithLargeText' });
  await pressControl('button', 'Done');
  await screen.findByText('Nothing here right now');

  await pressControl('button', 'All');

  expect(await screen.findByText('Fix checkout rounding')).toBeOnTheScreen();
});

test('filters by status', async () => {
  backend.addServer({
    sessions: [createSession(), createSession({ id: 'session-2', title: 'Old run', status: 'finished' })],
  });
  await renderFleet();

  await pressControl('button', 'Done');

  expect(screen.getByText('Old run')).toBeOnTheScreen();
  expect(screen.queryByText('Fix checkout rounding')).toBeNull();
});

test('filters by server', async () => {
  backend.addServer({ sessions: [createSession()] });
  backend.addServer({ name: 'rack', sessions: [createSession({ title: 'Upgrade the job queue' })] });
  await renderFleet();

  await pressControl('button', 'Server');
  await pressControl('radio', 'rack');

  expect(screen.getByText('Upgrade the job queue')).toBeOnTheScreen();
  expect(screen.queryByText('Fix checkout rounding')).toBeNull();
});

test('shows the older ended sessions of a machine on request', async () => {
  const sessions = Array.from({ length: COLLAPSED_SESSION_COUNT + 1 }, (_, index) =>
    createSession({ id: `session-${index}`, title: `Run ${index}`, status: 'finished' }),
  );
  backend.addServer({ sessions });
  await renderFleet();

  await pressControl('button', 'Show 1 more');

  expect(await screen.findByText(`Run ${COLLAPSED_SESSION_COUNT}`)).toBeOnTheScreen();
});

test('sums the cost of today across servers', async () => {
  for (const name of ['studio', 'rack']) {
    const tokenCounts = { inputTokens: 1, outputTokens: 1, cacheReadTokens: 0, cacheWriteTokens: 0 };
    const record = {
      ...tokenCounts,
      machineId: name,
      repo: '/repo',
      model: 'sonnet',
      day: '2027-01-10',
      costUsd: 3.21,
    };
    backend
      .addServer({ name, sessions: [createSession()] })
      .handle('getUsage', () => ({ records: [record], prices: [] }));
  }

  await renderFleet();

  expect(await screen.findByText('0 waiting · 2 running · $6.42 est. today')).toBeOnTheScreen();
});

test('approves a request in one tap', async () => {
  const studio = backend.addServer({
    sessions: [createSession({ status: 'waiting_permission', pendingPermissions: [createPermission()] })],
  });
  studio.handle('decidePermission', () => createPermission({ status: 'approved' }));
  await renderFleet();

  await pressControl('button', 'Approve');

  expect(await screen.findByText(/Approved/)).toBeOnTheScreen();
  expect(studio.getRequests('decidePermission')).toMatchObject([{ body: { decision: 'approve' } }]);
});

describe('rendering', () => {
  async function renderAndCountRowRenders() {
    const studio = backend.addServer({
      sessions: [createSession(), createSession({ id: 'session-2', title: 'Second', contextUsedPct: 10 })],
    });
    spy = jest.spyOn(ContextBarModule, 'ContextBar');
    const { services } = await renderFleet();
    await screen.findByText('Second');
    spy.mockClear();
    return { studio, services, getRenderedPercents: () => spy.mock.calls.map(([{ percent }]) => percent) };
  }

  test('renders only the changed row across an unchanged poll and a changed one', async () => {
    const { studio, services, getRenderedPercents } = await renderAndCountRowRenders();

    await act(() => services.refreshServer('studio'));
    studio.sessions[1].contextUsedPct = 11;
    await act(() => services.refreshServer('studio'));
    await screen.findByText('11%');

    expect(getRenderedPercents()).toEqual([11]);
  });

  test('mounts only the visible rows of 1,000 sessions on 20 servers', async () => {
    const sessions = Array.from({ length: 50 }, (_, index) => createSession({ id: `session-${index}` }));
    for (let index = 0; index < 20; index += 1) backend.addServer({ name: `server-${index}`, sessions });

    await renderFleet();
    await screen.findByText('0 waiting · 1000 running');

    expect(screen.getAllByText('Fix checkout rounding').length).toBeLessThan(50);
  });
});

describe('an offline machine', () => {
  test('shows its last sessions and their age after a cold start', async () => {
    const studio = backend.addServer({ sessions: [createSession()] });
    const { platformAdapters, unmount } = await renderFleet();
    await screen.findByText('Fix checkout rounding');
    unmount();
    studio.availability = 'refused';
    spy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 3_600_000);

    await renderFleet({ platformAdapters });

    expect(await screen.findByRole('button', { name: 'Retry studio' })).toBeOnTheScreen();
    expect(screen.getByText('Fix checkout rounding')).toBeOnTheScreen();
    expect(screen.getByText('Last seen 3 hours ago')).toBeOnTheScreen();
  });

  test('has no request in Needs you', async () => {
    await renderWithRackOff();

    await waitFor(() => expect(screen.queryByText('npm install decimal.js')).not.toBeOnTheScreen());
  });

  test('offers no Wake when it does not support it', async () => {
    await renderWithRackOff({ wakeSupported: false });

    expect(await screen.findByRole('button', { name: 'Retry rack' })).toBeOnTheScreen();
    expect(screen.queryByText('Wake')).toBeNull();
  });

  test('is woken through a server on its subnet', async () => {
    const { studio, rack } = await renderWithRackOff();
    studio.handle('wakeMachine', () => {
      rack.availability = 'online';
    });

    await pressControl('button', 'Wake rack');

    expect(await screen.findByText('rack is awake.')).toBeOnTheScreen();
    expect(studio.getRequests('wakeMachine')).toMatchObject([{ body: { macAddresses: [RACK_MAC_ADDRESS] } }]);
  });

  test('shows Waking until the wake times out', async () => {
    const { studio } = await renderWithRackOff();
    studio.handle('wakeMachine', () => ({}));
    jest.useFakeTimers();

    await pressControl('button', 'Wake rack');
    expect(await screen.findByText('Waking')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(90_000));

    expect(screen.getByText(/rack did not wake up/)).toBeOnTheScreen();
  });

  test('says so when no server shares its subnet', async () => {
    await renderWithRackOff({ studioSubnet: '10.0.0.0/24' });

    await pressControl('button', 'Wake rack');

    expect(await screen.findByText(/another of your servers on the same network/)).toBeOnTheScreen();
  });

  test('names a rejected token as the cause', async () => {
    const studio = backend.addServer();
    const { services } = await renderFleet();
    studio.token = 'another-token';

    await act(() => services.refreshServer('studio'));

    expect(await screen.findByText(/Pair this phone again/)).toBeOnTheScreen();
  });
});
