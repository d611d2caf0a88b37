import type { TextStyle } from 'react-native';

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  serif: 'AncizarSerif-Bold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
  monoSemiBold: 'GeistMono-SemiBold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 52, lineHeight: 60 },
  screenTitle: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 40 },
  headline: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  secondaryMedium: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONTS.mono, fontSize: 12.5, lineHeight: 19 },
  codeStrong: { fontFamily: FONTS.monoSemiBold, fontSize: 12.5, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
