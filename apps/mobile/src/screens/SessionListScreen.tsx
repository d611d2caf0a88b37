import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitView } from '../components/layout/SplitView';
import { SessionView } from '../components/session/SessionView';
import { SessionListPane } from '../components/session-list/SessionListPane';
import { EmptyState } from '../components/ui/EmptyState';
import { useIsWideLayout } from '../hooks/use-is-wide-layout';
import { useServers } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';

type OpenSessionParams = RootStackParamList['Session'];

export function SessionListScreen() {
  const { t } = useTranslation('sessionList');
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const servers = useServers();
  const [openedSession, setOpenedSession] = useState<OpenSessionParams | null>(null);
  const selection =
    isWideLayout && servers.some(({ id }) => id === openedSession?.serverId) ? openedSession : null;

  const openSession = useCallback(
    (params: OpenSessionParams) =>
      isWideLayout ? setOpenedSession(params) : navigation.navigate('Session', params),
    [isWideLayout, navigation],
  );

  return (
    <SplitView
      list={<SessionListPane selectedSessionId={selection?.sessionId} onOpenSession={openSession} />}
      detail={
        selection ? (
          <SessionView key={selection.sessionId} {...selection} onClose={() => setOpenedSession(null)} />
        ) : (
          <EmptyState title={t('noSelection.title')} message={t('noSelection.message')} />
        )
      }
    />
  );
}
