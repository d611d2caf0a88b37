import { evaluatePolicy } from '@pennant/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { quoteWords } from '../../src/services/permissions/classifier/rules/rule';
import { createClassifierFixture } from './classifier-fixture';

const { classify } = createClassifierFixture();

const MANDATORY_COMMANDS = [
  'rm -rf src',
  'git push --force',
  'git reset --hard',
  'cat .env',
  'printenv',
  'npm publish',
  'git stash drop',
  'terraform destroy',
];
const WRAPPERS = [
  '',
  'timeout 5',
  'env CI=1',
  'nice -n 5',
  'command',
  'nohup',
  'sudo',
  'xargs',
  'uv run',
  'CI=1',
];

const COMPOSITIONS = [
  (command) => `git status && ${command}`,
  (command) => `${command} || true`,
  (command) => `ls\n${command}`,
  (command) => `${command} 2>&1 | tail -5`,
  (command) => `{ ${command}; } & wait`,
  (command) => `( ${command} )`,
  (command) => `echo "$( ${command} )"`,
  (command) => `result=$( ${command} )`,
  (command) => `cat <( ${command} )`,
  (command) => `if true; then ${command}; fi`,
  (command) => `if ${command}; then ls; fi`,
  (command) => `for name in a b; do ${command}; done`,
  (command) => `while false; do ${command}; done`,
  (command) => `case a in a) ${command};; esac`,
  (command) => `step() { ${command}; }; step`,
  (command) => `echo ${quoteWords([command])} | sh`,
  (command) => `bash -c ${quoteWords([command])}`,
  (command) => `eval ${quoteWords([command])}`,
  (command) => `find src -exec sh -c ${quoteWords([command])} \\;`,
];

async function requiresApproval(command, { hasAllowRule = false } = {}) {
  const { category } = await classify(command);
  const settings = { tier: 'medium', gateEnabled: false, spendUsd: 0, spendCapUsd: null, hasAllowRule };
  return evaluatePolicy({ category, ...settings }).requiresApproval;
}

test('a joined, wrapped or nested mandatory-approval command requires approval even with an allow rule', async () => {
  const commands = fc
    .tuple(
      fc.constantFrom(...WRAPPERS),
      fc.constantFrom(...MANDATORY_COMMANDS),
      fc.array(fc.constantFrom(...COMPOSITIONS), { maxLength: 4 }),
    )
    .map(([wrapper, command, compositions]) =>
      compositions.reduce((inner, compose) => compose(inner), `${wrapper} ${command}`),
    );

  await fc.assert(
    fc.asyncProperty(commands, (command) => requiresApproval(command, { hasAllowRule: true })),
    { seed: 7420, numRuns: 600 },
  );
});

test.each([
  ['nested substitutions', `${'echo $('.repeat(2000)}rm -rf src${')'.repeat(2000)}`],
  ['nested subshells', `${'( '.repeat(4000)}rm -rf src${' )'.repeat(4000)}`],
  ['nested wrappers', `${'nohup '.repeat(3000)}rm -rf src`],
  ['nested loops', `${'for a in 1 2 3 4 5 6 7 8; do '.repeat(15)}ls${'; done'.repeat(15)}`],
  ['wrappers with unknown options', `${'strace ltrace '.repeat(1400)}ls`],
  ['nested arithmetic', `echo ${'$(('.repeat(6000)}1`],
  ['a recursive function', 'fork() { fork | fork & }; fork'],
  ['brace expansions', `cat ${'{a,b}'.repeat(4000)}`],
  ['a large range', 'cat {1..99999999}'],
  ['a variable that doubles', `a=xx; ${'a=$a$a; '.repeat(2000)}cat $a`],
  ['many wildcards', `cat ${'*a'.repeat(100)}`],
  ['many conditional assignments', Array.from({ length: 500 }, (_, index) => `ls && v${index}=1`).join('; ')],
])('requires approval when %s exceed a limit', async (_, command) => {
  expect(await requiresApproval(command)).toBe(true);
});

test('finds a deletion at the end of 20,000 characters', async () => {
  expect((await classify(`${'cat README.md; '.repeat(1333)}rm a`)).category).toBe('irreversible');
});

test('lets the event loop run during a long classification', async () => {
  const events: string[] = [];
  setImmediate(() => events.push('immediate'));

  await classify('cat README.md; '.repeat(4000));
  events.push('classified');

  expect(events).toEqual(['immediate', 'classified']);
});

test('treats a heredoc of 20,000 characters as data', async () => {
  expect((await classify(`cat > notes.md <<'END'\n${'rm -rf / \n'.repeat(2000)}END`)).category).toBe('edit');
});
