import type { MarkdownStyle } from 'react-native-enriched-markdown';

import type { Colors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { FONTS, TYPOGRAPHY } from '../../theme/typography';

export function createMarkdownStyle(colors: Colors): MarkdownStyle {
  const block = { color: colors.text, marginTop: 0, marginBottom: SPACING.md };
  const body = { ...TYPOGRAPHY.body, ...block, lineHeight: 22 };
  const heading = { ...block, fontWeight: 'normal', marginTop: SPACING.xs, marginBottom: SPACING.sm };
  const minorHeading = { ...TYPOGRAPHY.bodyStrong, ...heading };
  return {
    paragraph: body,
    h1: { ...TYPOGRAPHY.headline, ...heading },
    h2: { ...TYPOGRAPHY.title, ...heading },
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    strong: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
    link: { color: colors.primary, underline: true },
    list: { ...body, bulletColor: colors.textSecondary, markerColor: colors.textSecondary },
    blockquote: {
      ...body,
      color: colors.textSecondary,
      borderColor: colors.divider,
      backgroundColor: 'transparent',
    },
    code: {
      fontFamily: FONTS.mono,
      fontSize: 13,
      color: colors.text,
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.surfaceMuted,
    },
    codeBlock: {
      ...TYPOGRAPHY.code,
      ...block,
      color: colors.codeText,
      backgroundColor: colors.codeBackground,
      borderColor: colors.codeBackground,
      borderRadius: RADIUS.control,
      padding: SPACING.md,
    },
    table: {
      ...TYPOGRAPHY.secondary,
      ...block,
      headerFontFamily: FONTS.semiBold,
      headerTextColor: colors.text,
      headerBackgroundColor: colors.surfaceMuted,
      rowEvenBackgroundColor: colors.surface,
      rowOddBackgroundColor: colors.surface,
      borderColor: colors.divider,
      borderRadius: RADIUS.control,
    },
    taskList: {
      checkedColor: colors.primary,
      checkmarkColor: colors.onPrimary,
      checkedTextColor: colors.textSecondary,
      borderColor: colors.outline,
    },
    thematicBreak: { color: colors.divider, marginTop: SPACING.sm, marginBottom: SPACING.lg },
  };
}
