import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NoteItem } from '../../hooks/use-note-search';
import { formatTimeAgo } from '../../locales/format';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function HighlightedSnippet({ snippet, highlights }: Pick<NoteItem, 'snippet' | 'highlights'>) {
  const { colors } = useTheme();
  let offset = 0;
  const spans = highlights.flatMap(({ start, end }) => {
    const precedingText = snippet.slice(offset, start);
    const matchedText = snippet.slice(Math.max(start, offset), end);
    offset = Math.max(offset, end);
    return [
      precedingText,
      <Text key={`${start}-${end}`} style={{ backgroundColor: colors.warningMuted }}>
        {matchedText}
      </Text>,
    ];
  });
  return (
    <Text color="textSecondary" numberOfLines={2} style={styles.snippet}>
      {spans}
      {snippet.slice(offset)}
    </Text>
  );
}

interface NoteSummaryProps {
  item: NoteItem;
  isSelected?: boolean;
  onOpen: (item: NoteItem) => void;
}

/** A search result, in the list and under the graph. */
export function NoteSummary({ item, isSelected = false, onOpen }: NoteSummaryProps) {
  const { t } = useTranslation('notes');
  const { colors } = useTheme();
  const age =
    item.storedAt === undefined
      ? formatTimeAgo(item.updatedAt)
      : t('storedAt', { time: formatTimeAgo(item.storedAt) });
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onOpen(item)}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryMuted }]}
    >
      <Text variant="title" numberOfLines={2}>
        {item.title}
      </Text>
      <Text variant="secondary" color="textTertiary" numberOfLines={2}>
        {[item.project, item.server.name, age].join(' · ')}
      </Text>
      <HighlightedSnippet snippet={item.snippet} highlights={item.highlights} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  snippet: { marginTop: SPACING.xs },
});
