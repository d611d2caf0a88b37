import { formatName } from '../../format-name';
import { enterDirectory } from '../../paths/check-path';
import {
  checkUnknownCommand,
  defineExternal,
  indexRules,
  INSTALL_PACKAGE,
  LIST_PACKAGES,
  PUBLISH_PACKAGE,
  REMOVE_PACKAGE,
  reportUnsafeOption,
  RUN_BUILD,
  RUN_TESTS,
  USE_REGISTRY_LOGIN,
  WITHDRAW_PACKAGE,
} from '../define-rule';
import { checkInterpreter } from '../interpreters';
import { parseArguments, type ParsedArguments } from '../parse-arguments';
import type { Invocation, RuleTable } from '../rule';
import { isBuildTaskName } from '../task-names';
import { checkPackageBinary, isNodeTool } from './node-tools';
import {
  checkPackageScript,
  checkScriptBodies,
  findCurrentPackage,
  findWorkspacePackages,
  type Package,
} from './package-scripts';

const DIRECTORY_OPTIONS = '--prefix -C --dir --cwd';
const SELECTOR_OPTIONS = '--workspace -F --filter --include --from';
const RECURSIVE_OPTIONS = '--workspaces -r --recursive -A -R --all';
const VALUE_OPTIONS = `${DIRECTORY_OPTIONS} ${SELECTOR_OPTIONS} --loglevel --reporter --workspace-concurrency`;
const FLAGS = `${RECURSIVE_OPTIONS} -s --silent -q --quiet --if-present --parallel --stream --no-bail --workspace-root -w
  --include-workspace-root --no-color --bun -p -t -v --topological`;
const INSTALL_OPTIONS = `${VALUE_OPTIONS} ${FLAGS} --frozen-lockfile --immutable --immutable-cache --pure-lockfile --check-files
  --ignore-scripts --no-audit --no-fund --no-progress --prefer-offline --offline --legacy-peer-deps --production --prod
  --omit --non-interactive --verbose --dry-run`;
const UNSAFE_OPTION =
  /^(-g|--(global|location|script-s|shell|node-o|userconfig|globalconfig|registry|config\.|call))/;
const INSTALL_SCRIPTS = ['install', 'prepublish', 'prepare'];

const BUILTIN_RULES = indexRules({
  'ls list ll why explain root prefix bin': LIST_PACKAGES,
  'add update up upgrade link dedupe': INSTALL_PACKAGE,
  'uninstall remove rm un r unlink prune': REMOVE_PACKAGE,
  'publish publis publi publ pub pu': PUBLISH_PACKAGE,
  'unpublish unpub deprecate': WITHDRAW_PACKAGE,
  'login logout adduser add-user token': USE_REGISTRY_LOGIN,
  'config c get set': defineExternal('Use package manager settings', [
    /auth|token|password/i,
    'credential',
    'Use a registry login',
  ]),
  'view info show search outdated audit whoami': defineExternal('Query the package registry'),
  pkg: (invocation) => (invocation.args[0] === 'get' ? LIST_PACKAGES : checkUnknownCommand)(invocation),
  'create init deploy pack version cache store': (invocation) => checkUnknownCommand(invocation),
});

/** The options of every level, as in `yarn workspaces foreach -A run --silent build`, and the remaining words. */
interface CommandLine {
  levels: ParsedArguments[];
  selectors: string[];
  isRecursive: boolean;
  /** True when `run` precedes the words, so that the first is not a built-in command. */
  isRun: boolean;
  words: string[];
}

function parseCommandLine({ program, args, scope }: Invocation): CommandLine {
  const valueOptions = program === 'npm' ? `${VALUE_OPTIONS} -w` : VALUE_OPTIONS;
  const line: CommandLine = {
    levels: [],
    selectors: [],
    isRecursive: false,
    isRun: false,
    words: args.map((arg) => (arg === '-ws' ? '--workspaces' : arg)),
  };
  for (;;) {
    const level = parseArguments({ args: line.words, scope }, { valueOptions, stopsAtOperand: true });
    line.levels.push(level);
    const [firstWord = '', ...otherWords] = level.operands;
    if (line.isRun || !/^(run|run-script|rum|urn|workspaces?|foreach|recursive|npm)$/.test(firstWord)) {
      line.words = level.operands;
      break;
    }
    line.isRun = /^(run|rum|urn)/.test(firstWord);
    line.isRecursive ||= /^(workspaces|recursive)$/.test(firstWord);
    if (firstWord === 'workspace') line.selectors.push(otherWords.shift() ?? '');
    line.words = otherWords;
  }
  return line;
}

