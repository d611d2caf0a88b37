import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { ToolResultPayload } from '@pennant/shared';

import type { AgentAction } from '../agents/agent-action';
import { addAnswers, createClaudeAction, parseQuestions } from '../agents/claude/create-claude-action';
import { type ClaudeToolUse, getString } from '../agents/claude/tool-use';
import { readTextFile } from '../agents/read-text-file';
import { FAILED_EVALUATION } from '../permissions/action-evaluator';
import { createDenialMessage } from '../permissions/create-denial-message';
import type { PermissionOutcome } from '../permissions/permission-broker';
import { getPlansDirectory } from './claude-files';
import type { ExternalDependencies } from './external-dependencies';
import { createAskOutput, type HookInput, type HookOutput } from './hook-input';

/** A tool call between its PreToolUse hook and its result. */
interface OpenCall {
  toolUse: ClaudeToolUse;
  agentId?: string;
  isAction: boolean;
  hasStarted: boolean;
  permissionId?: string;
  /** The user's reason for a denial from the phone. */
  denialMessage?: string;
  questions?: { id: string; text: string }[];
}

interface OpenDialog {
  toolCallId: string;
  /** Resolves with the phone's answer, or with null once the dialog has closed without it. */
  output: Promise<HookOutput>;
}

function createDecisionOutput(decision: Record<string, unknown>): HookOutput {
  return { hookSpecificOutput: { hookEventName: 'PermissionRequest', decision } };
}

/**
 * Mirrors a terminal's permission dialogs and questions as requests. Claude Code takes the first answer, from
 * the keyboard or the hook, and does not say which. So only what happens to the call settles its request.
 */
export class ExternalRequests {
  private readonly openCalls = new Map<string, OpenCall>();

  constructor(
    private readonly dependencies: ExternalDependencies,
    private readonly session: { id: string; worktree: string },
  ) {}

  /** Returns `ask` or nothing. `allow` would override the user's own Claude Code settings. */
  async checkToolUse(input: HookInput): Promise<HookOutput> {
    const { evaluator, autonomy } = this.dependencies;
    const toolUse = { id: input.tool_use_id, name: input.tool_name, input: input.tool_input };
    const action = this.createAction(toolUse, input);
    this.openCalls.set(toolUse.id, {
      toolUse,
      agentId: input.agent_id,
      isAction: !!action,
      hasStarted: false,
    });
    if (!action) {
      return null;
    }
    const evaluation = await evaluator.evaluateAction(this.session.id, action);
    const { decision, description } = evaluation;
    const isTierOnly = decision.requiresApproval && decision.approvalReason === 'tier';
    const defersToAgentSettings =
      isTierOnly && autonomy.getPolicy().tier !== 'off' && evaluation !== FAILED_EVALUATION;
    return decision.requiresApproval && !defersToAgentSettings ? createAskOutput(description) : null;
  }

  /** A PermissionRequest input has no `tool_use_id`, and another hook may have rewritten its `tool_input`. */
  findToolCallId({ tool_name, tool_input, agent_id }: HookInput): string | undefined {
    const candidates = [...this.openCalls.values()]
      .filter((call) => call.toolUse.name === tool_name && call.agentId === agent_id)
      .filter((call) => !call.hasStarted && !call.permissionId && !call.questions);
    const exactMatch = candidates.find(({ toolUse }) => isDeepStrictEqual(toolUse.input, tool_input));
    return (exactMatch ?? candidates.at(-1))?.toolUse.id;
  }

  async openDialog(input: HookInput, toolCallId: string = randomUUID()): Promise<OpenDialog> {
    const toolUse = { id: toolCallId, name: input.tool_name, input: input.tool_input };
    const isQuestion = toolUse.name === 'AskUserQuestion';
    const call: OpenCall = { toolUse, agentId: input.agent_id, isAction: !isQuestion, hasStarted: false };
    this.openCalls.set(toolCallId, call);
    if (isQuestion) {
      return { toolCallId, output: this.askQuestions(call) };
    }
    const { evaluator, permissions } = this.dependencies;
    const action = this.createAction(toolUse, input) ?? createToolAction(toolUse);
    const { decision, ...evaluation } = await evaluator.evaluateAction(this.session.id, action);
    const { permissionId, outcome } = permissions.requestApproval(this.session.id, {
      ...evaluation,
      action,
      approvalReason: decision.requiresApproval ? decision.approvalReason : 'agent_settings',
      // An allow rule would not remove this prompt.
      allowRuleTarget: null,
    });
    call.permissionId = permissionId;
    return { toolCallId, output: outcome.then((result) => this.toHookOutput(call, result)) };
  }

