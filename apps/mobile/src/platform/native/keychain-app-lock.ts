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
/** Earlier Android versions cannot offer biometrics and the passcode in one keystore prompt. */
const MIN_ANDROID_API_LEVEL = 30;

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

async function isAvailable(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return false;
  return isPasscodeAuthAvailable();
}

export const keychainAppLock: AppLock = {
  isAvailable,
  async authenticateUser(promptTitle) {
    // Removing the passcode requires the passcode, and must not lock the owner out of the app.
    if (!(await isAvailable())) return true;
    // The keychain rejects on a cancelled, failed or locked-out prompt. Each leaves the app locked.
    return accessProtectedItem(promptTitle).catch(() => false);
  },
};
