import { Minimatch } from 'minimatch';

import { WorkLimitError } from '../scope';

const MAX_WILDCARD_COUNT = 8;
const MAX_GLOB_LENGTH = 300;

/** Compiles `glob`. Matching ignores case, as macOS can. A glob without a slash matches the file name. */
export function createGlobMatcher(
  glob: string,
  { matchesDotfiles = true } = {},
): (filePath: string) => boolean {
  // Matching time is exponential in the wildcard count.
  const wildcardCount = glob.match(/\*+|[+@!?]\(/g)?.length ?? 0;
  if (wildcardCount > MAX_WILDCARD_COUNT || glob.length > MAX_GLOB_LENGTH) {
    throw new WorkLimitError(`glob has ${wildcardCount} wildcards and ${glob.length} characters`);
  }
  const matcher = new Minimatch(glob, {
    dot: matchesDotfiles,
    nocase: true,
    matchBase: true,
    nocomment: true,
    nonegate: true,
    braceExpandMax: 100,
  });
  return (filePath) => matcher.match(filePath);
}
