import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { FavoriteEntry } from '@/domain/favoriteEntry';

import { useGuardedWrite } from './useGuardedWrite';

/** Returns a function that removes a favorite, offers Undo, and resolves to whether it succeeded. */
export function useFavoriteRemoval(): (entry: FavoriteEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const { removeFavorite, saveFavorite } = useServices();
  const runGuardedWrite = useGuardedWrite();
  const showToast = useToast();

  return useCallback(
    (entry) =>
      runGuardedWrite(async () => {
        await removeFavorite(entry.favorite);
        showToast({
          message: t('favorites.removed'),
          action: {
            label: t('common.undo'),
            onPress: () => runGuardedWrite(() => saveFavorite(entry)),
          },
        });
      }),
    [removeFavorite, runGuardedWrite, saveFavorite, showToast, t],
  );
}
