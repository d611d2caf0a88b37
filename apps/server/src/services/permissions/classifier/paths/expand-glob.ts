import { readdirSync } from 'node:fs';

import { unescape } from 'minimatch';

import { consumeWork, type Scope } from '../scope';
import { getPathStats, resolvePath } from './check-path';
import { createGlobMatcher } from './match-glob';
import { getFileStats } from './resolve-path';
import { DEPENDENCY_DIRECTORIES } from './sensitive-files';

const UNESCAPED_WILDCARD = /(^|[^\\])(\\\\)*[*?[]/;

/** `prefix` is empty or ends with a slash. */
function readDirectory(scope: Scope, prefix: string) {
  const directory = resolvePath(scope, prefix || '.');
  if (directory === null || !getFileStats(directory)?.isDirectory()) return [];
  const entries = readdirSync(directory, { withFileTypes: true });
  consumeWork(scope, 'directoryEntries', entries.length);
  return entries;
}

/** zsh, and bash with `globstar`, let `**` match any depth. */
function listDescendantPrefixes(scope: Scope, prefix: string): string[] {
  const subdirectories = readDirectory(scope, prefix).filter(
    (entry) => entry.isDirectory() && !entry.name.startsWith('.') && !DEPENDENCY_DIRECTORIES.has(entry.name),
  );
  return [
    prefix,
    ...subdirectories.flatMap(({ name }) => listDescendantPrefixes(scope, `${prefix}${name}/`)),
  ];
}

function expandSegment(scope: Scope, prefixes: string[], segment: string): string[] {
  if (!UNESCAPED_WILDCARD.test(segment)) return prefixes.map((prefix) => prefix + unescape(segment));
  const matches = createGlobMatcher(segment, { matchesDotfiles: false });
  // Before version 5.2, bash lets `.*` and `.?` match the parent directory.
  const parentNames = /^\.(\*+|\?\**)$/.test(segment) ? ['..'] : [];
  return prefixes.flatMap((prefix) => {
    const names = readDirectory(scope, prefix).map(({ name }) => name);
    return [...names.filter(matches), ...parentNames].map((name) => prefix + name);
  });
}

/** Returns the existing paths that the shell substitutes for `pattern`. */
export function expandGlob(scope: Scope, pattern: string): string[] {
  const segments = pattern.split('/');
  const lastSegment = segments.pop() ?? '';
  let prefixes = [''];
  for (const segment of segments) {
    prefixes =
      segment === '**'
        ? prefixes.flatMap((prefix) => listDescendantPrefixes(scope, prefix))
        : expandSegment(scope, prefixes, segment).map((directory) => `${directory}/`);
  }
  const paths = expandSegment(scope, prefixes, lastSegment);
  return UNESCAPED_WILDCARD.test(lastSegment) ? paths : paths.filter((match) => getPathStats(scope, match));
}
