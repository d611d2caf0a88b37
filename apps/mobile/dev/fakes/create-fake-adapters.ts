import packageJson from '../../package.json';
import type { Clipboard, HapticFeedback } from '../../src/platform/device';
import { classifyNetworkFailure } from '../../src/platform/native/classify-network-failure';
import type { PlatformAdapters } from '../../src/platform/platform-adapters';
import { createFakeDeepLinks } from './fake-deep-links';
import { FakePushGateway } from './fake-push-gateway';
import { createFakeSecureStorage, createInMemoryKeyValueStorage } from './fake-storage';
import { FakeDateTimePicker } from './FakeDateTimePicker';

function createInMemoryClipboard(): Clipboard {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    setText: (text) => {
      clipboardText = text;
    },
  };
}

/** In-memory adapters. Mounting the app again with the same adapters simulates a cold start. */
export function createFakeAdapters() {
  const playedFeedback: HapticFeedback[] = [];
  return {
    secureStorage: createFakeSecureStorage(createInMemoryKeyValueStorage()),
    keyValueStorage: createInMemoryKeyValueStorage(),
    clipboard: createInMemoryClipboard(),
    deepLinks: createFakeDeepLinks(),
    deviceInfo: {
      getDeviceId: () => 'test-device',
      getDeviceName: () => 'Test phone',
      getAppVersion: () => packageJson.version,
    },
    haptics: { playedFeedback, playFeedback: (feedback) => void playedFeedback.push(feedback) },
    appearance: { setColorScheme: () => undefined },
    appLock: { isAvailable: async () => true, authenticateUser: async () => true },
    pushGateway: new FakePushGateway(),
    imagePicker: { pickImages: async () => [] },
    DateTimePicker: FakeDateTimePicker,
    classifyNetworkFailure,
  } satisfies PlatformAdapters & { haptics: { playedFeedback: HapticFeedback[] } };
}
