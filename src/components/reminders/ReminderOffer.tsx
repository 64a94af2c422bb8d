import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import { useInvoiceQuery } from '@/hooks/useInvoiceQuery';
import { spacing } from '@/theme';

/** Offers the notification permission once a carrier or an invoice is saved. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const runWrite = useGuardedWrite();
  const canOffer = useStore(
    services.notificationPermissionStore,
    (state) => state.canOfferReminders,
  );
  const isReminderOn = useStore(services.settingsStore, (settings) => settings.drawReminder);
  const hasCarriers = useStore(services.recordsStore, (state) => state.carriers.length > 0);
  const { data: periodIds = [] } = useInvoiceQuery(['periodIds'], services.listInvoicePeriodIds);
  const hasRecords = hasCarriers || periodIds.length > 0;

  if (!canOffer || !isReminderOn || !hasRecords) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        icon="notifications"
        tone="accent"
        title={t('reminders.offerTitle')}
        subtitle={t('reminders.offerMessage')}
      />
      <View style={styles.buttons}>
        <Button
          label={t('reminders.offerDecline')}
          variant="secondary"
          isCompact
          onPress={() => runWrite(services.dismissReminderOffer)}
          style={styles.button}
        />
        <Button
          label={t('reminders.offerAccept')}
          isCompact
          onPress={() => runWrite(services.requestNotificationPermission)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingVertical: spacing.small,
  },
  button: { flexGrow: 1 },
});
