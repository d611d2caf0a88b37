import { ApiError } from '@pennant/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createPermission } from '../../../test/support/fixtures';
import { pressControl } from '../../../test/support/press-control';
import { createSessionServer } from '../../../test/support/render-session';

/** Decides each request once, as the real server does. */
function createWaitingServer(permissions = [createPermission()]) {
  const context = createSessionServer({ status: 'waiting_permission', pendingPermissions: permissions });
  const decidedPermissions = new Map();

  function decidePermission({ params, body }) {
    if (decidedPermissions.has(params.id)) {
      throw new ApiError('already_decided', 'already decided', {
        permission: decidedPermissions.get(params.id),
      });
    }
    const status = body.decision === 'approve' ? 'approved' : 'denied';
    decidedPermissions.set(params.id, { ...permissions.find(({ id }) => id === params.id), status });
    const pendingPermissions = permissions.filter(({ id }) => !decidedPermissions.has(id));
    context.updateSession({
      pendingPermissions,
      status: pendingPermissions.length > 0 ? 'waiting_permission' : 'running',
    });
    return decidedPermissions.get(params.id);
  }

  context.server.handle('decidePermission', decidePermission);
  return { ...context, decidePermission, decidedPermissions };
}

const THREE_PERMISSIONS = ['first', 'second', 'third'].map((id) =>
  createPermission({ id, action: `Run the ${id} command` }),
);

test('shows approved and leaves the waiting status within one poll', async () => {
  const { server, renderSession } = createWaitingServer();
  server.acceptsSockets = false;
  const { services } = await renderSession();

  await pressControl('button', 'Approve');
  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  await act(() => services.refreshServer(server.id));

  expect(await screen.findByText('Running')).toBeOnTheScreen();
});

test('does not show approved before the server confirms', async () => {
  const { server, renderSession } = createWaitingServer();
  await renderSession();
  server.availability = 'unresponsive';

  await pressControl('button', 'Approve');

  expect(await screen.findByRole('button', { name: 'Approve', busy: true })).toBeOnTheScreen();
  expect(screen.queryByText('Approved')).toBeNull();
});

test('approves on retry after the decision request was dropped', async () => {
  const { server, renderSession } = createWaitingServer();
  await renderSession();
  server.availability = 'refused';
  await pressControl('button', 'Approve');
  await screen.findByText('Approval not confirmed. ');

  server.availability = 'online';
  await pressControl('button', 'Approve');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('shows already handled on retry after the response was dropped', async () => {
  const { server, renderSession, decidePermission, decidedPermissions } = createWaitingServer();
  await renderSession();
  server.handle('decidePermission', ({ params }) => {
    decidedPermissions.set(params.id, createPermission({ status: 'approved' }));
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
  await pressControl('button', 'Approve');
  await screen.findByText('Approval not confirmed. ');

  server.handle('decidePermission', decidePermission);
  await pressControl('button', 'Approve');

  expect(await screen.findByText('Approved · already handled')).toBeOnTheScreen();
});

test('shows the final status of a request that another device decided', async () => {
  const { server, renderSession } = createWaitingServer();
  await renderSession();

  act(() => server.emit('permission', createPermission({ status: 'denied' })));

  expect(await screen.findByText('Denied · already handled')).toBeOnTheScreen();
});

test('decides three pending requests in any order', async () => {
  const { renderSession, decidedPermissions } = createWaitingServer(THREE_PERMISSIONS);
  await renderSession();

  await pressControl('button', /Request 1 of 3/);
  for (const id of ['second', 'first', 'third']) {
    await screen.findByText(`Run the ${id} command?`);
    await pressControl('button', 'Approve');
  }

  await waitFor(() => expect([...decidedPermissions.keys()]).toEqual(['second', 'first', 'third']));
});

test('disables a card that has just replaced another', async () => {
  await createWaitingServer(THREE_PERMISSIONS).renderSession();

  fireEvent.press(screen.getByRole('button', { name: /Request 1 of 3/ }));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('shows the request named by requestId first', async () => {
  await createWaitingServer(THREE_PERMISSIONS).renderSession({ requestId: 'third' });

  expect(screen.getByText('Run the third command?')).toBeOnTheScreen();
});

test('sends the message of a denial', async () => {
  const { server, renderSession } = createWaitingServer();
  await renderSession();

  await pressControl('button', 'Deny with a message');
  fireEvent.changeText(await screen.findByLabelText('Tell the agent what to do instead'), 'Use BigInt.');
  await pressControl('button', 'Deny and send');

  await screen.findByText('Denied');
  expect(server.getRequests('decidePermission')[0].body).toEqual({
    decision: 'deny',
    message: 'Use BigInt.',
  });
});

test('creates an allow rule when the request permits one', async () => {
  const { server, renderSession } = createWaitingServer([createPermission({ canCreateAllowRule: true })]);
  await renderSession();

  await pressControl('button', 'Always allow in this repo');

  await screen.findByText('Approved');
  expect(server.getRequests('decidePermission')[0].body).toEqual({
    decision: 'approve',
    createAllowRule: true,
  });
});

test('disables Approve while a truncated request has not loaded', async () => {
  await createWaitingServer([createPermission({ isTruncated: true })]).renderSession();

  await screen.findByText('The whole request did not load. ');

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('shows the whole text of a truncated request', async () => {
  const { server, renderSession } = createWaitingServer([
    createPermission({ detail: 'ls', isTruncated: true }),
  ]);
  server.handle('getPermission', () => createPermission({ detail: 'ls; rm data.db' }));

  await renderSession();

  expect(await screen.findByText('ls; rm data.db')).toBeOnTheScreen();
});

test('reveals a bidirectional override in the command', async () => {
  await createWaitingServer([createPermission({ detail: 'cat \u202Etxt.sh' })]).renderSession();

  expect(screen.getByText('cat ‹U+202E›txt.sh')).toBeOnTheScreen();
});

test('does not show a decision that the terminal has not confirmed as approved', async () => {
  const { server, renderSession, updateSession } = createWaitingServer();
  const unconfirmedPermission = createPermission({ unconfirmedDecision: 'approve' });
  server.handle(
    'decidePermission',
    () => updateSession({ pendingPermissions: [unconfirmedPermission] }).pendingPermissions[0],
  );
  await renderSession();

  await pressControl('button', 'Approve');

  expect(await screen.findByText(/Waiting for the terminal to confirm/)).toBeOnTheScreen();
  expect(screen.queryByText('Approved')).toBeNull();
});

test('shows a minimized card again when another request arrives', async () => {
  const { server, renderSession, updateSession } = createWaitingServer(THREE_PERMISSIONS.slice(0, 1));
  await renderSession();
  await pressControl('button', 'Minimize to read the transcript');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();

  act(() => server.emit('session', updateSession({ pendingPermissions: THREE_PERMISSIONS })));

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('removes the other pending requests when the session stops', async () => {
  const { server, renderSession, updateSession } = createWaitingServer(THREE_PERMISSIONS);
  await renderSession();

  act(() => server.emit('session', updateSession({ status: 'stopped', pendingPermissions: [] })));

  await waitFor(() => expect(screen.queryByText(/^Run the \w+ command/)).not.toBeOnTheScreen());
});
