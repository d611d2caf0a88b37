import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { LargeHeader } from '../components/layout/LargeHeader';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import type { UsageSelection } from '../components/usage/usage-summary';
import { UsageContent } from '../components/usage/UsageContent';
import { useFanOutQuery } from '../hooks/use-fan-out-query';
import { usePendingAction } from '../hooks/use-pending-action';

const DAY_COUNTS = [7, 30, 90];

export function UsageScreen() {
  const { t } = useTranslation('usage');
  const [selection, setSelection] = useState<UsageSelection>({
    dayCount: 30,
    grouping: 'model',
    metric: 'cost',
  });
  // A tab stays mounted, so enabling the query on focus is what refetches it on each visit.
  const query = useFanOutQuery(
    'getUsage',
    { query: { days: selection.dayCount } },
    { enabled: useIsFocused() },
  );
  const [isRefreshing, refreshUsage] = usePendingAction(query.refetch);

  const periodPicker = (
    <SegmentedControl
      isCompact
      label={t('period.label')}
      options={DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: t('period.days', { dayCount }) }))}
      value={selection.dayCount}
      onChange={(dayCount) => setSelection({ ...selection, dayCount })}
    />
  );
  return (
    <ScrollScreen
      isWide
      header={<LargeHeader title={t('title')} actions={periodPicker} />}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshUsage} />}
    >
      <UsageContent {...query} selection={selection} onSelectionChange={setSelection} />
    </ScrollScreen>
  );
}
