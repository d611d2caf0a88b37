import type { PushMessage } from './push-message';
import type { PushSender } from './push-sender';
import { waitForDelay } from './wait-for-delay';

interface Delivery {
  controller: AbortController;
  /** Resolves with false when the message was cancelled during its delay. */
  wasSent: Promise<boolean>;
}

/** Keeps at most one delivery in progress for each notification, so that a removal never overtakes it. */
export class PushQueue {
  private readonly deliveries = new Map<string, Delivery>();

  constructor(private readonly sender: Pick<PushSender, 'broadcastMessage'>) {}

  /** Supersedes an undelivered message with the same `notificationId`. */
  enqueueMessage(message: PushMessage, delayMs = 0): void {
    const { notificationId } = message;
    const previousDelivery = this.deliveries.get(notificationId);
    previousDelivery?.controller.abort();

    const controller = new AbortController();
    const wasSent = this.deliverMessage(message, delayMs, previousDelivery, controller.signal);
    this.deliveries.set(notificationId, { controller, wasSent });
    void wasSent.then(() => {
      if (this.deliveries.get(notificationId)?.controller === controller) {
        this.deliveries.delete(notificationId);
      }
    });
  }

  cancelMessage(notificationId: string): void {
    this.deliveries.get(notificationId)?.controller.abort();
  }

  cancelAllMessages(): void {
    this.deliveries.forEach(({ controller }) => controller.abort());
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all([...this.deliveries.values()].map(({ wasSent }) => wasSent));
  }

  private async deliverMessage(
    message: PushMessage,
    delayMs: number,
    previousDelivery: Delivery | undefined,
    signal: AbortSignal,
  ): Promise<boolean> {
    const wasPreviousSent = await previousDelivery?.wasSent;
    if (delayMs > 0) {
      await waitForDelay(delayMs, signal);
    }
    const isNothingToRemove = message.type === 'removal' && wasPreviousSent === false;
    if (signal.aborted || isNothingToRemove) {
      return false;
    }
    await this.sender.broadcastMessage(message, signal);
    return true;
  }
}
