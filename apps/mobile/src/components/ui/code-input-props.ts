import { Platform, type TextInputProps } from 'react-native';

/**
 * Makes the keyboard enter exactly what is typed. `autoCorrect` alone is not enough: iOS turns off smart
 * quotes and dashes only for the ASCII keyboard, and some Android keyboards suggest unless the input type
 * is a visible password.
 */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  keyboardType: Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const),
} satisfies TextInputProps;
