import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { AppServicesProvider } from './components/AppServicesProvider';
import { UiProviders } from './components/layout/UiProviders';
import { AppLockGate } from './components/shell/AppLockGate';
import { CrashFallback } from './components/shell/CrashFallback';
import { DemoFrame } from './components/shell/DemoFrame';
import { SystemAppearance } from './components/shell/SystemAppearance';
import { RootNavigator } from './navigation/RootNavigator';
import { PlatformAdaptersContext } from './platform/platform-adapters';
import type { AppServices } from './services/app-services';

export function App({ services }: { services: AppServices }) {
  const appearance = useStore(services.settingsStore, (settings) => settings.appearance);
  return (
    <PlatformAdaptersContext value={services.platformAdapters}>
      <AppServicesProvider services={services}>
        <UiProviders appearance={appearance}>
          <SystemAppearance />
          <AppLockGate>
            <DemoFrame>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <RootNavigator />
              </ErrorBoundary>
            </DemoFrame>
          </AppLockGate>
        </UiProviders>
      </AppServicesProvider>
    </PlatformAdaptersContext>
  );
}
