import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

const ICON_STYLE = { flexShrink: 0 };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: LucideComponent, size = 18, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <LucideComponent size={size} color={colors[color]} style={ICON_STYLE} aria-hidden />;
}
