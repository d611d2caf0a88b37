import * as z from 'zod';

import { MAX_TEXT_LENGTH } from '../limits';
import { idSchema } from './primitives';

export const terminalSizeSchema = z.object({
  cols: z.int().min(2).max(500),
  rows: z.int().min(1).max(200),
});
export type TerminalSize = z.infer<typeof terminalSizeSchema>;

/** Attaches to the terminal in the session's worktree, or in the home directory without `sessionId`. */
export const terminalAttachSchema = terminalSizeSchema.extend({ sessionId: idSchema.optional() });
export type TerminalAttach = z.infer<typeof terminalAttachSchema>;

export const terminalReferenceSchema = z.object({ terminalId: idSchema });
export type TerminalReference = z.infer<typeof terminalReferenceSchema>;

export const terminalInputSchema = terminalReferenceSchema.extend({ data: z.string().max(MAX_TEXT_LENGTH) });
export type TerminalInput = z.infer<typeof terminalInputSchema>;

export const terminalResizeSchema = terminalReferenceSchema.extend(terminalSizeSchema.shape);
export type TerminalResize = z.infer<typeof terminalResizeSchema>;

export const terminalDataSchema = terminalReferenceSchema.extend({
  data: z.string(),
  /** Present when `data` is a snapshot of this size, which replaces the client's screen and scrollback. */
  snapshotSize: terminalSizeSchema.optional(),
});
export type TerminalData = z.infer<typeof terminalDataSchema>;

export const terminalExitSchema = terminalReferenceSchema.extend({ exitCode: z.int() });
export type TerminalExit = z.infer<typeof terminalExitSchema>;
