import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { NON_SENSITIVE_FILES } from '../placeholders';
import { consumeWork, yieldToEventLoop, type Scope } from '../scope';
import { splitNames } from '../split-text';
import { checkPath, formatPath, resolvePath } from './check-path';
import { createGlobMatcher } from './match-glob';
import { findIgnoredPaths } from './query-git';
import { getFileStats, isInside, resolvePhysicalPath } from './resolve-path';
import { isCredentialPath, isProtectedPath, isSourceGlob } from './sensitive-paths';

/** These hold downloaded or generated files, not the user's secrets, and are too large to traverse. */
export const DEPENDENCY_DIRECTORIES = new Set(
  splitNames(
    'node_modules .venv venv site-packages __pycache__ .tox .gradle Pods target .next .turbo .build',
  ),
);

/** Files that projects often commit without a secret. In a directory search, their content decides. */
const AMBIGUOUS_FILES: [name: RegExp, secretContent: RegExp][] = [
  [/(\.npmrc|\.pem)$/, /PRIVATE KEY|_auth|_password/i],
  [
    /(\/\.env\.(development|test|ci)|\/\.envrc|\.tfvars)$/,
    /key|secret|token|pass|pwd|auth|cred|dsn|hook|@|\w{32}/i,
  ],
];
/** Keys under these directories are test data, which must not make every search of the project require approval. */
const FIXTURE_DIRECTORY = /(^|\/)(fixtures|__fixtures__|testdata)\//;
const MAX_AMBIGUOUS_FILE_BYTES = 1_000_000;
/** Past this many entries, asking git which directories are ignored is faster than traversing them. */
const LARGE_TREE_ENTRY_COUNT = 2000;

/** Which files under a directory a program visits. */
export interface FileFilter {
  skipsHidden?: boolean;
  skipsIgnored?: boolean;
  followsSymlinks?: boolean;
  /** When not empty, only matching files are visited, even if they are hidden or ignored. */
  includeGlobs?: string[];
  /** Globs for the files and the directories that are skipped. */
  excludeGlobs?: string[];
  excludedFileGlobs?: string[];
  excludedDirectoryGlobs?: string[];
}

function isPublicFile(absolutePath: string): boolean {
  const secretContent = AMBIGUOUS_FILES.find(([name]) => name.test(absolutePath))?.[1];
  const stats = secretContent && getFileStats(absolutePath);
  if (!secretContent || !stats?.isFile() || stats.size > MAX_AMBIGUOUS_FILE_BYTES) return false;
  return !secretContent.test(readFileSync(absolutePath, 'utf8'));
}

type PathPredicate = typeof isCredentialPath;

function isSensitivePath(...args: Parameters<PathPredicate>): boolean {
  return isCredentialPath(...args) || isProtectedPath(...args);
}

/** Exclusions are case-sensitive, so that `--exclude=.ENV` does not hide `.env`. */
function createExclusionMatcher(...globLists: (string[] | undefined)[]): (relativePath: string) => boolean {
  const matchers = globLists
    .flatMap((globs) => globs ?? [])
    .map((glob) => createGlobMatcher(glob.replace(/\/$/, ''), { ignoresCase: false }));
  return (relativePath) => matchers.some((matches) => matches(relativePath));
}

/** A directory that is named explicitly is searched even if it is ignored. */
async function removeIgnoredPaths(scope: Scope, root: string, paths: string[]): Promise<string[]> {
  if (paths.length === 0) return paths;
  const ignoredPaths = await findIgnoredPaths(scope, [root, ...paths]);
  return ignoredPaths.has(root) ? paths : paths.filter((filePath) => !ignoredPaths.has(filePath));
}

