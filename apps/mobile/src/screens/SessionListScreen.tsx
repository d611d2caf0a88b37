import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitView } from '../components/layout/SplitView';
import { SessionView } from '../components/session/SessionView';
import { findRunningSession } from '../components/session-list/session-list-items';
import { SessionListPane } from '../components/session-list/SessionListPane';
import { EmptyState } from '../components/ui/EmptyState';
import { useIsWideLayout } from '../hooks/use-is-wide-layout';
import { useMachineEntries } from '../hooks/use-machine-entries';
import type { RootStackParamList } from '../navigation/routes';

type OpenSessionParams = RootStackParamList['Session'];

export function SessionListScreen() {
  const { t } = useTranslation('sessionList');
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const entries = useMachineEntries();
  const [openedSession, setOpenedSession] = useState<OpenSessionParams | null>(null);
  const selection =
    isWideLayout && entries.some(({ serverId }) => serverId === openedSession?.serverId)
      ? openedSession
      : null;

  // Kept in state, so that the pane stays on this session after it stops running.
  const initialSelection = isWideLayout && !selection ? findRunningSession(entries) : undefined;
  if (initialSelection) setOpenedSession(initialSelection);

  const openSession = useCallback(
    (params: OpenSessionParams) =>
      isWideLayout ? setOpenedSession(params) : navigation.navigate('Session', params),
    [isWideLayout, navigation],
  );

  const sessionView = useMemo(
    () =>
      selection && (
        <SessionView key={selection.sessionId} {...selection} onClose={() => setOpenedSession(null)} />
      ),
    [selection],
  );
  const placeholder = entries.some(({ sessions }) => sessions.length > 0) ? (
    <EmptyState title={t('noSelection.title')} message={t('noSelection.message')} />
  ) : null;

  return (
    <SplitView
      list={
        <SessionListPane
          entries={entries}
          selectedSessionId={selection?.sessionId}
          onOpenSession={openSession}
        />
      }
      detail={sessionView ?? placeholder}
    />
  );
}
