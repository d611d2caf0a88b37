import { execFile } from 'node:child_process';
import path from 'node:path';

import { isUnknown } from '../placeholders';
import { consumeWork, type Scope } from '../scope';
import { getFileStats } from './resolve-path';

const GIT_TIMEOUT_MS = 5000;

function runGit(scope: Scope, args: string[], input: string): Promise<string | null> {
  const { PATH, XDG_CONFIG_HOME, GIT_CONFIG_GLOBAL } = process.env;
  const options = {
    cwd:
      !isUnknown(scope.workingDirectory) && getFileStats(scope.workingDirectory)
        ? scope.workingDirectory
        : scope.worktree,
    env: { PATH, XDG_CONFIG_HOME, GIT_CONFIG_GLOBAL, HOME: scope.homeDirectory, GIT_OPTIONAL_LOCKS: '0' },
    timeout: GIT_TIMEOUT_MS,
  };
  return new Promise((resolve, reject) => {
    const child = execFile('git', ['-c', 'core.fsmonitor=false', ...args], options, (error, stdout) => {
      if (error === null) resolve(stdout);
      else if (typeof error.code === 'number') resolve(null);
      else reject(error);
    });
    // Git can exit before it reads its input; the callback reports that.
    child.stdin?.on('error', () => undefined).end(input);
  });
}

/** Returns the output of a read-only git command, or null when its exit status is not 0. */
export function queryGit(scope: Scope, args: string[], input = ''): Promise<string | null> {
  const cacheKey = JSON.stringify([scope.workingDirectory, args, input]);
  let query = scope.gitQueryCache.get(cacheKey);
  if (query === undefined) {
    consumeWork(scope, 'gitQueries');
    query = runGit(scope, args, input);
    scope.gitQueryCache.set(cacheKey, query);
  }
  return query;
}

/** Returns those of `absolutePaths` that git ignores. A tracked file is never ignored. */
export async function findIgnoredPaths(scope: Scope, absolutePaths: string[]): Promise<Set<string>> {
  if (absolutePaths.length === 0) return new Set();
  const output = await queryGit(scope, ['check-ignore', '-z', '--stdin'], absolutePaths.join('\0'));
  return new Set(output?.split('\0').filter(Boolean));
}

/** True when the file is tracked and unmodified, so that git can restore it. */
export async function isRestorable(scope: Scope, absolutePath: string): Promise<boolean> {
  const directoryScope = { ...scope, workingDirectory: path.dirname(absolutePath) };
  const args = ['--literal-pathspecs', 'status', '--porcelain', '--ignored', '-unormal', '--', absolutePath];
  return (await queryGit(directoryScope, args)) === '';
}
