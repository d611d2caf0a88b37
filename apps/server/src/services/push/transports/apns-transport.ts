import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { PushPayload } from '@pennant/shared';
import type { ApnsClient, NotificationOptions } from 'apns2';

import type { ApnsConfig } from '../../../config';
import { raceWithSignal } from '../../race-with-signal';
import { classifyHttpStatus, createNetworkError, DeliveryError } from './delivery-error';
import { classifyApnsReason, getAlertOptions, type IosTransport } from './ios-transport';

export function readSigningKey(keyPath: string): string {
  try {
    const signingKey = readFileSync(keyPath, 'utf8');
    createPrivateKey(signingKey);
    return signingKey;
  } catch {
    throw new DeliveryError(
      'permanent',
      `PENNANT_APNS_KEY_PATH must be a readable .p8 key, received ${keyPath}`,
    );
  }
}

function createAlert(payload: PushPayload): NotificationOptions {
  const { interruptionLevel, ...alertOptions } = getAlertOptions(payload);
  return {
    ...alertOptions,
    alert: { title: payload.title, body: payload.body },
    sound: 'default',
    aps: { 'interruption-level': interruptionLevel },
    data: { payload },
  };
}

/** Sends to Apple directly, with the user's own key. */
export class ApnsTransport implements IosTransport {
  private client: ApnsClient | undefined;

  constructor(private readonly config: ApnsConfig) {}

  async sendPush(pushToken: string, payload: PushPayload, signal: AbortSignal): Promise<void> {
    const { ApnsClient, ApnsError, Host, Notification, SilentNotification } = await import('apns2');
    const { teamId, keyId, keyPath, bundleId, environment } = this.config;
    this.client ??= new ApnsClient({
      team: teamId,
      keyId,
      signingKey: readSigningKey(keyPath),
      defaultTopic: bundleId,
      host: Host[environment],
    });
    const notification =
      payload.type === 'removal'
        ? new SilentNotification(pushToken, { data: { payload } })
        : new Notification(pushToken, createAlert(payload));
    try {
      await raceWithSignal(this.client.send(notification), signal);
    } catch (error) {
      if (!(error instanceof ApnsError)) {
        throw createNetworkError(Host[environment], error);
      }
      const failure = classifyApnsReason(error.reason) ?? classifyHttpStatus(error.statusCode);
      throw new DeliveryError(failure, `APNs answered ${error.statusCode} ${error.reason}`);
    }
  }

  async close(): Promise<void> {
    await this.client?.destroy();
  }
}
