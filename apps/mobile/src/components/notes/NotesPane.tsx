import { MAX_NOTE_QUERY_LENGTH } from '@pennant/shared';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { type NoteItem, useNoteSearch } from '../../hooks/use-note-search';
import { SPACING } from '../../theme/metrics';
import { LargeHeader } from '../layout/LargeHeader';
import { Screen } from '../layout/Screen';
import { FanOutList } from '../servers/FanOutList';
import { UnreachableServersBanner } from '../servers/UnreachableServersBanner';
import { EmptyState } from '../ui/EmptyState';
import { ListCell } from '../ui/ListCell';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NoteGraph } from './NoteGraph';
import { NoteSummary } from './NoteSummary';

const VIEW_MODES = ['list', 'graph'] as const;

interface NotesPaneProps {
  selectedKey: string | undefined;
  onOpen: (item: NoteItem) => void;
}

export function NotesPane({ selectedKey, onOpen }: NotesPaneProps) {
  const { t } = useTranslation('notes');
  const isFocused = useIsFocused();
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim().slice(0, MAX_NOTE_QUERY_LENGTH));
  // A tab stays mounted, so enabling the queries on focus is what refetches them on each visit.
  const { query, items } = useNoteSearch(searchText, { enabled: isFocused });
  const recentNotes = useNoteSearch('', { enabled: isFocused && viewMode === 'graph' });

  const viewModePicker = (
    <SegmentedControl
      isCompact
      label={t('viewMode.label')}
      options={VIEW_MODES.map((value) => ({ value, label: t(`viewMode.${value}`) }))}
      value={viewMode}
      onChange={setViewMode}
    />
  );
  const emptyState =
    searchText === '' ? (
      <EmptyState artwork="graph" title={t('empty.title')} message={t('empty.message')} />
    ) : (
      <EmptyState artwork="search" title={t('noMatch.title')} message={t('noMatch.message')} />
    );

  return (
    <Screen header={<LargeHeader title={t('title')} actions={viewModePicker} />}>
      <View style={styles.field}>
        <SearchField label={t('search')} value={text} onChangeText={setText} />
      </View>
      {viewMode === 'graph' && items.length > 0 ? (
        <>
          <UnreachableServersBanner results={query.results} onRetry={query.refetch} style={styles.banner} />
          <NoteGraph matches={items} recentItems={recentNotes.items} onOpen={onOpen} />
        </>
      ) : (
        <FanOutList
          query={query}
          items={items}
          emptyState={emptyState}
          renderItem={({ item, index }) => (
            <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
              <NoteSummary item={item} isSelected={item.key === selectedKey} onOpen={onOpen} />
            </ListCell>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
