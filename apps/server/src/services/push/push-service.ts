import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { ApiError, type PushRegistration, type PushStatus } from '@pennant/shared';

import type { AutonomyStore } from '../autonomy/autonomy-store';
import type { ServiceContext } from '../service-context';
import type { SessionStore } from '../sessions/session-store';
import { PushQueue } from './push-queue';
import { PushSender } from './push-sender';
import { PushStore } from './push-store';
import { PushTriggers } from './push-triggers';
import { DeliveryError } from './transports/delivery-error';

/** How long the attempts in progress get to finish at shutdown. */
const SHUTDOWN_GRACE_MS = 1000;

export class PushService {
  private readonly store: PushStore;
  private readonly sender: PushSender;
  private readonly queue: PushQueue;
  private readonly triggers: PushTriggers;

  constructor(
    private readonly context: ServiceContext,
    { autonomy, sessions }: { autonomy: AutonomyStore; sessions: SessionStore },
  ) {
    this.store = new PushStore(context.database);
    this.sender = new PushSender(context, this.store, autonomy);
    this.queue = new PushQueue(this.sender);
    this.triggers = new PushTriggers(this.queue, sessions);
  }

  /** Must precede session recovery, which expires the requests whose notifications are then removed. */
  start(): void {
    this.triggers.subscribe(this.context.eventBus);
    // Whoever holds the device's new token registers again.
    this.context.eventBus.on('tokenRevoked', (deviceId) => this.unregisterDevice(deviceId));
  }

  async stop(): Promise<void> {
    await Promise.race([this.queue.waitUntilIdle(), setTimeout(SHUTDOWN_GRACE_MS, null, { ref: false })]);
    this.queue.cancelAllMessages();
    await this.sender.close();
    await this.queue.waitUntilIdle();
  }

  async getStatus(deviceId: string): Promise<PushStatus> {
    const { publicKey } = await this.store.getOrCreateVapidKeys();
    return {
      iosTransport: this.context.config.iosPush?.type ?? null,
      vapidPublicKey: publicKey,
      registeredDeviceIds: this.store.listRegisteredDeviceIds(),
      lastDelivery: this.store.findLastDelivery(deviceId),
    };
  }

  registerDevice(deviceId: string, registration: PushRegistration): void {
    if (registration.platform === 'ios' && !this.context.config.iosPush) {
      throw new ApiError(
        'push_not_configured',
        'platform ios requires PENNANT_APNS_KEY_PATH or PENNANT_PUSH_RELAY_URL',
      );
    }
    this.store.saveRegistration(deviceId, registration);
  }

  unregisterDevice(deviceId: string): void {
    this.store.deleteDevice(deviceId);
  }

  async sendTestPush(deviceId: string): Promise<PushStatus> {
    if (!this.sender.findRecipient(deviceId)) {
      throw new ApiError(
        'push_device_not_registered',
        `device ${deviceId} must be registered and in pushAllowlist`,
      );
    }
    try {
      await this.sender.sendMessage(deviceId, { type: 'test', notificationId: randomUUID() });
    } catch (error) {
      throw error instanceof DeliveryError ? new ApiError('push_delivery_failed', error.message) : error;
    }
    return this.getStatus(deviceId);
  }
}
