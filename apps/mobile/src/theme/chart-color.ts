import type { Theme } from './theme';

/** Series past the end of the palette share its last color. */
export function getChartColor(chartColors: Theme['chartColors'], seriesIndex: number): string {
  return chartColors[Math.min(seriesIndex, chartColors.length - 1)] ?? chartColors[0];
}
