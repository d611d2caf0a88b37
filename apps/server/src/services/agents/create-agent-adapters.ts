import type { AgentAdapter } from './agent-adapter';
import { ClaudeAdapter } from './claude/claude-adapter';

export function createAgentAdapters(): AgentAdapter[] {
  return [new ClaudeAdapter()];
}
