import type { PushPayload, PushRegistration } from '@pennant/shared';

/** `open` is a tap on the notification, or a button that leads to the request. */
export type PushAction = 'approve' | 'deny' | 'open';

/** The system keeps the app running until the returned promise settles. */
export type PushActionListener = (action: PushAction, payload: PushPayload) => Promise<void>;
export type RegistrationListener = (machineId: string, registration: PushRegistration) => Promise<void>;

export interface RegisterOptions {
  machineId: string;
  vapidPublicKey: string;
  /** Allows Android to ask which distributor to use. False when the user did not start the registration. */
  canPrompt: boolean;
}

export type PushSetupFailure = 'permission_denied' | 'no_distributor' | 'registration_failed';

export class PushSetupError extends Error {
  readonly failure: PushSetupFailure;

  constructor(failure: PushSetupFailure, message: string) {
    super(message);
    this.name = 'PushSetupError';
    this.failure = failure;
  }
}

/** The device's side of push. It registers once per server, because UnifiedPush binds to one VAPID key. */
export interface PushGateway {
  readonly platform: PushRegistration['platform'];

  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if the user has not answered it yet. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;

  /** Returns the current registration when called again. Rejects with a `PushSetupError`. */
  register(options: RegisterOptions): Promise<PushRegistration>;
  unregister(machineId: string): Promise<void>;

  /** Call once, from the entry point: the system may start the app for an action without any UI. */
  onAction(listener: PushActionListener): void;
  /** Call once, from the entry point. Reports a registration that changed without a call of `register`. */
  onRegistrationChange(listener: RegistrationListener): void;

  showNotification(payload: PushPayload): Promise<void>;
  listNotifications(): Promise<PushPayload[]>;
  removeNotification(notificationId: string): Promise<void>;
}
