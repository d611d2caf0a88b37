import { formatTokenCount, formatUsd } from '../../locales/format';
import type { UsageMetric } from './usage-summary';

const ROUND_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const MIN_AXIS_MAXIMUM = { cost: 0.1, tokens: 100 };

/** The smallest round number that is at least `largestValue` and has a round half. */
export function getAxisMaximum(largestValue: number, metric: UsageMetric): number {
  const value = Math.max(largestValue, MIN_AXIS_MAXIMUM[metric]);
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (ROUND_MULTIPLES.find((multiple) => multiple * magnitude >= value) ?? 10) * magnitude;
}

export function formatAxisValue(value: number, metric: UsageMetric): string {
  return (metric === 'cost' ? formatUsd(value) : formatTokenCount(value)).replace(/\.0+(?!\d)/, '');
}
