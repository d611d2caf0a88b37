import { mkdirSync } from 'node:fs';
import path from 'node:path';

interface AgentEnvironmentOptions {
  /** Created if missing. Holds the agents' configuration and conversations. */
  homeDirectory: string;
  modelUrl: string;
}

/** Builds an environment from scratch in which the agents reach only the mock model at `modelUrl`. */
export function createAgentEnvironment({
  homeDirectory,
  modelUrl,
}: AgentEnvironmentOptions): Record<string, string> {
  mkdirSync(homeDirectory, { recursive: true });
  return {
    PATH: [path.dirname(process.execPath), '/usr/bin', '/bin'].join(path.delimiter),
    HOME: homeDirectory,
    SHELL: '/bin/bash',
    LANG: 'C.UTF-8',
    GIT_AUTHOR_NAME: 'Pennant Dev',
    GIT_AUTHOR_EMAIL: 'dev@pennant.invalid',
    GIT_COMMITTER_NAME: 'Pennant Dev',
    GIT_COMMITTER_EMAIL: 'dev@pennant.invalid',
    npm_config_update_notifier: 'false',
    ANTHROPIC_BASE_URL: modelUrl,
    ANTHROPIC_API_KEY: 'mock-model-key',
    CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC: '1',
    // Selects TodoWrite, to which the mock model translates a to-do list.
    CLAUDE_CODE_ENABLE_TASKS: '0',
    DISABLE_TELEMETRY: '1',
    DISABLE_AUTOUPDATER: '1',
    DISABLE_ERROR_REPORTING: '1',
  };
}
