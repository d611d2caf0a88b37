import path from 'node:path';

/** Each wrapper rescans the remaining words, so without a limit the time is quadratic in their count. */
const MAX_WRAPPER_DEPTH = 10;
/** Programs that run the command in their remaining arguments, with the arguments that they take themselves. */
const WRAPPER =
  /^(env|cross-env|time|nice|command|exec|c8|nyc|xvfb-run|npx|bunx|uvx|g?timeout( -\S+)* \d\S*|(uv|poetry|pipenv|pdm|hatch) run|bundle exec|(npm|pnpm|yarn)( (--filter|-F|-C) [^\s-]\S*| -\S+)* (exec|dlx)|(python[\d.]*|coverage run)( -[uB])* -m)( (--(extra|group|with|package|python) [^\s-][^\s=]*|-\S+|\w+=\S*))* /;

const TEST_COMMANDS = [
  /^(jest|vitest(?! (list|bench|init))|mocha|ava|tap|jasmine|pytest|py\.test|unittest|rspec|phpunit|pest|ctest|gotestsum)( |$)/,
  /^(tox|nox)( -\w)*( (py|test)\S*)?$/,
  /^(cargo( \+\S+)?|go|dotnet|swift|deno|mix|flutter|dart|bazel|zig build|playwright|ng|hatch|react-scripts)( -\S+)* test( |$)/,
  /^(cargo nextest|cypress) run|^(node|tsx)( \S+)* --test( |$)|^(python[\d.]* )?(\.\/)?manage\.py test/,
  /^(rake|rails) (test|spec)|^(sbt|xcodebuild) (.* )?test( |$)/,
  /^gradlew? (.* )?(\S*:)?(test\w*|check|\w+Test)( |$)|^mvnw? (.* )?(test|verify)( |$)/,
];

const SCRIPT_RUNNER = /^(npm|pnpm|yarn|bun|make|turbo|nx|lerna|just|task)$/;
const SCRIPT_RUNNER_ARGUMENT =
  /^((-w|--workspace|--filter|-F|-C|--prefix|--dir|--cwd|workspace|-j) \S+|-\S+|run|run-script|workspaces|foreach) /;
const TEST_TASK =
  /^(tests?|unit|spec|e2e|coverage|jest|vitest)([:_.-](?!lint|types?|build|format)[\w:.-]+)?$/;
const RUNS_NO_TESTS =
  / (--help|-h|--version|--collect-only|--co|--list|--listTests|--no-run|--dry-run|-DskipTests\S*|-x test)( |$)/;

/** True when the program and arguments in `words` run a well-known test runner or test task. */
export function isTestCommand(words: string[], wrapperDepth = 0): boolean {
  if (wrapperDepth > MAX_WRAPPER_DEPTH) return false;
  const [name = '', ...args] = words;
  const program = path.basename(name);
  const text = [program, ...args].join(' ');
  const wrapperText = WRAPPER.exec(text)?.[0];
  if (wrapperText) return isTestCommand(text.slice(wrapperText.length).split(' '), wrapperDepth + 1);
  if (RUNS_NO_TESTS.test(text)) return false;
  if (!SCRIPT_RUNNER.test(program)) return TEST_COMMANDS.some((pattern) => pattern.test(text));

  let taskText = args.join(' ');
  while (SCRIPT_RUNNER_ARGUMENT.test(taskText)) taskText = taskText.replace(SCRIPT_RUNNER_ARGUMENT, '');
  const taskWords = taskText.split(' ');
  if (program === 'make' || program === 'turbo') return taskWords.some((word) => TEST_TASK.test(word));
  const [task = ''] = taskWords;
  return (
    task === 't' ||
    (task !== 'vitest' && TEST_TASK.test(task)) ||
    (program !== 'npm' && isTestCommand(taskWords, wrapperDepth + 1))
  );
}
