import { execFile } from 'node:child_process';
import { symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { loadConfig } from '../../src/config';
import { createClaudeWorkspace } from '../sessions/claude-server';

export const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../../../..');

const CLAUDE_BINARY = `@anthropic-ai/claude-agent-sdk-${process.platform}-${process.arch}/claude`;

/** A home directory in which the real `claude` is on PATH and starts without its first-run dialogs. */
export async function createPluginWorkspace() {
  const workspace = await createClaudeWorkspace();
  const { homeDirectory, environment, repo } = workspace;
  symlinkSync(
    createRequire(import.meta.url).resolve(CLAUDE_BINARY),
    join(homeDirectory, '.local/bin/claude'),
  );
  const claudeState = {
    hasCompletedOnboarding: true,
    customApiKeyResponses: { approved: [environment.ANTHROPIC_API_KEY] },
    projects: { [repo.path]: { hasTrustDialogAccepted: true } },
  };
  writeFileSync(join(homeDirectory, '.claude.json'), JSON.stringify(claudeState));
  return { ...workspace, config: loadConfig(environment) };
}

export async function installPlugin(environment: Record<string, string>, installOptions: string[] = []) {
  const options = { cwd: REPOSITORY_DIRECTORY, env: environment };
  await promisify(execFile)('claude', ['plugin', 'marketplace', 'add', './'], options);
  await promisify(execFile)('claude', ['plugin', 'install', 'pennant@pennant', ...installOptions], options);
}
