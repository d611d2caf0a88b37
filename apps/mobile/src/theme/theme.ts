import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, DARK_CHART_COLORS, DARK_COLORS, LIGHT_CHART_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Series colors, in order of use. */
  chartColors: readonly [string, ...string[]];
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS, chartColors: LIGHT_CHART_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS, chartColors: DARK_CHART_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
