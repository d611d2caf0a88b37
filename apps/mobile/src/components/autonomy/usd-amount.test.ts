import { formatAmountInput, priceTextSchema, spendCapTextSchema } from './usd-amount';

test.each([
  ['2', 2],
  ['2.50', 2.5],
  ['2,50', 2.5],
  ['$2', 2],
  [' 2 $ ', 2],
  ['.5', 0.5],
  ['0,075', 0.075],
  ['1000', 1000],
])('parses the spend cap %j as %d', (text, expected) => {
  expect(spendCapTextSchema.parse(text)).toBe(expected);
});

test.each([
  ['0', /above \$0/],
  ['-1', /above \$0/],
  ['abc', /Enter a number/],
  ['1e3', /Enter a number/],
  ['1,000', /thousands separators/],
  ['1.000', /thousands separators/],
  ['1,000.50', /thousands separators/],
  ['2000000', /\$1,000,000.00 or less/],
])('rejects the spend cap %j with its cause', (text, message) => {
  expect(spendCapTextSchema.safeParse(text).error.issues).toEqual([
    expect.objectContaining({ message: expect.stringMatching(message) }),
  ]);
});

test('accepts a price of zero', () => {
  expect(priceTextSchema.parse('0')).toBe(0);
});

test.each([0, 0.075, 2, 3.125, 1000])('parses the formatted input of %d back to it', (amountUsd) => {
  expect(priceTextSchema.parse(formatAmountInput(amountUsd))).toBe(amountUsd);
});
