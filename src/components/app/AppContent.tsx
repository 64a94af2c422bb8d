import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import { AppNavigation } from '@/navigation/AppNavigation';
import { type Services, startSync } from '@/services/services';

import { ErrorBoundary } from './ErrorBoundary';
import { LanguageProvider } from './LanguageProvider';
import { ToastProvider } from './ToastProvider';

interface AppContentProps {
  services: Services;
}

export function AppContent({ services }: AppContentProps): ReactElement {
  const [isFirstScreenMounted, setIsFirstScreenMounted] = useState(false);

  useEffect(() => {
    if (!isFirstScreenMounted) {
      return undefined;
    }
    hideSplashScreen();
    return startSync(services);
  }, [isFirstScreenMounted, services]);

  return (
    <ServicesContext value={services}>
      <LanguageProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <ErrorBoundary>
            <ToastProvider>
              <AppNavigation onReady={() => setIsFirstScreenMounted(true)} />
            </ToastProvider>
          </ErrorBoundary>
        </QueryClientProvider>
      </LanguageProvider>
    </ServicesContext>
  );
}
