import type { PushPayload } from '@pennant/shared';
import { useEffect, useState } from 'react';

import type { PushAction } from '../../../src/platform/push-gateway';

const POLL_INTERVAL_MS = 1000;

/** Resolves to an empty list while the dev server is stopped. */
function fetchNewPushes(): Promise<PushPayload[]> {
  return fetch('dev-pushes.json', { cache: 'no-store' })
    .then((response) => response.json())
    .catch(() => []);
}

/** Plays the phone's lock screen: it shows what the dev servers push, and presses its buttons. */
export function NotificationPanel({ getAppWindow }: { getAppWindow: () => Window | null | undefined }) {
  const [notifications, setNotifications] = useState<PushPayload[]>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      // Undefined while the app is loading.
      const pushGateway = getAppWindow()?.previewControls?.pushGateway;
      if (!pushGateway) return;
      for (const payload of await fetchNewPushes()) await pushGateway.emitPush(payload);
      setNotifications(pushGateway.notifications);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getAppWindow]);

  function renderButton(label: string, action: PushAction, payload: PushPayload) {
    function pressButton() {
      setNotifications(notifications.filter((notification) => notification !== payload));
      void getAppWindow()?.previewControls.pushGateway.pressNotification(action, payload);
    }
    return <button onClick={pressButton}>{label}</button>;
  }

  if (notifications.length === 0) {
    return <p>No notifications. Turn on “Send to this phone” in a dev server’s settings.</p>;
  }
  return notifications.map((payload) => (
    <dl key={payload.notificationId}>
      <div>
        <dt>{payload.title}</dt>
        <dd>{payload.body}</dd>
      </div>
      <div className="row">
        {renderButton('Open', 'open', payload)}
        {payload.type === 'permission' && renderButton('Deny', 'deny', payload)}
        {payload.showsWholeAction && renderButton('Approve', 'approve', payload)}
      </div>
    </dl>
  ));
}
