import type { Redirection } from 'unbash';

import { checkPaths, formatPath, getPathStats, resolvePath } from '../paths/check-path';
import { isRestorable } from '../paths/query-git';
import { isUnknown } from '../placeholders';
import { markUncertain, predictFileContent, UNKNOWN_OUTPUT, type Output } from '../rules/rule';
import type { Scope } from '../scope';
import { expandToText, expandWord, joinParts, type ExpansionContext } from './expand-word';

const TRUNCATING_OPERATORS = ['>', '>|', '&>', '>&'];

interface Redirects {
  input?: Output;
  /** Files whose content standard output replaces. */
  truncatedPaths: string[];
  /** True when standard output may no longer reach the pipe or substitution around the command. */
  divertsOutput: boolean;
  /** True when a file may not open, in which case the command does not run. */
  canFail: boolean;
}

export async function checkRedirects(
  redirects: readonly Redirection[],
  context: ExpansionContext,
): Promise<Redirects> {
  const result: Redirects = { truncatedPaths: [], divertsOutput: false, canFail: false };
  for (const redirect of redirects) {
    if (redirect.descriptor?.type === 'FileDescriptorVariable') {
      context.scope.report('other', 'Open a file descriptor');
    }
    if (redirect.type === 'HereDoc') {
      const { parts, text } = redirect.body;
      result.input = { kind: 'text', text: parts ? await joinParts(parts, context) : text };
    } else if (redirect.target === undefined) {
      context.scope.reportUnchecked('Run a command that could not be parsed');
    } else if (redirect.type === 'HereString') {
      result.input = { kind: 'text', text: await expandToText(redirect.target, context) };
    } else {
      const targets = await expandWord(redirect.target, context);
      const isStandardOutput =
        redirect.descriptor?.type !== 'FileDescriptor' || redirect.descriptor.value === 1;
      result.divertsOutput ||= isStandardOutput && redirect.operator !== '<';
      const duplicatesDescriptor = redirect.operator.endsWith('&') && /^(\d+-?|-)$/.test(targets.join(' '));
      result.canFail ||= !/^([12]|\/dev\/null)$/.test(targets.join(' '));
      if (duplicatesDescriptor) continue;
      checkPaths(context.scope, targets, redirect.operator === '<' ? 'read' : 'write');
      if (redirect.operator.startsWith('<')) result.input = predictFileContent(context.scope, targets);
      if (isStandardOutput && TRUNCATING_OPERATORS.includes(redirect.operator)) {
        result.truncatedPaths.push(...targets);
      }
    }
  }
  const inputRedirects = redirects.filter(({ operator }) => operator.startsWith('<'));
  if (inputRedirects.length > 1 || inputRedirects[0]?.descriptor) result.input = markUncertain(result.input);
  if (inputRedirects.some(({ operator }) => operator === '<&')) result.input = UNKNOWN_OUTPUT;
  return result;
}

/**
 * Records the new content of each file, and reports one that loses its content: `: > file`, `sort file > file`
 * and `git show HEAD:file > file`. A compound command has no `words`.
 */
export async function checkTruncation(
  scope: Scope,
  truncatedPaths: string[],
  output: Output | undefined,
  words?: string[],
): Promise<void> {
  const printsOldRevision =
    words?.[0] === 'git' && words.some((word) => word === 'show' || word === 'cat-file');
  const printsNothing = words?.length === 0 || (output?.kind === 'text' && output.text.trim() === '');
  for (const filePath of truncatedPaths) {
    const stats = getPathStats(scope, filePath);
    const resolvedPath = resolvePath(scope, filePath);
    if (resolvedPath === null) continue;
    if (output?.kind === 'text') scope.writtenFiles.set(resolvedPath, output.text);
    if (!stats?.isFile() || stats.size === 0) continue;
    const isAlsoInput =
      (output?.kind !== 'text' || isUnknown(output.text)) &&
      words?.slice(1).some((word) => resolvePath(scope, word) === resolvedPath);
    if (printsNothing || isAlsoInput) scope.report('irreversible', `Empty ${formatPath(scope, filePath)}`);
    if (printsOldRevision && !(await isRestorable(scope, resolvedPath))) {
      scope.report('irreversible', `Discard uncommitted changes in ${formatPath(scope, filePath)}`);
    }
  }
}
