import { checkPaths } from '../paths/check-path';
import { checkRecursiveRead, listRepresentativePaths, type FileFilter } from '../paths/sensitive-files';
import { isUnknown, ORDINARY_FILES } from '../placeholders';
import { reportUnsafeOption } from './define-rule';
import { parseArguments, type ParsedArguments } from './parse-arguments';
import type { Invocation, Rule, RuleTable } from './rule';

const COMMON_VALUE_OPTIONS =
  '-e --regexp -f --file -A -B -C -m --max-count --context --after-context --before-context';
const NAME_ONLY_OPTIONS = '-l --files-with-matches --files-without-match';
const COUNT_ONLY_OPTIONS = '-c --count -q --quiet';

/** Values of `rg -t` that select no credential. Any other type is assumed to match every file. */
const SOURCE_TYPE =
  /^(ts|typescript|js|py|python|rust|go|java|kotlin|ruby|swift|c|cpp|cs|php|md|markdown|css|html|sql|vue)$/;

interface Search {
  parsed: ParsedArguments;
  isRecursive: boolean;
  filter: FileFilter;
}

/** Applies the usual filter of a file list, `grep -E '\.(ts|tsx)$'`. Any other pattern could keep every path. */
function filterByExtension(paths: string[], parsed: ParsedArguments): string[] {
  const extensions = /^\\\.(?:(\w+)|\(([\w|]+)\))\$$/.exec(parsed.operands[0] ?? '');
  if (!extensions || !parsed.hasOnly('-E')) return paths;
  const suffixes = [ORDINARY_FILES, ...(extensions[1] ?? extensions[2] ?? '').split('|')];
  return paths.filter((filePath) => suffixes.some((suffix) => filePath.endsWith(suffix)));
}

/** Checks a content search. Only a search that prints matching lines discloses the files under a directory. */
export async function checkSearch(
  invocation: Invocation,
  { parsed, isRecursive, filter }: Search,
): Promise<void> {
  const { scope, input } = invocation;
  const files = parsed.operands.slice(parsed.has('-e --regexp -f') || parsed.hasExact('--file') ? 0 : 1);
  const patternFiles = parsed.options.filter(({ name }) => name === '-f' || name === '--file');
  checkPaths(
    scope,
    patternFiles.flatMap(({ value }) => value ?? []),
    'read',
  );
  if ([...(filter.includeGlobs ?? []), ...(filter.excludeGlobs ?? [])].some(isUnknown)) {
    reportUnsafeOption(invocation);
  }

  if (files.length === 0 && !isRecursive) {
    if (input?.kind === 'paths' && parsed.hasOnly('-v -E -F -i -e -w -x -z')) {
      const listPaths = async () => filterByExtension(await input.listPaths(), parsed);
      invocation.setOutput({ kind: 'paths', listPaths });
    }
    if (parsed.hasExact('-c')) invocation.setOutput({ kind: 'text', text: '0' });
    return;
  }
  scope.report('read', 'Search files');
  const roots = files.length > 0 ? files : ['.'];
  if (parsed.hasExact(NAME_ONLY_OPTIONS)) {
    invocation.setOutput({ kind: 'paths', listPaths: () => listRepresentativePaths(scope, roots, filter) });
  }
  if (
    !isRecursive ||
    (parsed.hasExact(`${NAME_ONLY_OPTIONS} ${COUNT_ONLY_OPTIONS}`) && !parsed.has('--json'))
  ) {
    return checkPaths(scope, roots, 'read');
  }
  for (const root of roots) await checkRecursiveRead(scope, root, filter);
}

