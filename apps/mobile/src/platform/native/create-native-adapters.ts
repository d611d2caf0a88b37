import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, NativeModules, Platform } from 'react-native';
import { getDeviceNameSync, getUniqueIdSync, getVersion } from 'react-native-device-info';

import type { PlatformAdapters } from '../platform-adapters';
import { classifyNetworkFailure } from './classify-network-failure';
import { keychainAppLock } from './keychain-app-lock';
import { keychainSecureStorage } from './keychain-secure-storage';
import { linkingDeepLinks } from './linking-deep-links';
import { createMmkvKeyValueStorage } from './mmkv-key-value-storage';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { photoLibraryImagePicker } from './photo-library-image-picker';
import { pulsarHaptics } from './pulsar-haptics';
import { createApnsGateway } from './push/apns-gateway';
import { createUnifiedPushGateway } from './push/unified-push-gateway';

export function createNativeAdapters(): PlatformAdapters {
  return {
    secureStorage: keychainSecureStorage,
    keyValueStorage: createMmkvKeyValueStorage(),
    clipboard: { getText: () => Clipboard.getString(), setText: (text) => Clipboard.setString(text) },
    deepLinks: linkingDeepLinks,
    deviceInfo: { getDeviceId: getUniqueIdSync, getDeviceName: getDeviceNameSync, getAppVersion: getVersion },
    haptics: pulsarHaptics,
    appearance: {
      setColorScheme: (colorScheme) =>
        Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
    },
    appLock: keychainAppLock,
    pushGateway:
      Platform.OS === 'ios'
        ? createApnsGateway(NativeModules.ApnsModule)
        : createUnifiedPushGateway(NativeModules.UnifiedPushModule),
    imagePicker: photoLibraryImagePicker,
    DateTimePicker: NativeDateTimePicker,
    classifyNetworkFailure,
  };
}
