import { formatName } from '../../format-name';
import { checkPossiblePaths } from '../../paths/check-arguments';
import {
  checkUnknownCommand,
  defineCommand,
  defineExternal,
  defineSubcommands,
  indexRules,
  PUBLISH_PACKAGE,
  reportUnsafeOption,
  RUN_FORMATTER,
  RUN_LINTER,
  RUN_TESTS,
} from '../define-rule';
import { checkInterpreter } from '../interpreters';
import { parseArguments } from '../parse-arguments';
import type { Invocation, RuleTable } from '../rule';
import { defineWrapper } from '../wrappers';
import {
  checkMatchingScripts,
  checkPackageScript,
  findCurrentPackage,
  findWorkspacePackages,
} from './package-scripts';

const TASK_RUNNER_VALUE_OPTIONS =
  '-F --filter --scope --concurrency -p --projects --base --head -t --target --targets';

/** Turborepo, Nx and Lerna run a script in any workspace package. */
async function checkTaskRunner(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation, { valueOptions: TASK_RUNNER_VALUE_OPTIONS });
  const words = parsed.operands
    .slice(0, parsed.separatorIndex ?? undefined)
    .filter((word) => !/^(run|run-many|affected)$/.test(word));
  const isNx = invocation.program === 'nx';
  const targets = parsed.getValues('-t --target --targets').flatMap((value) => value.split(','));
  // Nx takes `build app` or `app:build`.
  const tasks = [
    ...targets,
    ...(isNx && targets.length === 0 ? words.slice(0, 1).map((word) => word.split(':')[1] ?? word) : words),
  ];
  if (tasks.length === 0) return checkUnknownCommand(invocation);
  if (tasks[0] === 'publish' || (isNx && tasks[0] === 'release')) return PUBLISH_PACKAGE(invocation);
  if (tasks[0] === 'exec') await invocation.checkScript(parsed.operands.slice(1).join(' '));

  checkPossiblePaths(invocation.scope, invocation.args);
  const packages = await findWorkspacePackages(invocation.scope);
  for (const task of tasks) await checkPackageScript(invocation, packages, task, []);
}

async function checkScriptRunner(invocation: Invocation): Promise<void> {
  for (const pattern of parseArguments(invocation).operands) await checkMatchingScripts(invocation, pattern);
}

async function checkConcurrently(invocation: Invocation): Promise<void> {
  const parsed = parseArguments(invocation, {
    valueOptions: '-n --names -c --prefix-colors -s --success -p --prefix',
  });
  if (!parsed.hasOnly('-n --names -c --prefix-colors -s --success -p --prefix -k --kill-others')) {
    reportUnsafeOption(invocation);
  }
  for (const command of parsed.operands) {
    const pattern = /^(?:npm|pnpm|yarn|bun):(.+)/.exec(command)?.[1];
    await (pattern === undefined
      ? invocation.checkScript(command)
      : checkMatchingScripts(invocation, pattern));
  }
}

async function checkNode(invocation: Invocation): Promise<void> {
  const { args, scope } = invocation;
  const [firstArgument, secondArgument] = args;
  if (firstArgument === '--run' && secondArgument !== undefined) {
    return checkPackageScript(invocation, findCurrentPackage(scope), secondArgument, args.slice(2));
  }
  const toolName = /^(?:\.\/)?node_modules\/(?:\.bin\/([\w-]+)|([\w-]+)\/(?:bin\/)?\2\.[cm]?js)$/
    .exec(firstArgument ?? '')
    ?.findLast(Boolean);
  if (toolName !== undefined && isNodeTool(toolName)) {
    return invocation.checkProgram([toolName, ...args.slice(1)]);
  }

  const parsed = parseArguments(invocation, {
    valueOptions: '--import --loader -r --require -e --eval -p --print',
    stopsAtOperand: true,
  });
  const loadsCode = parsed.has('-e --eval -p --print') || args.some((arg) => arg.includes('data:'));
  if (parsed.hasExact('--test') && !loadsCode) return RUN_TESTS(invocation);
  if (parsed.hasExact('--check -c') && parsed.hasOnly('--check -c')) return RUN_LINTER(invocation);
  await checkInterpreter(invocation);
}

