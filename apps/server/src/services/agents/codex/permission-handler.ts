import path from 'node:path';

import * as z from 'zod';

import type { AgentAction } from '../agent-action';
import type { ActionAuthorization, AgentRunOptions, AgentSink } from '../agent-adapter';
import {
  describeGenericTool,
  describeQuestions,
  describeServerTool,
  getDisplayPath,
  type ToolCallDescription,
} from '../describe-tool-call';
import {
  PLAN_MODE_DENIAL,
  requestAnswers,
  requestAuthorization,
  UNANSWERED_QUESTION_MESSAGE,
} from '../request-authorization';
import type { CodexConnection } from './codex-connection';
import { describeCommand, type CodexTranscript } from './codex-transcript';
import type { HookInput, ServerParams } from './protocol';
import type { TurnTracker } from './turn-tracker';
import { unwrapShellCommand } from './unwrap-shell-command';
import type { CodexUsageReader } from './usage-reader';

/** These tools change nothing outside the conversation. The hook prefixes a name with its namespace. */
const CONVERSATION_TOOL_PATTERN =
  /^(update_plan|request_user_input(_async)?|send_message_to_user_async|list_agent_models|tool_search|get_goal|clock(sleep|curr_time)|(collaboration|multi_agent_v1)?(spawn_agent|wait_agent|list_agents|close_agent|resume_agent|interrupt_agent|send_input|send_message|followup_task))$/;

interface Dependencies {
  connection: CodexConnection;
  sink: AgentSink;
  transcript: CodexTranscript;
  turnTracker: TurnTracker;
  usageReader: CodexUsageReader;
  options: Pick<AgentRunOptions, 'workingDirectory' | 'tools'>;
  isPlanMode(): boolean;
}

/**
 * Sends every tool call to the sink. Most are decided in the PreToolUse hook, because the user's allow rules
 * and some tools skip Codex's approval requests. Patches always get one, and it has the resolved diffs.
 */
export class CodexPermissionHandler {
  private readonly allowedCommandsByCallId = new Map<string, string>();

  constructor(private readonly dependencies: Dependencies) {
    const { connection } = dependencies;
    connection.setHandler('item/commandExecution/requestApproval', (params) => this.approveCommand(params));
    connection.setHandler('item/fileChange/requestApproval', (params) => this.approveFileChange(params));
    connection.setHandler('item/tool/call', (params) => this.callServerTool(params));
    connection.setHandler('item/tool/requestUserInput', (params) => this.askQuestions(params));
    connection.setHandler('item/permissions/requestApproval', () => ({ permissions: {}, scope: 'turn' }));
    // The hook has already authorized an MCP tool call. An MCP server's own forms are not supported.
    connection.setHandler('mcpServer/elicitation/request', ({ _meta }) => ({
      action: _meta?.codex_approval_kind === 'mcp_tool_call' ? 'accept' : 'decline',
      content: null,
    }));
  }

  async handleHook(hookInput: HookInput): Promise<ActionAuthorization> {
    const { connection, transcript, options } = this.dependencies;
    const toolName = hookInput.tool_name;
    const hasOwnRequest = toolName === 'apply_patch' || options.tools.some(({ name }) => name === toolName);
    if (hasOwnRequest || CONVERSATION_TOOL_PATTERN.test(toolName)) return { isAllowed: true };

    const threadId = hookInput.agent_id ?? hookInput.session_id;
    const { action, description } = convertHookInput(hookInput, options.workingDirectory);
    transcript.addCall(threadId, action.toolCallId, description);

    // Without this pause, a model that calls tools from a script would poll it while the user decides.
    await connection.sendRequest('thread/increment_elicitation', { threadId });
    const authorization = await this.authorizeAction(threadId, action).finally(() =>
      connection.sendRequest('thread/decrement_elicitation', { threadId }),
    );

    if (authorization.isAllowed && action.kind === 'shell') {
      this.allowedCommandsByCallId.set(action.toolCallId, action.command);
    }
    return authorization;
  }

  async authorizeAction(threadId: string, action: AgentAction): Promise<ActionAuthorization> {
    const { sink, transcript, turnTracker, usageReader, isPlanMode } = this.dependencies;
    const { signal } = turnTracker;
    await usageReader.readUsageOfOpenResponse(threadId, signal);
    const isEditInPlanMode = action.kind === 'file_edit' && isPlanMode();
    const authorization = isEditInPlanMode
      ? PLAN_MODE_DENIAL
      : await requestAuthorization(sink, action, signal);
    if (!authorization.isAllowed) transcript.addResult(action.toolCallId, authorization.message, true);
    return authorization;
  }

