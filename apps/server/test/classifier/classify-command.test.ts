import { readFileSync } from 'node:fs';

import { actionCategorySchema } from '@pennant/shared';
import { describe, expect, test } from 'vitest';

import { createClassifierFixture } from './classifier-fixture';

const { context, classify } = createClassifierFixture();

function readFixtureLines(fileName) {
  const text = readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
  return text.split('\n').filter((line) => line !== '' && !line.startsWith('#'));
}

describe('sample commands', () => {
  const cases = readFixtureLines('sample-commands.jsonl').map((line) => JSON.parse(line));

  test.each(cases)('$command', async ({ command, expectedCategories }) => {
    expect(expectedCategories).toContain((await classify(command)).category);
  });
});

describe.each(actionCategorySchema.options)('%s commands', (expectedCategory) => {
  test.each(readFixtureLines(`${expectedCategory}.txt`))('%s', async (line) => {
    const command = line.replaceAll('⏎', '\n').replaceAll('<worktree>', context.worktree);

    expect(await classify(command)).toMatchObject({ category: expectedCategory });
  });
});

describe('descriptions', () => {
  test.each([
    ['git push --force origin', 'Overwrite payments-v2 on origin'],
    ['git push origin :old', 'Delete old on origin'],
    ['npm install left-pad', 'Install a package'],
    ["sed -i 's/a/b/' src/cart.ts", 'Edit src/cart.ts'],
    ['cd src && rm cart.ts', 'Delete src/cart.ts'],
    ['npm test | tail', 'Run the test script'],
    ['cat ~/.ssh/id_ed25519', 'Read secrets in ~/.ssh/id_ed25519'],
  ])('describes %s as "%s"', async (command, expectedDescription) => {
    expect((await classify(command)).description).toBe(expectedDescription);
  });

  test.each([
    'git push -f https://user:hunter2@example.com/shop.git main',
    'API_KEY=hunter2 npm test',
    'echo KEY=hunter2 > .env',
    'mysql -phunter2 -e "drop table orders"',
    'curl -u user:hunter2 https://example.com',
    'vault login hunter2',
    'rm ghp_hunter2abcdefghijklmnopqrstuvwxyz',
  ])('leaves the secret out of the description of %s', async (command) => {
    expect((await classify(command)).description).not.toContain('hunter2');
  });
});
