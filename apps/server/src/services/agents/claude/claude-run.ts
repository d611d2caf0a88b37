import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import {
  createSdkMcpServer,
  query,
  tool,
  type Query,
  type SDKMessage,
  type SDKUserMessage,
} from '@anthropic-ai/claude-agent-sdk/core';

import { getErrorMessage } from '../../../errors';
import type { AgentMessage, AgentRun, AgentRunOptions, AgentSink } from '../agent-adapter';
import type { AgentEvent, TurnOutcome } from '../agent-event';
import { AgentProcess } from '../agent-process';
import type { AgentTool } from '../agent-tool';
import { readTextFile } from '../read-text-file';
import { convertCommands, convertPlanUsage } from './convert-metadata';
import { ClaudeMessageHandler } from './message-handler';
import { ClaudePermissionHandler, SHELL_INSTRUCTIONS } from './permission-handler';
import { SubagentUsageReader } from './subagent-usage-reader';
import { SERVER_TOOL_NAMESPACE } from './tool-use';
import { ClaudeTranscriptMapper, SDK_ENTRYPOINT } from './transcript-mapper';
import { getResultOutcome, isAuthenticationFailure, UNAUTHENTICATED_OUTCOME } from './turn-outcome';
import { UsageTracker } from './usage-tracker';

export class ClaudeRun implements AgentRun {
  private readonly userMessages = new PassThrough({ objectMode: true });
  private readonly emit = (event: AgentEvent) => this.sink.handleEvent(event);
  private readonly usageTracker = new UsageTracker(this.emit);
  private readonly messageHandler: ClaudeMessageHandler;
  private readonly query: Query;
  private readonly initialized: Promise<void>;
  private readonly finished: Promise<void>;
  private process: AgentProcess | null = null;
  private turn: { isRunning: boolean; isInterrupted: boolean; outcome: TurnOutcome } | null = null;
  private isClosing = false;

  constructor(
    executablePath: string | undefined,
    options: AgentRunOptions,
    private readonly sink: AgentSink,
  ) {
    const { environment } = options;
    const configDirectory =
      environment.CLAUDE_CONFIG_DIR ?? path.join(environment.HOME ?? homedir(), '.claude');
    const context = {
      worktree: options.workingDirectory,
      plansDirectory: path.join(configDirectory, 'plans'),
      readFile: readTextFile,
    };
    this.messageHandler = new ClaudeMessageHandler(
      new ClaudeTranscriptMapper(context),
      this.usageTracker,
      this.emit,
    );
    const subagentUsageReader = new SubagentUsageReader(this.usageTracker);
    const permissionHandler = new ClaudePermissionHandler(
      sink,
      context,
      this.messageHandler,
      subagentUsageReader,
    );

    this.query = query({
      prompt: this.userMessages,
      options: {
        ...permissionHandler.createQueryOptions(),
        pathToClaudeCodeExecutable: executablePath,
        cwd: options.workingDirectory,
        model: options.model,
        resume: options.conversationId ?? undefined,
        permissionMode: options.planMode ? 'plan' : 'default',
        systemPrompt: {
          type: 'preset',
          preset: 'claude_code',
          append: `${options.instructions}\n\n${SHELL_INSTRUCTIONS}`,
        },
        settingSources: ['user', 'project', 'local'],
        mcpServers: { [SERVER_TOOL_NAMESPACE]: createToolServer(options.tools) },
        includePartialMessages: true,
        forwardSubagentText: true,
        env: {
          CLAUDE_CODE_ENABLE_TODO_TOOLS: '1',
          ...environment,
          CLAUDE_CODE_EMIT_SESSION_STATE_EVENTS: '1',
          // The SDK's default. A server that was started from Claude Code inherits another value.
          CLAUDE_CODE_ENTRYPOINT: SDK_ENTRYPOINT,
        },
        spawnClaudeCodeProcess: (spawnOptions) => {
          this.process = new AgentProcess(spawnOptions);
          const { pid } = this.process.child;
          if (pid !== undefined) this.emit({ type: 'process_started', pid });
          return this.process.child;
        },
      },
    });
    this.finished = this.consumeMessages();
    // A process that fails to start also ends the message stream, which reports the cause.
    this.initialized = this.initialize().catch(() => {});
  }

