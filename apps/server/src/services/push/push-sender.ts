import type { PushRegistration } from '@pennant/shared';

import type { AutonomyStore } from '../autonomy/autonomy-store';
import type { ServiceContext } from '../service-context';
import { listSecretValues } from './mask-secrets';
import { createPushPayload, type PushMessage } from './push-message';
import type { PushStore } from './push-store';
import { ApnsTransport } from './transports/apns-transport';
import { DeliveryError } from './transports/delivery-error';
import type { IosTransport } from './transports/ios-transport';
import { RelayTransport } from './transports/relay-transport';
import { sendWebPush } from './transports/web-push-transport';
import { waitForDelay } from './wait-for-delay';

/** Shorter than the app's default timeout, so that a test push reports its own failure. */
const ATTEMPT_TIMEOUT_MS = 10_000;
/** Four minutes in total, which outlasts a restart of a router or a relay. */
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000, 30_000, 60_000, 120_000];

type SenderContext = Pick<ServiceContext, 'config' | 'logger' | 'machineId'>;

function createIosTransport({ iosPush }: SenderContext['config']): IosTransport | null {
  if (!iosPush) {
    return null;
  }
  return iosPush.type === 'apns' ? new ApnsTransport(iosPush) : new RelayTransport(iosPush);
}

function toDeliveryError(error: unknown): DeliveryError {
  return error instanceof DeliveryError ? error : new DeliveryError('permanent', String(error));
}

/** Delivers messages to allowlisted devices, and records each outcome. */
export class PushSender {
  private readonly iosTransport: IosTransport | null;
  private readonly shutdownController = new AbortController();

  constructor(
    private readonly context: SenderContext,
    private readonly store: PushStore,
    private readonly autonomy: AutonomyStore,
  ) {
    this.iosTransport = createIosTransport(context.config);
  }

  /** Returns null for a device that must get no push. */
  findRecipient(deviceId: string): PushRegistration | null {
    const isAllowlisted = this.autonomy.getPolicy().pushAllowlist.includes(deviceId);
    return isAllowlisted ? this.store.findRegistration(deviceId) : null;
  }

  /** Never rejects. `signal` prevents further attempts, and lets the one in progress finish. */
  async broadcastMessage(message: PushMessage, signal: AbortSignal): Promise<void> {
    const deviceIds = new Set(this.autonomy.getPolicy().pushAllowlist);
    await Promise.all([...deviceIds].map((deviceId) => this.sendWithRetries(deviceId, message, signal)));
  }

  /** Makes one attempt. Rejects with a `DeliveryError`. */
  async sendMessage(deviceId: string, message: PushMessage): Promise<void> {
    const registration = this.findRecipient(deviceId);
    if (!registration) {
      return;
    }
    // AbortSignal.any holds its sources weakly, so an AbortSignal.timeout could be collected before it fires.
    const timeoutController = new AbortController();
    const timer = setTimeout(
      () => timeoutController.abort(new Error(`no response within ${ATTEMPT_TIMEOUT_MS} ms`)),
      ATTEMPT_TIMEOUT_MS,
    );
    const signal = AbortSignal.any([this.shutdownController.signal, timeoutController.signal]);
    try {
      await this.sendToRegistration(registration, message, signal);
    } catch (cause) {
      const error = toDeliveryError(cause);
      this.store.recordDelivery(deviceId, error.message);
      if (error.failure === 'dead_registration') {
        this.store.dropRegistration(deviceId, registration);
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
    this.store.recordDelivery(deviceId, null);
  }

  /** Aborts the attempts in progress. */
  async close(): Promise<void> {
    this.shutdownController.abort();
    await this.iosTransport?.close?.();
  }

  private async sendWithRetries(deviceId: string, message: PushMessage, signal: AbortSignal): Promise<void> {
    for (let retryCount = 0; !signal.aborted; retryCount++) {
      try {
        return await this.sendMessage(deviceId, message);
      } catch (cause) {
        const error = toDeliveryError(cause);
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (error.failure !== 'transient' || delayMs === undefined) {
          return this.context.logger.warn({ deviceId, reason: error.message }, 'Failed to deliver a push');
        }
        await waitForDelay(delayMs, signal);
      }
    }
  }

  private async sendToRegistration(
    registration: PushRegistration,
    message: PushMessage,
    signal: AbortSignal,
  ): Promise<void> {
    const { config, machineId } = this.context;
    const isThirdPartyRelay =
      registration.platform === 'ios' && config.iosPush?.type === 'relay' && !config.iosPush.isOwn;
    const payload = createPushPayload(message, {
      machineId,
      machineName: config.machineName,
      isConfidential: !isThirdPartyRelay,
      knownSecrets: listSecretValues(config.agentEnvironment),
    });

    if (registration.platform === 'android') {
      return sendWebPush(registration, payload, await this.store.getOrCreateVapidKeys(), signal);
    }
    if (!this.iosTransport) {
      throw new DeliveryError('permanent', 'neither PENNANT_APNS_KEY_PATH nor PENNANT_PUSH_RELAY_URL is set');
    }
    return this.iosTransport.sendPush(registration.pushToken, payload, signal);
  }
}
