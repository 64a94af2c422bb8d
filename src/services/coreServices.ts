import type { i18n as I18n } from 'i18next';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters/Adapters';
import { type ApiClient, createApiClient } from '@/api/apiClient';
import { type Database, openDatabase } from '@/db/database';
import { createI18n, getDeviceLanguage } from '@/i18n/createI18n';
import { createNetworkStore, type NetworkStore } from '@/stores/networkStore';
import { createRevisionStore, type RevisionAccess } from '@/stores/revisionStore';
import { createSettingsStore, type SettingsAccess } from '@/stores/settingsStore';

export interface CoreServices extends SettingsAccess, RevisionAccess {
  adapters: Adapters;
  database: Database;
  apiClient: ApiClient;
  i18n: I18n;
  networkStore: NetworkStore;
  /** Calls `listener` each time the app becomes active. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  /** Calls `listener` each time connectivity returns. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

export async function createCoreServices(adapters: Adapters): Promise<CoreServices> {
  const database = await openDatabase(adapters.sqlite);
  const settingsAccess = await createSettingsStore(database);
  const revisionAccess = await createRevisionStore(database);

  const { settingsStore } = settingsAccess;
  const i18n = createI18n(settingsStore.getState().language ?? getDeviceLanguage());
  settingsStore.subscribe(({ language }) => {
    if (language && language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  });

  const networkStore = createNetworkStore();

  return {
    ...settingsAccess,
    ...revisionAccess,
    adapters,
    database,
    apiClient: createApiClient(adapters.httpTransport),
    i18n,
    networkStore,
    subscribeToReconnect: (listener) =>
      networkStore.subscribe(({ isOffline }) => {
        if (!isOffline) {
          listener();
        }
      }),
    subscribeToForeground,
  };
}
