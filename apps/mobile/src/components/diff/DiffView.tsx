import type { FileDiff } from '@pennant/shared';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { buildDiffRows, getGutterDigitCount } from './diff-rows';
import { DiffLine } from './DiffLine';
import { DiffNotice } from './DiffNotice';
import { revealHiddenCharacters } from './hidden-characters';
import { LineCounts } from './LineCounts';

const INITIAL_ROW_COUNT = 80;
const ROW_PAGE_SIZE = 200;

/** A diff inside another scrolling view. It is not virtualized, so a long one is shown page by page. */
export function DiffView({ diff }: { diff: FileDiff }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const rows = useMemo(() => buildDiffRows(diff), [diff]);
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const gutterDigitCount = getGutterDigitCount(diff);

  return (
    <View style={styles.lines}>
      {rows.slice(0, visibleRowCount).map((row, index) => (
        <DiffLine key={index} row={row} path={diff.path} gutterDigitCount={gutterDigitCount} />
      ))}
      {rows.length > visibleRowCount ? (
        <Button
          isCompact
          variant="text"
          label={t('diff.showMoreLines', { count: rows.length - visibleRowCount })}
          onPress={() => setVisibleRowCount(visibleRowCount + ROW_PAGE_SIZE)}
        />
      ) : (
        <DiffNotice diff={diff} />
      )}
    </View>
  );
}

export function DiffHeader({ diff }: { diff: FileDiff }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="codeStrong" style={styles.path}>
        {revealHiddenCharacters(diff.path)}
      </Text>
      <LineCounts added={diff.added} removed={diff.removed} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lines: { paddingVertical: SPACING.xs, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
  path: { flex: 1 },
}));
