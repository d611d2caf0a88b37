import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListGroup` frame, for virtualized lists, whose rows have no common parent. */
export function ListCell({ isFirst, isLast, children }: ListCellProps) {
  const styles = useStyles();
  return <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    overflow: 'hidden',
    borderWidth: SIZES.hairline,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: RADIUS.list, borderTopRightRadius: RADIUS.list },
  last: {
    borderBottomWidth: SIZES.hairline,
    borderBottomLeftRadius: RADIUS.list,
    borderBottomRightRadius: RADIUS.list,
  },
}));
