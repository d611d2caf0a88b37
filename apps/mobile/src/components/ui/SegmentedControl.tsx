import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean; isPending?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Sizes each segment by its label, for a control in a header. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const isDisabled = disabled || option.disabled;
        const unselectedColor = isDisabled ? 'textTertiary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-busy={option.isPending}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.segment, !isCompact && styles.equalWidth, isSelected && styles.selected]}
          >
            {option.isPending && <Spinner size={14} />}
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'background' : unselectedColor}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: SIZES.outline,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md + 2,
  },
  equalWidth: { flex: 1, paddingHorizontal: SPACING.xs },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1, textAlign: 'center' },
}));