async function traverseDirectory(
  scope: Scope,
  root: string,
  filter: FileFilter,
  isSelected: PathPredicate,
): Promise<string[]> {
  const isExcludedFile = createExclusionMatcher(filter.excludeGlobs, filter.excludedFileGlobs);
  const isExcludedDirectory = createExclusionMatcher(filter.excludeGlobs, filter.excludedDirectoryGlobs);
  const skipsHidden = filter.skipsHidden && !filter.includeGlobs?.length;
  const skipsIgnored = filter.skipsIgnored && !filter.includeGlobs?.length;
  const selectedPaths: string[] = [];
  let entryCount = 0;

  for (let directories = [root]; directories.length > 0;) {
    const subdirectories: string[] = [];
    for (const directory of directories) {
      await yieldToEventLoop(scope);
      const entries = readdirSync(directory, { withFileTypes: true });
      consumeWork(scope, 'directoryEntries', entries.length);
      entryCount += entries.length;
      for (const entry of entries) {
        const entryPath = `${directory}/${entry.name}`;
        const isExcluded = entry.isDirectory() ? isExcludedDirectory : isExcludedFile;
        if ((skipsHidden && entry.name.startsWith('.')) || isExcluded(entryPath.slice(root.length + 1)))
          continue;
        if (entry.isSymbolicLink()) {
          if (!filter.followsSymlinks) continue;
          const target = resolvePhysicalPath(entryPath);
          if (
            isSelected(scope, entryPath) ||
            isSelected(scope, target) ||
            !isInside(scope.worktree, target)
          ) {
            selectedPaths.push(entryPath);
          }
        } else if (!entry.isDirectory()) {
          if (isSelected(scope, entryPath) && !isPublicFile(entryPath)) selectedPaths.push(entryPath);
        } else if (entry.name === '.git') {
          if (skipsIgnored || !isSelected(scope, entryPath)) continue;
          selectedPaths.push(`${entryPath}/config`);
          if (getFileStats(`${entryPath}/hooks`)?.isDirectory()) subdirectories.push(`${entryPath}/hooks`);
        } else if (!DEPENDENCY_DIRECTORIES.has(entry.name)) {
          subdirectories.push(entryPath);
        }
      }
    }
    const prunesIgnored = skipsIgnored && entryCount > LARGE_TREE_ENTRY_COUNT;
    directories = prunesIgnored ? await removeIgnoredPaths(scope, root, subdirectories) : subdirectories;
  }
  return skipsIgnored ? removeIgnoredPaths(scope, root, selectedPaths) : selectedPaths;
}

/**
 * Lists the credentials, protected files and links out of the worktree that a program visits under `directory`,
 * prefixed with `directory`. A directory outside the worktree is not traversed: it requires approval anyway.
 */
export async function listSensitiveFiles(
  scope: Scope,
  directory: string,
  filter: FileFilter,
  isSelected: PathPredicate = isSensitivePath,
): Promise<string[]> {
  const root = resolvePath(scope, directory);
  if (root === null || !isInside(scope.worktree, root) || !getFileStats(root)?.isDirectory()) return [];

  const matchers = (filter.includeGlobs ?? []).map((glob) => createGlobMatcher(glob.replace(/^\.?\//, '')));
  const isIncluded = (file: string) =>
    matchers.length === 0 ||
    [root, scope.workingDirectory].some((base) =>
      matchers.some((matches) => matches(path.relative(base, file))),
    );
  const files = await traverseDirectory(scope, root, filter, isSelected);
  return files.filter(isIncluded).map((file) => `${directory}/${path.relative(root, file)}`);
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
    paths.push(isFile ? root : `${root}/${NON_SENSITIVE_FILES}`);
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
  await yieldToEventLoop(scope);
  const directory = path.basename(root) === NON_SENSITIVE_FILES ? path.dirname(root) : root;
  checkPath(scope, directory, 'read');
  const resolvedPath = resolvePath(scope, directory);
  const readsEveryFile = !filter.skipsHidden && !filter.includeGlobs?.length;
  if (resolvedPath !== null && readsEveryFile && isInside(resolvedPath, scope.homeDirectory)) {
    scope.report('credential', `Read secrets under ${formatPath(scope, directory)}`);
    return;
  }
  if (!filter.followsSymlinks && filter.includeGlobs?.length && filter.includeGlobs.every(isSourceGlob))
    return;
  for (const file of await listSensitiveFiles(scope, directory, filter, isCredentialPath)) {
    const isTestData = !filter.followsSymlinks && FIXTURE_DIRECTORY.test(file.slice(directory.length));
    if (!isTestData) checkPath(scope, file, 'read');
  }
}
