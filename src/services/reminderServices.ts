import { combineSubscriptions } from '@/domain/subscriptions';
import type { CoreServices } from '@/services/coreServices';
import type { RecordServices } from '@/services/recordServices';
import {
  createNotificationPermission,
  type NotificationPermission,
} from '@/services/reminders/notificationPermission';
import { createReminderReconciler } from '@/services/reminders/reminderReconciler';

/** Reconciling reads whole periods, so a burst of scans shares one run. */
const RECORDS_DEBOUNCE_MS = 300;

export interface ReminderServices extends NotificationPermission {
  /** Makes the scheduled notifications match the records, settings, permission and language. */
  reconcileReminders(): Promise<void>;
}

export function createReminderServices(
  dependencies: CoreServices & RecordServices,
): ReminderServices {
  const permission = createNotificationPermission(dependencies);
  return {
    ...permission,
    reconcileReminders: createReminderReconciler({ ...dependencies, ...permission }),
  };
}

/** Registers the background task, and keeps the reminders and the quick actions up to date. */
export function startReminderSync(
  services: CoreServices & RecordServices & ReminderServices,
): () => void {
  const { adapters, i18n } = services;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function startReconciliation(): void {
    services.reconcileReminders().catch(console.warn);
  }

  function updateQuickActions(): void {
    adapters.quickActions
      .setActions([
        { path: 'barcode', title: i18n.t('quickActions.barcode') },
        { path: 'scan', title: i18n.t('quickActions.scan') },
      ])
      .catch(console.warn);
  }

  const unsubscribe = combineSubscriptions([
    services.subscribeToForeground(startReconciliation),
    services.settingsStore.subscribe(startReconciliation),
    services.notificationPermissionStore.subscribe((state, previous) => {
      if (previous.permission !== null && state.permission !== previous.permission) {
        startReconciliation();
      }
    }),
    services.recordsStore.subscribe((state, previous) => {
      if (state.resultRevision === previous.resultRevision) {
        return;
      }
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(startReconciliation, RECORDS_DEBOUNCE_MS);
    }),
  ]);
  i18n.on('languageChanged', updateQuickActions);

  startReconciliation();
  updateQuickActions();
  adapters.backgroundTask.registerTask().catch(console.warn);

  return () => {
    clearTimeout(debounceTimer);
    i18n.off('languageChanged', updateQuickActions);
    unsubscribe();
  };
}
