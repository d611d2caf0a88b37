import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../layout/Columns';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { DailyChart } from './DailyChart';
import {
  type ServerUsageRecord,
  summarizeUsage,
  type UsageGrouping,
  type UsageSelection,
} from './usage-summary';
import { UsageBreakdown } from './UsageBreakdown';
import { UsageTotals } from './UsageTotals';

const GROUPINGS: UsageGrouping[] = ['machine', 'repo', 'model'];

interface UsageChartsProps {
  records: ServerUsageRecord[];
  /** Servers that have not answered yet. */
  pendingNames: string[];
  selection: UsageSelection;
  onSelectionChange: (selection: UsageSelection) => void;
}

export function UsageCharts({ records, pendingNames, selection, onSelectionChange }: UsageChartsProps) {
  const { t } = useTranslation('usage');
  const summary = useMemo(() => summarizeUsage(records, selection), [records, selection]);
  return (
    <Columns
      start={
        <>
          <UsageTotals
            total={summary.total}
            metric={selection.metric}
            onMetricChange={(metric) => onSelectionChange({ ...selection, metric })}
          />
          <DailyChart summary={summary} metric={selection.metric} />
        </>
      }
      end={
        <>
          <SegmentedControl
            label={t('grouping.label')}
            options={GROUPINGS.map((value) => ({ value, label: t(`grouping.${value}`) }))}
            value={selection.grouping}
            onChange={(grouping) => onSelectionChange({ ...selection, grouping })}
          />
          <UsageBreakdown summary={summary} metric={selection.metric} />
          <Text variant="secondary" color="textTertiary">
            {pendingNames.length > 0
              ? t('waitingFor', { names: pendingNames.join(', ') })
              : t('estimateNotice')}
          </Text>
        </>
      }
    />
  );
}
