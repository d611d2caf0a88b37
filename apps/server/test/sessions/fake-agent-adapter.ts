import { randomUUID } from 'node:crypto';

import type { AgentModel } from '@pennant/shared';

import type {
  AgentAdapter,
  AgentMessage,
  AgentRun,
  AgentRunOptions,
  AgentSink,
} from '../../src/services/agents/agent-adapter';
import type { ModelUsage, TurnOutcome } from '../../src/services/agents/agent-event';

/** The price library lists it at $1 for input, $5 for output, $0.10 and $1.25 for the cache. */
export const FAKE_MODEL = 'claude-haiku-4-5';
export const OTHER_FAKE_MODEL = 'claude-opus-4-6';

/** A run without a process, whose output the test produces. */
class FakeAgentRun implements AgentRun {
  readonly messages: AgentMessage[] = [];
  readonly conversationId: string;
  model: string;
  isClosed = false;
  private turnController = new AbortController();

  constructor(
    readonly options: AgentRunOptions,
    readonly sink: AgentSink,
  ) {
    this.model = options.model;
    this.conversationId = options.conversationId ?? randomUUID();
  }

  get messageTexts() {
    return this.messages.map(({ text }) => text);
  }

  async sendMessage(message: AgentMessage) {
    this.turnController = new AbortController();
    this.messages.push(message);
    this.sink.handleEvent({ type: 'conversation_started', conversationId: this.conversationId });
  }

  async interruptTurn() {
    this.turnController.abort();
    this.endTurn({ status: 'interrupted' });
  }

  async setModel(model: string) {
    this.model = model;
  }

  async close() {
    this.isClosed = true;
    this.sink.handleEvent({ type: 'process_exited', errorMessage: null });
  }

  endTurn(outcome: TurnOutcome = { status: 'completed' }) {
    this.sink.handleEvent({ type: 'turn_ended', outcome });
  }

  emitText(text: string) {
    this.sink.handleEvent({ type: 'transcript_event', event: { kind: 'assistant', text } });
  }

  reportUsage(tokens: Partial<ModelUsage>, { usageId = String(randomUUID()), model = FAKE_MODEL } = {}) {
    const usage = {
      model,
      inputTokens: 0,
      outputTokens: 0,
      cacheReadTokens: 0,
      cacheWriteTokens: 0,
      ...tokens,
    };
    this.sink.handleEvent({ type: 'usage_reported', usageId, usage });
  }

  authorizeCommand(command: string, toolCallId: string = randomUUID()) {
    const { workingDirectory } = this.options;
    const action = { kind: 'shell', toolCallId, toolName: 'Bash', command, workingDirectory } as const;
    return this.sink.authorizeAction(action, this.turnController.signal);
  }

  askQuestions(...texts: string[]) {
    const questions = texts.map((text) => ({
      text,
      options: [],
      optionDescriptions: [],
      multiSelect: false,
    }));
    return this.sink.askQuestions(questions, this.turnController.signal);
  }
}

export class FakeAgentAdapter implements AgentAdapter {
  readonly agentType = 'claude';
  readonly runs: FakeAgentRun[] = [];
  models: AgentModel[] = [
    { id: FAKE_MODEL, name: 'Haiku', agentType: 'claude' },
    { id: OTHER_FAKE_MODEL, name: 'Opus', agentType: 'claude' },
  ];

  async listModels() {
    return this.models;
  }

  async startRun(options: AgentRunOptions, sink: AgentSink) {
    const run = new FakeAgentRun(options, sink);
    this.runs.push(run);
    return run;
  }

  getResumeArguments(conversationId: string) {
    return ['claude', '--resume', conversationId];
  }
}
