import type { AgentModel, AgentType, ImageMediaType, Question } from '@pennant/shared';

import type { AgentAction } from './agent-action';
import type { AgentEvent } from './agent-event';
import type { AgentTool } from './agent-tool';

export interface AgentRunOptions {
  workingDirectory: string;
  model: string;
  /** The conversation to resume, or null to start one. */
  conversationId: string | null;
  planMode: boolean;
  /** Appended to the agent's own system prompt. */
  instructions: string;
  tools: AgentTool[];
  /** The complete environment of the agent process. */
  environment: Record<string, string>;
}

export interface AgentMessage {
  text: string;
  images: { path: string; mediaType: ImageMediaType }[];
}

export type AgentQuestion = Pick<Question, 'text' | 'options' | 'optionDescriptions' | 'multiSelect'>;

export type ActionAuthorization = { isAllowed: true } | { isAllowed: false; message: string };

/** Receives everything that a run produces. `signal` aborts when the agent stops waiting. */
export interface AgentSink {
  handleEvent(event: AgentEvent): void;
  authorizeAction(action: AgentAction, signal: AbortSignal): Promise<ActionAuthorization>;
  /** Resolves with one answer per question, or null when the questions expired. */
  askQuestions(questions: AgentQuestion[], signal: AbortSignal): Promise<string[] | null>;
}

/** One agent process. */
export interface AgentRun {
  /** Starts a turn. The caller waits for `turn_ended` before it sends the next message. */
  sendMessage(message: AgentMessage): Promise<void>;
  interruptTurn(): Promise<void>;
  setModel(model: string): Promise<void>;
  /** Resolves after `process_exited`. */
  close(): Promise<void>;
}

/** Translates between one agent program and the server. It holds no policy and no stored state. */
export interface AgentAdapter {
  readonly agentType: AgentType;
  /** Resolves with an empty list when the agent is not installed. */
  listModels(environment: Record<string, string>): Promise<AgentModel[]>;
  /** Rejects when the agent is not installed. Any later failure arrives as `process_exited`. */
  startRun(options: AgentRunOptions, sink: AgentSink): Promise<AgentRun>;
  /** The program and arguments that resume the conversation in a terminal. */
  getResumeArguments(conversationId: string): string[];
}
