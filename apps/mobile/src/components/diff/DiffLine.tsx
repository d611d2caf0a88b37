import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { TYPOGRAPHY } from '../../theme/typography';
import { Text } from '../ui/Text';
import type { DiffRow } from './diff-rows';
import { revealHiddenCharacters } from './hidden-characters';
import { tokenizeLine, type SyntaxRole } from './syntax-tokens';

const LINE_PAGE_LENGTH = 1000;
/** The advance of a Geist Mono glyph is 0.6 em. */
const CHARACTER_WIDTH = TYPOGRAPHY.code.fontSize * 0.6;

const COLOR_BY_ROLE: Record<SyntaxRole, ColorName> = {
  plain: 'text',
  keyword: 'syntaxKeyword',
  string: 'syntaxString',
  literal: 'syntaxNumber',
  comment: 'syntaxComment',
};

const MARKERS = {
  added: { symbol: '+', color: 'success' },
  removed: { symbol: '−', color: 'danger' },
  context: { symbol: ' ', color: 'text' },
} as const;

interface DiffLineProps {
  row: DiffRow;
  path: string;
  gutterDigitCount: number;
}

export const DiffLine = memo(function DiffLine({ row, path, gutterDigitCount }: DiffLineProps) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const characterWidth = CHARACTER_WIDTH * useWindowDimensions().fontScale;
  const [visibleLength, setVisibleLength] = useState(LINE_PAGE_LENGTH);

  if (row.type === 'separator') {
    return (
      <Text aria-hidden variant="code" color="textTertiary" style={styles.separator}>
        ···
      </Text>
    );
  }

  const text = revealHiddenCharacters(row.text.slice(0, visibleLength));
  const marker = MARKERS[row.type];
  const isShortened = row.text.length > visibleLength;
  const showMoreCharacters = () => setVisibleLength(visibleLength * 4);
  return (
    <View
      accessible
      aria-label={t(`diff.${row.type}`, { lineNumber: row.lineNumber, text })}
      // A screen reader cannot focus the button inside an `accessible` view.
      accessibilityActions={
        isShortened ? [{ name: 'expand', label: t('diff.showMoreCharacters') }] : undefined
      }
      onAccessibilityAction={showMoreCharacters}
      style={[styles.line, styles[row.type]]}
    >
      <Text
        variant="code"
        color="textSecondary"
        style={[styles.lineNumber, { minWidth: gutterDigitCount * characterWidth }]}
      >
        {row.lineNumber}
      </Text>
      <Text variant="code" color={marker.color} style={{ minWidth: characterWidth }}>
        {marker.symbol}
      </Text>
      <Text variant="code" style={styles.code}>
        {tokenizeLine(text.replace(/\t/g, '    '), path).map((token, index) => (
          <Text key={index} variant="code" color={COLOR_BY_ROLE[token.role]}>
            {token.text}
          </Text>
        ))}
        {isShortened && (
          <Text role="button" variant="codeStrong" color="primary" onPress={showMoreCharacters}>
            {t('diff.showMoreCharacters')}
          </Text>
        )}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  added: { backgroundColor: colors.diffAdded },
  removed: { backgroundColor: colors.diffRemoved },
  context: { backgroundColor: colors.surface },
  separator: { paddingHorizontal: SPACING.sm, backgroundColor: colors.surfaceMuted },
  lineNumber: { textAlign: 'right' },
  code: { flex: 1 },
}));