async function checkInstall(invocation: Invocation, packages: Package[]): Promise<void> {
  const parsed = parseArguments(invocation, { valueOptions: `${VALUE_OPTIONS} --omit -w` });
  if (parsed.operands.length > 0) return INSTALL_PACKAGE(invocation);
  invocation.scope.report('build', 'Install dependencies from the lockfile');
  if (!parsed.hasOnly(INSTALL_OPTIONS)) reportUnsafeOption(invocation);
  if (parsed.hasExact('--ignore-scripts')) return;
  for (const name of INSTALL_SCRIPTS) await checkScriptBodies(invocation, packages, name);
}

async function checkPackageManager(outerInvocation: Invocation): Promise<void> {
  const { program } = outerInvocation;
  if (program === 'bun' && /^(-e|--eval|--print)$/.test(outerInvocation.args[0] ?? '')) {
    return checkInterpreter(outerInvocation);
  }
  const { levels, selectors, isRecursive, isRun, words } = parseCommandLine(outerInvocation);
  const [command = program === 'yarn' && !isRun ? 'install' : 'ls', ...args] = words;
  // An unknown option before the command could take the command as its value.
  if (
    !levels.every((level) => level.hasOnly(words.length > 0 ? `${VALUE_OPTIONS} ${FLAGS}` : INSTALL_OPTIONS))
  ) {
    reportUnsafeOption(outerInvocation);
    if (args.includes('publish')) await PUBLISH_PACKAGE(outerInvocation);
  }

  // npm takes its own options from anywhere before `--`. The others do so only for built-in commands.
  const isInstall = !isRun && /^(install|i|ci|clean-install)$/.test(command);
  const separatorIndex = args.includes('--') ? args.indexOf('--') : args.length;
  const ownArgs = program === 'npm' || isInstall ? args.slice(0, separatorIndex) : [];
  const trailing = parseArguments(
    { ...outerInvocation, args: ownArgs },
    { valueOptions: `${VALUE_OPTIONS} -w` },
  );
  const allLevels = [...levels, trailing];
  if (ownArgs.some((arg) => UNSAFE_OPTION.test(arg)) && !isInstall) reportUnsafeOption(outerInvocation);

  const scope = allLevels
    .flatMap((level) => level.getValues(DIRECTORY_OPTIONS))
    .reduce(enterDirectory, outerInvocation.scope);
  const invocation = {
    ...outerInvocation,
    program: `${program} ${formatName(command, '')}`.trim(),
    args,
    scope,
  };
  const builtinRule = isRun || words.length === 0 ? undefined : BUILTIN_RULES.get(command);
  if (builtinRule) return builtinRule(invocation);
  if (command === 'ls' && words.length === 0) return scope.report('read', 'List package scripts');
  if (!isRun && /^(exec|x|dlx)$/.test(command)) return checkPackageBinary(invocation);
  if (!isRun && program === 'bun' && /^(test|build)$/.test(command)) {
    return (command === 'test' ? RUN_TESTS : RUN_BUILD)(invocation);
  }

  const allSelectors = [
    ...selectors,
    ...allLevels.flatMap((level) => level.getValues(`${SELECTOR_OPTIONS} -w`)),
  ];
  const usesWorkspaces =
    isInstall ||
    isRecursive ||
    allSelectors.length > 0 ||
    allLevels.some((level) => level.has(`${RECURSIVE_OPTIONS} -w --workspace-root`));
  const packages = usesWorkspaces
    ? await findWorkspacePackages(scope, isInstall ? [] : allSelectors)
    : findCurrentPackage(scope);
  if (isInstall) return checkInstall(invocation, packages);

  const scriptName = !isRun && /^(t|tst)$/.test(command) ? 'test' : command;
  const hasScript = packages.some(({ scripts }) => scriptName in scripts);
  if (!hasScript && scriptName === 'env') scope.report('credential', 'Print the environment');
  // With no script of that name, all but npm run the installed program.
  if (!hasScript && program !== 'npm' && (isNodeTool(command) || !isBuildTaskName(scriptName))) {
    return checkPackageBinary({ ...invocation, args: words });
  }
  if (program === 'npm' && !isRun && scriptName !== 'test') checkUnknownCommand(invocation);
  const scriptArgs =
    program === 'npm'
      ? [...trailing.operands, ...args.slice(separatorIndex + 1)]
      : args.filter((arg) => arg !== '--');
  await checkPackageScript(invocation, packages, scriptName, scriptArgs);
}

export const PACKAGE_MANAGER_RULES: RuleTable = { 'npm pnpm yarn bun': checkPackageManager };
