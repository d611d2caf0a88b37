import path from 'node:path';

import { formatName } from '../format-name';
import { isUnknown, UNKNOWN } from '../placeholders';
import { consumeWork, type Scope } from '../scope';
import { getFileStats, isInside, resolvePhysicalPath } from './resolve-path';
import { isCredentialPath, isProtectedPath } from './sensitive-paths';

/**
 * `list` reads names and metadata only. `touch` creates an entry or changes its metadata, but no content.
 * `use` may read or write, as a build tool does with its arguments.
 */
export type PathAccess = 'list' | 'read' | 'use' | 'touch' | 'write' | 'delete';

const VERBS: Record<PathAccess, string> = {
  list: 'List',
  read: 'Read',
  use: 'Use',
  touch: 'Edit',
  write: 'Edit',
  delete: 'Delete',
};
const STREAM_PATH = /^(-|\/dev\/(null|stdin|stdout|stderr|fd\/\d+))$/;
const DISK_DEVICE = /^\/dev\/(r?disk|[shv]d[a-z]|xvd|nvme|mmcblk|mapper|md\d|loop)/;
const MAX_PATH_LENGTH = 1024;
/** A later glob would pass such a file name as an option, or as a forced refspec. */
const OPTION_LIKE_NAME = /\/(-[^/]*|\+[^/.]*)$/;

function isStreamPath(filePath: string): boolean {
  return STREAM_PATH.test(filePath);
}

/** Returns the physical path, or null when it is unknown until run time. */
export function resolvePath(scope: Scope, filePath: string): string | null {
  const fullPath = path.isAbsolute(filePath) ? filePath : `${scope.workingDirectory}/${filePath}`;
  if (isUnknown(fullPath) || fullPath.includes('\n') || fullPath.length > MAX_PATH_LENGTH) return null;
  consumeWork(scope, 'steps', 1 + Math.floor(filePath.length / 100));
  const resolvedPath = scope.resolvedPathCache.get(fullPath) ?? resolvePhysicalPath(fullPath, scope.worktree);
  scope.resolvedPathCache.set(fullPath, resolvedPath);
  return resolvedPath;
}

/** True when an earlier part of the action writes or moves `resolvedPath`, or a directory above it. */
export function isWritten(scope: Scope, resolvedPath: string): boolean {
  for (let current = resolvedPath; current !== '/'; current = path.dirname(current)) {
    if (scope.writtenFiles.has(current)) return true;
  }
  return false;
}

export function getPathStats(scope: Scope, filePath: string) {
  const resolvedPath = resolvePath(scope, filePath);
  return resolvedPath === null ? undefined : getFileStats(resolvedPath);
}

export function formatPath(scope: Scope, filePath: string): string {
  const absolutePath = path.resolve(scope.workingDirectory, filePath);
  let displayPath = absolutePath;
  if (isInside(scope.worktree, absolutePath)) {
    displayPath = path.relative(scope.worktree, absolutePath) || 'the worktree';
  } else if (isInside(scope.homeDirectory, absolutePath)) {
    displayPath = path.join('~', path.relative(scope.homeDirectory, absolutePath));
  }
  return formatName(displayPath, formatName(path.basename(displayPath), 'a file'));
}

/** Tests the name as written and the file that it resolves to, since either can be a link. */
function matchesPath(scope: Scope, filePath: string, predicate: typeof isCredentialPath): boolean {
  if (filePath.length > MAX_PATH_LENGTH) return false;
  const writtenPath = path.resolve(scope.workingDirectory, filePath).replaceAll(UNKNOWN, '*');
  const resolvedPath = resolvePath(scope, filePath);
  return predicate(scope, writtenPath) || (resolvedPath !== null && predicate(scope, resolvedPath));
}

export function isCredential(scope: Scope, filePath: string): boolean {
  return matchesPath(scope, filePath, isCredentialPath);
}

/** Reports the category of `access` to `filePath`. A read of a non-credential worktree file reports nothing. */
export function checkPath(scope: Scope, filePath: string, access: PathAccess): void {
  if (access !== 'delete' && isStreamPath(filePath)) return;
  const resolvedPath = resolvePath(scope, filePath);
  const isInWorktree = resolvedPath !== null && isInside(scope.worktree, resolvedPath);
  const isSecret = !(access === 'list' && isInWorktree) && isCredential(scope, filePath);
  if (!isSecret && isInWorktree && (access === 'list' || access === 'read')) return;
  const name = formatPath(scope, filePath);
  const action = `${VERBS[access]} ${name}`;

  if (isSecret) {
    scope.report('credential', `${VERBS[access]} secrets in ${name}`);
  } else if (access === 'delete') {
    scope.report('irreversible', action);
  } else if (resolvedPath === null) {
    scope.report('other', `${VERBS[access]} a path that is only known at run time`);
  } else if (access === 'write' && DISK_DEVICE.test(resolvedPath)) {
    scope.report('irreversible', `Overwrite the disk ${name}`);
  } else if (!isInWorktree) {
    scope.report('other', `${action} outside the worktree`);
  } else if (matchesPath(scope, filePath, isProtectedPath)) {
    scope.report('other', `Change settings or hooks in ${name}`);
  } else if (access !== 'use') {
    if (access === 'write') scope.writtenFiles.set(resolvedPath, UNKNOWN);
    scope.report(OPTION_LIKE_NAME.test(resolvedPath) ? 'other' : 'edit', action);
  }
}

export function checkPaths(scope: Scope, filePaths: readonly string[], access: PathAccess): void {
  for (const filePath of filePaths) checkPath(scope, filePath, access);
}

/** Returns `scope` with another working directory, which is reported when it is outside the worktree. */
export function enterDirectory(scope: Scope, directory: string): Scope {
  checkPath(scope, directory, 'list');
  return { ...scope, workingDirectory: resolvePath(scope, directory) ?? `/${UNKNOWN}` };
}
