import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createEventRange,
  createEvents,
  draftToolCall,
  draftToolResult,
} from '../../../test/fixtures/events';
import { pressControl } from '../../../test/support/press-control';
import { createSessionServer } from '../../../test/support/render-session';

async function renderTranscript(storedEvents) {
  const context = createSessionServer({}, storedEvents);
  const view = await context.renderSession();
  await screen.findByLabelText('Transcript');
  return { ...context, ...view };
}

function listMessageTexts() {
  return screen.queryAllByText(/^Message/).flatMap((element) => element.props.children);
}

function emitDelta(server, offset, text) {
  act(() => server.emit('transcript:delta', { sessionId: 'session-1', offset, text }));
}

test('shows an event that the socket repeats once', async () => {
  const { server } = await renderTranscript(createEventRange(1, 1));

  act(() =>
    [...createEventRange(1, 2), ...createEventRange(2, 2)].forEach((event) =>
      server.emit('transcript', event),
    ),
  );

  await waitFor(() => expect(listMessageTexts()).toEqual(['Message 1', 'Message 2']));
});

test('fetches the events of a gap in seq', async () => {
  const storedEvents = createEventRange(1, 1);
  const { server } = await renderTranscript(storedEvents);

  storedEvents.push(...createEventRange(2, 3));
  act(() => server.emit('transcript', storedEvents[2]));

  await waitFor(() => expect(listMessageTexts()).toEqual(['Message 1', 'Message 2', 'Message 3']));
});

test('fetches the events that were stored while the socket was down on reconnect', async () => {
  const storedEvents = createEventRange(1, 1);
  const { server, services } = await renderTranscript(storedEvents);
  act(() => server.disconnectSockets());

  storedEvents.push(...createEventRange(2, 2));
  await act(() => services.refreshServer(server.id));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('shows new events after the server was restored to an earlier seq', async () => {
  const storedEvents = createEventRange(1, 3);
  const { server, services } = await renderTranscript(storedEvents);
  act(() => server.disconnectSockets());
  storedEvents.length = 1;
  await act(() => services.refreshServer(server.id));
  await waitFor(() => expect(listMessageTexts()).toEqual(['Message 1']));

  act(() => server.emit('transcript', { ...createEventRange(2, 2)[0], text: 'Message after the restore' }));

  expect(await screen.findByText('Message after the restore')).toBeOnTheScreen();
});

test('polls by seq while the socket is down', async () => {
  const storedEvents = createEventRange(1, 1);
  const { server, renderSession } = createSessionServer({}, storedEvents);
  server.acceptsSockets = false;
  await renderSession();
  await screen.findByText('Message 1');

  storedEvents.push(...createEventRange(2, 2));

  await screen.findByText('Message 2');
  expect(server.getRequests('listEvents')[1].query).toHaveProperty('after');
});

test('replaces streamed text with the stored event', async () => {
  const { server } = await renderTranscript([]);
  emitDelta(server, 0, 'Mess');
  emitDelta(server, 4, 'age');
  expect(listMessageTexts()).toEqual(['Message']);

  act(() => server.emit('transcript', createEventRange(1, 1)[0]));

  await waitFor(() => expect(listMessageTexts()).toEqual(['Message 1']));
});

test('ignores a delta that follows a missed one', async () => {
  const { server } = await renderTranscript([]);

  emitDelta(server, 0, 'Message');
  emitDelta(server, 20, ' with a gap');

  expect(listMessageTexts()).toEqual(['Message']);
});

test('expands a chip to its output and to what allowed it', async () => {
  await renderTranscript(
    createEvents([
      draftToolCall('a', 'shell', 'npm test'),
      draftToolResult('a', '212 passed', { allowedBy: 'tier' }),
    ]),
  );

  await pressControl('button', /npm test/);

  expect(screen.getByText('212 passed')).toBeOnTheScreen();
  expect(screen.getByText('Allowed by your tier · 1 s')).toBeOnTheScreen();
});

test('loads the full text of a truncated output on demand', async () => {
  const { server } = await renderTranscript(
    createEvents([
      draftToolCall('a', 'shell', 'npm test'),
      { ...draftToolResult('a', 'first'), isTruncated: true },
    ]),
  );
  server.handle('getEventContent', () => ({ text: 'first and last' }));

  await pressControl('button', /npm test/);
  await pressControl('button', 'Load the rest');

  expect(await screen.findByText('first and last')).toBeOnTheScreen();
});

test('shows an event of an unknown kind as plain text', async () => {
  await renderTranscript(createEvents([{ kind: 'checkpoint', text: 'Saved a checkpoint' }]));

  expect(await screen.findByText('Saved a checkpoint')).toBeOnTheScreen();
});

test('shows the stored transcript with its age after a cold start with the server off', async () => {
  const { server, services, platformAdapters, unmount, renderSession } = await renderTranscript(
    createEventRange(1, 1),
  );
  services.offlineCache.flushWrites();
  unmount();
  server.availability = 'refused';

  await renderSession({ platformAdapters });

  expect(await screen.findByText(/studio is unreachable. Last updated just now/)).toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});
