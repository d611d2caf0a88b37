import {
  type AutonomyPolicy,
  type DecisionRequest,
  DEFAULT_AUTONOMY_POLICY,
  type EventPageQuery,
  type LaunchOptions,
  type Session,
  sessionSchema,
  type SessionStatus,
} from '@pennant/shared';
import { expect, vi } from 'vitest';

import type { createApiClient } from '../support/api-client';
import { WAIT_OPTIONS } from '../support/wait-options';

/** The session routes in the short form that tests use. */
export function createSessionClient(
  { request }: Pick<ReturnType<typeof createApiClient>, 'request'>,
  defaults: Omit<LaunchOptions, 'prompt'>,
) {
  const getSession = (id: string) => request('getSession', { params: { id } });
  const listEvents = (id: string, query: EventPageQuery = {}) =>
    request('listEvents', { params: { id }, query });

  function waitForSession(id: string, expectedFields: Partial<Record<keyof Session, unknown>>) {
    return vi.waitFor(async () => {
      const session = await getSession(id);
      expect(session).toMatchObject(expectedFields);
      return session;
    }, WAIT_OPTIONS);
  }

  return {
    getSession,
    listEvents,
    waitForSession,
    waitForStatus: (id: string, status: SessionStatus) => waitForSession(id, { status }),

    async launchSession(options: Partial<LaunchOptions> = {}) {
      const body = { ...defaults, prompt: 'Fix the build', ...options };
      return sessionSchema.parse(await request('launchSession', { body }));
    },

    /** Resolves with the session's oldest pending request. */
    async waitForPermission(id: string) {
      const [permission] = (await waitForSession(id, { status: 'waiting_permission' })).pendingPermissions;
      expect.assert(permission);
      return permission;
    },

    async listSystemCodes(id: string) {
      return (await listEvents(id)).flatMap((event) =>
        event.kind === 'system' ? [event.payload?.code] : [],
      );
    },

    async getShellOutput(id: string) {
      const events = await listEvents(id);
      return events
        .map((event) => (event.kind === 'shell' && event.payload.phase === 'output' ? event.text : ''))
        .join('');
    },

    sendMessage: (id: string, text: string) => request('sendMessage', { params: { id }, body: { text } }),
    runShellCommand: (id: string, command: string) =>
      request('runShellCommand', { params: { id }, body: { command } }),
    stopSession: (id: string) => request('stopSession', { params: { id } }),
    decidePermission: (id: string, body: DecisionRequest) =>
      request('decidePermission', { params: { id }, body }),
    savePolicy: (policy: Partial<AutonomyPolicy>) =>
      request('saveAutonomy', { body: { ...DEFAULT_AUTONOMY_POLICY, ...policy } }),
  };
}
