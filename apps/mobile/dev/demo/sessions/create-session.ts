import { ApiError, type LaunchOptions } from '@pennant/shared';

import { getModel } from '../data/models';
import { createTimestamp } from '../demo-clock';
import { createId, type DemoState, getAttachments, getRepo } from '../demo-state';
import { DemoSession, type SessionFields } from './demo-session';

const MAX_TITLE_LENGTH = 60;
const BRANCH_WORD_COUNT = 4;

function resolveWorktree(state: DemoState, options: LaunchOptions, title: string) {
  const repo = getRepo(state, options.repo);
  if (options.worktree) {
    const worktree = repo.worktrees.find((candidate) => candidate.path === options.worktree);
    if (!worktree) {
      throw new ApiError(
        'worktree_not_found',
        `worktree ${options.worktree} is not a worktree of repo ${repo.path}`,
      );
    }
    return worktree;
  }
  const branch = (title.toLowerCase().match(/[a-z0-9]+/g) ?? ['session'])
    .slice(0, BRANCH_WORD_COUNT)
    .join('-');
  const worktree = { path: `${state.homeDirectory}/pennant-worktrees/${repo.name}/${branch}`, branch };
  if (!repo.worktrees.some((candidate) => candidate.path === worktree.path)) {
    repo.worktrees.push(worktree);
  }
  return worktree;
}

/** Creates a `starting` session whose transcript holds the prompt. */
export function createSession(
  state: DemoState,
  options: LaunchOptions,
  overrides: Partial<SessionFields> = {},
  timeOffsetMs = 0,
): DemoSession {
  const model = getModel(options.model);
  const attachments = getAttachments(state, options.attachmentIds);
  const title = overrides.title ?? options.prompt.trim().replace(/\s+/g, ' ').slice(0, MAX_TITLE_LENGTH);
  const worktree = resolveWorktree(state, options, title);
  const startedAt = createTimestamp(timeOffsetMs);
  const session = new DemoSession(state, {
    id: createId('session'),
    machineId: state.machine.id,
    repo: options.repo,
    worktree: worktree.path,
    branch: worktree.branch,
    agentType: model.agentType,
    model: model.id,
    modelName: model.name,
    launchSource: 'app',
    title,
    status: 'starting',
    currentTask: null,
    isWaitingForCapacity: false,
    isInTerminal: false,
    acceptsFollowUp: true,
    isUnread: false,
    contextUsedPct: 0,
    gateEnabled: false,
    autonomous: options.autonomous ?? false,
    planMode: options.planMode ?? false,
    spendUsd: 0,
    spendCapUsd: null,
    unpricedModel: null,
    startedAt,
    updatedAt: startedAt,
    endedAt: null,
    archivedAt: null,
    ...overrides,
  });
  session.timeOffsetMs = timeOffsetMs;
  session.appendEvent({ kind: 'user', text: options.prompt, payload: { attachments } });
  state.recentPrompts = [
    options.prompt,
    ...state.recentPrompts.filter((prompt) => prompt !== options.prompt),
  ];
  return session;
}
