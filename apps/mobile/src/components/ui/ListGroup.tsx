import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADIUS, SIZES } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded surface with a hairline between its children. */
export function ListGroup({ children, style }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    overflow: 'hidden',
    borderWidth: SIZES.hairline,
    borderColor: colors.divider,
    borderRadius: RADIUS.list,
    backgroundColor: colors.surface,
  },
}));
