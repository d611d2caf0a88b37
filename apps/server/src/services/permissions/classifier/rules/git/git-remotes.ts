import { formatName } from '../../format-name';
import { queryGit } from '../../paths/query-git';
import { isUnknown } from '../../placeholders';
import { defineCommand, defineExternal, defineSubcommands, reportUnsafeOption } from '../define-rule';
import { parseArguments } from '../parse-arguments';
import type { Invocation, Rule, RuleTable } from '../rule';
import { defineWrapper } from '../wrappers';
import type { GitConfigEntry } from './git-config';

const REMOTE_NAME = /^\w[\w.-]*$/;

/** A URL or a path, unlike a configured remote, can be any machine or program. */
function checkRemoteOperands({ scope }: Invocation, operands: string[]): void {
  if (operands.some(isUnknown)) scope.report('other', 'Use a ref that is only known at run time');
  if (!REMOTE_NAME.test(operands[0] ?? 'origin')) {
    scope.report('other', 'Contact a repository that is not a saved remote');
  }
}

/** With no remote named, the push can go to any of them. */
function isForcedByConfig(config: GitConfigEntry[], remote: string | undefined): boolean {
  return config.some(({ key, value }) => {
    const [, remoteName, setting] = /^remote\.(.+)\.(mirror|push)$/.exec(key) ?? [];
    if (remoteName === undefined || (remote !== undefined && remoteName !== remote.toLowerCase())) {
      return false;
    }
    return setting === 'mirror' ? !/^(false|no|off|0)$/i.test(value) : /^(\+|:.)/.test(value);
  });
}

export async function checkPush(invocation: Invocation, config: GitConfigEntry[]): Promise<void> {
  const { scope } = invocation;
  const parsed = parseArguments(invocation, {
    valueOptions: '-o --push-option --repo --receive-pack --exec --recurse-submodules',
  });
  const [remote, ...refspecs] = parsed.operands;
  const isForced =
    parsed.has('-f --force-with-lease --force-if-includes --mirror') ||
    parsed.operands.some((refspec) => refspec.startsWith('+')) ||
    isForcedByConfig(config, remote);
  const deletedRefspec = refspecs.find((refspec) => /^:./.test(refspec));

  const refspec =
    refspecs.find((candidate) => candidate.startsWith('+')) ?? deletedRefspec ?? refspecs[0] ?? 'HEAD';
  let branch: string | undefined = refspec.replace(/^.*[+:]/, '').replace('refs/heads/', '');
  if (branch === 'HEAD') branch = (await queryGit(scope, ['branch', '--show-current']))?.trim();
  const branchName = parsed.has('--mirror --all') ? 'every branch' : formatName(branch, 'the branch');
  const remoteName = formatName(REMOTE_NAME.test(remote ?? '') ? remote : undefined, 'the remote');

  if (isForced) scope.report('force_push', `Overwrite ${branchName} on ${remoteName}`);
  if (deletedRefspec || parsed.has('-d --delete')) {
    scope.report('irreversible', `Delete ${branchName} on ${remoteName}`);
  }
  if (parsed.has('--prune')) scope.report('irreversible', `Delete branches on ${remoteName}`);
  if (parsed.has('--receive-pack --exec --repo')) reportUnsafeOption(invocation);
  checkRemoteOperands(invocation, parsed.operands);
  scope.report('git', `Push ${parsed.hasExact('--tags') ? 'tags' : branchName} to ${remoteName}`);
}

function defineFetch(description: string): Rule {
  return (invocation) => {
    const parsed = parseArguments(invocation, {
      valueOptions: '--depth --deepen -j --jobs -X --upload-pack --refmap',
    });
    const localRefspecs = parsed.operands.slice(1).filter((refspec) => /:(?!refs\/remotes\/)./.test(refspec));
    const isForced = parsed.has('-f --force') || localRefspecs.some((refspec) => refspec.startsWith('+'));
    const prunes = parsed.has('-p') || parsed.hasExact('--prune');
    if (
      (localRefspecs.length > 0 && (isForced || prunes)) ||
      parsed.has('-P') ||
      parsed.options.some(({ name }) => name.startsWith('--prune-'))
    ) {
      invocation.scope.report('irreversible', 'Overwrite or delete local branches or tags');
    }
    if (parsed.has('--upload-pack --exec --refmap --stdin -s --strategy --update-head-ok -u')) {
      reportUnsafeOption(invocation);
    }
    checkRemoteOperands(invocation, parsed.operands);
    invocation.scope.report('git', description);
  };
}

const LIST_REMOTES = defineCommand('read', 'List remotes', { operands: 'data' });

export const GIT_REMOTE_RULES: RuleTable = {
  fetch: defineFetch('Fetch from the remote'),
  pull: defineFetch('Pull from the remote'),
  'ls-remote': defineFetch('List the branches on the remote'),
  remote: defineSubcommands(
    {
      'get-url': LIST_REMOTES,
      show: (invocation) =>
        checkRemoteOperands(
          invocation,
          invocation.args.filter((arg) => arg !== '-n'),
        ),
      'update prune': defineFetch('Fetch from the remote'),
      'add set-url rename remove rm set-head set-branches': defineExternal('Change the saved remotes', [
        / --mirror/,
        'force_push',
        'Save a remote that every push overwrites',
      ]),
    },
    { flags: '-v --verbose', defaultRule: LIST_REMOTES },
  ),
  clone: defineExternal('Clone a repository'),
  'send-pack http-push subtree': defineExternal('Push to a repository', [
    / (-f|--force\S*|--mirror|\+\S+) /,
    'force_push',
    'Overwrite a remote branch',
  ]),
  submodule: defineSubcommands(
    {
      'status summary': defineCommand('read', 'Show submodules'),
      'init sync update': defineCommand('git', 'Update submodules', {
        escalations: [[/ -f| --f/, 'irreversible', 'Discard changes in submodules']],
      }),
      deinit: defineCommand('irreversible', 'Delete the files of a submodule'),
      foreach: defineWrapper({ description: 'Run a command in each submodule', usesShell: true }),
    },
    { flags: '-q --quiet', defaultRule: defineCommand('read', 'Show submodules') },
  ),
};
