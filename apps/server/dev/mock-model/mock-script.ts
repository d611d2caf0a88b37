import { randomUUID } from 'node:crypto';

import type { AgentType } from '@pennant/shared';

import type { ModelUsage } from '../../src/services/agents/agent-event';

export type MockUsage = Omit<ModelUsage, 'model'>;

export interface MockQuestion {
  text: string;
  /** Two to four options. */
  options: { label: string; description: string }[];
  multiSelect?: boolean;
}

export interface MockTodoItem {
  text: string;
  status: 'pending' | 'in_progress' | 'completed';
}

/** A tool call, translated to each agent's own tool. Paths may be relative to the working directory. */
export type MockToolCall =
  | { type: 'shell'; command: string }
  | { type: 'read'; path: string }
  /** `oldText` and `newText` are whole lines. Claude Code requires an earlier `read` of the file. */
  | { type: 'edit'; path: string; oldText: string; newText: string }
  | { type: 'write'; path: string; content: string }
  | { type: 'question'; questions: MockQuestion[] }
  | { type: 'todo'; items: MockTodoItem[] }
  | { type: 'plan'; plan: string }
  /** `task` is also the subagent's prompt, so it must differ from every other scripted prompt. */
  | { type: 'subagent'; task: string; responses: MockResponse[]; isBackground?: boolean }
  | { type: 'server_tool'; name: string; input: Record<string, unknown> }
  /** Passed to the agent untranslated. */
  | { type: 'native_tool'; name: string; input: Record<string, unknown> };

/** The answer to one model request. A response without `toolCalls` ends the turn. */
export interface MockResponse {
  text?: string;
  toolCalls?: MockToolCall[];
  usage?: Partial<MockUsage>;
  /** Answers with this HTTP status `count` times, or always, before the rest of the response. */
  httpError?: { status: number; count?: number };
  /** The request stays open until this promise resolves. */
  waitFor?: Promise<unknown>;
}

/** A model request, reduced to what a script or an assertion needs. */
export interface MockRequest {
  agentType: AgentType;
  model: string;
  instructions: string;
  workingDirectory: string;
  /** The user's messages, oldest first. */
  prompts: string[];
  /** Text that the agent or the server added to the conversation as the user. */
  injectedTexts: string[];
  /** How many responses the model has given since the last prompt. */
  responseIndex: number;
  /** The tool outputs since the last prompt, oldest first. */
  toolOutputs: string[];
  imageCount: number;
  isPlanMode: boolean;
  /** True when the model has proposed a plan since the last prompt. */
  hasProposedPlan: boolean;
  /** True for a request outside the conversation, such as a compaction summary. */
  isSideRequest: boolean;
}

/** Returns every response of the turn that `request` belongs to. */
export type MockScript = (request: MockRequest) => MockResponse[];

/** One provider's wire format. */
export interface MockProtocol {
  parseRequest(body: unknown): MockRequest;
  createEvents(body: unknown, response: MockResponse, usage: MockUsage): MockStreamEvent[];
  createErrorBody(status: number): unknown;
}

export type MockStreamEvent = { type: string } & Record<string, unknown>;

export function splitIntoChunks(text: string): string[] {
  return text.match(/\s*\S+\s*/g) ?? [text];
}

export function createEmptyRequest(agentType: AgentType, model: string): MockRequest {
  return {
    agentType,
    model,
    instructions: '',
    workingDirectory: '',
    prompts: [],
    injectedTexts: [],
    responseIndex: 0,
    toolOutputs: [],
    imageCount: 0,
    isPlanMode: false,
    hasProposedPlan: false,
    isSideRequest: false,
  };
}

/** Records a user's message, which starts a new turn. */
export function addPrompt(request: MockRequest, prompt: string): void {
  request.prompts.push(prompt);
  request.responseIndex = 0;
  request.toolOutputs = [];
  request.hasProposedPlan = false;
}

export function createId(prefix: string): string {
  return `${prefix}_${randomUUID().replaceAll('-', '')}`;
}
