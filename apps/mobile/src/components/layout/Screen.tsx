import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '../../theme/metrics';
import { FooterBar } from './FooterBar';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Defaults to the width of a column of text. */
  maxWidth?: DimensionValue;
  children: ReactNode;
}

/** For a body that scrolls itself, such as a list. The body shrinks to keep the footer above the keyboard. */
export function Screen({ header, footer, maxWidth = SIZES.contentWidth, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const columnStyle = [styles.column, { maxWidth }];
  return (
    <ScreenFrame>
      <View style={columnStyle}>{header}</View>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        // The keyboard covers the footer's safe-area padding.
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.fill}
      >
        <View style={[styles.fill, columnStyle]}>{children}</View>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, column: { alignSelf: 'center', width: '100%' } });
