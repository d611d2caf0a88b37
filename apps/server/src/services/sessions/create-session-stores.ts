import type { AgentAction } from '../agents/agent-action';
import { AttachmentStore } from '../attachments/attachment-store';
import { AllowRuleStore } from '../autonomy/allow-rule-store';
import { AutonomyStore } from '../autonomy/autonomy-store';
import { RateLimitStore } from '../models/rate-limit-store';
import { ActionEvaluator } from '../permissions/action-evaluator';
import type { ClassificationContext } from '../permissions/classification';
import { PermissionBroker } from '../permissions/permission-broker';
import { QuestionBroker } from '../permissions/question-broker';
import type { ServiceContext } from '../service-context';
import { StorageReserve } from '../storage-reserve';
import { TranscriptStore } from '../transcripts/transcript-store';
import { PriceTable } from '../usage/price-table';
import { UsageService } from '../usage/usage-service';
import { ChangePublisher } from './change-publisher';
import { MessageQueue } from './message-queue';
import { SessionLifecycle } from './session-lifecycle';
import { SessionStore } from './session-store';
import { SessionViews } from './session-views';

/** Keeps the shell parser and the rules, a sixth of the bundle, out of the server's start. */
async function classifyActionLazily(action: AgentAction, context: ClassificationContext) {
  const { classifyAction } = await import('../permissions/classifier/classify-action');
  return classifyAction(action, context);
}

/** The stored state of sessions and the approval path. None of it depends on who runs the agent. */
export function createSessionStores({ config, database, eventBus, logger, machineId }: ServiceContext) {
  /** The cap and the prices are part of every session. Clients poll for the sessions that are not active. */
  function publishSpendChange(): void {
    views.invalidateCache();
    sessions.listActiveRows().forEach(({ id }) => publisher.publishSession(id));
  }

  const autonomy = new AutonomyStore(database, publishSpendChange);
  const priceTable = new PriceTable(database, publishSpendChange);
  const allowRules = new AllowRuleStore(database);
  const views = new SessionViews({ database, machineId, autonomy, priceTable });
  const publisher = new ChangePublisher({ database, eventBus }, views);
  const sessions = new SessionStore(database, publisher);
  const transcripts = new TranscriptStore(database, publisher);
  const storageReserve = new StorageReserve(config.dataDirectory);
  const stores = {
    storageReserve,
    autonomy,
    priceTable,
    allowRules,
    views,
    publisher,
    sessions,
    transcripts,
  };

  const messageQueue = new MessageQueue({ ...stores, database });
  const permissions = new PermissionBroker({ ...stores, database });
  const questions = new QuestionBroker({ ...stores, database });
  const directories = { homeDirectory: config.homeDirectory, dataDirectory: config.dataDirectory };
  return {
    ...stores,
    messageQueue,
    permissions,
    questions,
    lifecycle: new SessionLifecycle({
      ...stores,
      messageQueue,
      permissions,
      questions,
      machineName: config.machineName,
    }),
    evaluator: new ActionEvaluator({ ...stores, classifyAction: classifyActionLazily, directories, logger }),
    usage: new UsageService({ ...stores, database, machineId }),
    attachments: new AttachmentStore(database, config.dataDirectory),
    rateLimits: new RateLimitStore(),
  };
}
