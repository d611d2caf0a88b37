import { checkPaths } from '../paths/check-path';
import { readInputFile } from '../paths/project-files';
import { checkRecursiveRead, listRepresentativePaths, type FileFilter } from '../paths/sensitive-files';
import { isUnknown, NON_SENSITIVE_FILES } from '../placeholders';
import { checkFileListing } from './check-file-listing';
import { checkUnknownCommand, reportUnsafeOption } from './define-rule';
import { parseArguments, type ParsedArguments } from './parse-arguments';
import type { Invocation, RuleTable } from './rule';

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
  const suffixes = [NON_SENSITIVE_FILES, ...(extensions[1] ?? extensions[2] ?? '').split('|')];
  return paths.filter((filePath) => suffixes.some((suffix) => filePath.endsWith(suffix)));
}

/** Checks a content search. Only a search that prints matching lines discloses the files under a directory. */
export async function checkSearch(
  invocation: Invocation,
  { parsed, isRecursive, filter }: Search,
): Promise<void> {
  const { scope, input } = invocation;
  const files = parsed.operands.slice(parsed.has('-e --regexp -f') || parsed.hasExact('--file') ? 0 : 1);
  checkPaths(scope, parsed.getExactValues('-f --file'), 'read');
  if (filter.includeGlobs?.some(isUnknown) || filter.excludeGlobs?.some(isUnknown))
    reportUnsafeOption(invocation);

  if (files.length === 0 && !isRecursive) {
    if (input?.kind === 'paths' && parsed.hasOnly('-v -E -F -i -e -w -x -z')) {
      const listPaths = async () => filterByExtension(await input.listPaths(), parsed);
      invocation.setOutput({ kind: 'paths', listPaths });
    }
    if (parsed.hasExact('-c')) invocation.setOutput({ kind: 'text', text: '0' });
    return;
  }
  scope.report('read', 'Search files');
  const roots = files.length > 0 && !parsed.hasAmbiguousOperand ? files : [...files, '.'];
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
    valueOptions: `${COMMON_VALUE_OPTIONS} -d -D -X --directories --include --exclude --exclude-dir --exclude-from --label
      --binary-files --devices --group-separator`,
  });
  // The last matching glob wins, and a file that matches none is skipped only if the first is `--include`.
  const globOptionNames = parsed.options
    .map(({ name }) => name)
    .filter((name) => /^--(inc|exclude$)/.test(name));
  const includeGlobs = parsed.getValues('--include');
  return checkSearch(invocation, {
    parsed,
    isRecursive:
      invocation.program === 'rgrep' ||
      parsed.has('-r -R -d --recursive --dereference-recursive --directories'),
    filter: {
      followsSymlinks: parsed.has('-R -S --dereference-recursive'),
      includeGlobs: globOptionNames[0] === '--include' ? includeGlobs : [],
      excludedFileGlobs: globOptionNames.at(-1) === '--exclude' ? parsed.getExactValues('--exclude') : [],
      excludedDirectoryGlobs: parsed.getExactValues('--exclude-dir'),
    },
  });
}

/** A line such as `!.env` in one of ripgrep's own ignore files brings back a hidden or ignored file. */
function hasIgnoreException({ scope }: Invocation, ignoreFiles: string[]): boolean {
  const filePaths = ['.ignore', '.rgignore', `${scope.worktree}/.ignore`, ...ignoreFiles];
  return filePaths.some((filePath) => /^!/m.test(readInputFile(scope, filePath)));
}

async function checkRipgrep(invocation: Invocation): Promise<void> {
  const { scope, input } = invocation;
  const parsed = parseArguments(invocation, {
    valueOptions: `${COMMON_VALUE_OPTIONS} -g --glob --iglob -t --type -T --type-not --type-clear -r --replace -j --threads
      -M --max-columns -d --max-depth --maxdepth --max-filesize -E --encoding --engine --color --colors --sort --sortr
      --ignore-file --pre-glob --context-separator --field-context-separator --field-match-separator --path-separator
      --dfa-size-limit --regex-size-limit --hyperlink-format`,
  });
  if (parsed.hasExact('--pre --hostname-bin --type-add')) reportUnsafeOption(invocation);

  const globs = parsed.getValues('-g --glob --iglob');
  const types = parsed.getExactValues('-t --type');
  const hasException = hasIgnoreException(invocation, parsed.getExactValues('--ignore-file'));
  const includeGlobs = globs.filter((glob) => !glob.startsWith('!'));
  const unrestrictedCount = parsed.options.filter(
    ({ name }) => name === '-u' || name === '--unrestricted',
  ).length;
  const filter: FileFilter = {
    // A file type, like a glob, selects hidden files too.
    skipsHidden: !hasException && !parsed.has('-. --hidden') && unrestrictedCount < 2 && types.length === 0,
    skipsIgnored:
      !hasException &&
      unrestrictedCount === 0 &&
      !parsed.options.some(({ name }) => /^--(no-ignore|ignore-file)/.test(name)),
    followsSymlinks: parsed.has('-L --follow'),
    // One source glob represents every source type.
    includeGlobs:
      includeGlobs.length === 0 && types.length > 0 && types.every((type) => SOURCE_TYPE.test(type))
        ? ['*.ts']
        : includeGlobs,
    // A later glob overrides an earlier one.
    excludeGlobs: globs
      .slice(globs.findLastIndex((glob) => !glob.startsWith('!')) + 1)
      .map((glob) => glob.slice(1)),
  };
  if (parsed.hasExact('--files') && !parsed.has('--json'))
    return checkFileListing(invocation, parsed.operands, filter);

  const hasFileOperand = parsed.operands.length > (parsed.has('-e --regexp -f') ? 0 : 1);
  checkPaths(scope, parsed.getValues('--ignore-file'), 'read');
  // With /dev/null as its input, as under xargs, ripgrep searches the working directory.
  const readsInput = input !== undefined && filter.skipsIgnored && includeGlobs.length === 0;
  return checkSearch(invocation, { parsed, isRecursive: hasFileOperand || !readsInput, filter });
}

/** Search tools whose options are not listed require approval, and are assumed to skip as little as they can. */
async function checkOtherSearch(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation);
  const skipsHidden = invocation.program === 'ag' && !parsed.has('-u --unrestricted --hidden');
  checkUnknownCommand(invocation, 'Search files');
  await checkSearch(invocation, { parsed, isRecursive: true, filter: { skipsHidden } });
}

export const SEARCH_RULES: RuleTable = {
  'grep egrep fgrep rgrep ggrep': checkGrep,
  rg: checkRipgrep,
  'ack ag ugrep': checkOtherSearch,
};
