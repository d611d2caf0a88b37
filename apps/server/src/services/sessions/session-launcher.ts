import type { LaunchOptions, Session } from '@pennant/shared';

import type { AttachmentStore } from '../attachments/attachment-store';
import type { RepoCatalog } from '../git/repo-catalog';
import type { WorktreeService } from '../git/worktree-service';
import type { ModelCatalog } from '../models/model-catalog';
import type { ChangePublisher } from './change-publisher';
import { createTitle } from './create-title';
import type { MessageQueue } from './message-queue';
import type { RunSupervisor } from './runs/run-supervisor';
import type { SessionStore } from './session-store';
import type { SessionViews } from './session-views';

interface SessionLauncherDependencies {
  publisher: ChangePublisher;
  views: SessionViews;
  sessions: SessionStore;
  messageQueue: MessageQueue;
  supervisor: RunSupervisor;
  models: ModelCatalog;
  attachments: AttachmentStore;
  repoCatalog: RepoCatalog;
  worktrees: WorktreeService;
}

export class SessionLauncher {
  constructor(private readonly dependencies: SessionLauncherDependencies) {}

  /** Throws the errors that `launchSession` would, and starts nothing. */
  async validateLaunch(options: LaunchOptions): Promise<void> {
    await this.resolveOptions(options);
  }

  /** Resolves with the session in `starting`. A repeat with the same `sessionId` launches nothing. */
  async launchSession(
    options: LaunchOptions,
    origin: { launchSource: 'app' | 'schedule'; sessionId: string },
  ): Promise<Session> {
    const { publisher, views, sessions, messageQueue, supervisor } = this.dependencies;
    const { launchSource, sessionId } = origin;
    if (sessions.findRow(sessionId)) {
      return views.getSession(sessionId);
    }
    const { location, model, attachments } = await this.resolveOptions(options);
    publisher.runTransaction(() => {
      sessions.createSession({
        ...location,
        id: sessionId,
        launchSource,
        status: 'starting',
        title: createTitle(options.prompt),
        prompt: options.prompt,
        agentType: model.agentType,
        model: model.id,
        modelName: model.name,
        autonomous: launchSource === 'schedule' || options.autonomous,
        planMode: options.planMode,
        expireUnansweredRequests: options.expireUnansweredRequests,
      });
      messageQueue.enqueueMessage(sessionId, { id: sessionId, text: options.prompt, attachments });
      // The prompt opens the transcript, ahead of the set-up output.
      messageQueue.beginDelivery(sessionId);
    });
    supervisor.deliverMessages(sessionId);
    return views.getSession(sessionId);
  }

  private async resolveOptions(options: LaunchOptions) {
    const { attachments, models } = this.dependencies;
    return {
      attachments: attachments.getAttachments(options.attachmentIds),
      location: await this.resolveLocation(options),
      model: await models.getModel(options.model, options.agentType),
    };
  }

  private async resolveLocation({ repo: repoPath, worktree, prompt, baseBranch }: LaunchOptions) {
    const { repoCatalog, worktrees } = this.dependencies;
    const repo = await repoCatalog.getRepo(repoPath);
    if (!worktree) {
      const { path, branch, baseCommit } = await worktrees.planWorktree({ repo, prompt, baseBranch });
      return { repo: repo.path, worktree: path, branch, baseCommit, isWorktreeReady: false };
    }
    const { path, branch } = repoCatalog.getWorktree(repo, worktree);
    return { repo: repo.path, worktree: path, branch };
  }
}
