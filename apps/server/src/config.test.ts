import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '../test/support/temporary-directory';
import { loadConfig } from './config';

function loadWithFile(contents: string, environment = {}) {
  const homeDirectory = createTemporaryDirectory();
  mkdirSync(join(homeDirectory, '.pennant'));
  writeFileSync(join(homeDirectory, '.pennant/.env'), contents);
  return loadConfig({ HOME: homeDirectory, ...environment });
}

test('has a default for every setting', () => {
  expect(loadConfig({ HOME: '/nonexistent/user' })).toMatchObject({
    port: 7420,
    host: undefined,
    dataDirectory: '/nonexistent/user/.pennant',
    worktreeDirectory: '/nonexistent/user/pennant-worktrees',
    repoRoots: ['/nonexistent/user'],
  });
});

test.each([
  ['a byte order mark', '\uFEFFPENNANT_PORT=8000\nPENNANT_HOST=127.0.0.1'],
  ['CRLF line endings', 'PENNANT_PORT=8000\r\nPENNANT_HOST=127.0.0.1\r\n'],
  ['quotes', 'PENNANT_PORT="8000"\nPENNANT_HOST=\'127.0.0.1\''],
  ['export', 'export PENNANT_PORT=8000\nexport PENNANT_HOST=127.0.0.1'],
  ['spaces', '  PENNANT_PORT = 8000  \n \n\tPENNANT_HOST = "127.0.0.1"'],
  [
    'comments',
    '# PENNANT_PORT=1\n\n\n# Port\nPENNANT_PORT=8000 # inline\nPENNANT_HOST=127.0.0.1\n# PENNANT_PORT=2',
  ],
  ['an empty value', 'PENNANT_REPO_ROOTS=\nPENNANT_PORT=8000\nPENNANT_LOG_LEVEL=""\nPENNANT_HOST=127.0.0.1'],
])('reads a .env file with %s', (_description, contents) => {
  expect(loadWithFile(contents)).toMatchObject({ port: 8000, host: '127.0.0.1' });
});

test.each(['PENNANT_HOST 127.0.0.1\nPENNANT_PORT=8000', 'PENNANT_PORT=8000\nPENNANT_HOST: 127.0.0.1\n'])(
  'rejects a .env line without an equals sign in %j',
  (contents) => {
    expect(() => loadWithFile(contents)).toThrow(/NAME=value/);
  },
);

test('the environment takes precedence over the .env file', () => {
  expect(loadWithFile('PENNANT_PORT=8000', { PENNANT_PORT: '9000' }).port).toBe(9000);
});

test('expands the home directory in every repository root', () => {
  const config = loadWithFile('PENNANT_REPO_ROOTS="~/my code/: $HOME/work:/srv:"');

  expect(config.repoRoots).toEqual([
    `${config.homeDirectory}/my code`,
    `${config.homeDirectory}/work`,
    '/srv',
  ]);
});

test('agentEnvironment has every variable except PENNANT_*', () => {
  const config = loadWithFile('API_KEY=key\nPENNANT_PORT=1', { PATH: '/bin', PENNANT_HOST: '::1' });

  expect(config.agentEnvironment).toEqual({ HOME: config.homeDirectory, PATH: '/bin', API_KEY: 'key' });
});

test.each([
  ['PENNANT_PORT', '70000', 'PENNANT_PORT must be at most 65535, received "70000"'],
  ['PENNANT_PORT', 'abc', 'PENNANT_PORT must be of type number, received "abc"'],
  [
    'PENNANT_HOST',
    'http://studio',
    'PENNANT_HOST must be an IP address or a hostname, received "http://studio"',
  ],
  ['PENNANT_MAX_CONCURRENT_AGENTS', '0', 'PENNANT_MAX_CONCURRENT_AGENTS must be at least 1, received "0"'],
  [
    'PENNANT_WORKTREE_DIRECTORY',
    '~/.pennant/trees',
    'PENNANT_WORKTREE_DIRECTORY must be outside the data directory',
  ],
])('names %s when it is %s', (name, value, expectedMessage) => {
  expect(() => loadConfig({ HOME: '/nonexistent/user', [name]: value })).toThrow(expectedMessage);
});
