import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, SIZES } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 46;
const THUMB_SIZE = 20;
const THUMB_INSET = 4;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'titleVariant' | 'subtitle' | 'icon' | 'isPending' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch is only drawn. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack, rowProps.disabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET - SIZES.outline,
    borderWidth: SIZES.outline,
    borderColor: colors.textTertiary,
    marginVertical: -THUMB_INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textTertiary,
  },
  checkedThumb: { backgroundColor: colors.surface },
}));
