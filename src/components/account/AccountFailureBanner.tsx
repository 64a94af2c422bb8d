import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';

export function AccountFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { failure } = useAccount();
  if (!failure) {
    return null;
  }

  return (
    <Banner
      icon="alert-circle"
      tone={failure.reason === 'cancelled' ? 'neutral' : 'error'}
      message={
        <>
          <Text font="bold">{t(`account.failedOperation.${failure.operation}`)}</Text>
          {'\n'}
          <Text>{t(`account.failureReason.${failure.reason}`)}</Text>
        </>
      }
    />
  );
}
