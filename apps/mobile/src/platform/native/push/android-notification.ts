import type { PushPayload } from '@pennant/shared';
import notifee, { type AndroidAction, AndroidImportance, AndroidStyle } from 'react-native-notify-kit';

import { i18n } from '../../../locales/i18n';

/** notify-kit renders Android text as HTML, which would hide the `<input` of a command. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function createActions({ type, showsWholeAction }: PushPayload): AndroidAction[] {
  if (type !== 'permission') return [];
  // Android asks the user to unlock before it launches an activity.
  const approveAction = showsWholeAction
    ? { title: i18n.t('push:actions.approve'), pressAction: { id: 'approve', launchActivity: 'default' } }
    : { title: i18n.t('push:actions.review'), pressAction: { id: 'open', launchActivity: 'default' } };
  return [{ title: i18n.t('push:actions.deny'), pressAction: { id: 'deny' } }, approveAction];
}

/** Two channels let the user silence updates and still be alerted to requests. */
function createChannel({ requestId }: PushPayload): Promise<string> {
  return notifee.createChannel(
    requestId
      ? {
          id: 'requests',
          name: i18n.t('push:channels.requests'),
          importance: AndroidImportance.HIGH,
          sound: 'default',
        }
      : {
          id: 'updates',
          name: i18n.t('push:channels.updates'),
          importance: AndroidImportance.DEFAULT,
          sound: 'default',
        },
  );
}

export async function showAndroidNotification(payload: PushPayload): Promise<void> {
  const body = escapeHtml(payload.body);
  await notifee.displayNotification({
    id: payload.notificationId,
    title: escapeHtml(payload.title),
    body,
    data: { payload },
    android: {
      channelId: await createChannel(payload),
      smallIcon: 'ic_notification',
      showTimestamp: true,
      // A request that a retry delivers twice alerts once.
      onlyAlertOnce: payload.type === 'permission' || payload.type === 'question',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: createActions(payload),
    },
  });
}
