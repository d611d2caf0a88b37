import type { RateLimit } from '@pennant/shared';

/** The latest report for each agent and window. Reports are not stored, because each turn renews them. */
export class RateLimitStore {
  private readonly rateLimits = new Map<string, RateLimit>();

  saveRateLimit(rateLimit: RateLimit): void {
    this.rateLimits.set(`${rateLimit.agentType}:${rateLimit.windowMinutes}`, rateLimit);
  }

  /** Omits windows that have reset since their report. */
  listRateLimits(): RateLimit[] {
    return [...this.rateLimits.values()].filter(
      ({ resetsAt }) => resetsAt === null || Date.parse(resetsAt) > Date.now(),
    );
  }
}
