import type { Redirection } from 'unbash';

import { checkPaths, formatPath, getPathStats, resolvePath } from '../paths/check-path';
import { UNKNOWN_OUTPUT, type Output } from '../rules/rule';
import type { Scope } from '../scope';
import { expandToText, expandWord, joinParts, type ExpansionContext } from './expand-word';

const TRUNCATING_OPERATORS = ['>', '>|', '&>', '>&'];

interface Redirects {
  input?: Output;
  /** Files whose content standard output replaces. */
  truncatedPaths: string[];
}

export async function checkRedirects(
  redirects: readonly Redirection[],
  context: ExpansionContext,
): Promise<Redirects> {
  const result: Redirects = { truncatedPaths: [] };
  for (const redirect of redirects) {
    if (redirect.descriptor?.type === 'FileDescriptorVariable')
      context.scope.report('other', 'Open a file descriptor');
    if (redirect.type === 'HereDoc') {
      const { parts, text } = redirect.body;
      result.input = { kind: 'text', text: parts ? await joinParts(parts, context) : text };
    } else if (redirect.target === undefined) {
      context.scope.reportUnchecked('Run a command that could not be parsed');
    } else if (redirect.type === 'HereString') {
      result.input = { kind: 'text', text: await expandToText(redirect.target, context) };
    } else {
      const targets = await expandWord(redirect.target, context);
      const duplicatesDescriptor = redirect.operator.endsWith('&') && /^(\d+-?|-)$/.test(targets.join(' '));
      if (duplicatesDescriptor) continue;
      checkPaths(context.scope, targets, redirect.operator === '<' ? 'read' : 'write');
      if (redirect.operator.startsWith('<')) result.input = UNKNOWN_OUTPUT;
      const isStandardOutput =
        redirect.descriptor?.type !== 'FileDescriptor' || redirect.descriptor.value === 1;
      if (isStandardOutput && TRUNCATING_OPERATORS.includes(redirect.operator))
        result.truncatedPaths.push(...targets);
    }
  }
  return result;
}

/** Reports a file that loses its content and gets none: `: > file`, and `sort file > file`. */
export function checkTruncation(
  scope: Scope,
  truncatedPaths: string[],
  words: string[],
  output?: Output,
): void {
  const printsNothing = words.length === 0 || (output?.kind === 'text' && output.text.trim() === '');
  for (const filePath of truncatedPaths) {
    const stats = getPathStats(scope, filePath);
    if (!stats?.isFile() || stats.size === 0) continue;
    const resolvedPath = resolvePath(scope, filePath);
    const isAlsoInput =
      output === undefined && words.slice(1).some((word) => resolvePath(scope, word) === resolvedPath);
    if (printsNothing || isAlsoInput) scope.report('irreversible', `Empty ${formatPath(scope, filePath)}`);
  }
}
