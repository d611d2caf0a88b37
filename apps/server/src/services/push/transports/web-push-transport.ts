import type { PushPayload, PushRegistration } from '@pennant/shared';

import { PUSH_LIFETIME_SECONDS } from '../push-message';
import type { VapidKeys } from '../push-store';
import { classifyHttpStatus, DeliveryError } from './delivery-error';
import { postRequest } from './post-request';

/** VAPID requires a contact. This one discloses nothing about the user. */
const VAPID_SUBJECT = 'mailto:server@pennant.invalid';

/** Sends an encrypted message (RFC 8291) to a UnifiedPush endpoint. Rejects with a `DeliveryError`. */
export async function sendWebPush(
  subscription: Extract<PushRegistration, { platform: 'android' }>,
  payload: PushPayload,
  { publicKey, privateKey }: VapidKeys,
  signal: AbortSignal,
): Promise<void> {
  const { generateRequestDetails } = await import('web-push');
  // The library's own client speaks only https, and a self-hosted ntfy is often on a private http address.
  const { endpoint, headers, body } = generateRequestDetails(subscription, JSON.stringify(payload), {
    vapidDetails: { subject: VAPID_SUBJECT, publicKey, privateKey },
    TTL: PUSH_LIFETIME_SECONDS,
    urgency: payload.type === 'removal' ? 'normal' : 'high',
  });
  const { status } = await postRequest(endpoint, { headers, body: new Uint8Array(body), signal });
  if (status >= 300) {
    const failure = status === 404 || status === 410 ? 'dead_registration' : classifyHttpStatus(status);
    throw new DeliveryError(failure, `${new URL(endpoint).host} answered ${status}`);
  }
}
