import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { type TextVariant, TYPOGRAPHY } from '../../theme/typography';

/** Large titles scale less than body text, as the system's own do. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  screenTitle: 1.3,
  headline: 1.5,
  title: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
