import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterBar } from './FooterBar';
import { ScreenFrame } from './ScreenFrame';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** For a body that scrolls itself, such as a list. The body shrinks to keep the footer above the keyboard. */
export function Screen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      {header}
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        // The keyboard covers the footer's safe-area padding.
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