  isCallOpen(toolCallId: string): boolean {
    return this.openCalls.get(toolCallId)?.hasStarted === false;
  }

  recordCallStart(toolCallId: string): void {
    const call = this.openCalls.get(toolCallId);
    if (call) {
      call.hasStarted = true;
      this.resolvePermission(call, { status: 'approved' });
    }
  }

  /** Settles the call's request, and returns what let the call run. */
  recordCallResult(result: ToolResultPayload, toolUseResult: unknown): ToolResultPayload['allowedBy'] {
    const call = this.openCalls.get(result.toolCallId);
    if (!call) {
      return undefined;
    }
    this.openCalls.delete(result.toolCallId);
    const hasRun = call.hasStarted || !result.isError;
    this.resolvePermission(
      call,
      hasRun ? { status: 'approved' } : { status: 'denied', message: call.denialMessage },
    );
    this.resolveQuestions(call, Object(Object(toolUseResult).answers));
    if (!hasRun || !call.isAction) {
      return undefined;
    }
    return call.permissionId ? 'user' : 'agent_settings';
  }

  /** Ends the call's hook, if it still waits, and leaves its dialog to the keyboard. */
  expireCall(toolCallId: string): void {
    const call = this.openCalls.get(toolCallId);
    if (call) {
      this.resolvePermission(call, { status: 'expired' });
      this.resolveQuestions(call, {});
    }
  }

  hasOpenDialog(): boolean {
    return [...this.openCalls.values()].some(
      (call) => !call.hasStarted && (call.permissionId ?? call.questions),
    );
  }

  expireCalls(): void {
    [...this.openCalls.keys()].forEach((toolCallId) => this.expireCall(toolCallId));
    this.openCalls.clear();
  }

  private createAction(toolUse: ClaudeToolUse, input: HookInput): AgentAction | null {
    return createClaudeAction(toolUse, {
      worktree: this.session.worktree,
      currentDirectory: input.cwd,
      plansDirectory: getPlansDirectory(input.transcript_path),
      readFile: readTextFile,
    });
  }

  private async askQuestions(call: OpenCall): Promise<HookOutput> {
    const { questions, views } = this.dependencies;
    const listPendingQuestions = () => views.getSession(this.session.id).pendingQuestions;
    const earlierIds = new Set(listPendingQuestions().map(({ id }) => id));
    const pendingAnswers = questions.askQuestions(this.session.id, parseQuestions(call.toolUse.input));
    call.questions = listPendingQuestions().filter(({ id }) => !earlierIds.has(id));
    const answers = await pendingAnswers;
    return answers && this.isCallOpen(call.toolUse.id)
      ? createDecisionOutput({ behavior: 'allow', updatedInput: addAnswers(call.toolUse.input, answers) })
      : null;
  }

  private toHookOutput(call: OpenCall, { status, message }: PermissionOutcome): HookOutput {
    if (status === 'expired' || !this.isCallOpen(call.toolUse.id)) {
      return null;
    }
    if (status === 'approved') {
      // Claude Code accepts a plan's approval only together with the input.
      const updatedInput = call.toolUse.name === 'ExitPlanMode' ? call.toolUse.input : undefined;
      return createDecisionOutput({ behavior: 'allow', updatedInput });
    }
    call.denialMessage = message;

    return createDecisionOutput({ behavior: 'deny', message: createDenialMessage(message) });
  }

  private resolvePermission({ permissionId }: OpenCall, outcome: PermissionOutcome): void {
    if (permissionId) {
      this.dependencies.permissions.resolveRequest(permissionId, outcome);
    }
  }

  private resolveQuestions({ questions = [] }: OpenCall, answersByText: Record<string, unknown>): void {
    for (const { id, text } of questions) {
      this.dependencies.questions.recordAnswer(id, getString(answersByText, text) || null);
    }
  }
}

/** Claude Code's settings can prompt for a tool that the policy does not treat as an action. */
function createToolAction({ id, name, input }: ClaudeToolUse): AgentAction {
  return { kind: 'tool', toolCallId: id, toolName: name, input, isServerTool: false };
}
