import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONTS } from '../../theme/typography';
import type { TerminalSpan } from './terminal-spans';

export interface CellMetrics {
  fontSize: number;
  width: number;
  height: number;
}

interface TerminalRowProps {
  spans: TerminalSpan[];
  lineIndex: number;
  cell: CellMetrics;
}

function TerminalRowView({ spans, lineIndex, cell }: TerminalRowProps) {
  return (
    <View
      accessible={spans.length > 0}
      style={[styles.row, { top: lineIndex * cell.height, height: cell.height }]}
    >
      {spans.map(({ text, column, columnCount, color, backgroundColor, isBold, isDim, isUnderlined }) => (
        <View
          key={column}
          style={[
            styles.span,
            { left: column * cell.width, width: columnCount * cell.width, backgroundColor },
          ]}
        >
          <Text
            allowFontScaling={false}
            style={{
              // The spare cells keep rounding, or a wide glyph, from wrapping the text.
              width: (columnCount + 2) * cell.width,
              fontFamily: isBold ? FONTS.monoSemiBold : FONTS.mono,
              fontSize: cell.fontSize,
              lineHeight: cell.height,
              color,
              opacity: isDim ? 0.7 : 1,
              textDecorationLine: isUnderlined ? 'underline' : 'none',
            }}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The spans are read anew on each frame, so a row compares them by value. */
export const TerminalRow = memo(
  TerminalRowView,
  (previous, next) =>
    previous.cell === next.cell && JSON.stringify(previous.spans) === JSON.stringify(next.spans),
);

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  span: { position: 'absolute', top: 0, bottom: 0 },
});
