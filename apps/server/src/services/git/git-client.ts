import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { ApiError } from '@pennant/shared';

/** Long enough for a commit hook that runs a test suite, or the checkout of a large repository. */
const PROGRAM_TIMEOUT_MS = 10 * 60_000;
const MAX_ERROR_OUTPUT_LENGTH = 2000;

interface ProgramOptions {
  input?: string;
  environment?: Record<string, string>;
  /** Exit codes besides 0 that are not failures. */
  allowedExitCodes?: number[];
}

/** Runs `git` and `gh` with an argument list, never through a shell and never interactively. */
export class GitClient {
  private readonly environment: Record<string, string>;

  constructor(environment: Record<string, string>) {
    this.environment = {
      ...environment,
      GH_PROMPT_DISABLED: '1',
      GIT_TERMINAL_PROMPT: '0',
      // Without this, `git status` takes the index lock and can make an agent's own git command fail.
      GIT_OPTIONAL_LOCKS: '0',
    };
  }

  /** Resolves with the standard output, without its final newline. */
  async runGit(directory: string, args: string[], options?: ProgramOptions): Promise<string> {
    const output = await this.runProgram('git', directory, args, text, options);
    return output.replace(/\n$/, '');
  }

  /** For a command whose output is NUL-terminated records. */
  async listGitRecords(directory: string, args: string[], options?: ProgramOptions): Promise<string[]> {
    const output = await this.runProgram('git', directory, args, text, options);
    return output.split('\0').slice(0, -1);
  }

  async runProgram<Output>(
    program: 'git' | 'gh',
    directory: string,
    args: string[],
    readOutput: (stdout: Readable) => Promise<Output>,
    { input = '', environment, allowedExitCodes = [] }: ProgramOptions = {},
  ): Promise<Output> {
    const child = spawn(program, args, {
      cwd: directory,
      env: { ...this.environment, ...environment },
      timeout: PROGRAM_TIMEOUT_MS,
      // Without a controlling terminal, ssh fails instead of waiting for a passphrase on the server's.
      detached: true,
    });
    await once(child, 'spawn').catch((error: Error) => {
      throw new ApiError(
        'program_not_installed',
        `${program} could not start in ${directory} (${error.message}). Install ${program} and add its directory to the server's PATH.`,
      );
    });
    // A program that exits before it reads its input reports the cause through its exit code.
    child.stdin.on('error', () => {}).end(input);

    const [output, errorOutput] = await Promise.all([
      readOutput(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ]);
    if (child.exitCode !== 0 && !allowedExitCodes.includes(child.exitCode ?? -1)) {
      const cause = errorOutput.trim().slice(-MAX_ERROR_OUTPUT_LENGTH);
      throw new ApiError(
        'git_failed',
        cause || `${program} exited with ${child.exitCode ?? child.signalCode}`,
      );
    }
    return output;
  }
}
