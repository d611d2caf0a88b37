import { createContext, useContext } from 'react';

import type { Appearance, AppLock, Clipboard, DeepLinks, DeviceInfo, Haptics } from './device';
import type { NetworkFailureClassifier } from './network-failure';
import type { DateTimePicker, ImagePicker } from './pickers';
import type { PushGateway } from './push-gateway';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface PlatformAdapters {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  clipboard: Clipboard;
  deepLinks: DeepLinks;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  appearance: Appearance;
  appLock: AppLock;
  pushGateway: PushGateway;
  imagePicker: ImagePicker;
  DateTimePicker: DateTimePicker;
  classifyNetworkFailure: NetworkFailureClassifier;
}

export const PlatformAdaptersContext = createContext<PlatformAdapters | null>(null);

export function usePlatformAdapters(): PlatformAdapters {
  const platformAdapters = useContext(PlatformAdaptersContext);
  if (!platformAdapters) throw new Error('usePlatformAdapters requires a PlatformAdaptersContext provider');
  return platformAdapters;
}
