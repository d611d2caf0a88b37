import { ACTIVE_SESSION_STATUSES, type Session, type TranscriptEvent } from '@pennant/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Transcript } from '../../hooks/use-transcript';
import { getErrorMessage } from '../../services/error-message';
import { getLastSeq } from '../../services/transcript-sync';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { findLastInterruptionSeq } from './tool-status';
import { ToolActivityContext, TranscriptContext } from './transcript-context';
import { createRowBuilder, type TranscriptRow } from './transcript-rows';
import { TranscriptFooter } from './TranscriptFooter';
import { TranscriptRowView } from './TranscriptRowView';
import { useFollowOutput } from './use-follow-output';

export interface TranscriptListHandle {
  jumpToEnd: () => void;
}

interface TranscriptListProps {
  serverId: string;
  session: Session;
  events: TranscriptEvent[];
  transcript: Transcript;
  ref: Ref<TranscriptListHandle>;
}

function renderRow({ item }: { item: TranscriptRow }) {
  return (
    <View style={[styles.row, (item.type === 'user' || item.type === 'assistant') && styles.messageRow]}>
      {/* The key keeps a recycled cell from showing another row's loaded text or expansion. */}
      <TranscriptRowView key={item.key} row={item} />
    </View>
  );
}

const getRowKey = (row: TranscriptRow) => row.key;
const getRowType = (row: TranscriptRow) => row.type;

function OlderEventsHeader({ transcript }: { transcript: Transcript }) {
  const { t } = useTranslation('transcript');
  const { hasOlderEvents, olderEventsError, isLoadingOlderEvents, loadOlderEvents } = transcript;
  return (
    <View style={styles.header}>
      {olderEventsError && <Banner message={getErrorMessage(olderEventsError)} />}
      {hasOlderEvents && (
        <Button
          isCompact
          variant="text"
          label={t('loadEarlier')}
          isPending={isLoadingOlderEvents}
          onPress={loadOlderEvents}
        />
      )}
    </View>
  );
}

export function TranscriptList({ serverId, session, events, transcript, ref }: TranscriptListProps) {
  const { t } = useTranslation('transcript');
  const listRef = useRef<FlashListRef<TranscriptRow>>(null);
  const { canJumpToEnd, handleResize, handleScroll, stopFollowing, jumpToEnd } = useFollowOutput(() =>
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  );
  useImperativeHandle(ref, () => ({ jumpToEnd }));

  const [buildRows] = useState(createRowBuilder);
  const rows = useMemo(() => buildRows(events), [buildRows, events]);
  const [initialScrollIndex] = useState(rows.length > 0 ? rows.length - 1 : undefined);

  const context = useMemo(
    () => ({ serverId, expandedRowKeys: new Set<string>(), onExpand: stopFollowing }),
    [serverId, stopFollowing],
  );
  const hasEdits = useMemo(
    () => events.some((event) => event.kind === 'tool_call' && event.payload.toolKind === 'edit'),
    [events],
  );
  const lastInterruptionSeq = useMemo(() => findLastInterruptionSeq(rows), [rows]);
  const toolActivity = useMemo(
    () => ({
      runningAfterSeq: ACTIVE_SESSION_STATUSES.includes(session.status) ? lastInterruptionSeq : Infinity,
      waitingToolCallIds: session.pendingPermissions.map((permission) => permission.toolCallId),
    }),
    [lastInterruptionSeq, session.pendingPermissions, session.status],
  );

  return (
    <TranscriptContext value={context}>
      <ToolActivityContext value={toolActivity}>
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => handleResize({ viewportHeight: nativeEvent.layout.height })}
        >
          <FlashList
            ref={listRef}
            aria-label={t('label')}
            data={rows}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            initialScrollIndex={initialScrollIndex}
            onScroll={handleScroll}
            onContentSizeChange={(_width, contentHeight) => handleResize({ contentHeight })}
            onStartReached={transcript.loadOlderEvents}
            onStartReachedThreshold={1}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={<OlderEventsHeader transcript={transcript} />}
            ListFooterComponent={
              <TranscriptFooter
                serverId={serverId}
                session={session}
                lastSeq={getLastSeq(events)}
                hasEdits={hasEdits}
              />
            }
          />
          {canJumpToEnd && (
            <Button
              isCompact
              variant="secondary"
              icon={ArrowDown}
              label={t('jumpToLatest')}
              onPress={jumpToEnd}
              style={styles.jumpButton}
            />
          )}
        </View>
      </ToolActivityContext>
    </TranscriptContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  messageRow: { paddingVertical: SPACING.sm },
  jumpButton: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center', borderRadius: RADIUS.pill },
});
