import type { ToolKind } from '@pennant/shared';

import {
  describeGenericTool,
  describePlan,
  describeQuestions,
  describeServerTool,
  describeTodoList,
  formatToolInput,
  getDisplayPath,
  type ToolCallDescription,
} from '../describe-tool-call';
import { createEditDiff, type DiffContext } from './create-edit-diff';
import { getFilePath, getObjects, getServerToolName, getString, type ClaudeToolUse } from './tool-use';

export function describeClaudeTool(toolUse: ClaudeToolUse, context: DiffContext): ToolCallDescription {
  const { name, input } = toolUse;
  const serverToolName = getServerToolName(toolUse);
  if (serverToolName) return describeServerTool(serverToolName, input);

  function describeCall(
    toolKind: ToolKind,
    target: string,
    text = formatToolInput(input),
  ): ToolCallDescription {
    return { toolName: name, toolKind, target, text };
  }

  switch (name) {
    case 'Bash':
      return describeCall('shell', getString(input, 'command'), getString(input, 'command'));
    case 'Read':
      return describeCall('read', getDisplayPath(getFilePath(toolUse), context.worktree));
    case 'Grep':
    case 'Glob':
      return describeCall('search', getString(input, 'pattern'));
    case 'Edit':
    case 'Write':
    case 'NotebookEdit': {
      const diff = createEditDiff(toolUse, context);
      return { ...describeCall('edit', diff.path, `file_path: ${diff.path}`), diffs: [diff] };
    }
    case 'WebFetch':
      return describeCall('web', getString(input, 'url'));
    case 'WebSearch':
      return describeCall('web', getString(input, 'query'));
    case 'Agent':
    case 'Task':
      return describeCall('subagent', getString(input, 'description'), getString(input, 'prompt'));
    case 'TodoWrite': {
      const items = getObjects(input, 'todos').map((todo) => ({
        text: getString(todo, 'content'),
        isActive: todo.status === 'in_progress',
        isCompleted: todo.status === 'completed',
      }));
      return describeTodoList(name, items);
    }
    case 'TaskCreate':
    case 'TaskUpdate':
    case 'TaskGet':
    case 'TaskList':
      return describeCall(
        'todo',
        getString(input, 'subject') || getString(input, 'status').replace('_', ' '),
      );
    case 'AskUserQuestion': {
      const questions = getObjects(input, 'questions').map((question) => getString(question, 'question'));
      return describeQuestions(name, questions);
    }
    case 'EnterPlanMode':
    case 'ExitPlanMode':
      return describePlan(name, getString(input, 'plan'));
    default:
      return describeGenericTool(name, input);
  }
}
