import type { AgentAdapter } from './agent-adapter';
import { ClaudeAdapter } from './claude/claude-adapter';
import { CodexAdapter } from './codex/codex-adapter';

export function createAgentAdapters(): AgentAdapter[] {
  return [new ClaudeAdapter(), new CodexAdapter()];
}
