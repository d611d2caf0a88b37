import type { PushRegistration } from '@pennant/shared';
import { expect, onTestFinished, vi } from 'vitest';

import { type MockRelay, startMockRelay } from '../../dev/mock-relay';
import { startFakeAgentServer } from '../sessions/fake-agent-server';
import type { TestServerOptions } from '../support/test-server';
import { WAIT_OPTIONS } from '../support/wait-options';

export const DEVICE_PARAMS = { deviceId: 'test-device' };
export const IOS_REGISTRATION = { platform: 'ios', pushToken: 'ab'.repeat(32) } as const;

/** Starts a server on which the test's device is registered and allowlisted. */
export async function startPushServer(registration: PushRegistration, options: TestServerOptions = {}) {
  const server = await startFakeAgentServer({
    ...options,
    environment: { PENNANT_MACHINE_NAME: 'studio', PENNANT_LOG_LEVEL: 'silent', ...options.environment },
  });
  await server.request('registerPushDevice', { params: DEVICE_PARAMS, body: registration });
  await server.savePolicy({ pushAllowlist: [DEVICE_PARAMS.deviceId] });

  return {
    ...server,
    sendTestPush: () => server.send('sendTestPush', { params: DEVICE_PARAMS }),

    async requestApproval(command = 'git push --force origin main') {
      const session = await server.startSession();
      void session.run.authorizeCommand(command);
      return server.waitForPermission(session.id);
    },
  };
}

export async function startRelayServer(options: TestServerOptions = {}, existingRelay?: MockRelay) {
  const relay = existingRelay ?? (await startMockRelay());
  onTestFinished(relay.close);
  const server = await startPushServer(IOS_REGISTRATION, {
    ...options,
    environment: {
      PENNANT_PUSH_RELAY_URL: relay.url,
      PENNANT_PUSH_RELAY_IS_OWN: 'true',
      ...options.environment,
    },
  });

  return {
    ...server,
    relay,

    async waitForPayloads(payloadCount: number) {
      await vi.waitFor(
        () => expect(relay.notifications.length).toBeGreaterThanOrEqual(payloadCount),
        WAIT_OPTIONS,
      );
      return relay.listPayloads();
    },

    /** Shuts the server down, which finishes its deliveries, so that the list is complete. */
    async listFinalTypes() {
      await server.close();
      return relay.listPayloads().map(({ type }) => type);
    },
  };
}
