import type { RunResult } from '@pennant/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFileDiffs } from '../../hooks/use-file-diffs';
import { useIsWideLayout } from '../../hooks/use-is-wide-layout';
import { SPACING } from '../../theme/metrics';
import { useHeaderDivider } from '../layout/use-header-divider';
import { SectionLabel } from '../ui/SectionLabel';
import { FileListRowView } from './FileListRowView';
import { FindingList, SkippedRequestList } from './FindingList';
import { buildFileListRows, type FileListRow } from './result-rows';
import { ResultSummary } from './ResultSummary';

const MAX_INITIAL_LINE_COUNT = 30;

interface ResultListProps {
  serverId: string;
  result: RunResult;
  banners: ReactNode;
}

/** A short first diff opens by itself where it pushes no other file out of view. */
function listInitiallyExpandedPaths({ files }: RunResult, isWideLayout: boolean): string[] {
  const [file] = files;
  const isShort = file && !file.isBinary && file.added + file.removed <= MAX_INITIAL_LINE_COUNT;
  return isShort && (isWideLayout || files.length === 1) ? [file.path] : [];
}

export function ResultList({ serverId, result, banners }: ResultListProps) {
  const { t } = useTranslation('result');
  const isWideLayout = useIsWideLayout();
  const listRef = useRef<FlashListRef<FileListRow>>(null);
  const [expandedPaths, setExpandedPaths] = useState(() => listInitiallyExpandedPaths(result, isWideLayout));
  const { headerDivider, handleScroll } = useHeaderDivider();
  const rows = buildFileListRows(result.files, useFileDiffs(serverId, result.sessionId, expandedPaths));
  const fileRowIndexes = rows.flatMap((row, index) => (row.type === 'file' ? [index] : []));

  const toggleFile = useCallback((path: string) => {
    setExpandedPaths((paths) =>
      paths.includes(path) ? paths.filter((expandedPath) => expandedPath !== path) : [...paths, path],
    );
  }, []);

  async function scrollToFile(path: string, animated: boolean) {
    const index = rows.findIndex((row) => row.type === 'file' && row.file.path === path);
    await listRef.current?.scrollToIndex({ index, animated });
  }

  function openFile(path: string) {
    if (!expandedPaths.includes(path)) {
      toggleFile(path);
    }
    void scrollToFile(path, true);
  }

  /** Collapsing from deep inside a diff would otherwise leave the list at an unrelated file. */
  function toggleStickyFile(path: string) {
    void scrollToFile(path, false).then(() => toggleFile(path));
  }

  const summary = (
    <>
      {banners}
      <ResultSummary result={result} />
      <FindingList result={result} onOpenFile={openFile} />
      <SkippedRequestList requests={result.skippedRequests} />
    </>
  );
  const hasTwoColumns = isWideLayout && rows.length > 0;

  return (
    <View style={styles.columns}>
      {hasTwoColumns && (
        <ScrollView style={styles.summaryColumn} contentContainerStyle={styles.header}>
          {summary}
        </ScrollView>
      )}
      <View style={styles.column}>
        {headerDivider}
        <FlashList
          onScroll={handleScroll}
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          stickyHeaderIndices={expandedPaths.length > 0 ? fileRowIndexes : undefined}
          renderItem={({ item, index, target }) => (
            <FileListRowView
              row={item}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
              onToggle={target === 'StickyHeader' ? toggleStickyFile : toggleFile}
            />
          )}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {!hasTwoColumns && summary}
              {rows.length > 0 && <SectionLabel>{t('files')}</SectionLabel>}
            </View>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  summaryColumn: { flexGrow: 0, width: '40%' },
  column: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: SPACING.lg },
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
