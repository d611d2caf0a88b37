import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

import { SERVER_PACKAGE_DIRECTORY } from '../../src/package-info';
import { createApiClient } from './api-client';
import { createTemporaryDirectory } from './temporary-directory';
import { createTestEnvironment } from './test-environment';

interface ServerProcessOptions {
  homeDirectory?: string;
  /** Added to the test environment. */
  environment?: Record<string, string>;
}

let pendingBuild: Promise<unknown> | undefined;

/** Builds the production bundle, once per test file, and resolves with the path of its entry. */
async function buildCli(): Promise<string> {
  await (pendingBuild ??= promisify(execFile)(process.execPath, [
    join(SERVER_PACKAGE_DIRECTORY, 'build.js'),
  ]));
  return join(SERVER_PACKAGE_DIRECTORY, 'dist/cli.js');
}

async function spawnCli(
  cliArguments: string[],
  { homeDirectory = createTemporaryDirectory(), environment }: ServerProcessOptions,
) {
  const child = spawn(process.execPath, [await buildCli(), ...cliArguments], {
    cwd: homeDirectory,
    env: { ...createTestEnvironment(homeDirectory), ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  /** Resolves with the exit code, which is null when the signal ended the process. */
  function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => void (await kill('SIGTERM')));
  return { child, output, exitCode, kill };
}

/** Runs a command of the built CLI until it exits. */
export async function runCli(cliArguments: string[], options: ServerProcessOptions = {}) {
  const { output, exitCode } = await spawnCli(cliArguments, options);
  return { exitCode: await exitCode, ...output };
}

/** Starts the built server as its own process, and creates no token. It stops when the test ends. */
export async function spawnServer(options: ServerProcessOptions) {
  const { child, output, exitCode, kill } = await spawnCli([], options);
  const url = await new Promise<string>((resolve, reject) => {
    function resolveWhenListening() {
      const printedUrl = /listening on (\S+)\n/.exec(output.stdout)?.[1];
      if (printedUrl) {
        resolve(printedUrl);
      }
    }
    child.stdout.on('data', resolveWhenListening);
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code}: ${output.stderr}`)));
    resolveWhenListening();
  });
  return { url, pid: Number(child.pid), output, kill };
}

/** Starts the built server as its own process, with a client that holds a new token. */
export async function startServerProcess({
  homeDirectory = createTemporaryDirectory(),
  environment,
}: ServerProcessOptions = {}) {
  const [server, tokenResult] = await Promise.all([
    spawnServer({ homeDirectory, environment }),
    runCli(['token', 'create', '--name', 'Test device'], { homeDirectory, environment }),
  ]);
  return { ...server, ...createApiClient(server.url, tokenResult.stdout.trim()), homeDirectory };
}
