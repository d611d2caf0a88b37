import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Section } from './Section';
import { type SelectOption, SelectSheet } from './SelectSheet';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const EN_SPACE = '\u2002';

interface SelectFieldProps<Value extends string> {
  label: string;
  placeholder: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  isLoading?: boolean;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  label,
  placeholder,
  icon,
  hint,
  error,
  isLoading = false,
  disabled = false,
  ...selectProps
}: SelectFieldProps<Value>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selectProps.options.find((option) => option.value === selectProps.value);
  const isDisabled = disabled || selectProps.options.length === 0;

  return (
    <>
      <Section label={label} hint={hint} error={error}>
        <Touchable
          aria-label={`${label}: ${selectedOption?.label ?? placeholder}`}
          aria-expanded={isOpen}
          aria-busy={isLoading}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          style={[styles.field, isDisabled && styles.disabled, Boolean(error) && styles.invalid]}
        >
          {selectedOption?.leading ?? (icon && <Icon icon={icon} />)}
          {selectedOption ? (
            <Text variant="bodyStrong" numberOfLines={1} style={styles.value}>
              {selectedOption.label}
              <Text
                variant="secondary"
                color="textTertiary"
              >{`${EN_SPACE}${selectedOption.detail ?? ''}`}</Text>
            </Text>
          ) : (
            <Text color="textTertiary" numberOfLines={1} style={styles.value}>
              {placeholder}
            </Text>
          )}
          {isLoading ? <Spinner /> : <Icon icon={ChevronDown} color={isDisabled ? 'textTertiary' : 'text'} />}
        </Touchable>
      </Section>
      <SelectSheet {...selectProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    borderWidth: SIZES.outline,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.divider },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
