/** A 4-point grid. `lg` is the screen inset, and `section` separates the parts of a form. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, section: 20, xl: 24, xxl: 32 };

export const RADIUS = { chip: 4, control: 8, list: 12, pill: 999 };

export const SIZES = {
  control: 48,
  touchTarget: 44,
  outline: 2,
  hairline: 1,
  /** Maximum width of a column of text or form fields. */
  contentWidth: 680,
  /** Maximum width of two columns side by side. */
  wideContentWidth: 1120,
};
