import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';

import { Banner } from './Banner';
import { Text } from './Text';

interface OfflineBannerProps {
  /** The ISO instant at which the visible content was fetched. */
  fetchedAt: string | null;
  style?: StyleProp<ViewStyle>;
  onRetry(): void;
}

export function OfflineBanner({ fetchedAt, style, onRetry }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <Banner
      icon="cloud-offline-outline"
      message={
        <>
          <Text font="bold">{t('common.offline')}</Text>
          {fetchedAt && ` · ${t('common.asOf', { date: formatDateTime(fetchedAt) })}`}
        </>
      }
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
