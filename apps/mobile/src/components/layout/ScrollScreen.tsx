import { type ComponentRef, type ReactNode, useCallback, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../theme/metrics';
import { FooterBar } from './FooterBar';
import { ScrollToOffsetContext } from './RevealOnMount';
import { ScreenFrame } from './ScreenFrame';
import { useHeaderDivider } from './use-header-divider';

/** Room below the caret for the field's frame and its error. */
const CARET_CLEARANCE = 48;

interface ScrollScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  footer?: ReactNode;
  /** Leaves room for two columns on a tablet. */
  isWide?: boolean;
  children: ReactNode;
}

/** For forms and settings: one scrolling column that keeps the caret and the footer above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  isWide = false,
  refreshControl,
  children,
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const scrollToOffset = useCallback((y: number) => scrollViewRef.current?.scrollTo({ y }), []);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerOverlap = footer ? Math.max(0, footerHeight - insets.bottom) : 0;
  const { headerDivider, handleScroll } = useHeaderDivider();
  const columnStyle = [styles.column, isWide && styles.wide];

  return (
    <ScreenFrame>
      <View style={columnStyle}>{header}</View>
      {headerDivider}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerOverlap + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        style={styles.scrollView}
        contentContainerStyle={[
          columnStyle,
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        <ScrollToOffsetContext value={scrollToOffset}>{children}</ScrollToOffsetContext>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <FooterBar>{footer}</FooterBar>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: SIZES.contentWidth },
  wide: { maxWidth: SIZES.wideContentWidth },
  content: {
    flexGrow: 1,
    gap: SPACING.section,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
