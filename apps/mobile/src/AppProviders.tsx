import type { ReactNode } from 'react';

import { ErrorBoundary } from './components/ErrorBoundary';
import { UiProvider } from './components/UiProvider';
import type { Services } from './services/Services';
import { ServicesProvider } from './services/ServicesProvider';
import { DataProvider } from './sync/DataProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ErrorBoundary onError={services.crashReporter.reportError}>
        <UiProvider>
          <DataProvider>{children}</DataProvider>
        </UiProvider>
      </ErrorBoundary>
    </ServicesProvider>
  );
}
