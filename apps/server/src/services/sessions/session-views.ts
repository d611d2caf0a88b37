import { ApiError, isSpendCapReached, type Session, type SessionStatus, sumTokens } from '@pennant/shared';

import type { AutonomyStore } from '../autonomy/autonomy-store';
import { toInlinePermissionRequest } from '../permissions/to-permission-request';
import type { ServiceContext } from '../service-context';
import type { PriceTable, UsageTotal } from '../usage/price-table';
import { prepareViewQueries } from './session-view-queries';

interface SessionViewsDependencies extends Pick<ServiceContext, 'database' | 'machineId'> {
  autonomy: AutonomyStore;
  priceTable: PriceTable;
}

function groupBySessionId<Row extends { sessionId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.sessionId) ?? [];
    group.push(row);
    groups.set(row.sessionId, group);
  }
  return groups;
}

function createJsonArray(elements: Buffer[]): Buffer<ArrayBuffer> {
  const comma = Buffer.from(',');
  const chunks: Buffer[] = [Buffer.from('[')];
  for (const element of elements) {
    if (chunks.length > 1) {
      chunks.push(comma);
    }
    chunks.push(element);
  }
  return Buffer.concat([...chunks, Buffer.from(']')]);
}

function getWaitingStatus(permissionCount: number, questionCount: number): SessionStatus | null {
  if (permissionCount > 0) {
    return 'waiting_permission';
  }
  return questionCount > 0 ? 'waiting_answer' : null;
}

/** Builds each `Session` as clients see it. Every phone polls the list, so it is cached as encoded JSON. */
export class SessionViews {
  private readonly queries: ReturnType<typeof prepareViewQueries>;
  private readonly jsonBySessionId = new Map<string, Buffer>();
  private listedIds: string[] | null = null;
  private listJson: Buffer<ArrayBuffer> | null = null;
  private version = 0;

  constructor(private readonly dependencies: SessionViewsDependencies) {
    this.queries = prepareViewQueries(dependencies.database);
  }

  getSession(sessionId: string): Session {
    const [session] = this.getSessions([sessionId]);
    if (!session) {
      throw new ApiError('not_found', `session ${sessionId} does not exist`);
    }
    return session;
  }

  /** Keeps the order of `sessionIds`. */
  getSessions(sessionIds: string[]): Session[] {
    const parameters = { ids: JSON.stringify(sessionIds) };
    const rowsById = new Map(this.queries.sessions.all(parameters).map((row) => [row.id, row]));
    const permissions = groupBySessionId(this.queries.pendingPermissions.all(parameters));
    const questions = groupBySessionId(this.queries.pendingQuestions.all(parameters));
    const usage = groupBySessionId(this.queries.usageTotals.all(parameters));

    return sessionIds
      .flatMap((sessionId) => rowsById.get(sessionId) ?? [])
      .map((row) => {
        const pendingPermissions = permissions.get(row.id)?.map(toInlinePermissionRequest) ?? [];
        const pendingQuestions = questions.get(row.id) ?? [];
        return {
          ...row,
          ...this.calculateSpend(usage.get(row.id) ?? [], row.spendCapUsd),
          machineId: this.dependencies.machineId,
          status: getWaitingStatus(pendingPermissions.length, pendingQuestions.length) ?? row.status,
          pendingPermissions,
          pendingQuestions,
        };
      });
  }

  /** The sessions that are not archived, newest first. */
  getListJson(): Buffer<ArrayBuffer> {
    if (this.listJson === null) {
      const sessionIds = (this.listedIds ??= this.queries.listedIds.all().map(({ id }) => id));
      for (const session of this.getSessions(sessionIds.filter((id) => !this.jsonBySessionId.has(id)))) {
        this.jsonBySessionId.set(session.id, Buffer.from(JSON.stringify(session)));
      }
      this.listJson = createJsonArray(sessionIds.flatMap((id) => this.jsonBySessionId.get(id) ?? []));
    }
    return this.listJson;
  }

  /** Changes whenever `getListJson` may have changed. */
  getVersion(): number {
    return this.version;
  }

  /** Without `sessionId`, invalidates every session. */
  invalidateCache(sessionId?: string): void {
    if (sessionId === undefined) {
      this.jsonBySessionId.clear();
    } else {
      this.jsonBySessionId.delete(sessionId);
    }
    this.listJson = null;
    this.version += 1;
  }

  /** Call it when a session may have been created or archived. */
  invalidateListedIds(): void {
    this.listedIds = null;
  }

  private calculateSpend(totals: UsageTotal[], sessionSpendCapUsd: number | null) {
    const { autonomy, priceTable } = this.dependencies;
    let spendUsd = 0;
    let unpricedModel: string | null = null;
    for (const total of totals) {
      const costUsd = priceTable.estimateCostUsd(total);
      if (costUsd !== null) {
        spendUsd += costUsd;
      } else if (sumTokens(total) > 0) {
        unpricedModel = total.model;
      }
    }
    const spendCapUsd = sessionSpendCapUsd ?? autonomy.getPolicy().spendCapUsd;
    const spendCapReached = isSpendCapReached({
      spendUsd,
      spendCapUsd,
      hasUnpricedModel: unpricedModel !== null,
    });
    return { spendUsd, spendCapUsd, spendCapReached, unpricedModel };
  }
}
