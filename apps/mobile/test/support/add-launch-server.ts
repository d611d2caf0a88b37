import type { FakeBackend } from './fake-backend';
import { createRepo, createSchedule, createSession } from './fixtures';

/** Adds a server with two repos and two agents that accepts launches. */
export function addLaunchServer(backend: FakeBackend, name = 'studio') {
  const server = backend.addServer({ name });
  server.handle('listRepos', () => [
    createRepo(),
    createRepo({ path: '/home/dev/docs-site', name: 'docs-site' }),
  ]);
  server.handle('listBranches', () => ['main', 'release']);
  server.handle('listRecentPrompts', () => ['Update the changelog']);
  server.handle('listModels', () => [
    { id: 'sonnet', name: 'Sonnet', agentType: 'claude' },
    { id: 'gpt', name: 'GPT', agentType: 'codex' },
  ]);
  server.handle('launchSession', ({ body }) => {
    if (body.runAt) return createSchedule(body);
    const session = createSession({ machineId: server.machineId, title: body.prompt, status: 'starting' });
    server.sessions.push(session);
    return session;
  });
  return server;
}
