export const SERVER_TOOL_NAMESPACE = 'pennant';

const SERVER_TOOL_PREFIX = `mcp__${SERVER_TOOL_NAMESPACE}__`;

/** A tool call as the model wrote it. Claude Code may not have validated `input` yet. */
export interface ClaudeToolUse {
  id: string;
  name: string;
  input: Record<string, unknown>;
}

export function getString(input: Record<string, unknown>, key: string): string {
  const value = input[key];
  return typeof value === 'string' ? value : '';
}

export function getObjects(input: Record<string, unknown>, key: string): Record<string, unknown>[] {
  const value = input[key];
  return Array.isArray(value) ? value.filter((entry) => typeof entry === 'object' && entry !== null) : [];
}

export function getFilePath({ input }: ClaudeToolUse): string {
  return getString(input, 'file_path') || getString(input, 'notebook_path');
}

/** Returns the bare name of one of the server's tools, or null for any other tool. */
export function getServerToolName({ name }: ClaudeToolUse): string | null {
  return name.startsWith(SERVER_TOOL_PREFIX) ? name.slice(SERVER_TOOL_PREFIX.length) : null;
}
