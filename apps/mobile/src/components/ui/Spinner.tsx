import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const ROTATION_DURATION_MS = 900;

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it reports `aria-busy`. It stands still under reduced motion. */
export function Spinner({ size = 18, color = 'textSecondary' }: SpinnerProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View aria-hidden style={!isMotionReduced && animations.rotation}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={colors[color]}
        strokeWidth={3.5}
      >
        <Circle cx={12} cy={12} r={10} strokeOpacity={0.25} />
        <Path d="M12 2a10 10 0 0 1 10 10" />
      </Svg>
    </Animated.View>
  );
}

const animations = css.create({
  rotation: {
    animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
    animationDuration: ROTATION_DURATION_MS,
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  },
});
