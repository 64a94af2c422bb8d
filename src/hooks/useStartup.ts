import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/Adapters';
import { FONT_SOURCES } from '@/i18n/fonts';
import { loadServices, type Services } from '@/services/services';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; retryStartup(): void }
  | { status: 'ready'; services: Services };

const LOADING: Startup = { status: 'loading' };

/** Loads the fonts and opens the database in parallel. Nothing here waits for the network. */
export function useStartup(adapters: Adapters): Startup {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const [startup, setStartup] = useState(LOADING);
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      loadServices(adapters).then(
        (services) => setStartup({ status: 'ready', services }),
        (error: unknown) => {
          console.warn(error);
          setStartup({ status: 'failed', retryStartup: () => setStartup(LOADING) });
        },
      );
    }
  }, [adapters, isLoading]);

  // After `fontError`, text renders in the system font.
  return areFontsLoaded || fontError ? startup : LOADING;
}
