import { tokenizeLine } from './syntax-tokens';

test('assigns roles to the tokens of a line', () => {
  expect(tokenizeLine("const rate = 2; // 'VAT'", 'src/tax.ts')).toEqual([
    { role: 'keyword', text: 'const' },
    { role: 'plain', text: ' rate = ' },
    { role: 'literal', text: '2' },
    { role: 'plain', text: '; ' },
    { role: 'comment', text: "// 'VAT'" },
  ]);
});

test.each(['a.py', 'a.go', 'a.rs', 'a.rb', 'a.java', 'a.kt', 'a.swift', 'a.cpp', 'a.cs', 'A.JS'])(
  'selects a grammar for %s',
  (path) => {
    expect(tokenizeLine('return total', path)[0]).toEqual({ role: 'keyword', text: 'return' });
  },
);

test('leaves a file of an unknown language plain', () => {
  expect(tokenizeLine('return total', 'notes.txt')).toEqual([{ role: 'plain', text: 'return total' }]);
});

test('leaves a minified line plain', () => {
  const line = 'var a=1;'.repeat(1000);

  expect(tokenizeLine(line, 'bundle.js')).toEqual([{ role: 'plain', text: line }]);
});
