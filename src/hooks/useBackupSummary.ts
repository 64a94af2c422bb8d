import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import { type BackupStatus, getOwnCheckpoint } from '@/domain/accountState';
import type { Tone } from '@/theme';

import { useAccount } from './useAccount';
import { useFormatters } from './useFormatters';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<BackupStatus, Appearance> = {
  guest: { icon: 'cloud-outline', tone: 'neutral' },
  empty: { icon: 'cloud-outline', tone: 'neutral' },
  upToDate: { icon: 'cloud-done', tone: 'success' },
  pending: { icon: 'cloud-upload', tone: 'info' },
  paused: { icon: 'pause-circle', tone: 'prize' },
  deletionPending: { icon: 'hourglass', tone: 'prize' },
};

export function useBackupSummary(): Appearance & { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const state = useAccount();
  const { backupStatus: status, runningOperation } = state;
  const lastBackupAt = getOwnCheckpoint(state)?.lastBackupAt;

  function getSubtitle(): string {
    if (status === 'guest' || status === 'paused' || status === 'deletionPending') {
      return t(`account.status.${status}Hint`);
    }
    return lastBackupAt
      ? t('account.lastBackup', { time: formatDateTime(lastBackupAt) })
      : t('account.noBackupYet');
  }

  return {
    ...APPEARANCES[status],
    title: t(`account.status.${runningOperation === 'backup' ? 'running' : status}`),
    subtitle: getSubtitle(),
  };
}
