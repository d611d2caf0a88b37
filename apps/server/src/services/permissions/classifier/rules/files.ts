import path from 'node:path';

import { checkPath, checkPaths, formatPath, getPathStats, resolvePath } from '../paths/check-path';
import { checkDeletion } from '../paths/project-files';
import { isRestorable } from '../paths/query-git';
import { isInside } from '../paths/resolve-path';
import { checkRecursiveRead, listSensitiveFiles } from '../paths/sensitive-files';
import { NON_SENSITIVE_FILES } from '../placeholders';
import type { Scope } from '../scope';
import { checkFileListing } from './check-file-listing';
import { checkEscalations, checkUnknownCommand, defineCommand, reportUnsafeOption } from './define-rule';
import { parseArguments } from './parse-arguments';
import type { Invocation, Rule, RuleTable } from './rule';

function checkLs(invocation: Invocation): void {
  const parsed = parseArguments(invocation, { valueOptions: '--ignore' });
  checkFileListing(invocation, parsed.operands, { skipsHidden: !parsed.has('-a -A -f --all --almost-all') });
}

async function checkRemove(invocation: Invocation): Promise<void> {
  const { operands } = parseArguments(invocation);
  if (operands.length === 0) invocation.scope.report('irreversible', 'Delete files');
  await checkDeletion(invocation.scope, operands);
}

/** Replacing a file is an edit when git can restore it, or when the new content was derived in this command. */
async function checkReplacement(scope: Scope, source: string, destination: string): Promise<void> {
  const resolvedPath = resolvePath(scope, destination);
  const stats = getPathStats(scope, destination);
  if (scope.isProjectScript || resolvedPath === null || !stats) return;
  if (scope.writtenFiles.has(resolvePath(scope, source) ?? '')) return;
  if (source === '/dev/null' || !(await isRestorable(scope, resolvedPath))) {
    scope.report('irreversible', `Overwrite ${formatPath(scope, destination)}`);
  }
}

/** A relative link points to another file once it is in another directory. */
function containsCreatedLink(scope: Scope, source: string): boolean {
  const resolvedPath = resolvePath(scope, source);
  return resolvedPath !== null && [...scope.createdLinks].some((link) => isInside(resolvedPath, link));
}

async function checkCopyOrMove(invocation: Invocation): Promise<void> {
  const { program, scope } = invocation;
  const isMove = program === 'mv';
  const parsed = parseArguments(invocation, { valueOptions: '-t --target-directory -S --suffix -m -o -g' });
  const sources = [...parsed.operands];
  const [targetDirectory] = parsed.getValues('-t --target-directory');
  const target = targetDirectory ?? sources.pop() ?? '.';
  const isIntoDirectory =
    !parsed.has('-T --no-target-directory') &&
    (target.endsWith('/') || sources.length > 1 || getPathStats(scope, target)?.isDirectory());
  scope.report('edit', `${isMove ? 'Move' : 'Copy'} ${formatPath(scope, sources[0] ?? '.')}`);
  if (parsed.has('-s -l -S --symbolic-link --link --suffix --parents')) reportUnsafeOption(invocation);
  if (isMove && target === '/dev/null') return checkDeletion(scope, sources);

  for (const source of sources) {
    const destination = isIntoDirectory ? `${target}/${path.basename(source)}` : target;
    if (!parsed.hasExact('-n --no-clobber') || parsed.has('-f --force')) {
      await checkReplacement(scope, source, destination);
    }
    if (source.endsWith(NON_SENSITIVE_FILES) && isMove) {
      scope.report('other', 'Move files that are only known at run time');
    }
    if (containsCreatedLink(scope, source)) scope.report('other', 'Create a link and then move it');
    if (isMove) checkPath(scope, source, 'write');
    await checkRecursiveRead(scope, source, { followsSymlinks: true });
    checkPath(scope, destination, 'write');
    for (const file of await listSensitiveFiles(scope, source, {})) {
      checkPath(scope, `${destination}/${path.relative(source, file)}`, 'write');
    }
  }
}

