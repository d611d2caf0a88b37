import type { ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../../locales/i18n';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ToastHost } from '../ui/ToastHost';

/** Everything that components/ui and components/layout expect above them, except a navigation container. */
export function UiProviders({ appearance, children }: ComponentProps<typeof ThemeProvider>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider appearance={appearance}>
              {children}
              <ToastHost />
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
