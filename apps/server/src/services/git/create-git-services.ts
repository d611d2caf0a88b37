import type { ServiceContext } from '../service-context';
import { GitClient } from './git-client';
import { RepoCatalog } from './repo-catalog';
import { RepoSettingsStore } from './repo-settings-store';
import { WorktreeService } from './worktree-service';

export function createGitServices({ config, database }: Pick<ServiceContext, 'config' | 'database'>) {
  const git = new GitClient(config.agentEnvironment);
  const repoSettings = new RepoSettingsStore(database);
  return {
    git,
    repoSettings,
    repoCatalog: new RepoCatalog(git, config),
    worktrees: new WorktreeService(git, repoSettings, config.worktreeDirectory),
  };
}

export type GitServices = ReturnType<typeof createGitServices>;
