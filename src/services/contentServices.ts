import type { QueryClient } from '@tanstack/react-query';

import { CONTENT_TOPICS, type ContentTopic } from '@/domain/content';
import { combineSubscriptions } from '@/domain/subscriptions';
import { createFavoritesStore, type FavoritesAccess } from '@/stores/favoritesStore';

import { type ContentAlerts, createContentAlerts } from './content/contentAlerts';
import { FAVORITE_SNAPSHOTS_QUERY_KEY, fetchMissingSnapshots } from './content/favoriteSnapshots';
import { subscribeWithJitter } from './content/jitteredUpdates';
import { createQueryClient } from './content/queryClient';
import type { CoreServices } from './coreServices';
import type { Services } from './services';

export interface ContentServices extends FavoritesAccess, ContentAlerts {
  queryClient: QueryClient;
  /** Reads the favorites from SQLite, then fetches missing snapshots without waiting for them. */
  reloadFavorites(): Promise<void>;
}

export async function createContentServices(dependencies: CoreServices): Promise<ContentServices> {
  const { database, writeRecords } = dependencies;
  const favoritesAccess = createFavoritesStore(database, writeRecords);

  return {
    ...favoritesAccess,
    ...createContentAlerts(dependencies),
    queryClient: createQueryClient(database),
    async reloadFavorites() {
      await favoritesAccess.loadFavorites();
      void fetchMissingSnapshots({ ...dependencies, ...favoritesAccess });
    },
  };
}

function invalidateTopics(queryClient: QueryClient, topics: readonly ContentTopic[]): void {
  for (const queryKey of [...topics.map((topic) => [topic]), FAVORITE_SNAPSHOTS_QUERY_KEY]) {
    // Invalidation alone does not restart a first fetch, whose response may predate the change.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export function startContentSync(services: Services): () => void {
  const { adapters, queryClient, settingsStore } = services;

  /** The socket is closed in the background and offline, so any broadcast may have been missed. */
  function resumeSync(): void {
    invalidateTopics(queryClient, CONTENT_TOPICS);
    void fetchMissingSnapshots(services);
  }

  const unsubscribe = combineSubscriptions([
    services.subscribeToForeground(resumeSync),
    services.subscribeToReconnect(resumeSync),
    subscribeWithJitter(adapters.liveUpdates, (topic) => {
      if (topic === 'periods') {
        void services.refreshPeriods();
      } else {
        invalidateTopics(queryClient, [topic]);
      }
    }),
    settingsStore.subscribe((settings, previousSettings) => {
      services.resetAlertBaselines(settings, previousSettings).catch(console.warn);
      if (settings.language !== previousSettings.language) {
        invalidateTopics(queryClient, CONTENT_TOPICS);
      }
    }),
  ]);
  services.reloadFavorites().catch(console.warn);

  return () => {
    unsubscribe();
    queryClient.clear();
  };
}
