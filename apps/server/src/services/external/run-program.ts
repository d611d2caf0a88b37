import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const PROGRAM_TIMEOUT_MS = 3000;

/** Resolves with the standard output of a short command, and rejects unless it exits with 0. */
export async function runProgram(
  program: string,
  programArguments: string[],
  environment: Record<string, string>,
  input?: string,
): Promise<string> {
  const execution = promisify(execFile)(program, programArguments, {
    env: environment,
    timeout: PROGRAM_TIMEOUT_MS,
  });
  // A program that exits early closes its input, and `execution` reports the cause.
  execution.child.stdin?.on('error', () => {}).end(input);
  return (await execution).stdout;
}
