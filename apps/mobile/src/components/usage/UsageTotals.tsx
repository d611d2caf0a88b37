import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/use-is-large-text';
import { formatTokenCount, formatUsd } from '../../locales/format';
import { SPACING } from '../../theme/metrics';
import { BracketCard } from '../ui/BracketCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { UsageAmounts, UsageMetric } from './usage-summary';

/** Longer amounts need the smaller variant to fit half of a 320-point screen. */
const MAX_LARGE_AMOUNT_LENGTH = 7;

interface UsageTotalsProps {
  total: UsageAmounts;
  metric: UsageMetric;
  onMetricChange: (metric: UsageMetric) => void;
}

/** The two totals, which also choose what the charts show. */
export function UsageTotals({ total, metric, onMetricChange }: UsageTotalsProps) {
  const { t } = useTranslation('usage');
  const isLargeText = useIsLargeText();
  const amounts = { cost: formatUsd(total.cost), tokens: formatTokenCount(total.tokens) };
  const amountVariant = amounts.cost.length > MAX_LARGE_AMOUNT_LENGTH ? 'headline' : 'screenTitle';

  return (
    <View role="radiogroup" aria-label={t('metric.label')} style={!isLargeText && styles.row}>
      {(['cost', 'tokens'] as const).map((option) => {
        const isSelected = option === metric;
        const content = (
          <>
            <Text variant="label" color="textTertiary">
              {t(`metric.${option}`)}
            </Text>
            <Text
              variant={amountVariant}
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {amounts[option]}
            </Text>
          </>
        );
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${t(`metric.${option}`)}: ${amounts[option]}`}
            aria-checked={isSelected}
            onPress={() => onMetricChange(option)}
            style={!isLargeText && styles.half}
          >
            {isSelected ? (
              <BracketCard tone="primary" style={styles.card}>
                {content}
              </BracketCard>
            ) : (
              <View style={styles.card}>{content}</View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  card: { gap: 0, paddingVertical: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
