import { sumTokens, type UsageRecord } from '@pennant/shared';
import moment from 'moment';

import { getBaseName } from '../../services/path-name';

export type UsageMetric = 'cost' | 'tokens';
export type UsageGrouping = 'machine' | 'repo' | 'model';

export interface UsageSelection {
  dayCount: number;
  grouping: UsageGrouping;
  metric: UsageMetric;
}

/** `cost` is in USD. */
export type UsageAmounts = Record<UsageMetric, number>;

export interface UsageGroup extends UsageAmounts {
  key: string;
  label: string;
}

export interface UsageDay extends UsageAmounts {
  day: string;
  amountsByGroupKey: Map<string, UsageAmounts>;
}

export interface UsageSummary {
  total: UsageAmounts;
  /** Largest first by the chosen metric. */
  groups: UsageGroup[];
  /** Oldest first, including days without usage. */
  days: UsageDay[];
}

export type ServerUsageRecord = UsageRecord & { serverName: string };

const CLAUDE_MODEL_PATTERN = /^claude-([a-z])([a-z]+)-(\d+(?:-\d{1,2})?)(?:-\d{8})?$/;

/** `claude-sonnet-4-5-20250929` becomes `Sonnet 4.5`. Any other id is shown as it is. */
function formatModelId(modelId: string): string {
  return modelId.replace(
    CLAUDE_MODEL_PATTERN,
    (_match, initial: string, rest: string, version: string) =>
      `${initial.toUpperCase()}${rest} ${version.replace('-', '.')}`,
  );
}

/** Repositories group by name, because clones of one project have a different path on each machine. */
function identifyGroup(record: ServerUsageRecord, grouping: UsageGrouping): { key: string; label: string } {
  if (grouping === 'machine') {
    return { key: record.machineId, label: record.serverName };
  }
  const label = grouping === 'repo' ? getBaseName(record.repo) : formatModelId(record.model);
  return { key: label, label };
}

function addRecord<Amounts extends UsageAmounts>(
  amountsByKey: Map<string, Amounts>,
  key: string,
  record: UsageRecord,
  initialAmounts: Amounts,
): Amounts {
  const amounts = amountsByKey.get(key) ?? initialAmounts;
  amounts.cost += record.costUsd;
  amounts.tokens += sumTokens(record);
  amountsByKey.set(key, amounts);
  return amounts;
}

/** Rounds the running total, so the rows on screen add up to the same total under every grouping. */
function roundCostsToCents(groups: UsageGroup[]): UsageGroup[] {
  let runningCents = 0;
  return groups.map((group) => {
    const previousCents = Math.round(runningCents);
    runningCents += group.cost * 100;
    return { ...group, cost: (Math.round(runningCents) - previousCents) / 100 };
  });
}

function createEmptyDay(day: string): UsageDay {
  return { day, cost: 0, tokens: 0, amountsByGroupKey: new Map() };
}

export function summarizeUsage(
  records: ServerUsageRecord[],
  { dayCount, grouping, metric }: UsageSelection,
): UsageSummary {
  const daysByDate = new Map<string, UsageDay>();
  for (let daysAgo = 0; daysAgo < dayCount; daysAgo += 1) {
    const day = moment().subtract(daysAgo, 'days').format('YYYY-MM-DD');
    daysByDate.set(day, createEmptyDay(day));
  }
  const groupsByKey = new Map<string, UsageGroup>();
  for (const record of records) {
    const group = identifyGroup(record, grouping);
    addRecord(groupsByKey, group.key, record, { ...group, cost: 0, tokens: 0 });
    // A server in another time zone can report a day just outside the phone's range, which gets its own bar.
    const day = addRecord(daysByDate, record.day, record, createEmptyDay(record.day));
    addRecord(day.amountsByGroupKey, group.key, record, { cost: 0, tokens: 0 });
  }

  const groups = roundCostsToCents([...groupsByKey.values()]).sort(
    (left, right) => right[metric] - left[metric],
  );
  return {
    groups,
    days: [...daysByDate.values()].sort((left, right) => (left.day < right.day ? -1 : 1)),
    total: {
      cost: groups.reduce((sum, group) => sum + group.cost, 0),
      tokens: groups.reduce((sum, group) => sum + group.tokens, 0),
    },
  };
}
