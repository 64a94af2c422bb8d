import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { getFavoriteKey } from '@/domain/favorite';
import { type FavoriteContent, getContentTitle } from '@/domain/favoriteEntry';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import { useLanguage } from '@/hooks/useLanguage';

/** Subscribes to its own favorite only, so a toggle re-renders no other row. */
export function FavoriteButton(favoriteContent: FavoriteContent): ReactElement {
  const { t } = useTranslation();
  const { adapters, favoritesStore, removeFavorite, saveFavorite } = useServices();
  const runGuardedWrite = useGuardedWrite();
  const title = getContentTitle(favoriteContent, useLanguage()).text;
  const reference = { kind: favoriteContent.kind, refId: favoriteContent.content.id };
  const isSaved = useStore(favoritesStore, ({ entries }) => entries.has(getFavoriteKey(reference)));

  function toggleFavorite(): Promise<void> {
    adapters.haptics.notifyTap();
    if (isSaved) {
      return removeFavorite(reference);
    }
    const now = new Date().toISOString();
    return saveFavorite({
      favorite: {
        ...reference,
        id: randomUUID(),
        snapshotTitle: title,
        savedAt: now,
        updatedAt: now,
      },
      snapshot: { ...favoriteContent, etag: null, fetchedAt: now },
    });
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      label={t('favorites.saveItem', { title })}
      icon={isSaved ? 'star' : 'star-outline'}
      color={isSaved ? 'prize' : 'textMuted'}
      onPress={() => runGuardedWrite(toggleFavorite)}
    />
  );
}
