import type { PushPayload, PushRegistration } from '@pennant/shared';

import {
  type PushAction,
  type PushActionListener,
  type PushGateway,
  PushSetupError,
  type PushSetupFailure,
  type RegisterOptions,
  type RegistrationListener,
} from '../../src/platform/push-gateway';

/** Records registrations and notifications, and lets its caller play the system and the user. */
export class FakePushGateway implements PushGateway {
  registration: PushRegistration = { platform: 'ios', pushToken: 'ab'.repeat(32) };
  isPermitted = false;
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  registrationFailure: PushSetupFailure | null = null;
  systemSettingsOpenCount = 0;
  readonly registeredMachineIds = new Set<string>();
  notifications: PushPayload[] = [];
  private actionListener: PushActionListener | undefined;
  private registrationListener: RegistrationListener | undefined;

  get platform() {
    return this.registration.platform;
  }

  async hasPermission() {
    return this.isPermitted;
  }

  async requestPermission() {
    this.isPermitted ||= this.grantsPermission;
    return this.isPermitted;
  }

  async openSystemSettings() {
    this.systemSettingsOpenCount += 1;
  }

  async register({ machineId }: RegisterOptions) {
    if (this.registrationFailure) {
      throw new PushSetupError(
        this.registrationFailure,
        `registrationFailure is ${this.registrationFailure}`,
      );
    }
    this.registeredMachineIds.add(machineId);
    return this.registration;
  }

  async unregister(machineId: string) {
    this.registeredMachineIds.delete(machineId);
  }

  onAction(listener: PushActionListener) {
    this.actionListener = listener;
  }

  onRegistrationChange(listener: RegistrationListener) {
    this.registrationListener = listener;
  }

  async showNotification(payload: PushPayload) {
    await this.removeNotification(payload.notificationId);
    this.notifications = [...this.notifications, payload];
  }

  async listNotifications() {
    return this.notifications;
  }

  async removeNotification(notificationId: string) {
    this.notifications = this.notifications.filter((payload) => payload.notificationId !== notificationId);
  }

  /** Delivers a push from a server. */
  emitPush(payload: PushPayload): Promise<void> {
    return payload.type === 'removal'
      ? this.removeNotification(payload.notificationId)
      : this.showNotification(payload);
  }

  /** Presses the notification or one of its buttons. Resolves once the app has handled the press. */
  async pressNotification(action: PushAction, payload: PushPayload): Promise<void> {
    await this.removeNotification(payload.notificationId);
    await this.actionListener?.(action, payload);
  }

  async changeRegistration(machineId: string, registration: PushRegistration): Promise<void> {
    this.registration = registration;
    await this.registrationListener?.(machineId, registration);
  }
}
