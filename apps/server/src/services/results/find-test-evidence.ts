import type { ActionCategory, TestEvidence } from '@pennant/shared';

import type { ClassificationContext } from '../permissions/classification';
import type { CompletedAction } from './completed-actions';

const FILE_CHANGING_CATEGORIES: ActionCategory[] = ['edit', 'irreversible'];

/**
 * Finds the last test run, unless an edit came after it. `lastModifiedAt` reveals the edits that no
 * command shows, such as a formatter's. The categories reveal deletions, which leave no modification time.
 */
export async function findTestEvidence(
  latestActions: Iterable<CompletedAction>,
  lastModifiedAt: string | null,
  context: ClassificationContext,
): Promise<TestEvidence | null> {
  // Imported on first use, which keeps the shell parser out of the server's start.
  const { analyzeTestRun } = await import('./analyze-test-run');
  const { classifyCommand } = await import('../permissions/classifier/classify-command');
  const laterCommands: string[] = [];
  for (const action of latestActions) {
    if (action.kind === 'edit' || (lastModifiedAt !== null && action.endedAt < lastModifiedAt)) {
      return null;
    }
    const { command, exitCode, endedAt } = action;
    const { isTestRun, isExitStatusVisible } = analyzeTestRun(command);
    if (!isTestRun) {
      laterCommands.push(command);
      continue;
    }
    for (const laterCommand of laterCommands) {
      const { category } = await classifyCommand(laterCommand, context);
      if (FILE_CHANGING_CATEGORIES.includes(category)) {
        return null;
      }
    }
    if (!isExitStatusVisible || exitCode === undefined) {
      return { command, outcome: 'unknown', at: endedAt };
    }
    return { command, outcome: exitCode === 0 ? 'passed' : 'failed', at: endedAt };
  }
  return null;
}
