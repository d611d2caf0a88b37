// The part of the app-server protocol that the adapter uses. `codex app-server generate-ts --experimental`
// prints all of it.

export type UserInput =
  | { type: 'text'; text: string }
  | { type: 'localImage'; path: string }
  | { type: 'skill'; name: string; path: string };

export interface FileUpdateChange {
  path: string;
  kind: { type: 'add' } | { type: 'delete' } | { type: 'update'; move_path: string | null };
  /** Unified hunks for an update. The file's content for an addition or deletion. */
  diff: string;
}

type ItemStatus = 'inProgress' | 'completed' | 'failed' | 'declined';

export type ThreadItem = { id: string } & (
  | { type: 'agentMessage'; text: string; questions: { title: string; options: string[] | null }[] | null }
  | { type: 'plan'; text: string }
  | { type: 'commandExecution'; command: string; aggregatedOutput: string | null; exitCode: number | null }
  | { type: 'fileChange'; changes: FileUpdateChange[]; status: ItemStatus }
  | {
      type: 'mcpToolCall';
      status: ItemStatus;
      result: { content: { type: string; text?: string }[] } | null;
      error: { message: string } | null;
    }
  | { type: 'collabAgentToolCall'; tool: string; prompt: string | null; receiverThreadIds: string[] }
  | { type: 'subAgentActivity'; kind: string; agentThreadId: string; agentPath: string }
  | { type: 'userMessage' | 'imageView' | 'contextCompaction' }
);

export interface TurnError {
  message: string;
  /** A name, or an object with one name that holds the HTTP status. */
  codexErrorInfo: string | Record<string, { httpStatusCode?: number | null }> | null;
}

export interface Turn {
  id: string;
  status: 'completed' | 'interrupted' | 'failed' | 'inProgress';
  error: TurnError | null;
}

export interface RateLimitWindow {
  usedPercent: number;
  windowDurationMins: number | null;
  /** Unix time in seconds. */
  resetsAt: number | null;
}

export interface Skill {
  name: string;
  description: string;
  path: string;
  enabled: boolean;
}

export interface HookMetadata {
  key: string;
  eventName: string;
  command?: string;
  currentHash: string;
}

export interface ThreadResponse {
  thread: { id: string; path: string | null };
  reasoningEffort: string | null;
}

/** The result of each request that the adapter sends. */
export interface ClientResults {
  initialize: { userAgent: string };
  'model/list': { data: { model: string; displayName: string; isDefault: boolean }[] };
  'hooks/list': { data: { hooks: HookMetadata[] }[] };
  'skills/list': { data: { skills: Skill[] }[] };
  'thread/start': ThreadResponse;
  'thread/resume': ThreadResponse;
  'thread/read': Pick<ThreadResponse, 'thread'>;
  'thread/compact/start': unknown;
  'thread/increment_elicitation': unknown;
  'thread/decrement_elicitation': unknown;
  'turn/start': unknown;
  'turn/steer': unknown;
  'turn/interrupt': unknown;
}

/** The parameters of each notification and request that the adapter handles. */
export interface ServerParams {
  'turn/started': { threadId: string; turn: Turn };
  'turn/completed': { threadId: string; turn: Turn };
  'turn/plan/updated': { threadId: string; plan: { step: string; status: string }[] };
  'item/started': { threadId: string; item: ThreadItem };
  'item/completed': { threadId: string; item: ThreadItem };
  'item/agentMessage/delta': { threadId: string; delta: string };
  'thread/tokenUsage/updated': {
    threadId: string;
    tokenUsage: { last: { totalTokens: number }; modelContextWindow: number | null };
  };
  'account/rateLimits/updated': {
    rateLimits: { primary: RateLimitWindow | null; secondary: RateLimitWindow | null };
  };
  error: { threadId: string; error: TurnError; willRetry: boolean };
  'item/commandExecution/requestApproval': {
    threadId: string;
    itemId: string;
    command?: string | null;
    cwd?: string | null;
  };
  'item/fileChange/requestApproval': { threadId: string; turnId: string; itemId: string };
  'item/permissions/requestApproval': unknown;
  'item/tool/requestUserInput': {
    threadId: string;
    itemId: string;
    questions: { id: string; question: string; options: { label: string; description: string }[] | null }[];
  };
  'item/tool/call': { threadId: string; callId: string; tool: string; arguments: unknown };
  'mcpServer/elicitation/request': { _meta?: { codex_approval_kind?: string } | null };
}

/** What a PreToolUse hook receives on standard input. */
export interface HookInput {
  session_id: string;
  /** The thread of a subagent. */
  agent_id?: string;
  cwd: string;
  tool_name: string;
  tool_use_id: string;
  tool_input: unknown;
}
