import { braceExpand, Minimatch } from 'minimatch';

import { WorkLimitError } from '../scope';

const MAX_WILDCARD_COUNT = 6;
const MAX_GLOB_LENGTH = 300;
export const MAX_BRACE_EXPANSIONS = 200;

export function expandBraces(text: string): string[] {
  // The library silently drops expansions past its limit, so one more is requested to detect that.
  const expansions =
    text.length > MAX_GLOB_LENGTH ? null : braceExpand(text, { braceExpandMax: MAX_BRACE_EXPANSIONS + 1 });
  if (expansions === null || expansions.length > MAX_BRACE_EXPANSIONS) {
    throw new WorkLimitError(
      `text exceeds ${MAX_GLOB_LENGTH} characters or ${MAX_BRACE_EXPANSIONS} expansions`,
    );
  }
  return expansions;
}

/** Compiles `glob`. By default, matching ignores case, as macOS can. A glob without a slash matches the file name. */
export function createGlobMatcher(
  glob: string,
  { matchesDotfiles = true, ignoresCase = true } = {},
): (filePath: string) => boolean {
  const matchers = expandBraces(glob).map((pattern) => {
    // Matching time is exponential in the wildcard count.
    const wildcardCount = pattern.match(/\*+|[+@!?]\(/g)?.length ?? 0;
    if (wildcardCount > MAX_WILDCARD_COUNT) {
      throw new WorkLimitError(`glob has ${wildcardCount} wildcards, more than ${MAX_WILDCARD_COUNT}`);
    }
    return new Minimatch(pattern, {
      dot: matchesDotfiles,
      nocase: ignoresCase,
      matchBase: true,
      nobrace: true,
      nocomment: true,
      nonegate: true,
    });
  });
  return (filePath) => matchers.some((matcher) => matcher.match(filePath));
}
