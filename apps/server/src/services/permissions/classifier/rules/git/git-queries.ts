import { checkPath, checkPaths, getPathStats } from '../../paths/check-path';
import { checkRecursiveRead, listRepresentativePaths, listSensitiveFiles } from '../../paths/sensitive-files';
import { isSourceGlob } from '../../paths/sensitive-paths';
import { defineCommand, predictText, reportUnsafeOption } from '../define-rule';
import { parseArguments } from '../parse-arguments';
import type { Invocation, Rule, RuleTable } from '../rule';
import { checkSearch } from '../search';
import { checkConfigCommand } from './git-config';

const EXCLUDING_PATHSPEC = /^:([!^]|\(exclude)/;
const LOG_VALUE_OPTIONS = `-S -G -L --grep --author --since --until --after --before --output --contents
  --ignore-revs-file`;

/** Checks revisions and pathspecs whose content is printed or recorded. `HEAD:.env` names the file `.env`. */
export async function checkPathspecs({ scope }: Invocation, operands: string[]): Promise<void> {
  for (const operand of operands.filter((pathspec) => !EXCLUDING_PATHSPEC.test(pathspec))) {
    const filePath = operand.replace(/^(:\/|:\(.*?\)|.*:)/, '') || '.';
    checkPaths(scope, [operand, filePath], 'read');
    // Git expands a quoted glob itself.
    if (/^[^/]*[*?[]/.test(filePath) && !isSourceGlob(filePath)) {
      checkPaths(scope, await listSensitiveFiles(scope, '.', { includeGlobs: [filePath] }), 'read');
    }
  }
}

function predictTrackedFiles(invocation: Invocation, pathspecs: string[], skipsIgnored = true): void {
  const includeGlobs = pathspecs.every((pathspec) => /^\*\.\w+$/.test(pathspec)) ? pathspecs : [];
  const listPaths = () => listRepresentativePaths(invocation.scope, ['.'], { skipsIgnored, includeGlobs });
  invocation.setOutput({ kind: 'paths', listPaths });
}

function defineHistoryQuery(description: string): Rule {
  return async (invocation) => {
    const { scope } = invocation;
    const parsed = parseArguments(invocation, { valueOptions: LOG_VALUE_OPTIONS });
    scope.report('read', description);
    if (parsed.has('--output --ext-diff')) reportUnsafeOption(invocation);
    checkPaths(scope, parsed.getValues('--output --contents --ignore-revs-file'), 'use');
    // Here `-S` names a file of revisions, whose invalid lines git prints.
    if (/blame|annotate/.test(invocation.program)) checkPaths(scope, parsed.getValues('-S'), 'read');
    await checkPathspecs(invocation, [
      ...parsed.operands,
      ...parsed.getValues('-L').map((range) => range.replace(/.*:/, '')),
    ]);
    if (parsed.has('--no-index')) {
      for (const operand of parsed.operands) await checkRecursiveRead(scope, operand, {});
    }
    if (invocation.program === 'git diff' && parsed.hasExact('--name-only')) {
      predictTrackedFiles(invocation, parsed.operands.slice(parsed.separatorIndex ?? Infinity));
    }
  };
}

function checkLsFiles(invocation: Invocation): void {
  const parsed = parseArguments(invocation, { valueOptions: '-X --exclude-from' });
  invocation.scope.report('read', 'List the files in git');
  checkPaths(invocation.scope, parsed.operands, 'list');
  const listsIgnored =
    parsed.has('-i --ignored') || (parsed.has('-o --others') && !parsed.hasExact('--exclude-standard'));
  if (!parsed.has('--format')) predictTrackedFiles(invocation, parsed.operands, !listsIgnored);
}

async function checkGitGrep(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation, {
    valueOptions:
      '-e -f -A -B -C -m --max-count --max-depth --threads --context --after-context --before-context',
  });
  if (parsed.has('-O --open-files-in-pager')) reportUnsafeOption(invocation);
  const filter = { skipsIgnored: !parsed.has('--no-index --no-exclude-standard') };
  const operands = parsed.operands.slice(parsed.has('-e -f') ? 0 : 1);
  for (const operand of operands) checkPath(invocation.scope, operand.replace(/.*:/, '') || '.', 'read');
  // A revision, an exclusion or a wide glob leaves the whole directory in the search.
  const isNarrowing = (operand: string) => isSourceGlob(operand) || getPathStats(invocation.scope, operand);
  const searchesEverything = !operands.some(isNarrowing) || operands.includes('*');
  const searchOperands = searchesEverything ? [...parsed.operands, '.'] : parsed.operands;
  await checkSearch(invocation, {
    parsed: { ...parsed, operands: searchOperands },
    isRecursive: true,
    filter,
  });
}

/** A commit hash or a branch name is predicted as `HEAD`, which classifies the same way. */
function predictRevParse({ args, scope }: Invocation): string | undefined {
  if (args.join(' ') === '--show-toplevel') return scope.worktree;
  const isRevisionArgument = (arg: string) =>
    /^(--short(=\d+)?|--abbrev-ref|--verify|@\{u\}|\w[\w/~^-]*)$/.test(arg);
  // A path is printed back unchanged.
  return args.every((arg) => isRevisionArgument(arg) && !getPathStats(scope, arg)) ? 'HEAD' : undefined;
}

const QUERY_REPOSITORY = defineCommand('read', 'Query the repository', { operands: 'data' });

export const GIT_QUERY_RULES: RuleTable = {
  status: defineCommand('read', 'Show the git status', { operands: 'list' }),
  'diff diff-tree diff-index diff-files range-diff': defineHistoryQuery('Show changes'),
  'log shortlog whatchanged blame annotate': defineHistoryQuery('Show the history'),
  'show cat-file': defineHistoryQuery('Show a commit or file'),
  'rev-list': predictText(defineHistoryQuery('List commits'), ({ args }) =>
    args.includes('--count') ? '0' : undefined,
  ),
  'ls-files': checkLsFiles,
  grep: checkGitGrep,
  'rev-parse': predictText(QUERY_REPOSITORY, predictRevParse),
  'merge-base describe': predictText(QUERY_REPOSITORY, ({ args }) =>
    args.some((arg) => /^--(dirty|broken)=/.test(arg)) ? undefined : 'HEAD',
  ),
  'ls-tree show-ref show-branch for-each-ref name-rev cherry count-objects check-ignore check-attr version':
    QUERY_REPOSITORY,
  help: defineCommand('read', 'Show the git manual', { operands: 'data', unsafeOptions: '-w --web' }),
  config: checkConfigCommand,
  'credential credential-store credential-cache credential-osxkeychain': defineCommand(
    'credential',
    'Use a git login',
  ),
};
