import { getObjects, getString, type ClaudeToolUse } from './tool-use';

/** Derives the current task from the to-do tools, or else from the description of the latest call. */
export class TaskTracker {
  private readonly titlesByTaskId = new Map<string, string>();
  private activeTodo: { taskId: string | null; title: string } | null = null;
  private latestDescription: string | null = null;

  get currentTask(): string | null {
    return this.activeTodo?.title || this.latestDescription;
  }

  recordToolUse({ name, input }: ClaudeToolUse): void {
    if (name === 'TodoWrite') {
      const todo = getObjects(input, 'todos').find(({ status }) => status === 'in_progress');
      this.activeTodo = todo ? { taskId: null, title: getTitle(todo) } : null;
      this.latestDescription = null;
    } else if (name === 'TaskUpdate') {
      this.recordTaskUpdate(input);
    } else if (name === 'Bash' || name === 'Agent') {
      this.latestDescription = getString(input, 'description') || null;
    }
  }

  recordCreatedTask(taskId: string, { input }: ClaudeToolUse): void {
    this.titlesByTaskId.set(taskId, getTitle(input));
  }

  private recordTaskUpdate(input: Record<string, unknown>): void {
    const taskId = getString(input, 'taskId');
    if (input.status === 'in_progress') {
      this.activeTodo = { taskId, title: getTitle(input) || (this.titlesByTaskId.get(taskId) ?? '') };
    } else if (input.status && taskId === this.activeTodo?.taskId) {
      this.activeTodo = null;
      this.latestDescription = null;
    }
  }
}

function getTitle(todo: Record<string, unknown>): string {
  return getString(todo, 'activeForm') || getString(todo, 'subject') || getString(todo, 'content');
}
