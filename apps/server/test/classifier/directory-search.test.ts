import { expect, test } from 'vitest';

import { createClassifierFixture, writeFiles } from './classifier-fixture';

const { context, classify } = createClassifierFixture({
  'web/.env.development': 'API_URL=http://localhost:3000\n',
  'api/.env.development': 'STRIPE_SECRET=value\n',
  'mobile/ios/.xcode.env': 'export NODE_BINARY=node\n',
  'mobile/android/debug.keystore': 'key',
  'tls/testdata/server.key': 'key',
  'service/config/.env.local': 'KEY=value\n',
});

test.each([
  ['development settings without a secret', 'grep -r URL web'],
  ['the public files of a React Native template', 'grep -r NODE mobile'],
  ['a key that is test data', 'rg BEGIN tls'],
])('treats a search over %s as a read', async (_, command) => {
  expect((await classify(command)).category).toBe('read');
});

test.each([
  ['development settings with a secret', 'grep -r URL api'],
  ['a directory that has the name of an excluded file', 'grep -r --exclude=config KEY service'],
  ['a test key that is named', 'rg BEGIN tls/testdata/server.key'],
])('treats a search over %s as credential access', async (_, command) => {
  expect((await classify(command)).category).toBe('credential');
});

test('finds a key in a tree that is large enough for ignored directories to be skipped', async () => {
  const sourceFiles = Array.from({ length: 2100 }, (_, index) => [`large/${index}.ts`, '']);
  writeFiles(context.worktree, {
    ...Object.fromEntries(sourceFiles),
    'large/dist/ignored.key': 'key',
    'large/keys/nested/server.key': 'key',
  });

  expect((await classify('rg BEGIN large')).description).toBe('Read secrets in large/keys/nested/server.key');
});
