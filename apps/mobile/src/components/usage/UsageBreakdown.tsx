import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatTokenCount, formatUsd } from '../../locales/format';
import { SPACING } from '../../theme/metrics';
import { getChartColor } from '../../theme/chart-color';
import { useTheme } from '../../theme/theme';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';
import type { UsageAmounts, UsageMetric, UsageSummary } from './usage-summary';

const BAR_HEIGHT = 10;
const MIN_BAR_PERCENT = 0.5;
const PAGE_SIZE = 20;

interface BreakdownRowProps {
  label: string;
  amounts: UsageAmounts;
  metric: UsageMetric;
  bar?: { percent: number; color: string };
}

function BreakdownRow({ label, amounts, metric, bar }: BreakdownRowProps) {
  const { t } = useTranslation('usage');
  const cost = formatUsd(amounts.cost);
  const tokenCount = formatTokenCount(amounts.tokens);
  const tokens = t('tokenCount', { tokens: tokenCount });
  return (
    <View accessible role="listitem" aria-label={`${label}: ${cost}, ${tokens}`} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.labels}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="secondary" color="textTertiary">
            {metric === 'cost' ? tokens : cost}
          </Text>
        </View>
        <Text variant="bodyStrong">{metric === 'cost' ? cost : tokenCount}</Text>
      </View>
      {bar && (
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width={`${Math.max(bar.percent, MIN_BAR_PERCENT)}%`} height={BAR_HEIGHT} fill={bar.color} />
        </Svg>
      )}
    </View>
  );
}

export function UsageBreakdown({ summary, metric }: { summary: UsageSummary; metric: UsageMetric }) {
  const { t } = useTranslation('usage');
  const { chartColors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const largestAmount = summary.groups[0]?.[metric] || 1;
  const hiddenCount = summary.groups.length - visibleCount;

  return (
    <ListGroup>
      {summary.groups.slice(0, visibleCount).map((group, groupIndex) => (
        <BreakdownRow
          key={group.key}
          label={group.label}
          amounts={group}
          metric={metric}
          bar={{
            percent: (group[metric] / largestAmount) * 100,
            color: getChartColor(chartColors, groupIndex),
          }}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <BreakdownRow label={t('total')} amounts={summary.total} metric={metric} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
