import {
  checkUnknownCommand,
  defineCommand,
  defineExternal,
  defineSubcommands,
  reportUnsafeOption,
} from '../define-rule';
import { parseArguments } from '../parse-arguments';
import type { Invocation, Rule, RuleTable } from '../rule';
import { defineWrapper } from '../wrappers';

const MERGE_STRATEGY = /^(ort|recursive|resolve|octopus|ours|subtree)$/;

function defineIntegration(description: string): Rule {
  return async (invocation) => {
    const { program, scope } = invocation;
    const isRebase = program === 'git rebase';
    const isMerge = isRebase || program === 'git merge';
    const parsed = parseArguments(invocation, {
      valueOptions: `-X --strategy --exec ${isMerge ? '-s' : ''} ${isRebase ? '-x' : '-m -F'}`,
    });
    scope.report('git', description);
    // Any other strategy is a program named git-merge-NAME.
    if (
      !parsed.getValues('-s --strategy').every((name) => MERGE_STRATEGY.test(name)) ||
      parsed.has('-F --file')
    ) {
      reportUnsafeOption(invocation);
    }
    if (parsed.has('--skip')) scope.report('other', 'Skip a commit');
    for (const command of parsed.getValues('-x --exec')) {
      scope.report('other', 'Rebase and run a command on each commit');
      await invocation.checkScript(command);
    }
  };
}

function checkReflog(invocation: Invocation): ReturnType<Rule> {
  const isDeletion = /^(expire|delete|drop)$/.test(invocation.args[0] ?? '');
  if (isDeletion) return invocation.scope.report('irreversible', 'Delete reflog entries');
  if (invocation.args[0] === 'write') return checkUnknownCommand(invocation);
  return defineCommand('read', 'Show the reflog', { operands: 'read', unsafeOptions: '--output --ext-diff' })(
    invocation,
  );
}

export const GIT_HISTORY_RULES: RuleTable = {
  commit: defineCommand('git', 'Commit changes', {
    operands: 'read',
    valueOptions: '-m --message -C -c --author --date --trailer',
    attachedValueOptions: '-S -u',
    inputOptions: '-F --file -t --template --pathspec-from-file',
  }),
  merge: defineIntegration('Merge a branch'),
  rebase: defineIntegration('Rebase the branch'),
  'cherry-pick': defineIntegration('Cherry-pick a commit'),
  revert: defineIntegration('Revert a commit'),
  init: defineCommand('git', 'Create a repository', {
    unsafeOptions: '--template --separate-git-dir --bare',
  }),
  reflog: checkReflog,
  bisect: defineSubcommands({
    'start good bad new old skip reset log': defineCommand('git', 'Bisect the history', { operands: 'data' }),
    run: defineWrapper({ description: 'Bisect the history with a command' }),
  }),
  'filter-branch filter-repo': defineCommand('irreversible', 'Rewrite the history'),
  prune: defineCommand('irreversible', 'Delete unreachable commits'),
  lfs: defineExternal('Run Git LFS', [
    /^ (prune|migrate (import|export)) /,
    'irreversible',
    'Delete or rewrite large files',
  ]),
  gc: defineExternal('Compact the repository', [/ --pr/, 'irreversible', 'Delete unreachable commits']),
};
