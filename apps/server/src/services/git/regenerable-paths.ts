const REGENERABLE_DIRECTORY_NAMES = new Set([
  '.build',
  '.dart_tool',
  '.gradle',
  '.mypy_cache',
  '.next',
  '.nuxt',
  '.parcel-cache',
  '.pytest_cache',
  '.ruff_cache',
  '.svelte-kit',
  '.tox',
  '.turbo',
  '.venv',
  'DerivedData',
  'Pods',
  '__pycache__',
  'build',
  'coverage',
  'dist',
  'node_modules',
  'target',
  'venv',
]);

const REGENERABLE_NAME_PATTERN = /(\.(pyc|o|class|tsbuildinfo|eslintcache|DS_Store)|\.egg-info\/)$/;

/**
 * True for an ignored path, as `git status` prints it, that is dependencies or build output.
 * Only the last segment counts: `build/signing.key` is an ignored file in a tracked directory.
 */
export function isRegenerablePath(ignoredPath: string): boolean {
  const directoryName = /([^/]+)\/$/.exec(ignoredPath)?.[1];
  return (
    (directoryName !== undefined && REGENERABLE_DIRECTORY_NAMES.has(directoryName)) ||
    REGENERABLE_NAME_PATTERN.test(ignoredPath)
  );
}
