import { setTimeout } from 'node:timers/promises';

import { createSystemEvent } from '../../transcripts/system-events';
import type { AgentMessage, AgentRun, AgentRunOptions, AgentSink } from '../agent-adapter';
import { createContextEvent, type AgentEvent } from '../agent-event';
import { describePlan } from '../describe-tool-call';
import { requestAnswers, UNANSWERED_QUESTION_MESSAGE } from '../request-authorization';
import { CodexConnection } from './codex-connection';
import { CodexTranscript, getSpawnedSubagent } from './codex-transcript';
import { COMPACT_COMMAND, convertRateLimits, convertSkills, createUserInput } from './convert-metadata';
import type { HookServer } from './hook-server';
import { openThread, RUN_CONFIG_OVERRIDES } from './open-thread';
import { CodexPermissionHandler, formatHostMessage } from './permission-handler';
import type { ServerParams, Skill, Turn, TurnError, UserInput } from './protocol';
import { createFailedOutcome, getHttpStatus } from './turn-error';
import { TurnTracker } from './turn-tracker';
import { CodexUsageReader } from './usage-reader';

/** Codex retries other failures itself, but ends the turn on these statuses. */
const RETRIED_STATUSES = [429, 503];
const RETRY_DELAYS_MS = [500, 2000, 8000, 30_000, 60_000];

export class CodexRun implements AgentRun {
  private readonly emit = (event: AgentEvent) => this.sink.handleEvent(event);
  private readonly connection: CodexConnection;
  private readonly transcript: CodexTranscript;
  private readonly turnTracker: TurnTracker;
  private readonly usageReader: CodexUsageReader;
  private readonly permissionHandler: CodexPermissionHandler;
  private readonly initialized: Promise<void>;
  private readonly finished: Promise<void>;
  private threadId = '';
  private model: string;
  private reasoningEffort: string | null = null;
  private skills: Skill[] = [];
  private isPlanMode: boolean;
  private proposedPlan: { id: string; text: string } | null = null;
  private retryCount = 0;
  private hasReportedRetry = false;
  private isResumable = false;
  private isClosing = false;

  constructor(
    executablePath: string,
    private readonly hookServer: HookServer,
    private readonly options: AgentRunOptions,
    private readonly sink: AgentSink,
  ) {
    this.model = options.model;
    this.isPlanMode = options.planMode;
    const configOverrides = [...RUN_CONFIG_OVERRIDES, hookServer.configOverride];
    this.connection = new CodexConnection({ ...options, executablePath, configOverrides });
    this.transcript = new CodexTranscript(options.workingDirectory, this.emit);
    this.turnTracker = new TurnTracker(this.connection, this.emit);
    this.usageReader = new CodexUsageReader(this.connection, this.emit);
    const { connection, transcript, turnTracker, usageReader } = this;
    this.permissionHandler = new CodexPermissionHandler({
      connection,
      sink,
      transcript,
      turnTracker,
      usageReader,
      options,
      isPlanMode: () => this.isPlanMode,
    });
    hookServer.handler = (input) => this.permissionHandler.handleHook(input);
    this.addNotificationHandlers();

    const { pid } = connection.process.child;
    if (pid !== undefined) this.emit({ type: 'process_started', pid });
    this.finished = this.reportExit();
    this.initialized = this.initialize().catch((error) => {
      connection.abort(error);
      return this.finished;
    });
  }

  sendMessage(message: AgentMessage): Promise<void> {
    this.turnTracker.begin();
    this.resetRetries();
    return this.turnTracker.runTask(async () => {
      await this.initialized;
      if (message.text.trim() === `/${COMPACT_COMMAND.name}`) {
        await this.turnTracker.requestTurn('thread/compact/start', { threadId: this.threadId });
      } else {
        await this.startTurn(createUserInput(message, this.skills));
      }
    });
  }

  interruptTurn(): Promise<void> {
    return this.turnTracker.interrupt();
  }

  /** Takes effect with the next turn. */
  async setModel(model: string): Promise<void> {
    this.model = model;
  }

  async close(): Promise<void> {
    this.isClosing = true;
    this.turnTracker.abandon();
    await this.connection.process.terminate();
    await this.finished;
  }

  private async initialize(): Promise<void> {
    const { connection, options } = this;
    await connection.initialize();
    const { thread, reasoningEffort } = await openThread(connection, options, this.hookServer.command);
    this.threadId = thread.id;
    this.reasoningEffort = reasoningEffort;
    this.usageReader.addMainThread(thread.id, thread.path ?? '');

    const { data } = await connection.sendRequest('skills/list', { cwds: [options.workingDirectory] });
    this.skills = data.flatMap((entry) => entry.skills).filter((skill) => skill.enabled);
    this.emit(convertSkills(this.skills));
  }

  private async reportExit(): Promise<void> {
    const exitMessage = await this.connection.process.exited;
    const { handlerError } = this.connection;
    this.turnTracker.abandon();
    await Promise.allSettled([this.usageReader.readAllUsage(), this.hookServer.close()]);
    const errorMessage = handlerError instanceof Error ? handlerError.message : exitMessage;
    this.emit({ type: 'process_exited', errorMessage: this.isClosing ? null : errorMessage });
  }

  private startTurn(input: UserInput[]): Promise<void> {
    const settings = {
      model: this.model,
      reasoning_effort: this.reasoningEffort,
      developer_instructions: null,
    };
    const collaborationMode = { mode: this.isPlanMode ? 'plan' : 'default', settings };
    const params = { threadId: this.threadId, input, collaborationMode };
    return this.turnTracker.requestTurn('turn/start', params);
  }

