import '../../services/terminal/define-navigator-fields';

import { Terminal } from '@xterm/headless';

import { readSpans } from './terminal-spans';

async function readFirstLine(output) {
  const emulator = new Terminal({ cols: 20, rows: 2, allowProposedApi: true });
  await new Promise((resolve) => emulator.write(output, resolve));
  return readSpans(emulator.buffer.active.getLine(0), { foreground: 'foreground', background: 'background' });
}

test.each([
  ['an ANSI color', '\x1b[31mx', '#FF8073'],
  ['a color of the cube', '\x1b[38;5;208mx', '#ff8700'],
  ['a gray', '\x1b[38;5;244mx', '#808080'],
  ['a true color', '\x1b[38;2;1;2;3mx', '#010203'],
])('resolves %s', async (_name, output, color) => {
  expect(await readFirstLine(output)).toMatchObject([{ text: 'x', color }]);
});

test('swaps the colors of inverse text', async () => {
  expect(await readFirstLine('\x1b[7mx')).toMatchObject([
    { color: 'background', backgroundColor: 'foreground' },
  ]);
});

test('gives a wide character two columns', async () => {
  expect(await readFirstLine('a日b')).toMatchObject([
    { text: 'a', column: 0 },
    { text: '日', column: 1, columnCount: 2 },
    { column: 3 },
  ]);
});

test('applies cursor movement', async () => {
  const [span] = await readFirstLine('10%\r\x1b[1C5');

  expect(span.text.trim()).toBe('15%');
});
