import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';

const APPEARANCES = {
  sessionExpired: { icon: 'warning', tone: 'prize' },
  deleted: { icon: 'checkmark-circle', tone: 'success' },
  deletionRefused: { icon: 'alert-circle', tone: 'error' },
} as const;

export function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { signOutReason } = useAccount();
  if (!signOutReason) {
    return null;
  }

  return (
    <Banner {...APPEARANCES[signOutReason]} message={t(`account.signOutReason.${signOutReason}`)} />
  );
}
