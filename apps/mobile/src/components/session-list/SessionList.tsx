import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppServices } from '../../hooks/use-app-services';
import { usePendingAction } from '../../hooks/use-pending-action';
import type { RootStackParamList } from '../../navigation/routes';
import { getMachineKey, type MachineEntry } from '../../services/machine-entries';
import { SPACING } from '../../theme/metrics';
import { useHeaderDivider } from '../layout/use-header-divider';
import { listPendingRequests } from '../requests/pending-requests';
import { RequestStack } from '../requests/RequestStack';
import { Button } from '../ui/Button';
import { ListCell } from '../ui/ListCell';
import { ListRow } from '../ui/ListRow';
import { SkeletonList } from '../ui/Skeleton';
import { MachineHeader } from './MachineHeader';
import { createSessionListItems, type SessionFilter, type SessionListItem } from './session-list-items';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  entries: MachineEntry[];
  filter: SessionFilter;
  selectedSessionId: string | undefined;
  scrollingHeader: ReactNode;
  emptyState: ReactElement;
  onOpenSession: (params: RootStackParamList['Session']) => void;
}

function listFleetRequests(entries: MachineEntry[]) {
  return entries
    .filter(({ status }) => status === 'online')
    .flatMap(({ serverId, name, sessions }) =>
      sessions.flatMap((session) => listPendingRequests(session, serverId, name)),
    )
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export function SessionList({
  entries,
  filter,
  selectedSessionId,
  scrollingHeader,
  emptyState,
  onOpenSession,
}: SessionListProps) {
  const { t } = useTranslation('sessionList');
  const services = useAppServices();
  const [expandedMachineKeys, setExpandedMachineKeys] = useState<string[]>([]);
  const items = useMemo(
    () => createSessionListItems(entries, filter, expandedMachineKeys),
    [entries, filter, expandedMachineKeys],
  );
  // The session beside the list shows its own requests.
  const requests = useMemo(
    () => listFleetRequests(entries).filter(({ session }) => session.id !== selectedSessionId),
    [entries, selectedSessionId],
  );
  const listRef = useRef<FlashListRef<SessionListItem>>(null);
  useScrollToTop(listRef);
  const { headerDivider, handleScroll } = useHeaderDivider();
  const isEmpty = items.every(
    ({ type, entry }) => type === 'empty' || (type === 'machine' && entry.status === 'online'),
  );

  // Offline servers are polled too, but the indicator does not wait out their timeout.
  const [isRefreshing, refreshServers] = usePendingAction(() =>
    Promise.all(
      entries.map(({ serverId, status }) => {
        const poll = services.refreshServer(serverId);
        return status === 'offline' ? undefined : poll;
      }),
    ),
  );

  function renderItem({ item }: { item: SessionListItem }): ReactElement {
    const { entry } = item;
    switch (item.type) {
      case 'machine':
        return <MachineHeader entry={entry} />;
      case 'loading':
        return <SkeletonList rowCount={2} />;
      case 'empty':
        return (
          <ListCell isFirst isLast>
            <ListRow disabled title={t('machine.noSessions')} titleVariant="secondary" />
          </ListCell>
        );
      case 'more':
        return (
          <ListCell isFirst={false} isLast>
            <Button
              isCompact
              variant="text"
              label={t('machine.showMore', { count: item.hiddenCount })}
              onPress={() => setExpandedMachineKeys((keys) => [...keys, getMachineKey(entry)])}
            />
          </ListCell>
        );
      case 'session':
        return (
          <SessionRow
            serverId={entry.serverId}
            session={item.session}
            isFirst={item.isFirst}
            isLast={item.isLast}
            isOffline={entry.status === 'offline'}
            isSelected={item.session.id === selectedSessionId}
            onOpen={onOpenSession}
          />
        );
    }
  }

  return (
    <>
      {headerDivider}
      <FlashList
        ref={listRef}
        onScroll={handleScroll}
        data={isEmpty ? [] : items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // Anchoring would keep a new request or session above the top edge, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshServers}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View style={styles.scrollingHeader}>{scrollingHeader}</View>
            <RequestStack
              requests={requests}
              style={styles.requests}
              onOpenRequest={({ serverId, session, id }) =>
                onOpenSession({ serverId, sessionId: session.id, requestId: id })
              }
            />
          </>
        }
        ListEmptyComponent={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  scrollingHeader: { marginHorizontal: -SPACING.lg },
  requests: { marginTop: SPACING.xs },
});
