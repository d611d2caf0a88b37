import type { TerminalSize } from '@pennant/shared';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutRectangle,
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';

import type { TerminalClient } from '../../services/terminal/terminal-client';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { readSpans } from './terminal-spans';
import { TerminalRow } from './TerminalRow';

const FONT_SIZE = 12;
const MAX_FONT_SCALE = 2;
/** Geist Mono's advance width, as a fraction of the font size. */
const CELL_WIDTH_RATIO = 0.6;
const LINE_HEIGHT_RATIO = 1.4;
const OVERSCAN_ROW_COUNT = 24;
const MAX_SIZE = { cols: 500, rows: 200 };

interface TerminalOutputProps {
  client: TerminalClient;
  onSizeChange: (size: TerminalSize) => void;
}

/**
 * Draws the visible lines of the emulator's buffer. A list component would need an array of items,
 * and output can replace all 2,000 lines between two frames.
 */
export function TerminalOutput({ client, onSizeChange }: TerminalOutputProps) {
  const { t } = useTranslation('terminal');
  const { colors } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  /** The top line while the user reads the scrollback, or null while the view follows the output. */
  const [scrolledLineIndex, setScrolledLineIndex] = useState<number | null>(null);
  const lastScrollOffset = useRef(0);
  useStore(client.store, (state) => state.revision);

  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const cell = useMemo(
    () => ({
      fontSize,
      width: fontSize * CELL_WIDTH_RATIO,
      height: Math.round(fontSize * LINE_HEIGHT_RATIO),
    }),
    [fontSize],
  );

  function handleLayout({ width, height }: LayoutRectangle): void {
    const countCells = (length: number, cellLength: number, maximum: number) =>
      Math.max(2, Math.min(Math.floor(length / cellLength), maximum));
    onSizeChange({
      cols: countCells(width, cell.width, MAX_SIZE.cols),
      rows: countCells(height, cell.height, MAX_SIZE.rows),
    });
  }

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isAtBottom = contentSize.height - layoutMeasurement.height - contentOffset.y < cell.height;
    // Growing output also moves the bottom away, so only an upward scroll stops the following.
    const isReading =
      !isAtBottom && (scrolledLineIndex !== null || contentOffset.y < lastScrollOffset.current);
    lastScrollOffset.current = contentOffset.y;
    setScrolledLineIndex(isReading ? Math.floor(contentOffset.y / cell.height) : null);
  }

  const {
    rows,
    buffer: { active: buffer },
  } = client.emulator;
  const topLineIndex = Math.min(scrolledLineIndex ?? buffer.baseY, buffer.baseY);
  const firstLineIndex = Math.max(0, topLineIndex - (scrolledLineIndex === null ? 1 : OVERSCAN_ROW_COUNT));
  const lineCount = Math.min(buffer.length, topLineIndex + rows + OVERSCAN_ROW_COUNT) - firstLineIndex;
  const defaultColors = { foreground: colors.codeText, background: colors.codeBackground };
  const cursorPosition = {
    left: buffer.cursorX * cell.width,
    top: (buffer.baseY + buffer.cursorY) * cell.height,
  };

  return (
    <View style={[styles.frame, { backgroundColor: colors.codeBackground }]}>
      <ScrollView
        key={fontSize}
        ref={scrollView}
        role="log"
        aria-label={t('output')}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => handleLayout(nativeEvent.layout)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onContentSizeChange={() =>
          scrolledLineIndex === null && scrollView.current?.scrollToEnd({ animated: false })
        }
      >
        <View style={[styles.lines, { height: buffer.length * cell.height }]}>
          {Array.from({ length: lineCount }, (_, offset) => {
            const lineIndex = firstLineIndex + offset;
            const line = buffer.getLine(lineIndex);
            return (
              line && (
                <TerminalRow
                  key={lineIndex}
                  lineIndex={lineIndex}
                  cell={cell}
                  spans={readSpans(line, defaultColors)}
                />
              )
            );
          })}
          <View
            style={[
              styles.cursor,
              cursorPosition,
              { height: cell.height, backgroundColor: colors.codeAccent },
            ]}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, padding: SPACING.sm },
  lines: { overflow: 'hidden' },
  cursor: { position: 'absolute', width: 2 },
});
