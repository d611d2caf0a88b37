import { calculateCostUsd, type Repo, type UsageRecord } from '@pennant/shared';
import moment from 'moment';

import { getModel, getModelPrice } from './models';

const HISTORY_DAY_COUNT = 90;
const WEEKEND_FACTOR = 0.25;
const SHARE_BY_MODEL = { sonnet: 1, opus: 0.55, haiku: 0.45, 'gpt-5': 0.3 };

export function formatDay(time: moment.MomentInput): string {
  return moment(time).format('YYYY-MM-DD');
}

/** A repeatable value from 0 to 1, so that the charts look the same in every demo. */
function getPseudoRandomFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Usage up to yesterday. Today's comes from the sample sessions. */
export function createSampleUsage(machineId: string, repos: Repo[], activityFactor: number): UsageRecord[] {
  const records: UsageRecord[] = [];
  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo > 0; daysAgo -= 1) {
    const date = moment().subtract(daysAgo, 'days');
    const dayFactor = (date.isoWeekday() > 5 ? WEEKEND_FACTOR : 1) * (0.6 + getPseudoRandomFraction(daysAgo));
    repos.forEach((repo, repoIndex) => {
      for (const [modelId, share] of Object.entries(SHARE_BY_MODEL)) {
        const variation = 0.3 + getPseudoRandomFraction(records.length + activityFactor);
        const scale = (activityFactor * dayFactor * share * variation) / (repoIndex + 1);
        const tokens = {
          inputTokens: Math.round(42_000 * scale),
          outputTokens: Math.round(46_000 * scale),
          cacheReadTokens: Math.round(880_000 * scale),
          cacheWriteTokens: Math.round(95_000 * scale),
        };
        const costUsd = calculateCostUsd(tokens, getModelPrice({ priceOverrides: new Map() }, modelId));
        const model = getModel(modelId).providerModelId;
        records.push({ ...tokens, machineId, repo: repo.path, model, day: formatDay(date), costUsd });
      }
    });
  }
  return records;
}
