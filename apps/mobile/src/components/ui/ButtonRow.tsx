import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsLargeText } from '../../hooks/use-is-large-text';
import { SPACING } from '../../theme/metrics';

/** Buttons of equal width and height side by side, stacked at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (button) =>
          isValidElement<ViewProps>(button) &&
          cloneElement(button, { style: [!isLargeText && styles.cell, button.props.style] }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: SPACING.sm },
});
