import { checkPaths } from '../paths/check-path';
import { listRepresentativePaths, type FileFilter } from '../paths/sensitive-files';
import type { Invocation } from './rule';

/** Checks a program that prints the names of the files under `operands`. */
export function checkFileListing(invocation: Invocation, operands: string[], filter: FileFilter): void {
  const roots = operands.length > 0 ? operands : ['.'];
  invocation.scope.report('read', 'List files');
  checkPaths(invocation.scope, roots, 'list');
  invocation.setOutput({
    kind: 'paths',
    listPaths: () => listRepresentativePaths(invocation.scope, roots, filter),
  });
}
