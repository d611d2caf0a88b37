import { checkPaths } from '../../paths/check-path';
import { queryGit } from '../../paths/query-git';
import type { Scope } from '../../scope';
import { parseArguments } from '../parse-arguments';
import type { Invocation } from '../rule';

const QUERY_OPTIONS =
  '-l --list --get --get-all --get-regexp --global --local --system --show-origin --show-scope --bool -f --file';

export interface GitConfigEntry {
  /** Lowercase. */
  key: string;
  value: string;
}

/** Returns the settings in effect in the working directory, in order of increasing precedence. */
export async function readGitConfig(scope: Scope): Promise<GitConfigEntry[]> {
  const output = await queryGit(scope, ['config', '--list', '-z']);
  if (output === null) scope.reportUnchecked('Run git with settings that could not be read');
  return (output ?? '').split('\0').map((entry) => {
    const [key = '', ...valueLines] = entry.split('\n');
    return { key: key.toLowerCase(), value: valueLines.length > 0 ? valueLines.join('\n') : 'true' };
  });
}

export function checkConfigCommand(invocation: Invocation): void {
  const { scope } = invocation;
  const parsed = parseArguments(invocation, { valueOptions: '-f --file' });
  const [firstOperand = ''] = parsed.operands;
  // Git stops parsing options at the first operand, so `user.name --get` sets a value.
  const endsWithOnlyKey =
    parsed.operands.length === 1 && invocation.args.at(-1) === firstOperand && firstOperand !== 'edit';
  const isQuery = parsed.hasOnly(QUERY_OPTIONS) && (endsWithOnlyKey || /^(get|list|)$/.test(firstOperand));
  scope.report(isQuery ? 'read' : 'other', isQuery ? 'Show git settings' : 'Change git settings');
  if (!isQuery) scope.savedGitSettings.push(parsed.operands.slice(-2).join('='));
  checkPaths(scope, parsed.getValues('-f --file'), 'read');
  if (parsed.operands.some((operand) => /token|password|extraheader|^credential/i.test(operand))) {
    scope.report('credential', 'Use a git login');
  }
}
