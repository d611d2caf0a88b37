import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../../theme/theme';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'disabled' | `on${string}`> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to the border radius. */
export function Touchable({ onPress, children, ...pressableProps }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
