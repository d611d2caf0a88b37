import { revealHiddenCharacters } from './hidden-characters';

test.each([
  ['a bidirectional override', 'ls \u202Efdp.sh', 'ls ‹U+202E›fdp.sh'],
  ['a zero-width space', 'r\u200Bm', 'r‹U+200B›m'],
  ['a carriage return', 'rm -rf ~\rls', 'rm -rf ~‹U+000D›ls'],
  ['an escape character', '\u001B[2K', '‹U+001B›[2K'],
  ['a no-break space', 'a\u00A0b', 'a‹U+00A0›b'],
  ['a tag character', 'a\u{E0041}', 'a‹U+E0041›'],
])('reveals %s', (_description, text, expected) => {
  expect(revealHiddenCharacters(text)).toBe(expected);
});

test('keeps spaces, tabs, line feeds and other scripts', () => {
  const text = 'echo "café 日本語 🚀"\n\tls';

  expect(revealHiddenCharacters(text)).toBe(text);
});
