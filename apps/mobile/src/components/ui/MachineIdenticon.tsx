import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { getSignalFlag } from './signal-flag';

interface MachineIdenticonProps {
  machineId: string;
  size?: number;
  isOffline?: boolean;
}

const SVG_STYLE = { flexShrink: 0 };

export function MachineIdenticon({ machineId, size = 22, isOffline = false }: MachineIdenticonProps) {
  const { colors } = useTheme();
  const flag = getSignalFlag(machineId);
  return (
    <Svg width={size} height={size} viewBox="-1 -1 26 26" style={SVG_STYLE} aria-hidden>
      <Rect width={24} height={24} fill={isOffline ? colors.surfaceMuted : flag.background} />
      <Path d={flag.path} fill={isOffline ? colors.textTertiary : flag.foreground} />
      <Rect
        width={24}
        height={24}
        rx={1.5}
        fill="none"
        stroke={isOffline ? colors.textTertiary : colors.outline}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