/** A link gives later commands another name for its target, so the target counts as written. */
async function checkLink(invocation: Invocation): Promise<void> {
  const { scope } = invocation;
  const parsed = parseArguments(invocation);
  const [target = '.', linkPath = '.', ...otherOperands] = parsed.operands;
  const linkDirectory = getPathStats(scope, linkPath)?.isDirectory() ? linkPath : path.dirname(linkPath);
  const targetPath =
    parsed.has('-s --symbolic') && !path.isAbsolute(target) ? `${linkDirectory}/${target}` : target;
  scope.report('edit', `Create the link ${formatPath(scope, linkPath)}`);
  if (parsed.has('-f --force')) await checkReplacement(scope, target, linkPath);
  if (
    otherOperands.length > 0 ||
    !parsed.hasOnly('-s -f -n -v') ||
    !getPathStats(scope, targetPath)?.isFile()
  ) {
    scope.report('other', 'Link to a directory or a missing file');
  }
  const createdPath = linkDirectory === linkPath ? `${linkPath}/${path.basename(target)}` : linkPath;
  checkPaths(scope, [targetPath, createdPath, ...otherOperands], 'write');
  scope.createdLinks.add(resolvePath(scope, createdPath) ?? createdPath);
}

function checkChmod(invocation: Invocation): void {
  const { operands, has } = parseArguments(invocation);
  invocation.scope.report(
    'edit',
    `Change the permissions of ${formatPath(invocation.scope, operands.at(-1) ?? '.')}`,
  );
  if (has('-R --recursive --reference')) invocation.scope.report('other', 'Change permissions recursively');
  // With a mode such as `-x`, the first operand is a file.
  const hasModeOperand = /^(\d+|[ugoa]*[+=-][\w,+=-]*)$/.test(operands[0] ?? '');
  checkPaths(invocation.scope, operands.slice(hasModeOperand ? 1 : 0), 'touch');
}

function checkDd(invocation: Invocation): void {
  checkEscalations(invocation, [
    [/ of=(?!\/dev\/null )/, 'irreversible', 'Overwrite a file or disk with dd'],
  ]);
  checkUnknownCommand(invocation);
}

/** A program that reads whole directories. `deletingOption` matches the arguments when it also deletes files. */
function defineBulkCopy(
  description: string,
  deletingOption: RegExp,
  selectSources: (operands: string[], args: string[]) => string[],
): Rule {
  return async (invocation) => {
    checkEscalations(invocation, [[deletingOption, 'irreversible', 'Copy and delete files']]);
    checkUnknownCommand(invocation, description);
    const { operands, getValues } = parseArguments(invocation, { valueOptions: '--exclude' });
    for (const source of selectSources(operands, invocation.args)) {
      await checkRecursiveRead(invocation.scope, source, { excludeGlobs: getValues('--exclude') });
    }
  };
}

export const FILE_RULES: RuleTable = {
  ls: checkLs,
  'stat readlink realpath eza': defineCommand('read', 'Inspect {path}', {
    operands: 'list',
    valueOptions: '-c --format',
  }),
  du: defineCommand('read', 'Measure disk usage', { operands: 'list', unsafeOptions: '--files0-from' }),
  file: defineCommand('read', 'Inspect {path}', {
    operands: 'list',
    unsafeOptions: '-C --compile -f --files-from -m --magic-file',
  }),
  tree: defineCommand('read', 'List files', {
    operands: 'list',
    valueOptions: '-I -P -L',
    inputOptions: '--hintro --houtro --infofile',
    unsafeOptions: '-o -R --fromfile --fromtabfile',
  }),
  'cloc tokei': defineCommand('read', 'Count lines of code', {
    operands: 'list',
    escalations: [[/ -(?!-exclude)/, 'other', 'Count lines of code']],
  }),
  'mkdir touch': defineCommand('edit', 'Create {path}', { operands: 'touch' }),
  tee: (invocation) => checkPaths(invocation.scope, parseArguments(invocation).operands, 'write'),
  chmod: checkChmod,
  'cp mv': checkCopyOrMove,
  install(invocation) {
    checkUnknownCommand(invocation);
    return checkCopyOrMove(invocation);
  },
  ln: checkLink,
  'rm grm rmdir unlink shred srm trash trash-put rimraf del del-cli premove': checkRemove,
  truncate: defineCommand('irreversible', 'Truncate {path}', { operands: 'read', valueOptions: '-s --size' }),
  dd: checkDd,
  'rsync scp': defineBulkCopy('Copy files, possibly to another machine', / --(del|remove-s)/, (operands) =>
    operands.slice(0, -1),
  ),
  zip: defineBulkCopy('Create an archive', / -[rq]*m[rq]* /, (operands) => operands),
  tar: defineBulkCopy('Create or extract an archive', / --remove-f/, (operands, [mode = '']) =>
    /^(-?[a-z]*c[a-z]*|--create)$/.test(mode) ? operands : [],
  ),
};
