import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { usePlatformAdapters } from '../../platform/platform-adapters';
import { useIsWideLayout } from '../../hooks/use-is-wide-layout';
import { formatTokenCount, formatUsd } from '../../locales/format';
import { SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Text } from '../ui/Text';
import { formatAxisValue, getAxisMaximum } from './chart-scale';
import { DailyBars } from './DailyBars';
import type { UsageDay, UsageMetric, UsageSummary } from './usage-summary';

const PLOT_HEIGHTS = { phone: 140, tablet: 340 };
const AXIS_WIDTH = 48;
const AXIS_FONT_SCALE_LIMIT = 1.2;
const GRID_FRACTIONS = [1, 0.5];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DailyChartProps {
  summary: UsageSummary;
  metric: UsageMetric;
}

/** One bar per day. A tap, or a screen reader's swipe, shows a day's values. */
export function DailyChart({ summary, metric }: DailyChartProps) {
  const { t } = useTranslation('usage');
  const { colors } = useTheme();
  const { haptics } = usePlatformAdapters();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const plotHeight = useIsWideLayout() ? PLOT_HEIGHTS.tablet : PLOT_HEIGHTS.phone;
  const { days } = summary;
  const slotWidth = width / days.length;
  const selectedIndex = days.findIndex(({ day }) => day === selectedDate);
  const selectedDay = days[selectedIndex];
  const busiestDay = days.reduce((busiest, day) => (day[metric] > busiest[metric] ? day : busiest));
  const axisMaximum = getAxisMaximum(busiestDay[metric], metric);

  function describeDay({ day, cost, tokens }: UsageDay): string {
    return t('chart.day', {
      date: moment(day).format('ddd D MMM'),
      cost: formatUsd(cost),
      tokens: formatTokenCount(tokens),
    });
  }

  function selectDay(dayIndex: number): void {
    haptics.playFeedback('selection');
    setSelectedDate(days[Math.max(0, Math.min(dayIndex, days.length - 1))]?.day ?? null);
  }

  const caption = selectedDay
    ? describeDay(selectedDay)
    : t('chart.busiest', { day: describeDay(busiestDay) });
  return (
    <View style={styles.chart}>
      <Text
        variant={selectedDay ? 'secondaryStrong' : 'secondary'}
        color={selectedDay ? 'text' : 'textTertiary'}
        style={styles.caption}
      >
        {caption}
      </Text>
      <View style={styles.row}>
        <View aria-hidden style={styles.axis}>
          {GRID_FRACTIONS.map((fraction) => (
            <Text
              key={fraction}
              variant="secondary"
              color="textTertiary"
              numberOfLines={1}
              maxFontSizeMultiplier={AXIS_FONT_SCALE_LIMIT}
              style={{ height: plotHeight / GRID_FRACTIONS.length }}
            >
              {formatAxisValue(axisMaximum * fraction, metric)}
            </Text>
          ))}
        </View>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t(`chart.label.${metric}`)}
          aria-valuetext={caption}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => selectDay(Math.floor(nativeEvent.locationX / slotWidth))}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.plot, { borderColor: colors.outline }]}
        >
          <Svg width={width} height={plotHeight}>
            {selectedDay && (
              <Rect
                x={selectedIndex * slotWidth}
                width={slotWidth}
                height={plotHeight}
                fill={colors.divider}
              />
            )}
            {GRID_FRACTIONS.map((fraction) => {
              const y = plotHeight * (1 - fraction) + SIZES.hairline / 2;
              return <Line key={fraction} x2={width} y1={y} y2={y} stroke={colors.divider} />;
            })}
            <DailyBars
              summary={summary}
              metric={metric}
              axisMaximum={axisMaximum}
              width={width}
              height={plotHeight}
            />
          </Svg>
        </View>
      </View>
      <View aria-hidden style={styles.dates}>
        <Text variant="secondary" color="textTertiary">
          {moment(days[0]?.day).format('D MMM')}
        </Text>
        <Text variant="secondary" color="textTertiary">
          {t('chart.today')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  caption: { marginBottom: SPACING.md },
  row: { flexDirection: 'row' },
  axis: { width: AXIS_WIDTH, marginTop: -SPACING.sm },
  plot: { flex: 1, overflow: 'hidden', borderBottomWidth: SIZES.outline, pointerEvents: 'box-only' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
});
