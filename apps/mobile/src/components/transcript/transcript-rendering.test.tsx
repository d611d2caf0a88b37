import { act, screen } from '@testing-library/react-native';

import { createEventRange } from '../../../test/fixtures/events';
import { setAppState } from '../../../test/support/app-state';
import { createSessionServer } from '../../../test/support/render-session';
import * as OutputTextModule from './OutputText';

let messageSpy;

beforeEach(() => {
  // Every stored message renders this component once per render.
  messageSpy = jest.spyOn(OutputTextModule, 'LoadFullTextButton');
});

afterEach(() => {
  messageSpy.mockRestore();
  jest.useRealTimers();
});

async function renderThreeMessages({ acceptsSockets = true } = {}) {
  const { server, renderSession } = createSessionServer({}, createEventRange(1, 3));
  server.acceptsSockets = acceptsSockets;
  await renderSession();
  // The list mounts its last row first.
  await screen.findByText('Message 1');
  messageSpy.mockClear();
  return server;
}

function listRenderedMessages() {
  return messageSpy.mock.calls.map(([{ eventText }]) => eventText.text);
}

test('renders no stored row for a streamed token', async () => {
  const server = await renderThreeMessages();

  act(() => server.emit('transcript:delta', { sessionId: 'session-1', offset: 0, text: 'Token' }));

  await screen.findByText('Token');
  expect(listRenderedMessages()).toEqual([]);
});

test('renders only its own row for a stored event', async () => {
  const server = await renderThreeMessages();

  act(() => server.emit('transcript', createEventRange(4, 4)[0]));

  await screen.findByText('Message 4');
  expect(listRenderedMessages()).toEqual(['Message 4']);
});

test('renders no row for an unchanged poll', async () => {
  jest.useFakeTimers();
  const server = await renderThreeMessages({ acceptsSockets: false });
  const pollCount = server.getRequests('listEvents').length;

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(server.getRequests('listEvents').length).toBeGreaterThan(pollCount);
  expect(listRenderedMessages()).toEqual([]);
});

test('makes no request in the background while a session is open', async () => {
  jest.useFakeTimers();
  const server = await renderThreeMessages();
  const requestCount = server.requests.length;

  act(() => setAppState('background'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(server.requests.slice(requestCount)).toEqual([]);
});
