import { parse, type ParsedScript } from 'unbash';

import { WorkLimitError } from '../scope';

const MAX_EXPANSION_DEPTH = 200;

/** The parser takes quadratic time on nested expansions and cannot be interrupted, so their depth is limited first. */
export function parseScript(source: string): ParsedScript {
  let depth = 0;
  for (const [token] of source.matchAll(/\$[({]|[)}]/g)) {
    depth = token.startsWith('$') ? depth + 1 : Math.max(0, depth - 1);
    if (depth > MAX_EXPANSION_DEPTH) {
      throw new WorkLimitError(`source nests more than ${MAX_EXPANSION_DEPTH} expansions`);
    }
  }
  return parse(source);
}
