import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const BRACKET_LENGTH = 22;
const BRACKET_WIDTH = 3;

interface BracketCardProps extends ViewProps {
  tone: 'warning' | 'danger' | 'success' | 'primary';
}

/** Marks the one thing on a screen that needs attention. */
export function BracketCard({ tone, style, children, ...viewProps }: BracketCardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps}>
      {children}
      {Object.entries(cornerStyles).map(([corner, cornerStyle]) => (
        <View key={corner} style={[styles.bracket, cornerStyle, { borderColor: colors[tone] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  bracket: { position: 'absolute', width: BRACKET_LENGTH, height: BRACKET_LENGTH, pointerEvents: 'none' },
});

const cornerStyles = StyleSheet.create({
  topLeft: { top: 0, left: 0, borderTopWidth: BRACKET_WIDTH, borderLeftWidth: BRACKET_WIDTH },
  topRight: { top: 0, right: 0, borderTopWidth: BRACKET_WIDTH, borderRightWidth: BRACKET_WIDTH },
  bottomLeft: { bottom: 0, left: 0, borderBottomWidth: BRACKET_WIDTH, borderLeftWidth: BRACKET_WIDTH },
  bottomRight: { bottom: 0, right: 0, borderBottomWidth: BRACKET_WIDTH, borderRightWidth: BRACKET_WIDTH },
});
