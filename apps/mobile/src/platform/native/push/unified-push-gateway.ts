import { type PushRegistration, pushPayloadSchema } from '@pennant/shared';
import { AppRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';

import {
  type PushActionListener,
  type PushGateway,
  PushSetupError,
  type RegistrationListener,
} from '../../push-gateway';
import { showAndroidNotification } from './android-notification';
import { notifyKitMethods, parsePayload, subscribeToPresses } from './notify-kit';

/** Matches `TASK_NAME` in UnifiedPushService.kt. */
const HEADLESS_TASK_NAME = 'UnifiedPushEvent';

/** Implemented in UnifiedPushModule.kt. The UnifiedPush instance is the server's `machineId`. */
export interface UnifiedPushModule {
  /** Resolves to false without a distributor. The endpoint arrives later, as an event. */
  register(instance: string, vapidPublicKey: string, canPrompt: boolean): Promise<boolean>;
  unregister(instance: string): Promise<void>;
  isDeviceLocked(): Promise<boolean>;
}

type UnifiedPushEvent = { instance: string } & (
  | { type: 'message'; content: string }
  | { type: 'endpoint'; endpoint: string; p256dh: string; auth: string }
  | { type: 'failure'; reason: string }
);

interface PendingRegistration {
  resolve(registration: PushRegistration): void;
  reject(error: PushSetupError): void;
}

async function handleMessage(instance: string, content: string): Promise<void> {
  const payload = pushPayloadSchema.parse(JSON.parse(content));
  // Only this server has the instance's keys, and must not send a payload with another `machineId`.
  if (payload.machineId !== instance) return;
  await (payload.type === 'removal'
    ? notifyKitMethods.removeNotification(payload.notificationId)
    : showAndroidNotification(payload));
}

export function createUnifiedPushGateway(unifiedPushModule: UnifiedPushModule): PushGateway {
  const pendingRegistrations = new Map<string, PendingRegistration[]>();
  let registrationListener: RegistrationListener | undefined;

  async function handleEvent(event: UnifiedPushEvent): Promise<void> {
    const { instance } = event;
    if (event.type === 'message') return handleMessage(instance, event.content);

    const callers = pendingRegistrations.get(instance) ?? [];
    pendingRegistrations.delete(instance);
    if (event.type === 'failure') {
      const error = new PushSetupError('registration_failed', `the distributor reported ${event.reason}`);
      return callers.forEach(({ reject }) => reject(error));
    }
    const { endpoint, p256dh, auth } = event;
    const registration = { platform: 'android', endpoint, keys: { p256dh, auth } } as const;
    callers.forEach(({ resolve }) => resolve(registration));
    if (callers.length === 0) await registrationListener?.(instance, registration);
  }

  async function openInitialNotification(listener: PushActionListener): Promise<void> {
    const payload = parsePayload((await notifee.getInitialNotification())?.notification);
    // The launch intent is replayed from Recents, and any app can send one, so it never decides.
    if (payload) await listener('open', payload);
  }

  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => handleEvent);

  return {
    ...notifyKitMethods,
    platform: 'android',
    showNotification: showAndroidNotification,
    openSystemSettings: () => notifee.openNotificationSettings(),

    register: ({ machineId, vapidPublicKey, canPrompt }) =>
      new Promise((resolve, reject) => {
        pendingRegistrations.set(machineId, [
          ...(pendingRegistrations.get(machineId) ?? []),
          { resolve, reject },
        ]);
        unifiedPushModule.register(machineId, vapidPublicKey, canPrompt).then((hasDistributor) => {
          if (hasDistributor) return;
          pendingRegistrations.delete(machineId);
          reject(new PushSetupError('no_distributor', 'no UnifiedPush distributor is installed or selected'));
        }, reject);
      }),

    unregister: (machineId) => unifiedPushModule.unregister(machineId),

    onRegistrationChange(listener) {
      registrationListener = listener;
    },

    onAction(listener) {
      subscribeToPresses(async (action, payload) => {
        // Approve launches the app, so the session is shown as well.
        if (action === 'approve') await listener('open', payload);
        // Before Android 12, notify-kit reports the press without waiting for the user to unlock.
        if (action === 'approve' && (await unifiedPushModule.isDeviceLocked())) return;
        await listener(action, payload);
      }, parsePayload);
      void openInitialNotification(listener);
    },
  };
}
