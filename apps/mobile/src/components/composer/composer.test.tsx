import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/support/press-control';
import { createSessionServer } from '../../../test/support/render-session';

const QUEUED_MESSAGE = {
  id: 'message-1',
  text: 'Add a test',
  attachments: [],
  createdAt: '2027-01-10T09:00:00.000Z',
};

function createMessageServer(sessionOverrides = {}) {
  const context = createSessionServer(sessionOverrides);
  context.server.handle('sendMessage', () => QUEUED_MESSAGE);
  context.server.handle('runShellCommand', () => ({}));
  return context;
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Follow-up'), text);
}

function waitForMessageText(expectedText) {
  return waitFor(() => expect(screen.getByLabelText('Follow-up')).toHaveDisplayValue(expectedText));
}

async function sendFailingMessage(server, text) {
  server.availability = 'refused';
  typeMessage(text);
  await pressControl('button', 'Send');
  await screen.findByText('Not sent. ');
  server.availability = 'online';
}

function listIdempotencyKeys(server) {
  return server.getRequests('sendMessage').map(({ headers }) => headers['Idempotency-Key']);
}

async function attachImage({ imagePicker }) {
  jest.spyOn(imagePicker, 'pickImages').mockResolvedValue([{ base64Data: 'AAAA', mediaType: 'image/png' }]);
  await pressControl('button', 'Attach images');
  await screen.findByRole('button', { name: 'Remove image 1' });
}

test('clears the draft once the server has stored the follow-up', async () => {
  const { server, renderSession } = createMessageServer();
  await renderSession();

  typeMessage('Add a test');
  await pressControl('button', 'Send');

  await waitForMessageText('');
  expect(server.getRequests('sendMessage')[0].body.text).toBe('Add a test');
});

test('keeps text typed while the follow-up is in flight', async () => {
  const { server, renderSession } = createMessageServer();
  let resolveResponse;
  server.handle('sendMessage', () => new Promise((resolve) => (resolveResponse = resolve)));
  await renderSession();
  typeMessage('Add a test');
  await pressControl('button', 'Send');

  typeMessage('Add a test and docs');
  resolveResponse(QUEUED_MESSAGE);

  await waitForMessageText('and docs');
});

test('retries a failed follow-up with the same idempotency key', async () => {
  const { server, renderSession } = createMessageServer();
  await renderSession();
  await sendFailingMessage(server, 'Add a test');

  await pressControl('button', 'Send');

  await waitForMessageText('');
  const keys = listIdempotencyKeys(server);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('retries a failed follow-up with the same idempotency key after a restart', async () => {
  const { server, renderSession } = createMessageServer();
  const { platformAdapters, unmount } = await renderSession();
  await sendFailingMessage(server, 'Add a test');
  unmount();

  await renderSession({ platformAdapters });
  await pressControl('button', 'Send');

  await waitForMessageText('');
  const keys = listIdempotencyKeys(server);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('uses a new idempotency key when the same text is typed again', async () => {
  const { server, renderSession } = createMessageServer();
  await renderSession();
  await sendFailingMessage(server, 'Continue');

  typeMessage('');
  typeMessage('Continue');
  await pressControl('button', 'Send');

  await waitForMessageText('');
  expect(new Set(listIdempotencyKeys(server)).size).toBe(2);
});

test('restores the draft after a restart', async () => {
  const { renderSession } = createMessageServer();
  const { platformAdapters, unmount } = await renderSession();
  typeMessage('Half a thought');
  unmount();

  await renderSession({ platformAdapters });

  expect(screen.getByLabelText('Follow-up')).toHaveDisplayValue('Half a thought');
});

test('refuses a follow-up past the limit without cutting it', async () => {
  await createMessageServer().renderSession();

  typeMessage('a'.repeat(20_001));

  expect(screen.getByText('20,001 characters. The limit is 20,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('runs a shell command only after the confirm step', async () => {
  const { server, renderSession } = createMessageServer();
  await renderSession();
  await pressControl('button', 'Shell mode');
  fireEvent.changeText(screen.getByLabelText('Shell command'), 'git log --grep "fix"');

  await pressControl('button', 'Run command');
  expect(server.getRequests('runShellCommand')).toEqual([]);
  await pressControl('button', 'Run');

  await waitFor(() =>
    expect(server.getRequests('runShellCommand')).toMatchObject([
      { body: { command: 'git log --grep "fix"' } },
    ]),
  );
});

test('turns off autocorrect and capitalization in shell mode', async () => {
  await createMessageServer().renderSession();

  await pressControl('button', 'Shell mode');

  expect(screen.getByLabelText('Shell command').props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
  });
});

test('uploads picked images with the follow-up', async () => {
  const { server, renderSession } = createMessageServer();
  server.handle('uploadAttachment', () => ({ id: 'attachment-1', mediaType: 'image/png' }));
  const { platformAdapters } = await renderSession();

  await attachImage(platformAdapters);
  typeMessage('Match this');
  await pressControl('button', 'Send');

  await waitForMessageText('');
  expect(server.getRequests('sendMessage')[0].body.attachmentIds).toEqual(['attachment-1']);
});

test('keeps a picked image after leaving the screen', async () => {
  const { platformAdapters, navigationRef } = await createMessageServer().renderSession();
  const { params } = navigationRef.getCurrentRoute();
  await attachImage(platformAdapters);

  await pressControl('button', 'Back');
  await act(async () => navigationRef.navigate('Session', params));

  expect(await screen.findByRole('button', { name: 'Remove image 1' })).toBeOnTheScreen();
});

test('completes a slash command from its suggestion', async () => {
  const { server, renderSession } = createMessageServer();
  server.handle('listSlashCommands', () => [
    { name: 'compact', description: 'Summarize', argumentHint: null },
  ]);
  await renderSession();

  typeMessage('/co');
  await pressControl('button', /compact/);

  expect(screen.getByLabelText('Follow-up').props.value).toBe('/compact ');
});

test('cancels a queued follow-up', async () => {
  const { server, renderSession } = createMessageServer({ queuedMessageCount: 1 });
  let queuedMessages = [QUEUED_MESSAGE];
  server.handle('listQueuedMessages', () => queuedMessages);
  server.handle('cancelQueuedMessage', () => (queuedMessages = []));
  await renderSession();

  await pressControl('button', 'Cancel queued follow-up: Add a test');

  await waitFor(() => expect(screen.queryByText('Add a test')).not.toBeOnTheScreen());
});

test('says why a terminal session takes no follow-up', async () => {
  await createMessageServer({ isInTerminal: true, acceptsFollowUp: false }).renderSession();

  expect(screen.getByText(/in a terminal that Pennant cannot type into/)).toBeOnTheScreen();
});
