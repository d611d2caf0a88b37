import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { CopyButton } from './CopyButton';
import { Text } from './Text';

interface CodeBlockProps {
  /** A string, or nested `<Text variant="code">` spans. Long lines wrap, so that nothing is out of view. */
  children: ReactNode;
  /** Adds a button that copies this text. */
  copyText?: string;
  copyLabel?: string;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function CodeBlock({ children, copyText, copyLabel, numberOfLines, style }: CodeBlockProps) {
  const styles = useStyles();
  return (
    <View style={[styles.block, style]}>
      <Text selectable variant="code" color="codeText" numberOfLines={numberOfLines} style={styles.code}>
        {children}
      </Text>
      {copyText !== undefined && <CopyButton text={copyText} label={copyLabel} color="codeText" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.control,
    backgroundColor: colors.codeBackground,
  },
  code: { flex: 1, margin: SPACING.md },
}));
