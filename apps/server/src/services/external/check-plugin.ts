import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import * as z from 'zod';

import type { Config } from '../../config';
import { findProgram } from '../agents/agent-process';

const PLUGIN_ID = 'pennant@pennant';
const LIST_TIMEOUT_MS = 15_000;

const pluginListSchema = z.array(
  z.object({ id: z.string(), enabled: z.boolean(), errors: z.array(z.string()).default([]) }),
);

export const PLUGIN_REMEDY = `To follow terminal sessions, run in the checkout: claude plugin marketplace add ./ && claude plugin install ${PLUGIN_ID}`;

/** Returns what it found, or throws the reason that terminal sessions would not appear. */
export async function checkPlugin({
  agentEnvironment,
  homeDirectory,
  dataDirectory,
}: Config): Promise<string> {
  const claudePath = await findProgram('claude', agentEnvironment);
  if (!claudePath) {
    throw new Error(`claude was not found on PATH ${agentEnvironment.PATH}`);
  }
  const { stdout } = await promisify(execFile)(claudePath, ['plugin', 'list', '--json'], {
    cwd: homeDirectory,
    env: agentEnvironment,
    timeout: LIST_TIMEOUT_MS,
  });
  const plugin = pluginListSchema.parse(JSON.parse(stdout)).find(({ id }) => id === PLUGIN_ID);
  if (!plugin) {
    throw new Error('not installed');
  }
  if (!plugin.enabled || plugin.errors.length > 0) {
    throw new Error(plugin.errors.join('; ') || `disabled; run: claude plugin enable ${PLUGIN_ID}`);
  }
  if (!(await findProgram('curl', agentEnvironment))) {
    throw new Error(`its hooks need curl, which was not found on PATH ${agentEnvironment.PATH}`);
  }
  return dataDirectory === join(homeDirectory, '.pennant')
    ? 'enabled'
    : `enabled; it needs its option data_directory, or PENNANT_DATA_DIRECTORY in your shell, set to ${dataDirectory}`;
}
