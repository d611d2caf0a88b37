import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/theme';

/** The background, inside the top and side safe areas. The tab bar, footer or content clears the bottom one. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: colors.background,
      }}
    >
      {children}
    </View>
  );
}
