import type { FileDiff } from '@pennant/shared';

interface AgentActionBase {
  toolCallId: string;
  toolName: string;
}

/** One tool call, normalized across agents. Paths are absolute. */
export type AgentAction = AgentActionBase &
  (
    | { kind: 'shell'; command: string; workingDirectory: string }
    /** `search` is present for a recursive content search, with the glob that limits it, if any. */
    | { kind: 'file_read'; paths: string[]; search?: { glob: string | null } }
    | { kind: 'file_edit'; paths: string[]; deletedPaths: string[]; diffs: FileDiff[] }
    /** Leaving plan mode, which always asks. */
    | { kind: 'plan'; plan: string }
    /** Any other tool. For one of the server's own, `toolName` is its bare name and `isServerTool` is true. */
    | { kind: 'tool'; input: Record<string, unknown>; isServerTool: boolean }
  );
