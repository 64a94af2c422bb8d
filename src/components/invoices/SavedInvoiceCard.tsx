import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useAdapters } from '@/context/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useInvoice } from '@/hooks/useInvoice';
import { spacing } from '@/theme';

import { InvoiceRow } from './InvoiceRow';

interface SavedInvoiceCardProps {
  invoiceId: string;
  savedCount: number;
}

/** Shows the result of the invoice that the form saved last. */
export function SavedInvoiceCard({
  invoiceId,
  savedCount,
}: SavedInvoiceCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const entry = useInvoice(invoiceId).data;
  const wonInvoiceId = entry?.result.status === 'won' ? entry.invoice.id : null;
  const message = t('invoiceForm.savedCount', { count: savedCount });
  useAnnouncement(message);

  useEffect(() => {
    if (wonInvoiceId) {
      haptics.notifySuccess();
    }
  }, [haptics, wonInvoiceId]);

  if (!entry) {
    return null;
  }
  return (
    <View style={styles.container}>
      <InvoiceRow {...entry} />
      <Text variant="caption" color="success">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
});
