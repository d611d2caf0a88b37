import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/use-is-large-text';
import { SIZES, SPACING } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** Shown at the end of the row, or below the title where it does not fit. */
  value?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isPending?: boolean;
  disabled?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isPending = false,
  disabled = false,
  role = 'button',
  isChecked,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = disabled ? 'textTertiary' : enabledColor;
  const valueElement = typeof value === 'string' ? <Text color="textTertiary">{value}</Text> : value;

  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={color} />)}
      <View style={styles.body}>
        <View style={[styles.text, isLargeText && styles.fullWidth]}>
          <Text variant={isDestructive ? 'bodyStrong' : titleVariant} color={color}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textTertiary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {valueElement}
      </View>
      {isPending && <Spinner />}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={16} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  fullWidth: { flexBasis: '100%' },
});
