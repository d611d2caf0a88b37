import { Platform } from 'react-native';
import { getGenericPassword, isPasscodeAuthAvailable, setGenericPassword } from 'react-native-keychain';

import { keychainAppLock } from './keychain-app-lock';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const promptingCall = Platform.OS === 'android' ? setGenericPassword : getGenericPassword;

beforeEach(() => {
  isPasscodeAuthAvailable.mockResolvedValue(true);
  setGenericPassword.mockResolvedValue({ service: 'app-lock' });
  getGenericPassword.mockResolvedValue({ password: 'app-lock' });
});

test('returns true when the prompt succeeds', async () => {
  expect(await keychainAppLock.authenticateUser('Unlock')).toBe(true);
});

test('returns false when the prompt is cancelled', async () => {
  promptingCall.mockRejectedValue(new Error('E_AUTH_CANCELED'));

  expect(await keychainAppLock.authenticateUser('Unlock')).toBe(false);
});

test('returns false when the keychain has no protected item', async () => {
  promptingCall.mockResolvedValue(false);

  expect(await keychainAppLock.authenticateUser('Unlock')).toBe(false);
});

test('returns true without a prompt after the passcode was removed', async () => {
  isPasscodeAuthAvailable.mockResolvedValue(false);
  promptingCall.mockRejectedValue(new Error('E_PASSCODE_NOT_SET'));

  expect(await keychainAppLock.authenticateUser('Unlock')).toBe(true);
});
