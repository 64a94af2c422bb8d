import { planReminders, type Reminder } from '@/domain/reminderPlan';
import { createTaskQueue } from '@/domain/taskQueue';
import type { CoreServices } from '@/services/coreServices';
import type { RecordServices } from '@/services/recordServices';
import type { NotificationPermission } from '@/services/reminders/notificationPermission';
import { buildReminderText } from '@/services/reminders/notificationTexts';

type Dependencies = Pick<
  CoreServices & RecordServices & NotificationPermission,
  'adapters' | 'i18n' | 'settingsStore' | 'listUnclaimedPeriods' | 'refreshNotificationPermission'
>;

/** Creates `reconcileReminders`. Calls run one at a time, so the latest state always wins. */
export function createReminderReconciler({
  adapters: { notifier },
  i18n,
  settingsStore,
  listUnclaimedPeriods,
  refreshNotificationPermission,
}: Dependencies): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  // Kept in memory, so that each launch schedules everything again: a force stop on Android
  // cancels the alarms but leaves them in the pending list.
  const signaturesById = new Map<string, string>();

  async function scheduleReminder(reminder: Reminder, isPending: boolean): Promise<void> {
    const text = buildReminderText(i18n, reminder);
    const signature = JSON.stringify([reminder.date, text]);
    if (isPending && signaturesById.get(reminder.id) === signature) {
      return;
    }
    await notifier.schedule(reminder.id, reminder.date, text);
    signaturesById.set(reminder.id, signature);
  }

  async function reconcileReminders(): Promise<void> {
    const permission = await refreshNotificationPermission();
    const { drawReminder, language } = settingsStore.getState();
    const isEnabled = permission === 'granted' && drawReminder && language !== null;
    const now = new Date();
    const reminders = isEnabled ? planReminders(now, await listUnclaimedPeriods()) : [];
    const pendingNotifications = await notifier.listPending();
    const plannedIds = new Set(reminders.map(({ id }) => id));
    const pendingIds = new Set(pendingNotifications.map(({ id }) => id));

    for (const { id, date } of pendingNotifications) {
      // Android may deliver an hour late, so a reminder that is already due stays pending.
      const isAwaitingDelivery = isEnabled && date <= now;
      if (!plannedIds.has(id) && !isAwaitingDelivery) {
        await notifier.cancel(id);
      }
    }
    for (const reminder of reminders) {
      await scheduleReminder(reminder, pendingIds.has(reminder.id));
    }
  }

  return () => enqueueTask(reconcileReminders);
}
