import { formatName } from '../../format-name';
import { checkPaths } from '../../paths/check-path';
import { defineCommand, defineExternal } from '../define-rule';
import { parseArguments } from '../parse-arguments';
import type { Invocation, RuleTable } from '../rule';

/** With one of these, operands are patterns or revisions and nothing is created. */
const LISTING_OPTIONS = '-l --list --contains --no-contains --merged --no-merged --points-at';

function checkBranch(invocation: Invocation): void {
  const { scope, args } = invocation;
  const parsed = parseArguments(invocation, { valueOptions: '--sort --format -u' });
  const name = formatName(parsed.operands[0], 'a branch');
  const changesBranch = parsed.has(
    '-m -c -u --move --copy --set-upstream-to --unset-upstream --edit-description',
  );
  if (args.join(' ') === '--show-current') invocation.setOutput({ kind: 'text', text: 'HEAD' });

  if (parsed.has('-d -D --delete')) scope.report('irreversible', `Delete the branch ${name}`);
  else if (parsed.has('-f -M -C --force')) scope.report('irreversible', `Overwrite the branch ${name}`);
  else if (parsed.operands.some((operand) => operand.startsWith('+'))) {
    scope.report('other', 'Create a branch whose name starts with +');
  } else if (changesBranch) scope.report('git', 'Change a branch');
  else if (parsed.operands.length === 0 || parsed.hasExact(LISTING_OPTIONS)) {
    scope.report('read', 'List branches');
  } else scope.report('git', `Create the branch ${name}`);
}

function checkTag(invocation: Invocation): void {
  const { scope } = invocation;
  const parsed = parseArguments(invocation, {
    valueOptions: '-m --message -F --file --sort --format -u',
    attachedValueOptions: '-n',
  });
  const name = formatName(parsed.operands[0], 'a tag');
  checkPaths(scope, parsed.getValues('-F --file'), 'read');

  if (parsed.has('-d --delete')) scope.report('irreversible', `Delete the tag ${name}`);
  else if (parsed.has('-f --force')) scope.report('irreversible', `Overwrite the tag ${name}`);
  else if (parsed.operands.length === 0 || parsed.hasExact(`${LISTING_OPTIONS} -n`)) {
    scope.report('read', 'List tags');
  } else scope.report('git', `Create the tag ${name}`);
}

export const GIT_REF_RULES: RuleTable = {
  branch: checkBranch,
  tag: checkTag,
  'update-ref': defineCommand('irreversible', 'Overwrite or delete a branch'),
  'symbolic-ref': defineCommand('read', 'Show the current branch', {
    operands: 'data',
    unsafeOptions: '-d --delete -m',
    escalations: [[/ [^\s-]\S* (\S+ )*[^\s-]/, 'other', 'Change the current branch']],
  }),
  'notes replace': defineExternal('Change git metadata'),
};
