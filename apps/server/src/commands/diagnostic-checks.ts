import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { identitySchema } from '@pennant/shared';

import type { Config } from '../config';
import { listenOnPort } from '../http/listen';
import type { AgentAdapter } from '../services/agents/agent-adapter';
import { findProgram } from '../services/agents/agent-process';
import { checkPlugin, PLUGIN_REMEDY } from '../services/external/check-plugin';
import { checkPushTransport } from '../services/push/check-push-transport';
import { withDeviceStore } from './device-store';
import { getLocalUrl } from './server-url';

const MIN_NODE_VERSION = '20.19';

export interface DiagnosticCheck {
  name: string;
  /** Returns what it found, or throws the cause of the failure. */
  run(): string | Promise<string>;
  remedy?: string;
  /** The server is usable when an optional check fails. */
  isOptional?: boolean;
}

function checkNodeVersion(): string {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(`version ${process.versions.node} is too old`);
  }
  return `version ${process.versions.node}`;
}

async function checkGit({ agentEnvironment }: Config): Promise<string> {
  const gitPath = await findProgram('git', agentEnvironment);
  if (!gitPath) {
    throw new Error(`git was not found on PATH ${agentEnvironment.PATH}`);
  }
  const { stdout } = await promisify(execFile)(gitPath, ['--version'], { env: agentEnvironment });
  return stdout.trim();
}

function checkDataDirectory(config: Config): string {
  const deviceCount = withDeviceStore(config, (devices) => devices.listDevices().length);
  return `${config.dataDirectory}, paired devices: ${deviceCount}`;
}

function checkRepoRoot(root: string): string {
  readdirSync(root);
  return root;
}

async function isOwnServerRunning(config: Config): Promise<boolean> {
  try {
    const response = await fetch(`${getLocalUrl(config)}/identity`, { signal: AbortSignal.timeout(2000) });
    const identity = identitySchema.parse(await response.json());
    return withDeviceStore(config, (_devices, machineId) => machineId === identity.machineId);
  } catch {
    return false;
  }
}

async function checkPort(config: Config): Promise<string> {
  const server = createServer();
  try {
    return `${await listenOnPort(server, config)} is free; the server is not running`;
  } catch (error) {
    if (await isOwnServerRunning(config)) {
      return `the server is running on ${config.port}`;
    }
    throw error;
  } finally {
    server.close();
  }
}

async function checkAgent(adapter: AgentAdapter, { agentEnvironment }: Config): Promise<string> {
  const models = await adapter.listModels(agentEnvironment);
  if (models.length === 0) {
    throw new Error('not installed');
  }
  return `models: ${models.map((model) => model.name).join(', ')}`;
}

export function createDiagnosticChecks(config: Config, agentAdapters: AgentAdapter[]): DiagnosticCheck[] {
  const pathRemedy = 'and add its directory to the PATH that the server starts with.';
  return [
    { name: 'Node', run: checkNodeVersion, remedy: `Install Node ${MIN_NODE_VERSION} or later.` },
    { name: 'git', run: () => checkGit(config), remedy: `Install git, ${pathRemedy}` },
    {
      name: 'Data directory',
      run: () => checkDataDirectory(config),
      remedy: 'Make it writable, or set PENNANT_DATA_DIRECTORY.',
    },
    ...config.repoRoots.map((root) => ({
      name: 'Repository root',
      run: () => checkRepoRoot(root),
      remedy: 'Set PENNANT_REPO_ROOTS to readable directories, separated by colons.',
    })),
    { name: 'Port', run: () => checkPort(config) },
    {
      name: 'Push',
      run: () => checkPushTransport(config),
      remedy: 'Correct the PENNANT_APNS_* or PENNANT_PUSH_RELAY_* settings. See docs/push.md.',
    },
    ...agentAdapters.map((adapter) => ({
      name: `Agent ${adapter.agentType}`,
      run: () => checkAgent(adapter, config),
      remedy: `To use it, install ${adapter.agentType}, ${pathRemedy}`,
      // Claude Code is included with the server, so its failure is a broken installation.
      isOptional: adapter.agentType !== 'claude',
    })),
    { name: 'Claude Code plugin', run: () => checkPlugin(config), remedy: PLUGIN_REMEDY, isOptional: true },
  ];
}
