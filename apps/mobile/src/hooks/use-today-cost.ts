import { useFanOutQuery } from './use-fan-out-query';

/** The estimate across the servers that have answered, or null until one has. */
export function useTodayCostUsd(): number | null {
  const { results } = useFanOutQuery('getUsage', { query: { days: 1 } }, { isPolled: true });
  if (results.every(({ data }) => data === undefined)) return null;
  return results.flatMap(({ data }) => data?.records ?? []).reduce((sum, record) => sum + record.costUsd, 0);
}
