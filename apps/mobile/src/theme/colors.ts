/** Artwork and identicons keep these colors in both schemes. */
export const BRAND_COLORS = {
  blue: '#2A5BDB',
  red: '#C8281E',
  yellow: '#EBB93A',
  white: '#FCF8EE',
  ink: '#1B1814',
};

export const LIGHT_COLORS = {
  background: '#F5F0E1',
  surface: '#FCF8EE',
  surfaceMuted: '#E9E0C9',
  outline: '#1B1814',
  divider: '#DDD3BA',
  pressed: '#1B18141F',
  text: '#1B1814',
  textSecondary: '#524B40',
  textTertiary: '#6B6356',
  primary: '#2A5BDB',
  primaryMuted: '#E6EBFA',
  onPrimary: '#FFFFFF',
  danger: '#BE271E',
  dangerMuted: '#F9DFD8',
  /** A fill, under `onWarning` text. Use `warningText` for text and icons. */
  warning: '#EBB93A',
  warningMuted: '#FBEBB9',
  warningText: '#7A5800',
  onWarning: '#1B1814',
  success: '#17703A',
  successMuted: '#DDEFD9',

  /** Commands and terminal output, which are dark in both schemes. */
  codeBackground: '#1B1814',
  codeText: '#F5EEDF',
  codeAccent: '#F2C94C',

  /** Source code on `surface` or on a diff row. */
  syntaxKeyword: '#2451C7',
  syntaxString: '#166634',
  syntaxNumber: '#96400A',
  syntaxComment: '#655D51',
  diffAdded: '#DDEFD9',
  diffRemoved: '#F9DFD8',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#13110E',
  surface: '#1D1A15',
  surfaceMuted: '#2B251E',
  outline: '#8A8072',
  divider: '#332D25',
  pressed: '#F5EEDF24',
  text: '#F5EEDF',
  textSecondary: '#D0C4B0',
  textTertiary: '#A59985',
  primary: '#7C9DF7',
  primaryMuted: '#1C2542',
  onPrimary: '#13110E',
  danger: '#FF8073',
  dangerMuted: '#40201B',
  warning: '#F2C94C',
  warningMuted: '#3A3013',
  warningText: '#F2C94C',
  onWarning: '#13110E',
  success: '#5FD08A',
  successMuted: '#17301F',

  codeBackground: '#000000',
  codeText: '#F5EEDF',
  codeAccent: '#F2C94C',

  syntaxKeyword: '#8FABF9',
  syntaxString: '#7FD9A1',
  syntaxNumber: '#F2B36B',
  syntaxComment: '#ABA08C',
  diffAdded: '#17301F',
  diffRemoved: '#40201B',
};

export const LIGHT_CHART_COLORS = ['#2A5BDB', '#C8281E', '#EBB93A', '#17703A', '#7634A3', '#6B6356'] as const;
export const DARK_CHART_COLORS = ['#7C9DF7', '#FF8073', '#F2C94C', '#5FD08A', '#D2A6F2', '#A59985'] as const;
