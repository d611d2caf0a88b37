import { THEMES } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'textTertiary'];
const STATE_COLORS = ['primary', 'danger', 'success', 'warningText'];
const SYNTAX_COLORS = ['syntaxKeyword', 'syntaxString', 'syntaxNumber', 'syntaxComment'];

const FOREGROUNDS_BY_BACKGROUND = {
  background: [...TEXT_COLORS, ...STATE_COLORS],
  surface: [...TEXT_COLORS, ...STATE_COLORS, ...SYNTAX_COLORS],
  surfaceMuted: TEXT_COLORS,
  primaryMuted: [...TEXT_COLORS, 'primary'],
  dangerMuted: [...TEXT_COLORS, 'danger'],
  successMuted: [...TEXT_COLORS, 'success'],
  warningMuted: [...TEXT_COLORS, 'warningText'],
  diffAdded: [...TEXT_COLORS, ...SYNTAX_COLORS, 'success'],
  diffRemoved: [...TEXT_COLORS, ...SYNTAX_COLORS, 'danger'],
  codeBackground: ['codeText', 'codeAccent'],
  primary: ['onPrimary'],
  danger: ['onPrimary'],
  warning: ['onWarning'],
  text: ['background'],
};

test('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.values(THEMES))('$scheme theme', ({ colors }) => {
  test.each(Object.entries(FOREGROUNDS_BY_BACKGROUND))(
    'has 4.5:1 text contrast on %s',
    (background, foregrounds) => {
      const failingColors = foregrounds.filter(
        (name) => getContrastRatio(colors[name], colors[background]) < 4.5,
      );

      expect(failingColors).toEqual([]);
    },
  );

  test.each(['background', 'surface'])('has 3:1 contrast for control outlines on %s', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
