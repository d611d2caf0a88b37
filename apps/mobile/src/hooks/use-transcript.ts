import { MAX_EVENT_PAGE_COUNT, type TranscriptEvent } from '@pennant/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { getQueryKey } from '../services/query-keys';
import {
  getFirstSeq,
  getLastSeq,
  mergeEvents,
  syncEvents,
  type EventPageFetcher,
} from '../services/transcript-sync';
import { useAppServices } from './use-app-services';
import { usePollIntervalMs } from './use-poll-interval';
import { useIsSocketConnected } from './use-realtime';

function selectNewestPage(events: TranscriptEvent[]): TranscriptEvent[] {
  return events.slice(-MAX_EVENT_PAGE_COUNT);
}

/**
 * The newest events of a session as one gapless range. The socket appends to it. A gap, a reconnect
 * or a poll while the socket is down fetches by `seq`.
 */
export function useTranscript(serverId: string, sessionId: string) {
  const services = useAppServices();
  const { queryClient } = services;
  const isSocketConnected = useIsSocketConnected(serverId);
  const pollIntervalMs = usePollIntervalMs(serverId);
  const [isSyncRequired, setIsSyncRequired] = useState(false);
  const queryKey = useMemo(() => [...getQueryKey(serverId, 'listEvents'), sessionId], [serverId, sessionId]);

  const getCachedEvents = useCallback(
    () => queryClient.getQueryData<TranscriptEvent[]>(queryKey) ?? [],
    [queryClient, queryKey],
  );
  const fetchPage: EventPageFetcher = (query) =>
    services.request(serverId, 'listEvents', { params: { id: sessionId }, query });

  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () => syncEvents(fetchPage, getCachedEvents),
    staleTime: 0,
    // Events are immutable, so a deep comparison of the whole range would find nothing to share.
    structuralSharing: false,
    refetchInterval: (query) => (isSocketConnected && !query.state.error ? false : pollIntervalMs),
    ...services.offlineCache.getQueryOptions(queryKey, { selectStoredData: selectNewestPage }),
  });

  const olderPageMutation = useMutation({
    mutationFn: () => fetchPage({ before: getFirstSeq(getCachedEvents()), limit: MAX_EVENT_PAGE_COUNT }),
    onSuccess: (page) => {
      queryClient.setQueryData<TranscriptEvent[]>(
        queryKey,
        (events) => events && (mergeEvents(events, page) ?? events),
      );
    },
  });

  useEffect(() => {
    if (!isSocketConnected) {
      return undefined;
    }
    const channel = services.getRealtimeChannel(serverId);
    const unsubscribe = channel.subscribe('transcript', (event) => {
      if (event.sessionId !== sessionId) {
        return;
      }
      const events = getCachedEvents();
      if (event.seq === getLastSeq(events) + 1) {
        queryClient.setQueryData(queryKey, events.concat(event));
      } else if (event.seq > getLastSeq(events)) {
        setIsSyncRequired(true);
      }
    });
    // The server can have stored or lost events while the socket was down.
    channel.emit('session:subscribe', { sessionId }, () => setIsSyncRequired(true));
    return () => {
      unsubscribe();
      channel.emit('session:unsubscribe', { sessionId });
    };
  }, [getCachedEvents, isSocketConnected, queryClient, queryKey, serverId, services, sessionId]);

  // A request that is already in flight can miss the events in question, so another one follows.
  useEffect(() => {
    if (isSyncRequired && !isFetching) {
      setIsSyncRequired(false);
      void refetch();
    }
  }, [isSyncRequired, isFetching, refetch]);

  const hasOlderEvents = data !== undefined && getFirstSeq(data) > 1;
  return {
    events: data,
    updatedAt: dataUpdatedAt,
    error,
    isFetching,
    refetch,
    hasOlderEvents,
    isLoadingOlderEvents: olderPageMutation.isPending,
    olderEventsError: olderPageMutation.error,
    loadOlderEvents: () => {
      if (hasOlderEvents && !olderPageMutation.isPending) {
        olderPageMutation.mutate();
      }
    },
  };
}

export type Transcript = ReturnType<typeof useTranscript>;
