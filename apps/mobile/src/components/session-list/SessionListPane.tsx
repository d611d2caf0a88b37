import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMachineEntries } from '../../hooks/use-machine-entries';
import type { RootStackParamList } from '../../navigation/routes';
import { Screen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';
import { countOnlineSessions, DEFAULT_SESSION_FILTER } from './session-list-items';
import { SessionFilterBar } from './SessionFilterBar';
import { SessionList } from './SessionList';
import { SessionListHeader } from './SessionListHeader';

interface SessionListPaneProps {
  selectedSessionId: string | undefined;
  onOpenSession: (params: RootStackParamList['Session']) => void;
}

export function SessionListPane({ selectedSessionId, onOpenSession }: SessionListPaneProps) {
  const { t } = useTranslation('sessionList');
  const navigation = useNavigation();
  const entries = useMachineEntries();
  const [chosenFilter, setFilter] = useState(DEFAULT_SESSION_FILTER);

  const hasSessions = entries.some(({ sessions }) => sessions.length > 0);
  const isChosenServerRemoved =
    chosenFilter.serverId !== null && !entries.some(({ serverId }) => serverId === chosenFilter.serverId);
  const filter = hasSessions && !isChosenServerRemoved ? chosenFilter : DEFAULT_SESSION_FILTER;
  const isFleetEmpty = !hasSessions && entries.every(({ status }) => status === 'online');
  const waitingCount = countOnlineSessions(entries, 'waiting');
  const runningCount = countOnlineSessions(entries, 'running');
  const openLaunch = () =>
    navigation.navigate('Launch', filter.serverId ? { serverId: filter.serverId } : undefined);

  const emptyState = hasSessions ? (
    <EmptyState
      artwork="search"
      title={t('filters.emptyTitle')}
      message={t('filters.emptyMessage')}
      action={{
        label: t('filters.clear'),
        variant: 'secondary',
        onPress: () => setFilter(DEFAULT_SESSION_FILTER),
      }}
    />
  ) : (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('actions.launch'), icon: Plus, onPress: openLaunch }}
    />
  );

  return (
    <Screen
      header={
        <>
          <SessionListHeader
            counts={hasSessions ? { waitingCount, runningCount } : null}
            hasLaunchButton={!isFleetEmpty}
            onLaunch={openLaunch}
          />
          {hasSessions && (
            <SessionFilterBar filter={filter} waitingCount={waitingCount} onChange={setFilter} />
          )}
        </>
      }
    >
      <SessionList
        entries={entries}
        filter={filter}
        selectedSessionId={selectedSessionId}
        emptyState={emptyState}
        onOpenSession={onOpenSession}
      />
    </Screen>
  );
}