  /** The request has the complete command line, which differs if another hook rewrote it. */
  private async approveCommand(params: ServerParams['item/commandExecution/requestApproval']) {
    const { threadId, itemId, cwd } = params;
    if (!params.command) return { decision: 'decline' };
    const command = unwrapShellCommand(params.command);
    const allowedCommand = this.allowedCommandsByCallId.get(itemId);
    this.allowedCommandsByCallId.delete(itemId);
    if (command === allowedCommand) return { decision: 'accept' };

    const { isAllowed } = await this.authorizeAction(threadId, {
      kind: 'shell',
      toolCallId: itemId,
      toolName: 'Bash',
      command,
      workingDirectory: cwd ?? this.dependencies.options.workingDirectory,
    });
    return { decision: isAllowed ? 'accept' : 'decline' };
  }

  private async approveFileChange({
    threadId,
    turnId,
    itemId,
  }: ServerParams['item/fileChange/requestApproval']) {
    const { connection, transcript } = this.dependencies;
    const action = transcript.getFileEditAction(itemId);
    if (!action) return { decision: 'decline' };
    const authorization = await this.authorizeAction(threadId, action);
    if (authorization.isAllowed) return { decision: 'accept' };

    // A decision has no field for the reason. The request fails when the turn has ended.
    const input = [
      { type: 'text', text: formatHostMessage(`The patch was denied. ${authorization.message}`) },
    ];
    await connection.sendRequest('turn/steer', { threadId, expectedTurnId: turnId, input }).catch(() => {});
    return { decision: 'decline' };
  }

  private async callServerTool({
    threadId,
    callId,
    tool,
    arguments: rawInput,
  }: ServerParams['item/tool/call']) {
    const { transcript, options } = this.dependencies;
    const input = Object(rawInput);
    transcript.addCall(threadId, callId, describeServerTool(tool, input));

    function createResponse(text: string, success: boolean) {
      transcript.addResult(callId, text, !success);
      return { contentItems: [{ type: 'inputText', text }], success };
    }

    const agentTool = options.tools.find(({ name }) => name === tool);
    if (!agentTool) return createResponse(`No tool is named ${tool}`, false);
    const parsedInput = agentTool.inputSchema.safeParse(input);
    if (!parsedInput.success) return createResponse(z.prettifyError(parsedInput.error), false);

    const action: AgentAction = {
      kind: 'tool',
      toolCallId: callId,
      toolName: tool,
      input,
      isServerTool: true,
    };
    const authorization = await this.authorizeAction(threadId, action);
    if (!authorization.isAllowed) return createResponse(authorization.message, false);
    try {
      return createResponse(agentTool.execute(parsedInput.data), true);
    } catch (error) {
      return createResponse(String(error), false);
    }
  }

  private async askQuestions({ threadId, itemId, questions }: ServerParams['item/tool/requestUserInput']) {
    const { sink, transcript, turnTracker } = this.dependencies;
    const texts = questions.map(({ question }) => question);
    transcript.addCall(threadId, itemId, describeQuestions('request_user_input', texts));

    const agentQuestions = questions.map(({ question, options }) => ({
      text: question,
      options: options?.map(({ label }) => label) ?? [],
      optionDescriptions: options?.map(({ description }) => description) ?? [],
      multiSelect: false,
    }));
    const answers = await requestAnswers(sink, agentQuestions, turnTracker.signal);
    transcript.addResult(itemId, answers?.join('\n') ?? UNANSWERED_QUESTION_MESSAGE, answers === null);
    const entries = questions.map(({ id }, index) => [
      id,
      { answers: [answers?.[index] ?? UNANSWERED_QUESTION_MESSAGE] },
    ]);
    return { answers: Object.fromEntries(entries) };
  }
}

/** Marks text that the server, not the user, adds to the conversation. */
export function formatHostMessage(text: string): string {
  return `<pennant>${text}</pennant>`;
}

function convertHookInput(
  { tool_name: toolName, tool_use_id: toolCallId, tool_input, cwd }: HookInput,
  worktree: string,
): { action: AgentAction; description: ToolCallDescription } {
  const input = Object(tool_input);
  if (toolName === 'Bash') {
    return {
      action: { kind: 'shell', toolCallId, toolName, command: input.command, workingDirectory: cwd },
      description: describeCommand(input.command),
    };
  }
  const description = describeGenericTool(toolName, input);
  if (toolName === 'view_image') {
    const filePath = path.resolve(cwd, input.path);
    return {
      action: { kind: 'file_read', toolCallId, toolName, paths: [filePath] },
      description: { ...description, toolKind: 'read', target: getDisplayPath(filePath, worktree) },
    };
  }
  return { action: { kind: 'tool', toolCallId, toolName, input, isServerTool: false }, description };
}
