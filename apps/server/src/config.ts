import { hostname, totalmem, userInfo } from 'node:os';
import { isAbsolute, join, relative, resolve, sep } from 'node:path';

import { DEFAULT_PORT, nameSchema } from '@pennant/shared';
import * as z from 'zod';

import { OperatorError } from './errors';
import { readEnvironmentFile } from './read-environment-file';
import { parseInput } from './validation';

type Environment = Record<string, string | undefined>;

export type Config = ReturnType<typeof loadConfig>;

export interface ApnsConfig {
  type: 'apns';
  bundleId: string;
  keyPath: string;
  keyId: string;
  teamId: string;
  environment: 'production' | 'development';
}

export interface RelayConfig {
  type: 'relay';
  bundleId: string;
  /** Has no trailing slash. */
  baseUrl: string;
  token: string | undefined;
  /** The user operates the relay, so it may read commands. */
  isOwn: boolean;
}

const VARIABLE_PREFIX = 'PENNANT_';

/** An agent process takes about 180 MiB. The rest is for the builds and tests that it runs. */
const MEMORY_BYTES_PER_AGENT = 768 * 1024 * 1024;

function getDefaultAgentLimit(): number {
  const memoryBytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return Math.max(1, Math.floor(memoryBytes / MEMORY_BYTES_PER_AGENT));
}

const variablesSchema = z.object({
  PENNANT_PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  PENNANT_HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a hostname').optional(),
  PENNANT_WORKTREE_DIRECTORY: z.string().default('~/pennant-worktrees'),
  PENNANT_REPO_ROOTS: z.string().default('~'),
  PENNANT_MAX_CONCURRENT_AGENTS: z.coerce.number().int().min(1).default(getDefaultAgentLimit),
  PENNANT_MACHINE_NAME: nameSchema.default(() => hostname().replace(/\.local$/, '')),
  PENNANT_PREVENT_SLEEP: z.stringbool().default(true),
  PENNANT_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PENNANT_APNS_KEY_PATH: z.string().optional(),
  PENNANT_APNS_KEY_ID: z.string().optional(),
  PENNANT_APNS_TEAM_ID: z.string().optional(),
  PENNANT_APNS_BUNDLE_ID: z.string().default('app.pennant'),
  PENNANT_APNS_ENVIRONMENT: z.enum(['production', 'development']).default('production'),
  PENNANT_PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PENNANT_PUSH_RELAY_TOKEN: z.string().optional(),
  PENNANT_PUSH_RELAY_IS_OWN: z.stringbool().default(false),
});

function resolvePath(path: string, homeDirectory: string): string {
  // Neither a .env file nor a service manager expands these, as a shell would.
  return resolve(path.trim().replace(/^(~|\$HOME|\$\{HOME\})(?=\/|$)/, () => homeDirectory));
}

function splitVariables(environment: Environment) {
  const serverVariables: Record<string, string> = {};
  const agentEnvironment: Record<string, string> = {};
  for (const [name, value] of Object.entries(environment)) {
    if (!name.startsWith(VARIABLE_PREFIX) && value !== undefined) {
      agentEnvironment[name] = value;
    } else if (value?.trim()) {
      serverVariables[name] = value.trim();
    }
  }
  return { serverVariables, agentEnvironment };
}

function isInsideDirectory(path: string, directory: string): boolean {
  const relativePath = relative(directory, path);
  return relativePath.split(sep)[0] !== '..' && !isAbsolute(relativePath);
}

function getIosPushConfig(
  variables: z.infer<typeof variablesSchema>,
  homeDirectory: string,
): ApnsConfig | RelayConfig | null {
  const {
    PENNANT_APNS_KEY_PATH: keyPath,
    PENNANT_APNS_KEY_ID: keyId,
    PENNANT_APNS_TEAM_ID: teamId,
    PENNANT_APNS_BUNDLE_ID: bundleId,
    PENNANT_APNS_ENVIRONMENT: environment,
    PENNANT_PUSH_RELAY_URL: relayUrl,
    PENNANT_PUSH_RELAY_TOKEN: token,
    PENNANT_PUSH_RELAY_IS_OWN: isOwn,
  } = variables;
  if (keyPath && keyId && teamId) {
    return {
      type: 'apns',
      bundleId,
      keyPath: resolvePath(keyPath, homeDirectory),
      keyId,
      teamId,
      environment,
    };
  }
  if (keyPath || keyId || teamId) {
    throw new OperatorError(
      'PENNANT_APNS_KEY_PATH, PENNANT_APNS_KEY_ID and PENNANT_APNS_TEAM_ID must be set together.',
    );
  }
  if (!relayUrl) {
    return null;
  }
  const { origin, pathname, username, password } = new URL(relayUrl);
  if (username || password) {
    throw new OperatorError('PENNANT_PUSH_RELAY_URL must hold no credentials. Set PENNANT_PUSH_RELAY_TOKEN.');
  }
  const baseUrl = origin + pathname.replace(/(\/api\/push)?\/*$/, '');
  return { type: 'relay', bundleId, baseUrl, token, isOwn };
}

/** Reads `environment` and the `.env` file in the data directory. `environment` takes precedence. */
export function loadConfig(environment: Environment) {
  const homeDirectory = environment.HOME || userInfo().homedir;
  const dataDirectory = resolvePath(
    environment.PENNANT_DATA_DIRECTORY?.trim() || '~/.pennant',
    homeDirectory,
  );
  const { serverVariables, agentEnvironment } = splitVariables({
    ...readEnvironmentFile(join(dataDirectory, '.env')),
    ...environment,
  });
  const variables = parseInput(variablesSchema, serverVariables, 'environment');

  const worktreeDirectory = resolvePath(variables.PENNANT_WORKTREE_DIRECTORY, homeDirectory);
  if (isInsideDirectory(worktreeDirectory, dataDirectory)) {
    throw new OperatorError(
      `PENNANT_WORKTREE_DIRECTORY must be outside the data directory ${dataDirectory}, received ${worktreeDirectory}`,
    );
  }

  return {
    port: variables.PENNANT_PORT,
    /** Undefined listens on all interfaces. */
    host: variables.PENNANT_HOST,
    machineName: variables.PENNANT_MACHINE_NAME,
    homeDirectory,
    dataDirectory,
    worktreeDirectory,
    repoRoots: variables.PENNANT_REPO_ROOTS.split(':')
      .filter((root) => root.trim())
      .map((root) => resolvePath(root, homeDirectory)),
    maxConcurrentAgents: variables.PENNANT_MAX_CONCURRENT_AGENTS,
    preventsSleep: variables.PENNANT_PREVENT_SLEEP,
    logLevel: variables.PENNANT_LOG_LEVEL,
    /** How pushes reach iOS devices. Android needs no configuration. */
    iosPush: getIosPushConfig(variables, homeDirectory),
    /** The complete environment of every child process: agents, shells, terminals and git. */
    agentEnvironment,
  };
}
