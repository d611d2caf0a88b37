import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '../../hooks/use-is-wide-layout';
import { SIZES } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export const DetailPaneContext = createContext(false);

interface SplitViewProps {
  list: ReactNode;
  /** Null gives `list` the whole width, for when there is nothing to select. */
  detail: ReactNode;
  narrowPane?: 'list' | 'detail';
}

/** Shows `detail` beside `list` in a wide window, and only `list` in a narrow one. */
export function SplitView({ list, detail, narrowPane = 'list' }: SplitViewProps) {
  const styles = useStyles();
  const isSplit = useIsWideLayout() && detail !== null;
  return (
    <View style={styles.container}>
      <View style={isSplit && narrowPane === 'list' ? styles.narrow : styles.fill}>{list}</View>
      {isSplit && (
        <View style={[styles.detail, narrowPane === 'detail' ? styles.narrow : styles.fill]}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  narrow: { width: '38%', minWidth: 320, maxWidth: 420 },
  detail: { borderLeftWidth: SIZES.hairline, borderLeftColor: colors.divider },
}));
