import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';

const MIN_COLUMN_WIDTH = 340;

/** Two columns where both fit, and `start` above `end` otherwise. For a ScrollScreen with `isWide`. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{start}</View>
      <View style={styles.column}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.section },
  column: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH, maxWidth: '100%', gap: SPACING.section },
});
