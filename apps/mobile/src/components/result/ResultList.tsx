import type { RunResult } from '@pennant/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileDiffs } from '../../hooks/use-file-diffs';
import { SIZES, SPACING } from '../../theme/metrics';
import { SectionLabel } from '../ui/SectionLabel';
import { FileListRowView } from './FileListRowView';
import { FindingList, SkippedRequestList } from './FindingList';
import { buildFileListRows, type FileListRow } from './result-rows';
import { ResultSummary } from './ResultSummary';

interface ResultListProps {
  serverId: string;
  result: RunResult;
  banners: ReactNode;
}

export function ResultList({ serverId, result, banners }: ResultListProps) {
  const { t } = useTranslation('result');
  const listRef = useRef<FlashListRef<FileListRow>>(null);
  const [expandedPaths, setExpandedPaths] = useState<string[]>([]);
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

  return (
    <View style={styles.column}>
      <FlashList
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
            {banners}
            <ResultSummary result={result} />
            <FindingList result={result} onOpenFile={openFile} />
            <SkippedRequestList requests={result.skippedRequests} />
            {rows.length > 0 && <SectionLabel>{t('files')}</SectionLabel>}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentWidth, overflow: 'hidden' },
  content: { paddingBottom: SPACING.lg },
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
