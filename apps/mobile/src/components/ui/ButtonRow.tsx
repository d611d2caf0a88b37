import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/use-is-large-text';
import { SPACING } from '../../theme/metrics';

/** Buttons of equal width side by side, stacked at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (button) => button && <View style={!isLargeText && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
