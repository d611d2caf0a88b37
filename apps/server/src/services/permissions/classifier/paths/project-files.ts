import { readFileSync } from 'node:fs';

import { UNKNOWN } from '../placeholders';
import { consumeWork, WorkLimitError, type Scope } from '../scope';
import { splitNames } from '../split-text';
import { checkPath, formatPath, getPathStats, isCredential, isWritten, resolvePath } from './check-path';
import { findIgnoredPaths } from './query-git';
import { getFileStats, isInside } from './resolve-path';

const MAX_PROJECT_FILE_BYTES = 300_000;

const BUILD_OUTPUT_DIRECTORIES = new Set(
  splitNames(`dist build _build .build out output .output lib es esm cjs umd types bin obj target coverage htmlcov
    .nyc_output node_modules .next .nuxt .svelte-kit .turbo .cache .parcel-cache .vite tmp .tmp temp generated gen
    __pycache__ .pytest_cache .mypy_cache .ruff_cache .tox storybook-static test-results playwright-report _site`),
);
const BUILD_OUTPUT_FILE =
  /\.(o|a|so|d|pyc|class|out|map|tgz|tsbuildinfo|egg-info|eslintcache|coverage)$|^dist[-_]/;

/** Returns the text of a file that defines what a build runs, or null when there is none. */
export function readProjectFile(scope: Scope, filePath: string): string | null {
  const resolvedPath = resolvePath(scope, filePath);
  if (resolvedPath === null) return null;
  if (isWritten(scope, resolvedPath)) {
    scope.reportUnchecked(`Change ${formatPath(scope, filePath)} and then run it`);
  }
  const writtenText = scope.writtenFiles.get(resolvedPath) ?? UNKNOWN;
  if (writtenText !== UNKNOWN) return writtenText;
  const stats = getFileStats(resolvedPath);
  if (!stats?.isFile()) return null;
  if (stats.size > MAX_PROJECT_FILE_BYTES) {
    throw new WorkLimitError(`file has ${stats.size} bytes, more than ${MAX_PROJECT_FILE_BYTES}`);
  }
  consumeWork(scope, 'steps', Math.ceil(stats.size / 1000));
  return readFileSync(resolvedPath, 'utf8');
}

/** Returns the text of a file in the worktree that a program executes or applies, as far as it can be read. */
export function readInputFile(scope: Scope, filePath: string): string {
  const resolvedPath = resolvePath(scope, filePath);
  const isReadable =
    resolvedPath !== null &&
    isInside(scope.worktree, resolvedPath) &&
    !isCredential(scope, filePath) &&
    (getFileStats(resolvedPath)?.size ?? 0) <= MAX_PROJECT_FILE_BYTES;
  return isReadable ? (readProjectFile(scope, filePath) ?? '') : '';
}

function hasBuildOutputName(scope: Scope, resolvedPath: string): boolean {
  const segments = resolvedPath.slice(scope.worktree.length + 1).split('/');
  return (
    isInside(scope.worktree, resolvedPath) &&
    segments.some((segment) => BUILD_OUTPUT_DIRECTORIES.has(segment) || BUILD_OUTPUT_FILE.test(segment))
  );
}

/** Reports the deletion of `filePaths`. A project script may clear build output that git ignores. */
export async function checkDeletion(scope: Scope, filePaths: readonly string[]): Promise<void> {
  const outputPaths = new Map<string, string>();
  for (const filePath of filePaths) {
    const resolvedPath = scope.isProjectScript ? resolvePath(scope, filePath) : null;
    if (resolvedPath !== null && hasBuildOutputName(scope, resolvedPath) && !isCredential(scope, filePath)) {
      outputPaths.set(filePath, resolvedPath);
    } else {
      checkPath(scope, filePath, 'delete');
    }
  }
  // The pattern `dist/` matches a missing directory only when the query ends with a slash too.
  const getQueries = (outputPath: string) =>
    getFileStats(outputPath) ? [outputPath] : [outputPath, `${outputPath}/`];
  const ignoredPaths = await findIgnoredPaths(scope, [...outputPaths.values()].flatMap(getQueries));
  for (const [filePath, outputPath] of outputPaths) {
    if (!getQueries(outputPath).some((query) => ignoredPaths.has(query))) {
      checkPath(scope, filePath, 'delete');
    }
  }
}

/** Reports the directories that a build tool empties before it writes there, unless they hold only build output. */
export function checkClearedDirectories(scope: Scope, directories: readonly string[]): Promise<void> {
  const existingDirectories = directories.filter((directory) => getPathStats(scope, directory));
  return checkDeletion({ ...scope, isProjectScript: true }, existingDirectories);
}
