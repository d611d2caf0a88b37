import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it reports `aria-busy`. */
export function Spinner({ size = 18, color = 'textSecondary' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors[color]} aria-hidden />;
}
