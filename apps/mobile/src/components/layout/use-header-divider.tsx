import { useCallback, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { SIZES } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** A hairline to render above a scroll view. It shows while content is scrolled under the header. */
export function useHeaderDivider() {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );
  return { headerDivider: <View style={[styles.divider, isScrolled && styles.visible]} />, handleScroll };
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: SIZES.hairline },
  visible: { backgroundColor: colors.divider },
}));
