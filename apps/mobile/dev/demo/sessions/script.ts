import type { ActionCategory, FileDiff, Finding, ToolKind } from '@pennant/shared';

export interface ToolStep {
  type: 'tool';
  toolName: string;
  toolKind: ToolKind;
  category: ActionCategory;
  /** The description on the permission card. */
  action: string;
  target: string;
  output: string;
  durationMs: number;
  diff?: FileDiff;
  exitCode?: number;
  isTestRun?: boolean;
  /** The calls of the subagent that this step starts. */
  nestedSteps?: ToolStep[];
}

export interface QuestionStep {
  type: 'question';
  text: string;
  options: string[];
  optionDescriptions?: string[];
  multiSelect?: boolean;
}

/** What a demo agent does next. */
export type ScriptStep =
  | { type: 'text'; text: string }
  | { type: 'task'; task: string }
  | ({ type: 'finding' } & Pick<Finding, 'severity' | 'text' | 'file'>)
  | QuestionStep
  | ToolStep;

export function createTextStep(text: string) {
  return { type: 'text', text } as const;
}

export function createTaskStep(task: string) {
  return { type: 'task', task } as const;
}

export function createReadStep(path: string, output: string): ToolStep {
  const action = `Read ${path}`;
  return {
    type: 'tool',
    toolName: 'Read',
    toolKind: 'read',
    category: 'read',
    action,
    target: path,
    output,
    durationMs: 700,
  };
}

/** `lines` are in unified format. A `startLine` of 0 creates the file. */
export function createEditStep(path: string, startLine: number, lines: string[]): ToolStep {
  const countLines = (prefix: string) => lines.filter((line) => line.startsWith(prefix)).length;
  return {
    type: 'tool',
    toolName: startLine === 0 ? 'Write' : 'Edit',
    toolKind: 'edit',
    category: 'edit',
    action: `${startLine === 0 ? 'Create' : 'Edit'} ${path}`,
    target: path,
    output: `Updated ${path}`,
    durationMs: 1200,
    diff: {
      path,
      added: countLines('+'),
      removed: countLines('-'),
      isBinary: false,
      isTruncated: false,
      hunks: [{ oldStart: startLine, newStart: Math.max(startLine, 1), lines }],
    },
  };
}

export function createShellStep(
  command: string,
  details: Pick<ToolStep, 'category' | 'action' | 'output'> & Partial<ToolStep>,
): ToolStep {
  return {
    type: 'tool',
    toolName: 'Bash',
    toolKind: 'shell',
    target: command,
    durationMs: 2000,
    exitCode: 0,
    ...details,
  };
}

export function createTestStep(command: string, output: string, exitCode = 0): ToolStep {
  return createShellStep(command, {
    category: 'build',
    action: 'Run the tests',
    output,
    exitCode,
    durationMs: 6000,
    isTestRun: true,
  });
}

export function createPlanStep(plan: string): ToolStep {
  return {
    type: 'tool',
    toolName: 'ExitPlanMode',
    toolKind: 'plan',
    category: 'other',
    action: 'Follow this plan',
    target: plan,
    output: 'The plan was approved.',
    durationMs: 300,
  };
}

export function createSearchStep(pattern: string, output: string): ToolStep {
  return { ...createReadStep(pattern, output), toolName: 'Grep', toolKind: 'search' };
}

export function createSubagentStep(task: string, nestedSteps: ToolStep[], output: string): ToolStep {
  return {
    ...createReadStep(task, output),
    toolName: 'Task',
    toolKind: 'subagent',
    durationMs: 31_000,
    nestedSteps,
  };
}

export function createNoteStep(title: string): ToolStep {
  return { ...createReadStep(title, `Saved the note “${title}”.`), toolName: 'write_note', toolKind: 'note' };
}
