import { basename, isAbsolute } from 'node:path';

import * as z from 'zod';

/** The fields of Claude Code's hook inputs that the server uses. Each event has only some of the optional ones. */
export const hookInputSchema = z
  .object({
    hook_event_name: z.string(),
    session_id: z.uuid(),
    transcript_path: z.string().refine(isAbsolute),
    cwd: z.string().refine(isAbsolute),
    session_root_dir: z.string().optional(),
    permission_mode: z.string().optional(),
    /** Present when a subagent causes the event. */
    agent_id: z
      .string()
      .regex(/^[\w@.-]+$/)
      .optional(),
    model: z.string().optional(),
    to_model: z.string().optional(),
    context_window: z.object({ context_window_size: z.number().positive() }).optional(),
    tool_use_id: z.string().default(''),
    tool_name: z.string().default(''),
    tool_input: z.record(z.string(), z.unknown()).default({}),
    last_assistant_message: z.string().default(''),
    background_tasks: z.array(z.object({ type: z.string() })).default([]),
    error: z.string().optional(),
  })
  .refine((input) => basename(input.transcript_path) === `${input.session_id}.jsonl`, {
    path: ['transcript_path'],
    message: 'must name the transcript of session_id',
  });
export type HookInput = z.infer<typeof hookInputSchema>;

export interface HookCall {
  input: HookInput;
  /** The Claude Code process that runs the hook. */
  pid: number;
  /** Its `TMUX` and `TMUX_PANE` variables, which it may have inherited from another program's pane. */
  tmuxVariables: { server?: string; paneId?: string };
  /** Aborts when the hook process exits before it has a response. */
  signal: AbortSignal;
}

/** Null leaves the event to Claude Code. */
export type HookOutput = { hookSpecificOutput: { hookEventName: string } & Record<string, unknown> } | null;

/** Makes Claude Code show a permission dialog, whatever its settings say. */
export function createAskOutput(description: string): HookOutput {
  const permissionDecisionReason = `Pennant asks first: ${description}`;
  return {
    hookSpecificOutput: { hookEventName: 'PreToolUse', permissionDecision: 'ask', permissionDecisionReason },
  };
}
