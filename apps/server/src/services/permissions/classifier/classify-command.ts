import type { Classification, ClassificationContext } from '../classification';
import { classifyAction } from './classify-action';

/** Classifies a shell command that starts in `workingDirectory`. It never runs the command. */
export function classifyCommand(
  command: string,
  context: ClassificationContext,
  workingDirectory = context.worktree,
): Promise<Classification> {
  return classifyAction({ kind: 'shell', toolCallId: '', toolName: '', command, workingDirectory }, context);
}
