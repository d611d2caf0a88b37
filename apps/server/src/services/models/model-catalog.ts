import { type AgentModel, type AgentType, ApiError } from '@pennant/shared';
import { eq } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../../db/database';
import { modelLists } from '../../db/schema/model-lists';
import type { AgentAdapter } from '../agents/agent-adapter';

const MAX_LIST_AGE_MS = 10 * 60_000;

interface ModelCatalogDependencies {
  database: Database;
  adapters: readonly AgentAdapter[];
  environment: Record<string, string>;
  logger: Logger;
}

/** Listing models starts an agent process, so a stored list answers and is refreshed in the background. */
export class ModelCatalog {
  private readonly pendingRefreshes = new Map<AgentType, Promise<AgentModel[]>>();

  constructor(private readonly dependencies: ModelCatalogDependencies) {}

  async listModels(): Promise<AgentModel[]> {
    const lists = await Promise.all(this.dependencies.adapters.map((adapter) => this.getList(adapter)));
    return lists.flat();
  }

  async getModel(modelId: string, agentType?: AgentType): Promise<AgentModel> {
    const adapters = this.dependencies.adapters.filter(
      (adapter) => agentType === undefined || adapter.agentType === agentType,
    );
    const availableIds: string[] = [];
    for (const adapter of adapters) {
      const models = await this.getList(adapter);
      const model = models.find(({ id }) => id === modelId);
      if (model) {
        return model;
      }
      availableIds.push(...models.map(({ id }) => id));
    }
    throw availableIds.length > 0
      ? new ApiError('unknown_model', `model must be one of ${availableIds.join(', ')}, received ${modelId}`)
      : new ApiError(
          'agent_not_installed',
          `program ${agentType ?? 'claude or codex'} lists no models; install it in a directory on the server's PATH`,
        );
  }

  async waitForRefreshes(): Promise<void> {
    await Promise.all(this.pendingRefreshes.values());
  }

  private async getList(adapter: AgentAdapter): Promise<AgentModel[]> {
    const { database } = this.dependencies;
    const storedList = database
      .select()
      .from(modelLists)
      .where(eq(modelLists.agentType, adapter.agentType))
      .get();
    // An empty list is never reused, so that an agent is offered as soon as it is installed.
    if (!storedList || storedList.models.length === 0) {
      return this.refreshList(adapter);
    }
    if (Date.now() - storedList.listedAtMs > MAX_LIST_AGE_MS) {
      void this.refreshList(adapter);
    }
    return storedList.models;
  }

  private refreshList(adapter: AgentAdapter): Promise<AgentModel[]> {
    const { agentType } = adapter;
    const refresh =
      this.pendingRefreshes.get(agentType) ??
      this.fetchList(adapter).finally(() => this.pendingRefreshes.delete(agentType));
    this.pendingRefreshes.set(agentType, refresh);
    return refresh;
  }

  private async fetchList(adapter: AgentAdapter): Promise<AgentModel[]> {
    const { database, environment, logger } = this.dependencies;
    const { agentType } = adapter;
    try {
      const list = { agentType, models: await adapter.listModels(environment), listedAtMs: Date.now() };
      database
        .insert(modelLists)
        .values(list)
        .onConflictDoUpdate({ target: modelLists.agentType, set: list })
        .run();
      return list.models;
    } catch (error) {
      logger.error({ err: error, agentType }, 'Failed to list models');
      return [];
    }
  }
}
