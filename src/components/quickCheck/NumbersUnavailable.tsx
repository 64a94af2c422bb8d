import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, Skeleton } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { radii, sizes } from '@/theme';

const CARD_SKELETON_HEIGHT = 280;

/** Shown until the first winning numbers are stored. */
export function NumbersUnavailable(): ReactElement {
  const { t } = useTranslation();
  const { recordsStore, refreshPeriods } = useServices();
  const isLoading = useStore(recordsStore, (state) => state.periodRefreshStatus === 'pending');

  if (isLoading) {
    return (
      <>
        <Skeleton height={sizes.touchTarget} radius={radii.full} />
        <Skeleton height={CARD_SKELETON_HEIGHT} radius={radii.card} />
      </>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('quickCheck.noNumbersTitle')}
      message={t('quickCheck.noNumbersMessage')}
      action={{ label: t('common.retry'), onPress: refreshPeriods }}
    />
  );
}
