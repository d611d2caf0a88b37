import { PUSH_CATEGORY_IDS, type PushPayload } from '@pennant/shared';
import { Linking } from 'react-native';
import notifee, { type IOSNotificationCategory, type Notification } from 'react-native-notify-kit';

import { i18n } from '../../../locales/i18n';
import { type PushGateway, PushSetupError } from '../../push-gateway';
import { notifyKitMethods, parsePayload, subscribeToPresses } from './notify-kit';

/** Implemented in ios/Pennant/ApnsModule.swift. */
export interface ApnsModule {
  requestToken(): Promise<string>;
  /** Keeps the app from being suspended for long enough to send a decision. */
  extendBackgroundTime(): void;
}

function createCategories(): IOSNotificationCategory[] {
  const denyAction = { id: 'deny', title: i18n.t('push:actions.deny'), destructive: true };
  return [
    {
      id: PUSH_CATEGORY_IDS.decide,
      actions: [
        { id: 'approve', title: i18n.t('push:actions.approve'), authenticationRequired: true },
        denyAction,
      ],
    },
    {
      id: PUSH_CATEGORY_IDS.review,
      actions: [
        { id: 'open', title: i18n.t('push:actions.review'), authenticationRequired: true, foreground: true },
        denyAction,
      ],
    },
  ];
}

/** The alert and the payload travel as separate fields, and the user has read the alert. */
function getDisplayedPayload(notification: Notification | undefined): PushPayload | undefined {
  const payload = parsePayload(notification);
  return payload && { ...payload, body: notification?.body ?? '' };
}

/** iOS shows a remote notification by itself, and ApnsModule.swift handles a removal. */
export function createApnsGateway(apnsModule: ApnsModule): PushGateway {
  return {
    ...notifyKitMethods,
    platform: 'ios',
    openSystemSettings: () => Linking.openSettings(),

    async register() {
      try {
        return { platform: 'ios', pushToken: await apnsModule.requestToken() };
      } catch (error) {
        throw new PushSetupError('registration_failed', `APNs issued no token: ${String(error)}`);
      }
    },

    // All servers share the app's one token, and each forgets it when the app unregisters there.
    unregister: async () => undefined,

    // iOS reports a new token only when the app asks, which it does on each return to the foreground.
    onRegistrationChange: () => undefined,

    onAction(listener) {
      // notify-kit queues the press that launched the app until it has a listener.
      subscribeToPresses((action, payload) => {
        // notify-kit tells iOS at once that the action is complete, and iOS then suspends the app.
        if (action !== 'open') apnsModule.extendBackgroundTime();
        return listener(action, payload);
      }, getDisplayedPayload);
      void notifee.setNotificationCategories(createCategories());
    },

    async showNotification(payload) {
      const { notificationId: id, title, body, sessionId } = payload;
      const ios = { sound: 'default', ...(sessionId && { threadId: sessionId }) };
      await notifee.displayNotification({ id, title, body, data: { payload }, ios });
    },
  };
}
