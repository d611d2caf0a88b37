import { formatName } from '../../format-name';
import { checkPaths, formatPath, getPathStats } from '../../paths/check-path';
import { queryGit } from '../../paths/query-git';
import { checkRecursiveRead } from '../../paths/sensitive-files';
import { isUnknown, NON_SENSITIVE_FILES, UNKNOWN } from '../../placeholders';
import type { Scope } from '../../scope';
import { defineCommand, defineExternal, defineSubcommands, reportUnsafeOption } from '../define-rule';
import { parseArguments, type ParsedArguments } from '../parse-arguments';
import { checkPatch } from '../patches';
import type { Invocation, RuleTable } from '../rule';
import { checkPathspecs } from './git-queries';

function reportDiscard(scope: Scope, filePath = '.'): void {
  scope.report('irreversible', `Discard uncommitted changes in ${formatPath(scope, filePath)}`);
}

function hasRevision(scope: Scope, revision: string): Promise<boolean> {
  return queryGit(scope, ['rev-parse', '--quiet', '--verify', '--end-of-options', revision]).then(Boolean);
}

/** `git checkout NAME` discards the changes in NAME when that is a path and not a revision. */
async function isPathspec(scope: Scope, name: string): Promise<boolean> {
  if (name === '-' || name === 'HEAD' || isUnknown(name)) return false;
  if (/[*?[]|^[.:/]|\/$/.test(name) || name.endsWith(NON_SENSITIVE_FILES)) return true;
  if (await hasRevision(scope, name)) return false;
  return (
    /\.[a-z]{2,}$/i.test(name) ||
    getPathStats(scope, name) !== undefined ||
    Boolean(await queryGit(scope, ['ls-files', '--', name]))
  );
}

/** Checks the part that `checkout` and `switch` share. `resetOptions` name a branch that is created or reset. */
function checkBranchChange({ scope }: Invocation, parsed: ParsedArguments, resetOptions: string): void {
  const [createdBranch] = parsed.getValues(`-b -c --create --orphan ${resetOptions}`);
  const name = formatName(createdBranch ?? parsed.operands[0], 'a branch');
  scope.report('git', createdBranch === undefined ? `Switch to ${name}` : `Create the branch ${name}`);
  // Pushing the current branch by name would then be a forced push.
  if (createdBranch?.startsWith('+')) scope.report('other', 'Create a branch whose name starts with +');
  if (parsed.has('-f --force --discard-changes')) reportDiscard(scope);
  if (parsed.has(resetOptions)) scope.report('irreversible', `Reset the branch ${name}`);
}

async function checkCheckout(invocation: Invocation): Promise<void> {
  const { scope } = invocation;
  const parsed = parseArguments(invocation, { valueOptions: '-b -B --orphan' });
  const { operands, separatorIndex } = parsed;
  checkBranchChange(invocation, parsed, '-B');
  const hasPaths =
    parsed.has('-p --patch --ours --theirs --pathspec-from-file -2 -3') ||
    operands.filter((operand) => operand !== UNKNOWN).length > 1 ||
    operands.length > (separatorIndex ?? Infinity) ||
    (operands[0] !== undefined && !parsed.has('-b -B') && (await isPathspec(scope, operands[0])));
  if (hasPaths) reportDiscard(scope, operands.at(-1));
}

function checkRestore(invocation: Invocation): void {
  const parsed = parseArguments(invocation, { valueOptions: '-s --source' });
  if (parsed.hasExact('-S --staged') && !parsed.has('-W --worktree --no-staged')) {
    invocation.scope.report('git', 'Unstage changes');
  } else reportDiscard(invocation.scope, parsed.operands[0]);
}

function checkReset(invocation: Invocation): void {
  if (parseArguments(invocation).has('--hard --merge --keep')) reportDiscard(invocation.scope);
  else invocation.scope.report('git', 'Unstage changes or undo commits, keeping the files');
}

function checkClean(invocation: Invocation): void {
  const parsed = parseArguments(invocation, { valueOptions: '-e --exclude' });
  const isDryRun =
    parsed.hasExact('-n --dry-run') && parsed.hasOnly('-n --dry-run -d -f -x -X -e --exclude --force');
  invocation.scope.report(
    isDryRun ? 'read' : 'irreversible',
    isDryRun ? 'List untracked files' : 'Delete untracked files',
  );
}

function checkRemove(invocation: Invocation): void {
  const parsed = parseArguments(invocation);
  const keepsFiles =
    parsed.hasExact('--cached') && parsed.hasOnly('--cached -r -f -q --force --quiet --ignore-unmatch');
  if (keepsFiles) invocation.scope.report('git', 'Stop tracking files');
  else checkPaths(invocation.scope, parsed.operands.length > 0 ? parsed.operands : ['.'], 'delete');
}

async function checkAdd(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation);
  invocation.scope.report('git', 'Stage changes');
  if (parsed.has('--pathspec-from-file -e --edit')) reportUnsafeOption(invocation);
  await checkPathspecs(invocation, parsed.operands);
  if (!parsed.has('-f --force')) return;
  for (const root of parsed.operands.length > 0 ? parsed.operands : ['.']) {
    await checkRecursiveRead(invocation.scope, root, {});
  }
}

const SAVE_STASH = defineCommand('git', 'Stash changes', {
  operands: 'data',
  valueOptions: '-m --message',
  inputOptions: '--pathspec-from-file',
});

const checkStashSubcommand = defineSubcommands({
  'push save create store': SAVE_STASH,
  'pop apply branch': defineCommand('git', 'Apply a stash', { operands: 'data' }),
  'list show': defineCommand('read', 'Show stashes', {
    operands: 'data',
    unsafeOptions: '--output --ext-diff',
  }),
  'drop clear': defineCommand('irreversible', 'Delete stashed changes'),
});

function checkApply(invocation: Invocation): void {
  const parsed = parseArguments(invocation);
  const isQuery =
    parsed.hasExact('--check --stat --numstat') && parsed.hasOnly('--check --stat --numstat -v --verbose');
  checkPaths(invocation.scope, parsed.operands, 'read');
  if (isQuery) return invocation.scope.report('read', 'Check a patch');
  if (parsed.has('-R --reverse')) reportDiscard(invocation.scope);
  checkPatch(invocation, parsed.operands);
}

export const GIT_WORKING_TREE_RULES: RuleTable = {
  'add stage': checkAdd,
  checkout: checkCheckout,
  switch: (invocation) =>
    checkBranchChange(
      invocation,
      parseArguments(invocation, { valueOptions: '-c -C --create --force-create --orphan' }),
      '-C --force-create',
    ),
  restore: checkRestore,
  reset: checkReset,
  clean: checkClean,
  rm: checkRemove,
  mv: defineCommand('git', 'Move {path}', {
    operands: 'write',
    escalations: [[/ -\w*f| --f/, 'irreversible', 'Move a file over another']],
  }),
  // With no subcommand, the arguments are those of `stash push`.
  stash: (invocation) =>
    (/^(-|$)/.test(invocation.args[0] ?? '') ? SAVE_STASH : checkStashSubcommand)(invocation),
  apply: checkApply,
  'checkout-index read-tree': defineExternal('Change the index', [
    / -\w*[fu]| --(f|reset)/,
    'irreversible',
    'Discard uncommitted changes',
  ]),
  worktree: defineSubcommands({
    list: defineCommand('read', 'List worktrees'),
    add: defineCommand('git', 'Add a worktree', { unsafeOptions: '-B -f --force' }),
    remove: defineCommand('irreversible', 'Delete a worktree'),
  }),
};
