import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { Text } from '../ui/Text';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a tab. */
export function LargeHeader({ title, subtitle, actions }: LargeHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {subtitle ? (
        <Text variant="secondary" color="textTertiary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: SIZES.control,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
