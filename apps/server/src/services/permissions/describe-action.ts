import type { AgentAction } from '../agents/agent-action';
import { getDisplayPath } from '../agents/describe-tool-call';

function formatPaths(paths: string[], worktree: string): string {
  return [...new Set(paths)].map((path) => getDisplayPath(path, worktree)).join('\n');
}

/** Returns what the user must see to decide on the action: the `detail` of its request. */
export function getActionDetail(action: AgentAction, worktree: string): string {
  switch (action.kind) {
    case 'shell':
      return action.command;
    case 'file_read':
      return formatPaths(action.paths, worktree);
    case 'file_edit':
      return formatPaths([...action.paths, ...action.deletedPaths], worktree);
    case 'plan':
      return action.plan;
    case 'tool':
      return Object.entries(action.input)
        .map(([name, value]) => `${name}: ${typeof value === 'string' ? value : JSON.stringify(value)}`)
        .join('\n');
  }
}
