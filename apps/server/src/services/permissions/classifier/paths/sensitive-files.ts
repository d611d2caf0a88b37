import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { ORDINARY_FILES, splitNames } from '../placeholders';
import { consumeWork, type Scope } from '../scope';
import { checkPath, formatPath, resolvePath } from './check-path';
import { createGlobMatcher } from './match-glob';
import { findIgnoredPaths } from './query-git';
import { getFileStats, isInside, resolvePhysicalPath } from './resolve-path';
import { isCredentialPath, isProtectedPath } from './sensitive-paths';

/** These hold downloaded or generated files, not the user's secrets, and are too large to traverse. */
export const DEPENDENCY_DIRECTORIES = new Set(
  splitNames(
    'node_modules .venv venv site-packages __pycache__ .tox .gradle Pods target .next .turbo .build',
  ),
);

/** Files of these types are often public: a registry setting, a certificate. Their content decides. */
const AMBIGUOUS_FILE = /(\.npmrc|\.pem)$/;
const SECRET_CONTENT = /PRIVATE KEY|_auth|_password/i;
const MAX_AMBIGUOUS_FILE_BYTES = 1_000_000;

/** Which files under a directory a program visits. */
export interface FileFilter {
  skipsHidden?: boolean;
  skipsIgnored?: boolean;
  followsSymlinks?: boolean;
  /** When not empty, only matching files are visited, even if they are hidden or ignored. */
  includeGlobs?: string[];
  excludeGlobs?: string[];
  excludedDirectoryGlobs?: string[];
}

async function isPublicFile(absolutePath: string): Promise<boolean> {
  const stats = AMBIGUOUS_FILE.test(absolutePath) ? getFileStats(absolutePath) : undefined;
  if (!stats?.isFile() || stats.size > MAX_AMBIGUOUS_FILE_BYTES) return false;
  return !SECRET_CONTENT.test(await readFile(absolutePath, 'utf8'));
}

async function traverseDirectory(scope: Scope, root: string, filter: FileFilter): Promise<string[]> {
  const excludeMatchers = (filter.excludeGlobs ?? []).map((glob) =>
    createGlobMatcher(glob.replace(/\/$/, '')),
  );
  const directoryMatchers = (filter.excludedDirectoryGlobs ?? []).map((glob) => createGlobMatcher(glob));
  const isSensitive = (file: string) => isCredentialPath(scope, file) || isProtectedPath(scope, file);
  const sensitivePaths: string[] = [];
  const directories = [root];
  for (const directory of directories) {
    const entries = await readdir(directory, { withFileTypes: true });
    consumeWork(scope, 'directoryEntries', entries.length);
    for (const entry of entries) {
      const entryPath = path.join(directory, entry.name);
      if (excludeMatchers.some((matches) => matches(path.relative(root, entryPath)))) continue;
      if (entry.isDirectory() && directoryMatchers.some((matches) => matches(entry.name))) continue;
      if (entry.isSymbolicLink()) {
        if (!filter.followsSymlinks) continue;
        const target = resolvePhysicalPath(entryPath);
        if (isSensitive(entryPath) || isSensitive(target) || !isInside(scope.worktree, target)) {
          sensitivePaths.push(entryPath);
        }
      } else if (!entry.isDirectory()) {
        if (isSensitive(entryPath) && !(await isPublicFile(entryPath))) sensitivePaths.push(entryPath);
      } else if (entry.name === '.git') {
        sensitivePaths.push(path.join(entryPath, 'config'));
        if (getFileStats(path.join(entryPath, 'hooks'))?.isDirectory()) {
          directories.push(path.join(entryPath, 'hooks'));
        }
      } else if (!DEPENDENCY_DIRECTORIES.has(entry.name)) {
        directories.push(entryPath);
      }
    }
  }
  return sensitivePaths;
}

/**
 * Lists the credentials, protected files and outward links that a program visits under `directory`, as paths
 * that start with `directory`. A directory outside the worktree is not traversed: it requires approval anyway.
 */
export async function listSensitiveFiles(
  scope: Scope,
  directory: string,
  filter: FileFilter,
): Promise<string[]> {
  const root = resolvePath(scope, directory);
  if (root === null || !isInside(scope.worktree, root) || !getFileStats(root)?.isDirectory()) return [];

  let files = await traverseDirectory(scope, root, filter);
  if (filter.includeGlobs?.length) {
    const matchers = filter.includeGlobs.map((glob) => createGlobMatcher(glob.replace(/^\.?\//, '')));
    const getSpellings = (file: string) =>
      [root, scope.workingDirectory].map((base) => path.relative(base, file));
    files = files.filter((file) => matchers.some((matches) => getSpellings(file).some(matches)));
  } else {
    if (filter.skipsHidden) files = files.filter((file) => !/(^|\/)\./.test(path.relative(root, file)));
    if (filter.skipsIgnored && files.length > 0) {
      files = files.filter((file) => !file.includes('/.git/'));
      const ignoredPaths = await findIgnoredPaths(scope, [root, ...files]);
      // A directory that is named explicitly is searched even if it is ignored.
      if (!ignoredPaths.has(root)) files = files.filter((file) => !ignoredPaths.has(file));
    }
  }
  return files.map((file) => `${directory}/${path.relative(root, file)}`);
}

/** Returns paths that represent everything that a program lists under `roots`. */
export async function listRepresentativePaths(
  scope: Scope,
  roots: string[],
  filter: FileFilter,
): Promise<string[]> {
  const paths: string[] = [];
  for (const root of roots) {
    const resolvedRoot = resolvePath(scope, root);
    const isFile = resolvedRoot !== null && getFileStats(resolvedRoot)?.isFile();
    paths.push(isFile ? root : `${root}/${ORDINARY_FILES}`);
    // A directory outside the worktree is not traversed, so the names that are searched for represent its files.
    if (resolvedRoot === null || !isInside(scope.worktree, resolvedRoot)) {
      paths.push(...(filter.includeGlobs ?? []).map((glob) => `${root}/${glob}`));
    }
    paths.push(...(await listSensitiveFiles(scope, root, { followsSymlinks: true, ...filter })));
  }
  return paths;
}

/** Reports a read of `root` and of the content of every file under it that passes `filter`. */
export async function checkRecursiveRead(scope: Scope, root: string, filter: FileFilter): Promise<void> {
  const directory = path.basename(root) === ORDINARY_FILES ? path.dirname(root) : root;
  checkPath(scope, directory, 'read');
  const resolvedPath = resolvePath(scope, directory);
  const readsEveryFile = !filter.skipsHidden && !filter.includeGlobs?.length;
  if (resolvedPath !== null && readsEveryFile && isInside(resolvedPath, scope.homeDirectory)) {
    scope.report('credential', `Read secrets under ${formatPath(scope, directory)}`);
    return;
  }
  for (const file of await listSensitiveFiles(scope, directory, filter)) checkPath(scope, file, 'read');
}
