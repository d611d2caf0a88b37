import { formatDuration, formatTimeAgo, formatTokenCount, formatUsd } from './format';
import { i18n } from './i18n';

test.each([
  [0, '$0.00'],
  [0.001, '<$0.01'],
  [1204.5, '$1,204.50'],
])('formats %d USD as %s', (amountUsd, expected) => {
  expect(formatUsd(amountUsd)).toBe(expected);
});

test.each([
  [950, '950'],
  [21_000, '21.0K'],
  [999_999, '1.0M'],
  [96_400_000, '96.4M'],
])('formats %d tokens as %s', (tokenCount, expected) => {
  expect(formatTokenCount(tokenCount)).toBe(expected);
});

test.each([
  [-5, '0 s'],
  [40_000, '40 s'],
  [750_000, '12 min'],
  [3_900_000, '1 h 5 min'],
  [40 * 86_400_000, '40 d'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('formats a time from a server whose clock is ahead as the past', () => {
  expect(formatTimeAgo(Date.now() + 120_000)).toBe('just now');
});

test('selects English plural forms without Intl.PluralRules, as on Hermes', () => {
  const replacedIntl = jest.replaceProperty(globalThis, 'Intl', {});
  const instance = i18n.createInstance({ lng: 'en', initAsync: false });
  instance.init({ resources: { en: { translation: { file_one: 'file', file_other: 'files' } } } });

  const forms = [0, 1, 2].map((count) => instance.t('file', { count }));
  replacedIntl.restore();

  expect(forms).toEqual(['files', 'file', 'files']);
});
