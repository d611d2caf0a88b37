import { ApiError } from '@pennant/shared';

import type { SessionRow } from '../../db/schema/sessions';
import type { AgentAdapter } from '../agents/agent-adapter';
import type { RepoCatalog } from '../git/repo-catalog';
import type { RepoSettingsStore } from '../git/repo-settings-store';
import type { WorktreeService } from '../git/worktree-service';
import { ModelCatalog } from '../models/model-catalog';
import { ProcessRegistry } from '../processes/process-registry';
import type { ChangeTracker } from '../results/change-tracker';
import type { ServiceContext } from '../service-context';
import { createSessionStores } from './create-session-stores';
import { MessageService } from './message-service';
import { recoverSessions } from './recover-sessions';
import type { ToolProvider } from './runs/agent-connection';
import { AgentSlots } from './runs/agent-slots';
import { RunSupervisor } from './runs/run-supervisor';
import { SessionArchiver } from './session-archiver';
import { SessionControls } from './session-controls';
import { SessionLauncher } from './session-launcher';
import { ShellRunner } from './shell/shell-runner';

interface SessionServiceOptions {
  agentAdapters: AgentAdapter[];
  toolProviders: ToolProvider[];
  repoCatalog: RepoCatalog;
  repoSettings: RepoSettingsStore;
  worktrees: WorktreeService;
  changeTracker: ChangeTracker;
}

export function createSessionServices(context: ServiceContext, options: SessionServiceOptions) {
  const { config, database, logger } = context;
  const { agentAdapters } = options;

  function getAdapter({ agentType }: SessionRow): AgentAdapter {
    const adapter = agentAdapters.find((candidate) => candidate.agentType === agentType);
    if (!adapter) {
      throw new ApiError('agent_not_installed', `agentType ${agentType} has no adapter`);
    }
    return adapter;
  }

  const stores = createSessionStores(context);
  const processes = new ProcessRegistry(database, logger);
  const models = new ModelCatalog({
    database,
    logger,
    adapters: agentAdapters,
    environment: config.agentEnvironment,
  });
  const shellRunner = new ShellRunner({ ...context, ...stores, processes });
  const dependencies = { ...context, ...options, ...stores, processes, models, shellRunner, getAdapter };
  const supervisor = new RunSupervisor({
    ...dependencies,
    slots: new AgentSlots(config.maxConcurrentAgents),
  });
  const archiver = new SessionArchiver({ ...dependencies, supervisor });

  return {
    ...stores,
    models,
    supervisor,
    archiver,
    launcher: new SessionLauncher({ ...dependencies, supervisor }),
    controls: new SessionControls({ ...dependencies, supervisor }),
    messages: new MessageService({ ...dependencies, supervisor, archiver }),

    startSessions: () => recoverSessions({ ...dependencies, supervisor }),

    async stopSessions(): Promise<void> {
      // A run that is in its set-up command ends only when that command does.
      await Promise.all([supervisor.shutDown(), shellRunner.terminateCommands(), models.waitForRefreshes()]);
      stores.lifecycle.cancelRetries();
    },
  };
}
