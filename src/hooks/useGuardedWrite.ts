import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';

/**
 * Returns a function that runs `write`, shows a toast when it rejects, and resolves to whether it
 * succeeded.
 */
export function useGuardedWrite(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();

  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch (error) {
        console.warn(error);
        showToast({ message: t('common.saveFailed') });
        return false;
      }
    },
    [showToast, t],
  );
}
