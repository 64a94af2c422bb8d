import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { Invoice } from '@/domain/invoice';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';

interface ClaimButtonProps {
  invoice: Invoice;
  isCompact?: boolean;
}

/** Marks `invoice` as claimed, or removes the mark. */
export function ClaimButton({ invoice, isCompact = false }: ClaimButtonProps): ReactElement {
  const { t } = useTranslation();
  const { setInvoiceClaimed } = useServices();
  const runWrite = useGuardedWrite();
  const isClaimed = invoice.claimedAt !== null;
  const undoLabel = isCompact ? t('common.undo') : t('claim.undoClaimed');
  const label = isClaimed ? undoLabel : t('claim.markClaimed');

  return (
    <Button
      label={label}
      aria-label={`${label}: ${invoice.number}`}
      variant={isCompact || isClaimed ? 'secondary' : 'primary'}
      isCompact={isCompact}
      onPress={() => runWrite(() => setInvoiceClaimed(invoice.id, !isClaimed))}
    />
  );
}
