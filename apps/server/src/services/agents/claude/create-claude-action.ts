import path from 'node:path';

import type { AgentAction } from '../agent-action';
import type { AgentQuestion } from '../agent-adapter';
import { createEditDiff, type DiffContext } from './create-edit-diff';
import { getFilePath, getObjects, getServerToolName, getString, type ClaudeToolUse } from './tool-use';

/** These tools change nothing outside the conversation. What a subagent or skill then runs is checked itself. */
const CONVERSATION_TOOL_NAMES = new Set([
  'AskUserQuestion',
  'EnterPlanMode',
  'ListAgents',
  'ReportFindings',
  'Skill',
  'TaskCreate',
  'TaskGet',
  'TaskList',
  'TaskOutput',
  'TaskStop',
  'TaskUpdate',
  'TodoWrite',
  'ToolSearch',
]);

export interface ActionContext extends DiffContext {
  /** The `cwd` of the hook input, where a command would start. */
  currentDirectory: string;
  /** Where Claude Code keeps the plan that it drafts in plan mode. */
  plansDirectory: string;
}

/** Returns null for a tool call that is not an action. */
export function createClaudeAction(toolUse: ClaudeToolUse, context: ActionContext): AgentAction | null {
  const { id, name, input } = toolUse;
  if (CONVERSATION_TOOL_NAMES.has(name) || isPlanFileAccess(toolUse, context.plansDirectory)) return null;

  const base = { toolCallId: id, toolName: name };
  const serverToolName = getServerToolName(toolUse);
  const toolAction: AgentAction = {
    ...base,
    kind: 'tool',
    toolName: serverToolName ?? name,
    input,
    isServerTool: serverToolName !== null,
  };
  const filePath = path.resolve(context.currentDirectory, getFilePath(toolUse) || getString(input, 'path'));

  switch (name) {
    case 'Bash':
    case 'Monitor': {
      const command = getString(input, 'command');
      if (!command || input.ws) return toolAction;
      return { ...base, kind: 'shell', command, workingDirectory: context.currentDirectory };
    }
    case 'Read':
      return { ...base, kind: 'file_read', paths: [filePath] };
    case 'Glob':
      return { ...base, kind: 'file_read', paths: [getGlobRoot(filePath, getString(input, 'pattern'))] };
    case 'Grep':
      return {
        ...base,
        kind: 'file_read',
        paths: [filePath],
        search: { glob: getString(input, 'glob') || null },
      };
    case 'Edit':
    case 'Write':
    case 'NotebookEdit':
      return {
        ...base,
        kind: 'file_edit',
        paths: [filePath],
        deletedPaths: [],
        diffs: [createEditDiff(toolUse, context)],
      };
    case 'ExitPlanMode':
      return { ...base, kind: 'plan', plan: getString(input, 'plan') };
    case 'Agent':
    case 'Task':
      // An isolated subagent gets a new worktree or runs on another machine.
      return input.isolation ? toolAction : null;
    default:
      return toolAction;
  }
}

export function isPlanFileAccess(toolUse: ClaudeToolUse, plansDirectory: string): boolean {
  const filePath = getFilePath(toolUse);
  return (
    ['Read', 'Write', 'Edit'].includes(toolUse.name) &&
    path.dirname(filePath) === plansDirectory &&
    path.extname(filePath) === '.md'
  );
}

/** Returns the questions of an AskUserQuestion call. */
export function parseQuestions(input: Record<string, unknown>): AgentQuestion[] {
  return getObjects(input, 'questions').map((question) => {
    const options = getObjects(question, 'options');
    return {
      text: getString(question, 'question'),
      options: options.map((option) => getString(option, 'label')),
      optionDescriptions: options.map((option) => getString(option, 'description')),
      multiSelect: question.multiSelect === true,
    };
  });
}

/** Returns the input with which an AskUserQuestion call runs once it is answered. */
export function addAnswers(input: Record<string, unknown>, answers: string[]): Record<string, unknown> {
  const entries = parseQuestions(input).map((question, index) => [question.text, answers[index]]);
  return { ...input, answers: Object.fromEntries(entries) };
}

/** A pattern can leave `directory`, as `/etc/*` and `../*` do. */
function getGlobRoot(directory: string, pattern: string): string {
  return path.resolve(directory, pattern.replace(/[^/]*[*?[{].*$/s, ''));
}
