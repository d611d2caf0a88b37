import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '../../hooks/use-is-wide-layout';
import { SIZES } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

export const DetailPaneContext = createContext(false);

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
}

/** Shows `detail` beside `list` in a wide window, and only `list` in a narrow one. */
export function SplitView({ list, detail }: SplitViewProps) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.container}>
      <View style={isWideLayout ? styles.listPane : styles.fill}>{list}</View>
      {isWideLayout && (
        <View style={styles.fill}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  listPane: {
    width: '38%',
    minWidth: 320,
    maxWidth: 420,
    borderRightWidth: SIZES.hairline,
    borderRightColor: colors.divider,
  },
}));