  async sendMessage(message: AgentMessage): Promise<void> {
    this.turn = { isRunning: false, isInterrupted: false, outcome: { status: 'completed' } };
    const [userMessage] = await Promise.all([createUserMessage(message), this.initialized]);
    this.userMessages.write(userMessage);
  }

  async interruptTurn(): Promise<void> {
    if (!this.turn) return;
    this.turn.isInterrupted = true;
    // Claude Code ignores an interrupt that precedes the turn, so `trackTurn` sends it in that case.
    if (this.turn.isRunning) await this.query.interrupt();
  }

  setModel(model: string): Promise<void> {
    return this.query.setModel(model);
  }

  async close(): Promise<void> {
    this.isClosing = true;
    await this.process?.terminate();
    this.query.close();
    await this.finished;
  }

  private async initialize(): Promise<void> {
    this.emit(convertCommands(await this.query.supportedCommands()));
    // A resumed conversation continues from saved totals, which earlier runs already reported.
    const usage = await this.query.usage_EXPERIMENTAL_MAY_CHANGE_DO_NOT_RELY_ON_THIS_API_YET({
      skipBehaviors: true,
    });
    this.usageTracker.setBaseline(usage.session.model_usage);
    convertPlanUsage(usage).forEach(this.emit);
  }

  private async consumeMessages(): Promise<void> {
    let streamErrorMessage: string | undefined;
    try {
      for await (const message of this.query) {
        this.messageHandler.handleMessage(message);
        this.trackTurn(message);
      }
    } catch (error) {
      streamErrorMessage = getErrorMessage(error);
    }

    await this.process?.terminate();
    const exitMessage = await this.process?.exited;
    const errorMessage = [streamErrorMessage, exitMessage].filter(Boolean).join('\n');
    this.emit({ type: 'process_exited', errorMessage: this.isClosing ? null : errorMessage });
  }

  private trackTurn(message: SDKMessage): void {
    const state = message.type === 'system' && message.subtype === 'session_state_changed' && message.state;
    if (state === 'running' && !this.turn) {
      this.turn = { isRunning: true, isInterrupted: false, outcome: { status: 'completed' } };
      this.emit({ type: 'turn_started' });
    }
    const { turn } = this;
    if (!turn) return;

    if (state === 'running' && !turn.isRunning) {
      turn.isRunning = true;
      if (turn.isInterrupted) this.interruptTurn().catch(() => {});
    } else if (state === 'idle' && turn.isRunning) {
      this.turn = null;
      const isInterrupted = turn.isInterrupted && turn.outcome !== UNAUTHENTICATED_OUTCOME;
      this.emit({ type: 'turn_ended', outcome: isInterrupted ? { status: 'interrupted' } : turn.outcome });
    } else if (isAuthenticationFailure(message)) {
      turn.outcome = UNAUTHENTICATED_OUTCOME;
      if (message.type === 'system') this.interruptTurn().catch(() => {});
    } else if (message.type === 'result' && turn.outcome !== UNAUTHENTICATED_OUTCOME) {
      turn.outcome = getResultOutcome(message);
    }
  }
}

async function createUserMessage({ text, images }: AgentMessage): Promise<SDKUserMessage> {
  const imageBlocks = await Promise.all(
    images.map(async (image) => ({
      type: 'image' as const,
      source: {
        type: 'base64' as const,
        media_type: image.mediaType,
        data: await readFile(image.path, 'base64'),
      },
    })),
  );
  const content = [...imageBlocks, ...(text ? [{ type: 'text' as const, text }] : [])];
  return { type: 'user', message: { role: 'user', content }, parent_tool_use_id: null };
}

function createToolServer(tools: AgentTool[]) {
  return createSdkMcpServer({
    name: SERVER_TOOL_NAMESPACE,
    alwaysLoad: true,
    tools: tools.map((agentTool) =>
      tool(agentTool.name, agentTool.description, agentTool.inputSchema.shape, async (input) => ({
        content: [{ type: 'text', text: agentTool.execute(input) }],
      })),
    ),
  });
}
