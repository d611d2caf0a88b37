import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from './Text';

const TRACK_WIDTH = 44;
const FILL_DURATION_MS = 300;
const NEARLY_FULL_PERCENT = 80;

/** `label` is the accessible name, for a bar that measures something other than the context. */
export function ContextBar({ percent, label }: { percent: number; label?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const roundedPercent = Math.round(Math.min(100, Math.max(0, percent)));
  const fillStyle: CSSStyle<ViewStyle> = {
    width: (TRACK_WIDTH * roundedPercent) / 100,
    transitionProperty: 'width',
    transitionDuration: useReducedMotion() ? 0 : FILL_DURATION_MS,
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('contextUsed')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={roundedPercent}
      style={styles.container}
    >
      <View style={styles.track}>
        <Animated.View
          style={[styles.fill, roundedPercent >= NEARLY_FULL_PERCENT && styles.nearlyFull, fillStyle]}
        />
      </View>
      <Text
        variant="secondary"
        color="textTertiary"
        maxFontSizeMultiplier={1.5}
        style={styles.percent}
      >{`${roundedPercent}%`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  track: { width: TRACK_WIDTH, height: 5, backgroundColor: colors.surfaceMuted },
  fill: { height: '100%', backgroundColor: colors.textSecondary },
  nearlyFull: { backgroundColor: colors.danger },
  percent: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
