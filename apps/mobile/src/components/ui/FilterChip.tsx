import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Adds a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
}

/** A 32-point pill inside a full-size touch target. */
export function FilterChip({ label, isSelected, onPress, hasMenu = false }: FilterChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, isSelected && styles.selected, pressed && styles.pressed]}>
          <Text variant="secondaryMedium" color={contentColor} numberOfLines={1}>
            {label}
          </Text>
          {hasMenu && <Icon icon={ChevronDown} size={14} color={contentColor} />}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: 11,
    borderWidth: SIZES.hairline,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  pressed: { opacity: 0.6 },
}));
