import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, type IconName, Skeleton } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { radii, sizes } from '@/theme';

const PROVIDER_ICONS: Partial<Record<string, IconName>> = {
  google: 'logo-google',
  apple: 'logo-apple',
  line: 'chatbubble',
};

export function ProviderButtons(): ReactElement {
  const { t } = useTranslation();
  const { listIdentityProviders, signIn } = useServices();
  const providers = useQuery({ queryKey: ['identityProviders'], queryFn: listIdentityProviders });
  const attempt = useMutation({ mutationFn: signIn, gcTime: 0 });

  if (!providers.data) {
    return providers.isFetching ? (
      <Skeleton height={sizes.touchTarget} radius={radii.full} />
    ) : (
      <Banner
        icon="cloud-offline-outline"
        message={t('account.failureReason.network')}
        action={{ label: t('common.retry'), onPress: providers.refetch }}
      />
    );
  }
  if (providers.data.length === 0) {
    return <Banner icon="information-circle" tone="info" message={t('account.noProviders')} />;
  }
  return (
    <>
      {providers.data.map(({ id, name }) => (
        <Button
          key={id}
          label={t('account.continueWith', { provider: name })}
          variant="paper"
          icon={PROVIDER_ICONS[id] ?? 'key'}
          isLoading={attempt.isPending && attempt.variables === id}
          isDisabled={attempt.isPending}
          onPress={() => attempt.mutate(id)}
        />
      ))}
    </>
  );
}
