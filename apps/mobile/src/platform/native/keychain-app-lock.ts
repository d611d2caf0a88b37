import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { AppLock } from '../device';

const SERVICE = 'app-lock';

/**
 * The keychain has no prompt of its own, so this accesses an item that requires authentication. The item is
 * created for each prompt because the system invalidates it when the passcode is removed.
 */
async function accessProtectedItem(promptTitle: string): Promise<boolean> {
  const options = {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: promptTitle },
  };
  await resetGenericPassword({ service: SERVICE });
  const writeResult = await setGenericPassword(SERVICE, SERVICE, {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
  // Android prompts on the write, and iOS only on a read.
  if (Platform.OS === 'android') return writeResult !== false;
  return (await getGenericPassword(options)) !== false;
}

export const keychainAppLock: AppLock = {
  isAvailable: isPasscodeAuthAvailable,
  // The keychain rejects on a cancelled, failed or locked-out prompt. Each leaves the app locked.
  authenticateUser: (promptTitle) => accessProtectedItem(promptTitle).catch(() => false),
};
