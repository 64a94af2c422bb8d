import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useSuccessToast } from '@/hooks/useSuccessToast';

/** Asks before records that belong to another account's backup are uploaded. */
export function OtherAccountCard(): ReactElement {
  const { t } = useTranslation();
  const { overwriteCloudCopy } = useServices();
  const toastOnSuccess = useSuccessToast();

  return (
    <Card>
      <ListRow
        icon="people"
        tone="prize"
        title={t('restore.otherAccount.title')}
        subtitle={t('restore.otherAccount.message')}
      />
      <Button
        label={t('restore.otherAccount.confirm')}
        onPress={() => toastOnSuccess(overwriteCloudCopy(), t('account.backedUp'))}
      />
    </Card>
  );
}
