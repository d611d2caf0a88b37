import { ApiError } from '@pennant/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../test/support/press-control';
import { createSessionServer } from '../../test/support/render-session';

const CAPPED_SESSION = { spendUsd: 2.07, spendCapUsd: 2, spendCapReached: true };

async function chooseMenuItem(name) {
  await pressControl('button', 'Session menu');
  await pressControl('button', name);
}

test('shows the cap banner when spend passes the cap', async () => {
  const { server, updateSession, renderSession } = createSessionServer({ spendCapUsd: 2 });
  await renderSession();
  expect(screen.queryByText(/Cap reached/)).toBeNull();

  act(() => server.emit('session', updateSession(CAPPED_SESSION)));

  expect(await screen.findByText(/Cap reached. This run passed \$2.00/)).toBeOnTheScreen();
});

test('removes the cap banner after raising the cap for this run', async () => {
  const { server, updateSession, renderSession } = createSessionServer(CAPPED_SESSION);
  server.handle('updateSession', ({ body }) => updateSession({ ...body, spendCapReached: false }));
  await renderSession();

  await pressControl('button', 'Raise');
  fireEvent.changeText(await screen.findByLabelText('New cap'), '7,50');
  await pressControl('button', 'Raise for this run');

  await waitFor(() => expect(screen.queryByText(/Cap reached/)).not.toBeOnTheScreen());
  expect(server.sessions[0].spendCapUsd).toBe(7.5);
});

test('refuses a new cap below the current spend', async () => {
  await createSessionServer(CAPPED_SESSION).renderSession();

  await pressControl('button', 'Raise');
  fireEvent.changeText(await screen.findByLabelText('New cap'), '2.05');
  await pressControl('button', 'Raise for this run');

  expect(await screen.findByText('Enter more than the $2.07 already spent.')).toBeOnTheScreen();
});

test('marks an unread session as read', async () => {
  const { server, updateSession, renderSession } = createSessionServer({ isUnread: true });
  server.handle('markSessionRead', () => updateSession({ isUnread: false }));

  await renderSession();

  await waitFor(() => expect(server.sessions[0].isUnread).toBe(false));
});

test('turns on the gate from the menu', async () => {
  const { server, updateSession, renderSession } = createSessionServer();
  server.handle('setSessionGate', ({ body }) => updateSession({ gateEnabled: body.enabled }));
  await renderSession();

  await pressControl('button', 'Session menu');
  fireEvent.press(await screen.findByRole('switch', { name: /Gate/ }));

  expect(await screen.findByText(/Gate on/)).toBeOnTheScreen();
});

test('renames the session', async () => {
  const { server, updateSession, renderSession } = createSessionServer();
  server.handle('updateSession', ({ body }) => updateSession(body));
  await renderSession();

  await chooseMenuItem('Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), ' Round once ');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('heading', { name: 'Round once' })).toBeOnTheScreen();
  expect(server.sessions[0].title).toBe('Round once');
});

describe('changing the model', () => {
  async function openModelSheet() {
    const { server, updateSession, renderSession } = createSessionServer();
    server.handle('listModels', () => [
      { id: 'opus', name: 'Opus', agentType: 'claude' },
      { id: 'gpt', name: 'GPT', agentType: 'codex' },
    ]);
    server.handle('updateSession', ({ body }) => updateSession(body));
    await renderSession();
    await chooseMenuItem('Change model');
    await screen.findByRole('radio', { name: 'Opus' });
    return server;
  }

  test('saves the chosen model', async () => {
    const server = await openModelSheet();

    await pressControl('radio', 'Opus');

    await waitFor(() => expect(server.sessions[0].model).toBe('opus'));
  });

  test('offers no model of another agent', async () => {
    await openModelSheet();

    expect(screen.queryByRole('radio', { name: 'GPT' })).toBeNull();
  });
});

test('interrupts a running turn', async () => {
  const { server, updateSession, renderSession } = createSessionServer();
  server.handle('interruptSession', () => updateSession({ status: 'idle' }));
  await renderSession();

  await pressControl('button', 'Interrupt');

  expect(await screen.findByText('Idle')).toBeOnTheScreen();
});

test('stops the session after a confirmation', async () => {
  const { server, updateSession, renderSession } = createSessionServer();
  server.handle('stopSession', () => updateSession({ status: 'stopped' }));
  await renderSession();

  await chooseMenuItem('Stop');
  await pressControl('button', 'Stop session');

  expect(await screen.findByText('Stopped')).toBeOnTheScreen();
});

test('shows the resume command after handing the session to the desk', async () => {
  const { server, renderSession } = createSessionServer({ status: 'idle' });
  server.handle('releaseSession', () => ({ resumeCommand: 'claude --resume abc' }));
  await renderSession();

  await chooseMenuItem('Continue at the desk');
  await pressControl('button', 'Hand over');

  expect(await screen.findByText('claude --resume abc')).toBeOnTheScreen();
});

test('asks about ignored files before archiving', async () => {
  const { server, updateSession, renderSession } = createSessionServer({ status: 'finished' });
  server.handle('archiveSession', ({ body }) => {
    if (!body.ignoredFiles)
      throw new ApiError('worktree_has_ignored_files', 'ignored files', { ignoredPaths: ['.env'] });
    return updateSession({ archivedAt: '2027-01-10T10:00:00.000Z' });
  });
  const { navigationRef } = await renderSession();

  await chooseMenuItem('Archive');
  await screen.findByText('Archive this session?');
  await pressControl('button', 'Archive');
  await screen.findByText('.env');
  await pressControl('button', 'Keep them');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Tabs'));
  expect(server.getRequests('archiveSession')[1].body).toEqual({ ignoredFiles: 'keep' });
});
