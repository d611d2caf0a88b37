import { type ComponentRef, type ReactNode, useCallback, useRef, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../theme/metrics';
import { FooterBar } from './FooterBar';
import { ScrollToOffsetContext } from './RevealOnMount';
import { ScreenFrame } from './ScreenFrame';

/** Room below the caret for the field's frame and its error. */
const CARET_CLEARANCE = 48;

interface ScrollScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** For forms and settings: one scrolling column that keeps the caret and the footer above the keyboard. */
export function ScrollScreen({ header, footer, refreshControl, children }: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const scrollToOffset = useCallback((y: number) => scrollViewRef.current?.scrollTo({ y }), []);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerOverlap = footer ? Math.max(0, footerHeight - insets.bottom) : 0;

  return (
    <ScreenFrame>
      <View style={styles.column}>{header}</View>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerOverlap + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.column,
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
  content: {
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
