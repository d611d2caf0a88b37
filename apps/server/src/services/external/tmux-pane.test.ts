import { expect, test } from 'vitest';

import { escapePrompt, isEmptyInputField } from './tmux-pane';

const BORDER = '\u001b[38;5;244m────────';

test.each([
  ['an empty field', '\u001b[39m❯\u00a0'],
  ['a placeholder', '❯\u00a0\u001b[2mTry "fix lint errors"\u001b[0m'],
])('%s accepts a prompt', (_name, cursorLine) => {
  expect(isEmptyInputField([cursorLine, BORDER], 2)).toBe(true);
});

test.each([
  ['a draft with the cursor at its start', ['❯\u00a0my draft', BORDER]],
  ['a draft with an empty first line', ['❯\u00a0', '  my draft']],
  ['shell mode', ['!\u00a0', BORDER]],
  ['a dialog', [' ❯ 1. Yes', '   2. No']],
  ["a shell's prompt", ['❯ ', '']],
])('%s accepts no prompt', (_name, screenLines) => {
  expect(isEmptyInputField(screenLines, 2)).toBe(false);
});

test('escapePrompt removes the control characters that would end the paste', () => {
  expect(escapePrompt('a\u001b[201~\u0003\r\nb')).toBe('a[201~\nb ');
});

test.each(['!ls', ' /clear', '\u001b!ls', 'exit', ':q'])(
  'escapePrompt keeps %j from being a command',
  (text) => {
    expect(escapePrompt(text)).toMatch(/^From my phone: /);
  },
);
