import { expect, onTestFinished, test, vi } from 'vitest';

import { createDemoBackend } from '../apps/mobile/dev/demo/create-demo-backend';
import { FakePushGateway } from '../apps/mobile/dev/fakes/fake-push-gateway';
import {
  createFakeSecureStorage,
  createInMemoryKeyValueStorage,
} from '../apps/mobile/dev/fakes/fake-storage';
import { classifyNetworkFailure } from '../apps/mobile/src/platform/native/classify-network-failure';
import { createAppServices } from '../apps/mobile/src/services/app-services';
import { startMockRelay } from '../apps/server/dev/mock-relay';
import { createAgentAdapters } from '../apps/server/src/services/agents/create-agent-adapters';
import { createClaudeWorkspace } from '../apps/server/test/sessions/claude-server';
import { createSessionClient } from '../apps/server/test/sessions/session-client';
import { startTestServer } from '../apps/server/test/support/test-server';
import { WAIT_OPTIONS } from '../apps/server/test/support/wait-options';
import { startSubPathProxy } from './support/sub-path-proxy';

// With React Native empty, any attempt to mount a view fails the test.
vi.mock('react-native', () => ({}));

const PROMPT = 'Publish the branch';

async function startServer() {
  const workspace = await createClaudeWorkspace();
  const relay = await startMockRelay();
  onTestFinished(relay.close);
  const server = await startTestServer({
    agentAdapters: createAgentAdapters(),
    homeDirectory: workspace.homeDirectory,
    environment: {
      ...workspace.environment,
      PENNANT_PUSH_RELAY_URL: relay.url,
      PENNANT_PUSH_RELAY_IS_OWN: 'true',
    },
  });
  return { ...workspace, ...server, ...createSessionClient(server, workspace.launchDefaults), relay };
}

/** Turns push on, then starts the app again as the system does for a notification action. */
async function startBackgroundApp(server, baseUrl = server.url) {
  const platformAdapters = {
    secureStorage: createFakeSecureStorage(createInMemoryKeyValueStorage()),
    keyValueStorage: createInMemoryKeyValueStorage(),
    pushGateway: new FakePushGateway(),
    classifyNetworkFailure,
  };
  const { serverRegistry, push } = createAppServices({ platformAdapters, createDemoBackend });
  const fields = { name: 'studio', baseUrl, machineId: server.services.machineId };
  await push.enablePush(await serverRegistry.addServer(fields, { token: server.token, headers: {} }));

  createAppServices({ platformAdapters, createDemoBackend }).push.registerBackgroundHandlers();
  return platformAdapters.pushGateway;
}

/** Resolves with the push that the relay receives when the agent asks to force-push a new commit. */
async function requestForcePush(server) {
  server.repo.commitFiles({ 'a.txt': 'two\n' });
  server.mockModel.setScript(PROMPT, [
    { toolCalls: [{ type: 'shell', command: 'git push --force origin main' }] },
  ]);
  await server.launchSession({ prompt: PROMPT, autonomous: true });
  await vi.waitFor(() => expect(server.relay.notifications).toHaveLength(1), WAIT_OPTIONS);
  return server.relay.listPayloads()[0];
}

test('Deny on the lock screen stops a force-push with the app closed', async () => {
  const server = await startServer();
  const pushGateway = await startBackgroundApp(server);
  const expectedRemoteRefs = server.repo.runGit('ls-remote', 'origin');
  const payload = await requestForcePush(server);

  await pushGateway.pressNotification('deny', payload);

  await server.waitForStatus(payload.sessionId, 'finished');
  expect(await server.request('getPermission', { params: { id: payload.requestId } })).toMatchObject({
    category: 'force_push',
    status: 'denied',
  });
  expect(server.repo.runGit('ls-remote', 'origin')).toBe(expectedRemoteRefs);
});

test('Approve on the lock screen reaches a server under a sub-path', async () => {
  const server = await startServer();
  const pushGateway = await startBackgroundApp(server, await startSubPathProxy(server.url));
  const payload = await requestForcePush(server);

  await pushGateway.pressNotification('approve', payload);

  await server.waitForStatus(payload.sessionId, 'finished');
  expect(server.repo.runGit('ls-remote', 'origin')).toContain(server.repo.runGit('rev-parse', 'HEAD').trim());
});
