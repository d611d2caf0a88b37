import { expect, test } from 'vitest';

import { unwrapShellCommand } from './unwrap-shell-command';

test.each([
  ['/bin/bash -c ls', 'ls'],
  [`/bin/zsh -lc 'git status && echo $HOME'`, 'git status && echo $HOME'],
  [`/usr/bin/bash -lc "echo \\"it's\\" "'$PWD'`, `echo "it's" $PWD`],
])('unwraps %s', (command, expectedScript) => {
  expect(unwrapShellCommand(command)).toBe(expectedScript);
});

test.each([
  './bash -c ls',
  '/bin/bash -c ls extra',
  '/bin/bash -c ls; rm file',
  'BASH_ENV=file /bin/bash -c ls',
])('leaves %s unchanged', (command) => {
  expect(unwrapShellCommand(command)).toBe(command);
});
