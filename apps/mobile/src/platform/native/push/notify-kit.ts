import { type PushPayload, pushPayloadSchema } from '@pennant/shared';
import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { PushAction, PushActionListener } from '../../push-gateway';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL].includes(authorizationStatus);
}

export function parsePayload(notification: Notification | undefined): PushPayload | undefined {
  return pushPayloadSchema.safeParse(notification?.data?.payload).data;
}

function getAction({ type, detail }: Event): PushAction | undefined {
  if (type === EventType.PRESS) return 'open';
  if (type !== EventType.ACTION_PRESS) return undefined;
  const actionId = detail.pressAction?.id;
  return actionId === 'approve' || actionId === 'deny' ? actionId : 'open';
}

/** notify-kit reports a press on one of two channels, depending on the app's state. */
export function subscribeToPresses(
  listener: PushActionListener,
  getPayload: (notification: Notification | undefined) => PushPayload | undefined,
): void {
  async function handleEvent(event: Event): Promise<void> {
    const action = getAction(event);
    const payload = getPayload(event.detail.notification);
    if (action && payload) await listener(action, payload);
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
}

/** The members of `PushGateway` that are the same on both platforms. */
export const notifyKitMethods = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  removeNotification: (notificationId: string) => notifee.cancelDisplayedNotification(notificationId),

  async listNotifications(): Promise<PushPayload[]> {
    const displayedNotifications = await notifee.getDisplayedNotifications();
    return displayedNotifications.flatMap(({ notification }) => parsePayload(notification) ?? []);
  },
};
