import type { RepoCatalog } from '../git/repo-catalog';
import type { ModelCatalog } from '../models/model-catalog';
import type { ChangeTracker } from '../results/change-tracker';
import type { ServiceContext } from '../service-context';
import type { createSessionStores } from '../sessions/create-session-stores';
import type { RunSupervisor } from '../sessions/runs/run-supervisor';
import type { ExternalStore } from './external-store';

export interface ExternalDependencies extends ServiceContext, ReturnType<typeof createSessionStores> {
  externalStore: ExternalStore;
  supervisor: RunSupervisor;
  models: ModelCatalog;
  repoCatalog: RepoCatalog;
  changeTracker: ChangeTracker;
}
