import { isDeepStrictEqual } from 'node:util';

import type {
  BaseHookInput,
  CanUseTool,
  HookCallback,
  Options,
  PermissionResult,
  Settings,
} from '@anthropic-ai/claude-agent-sdk/core';

import type { ActionAuthorization, AgentSink } from '../agent-adapter';
import {
  PLAN_MODE_DENIAL,
  requestAnswers,
  requestAuthorization,
  UNANSWERED_QUESTION_MESSAGE,
} from '../request-authorization';
import { addAnswers, createClaudeAction, parseQuestions, type ActionContext } from './create-claude-action';
import type { ClaudeMessageHandler } from './message-handler';
import type { SubagentUsageReader } from './subagent-usage-reader';
import type { ClaudeToolUse } from './tool-use';

/** A hook waits for the user. This is close to the longest timer that Node supports, 24 days. */
const HOOK_TIMEOUT_SECONDS = 2_000_000;

/** Settings that outrank the user's and the repository's. */
const ENFORCED_SETTINGS: Settings = {
  // Selects the default directory, the only one where a plan may be written without approval.
  plansDirectory: '',
  env: {
    // Minimal mode runs no hooks.
    CLAUDE_CODE_SIMPLE: '0',
    // A `cd` that persisted would move the parallel commands that were authorized for another directory.
    CLAUDE_BASH_MAINTAIN_PROJECT_WORKING_DIR: '1',
  },
};

export const SHELL_INSTRUCTIONS =
  'Every Bash command starts in the working directory: `cd` does not persist.';

/**
 * Sends every tool call to the sink. The decision is made in the PreToolUse hook, because a denial there
 * outranks allow rules, permission modes and other hooks, any of which can skip `canUseTool`.
 */
export class ClaudePermissionHandler {
  private readonly allowedCalls = new Map<string, { input: unknown; hookInput: BaseHookInput }>();

  constructor(
    private readonly sink: AgentSink,
    private readonly context: Omit<ActionContext, 'currentDirectory'>,
    private readonly messageHandler: ClaudeMessageHandler,
    private readonly subagentUsageReader: SubagentUsageReader,
  ) {}

  createQueryOptions(): Pick<Options, 'hooks' | 'canUseTool' | 'settings'> {
    const blockingMatcher = {
      hooks: [this.handleToolHook],
      onFailure: 'block' as const,
      timeout: HOOK_TIMEOUT_SECONDS,
    };
    const observingMatcher = { hooks: [this.handleLifecycleHook] };
    return {
      settings: ENFORCED_SETTINGS,
      canUseTool: this.handlePermissionPrompt,
      hooks: {
        PreToolUse: [blockingMatcher],
        PreSkillShellCommand: [blockingMatcher],
        SessionStart: [observingMatcher],
        Stop: [observingMatcher],
        SubagentStop: [observingMatcher],
      },
    };
  }

  private readonly handleLifecycleHook: HookCallback = async (hookInput) => {
    await this.recordUsage(hookInput, null);
    return {};
  };

  private readonly handleToolHook: HookCallback = async (hookInput, _toolUseId, { signal }) => {
    const hookEventName = hookInput.hook_event_name;
    if (hookEventName !== 'PreToolUse' && hookEventName !== 'PreSkillShellCommand') return {};
    const toolUse = {
      id: hookInput.tool_use_id,
      name: hookInput.tool_name,
      input: Object(hookInput.tool_input),
    };
    if (hookEventName === 'PreToolUse') {
      await Promise.all([
        this.messageHandler.waitForResponseEnd(toolUse.id, signal),
        this.recordUsage(hookInput, toolUse.id),
      ]);
    }

    const authorization = await this.authorizeToolUse(toolUse, hookInput, signal);
    if (!authorization.isAllowed) {
      const permissionDecisionReason = authorization.message;
      return { hookSpecificOutput: { hookEventName, permissionDecision: 'deny', permissionDecisionReason } };
    }
    if (hookEventName === 'PreSkillShellCommand') return {};

    // "ask" leads to `canUseTool`, which receives the input as other hooks left it.
    this.allowedCalls.set(toolUse.id, { input: toolUse.input, hookInput });
    return { hookSpecificOutput: { hookEventName, permissionDecision: 'ask' } };
  };

  private readonly handlePermissionPrompt: CanUseTool = async (name, input, { toolUseID, signal }) => {
    const allowedCall = this.allowedCalls.get(toolUseID);
    this.allowedCalls.delete(toolUseID);
    if (name === 'AskUserQuestion') return this.askQuestions(input, signal);

    if (!isDeepStrictEqual(allowedCall?.input, input)) {
      const hookInput = allowedCall?.hookInput ?? { cwd: this.context.worktree };
      const authorization = await this.authorizeToolUse({ id: toolUseID, name, input }, hookInput, signal);
      if (!authorization.isAllowed) return { behavior: 'deny', message: authorization.message };
    }
    return { behavior: 'allow', updatedInput: input };
  };

  private async authorizeToolUse(
    toolUse: ClaudeToolUse,
    { cwd, permission_mode }: Pick<BaseHookInput, 'cwd' | 'permission_mode'>,
    signal: AbortSignal,
  ): Promise<ActionAuthorization> {
    const action = createClaudeAction(toolUse, { ...this.context, currentDirectory: cwd });
    if (!action) return { isAllowed: true };
    if (action.kind === 'file_edit' && permission_mode === 'plan') return PLAN_MODE_DENIAL;
    return requestAuthorization(this.sink, action, signal);
  }

  private async askQuestions(input: Record<string, unknown>, signal: AbortSignal): Promise<PermissionResult> {
    const answers = await requestAnswers(this.sink, parseQuestions(input), signal);
    if (!answers) return { behavior: 'deny', message: UNANSWERED_QUESTION_MESSAGE };
    return { behavior: 'allow', updatedInput: addAnswers(input, answers) };
  }

  private async recordUsage(hookInput: BaseHookInput, toolUseId: string | null): Promise<void> {
    if (hookInput.agent_id) {
      // Claude Code's internal agents, such as the one that compacts, have no type and no transcript.
      if (hookInput.agent_type) await this.subagentUsageReader.recordUsage(hookInput, toolUseId);
    } else if (hookInput.context_window) {
      this.messageHandler.setContextWindowSize(hookInput.context_window.context_window_size);
    }
  }
}
