import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

const MAX_SEARCH_DEPTH = 5;
const MAX_DIRECTORY_COUNT = 50_000;
const SKIPPED_DIRECTORY_NAMES = new Set([
  'Applications',
  'Library',
  'Movies',
  'Music',
  'Pictures',
  'node_modules',
  'site-packages',
  'snap',
  'vendor',
]);

/** Searches breadth first, so that the limit on directories drops the deepest ones. */
export async function findRepoDirectories(roots: string[], excludedDirectory: string): Promise<string[]> {
  const repoDirectories: string[] = [];
  const queue = roots.map((directory) => ({ directory, depth: 0 }));

  for (const { directory, depth } of queue) {
    // An unreadable directory holds no repository that an agent could use.
    const entries = await readdir(directory, { withFileTypes: true }).catch(() => []);
    const isRepo = entries.some((entry) => entry.name === '.git');
    if (isRepo) {
      repoDirectories.push(directory);
    }
    // A root is searched even when it is a repository, as a home directory with versioned dotfiles is.
    if ((isRepo && depth > 0) || depth === MAX_SEARCH_DEPTH) {
      continue;
    }
    for (const entry of entries) {
      const path = join(directory, entry.name);
      const isSearchable = entry.isDirectory() || (entry.isSymbolicLink() && depth === 0);
      const isSkipped =
        entry.name.startsWith('.') || SKIPPED_DIRECTORY_NAMES.has(entry.name) || path === excludedDirectory;
      if (isSearchable && !isSkipped && queue.length < MAX_DIRECTORY_COUNT) {
        queue.push({ directory: path, depth: depth + 1 });
      }
    }
  }
  return repoDirectories;
}
