import {
  checkEscalations,
  checkUnknownCommand,
  defineCommand,
  defineExternal,
  defineSubcommands,
  INSTALL_PACKAGE,
  LIST_PACKAGES,
  PUBLISH_PACKAGE,
  REMOVE_PACKAGE,
  RUN_BUILD,
  RUN_FORMATTER,
  RUN_LINTER,
  RUN_TESTS,
  USE_REGISTRY_LOGIN,
  WITHDRAW_PACKAGE,
  type Escalation,
} from './define-rule';
import { checkInterpreter } from './interpreters';
import { parseArguments } from './parse-arguments';
import type { Rule, RuleTable } from './rule';
import { checkEmbeddedCommand, defineWrapper } from './wrappers';

const INSTALL_FROM_LOCKFILE = defineCommand('build', 'Install dependencies from the lockfile');

interface TaskRunnerSpec {
  buildTask: RegExp;
  valueOptions?: string;
  unsafeOptions?: string;
  escalations: Escalation[];
}

/** A program whose operands are tasks. The call is a build when every task is a well-known one. */
function defineTaskRunner({ buildTask, valueOptions, unsafeOptions, escalations }: TaskRunnerSpec): Rule {
  const checkBuild = defineCommand('build', 'Build or test the project', { valueOptions, unsafeOptions });
  return (invocation) => {
    const tasks = parseArguments(invocation, { valueOptions }).operands;
    checkEscalations(invocation, escalations);
    return (tasks.every((task) => buildTask.test(task)) ? checkBuild : checkUnknownCommand)(invocation);
  };
}

const CARGO_OPTIONS = { unsafeOptions: '--config -Z' };
const checkCargo = defineSubcommands(
  {
    'build b check c doc bench fetch': defineCommand('build', 'Build the project', CARGO_OPTIONS),
    'test t nextest llvm-cov': defineCommand('build', 'Run the tests', CARGO_OPTIONS),
    clippy: defineCommand('build', 'Check the code', CARGO_OPTIONS),
    fmt: RUN_FORMATTER,
    'tree metadata version': defineCommand('read', 'List packages', CARGO_OPTIONS),
    'add install update': INSTALL_PACKAGE,
    'remove uninstall': REMOVE_PACKAGE,
    publish: PUBLISH_PACKAGE,
    yank: WITHDRAW_PACKAGE,
    'login logout': USE_REGISTRY_LOGIN,
  },
  { flags: '-q --quiet -v --verbose --locked --offline --frozen', valueOptions: '--color' },
);

const GO_UNSAFE_OPTIONS = '-exec --exec -toolexec --toolexec -vettool --vettool';
const GO_OPTIONS = {
  unsafeOptions: GO_UNSAFE_OPTIONS,
  escalations: [[/-extld/, 'other', 'Build with another linker']] satisfies Escalation[],
};

const RAKE_RULE = defineTaskRunner({
  buildTask:
    /^((test|spec|rubocop|lint|build|compile)(:\w+)?|assets:precompile|routes|(test|spec)\/.*|TEST=.*)$/,
  valueOptions: '-n --name',
  unsafeOptions: '-e -E -p --execute --execute-continue --execute-print',
  escalations: [
    [
      / db:(drop|reset|purge|rollback|setup|truncate_all|schema:load|seed:replant|migrate:(reset|down|redo))/,
      'irreversible',
      'Delete data in the database',
    ],
    [/^ (destroy|d) /, 'irreversible', 'Delete generated files'],
    [/ release /, 'irreversible', 'Publish a package'],
    [/ (credentials|secrets):/, 'credential', 'Use the Rails credentials'],
  ],
});

const checkBundler = defineSubcommands(
  {
    async exec(invocation) {
      await defineWrapper()(invocation);
      invocation.scope.report('build', 'Run a command with Bundler');
    },
    'install check': INSTALL_FROM_LOCKFILE,
    'list show info': LIST_PACKAGES,
    'add update': INSTALL_PACKAGE,
    config: defineCommand('credential', 'Use Bundler settings, which can hold logins'),
  },
  { defaultRule: INSTALL_FROM_LOCKFILE },
);