  private continueTurn(text: string): Promise<void> {
    return this.startTurn([{ type: 'text', text: formatHostMessage(text) }]);
  }

  private addNotificationHandlers(): void {
    const { connection, transcript, turnTracker } = this;
    connection.setHandler('turn/started', ({ threadId, turn }) =>
      turnTracker.handleTurnStart(threadId, turn.id),
    );
    connection.setHandler('turn/completed', (params) => this.handleTurnCompletion(params));
    connection.setHandler('turn/plan/updated', (params) => transcript.addTodoList(params));
    connection.setHandler('item/started', ({ threadId, item }) => transcript.handleItemStart(threadId, item));
    connection.setHandler('item/completed', (params) => this.handleItemCompletion(params));
    connection.setHandler('account/rateLimits/updated', (params) =>
      convertRateLimits(params).forEach(this.emit),
    );
    connection.setHandler('item/agentMessage/delta', ({ threadId, delta }) => {
      if (threadId === this.threadId) this.emit({ type: 'text_delta', text: delta });
    });
    connection.setHandler('error', ({ error, willRetry }) => {
      if (willRetry) this.reportRetry(error);
    });
    connection.setHandler('thread/tokenUsage/updated', ({ threadId, tokenUsage }) => {
      // A resume repeats the last notification of the previous run.
      if (!this.threadId) return;
      const { last, modelContextWindow } = tokenUsage;
      if (threadId === this.threadId && modelContextWindow) {
        this.emit(createContextEvent(last.totalTokens, modelContextWindow));
      }
      return this.usageReader.readUsage(threadId);
    });
  }

  private handleItemCompletion({ threadId, item }: ServerParams['item/completed']): void {
    this.transcript.handleItemCompletion(threadId, item);
    if (item.type !== 'userMessage') this.resetRetries();
    const subagent = getSpawnedSubagent(item);
    if (item.type === 'userMessage' && threadId === this.threadId && !this.isResumable) {
      // Codex stores a thread only once it has a message.
      this.isResumable = true;
      this.emit({ type: 'conversation_started', conversationId: threadId });
    } else if (subagent) {
      this.transcript.addSubagent(threadId, item.id, subagent);
      this.turnTracker.expectTurn(subagent.threadId);
    } else if (item.type === 'plan' && threadId === this.threadId) {
      this.proposedPlan = item;
    } else if (item.type === 'agentMessage' && item.questions?.length) {
      const { questions } = item;
      void this.turnTracker.runTask(() => this.answerQuestions(questions));
    }
  }

  private handleTurnCompletion({ threadId, turn }: ServerParams['turn/completed']): Promise<void> {
    return this.turnTracker.runTask(async () => {
      this.turnTracker.handleTurnCompletion(threadId);
      this.transcript.handleTurnCompletion(threadId, turn.status === 'completed');
      await this.usageReader.readUsage(threadId);
      if (threadId === this.threadId) await this.concludeMainTurn(turn);
    });
  }

  private async concludeMainTurn({ status, error }: Turn): Promise<void> {
    const plan = this.proposedPlan;
    this.proposedPlan = null;
    if (status === 'interrupted') {
      this.turnTracker.outcome = { status };
    } else if (error) {
      await this.retryOrFail(error);
    } else if (plan) {
      await this.reviewPlan(plan);
    }
  }

  private async retryOrFail(error: TurnError): Promise<void> {
    const delayMs = RETRY_DELAYS_MS[this.retryCount];
    if (delayMs === undefined || !RETRIED_STATUSES.includes(getHttpStatus(error) ?? 0)) {
      this.turnTracker.outcome = createFailedOutcome(error);
      return;
    }
    this.retryCount += 1;
    this.reportRetry(error);
    await setTimeout(delayMs, undefined, { signal: this.turnTracker.signal });
    await this.continueTurn('The model request failed. Continue.');
  }

  private resetRetries(): void {
    this.retryCount = 0;
    this.hasReportedRetry = false;
  }

  private reportRetry(error: TurnError): void {
    const httpStatus = getHttpStatus(error);
    if (this.hasReportedRetry || httpStatus === 401) return;
    this.hasReportedRetry = true;
    this.transcript.addDraft(createSystemEvent({ code: 'model_retrying', detail: httpStatus?.toString() }));
  }

  /** Codex ends its turn with the plan, so the decision starts another. */
  private async reviewPlan({ id, text }: { id: string; text: string }): Promise<void> {
    const action = { kind: 'plan' as const, toolCallId: id, toolName: 'proposed_plan', plan: text.trim() };
    this.transcript.addCall(this.threadId, id, describePlan(action.toolName, action.plan));
    const authorization = await this.permissionHandler.authorizeAction(this.threadId, action);
    if (!authorization.isAllowed)
      return this.continueTurn(`The plan was not approved. ${authorization.message}`);

    this.isPlanMode = false;
    this.transcript.addResult(id, '', false);
    await this.continueTurn('The user approved the plan. Implement it.');
  }

  /** Answers questions that the model asked without pausing its turn. */
  private async answerQuestions(questions: { title: string; options: string[] | null }[]): Promise<void> {
    const agentQuestions = questions.map(({ title, options }) => ({
      text: title,
      options: options ?? [],
      optionDescriptions: options?.map(() => '') ?? [],
      multiSelect: false,
    }));
    const answers = await requestAnswers(this.sink, agentQuestions, this.turnTracker.signal);
    const lines = answers?.map(
      (answer, index) => `The user answered "${questions[index]?.title}": ${answer}`,
    );
    await this.continueTurn(lines?.join('\n') ?? UNANSWERED_QUESTION_MESSAGE);
  }
}
