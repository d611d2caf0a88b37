import { checkPaths } from '../paths/check-path';
import { checkDeletion } from '../paths/project-files';
import { listRepresentativePaths, type FileFilter } from '../paths/sensitive-files';
import { isUnknown, NON_SENSITIVE_FILES, UNKNOWN } from '../placeholders';
import { splitNames } from '../split-text';
import { checkFileListing } from './check-file-listing';
import { reportUnsafeOption } from './define-rule';
import { parseArguments } from './parse-arguments';
import type { Invocation, RuleTable } from './rule';

const TESTS_WITH_VALUE =
  splitNames(`-name -iname -path -ipath -wholename -regex -iregex -regextype -lname -type -xtype
  -maxdepth -mindepth -size -perm -user -group -links -mtime -mmin -atime -amin -ctime -cmin -newer -newermt -printf`);
const TESTS_WITHOUT_VALUE =
  splitNames(`( ) ! -not -a -and -o -or -print -print0 -ls -prune -quit -empty -depth -xdev
  -mount -true -false -readable -writable -executable -daystart`);
const EXECUTING_ACTIONS = splitNames('-exec -execdir -ok -okdir');
const WRITING_ACTIONS = splitNames('-fprint -fprint0 -fprintf -fls');

/** One element of a find expression, with its value or the command that it runs. */
interface Primary {
  name: string;
  values: string[];
}

function parseExpression(args: string[]): Primary[] {
  const primaries: Primary[] = [];
  for (let index = 0; index < args.length;) {
    const name = args[index++] ?? '';
    const start = index;
    if (EXECUTING_ACTIONS.includes(name)) {
      while (
        index < args.length &&
        args[index] !== ';' &&
        !(args[index] === '+' && args[index - 1] === '{}')
      ) {
        index++;
      }
      primaries.push({ name, values: args.slice(start, index++) });
    } else {
      if (TESTS_WITH_VALUE.includes(name) || WRITING_ACTIONS.includes(name)) index++;
      primaries.push({ name, values: args.slice(start, index) });
    }
  }
  return primaries;
}

/** Returns globs of which every found file matches one, or none when the expression does not guarantee that. */
function getNameGlobs(primaries: Primary[]): string[] {
  // One letter for each primary: n is a name test, o is "or", a is an action, and t is any other test.
  const getSymbol = ({ name }: Primary) => {
    if (/^-i?name$/.test(name)) return 'n';
    if (/^-or?$/.test(name)) return 'o';
    if (name === '-not') return '!';
    if (/^-(f?print|f?ls|exec|ok|delete)/.test(name)) return 'a';
    return /^[()!]$/.test(name) ? name : 't';
  };
  const shape = primaries.map(getSymbol).join('');
  // Either a conjunction that tests names before any action, or alternatives that each test a name.
  const isRestricted =
    /^(tto)*(!?t|!n)*(n|\(n(on)*\))(!?[tn]|a)*$|^t*n(!?t)*(ot*n(!?t)*)+a?$/.test(shape) &&
    !/^(tto)+[^a]*$/.test(shape);
  const nameTests = primaries.filter((_, index) => shape[index] === 'n' && shape[index - 1] !== '!');
  const globs = nameTests.flatMap(({ values }) => values);
  return isRestricted && !globs.some(isUnknown) ? globs : [];
}

async function checkFind(invocation: Invocation): Promise<void> {
  const { scope } = invocation;
  // The options that precede the paths.
  const startIndex = invocation.args.findIndex((arg) => !/^-[HLPE]$/.test(arg));
  const args = invocation.args.slice(Math.max(0, startIndex));
  const expressionIndex = args.findIndex((arg) => /^(-|[(!]$)/.test(arg));
  const operands = expressionIndex === -1 ? args : args.slice(0, expressionIndex);
  const roots = operands.length > 0 ? operands : ['.'];
  const primaries = parseExpression(args.slice(operands.length));
  const filter: FileFilter = { includeGlobs: getNameGlobs(primaries) };
  checkFileListing(invocation, roots, filter);
  const deletedNames = filter.includeGlobs?.length ? filter.includeGlobs : [NON_SENSITIVE_FILES];
  const deletedPaths = roots.flatMap((root) => deletedNames.map((name) => `${root}/${name}`));

  for (const { name, values } of primaries) {
    if (name === '-delete') {
      await checkDeletion(scope, deletedPaths);
    } else if (WRITING_ACTIONS.includes(name)) {
      checkPaths(scope, values, 'write');
    } else if (EXECUTING_ACTIONS.includes(name)) {
      if (name.endsWith('dir')) reportUnsafeOption(invocation);
      const filePaths =
        values[0] === 'rm' ? deletedPaths : await listRepresentativePaths(scope, roots, filter);
      for (const filePath of filePaths) {
        await invocation.checkProgram(values.map((value) => value.replaceAll('{}', () => filePath)));
      }
    } else if (!TESTS_WITH_VALUE.includes(name) && !TESTS_WITHOUT_VALUE.includes(name)) {
      reportUnsafeOption(invocation);
    }
    if (/^-(printf|ls|exec|ok)/.test(name)) invocation.setOutput({ kind: 'text', text: UNKNOWN });
  }
}

async function checkFd(invocation: Invocation): Promise<void> {
  const commandIndex = invocation.args.findIndex((arg) => /^(-x|-X|--exec|--exec-batch)$/.test(arg));
  const parsed = parseArguments(invocation, {
    valueOptions: '-e --extension -t --type -E --exclude -d --max-depth',
  });
  const roots = [...parsed.operands.slice(1), ...parsed.getValues('--search-path')];
  if (parsed.has('-x -X --exec-batch --base-directory --search-path -C')) reportUnsafeOption(invocation);
  if (commandIndex !== -1) {
    await invocation.checkProgram([...invocation.args.slice(commandIndex + 1), UNKNOWN]);
  }
  checkFileListing(invocation, roots, {
    skipsHidden: !parsed.has('-H --hidden -u --unrestricted'),
    includeGlobs: parsed.getValues('-e --extension').map((extension) => `*${extension}`),
  });
}

export const FIND_RULES: RuleTable = {
  'find gfind': checkFind,
  'fd fdfind': checkFd,
};