export const TOOLCHAIN_RULES: RuleTable = {
  // Rust. A first argument such as `+nightly` selects the toolchain.
  cargo: (invocation) =>
    checkCargo({
      ...invocation,
      args: invocation.args.slice(/^\+[\w.-]+$/.test(invocation.args[0] ?? '') ? 1 : 0),
    }),
  rustup: defineSubcommands({
    show: defineCommand('read', 'Show the Rust toolchains'),
    run: checkEmbeddedCommand,
  }),
  'rustfmt gofmt goimports gofumpt clang-format shfmt swiftformat swift-format': RUN_FORMATTER,

  // Go
  go: defineSubcommands(
    {
      'build vet fmt': defineCommand('build', 'Build or check the code', GO_OPTIONS),
      test: defineCommand('build', 'Run the tests', GO_OPTIONS),
      'list doc version': defineCommand('read', 'Query Go packages', GO_OPTIONS),
      env: defineCommand('read', 'Show Go settings', { unsafeOptions: '-w -u --w --u' }),
      mod: defineSubcommands({
        'download verify tidy vendor': INSTALL_FROM_LOCKFILE,
        'graph why': LIST_PACKAGES,
      }),
      tool: defineSubcommands({ cover: RUN_LINTER }),
      'get install': INSTALL_PACKAGE,
    },
    { directoryOptions: '-C' },
  ),
  'golangci-lint': defineSubcommands({ 'run fmt': RUN_LINTER }),
  goreleaser: defineExternal('Build a release', [
    /^(?!.* --snapshot)( release | +$)/,
    'irreversible',
    'Publish a release',
  ]),

  // JVM
  'gradle gradlew': defineTaskRunner({
    buildTask:
      /^(:?[\w-]+:)*:?(clean|build|classes|jar|bootJar|shadowJar|tasks|dependencies|projects|help|(assemble|compile|test|check|lint|detekt|ktlint|spotless|jacoco)(?!\w*(Publish|Deploy|Upload))\w*|(unit|integration|jvm)Test)$/,
    valueOptions: '--tests -x --exclude-task -p --project-dir --console --configuration -P -D',
    unsafeOptions: '-I --init-script --scan',
    escalations: [
      [/[ :](publish(?!\w*MavenLocal)|upload)\w* /, 'irreversible', 'Publish a package'],
      [/[ :]flywayClean /, 'irreversible', 'Delete all data in the database'],
    ],
  }),
  'mvn mvnw': defineTaskRunner({
    buildTask:
      /^(clean|validate|compile|test-compile|test|package|(failsafe:)?(integration-test|verify)|surefire:test|install|dependency:(tree|resolve)|(spotless|checkstyle):(check|apply))$/,
    valueOptions: '-pl --projects -f --file -P -D -T -rf',
    escalations: [
      [/ (deploy(:\S+)?|release:perform) /, 'irreversible', 'Publish a package'],
      [/ (flyway:clean|liquibase:dropAll) /, 'irreversible', 'Delete all data in the database'],
    ],
  }),
  sbt: defineTaskRunner({
    buildTask: /^(\w+\/)?(clean|compile|test|package|scalafmt\w*|testOnly [\w.*]+)$/,
    escalations: [[/ \+?publish(Signed)? /, 'irreversible', 'Publish a package']],
  }),

  // Ruby
  'bundle bundler': checkBundler,
  'rake rails': RAKE_RULE,
  'rspec phpunit pest ctest gotestsum': defineCommand('build', 'Run the tests', {
    unsafeOptions: '-S --script --build-and-test --raw-command --post-run-command',
  }),
  'rubocop standardrb staticcheck swiftlint ktlint shellcheck phpstan yamllint actionlint hadolint':
    RUN_LINTER,
  gem: defineSubcommands({
    list: LIST_PACKAGES,
    build: RUN_BUILD,
    install: INSTALL_PACKAGE,
    push: PUBLISH_PACKAGE,
    yank: WITHDRAW_PACKAGE,
    signin: USE_REGISTRY_LOGIN,
  }),
  'ruby perl php lua': checkInterpreter,

  // .NET
  dotnet: defineSubcommands({
    'build pack': defineCommand('build', 'Build the project', {
      escalations: [[/ (--?|\/)t(arget)?:(?!(re)?build )/i, 'other', 'Run an MSBuild target']],
    }),
    test: RUN_TESTS,
    format: RUN_FORMATTER,
    restore: INSTALL_FROM_LOCKFILE,
    list: LIST_PACKAGES,
    add: INSTALL_PACKAGE,
    nuget: defineSubcommands({ push: PUBLISH_PACKAGE, delete: WITHDRAW_PACKAGE }),
    ef: defineExternal('Migrate the database', [/ database drop /, 'irreversible', 'Delete the database']),
    'user-secrets': defineCommand('credential', 'Use the .NET user secrets'),
  }),

  // Swift and Dart
  swift: defineSubcommands({
    build: RUN_BUILD,
    test: RUN_TESTS,
    format: RUN_FORMATTER,
    package: defineSubcommands({ resolve: INSTALL_FROM_LOCKFILE, 'describe show-dependencies': RUN_LINTER }),
  }),
  xcodebuild: defineTaskRunner({
    buildTask: /^(clean|build|test|analyze|build-for-testing|test-without-building|CODE_SIGN\w+=\w*)$/,
    valueOptions:
      '-scheme -project -workspace -target -configuration -sdk -destination -derivedDataPath -testPlan',
    unsafeOptions: '-exportArchive -allowProvisioningUpdates -downloadPlatform -runFirstLaunch',
    escalations: [],
  }),
  pod: defineSubcommands({
    install: INSTALL_FROM_LOCKFILE,
    trunk: defineSubcommands({ push: PUBLISH_PACKAGE, delete: WITHDRAW_PACKAGE }),
  }),
  'flutter dart': defineSubcommands({
    build: RUN_BUILD,
    test: RUN_TESTS,
    'analyze format': RUN_LINTER,
    pub: defineSubcommands({ get: INSTALL_FROM_LOCKFILE, publish: PUBLISH_PACKAGE }),
  }),

  // C, and others
  cmake: defineCommand('build', 'Build the project', {
    unsafeOptions: '-E -P --install',
    escalations: [
      [/ (--target|-t)[ =](?!(all|test\w*) )| -- (-\w+ )*[a-z]/, 'other', 'Build a CMake target'],
      [/ -E (rm|remove)/, 'irreversible', 'Delete files'],
    ],
  }),
  ninja: defineTaskRunner({
    buildTask: /^(all|test|check)$/,
    valueOptions: '-C -j',
    unsafeOptions: '-t',
    escalations: [],
  }),
  'gcc g++ cc c++ clang clang++ rustc javac': defineCommand('build', 'Compile the code', {
    escalations: [
      [
        / -(wrapper|B|specs|fplugin|Xclang)|(linker|ld-path|fuse-ld)=/,
        'other',
        'Compile with another program',
      ],
    ],
  }),
  'bazel bazelisk': defineSubcommands({
    'build test': defineCommand('build', 'Build or test the project', {
      unsafeOptions: '--run_under --workspace_status_command',
    }),
  }),
  zig: defineSubcommands({ build: RUN_BUILD, test: RUN_TESTS }),
  mix: defineSubcommands({
    'compile format credo': RUN_BUILD,
    test: RUN_TESTS,
    'deps.get': INSTALL_FROM_LOCKFILE,
    'hex.publish': PUBLISH_PACKAGE,
    'ecto.drop ecto.reset': defineCommand('irreversible', 'Delete the database'),
  }),
  composer: defineSubcommands({ install: INSTALL_FROM_LOCKFILE, require: INSTALL_PACKAGE }),
};