function checkGrep(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation, {
    valueOptions: `${COMMON_VALUE_OPTIONS} -d -D --directories --include --exclude --exclude-dir --exclude-from --label
      --binary-files --devices --group-separator`,
  });
  const getExactValues = (name: string) =>
    parsed.options.flatMap((option) => (option.name === name ? (option.value ?? []) : []));
  // The last matching glob wins, and a file that matches none is skipped only if the first is `--include`.
  const globOptionNames = parsed.options
    .map(({ name }) => name)
    .filter((name) => /^--(in|ex)clude$/.test(name));
  const includeGlobs = getExactValues('--include');
  return checkSearch(invocation, {
    parsed,
    isRecursive:
      invocation.program === 'rgrep' ||
      parsed.has('-r -R -d --recursive --dereference-recursive --directories'),
    filter: {
      followsSymlinks: parsed.has('-R -S --dereference-recursive'),
      includeGlobs: globOptionNames[0] === '--include' ? includeGlobs : [],
      excludeGlobs:
        includeGlobs.length > 0 && globOptionNames.at(-1) === '--include' ? [] : getExactValues('--exclude'),
      excludedDirectoryGlobs: getExactValues('--exclude-dir'),
    },
  });
}

function checkRipgrep(invocation: Invocation): ReturnType<Rule> {
  const { scope, input } = invocation;
  const parsed = parseArguments(invocation, {
    valueOptions: `${COMMON_VALUE_OPTIONS} -g --glob --iglob -t --type -T --type-not --type-clear -r --replace -j --threads
      -M --max-columns -d --max-depth --maxdepth --max-filesize -E --encoding --engine --color --colors --sort --sortr
      --ignore-file --pre-glob --context-separator --field-context-separator --field-match-separator --path-separator
      --dfa-size-limit --regex-size-limit --hyperlink-format`,
  });
  if (parsed.hasExact('--pre --hostname-bin --type-add')) reportUnsafeOption(invocation);

  const globs = parsed.getValues('-g --glob --iglob');
  const types = parsed.options.flatMap(({ name, value }) =>
    name === '-t' || name === '--type' ? (value ?? []) : [],
  );
  const includeGlobs = globs.filter((glob) => !glob.startsWith('!'));
  const unrestrictedCount = parsed.options.filter(
    ({ name }) => name === '-u' || name === '--unrestricted',
  ).length;
  const filter: FileFilter = {
    // A file type, like a glob, selects hidden files too.
    skipsHidden: !parsed.has('-. --hidden') && unrestrictedCount < 2 && types.length === 0,
    skipsIgnored:
      unrestrictedCount === 0 && !parsed.options.some(({ name }) => /^--(no-ignore|ignore-file)/.test(name)),
    followsSymlinks: parsed.has('-L --follow'),
    includeGlobs:
      includeGlobs.length === 0 && types.length > 0 && types.every((type) => SOURCE_TYPE.test(type))
        ? types.map((type) => `*.${type}`)
        : includeGlobs,
    // A later glob overrides an earlier one.
    excludeGlobs: globs
      .slice(globs.findLastIndex((glob) => !glob.startsWith('!')) + 1)
      .map((glob) => glob.slice(1)),
  };
  if (parsed.hasExact('--files')) return checkFileListing(invocation, parsed.operands, filter);

  const hasFileOperand = parsed.operands.length > (parsed.has('-e --regexp -f') ? 0 : 1);
  checkPaths(scope, parsed.getValues('--ignore-file'), 'read');
  // With /dev/null as its input, as under xargs, ripgrep searches the working directory.
  const readsInput = input !== undefined && filter.skipsIgnored && includeGlobs.length === 0;
  return checkSearch(invocation, { parsed, isRecursive: hasFileOperand || !readsInput, filter });
}

/** Checks a program that prints the names of the files under `operands`. */
export function checkFileListing(invocation: Invocation, operands: string[], filter: FileFilter): void {
  const roots = operands.length > 0 ? operands : ['.'];
  invocation.scope.report('read', 'List files');
  checkPaths(invocation.scope, roots, 'list');
  invocation.setOutput({
    kind: 'paths',
    listPaths: () => listRepresentativePaths(invocation.scope, roots, filter),
  });
}

export const SEARCH_RULES: RuleTable = {
  'grep egrep fgrep rgrep ggrep': checkGrep,
  rg: checkRipgrep,
};
