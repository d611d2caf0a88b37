import type { PlatformAdapters } from '../../../src/platform/platform-adapters';
import { createFakeAdapters } from '../../fakes/create-fake-adapters';
import { createFakeDeepLinks } from '../../fakes/fake-deep-links';
import { createFakeSecureStorage } from '../../fakes/fake-storage';
import { browserImagePicker } from './browser-image-picker';
import { createBrowserStorage } from './browser-storage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

export function createBrowserAdapters() {
  const fakeAdapters = createFakeAdapters();
  return {
    ...fakeAdapters,
    secureStorage: createFakeSecureStorage(createBrowserStorage('secure')),
    keyValueStorage: createBrowserStorage('key-value'),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => void navigator.clipboard.writeText(text),
    },
    deepLinks: createFakeDeepLinks(new URLSearchParams(location.search).get('deepLink')),
    deviceInfo: { ...fakeAdapters.deviceInfo, getDeviceName: () => 'Browser preview' },
    appearance: {
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme = colorScheme === 'system' ? '' : colorScheme;
      },
    },
    appLock: { isAvailable: async () => true, authenticateUser: async (promptTitle) => confirm(promptTitle) },
    imagePicker: browserImagePicker,
    DateTimePicker: BrowserDateTimePicker,
    // A browser hides the cause of a network failure. On loopback it is a closed port.
    classifyNetworkFailure: () => 'refused',
  } satisfies PlatformAdapters;
}
