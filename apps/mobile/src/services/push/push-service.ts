import type { PushPayload } from '@pennant/shared';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { PushAction } from '../../platform/push-gateway';
import type { ServerStore } from '../../stores/server-store';
import { decideFromNotification } from './decide-from-notification';
import type { PushDependencies } from './push-dependencies';
import { createPushRegistration } from './push-registration';
import { removeStaleNotifications } from './remove-stale-notifications';

interface SessionTarget {
  serverId: string;
  sessionId: string;
  requestId?: string;
}

export function createPushService(dependencies: PushDependencies & { serverStore: ServerStore }) {
  const { gateway, serverStore, findServerByMachineId } = dependencies;
  const registration = createPushRegistration(dependencies);
  /** The session that a notification asked for. It waits here until the navigator has mounted. */
  const targetStore = createStore<{ target: SessionTarget | null }>(() => ({ target: null }));

  async function handleAction(action: PushAction, payload: PushPayload): Promise<void> {
    if (action !== 'open') return decideFromNotification(dependencies, action, payload);
    const { machineId, sessionId, requestId } = payload;
    const server = findServerByMachineId(machineId);
    if (server && sessionId) targetStore.setState({ target: { serverId: server.id, sessionId, requestId } });
  }

  /** A server that fails now is tried again at the next return to the foreground. */
  async function synchronizeServers(): Promise<void> {
    const { savedServers, isDemoActive } = serverStore.getState();
    if (isDemoActive || !(await gateway.hasPermission())) return;
    await Promise.allSettled([
      removeStaleNotifications(dependencies),
      ...savedServers.map(registration.refreshRegistration),
    ]);
  }

  return {
    targetStore,
    enablePush: registration.enablePush,
    disablePush: registration.disablePush,

    /** Called by the entry point, because the system may start the app for a push without any UI. */
    registerBackgroundHandlers(): void {
      gateway.onAction(handleAction);
      gateway.onRegistrationChange(async (machineId, changedRegistration) => {
        // `synchronizeServers` repeats a save that fails.
        await registration.saveChangedRegistration(machineId, changedRegistration).catch(() => undefined);
      });
    },

    /** Returns the function that stops the synchronization. */
    start(): () => void {
      if (AppState.currentState !== 'background') void synchronizeServers();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void synchronizeServers();
      });
      // Pairing again replaces the token, and the server then forgets the registration.
      const unsubscribe = serverStore.subscribe(({ savedServers }, previousState) => {
        if (savedServers !== previousState.savedServers) void synchronizeServers();
      });
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
