import { useNavigation } from '@react-navigation/native';
import type { UsageReport } from '@pennant/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServerResult } from '../../hooks/use-fan-out-query';
import { usePendingAction } from '../../hooks/use-pending-action';
import { getErrorMessage } from '../../services/error-message';
import { UnreachableServersBanner } from '../servers/UnreachableServersBanner';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import type { UsageSelection } from './usage-summary';
import { UsageCharts } from './UsageCharts';

interface UsageContentProps {
  results: ServerResult<UsageReport>[];
  refetch: () => Promise<void>;
  selection: UsageSelection;
  onSelectionChange: (selection: UsageSelection) => void;
}

/** Tokens of a model without a price are missing from the cost, so the user is told which model it is. */
function UnpricedModelBanner({ result: { server, data } }: { result: ServerResult<UsageReport> }) {
  const { t } = useTranslation('usage');
  const navigation = useNavigation();
  const pricedModels = new Set(data?.prices.map(({ model }) => model));
  const model = data?.records.find((record) => !pricedModels.has(record.model))?.model;
  if (model === undefined) {
    return null;
  }
  const action = {
    label: t('unpriced.action'),
    onPress: () => navigation.navigate('ModelPrices', { serverId: server.id }),
  };
  return (
    <Banner
      icon={TriangleAlert}
      message={t('unpriced.message', { model, server: server.name })}
      action={action}
    />
  );
}

export function UsageContent({ results, refetch, selection, onSelectionChange }: UsageContentProps) {
  const { t } = useTranslation('usage');
  const [isRetrying, retryQuery] = usePendingAction(refetch);
  const records = useMemo(
    () =>
      results.flatMap(
        ({ server, data }) => data?.records.map((record) => ({ ...record, serverName: server.name })) ?? [],
      ),
    [results],
  );
  const pendingNames = results.filter(({ isPending }) => isPending).map(({ server }) => server.name);

  if (records.length === 0 && results.every(({ error }) => error !== null)) {
    return (
      <ErrorState message={getErrorMessage(results[0]?.error)} onRetry={retryQuery} isRetrying={isRetrying} />
    );
  }
  const unreachableBanner = <UnreachableServersBanner results={results} onRetry={refetch} />;
  if (records.length === 0 && pendingNames.length > 0) {
    return (
      <>
        {unreachableBanner}
        <Skeleton height={80} />
        <Skeleton height={190} />
        <SkeletonList />
      </>
    );
  }
  if (records.length === 0) {
    return (
      <>
        {unreachableBanner}
        <EmptyState
          artwork="chart"
          title={t('empty.title', { count: selection.dayCount })}
          message={t('empty.message')}
        />
      </>
    );
  }
  return (
    <>
      {unreachableBanner}
      {results.map((result) => (
        <UnpricedModelBanner key={result.server.id} result={result} />
      ))}
      <UsageCharts
        records={records}
        selection={selection}
        onSelectionChange={onSelectionChange}
        pendingNames={pendingNames}
      />
    </>
  );
}
