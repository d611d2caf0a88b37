import { memo } from 'react';
import { Path } from 'react-native-svg';

import { getChartColor } from '../../theme/chart-color';
import { useTheme } from '../../theme/theme';
import type { UsageMetric, UsageSummary } from './usage-summary';

const BAR_WIDTH_RATIO = 0.72;

interface DailyBarsProps {
  summary: UsageSummary;
  metric: UsageMetric;
  axisMaximum: number;
  width: number;
  height: number;
}

/** Stacked bars, drawn as one path per color so that 90 days stay a handful of native views. */
export const DailyBars = memo(function DailyBars({
  summary,
  metric,
  axisMaximum,
  width,
  height,
}: DailyBarsProps) {
  const { chartColors } = useTheme();
  const slotWidth = width / summary.days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const pathByColor = new Map<string, string>();

  summary.days.forEach((day, dayIndex) => {
    const left = dayIndex * slotWidth + (slotWidth - barWidth) / 2;
    let bottom = height;
    summary.groups.forEach((group, groupIndex) => {
      const barHeight = ((day.amountsByGroupKey.get(group.key)?.[metric] ?? 0) / axisMaximum) * height;
      if (barHeight > 0) {
        const color = getChartColor(chartColors, groupIndex);
        const rectangle = `M${left} ${bottom}h${barWidth}v${-barHeight}h${-barWidth}z`;
        pathByColor.set(color, (pathByColor.get(color) ?? '') + rectangle);
        bottom -= barHeight;
      }
    });
  });

  return [...pathByColor].map(([color, path]) => <Path key={color} d={path} fill={color} />);
});
