import type { ReactElement } from 'react';

import { useAccount } from '@/hooks/useAccount';

import { BackupCard } from './BackupCard';
import { OtherAccountCard } from './OtherAccountCard';
import { PendingDeletionCard } from './PendingDeletionCard';
import { RestoreCard } from './RestoreCard';
import { SignInCard } from './SignInCard';

/** The card with the main action of the current account state. */
export function AccountStatus(): ReactElement {
  const { backupStatus, cloudCopy, pauseReason } = useAccount();

  if (backupStatus === 'deletionPending') {
    return <PendingDeletionCard />;
  }
  if (backupStatus === 'guest') {
    return <SignInCard />;
  }
  if (cloudCopy) {
    return <RestoreCard cloudCopy={cloudCopy} />;
  }
  return pauseReason === 'otherAccount' ? <OtherAccountCard /> : <BackupCard />;
}
