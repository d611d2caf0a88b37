import { screen } from '@testing-library/react-native';

import { SessionScreen } from '../../src/screens/SessionScreen';
import { FakeBackend } from './fake-backend';
import { createSession } from './fixtures';
import { renderScreen } from './render-screen';

/** A server with one session, whose transcript is `storedEvents`. Push to that array to store an event. */
export function createSessionServer(sessionOverrides = {}, storedEvents = []) {
  const backend = new FakeBackend();
  const server = backend.addServer({ sessions: [createSession(sessionOverrides)] });
  server.handle('listEvents', ({ query: { after, before = Infinity, limit } }) =>
    after === undefined
      ? storedEvents.filter(({ seq }) => seq < before).slice(-limit)
      : storedEvents.filter(({ seq }) => seq > after).slice(0, limit),
  );
  server.handleSocketEvent('session:subscribe', (_request, acknowledge) =>
    acknowledge({ lastSeq: storedEvents.length }),
  );

  function updateSession(changes) {
    server.sessions = [{ ...server.sessions[0], ...changes }];
    return server.sessions[0];
  }

  async function renderSession({ requestId = undefined, ...options } = {}) {
    const params = { serverId: server.id, sessionId: server.sessions[0].id, requestId };
    const view = await renderScreen(SessionScreen, { backend, name: 'Session', params, ...options });
    await screen.findByRole('button', { name: 'Session menu' });
    return view;
  }

  return { backend, server, updateSession, renderSession };
}
