import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

interface FailureScreenProps {
  kind: 'startup' | 'crash';
  onRetry(): void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        tone="error"
        title={t(`failure.${kind}Title`)}
        message={t(`failure.${kind}Message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
