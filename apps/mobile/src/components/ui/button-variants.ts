import type { ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { RADIUS, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'plain';

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, VariantColors> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'outline' },
  danger: { content: 'onPrimary', fill: 'danger' },
  text: { content: 'primary' },
  plain: { content: 'text' },
};

function getDisabledColors({ fill, border }: VariantColors): VariantColors {
  if (border) {
    return { content: 'textTertiary', border: 'divider' };
  }
  return { content: 'textTertiary', fill: fill && 'surfaceMuted' };
}

export function useButtonVariant(variant: ButtonVariant, isDisabled: boolean) {
  const { colors } = useTheme();
  const enabledColors = COLORS_BY_VARIANT[variant];
  const { content, fill, border } = isDisabled ? getDisabledColors(enabledColors) : enabledColors;
  const borderColor = border ?? fill;
  const containerStyle: ViewStyle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: fill && colors[fill],
    // Every filled variant has a border, so that buttons side by side have one height.
    ...(borderColor && { borderWidth: SIZES.outline, borderColor: colors[borderColor] }),
  };
  return { contentColor: content, containerStyle };
}
