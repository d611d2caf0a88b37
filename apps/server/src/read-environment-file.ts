import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { OperatorError } from './errors';

/** Returns no variables when the file does not exist. */
export function readEnvironmentFile(path: string): NodeJS.Dict<string> {
  if (!existsSync(path)) {
    return {};
  }
  const variables: NodeJS.Dict<string> = {};
  // Line by line, because parseEnv silently drops a malformed line or joins it to the next one.
  const lines = readFileSync(path, 'utf8').split(/\r\n?|\n/);
  for (const [index, rawLine] of lines.entries()) {
    // trim() also removes a byte order mark.
    const line = rawLine.trim();
    if (/^(export )?\w+ *=/.test(line)) {
      Object.assign(variables, parseEnv(`${line.replace(/ *= */, '=')}\n`));
    } else if (line && !line.startsWith('#')) {
      throw new OperatorError(`Line ${index + 1} of ${path} must be NAME=value, a # comment or empty.`);
    }
  }
  return variables;
}
