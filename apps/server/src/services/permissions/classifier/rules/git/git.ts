import { formatName } from '../../format-name';
import { enterDirectory } from '../../paths/check-path';
import { splitAssignment } from '../../split-text';
import { checkUnknownCommand, indexRules } from '../define-rule';
import { parseArguments } from '../parse-arguments';
import { quoteWords, type Invocation, type RuleTable } from '../rule';
import { readGitConfig, type GitConfigEntry } from './git-config';
import { GIT_HISTORY_RULES } from './git-history';
import { GIT_QUERY_RULES } from './git-queries';
import { GIT_REF_RULES } from './git-refs';
import { checkPush, GIT_REMOTE_RULES } from './git-remotes';
import { GIT_WORKING_TREE_RULES } from './git-working-tree';

const SUBCOMMAND_RULES = indexRules(
  GIT_QUERY_RULES,
  GIT_WORKING_TREE_RULES,
  GIT_HISTORY_RULES,
  GIT_REF_RULES,
  GIT_REMOTE_RULES,
);

const SAFE_GLOBAL_OPTIONS = '-C -c -P --no-pager --no-optional-locks --literal-pathspecs --no-advice';
const SAFE_SETTING =
  /^(color\.\w+|advice\.\w+|user\.(name|email)|core\.quotepath|diff\.(renames|noprefix)|init\.defaultbranch)=|^(core\.pager=(cat)?|(core|sequence)\.editor=(true|:)|commit\.gpgsign=false)$/i;

function parseSetting(setting: string): GitConfigEntry {
  const { name, value = 'true' } = splitAssignment(setting);
  return { key: name.toLowerCase(), value };
}

async function checkGit(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation, {
    valueOptions: '-C -c --git-dir --work-tree --namespace --config-env --attr-source',
    stopsAtOperand: true,
  });
  const scope = parsed.getValues('-C').reduce(enterDirectory, invocation.scope);
  const settings = parsed.getValues('-c');
  if (!parsed.hasOnly(SAFE_GLOBAL_OPTIONS) || !settings.every((setting) => SAFE_SETTING.test(setting))) {
    scope.report('other', 'Run git with changed settings');
  }

  const [subcommand = 'status', ...args] = parsed.operands;
  const subcommandInvocation = {
    ...invocation,
    program: `git ${formatName(subcommand, '')}`.trim(),
    args,
    scope,
  };
  const readConfig = async () => [
    ...(await readGitConfig(scope)),
    ...[...scope.savedGitSettings, ...settings].map(parseSetting),
  ];
  if (subcommand === 'push') return checkPush(subcommandInvocation, await readConfig());
  const rule = SUBCOMMAND_RULES.get(subcommand);
  if (rule) return rule(subcommandInvocation);

  const alias = (await readConfig()).findLast(
    ({ key }) => key === `alias.${subcommand.toLowerCase()}`,
  )?.value;
  // Git ignores an alias that has the name of a command, so an alias can only make the result stricter.
  checkUnknownCommand(subcommandInvocation);
  if (alias === undefined) return;
  const settingArgs = quoteWords(settings.flatMap((setting) => ['-c', setting]));
  const command = alias.startsWith('!') ? alias.slice(1) : `git ${settingArgs} ${alias}`;
  await invocation.checkScript(`${command} ${quoteWords(args)}`, scope);
}

export const GIT_RULES: RuleTable = {
  'git hub': checkGit,
  'git-push git-reset git-clean git-filter-repo': (invocation) =>
    checkGit({ ...invocation, args: [invocation.program.slice('git-'.length), ...invocation.args] }),
};
