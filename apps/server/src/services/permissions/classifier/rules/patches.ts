import { checkPaths } from '../paths/check-path';
import { checkUnknownCommand } from './define-rule';
import { parseArguments } from './parse-arguments';
import { readStatements, type Invocation, type RuleTable } from './rule';

const CHANGED_FILE = /^(?:\+\+\+ (?:b\/)?|\*\*\* (?:Add|Update) File: )(\S+)/gm;
const DELETED_FILE = /^(?:--- (?:a\/)?(\S+).*\n\+\+\+ \/dev\/null|\*\*\* Delete File: (\S+))/gm;

/** Applying a patch always requires approval. Deleting a file or changing a credential makes it mandatory. */
export function checkPatch(invocation: Invocation, patchPaths: string[]): void {
  const { scope, args } = invocation;
  checkUnknownCommand(invocation, 'Apply a patch');
  const patch = [...args, readStatements(invocation, patchPaths)].join('\n');
  const findPaths = (pattern: RegExp) =>
    [...patch.matchAll(pattern)].map((match) => match[1] ?? match[2] ?? '');
  checkPaths(scope, findPaths(CHANGED_FILE), 'write');
  checkPaths(scope, findPaths(DELETED_FILE), 'delete');
}

export const PATCH_RULES: RuleTable = {
  'patch apply_patch': (invocation) =>
    checkPatch(
      invocation,
      parseArguments(invocation, { valueOptions: '-i --input' }).getValues('-i --input'),
    ),
};
