import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { formatCount } from '../../locales/format';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { FONTS, TYPOGRAPHY } from '../../theme/typography';
import { CODE_INPUT_PROPS } from './code-input-props';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Section } from './Section';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut silently. */
  characterLimit?: number;
  /** Monospace, with no autocorrect, capitalization or smart punctuation. */
  isCode?: boolean;
  isSecret?: boolean;
  icon?: LucideIcon;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit,
  isCode = false,
  isSecret = false,
  icon,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = inputProps.value.length;

  return (
    <Section label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <View style={styles.row}>
          {icon && <Icon icon={icon} />}
          {prefix ? <Text color="textTertiary">{prefix}</Text> : null}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.textTertiary}
            cursorColor={colors.primary}
            keyboardAppearance={scheme}
            {...((isCode || isSecret) && CODE_INPUT_PROPS)}
            // Android's visible-password input type would override `secureTextEntry`.
            {...(isSecret && { secureTextEntry: !isRevealed, keyboardType: 'default' })}
            {...inputProps}
            style={[styles.input, isCode && styles.code, inputProps.multiline && styles.multiline, style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {isSecret && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              iconSize={18}
              label={t(isRevealed ? 'hideSecret' : 'showSecret', { label })}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
          {trailing}
        </View>
        {characterLimit !== undefined && (
          <Text
            variant="secondary"
            color={characterCount > characterLimit ? 'danger' : 'textTertiary'}
            style={styles.counter}
          >
            {`${formatCount(characterCount)} / ${formatCount(characterLimit)}`}
          </Text>
        )}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: SIZES.outline,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { fontFamily: FONTS.mono, fontSize: 14 },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingTop: SPACING.md,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end', paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));
