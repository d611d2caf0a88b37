import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

/** The flag alone, 196 by 104 with its hoist at the origin, for use inside an Svg. */
export function PennantShape() {
  return (
    <>
      <Path d="M0 0l196 52L0 104Z" fill={BRAND_COLORS.red} />
      <Path d="M0 0l66 17.5v69L0 104Z" fill={BRAND_COLORS.blue} />
      <Circle cx={32} cy={52} r={17} fill={BRAND_COLORS.white} />
    </>
  );
}

export function PennantMark({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={height * 1.3} height={height} viewBox="-12 -6 208 160" aria-hidden>
      <PennantShape />
      <Rect x={-12} y={-6} width={12} height={160} fill={colors.text} />
    </Svg>
  );
}
