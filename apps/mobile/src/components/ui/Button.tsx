import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { type ButtonVariant, useButtonVariant } from './button-variants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  disabled?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Paper's Button truncates its label to one line, which fails at large text sizes. This label wraps. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending = false,
  disabled = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { contentColor, containerStyle } = useButtonVariant(variant, disabled && !isPending);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
      style={[containerStyle, styles.button, isCompact && styles.compact, style]}
    >
      {isPending ? <Spinner color={contentColor} /> : icon && <Icon icon={icon} color={contentColor} />}
      <Text variant={isCompact ? 'secondaryStrong' : 'bodyStrong'} color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
