import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';

import { AppServicesContext } from '../hooks/use-app-services';
import type { AppServices } from '../services/app-services';

export function AppServicesProvider({ services, children }: { services: AppServices; children: ReactNode }) {
  // A layout effect runs before the children's first queries, which then share one identity check.
  useLayoutEffect(() => services.start(), [services]);

  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </AppServicesContext>
  );
}
