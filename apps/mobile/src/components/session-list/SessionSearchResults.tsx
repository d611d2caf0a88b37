import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFanOutQuery } from '../../hooks/use-fan-out-query';
import type { SessionParams } from '../../navigation/routes';
import { FanOutList } from '../servers/FanOutList';
import { EmptyState } from '../ui/EmptyState';
import { SessionRow } from './SessionRow';

export function SessionSearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation('sessionList');
  const navigation = useNavigation();
  const query = useFanOutQuery('searchSessions', { query: { q: searchText } });
  const items = useMemo(
    () =>
      query.results
        .flatMap(({ server, data = [] }) =>
          data.map((session) => ({ key: `${server.id}/${session.id}`, server, session })),
        )
        .sort((a, b) => Date.parse(b.session.updatedAt) - Date.parse(a.session.updatedAt)),
    [query.results],
  );
  const openSession = useCallback(
    (params: SessionParams) => navigation.navigate('Session', params),
    [navigation],
  );

  return (
    <FanOutList
      query={query}
      items={items}
      emptyState={
        <EmptyState artwork="search" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
      }
      renderItem={({ item, index }) => (
        <SessionRow
          serverId={item.server.id}
          machineName={item.server.name}
          session={item.session}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onOpen={openSession}
        />
      )}
    />
  );
}
