import { sumTokens, type UsageReport } from '@pennant/shared';
import { and, eq, gte, sql, sum } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { sessions } from '../../db/schema/sessions';
import { usageEntries, usageTotals } from '../../db/schema/usage';
import type { ModelUsage } from '../agents/agent-event';
import type { ChangePublisher } from '../sessions/change-publisher';
import type { SessionViews } from '../sessions/session-views';
import type { TranscriptStore } from '../transcripts/transcript-store';
import { formatCalendarDay } from './calendar-day';
import type { PriceTable } from './price-table';

/** A later call with the same `usageId` replaces the earlier one. */
export type UsageRecorder = (usageId: string, usage: ModelUsage, at?: Date) => void;

interface UsageDependencies {
  database: Database;
  machineId: string;
  priceTable: PriceTable;
  publisher: ChangePublisher;
  views: SessionViews;
  transcripts: TranscriptStore;
}

type UsageEntry = typeof usageEntries.$inferSelect;

export class UsageService {
  constructor(private readonly dependencies: UsageDependencies) {}

  /** Loads the price library first, so that each report is priced before the next action is evaluated. */
  async createRecorder(sessionId: string): Promise<UsageRecorder> {
    const { calculateSurchargeUsd, findLibraryPrice } = await import('./library-prices');
    const { priceTable, views, transcripts } = this.dependencies;
    return (usageId, usage, at = new Date()) => {
      priceTable.importLibraryPrice(usage.model, findLibraryPrice);
      const wasCapReached = views.getSession(sessionId).spendCapReached;
      this.saveEntry({
        ...usage,
        surchargeUsd: calculateSurchargeUsd(usage),
        sessionId,
        usageId,
        day: formatCalendarDay(at),
      });
      if (!wasCapReached && views.getSession(sessionId).spendCapReached) {
        transcripts.appendSystemEvent(sessionId, { code: 'spend_cap_reached' });
      }
    };
  }

  /** Covers today and the `days - 1` days before it. */
  getReport(days: number): UsageReport {
    const { database, machineId, priceTable } = this.dependencies;
    const firstDate = new Date();
    firstDate.setDate(firstDate.getDate() - (days - 1));
    const rows = database
      .select({
        day: usageTotals.day,
        repo: sessions.repo,
        model: usageTotals.model,
        inputTokens: sum(usageTotals.inputTokens).mapWith(Number),
        outputTokens: sum(usageTotals.outputTokens).mapWith(Number),
        cacheReadTokens: sum(usageTotals.cacheReadTokens).mapWith(Number),
        cacheWriteTokens: sum(usageTotals.cacheWriteTokens).mapWith(Number),
        surchargeUsd: sum(usageTotals.surchargeUsd).mapWith(Number),
      })
      .from(usageTotals)
      .innerJoin(sessions, eq(sessions.id, usageTotals.sessionId))
      .where(gte(usageTotals.day, formatCalendarDay(firstDate)))
      .groupBy(usageTotals.day, sessions.repo, usageTotals.model)
      .orderBy(usageTotals.day)
      .all();
    const records = rows
      .filter((row) => sumTokens(row) > 0)
      .map((row) => {
        const { surchargeUsd, ...record } = row;
        return { ...record, machineId, costUsd: priceTable.estimateCostUsd(row) ?? 0 };
      });
    return { records, prices: priceTable.listPrices() };
  }

  private saveEntry(entry: UsageEntry): void {
    const { database, publisher } = this.dependencies;
    const { sessionId, usageId } = entry;
    publisher.runTransaction(() => {
      const previousEntry = database
        .delete(usageEntries)
        .where(and(eq(usageEntries.sessionId, sessionId), eq(usageEntries.usageId, usageId)))
        .returning()
        .get();
      if (previousEntry) {
        this.addToTotals(previousEntry, -1);
      }
      // A replay keeps the day on which the request was first reported.
      const datedEntry = { ...entry, day: previousEntry?.day ?? entry.day };
      database.insert(usageEntries).values(datedEntry).run();
      this.addToTotals(datedEntry, 1);
      publisher.publishSession(sessionId);
    });
  }

  private addToTotals(entry: UsageEntry, sign: 1 | -1): void {
    const { sessionId, model, day } = entry;
    const change = {
      inputTokens: sign * entry.inputTokens,
      outputTokens: sign * entry.outputTokens,
      cacheReadTokens: sign * entry.cacheReadTokens,
      cacheWriteTokens: sign * entry.cacheWriteTokens,
      surchargeUsd: sign * entry.surchargeUsd,
    };
    const addChange = (column: keyof typeof change) => sql`${usageTotals[column]} + ${change[column]}`;
    this.dependencies.database
      .insert(usageTotals)
      .values({ sessionId, model, day, ...change })
      .onConflictDoUpdate({
        target: [usageTotals.sessionId, usageTotals.model, usageTotals.day],
        set: {
          inputTokens: addChange('inputTokens'),
          outputTokens: addChange('outputTokens'),
          cacheReadTokens: addChange('cacheReadTokens'),
          cacheWriteTokens: addChange('cacheWriteTokens'),
          surchargeUsd: addChange('surchargeUsd'),
        },
      })
      .run();
  }
}
