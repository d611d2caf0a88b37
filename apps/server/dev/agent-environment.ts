import { mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import which from 'which';

const API_KEY = 'mock-model-key';
const SYSTEM_DIRECTORIES = ['/usr/bin', '/bin'];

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
  const programDirectory = path.join(homeDirectory, '.local/bin');
  const codexHome = path.join(homeDirectory, '.codex');
  linkPrograms(programDirectory);
  writeCodexConfig(codexHome, modelUrl);

  return {
    PATH: [programDirectory, ...SYSTEM_DIRECTORIES].join(path.delimiter),
    HOME: homeDirectory,
    SHELL: '/bin/bash',
    LANG: 'C.UTF-8',
    GIT_CONFIG_NOSYSTEM: '1',
    GIT_AUTHOR_NAME: 'Pennant Dev',
    GIT_AUTHOR_EMAIL: 'dev@pennant.invalid',
    GIT_COMMITTER_NAME: 'Pennant Dev',
    GIT_COMMITTER_EMAIL: 'dev@pennant.invalid',
    npm_config_update_notifier: 'false',

    ANTHROPIC_BASE_URL: modelUrl,
    ANTHROPIC_API_KEY: API_KEY,
    CLAUDE_CODE_DISABLE_NONESSENTIAL_TRAFFIC: '1',
    // Selects TodoWrite, to which the mock model translates a to-do list.
    CLAUDE_CODE_ENABLE_TASKS: '0',
    DISABLE_TELEMETRY: '1',
    DISABLE_AUTOUPDATER: '1',
    DISABLE_ERROR_REPORTING: '1',

    CODEX_HOME: codexHome,
    MOCK_MODEL_API_KEY: API_KEY,
  };
}

/** Links single programs, because Node's own directory may also hold the user's agents. */
function linkPrograms(programDirectory: string): void {
  const targetsByName = {
    node: process.execPath,
    npm: which.sync('npm'),
    git: which.sync('git'),
    codex: createRequire(import.meta.url).resolve('@openai/codex/bin/codex.js'),
  };
  mkdirSync(programDirectory, { recursive: true });
  for (const [name, target] of Object.entries(targetsByName)) {
    const linkPath = path.join(programDirectory, name);
    rmSync(linkPath, { force: true });
    symlinkSync(target, linkPath);
  }
}

function writeCodexConfig(codexHome: string, modelUrl: string): void {
  mkdirSync(codexHome, { recursive: true });
  writeFileSync(
    path.join(codexHome, 'config.toml'),
    `model_provider = "mock"
chatgpt_base_url = "${modelUrl}"
check_for_update_on_startup = false
allow_login_shell = false
analytics.enabled = false
feedback.enabled = false
features.apps = false
features.plugins = false
features.statsig_gates = false
features.shell_snapshot = false

[model_providers.mock]
name = "Mock model"
base_url = "${modelUrl}/v1"
wire_api = "responses"
env_key = "MOCK_MODEL_API_KEY"
request_max_retries = 0
stream_max_retries = 1
`,
  );
}
