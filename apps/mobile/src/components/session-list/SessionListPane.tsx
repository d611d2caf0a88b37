import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/use-is-large-text';
import type { RootStackParamList } from '../../navigation/routes';
import { getMachineKey, type MachineEntry } from '../../services/machine-entries';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { countOnlineSessions, DEFAULT_SESSION_FILTER } from './session-list-items';
import { SessionFilterBar } from './SessionFilterBar';
import { SessionList } from './SessionList';
import { SessionListHeader } from './SessionListHeader';

interface SessionListPaneProps {
  entries: MachineEntry[];
  selectedSessionId: string | undefined;
  onOpenSession: (params: RootStackParamList['Session']) => void;
}

export function SessionListPane({ entries, selectedSessionId, onOpenSession }: SessionListPaneProps) {
  const { t } = useTranslation('sessionList');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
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
    >
      {entries.map((entry) => (
        <Button
          key={getMachineKey(entry)}
          isCompact
          variant="text"
          icon={SquareTerminal}
          label={t('machine.terminal', { name: entry.name })}
          onPress={() => navigation.navigate('Terminal', { serverId: entry.serverId })}
        />
      ))}
    </EmptyState>
  );

  const header = (
    <>
      <SessionListHeader
        counts={hasSessions ? { waitingCount, runningCount } : null}
        isOffline={entries.every(({ status }) => status === 'offline')}
        hasLaunchButton={!isFleetEmpty}
        onLaunch={openLaunch}
      />
      {hasSessions && <SessionFilterBar filter={filter} waitingCount={waitingCount} onChange={setFilter} />}
    </>
  );

  // At large text sizes a fixed header would leave the list half of the screen.
  return (
    <Screen header={!isLargeText && header}>
      <SessionList
        entries={entries}
        filter={filter}
        selectedSessionId={selectedSessionId}
        scrollingHeader={isLargeText && header}
        emptyState={emptyState}
        onOpenSession={onOpenSession}
      />
    </Screen>
  );
}
