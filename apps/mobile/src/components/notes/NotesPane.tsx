import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NoteItem } from '../../hooks/use-note-search';
import { SIZES, SPACING } from '../../theme/metrics';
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
import { type NoteBrowser, VIEW_MODES } from './use-note-browser';

interface NotesPaneProps {
  browser: NoteBrowser;
  /** The note that is open beside this pane. */
  selectedKey: string | undefined;
  onOpen: (item: NoteItem) => void;
}

export function NotesPane({ browser, selectedKey, onOpen }: NotesPaneProps) {
  const { t } = useTranslation('notes');
  const { viewMode, setViewMode, text, setText, isSearching, query, items, recentItems } = browser;

  const viewModePicker = (
    <SegmentedControl
      isCompact
      label={t('viewMode.label')}
      options={VIEW_MODES.map((value) => ({ value, label: t(`viewMode.${value}`) }))}
      value={viewMode}
      onChange={setViewMode}
    />
  );
  const emptyState = !isSearching ? (
    <EmptyState artwork="graph" title={t('empty.title')} message={t('empty.message')} />
  ) : (
    <EmptyState artwork="search" title={t('noMatch.title')} message={t('noMatch.message')} />
  );

  return (
    <Screen
      maxWidth={viewMode === 'graph' ? '100%' : SIZES.contentWidth}
      header={<LargeHeader title={t('title')} actions={viewModePicker} />}
    >
      <View style={styles.field}>
        <SearchField label={t('search')} value={text} onChangeText={setText} />
      </View>
      {viewMode === 'graph' && items.length > 0 ? (
        <>
          <UnreachableServersBanner results={query.results} onRetry={query.refetch} style={styles.banner} />
          <NoteGraph matches={items} recentItems={recentItems} openedKey={selectedKey} onOpen={onOpen} />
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
