import type { GitClient } from '../git/git-client';
import type { ServiceContext } from '../service-context';
import { BranchPublisher } from './branch-publisher';
import { ChangeTracker } from './change-tracker';
import { FindingStore } from './finding-store';
import { ResultService } from './result-service';
import { ResultStore } from './result-store';

export function createResultServices(
  context: Pick<ServiceContext, 'config' | 'database' | 'logger'>,
  git: GitClient,
) {
  const { config, database } = context;
  const store = new ResultStore(database);
  const findings = new FindingStore(database);
  const changeTracker = new ChangeTracker(context, git, store);
  const branchPublisher = new BranchPublisher(git, config.agentEnvironment.PATH);
  const results = new ResultService({ config, database, store, findings, changeTracker, branchPublisher });
  return { changeTracker, findings, results };
}

export type ResultServices = ReturnType<typeof createResultServices>;
