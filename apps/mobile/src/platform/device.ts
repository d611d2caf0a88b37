export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface DeviceInfo {
  /** Stable across launches and app updates. */
  getDeviceId(): string;
  getDeviceName(): string;
  getAppVersion(): string;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

/** Verifies the device owner with biometrics or the device passcode. */
export interface AppLock {
  /** False when the device has no passcode or cannot show the prompt. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or fails the prompt, and to true when the lock is unavailable. */
  authenticateUser(promptTitle: string): Promise<boolean>;
}

/** The `pennant://` links that the system delivers to the app. */
export interface DeepLinks {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface Appearance {
  /** Applies to the system's own views in the app, such as the keyboard, sheets and pickers. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}
