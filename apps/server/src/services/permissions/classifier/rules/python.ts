import {
  checkUnknownCommand,
  defineCommand,
  defineExternal,
  defineSubcommands,
  indexRules,
  INSTALL_PACKAGE,
  LIST_PACKAGES,
  PUBLISH_PACKAGE,
  REMOVE_PACKAGE,
  RUN_BUILD,
  RUN_FORMATTER,
  RUN_LINTER,
  RUN_TESTS,
} from './define-rule';
import { checkInterpreter } from './interpreters';
import { parseArguments } from './parse-arguments';
import type { Invocation, Rule, RuleTable } from './rule';
import { isBuildTaskName } from './task-names';
import { checkConversion } from './text';
import { defineWrapper } from './wrappers';

const INSTALL_FROM_LOCKFILE = defineCommand('build', 'Install dependencies from the lockfile', {
  unsafeOptions: '-U --upgrade -P --upgrade-package --index-url --extra-index-url --default-index --system',
});

/** Installing the project itself or its requirements file adds no dependency. */
function checkPipInstall(invocation: Invocation): ReturnType<Rule> {
  const parsed = parseArguments(invocation, { valueOptions: '-r --requirement -c --constraint' });
  const isFromProject =
    parsed.hasOnly(
      '-r --requirement -c --constraint -e --editable -q --quiet --no-deps --no-cache-dir --require-hashes',
    ) && parsed.operands.every((operand) => /^\.(\[[\w,-]+\])?$/.test(operand));
  return (isFromProject ? INSTALL_FROM_LOCKFILE : INSTALL_PACKAGE)(invocation);
}

const checkPip = defineSubcommands(
  {
    install: checkPipInstall,
    uninstall: REMOVE_PACKAGE,
    'list show freeze check tree': LIST_PACKAGES,
    config: defineCommand('credential', 'Use pip settings, which can hold logins'),
  },
  { flags: '-q --quiet' },
);

/** tox and nox run whatever an environment or session defines, so only the usual names are builds. */
function checkEnvironmentRunner(invocation: Invocation): ReturnType<Rule> {
  const parsed = parseArguments(invocation, { valueOptions: '-e -s --session --sessions' });
  const names = [
    ...parsed.getValues('-e -s --sessions'),
    ...parsed.operands.slice(0, parsed.separatorIndex ?? undefined),
  ];
  const isKnownName = (name: string) => /^(py[\d.]*|run|flake8|type)$/.test(name) || isBuildTaskName(name);
  const isBuild = names.flatMap((name) => name.split(',')).every(isKnownName) && !parsed.has('-x --override');
  return (isBuild ? RUN_TESTS : checkUnknownCommand)(invocation);
}

async function checkPython(invocation: Invocation): Promise<void> {
  const { args, scope } = invocation;
  const startIndex = args.findIndex(
    (arg, index) => !/^-([uBIOqsE]+|W[\w:]*|X)$/.test(arg) && !/^-[WX]$/.test(args[index - 1] ?? ''),
  );
  const [firstArgument, ...otherArgs] = args.slice(startIndex);
  if (firstArgument === 'manage.py' || firstArgument === './manage.py') {
    return invocation.checkProgram(['django-admin', ...otherArgs]);
  }
  if (firstArgument === 'setup.py' && otherArgs.includes('upload')) return PUBLISH_PACKAGE(invocation);
  if (firstArgument !== '-m') return checkInterpreter(invocation);

  const [moduleName = '', ...moduleArgs] = otherArgs;
  const moduleRule = MODULE_RULES.get(moduleName);
  // A file in the working directory can shadow any module, so none is merely a read.
  await (moduleRule
    ? moduleRule({ ...invocation, program: moduleName, args: moduleArgs })
    : checkInterpreter(invocation));
  if (moduleName !== 'pip' && moduleName !== 'json.tool') scope.report('build', 'Run a Python module');
}

function checkCoverageRun(invocation: Invocation): Promise<void> {
  return checkPython({
    ...invocation,
    args: invocation.args.filter((arg) => !/^--(branch|source=[\w,]+|append)$/.test(arg)),
  });
}

