import { cleanTerminalOutput, getPreviewLength } from './output-text';

test('removes color sequences', () => {
  expect(cleanTerminalOutput('\u001B[32mpassed\u001B[0m')).toBe('passed');
});

test('keeps the last state of a rewritten line', () => {
  expect(cleanTerminalOutput('10%\r50%\r100%\r\ndone\r\n')).toBe('100%\ndone');
});

test('limits the preview to 12 lines', () => {
  const text = 'line\n'.repeat(100);

  expect(text.slice(0, getPreviewLength(text)).split('\n')).toHaveLength(12);
});

test('limits the preview of one long line', () => {
  expect(getPreviewLength('a'.repeat(100_000))).toBe(1200);
});
