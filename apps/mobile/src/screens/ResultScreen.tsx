import { ACTIVE_SESSION_STATUSES, type Session } from '@pennant/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactHeader } from '../components/layout/CompactHeader';
import { Screen } from '../components/layout/Screen';
import { ResultFooter } from '../components/result/ResultFooter';
import { ResultList } from '../components/result/ResultList';
import { LoadErrorState } from '../components/servers/LoadErrorState';
import { StaleDataBanner } from '../components/servers/StaleDataBanner';
import { Banner } from '../components/ui/Banner';
import { Skeleton, SkeletonList } from '../components/ui/Skeleton';
import { useServerQuery } from '../hooks/use-server-query';
import { useServer } from '../hooks/use-servers';
import { useSession } from '../hooks/use-session';
import { formatDuration, formatUsd } from '../locales/format';
import { i18n } from '../locales/i18n';
import type { RootStackParamList } from '../navigation/routes';
import { SIZES, SPACING } from '../theme/metrics';

function formatSubtitle({ title, startedAt, endedAt, updatedAt, spendUsd }: Session): string {
  const durationMs = Date.parse(endedAt ?? updatedAt) - Date.parse(startedAt);
  return i18n.t('result:subtitle', {
    title,
    duration: formatDuration(durationMs),
    spend: formatUsd(spendUsd),
  });
}

export function ResultScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Result'>) {
  const { t } = useTranslation('result');
  const { serverId, sessionId } = route.params;
  const machineName = useServer(serverId)?.name ?? '';
  const { session } = useSession(serverId, sessionId);
  const isActive = session !== undefined && ACTIVE_SESSION_STATUSES.includes(session.status);
  const query = useServerQuery(
    serverId,
    'getResult',
    { params: { id: sessionId } },
    { isPolled: isActive, isStoredOffline: true },
  );
  const { data: result, error, refetch } = query;
  // Polling stops when the run ends, which can be seconds after the last poll.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [isActive, refetch]);
  const retryProps = { onRetry: () => void refetch(), isRetrying: query.isFetching };

  return (
    <Screen
      maxWidth={result?.files.length === 0 ? SIZES.contentWidth : SIZES.wideContentWidth}
      header={<CompactHeader title={t('title')} subtitle={session && formatSubtitle(session)} />}
      footer={result && session && <ResultFooter serverId={serverId} session={session} result={result} />}
    >
      {result && (
        <ResultList
          serverId={serverId}
          result={result}
          banners={
            <>
              {error && (
                <StaleDataBanner
                  machineName={machineName}
                  error={error}
                  updatedAt={query.dataUpdatedAt}
                  {...retryProps}
                />
              )}
              {isActive && <Banner tone="info" message={t('stillRunning')} />}
              {result.worktreeState === null && <Banner tone="info" message={t('worktreeGone')} />}
            </>
          }
        />
      )}
      {!result && error && <LoadErrorState serverId={serverId} error={error} {...retryProps} />}
      {!result && !error && (
        <View style={styles.skeleton}>
          <Skeleton height={108} />
          <SkeletonList rowCount={4} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.lg, padding: SPACING.lg } });