/** Programs that `python -m` runs too. */
const PYTHON_TOOLS: RuleTable = {
  'pytest py.test': defineCommand('build', 'Run the tests', {
    clearedOptions: '--basetemp',
    unsafeOptions: '--pastebin',
    escalations: [[/addopts=\S/, 'other', 'Run the tests with changed settings']],
  }),
  'mypy pyright basedpyright ty flake8 pylint pyflakes pycodestyle bandit': RUN_LINTER,
  'black isort autopep8 yapf': RUN_FORMATTER,
  ruff: defineSubcommands({ 'check .': RUN_LINTER, format: RUN_FORMATTER }),
  'tox nox': checkEnvironmentRunner,
  coverage: defineSubcommands({
    run: checkCoverageRun,
    'report html xml json combine': defineCommand('build', 'Report test coverage'),
  }),
  pip: checkPip,
  twine: defineSubcommands({ upload: PUBLISH_PACKAGE, check: RUN_LINTER }),
  'django django-admin manage.py': defineSubcommands({
    test: RUN_TESTS,
    check: RUN_LINTER,
    'flush reset_db': defineCommand('irreversible', 'Delete all data in the database'),
    migrate: defineExternal('Migrate the database', [/ zero /, 'irreversible', 'Undo all migrations']),
  }),
  alembic: defineExternal('Migrate the database', [
    / downgrade /,
    'irreversible',
    'Undo database migrations',
  ]),
};

const MODULE_RULES = indexRules(PYTHON_TOOLS, {
  'unittest doctest': RUN_TESTS,
  'build compileall py_compile': RUN_BUILD,
  venv: defineCommand('build', 'Create a virtual environment', {
    escalations: [[/ --cl/, 'irreversible', 'Empty a directory']],
  }),
  'json.tool': checkConversion,
});

const RUN_IN_ENVIRONMENT = defineWrapper({
  flags: '-q --quiet --frozen --locked --no-sync --offline --all-extras --all-groups --dev --no-dev --active',
  valueOptions: '--extra --group --package --python -p',
});

const checkProjectManager = defineSubcommands(
  {
    async run(invocation) {
      const args = invocation.args[0] === '-m' ? ['python', ...invocation.args] : invocation.args;
      await RUN_IN_ENVIRONMENT({ ...invocation, args });
      invocation.scope.report('build', 'Run a command in the Python environment');
    },
    sync: INSTALL_FROM_LOCKFILE,
    lock: (invocation) =>
      (invocation.args.join(' ') === '--check' ? RUN_LINTER : checkUnknownCommand)(invocation),
    install: (invocation) => {
      const { operands } = parseArguments(invocation, {
        valueOptions: '--with --without --only -E --extras -G',
      });
      return (operands.length > 0 ? INSTALL_PACKAGE : INSTALL_FROM_LOCKFILE)(invocation);
    },
    build: defineCommand('build', 'Build the project', { unsafeOptions: '--clear' }),
    test: RUN_TESTS,
    check: RUN_LINTER,
    'tree show graph list': LIST_PACKAGES,
    pip: checkPip,
    add: INSTALL_PACKAGE,
    'remove uninstall': REMOVE_PACKAGE,
    publish: PUBLISH_PACKAGE,
    'config auth': defineExternal('Use package manager settings', [
      /token|http-basic|login/,
      'credential',
      'Use a registry login',
    ]),
  },
  { flags: '-q --quiet -n --no-interaction', directoryOptions: '--directory --project -C' },
);

export const PYTHON_RULES: RuleTable = {
  ...PYTHON_TOOLS,
  'python pypy': checkPython,
  'uv poetry pipenv pdm hatch rye flit maturin': checkProjectManager,
  uvx: (invocation) =>
    (/^(ruff|black|mypy|pytest|pyright|ty|isort|flake8)$/.test(invocation.args[0] ?? '')
      ? RUN_IN_ENVIRONMENT
      : defineWrapper({ description: 'Download and run a Python package' }))(invocation),
  'pre-commit': defineSubcommands({ run: RUN_LINTER }),
};
