import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { PennantShape } from '../ui/PennantMark';
import { FLAG_PATTERNS, type SignalFlag } from '../ui/signal-flag';

const { blue, red, yellow, white, ink } = BRAND_COLORS;

const FLAGS: SignalFlag[] = [
  { path: FLAG_PATTERNS.disc, background: yellow, foreground: ink },
  { path: FLAG_PATTERNS.quarters, background: white, foreground: blue },
  { path: FLAG_PATTERNS.diagonal, background: yellow, foreground: red },
];

/** Fills the height that the text and buttons leave. */
export function WelcomeArtwork() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 330"
        preserveAspectRatio="xMidYMax meet"
        style={styles.drawing}
      >
        <Circle cx={318} cy={108} r={104} fill={yellow} />
        <G transform="translate(67 58)">
          <PennantShape />
        </G>
        <Rect x={62} y={54} width={5} height={276} fill={colors.text} />
        {FLAGS.map(({ path, background, foreground }, index) => (
          <G key={path} transform={`translate(${140 + index * 74} 272) scale(2.4)`}>
            <Rect width={24} height={24} fill={background} />
            <Path d={path} fill={foreground} />
            <Rect width={24} height={24} fill="none" stroke={colors.text} strokeWidth={1.1} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 3, minHeight: 150, borderBottomWidth: 3, borderBottomColor: colors.text },
  drawing: { position: 'absolute' },
}));
