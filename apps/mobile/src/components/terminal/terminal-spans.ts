import type { IBufferCell, IBufferLine } from '@xterm/headless';

import { formatRgbColor, getPaletteColor } from './terminal-colors';

/** Latin letters, which the monospace font draws at exactly one cell each. */
const FIXED_WIDTH_PATTERN = /^[\u0020-\u017f]$/;

export interface DefaultColors {
  foreground: string;
  background: string;
}

interface SpanStyle {
  color: string;
  backgroundColor: string | undefined;
  isBold: boolean;
  isDim: boolean;
  isUnderlined: boolean;
}

export interface TerminalSpan extends SpanStyle {
  text: string;
  column: number;
  columnCount: number;
}

function resolveColor(value: number, isPalette: boolean, isRgb: boolean): string | undefined {
  if (isPalette) {
    return getPaletteColor(value);
  }
  return isRgb ? formatRgbColor(value) : undefined;
}

function readStyle(cell: IBufferCell, defaults: DefaultColors): SpanStyle {
  const foreground =
    resolveColor(cell.getFgColor(), cell.isFgPalette(), cell.isFgRGB()) ?? defaults.foreground;
  const background = resolveColor(cell.getBgColor(), cell.isBgPalette(), cell.isBgRGB());
  const isInverse = cell.isInverse() !== 0;
  return {
    color: isInverse ? (background ?? defaults.background) : foreground,
    backgroundColor: isInverse ? foreground : background,
    isBold: cell.isBold() !== 0,
    isDim: cell.isDim() !== 0,
    isUnderlined: cell.isUnderline() !== 0,
  };
}

function isSameStyle(left: SpanStyle, right: SpanStyle): boolean {
  return (
    left.color === right.color &&
    left.backgroundColor === right.backgroundColor &&
    left.isBold === right.isBold &&
    left.isDim === right.isDim &&
    left.isUnderlined === right.isUnderlined
  );
}

/**
 * Splits a line into runs of one style. Any character that may come from a fallback font gets a span
 * of its own, so that its width cannot push the later columns out of line.
 */
export function readSpans(line: IBufferLine, defaults: DefaultColors): TerminalSpan[] {
  const spans: TerminalSpan[] = [];
  let openSpan: TerminalSpan | undefined;
  let cell: IBufferCell | undefined;

  for (let column = 0; column < line.length; column += 1) {
    cell = line.getCell(column, cell);
    // The second cell of a wide character has width 0.
    if (!cell || cell.getWidth() === 0) {
      continue;
    }
    const text = (!cell.isInvisible() && cell.getChars()) || ' ';
    const style = readStyle(cell, defaults);
    const isFixedWidth = FIXED_WIDTH_PATTERN.test(text);
    if (openSpan && isFixedWidth && isSameStyle(openSpan, style)) {
      openSpan.text += text;
      openSpan.columnCount += 1;
    } else {
      const span = { ...style, text, column, columnCount: cell.getWidth() };
      spans.push(span);
      openSpan = isFixedWidth ? span : undefined;
    }
  }
  return spans.filter((span) => span.backgroundColor !== undefined || span.text.trim() !== '');
}
