import path from 'node:path';

import { isUnknown } from '../placeholders';
import type { Scope } from '../scope';
import { checkPath, getPathStats, isCredential, type PathAccess } from './check-path';

/** `--config=a`, `-oa`, `@a` and `file=@a` can each name the file `a`. */
function listPathCandidates(argument: string): string[] {
  const value = /^-[^-]\W/.test(argument) ? argument.slice(2) : argument;
  return value.split(/[=@,]|:(?!\/\/)/).filter((candidate) => candidate !== '' && !candidate.startsWith('-'));
}

/** Filters out test names and URL paths such as "loads .env" and "/api/users". */
function couldBePath(scope: Scope, candidate: string): boolean {
  if (/^(process|import\.meta)\.env$/.test(candidate)) return false;
  if (/\s/.test(candidate) && !/^(\/|\.\.\/)/.test(candidate)) {
    return getPathStats(scope, candidate) !== undefined;
  }
  if (!path.isAbsolute(candidate) || isCredential(scope, candidate)) return true;
  return getPathStats(scope, `/${candidate.split('/')[1]}`) !== undefined;
}

/** Checks every argument that could name a file, for programs whose arguments are not known one by one. */
export function checkPossiblePaths(scope: Scope, args: readonly string[], access: PathAccess = 'use'): void {
  for (const argument of args) {
    if (isUnknown(argument)) scope.report('other', 'Use a value that is only known at run time');
    if (/^(-[^=]*=)?(https?|git|ssh|git\+\w+):\/\/(?!localhost\b|127\.0\.0\.1\b)/.test(argument)) {
      scope.report('other', 'Use the network');
      continue;
    }
    for (const candidate of listPathCandidates(argument)) {
      const filePath = candidate.replace(/^file:\/\//, '').replace(/^~(?=\/)/, scope.homeDirectory);
      if (couldBePath(scope, filePath)) checkPath(scope, filePath, access);
    }
  }
}