/** These options empty a directory of the caller's choice. */
const RUN_BUNDLER = defineCommand('build', 'Build the project', {
  unsafeOptions: '--output-clean --delete-dir-on-start',
});

const FRAMEWORK_RULE = defineSubcommands({
  build: defineCommand('build', 'Build the project', {
    clearedOptions: '--outDir -o --output-dir --output-path --dest',
    unsafeOptions: '--emptyOutDir',
  }),
  'lint check typecheck': RUN_LINTER,
  test: RUN_TESTS,
});

/** The programs that `npx` may run without approval, subject to their own rule. */
const NODE_TOOLS: RuleTable = {
  'tsc vue-tsc tsgo svelte-check tsd': defineCommand('build', 'Type-check or compile the code'),
  'jest vitest': defineCommand('build', 'Run the tests', {
    clearedOptions: '--coverage.reportsDirectory --cacheDirectory',
  }),
  'mocha ava tap jasmine uvu': RUN_TESTS,
  'eslint oxlint stylelint standard xo markdownlint markdownlint-cli2 depcheck madge': RUN_LINTER,
  knip: defineCommand('build', 'Check the code', {
    escalations: [[/ --allow-remove-files /, 'irreversible', 'Delete unused files']],
  }),
  prettier: RUN_FORMATTER,
  'webpack rspack rollup esbuild swc babel': RUN_BUNDLER,
  'tsup tsdown': defineCommand('build', 'Build the project', {
    clearedOptions: '-d --out-dir',
    unsafeOptions: '--onSuccess --on-success --clean',
  }),
  biome: defineSubcommands({ 'check lint ci': RUN_LINTER, format: RUN_FORMATTER }),
  'vite next nuxt nuxi astro ng parcel nest react-scripts vue-cli-service remix storybook': FRAMEWORK_RULE,
  playwright: defineSubcommands({
    test: defineCommand('build', 'Run the tests', { clearedOptions: '--output' }),
  }),
  cypress: defineSubcommands({ run: RUN_TESTS }),
  'c8 nyc': defineWrapper({ flags: '--all', valueOptions: '-r --reporter' }),
  'turbo nx lerna': checkTaskRunner,
  'npm-run-all npm-run-all2 run-s run-p': checkScriptRunner,
  concurrently: checkConcurrently,
  'node nodejs tsx ts-node': checkNode,
};
const NODE_TOOL_NAMES = new Set([...indexRules(NODE_TOOLS).keys(), 'cross-env']);

export function isNodeTool(name: string): boolean {
  return NODE_TOOL_NAMES.has(name);
}

/** Checks `npx` and its equivalents, which download any program that is not installed. */
export async function checkPackageBinary(invocation: Invocation): Promise<void> {
  const { scope } = invocation;
  const parsed = parseArguments(invocation, {
    valueOptions: '-p --package -c --call -w --workspace',
    stopsAtOperand: true,
  });
  const [specifier = '', ...args] = parsed.operands;
  const name = specifier
    .replace(/@(latest|[\d.^~]+)$/, '')
    .replace(/^@biomejs\//, '')
    .replace(/^@playwright\/test$/, 'playwright');
  if (!isNodeTool(name)) scope.report('other', `Run the package ${formatName(name, 'that is named')}`);
  if (
    !parsed.hasOnly('-y --yes --no --no-install --offline --prefer-offline -q --silent --bun -w --workspace')
  ) {
    reportUnsafeOption(invocation);
  }
  for (const command of parsed.getValues('-c --call')) await invocation.checkScript(command);
  if (name !== '') {
    await invocation.checkProgram([name, ...args.filter((arg, index) => index > 0 || arg !== '--')]);
  }
  scope.report('build', `Run ${formatName(name, 'a package')}`);
}

export const NODE_TOOL_RULES: RuleTable = {
  ...NODE_TOOLS,
  'npx pnpx bunx': checkPackageBinary,
  deno: defineSubcommands({
    test: RUN_TESTS,
    'lint check': RUN_LINTER,
    fmt: RUN_FORMATTER,
    publish: PUBLISH_PACKAGE,
  }),
  'changeset vsce ovsx jsr': defineExternal('Prepare a release', [
    / (un)?publish /,
    'irreversible',
    'Publish a package',
  ]),
  'semantic-release release-it np gh-pages': PUBLISH_PACKAGE,
};
