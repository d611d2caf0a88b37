import { PUSH_CATEGORY_IDS, type PushPayload } from '@pennant/shared';

import { PUSH_LIFETIME_SECONDS } from '../push-message';
import type { DeliveryFailure } from './delivery-error';

export interface IosTransport {
  /** Rejects with a `DeliveryError`. */
  sendPush(pushToken: string, payload: PushPayload, signal: AbortSignal): Promise<void>;
  close?(): Promise<void>;
}

const FAILURE_BY_APNS_REASON = new Map<string, DeliveryFailure>([
  ['BadDeviceToken', 'dead_registration'],
  ['ExpiredToken', 'dead_registration'],
  ['Unregistered', 'dead_registration'],
  ['ExpiredProviderToken', 'transient'],
  ['IdleTimeout', 'transient'],
  ['InternalServerError', 'transient'],
  ['ServiceUnavailable', 'transient'],
  ['Shutdown', 'transient'],
  ['TooManyRequests', 'transient'],
]);

/** Classifies the `reason` of an APNs error response, which a relay passes on. */
export function classifyApnsReason(reason: string): DeliveryFailure | undefined {
  return FAILURE_BY_APNS_REASON.get(reason);
}

/** How iOS presents `payload`. No app code runs before a remote notification is shown. */
export function getAlertOptions(payload: PushPayload) {
  const permissionCategory = payload.showsWholeAction ? PUSH_CATEGORY_IDS.decide : PUSH_CATEGORY_IDS.review;
  return {
    category: payload.type === 'permission' ? permissionCategory : undefined,
    // iOS uses the collapse id as the delivered notification's identifier, which a removal refers to.
    collapseId: payload.notificationId,
    threadId: payload.sessionId,
    interruptionLevel: payload.requestId ? 'time-sensitive' : 'active',
    expiration: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
  };
}
