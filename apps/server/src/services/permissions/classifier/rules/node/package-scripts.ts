import { readdir } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import { formatName } from '../../format-name';
import { checkPossiblePaths } from '../../paths/check-arguments';
import { createGlobMatcher } from '../../paths/match-glob';
import { readProjectFile } from '../../paths/project-files';
import { isInside } from '../../paths/resolve-path';
import { DEPENDENCY_DIRECTORIES } from '../../paths/sensitive-files';
import { consumeWork, enterProjectScript, type Scope } from '../../scope';
import { quoteWords, type Invocation } from '../rule';
import { isBuildTaskName } from '../task-names';
import { checkPennantCommand } from '../secrets';

const MAX_WORKSPACE_DEPTH = 4;

const manifestSchema = z.object({
  name: z.string().optional(),
  scripts: z.record(z.string(), z.unknown()).default({}),
});

export type Package = z.infer<typeof manifestSchema> & { directory: string };

function readPackage(scope: Scope, directory: string): Package | null {
  const text = readProjectFile(scope, path.join(directory, 'package.json'));
  return text === null ? null : { ...manifestSchema.parse(JSON.parse(text.trim())), directory };
}

/** Returns the nearest package at or above the working directory, as a list of at most one. */
export function findCurrentPackage(scope: Scope): Package[] {
  for (let directory = scope.workingDirectory; directory !== '/'; directory = path.dirname(directory)) {
    const currentPackage = readPackage(scope, directory);
    if (currentPackage) return [currentPackage];
  }
  return [];
}

async function listPackages(scope: Scope, directory: string, depth: number): Promise<Package[]> {
  const entries = await readdir(directory, { withFileTypes: true });
  consumeWork(scope, 'directoryEntries', entries.length);
  const ownPackage = entries.some(({ name }) => name === 'package.json')
    ? readPackage(scope, directory)
    : null;
  const packages = ownPackage ? [ownPackage] : [];
  if (depth === MAX_WORKSPACE_DEPTH) return packages;

  for (const entry of entries) {
    if (!entry.isDirectory() || /^\.|fixtures/.test(entry.name) || DEPENDENCY_DIRECTORIES.has(entry.name)) {
      continue;
    }
    packages.push(...(await listPackages(scope, path.join(directory, entry.name), depth + 1)));
  }
  return packages;
}

/** Returns the packages that `selectors` name. With none, or with a pattern, it returns every package. */
export async function findWorkspacePackages(scope: Scope, selectors: string[] = []): Promise<Package[]> {
  const packages = await listPackages(scope, scope.worktree, 0);
  const selections = selectors.map((selector) =>
    packages.filter(
      ({ name, directory }) =>
        name === selector || isInside(path.resolve(scope.workingDirectory, selector), directory),
    ),
  );
  return selections.length > 0 && selections.every((selection) => selection.length > 0)
    ? selections.flat()
    : packages;
}

/** Reports the mandatory-approval commands in a script and in its `pre` and `post` scripts. */
export async function checkScriptBodies(
  invocation: Invocation,
  packages: Package[],
  name: string,
  args: string[] = [],
): Promise<void> {
  const { scope } = invocation;
  for (const { directory, scripts } of packages) {
    for (const scriptName of [`pre${name}`, name, `post${name}`]) {
      const body = scripts[scriptName];
      if (typeof body !== 'string') continue;
      const source = scriptName === name ? `${body} ${quoteWords(args)}` : body;
      const scriptKey = `${directory}\n${source}`;
      if (scope.visitedScripts.has(scriptKey)) continue;
      scope.visitedScripts.add(scriptKey);
      await invocation.checkScript(source, enterProjectScript(scope, directory));
    }
  }
}

export async function checkPackageScript(
  invocation: Invocation,
  packages: Package[],
  name: string,
  args: string[],
): Promise<void> {
  const { scope } = invocation;
  scope.report(isBuildTaskName(name) ? 'build' : 'other', `Run the ${formatName(name, 'package')} script`);
  if (name === 'server') checkPennantCommand({ ...invocation, args });
  checkPossiblePaths(scope, args);
  await checkScriptBodies(invocation, packages, name, args);
}

/** Checks every script whose name matches `pattern`, such as `build:*`. */
export async function checkMatchingScripts(invocation: Invocation, pattern: string): Promise<void> {
  const packages = findCurrentPackage(invocation.scope);
  const [glob = '', ...args] = pattern.split(' ');
  const names = packages.flatMap(({ scripts }) => Object.keys(scripts)).filter(createGlobMatcher(glob));
  for (const name of names.length > 0 ? names : [glob]) {
    await checkPackageScript(invocation, packages, name, args);
  }
}
