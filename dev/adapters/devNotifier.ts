import type { Notifier, NotificationText } from '@/adapters/notifier/Notifier';

import { createDevPermission } from './devPermission';

const datesById = new Map<string, Date>();

function logNotification(event: string, { title, body }: NotificationText): void {
  console.info(`Notification ${event}: ${title} | ${body}`);
}

/** expo-notifications cannot schedule in a browser, so notifications go to the console. */
export const devNotifier: Notifier = {
  ...createDevPermission('notificationPermission'),
  async schedule(id, date, text) {
    datesById.set(id, date);
    logNotification(`${id} scheduled for ${date.toISOString()}`, text);
  },
  async cancel(id) {
    datesById.delete(id);
    console.info(`Notification ${id} canceled`);
  },
  listPending: async () => [...datesById].map(([id, date]) => ({ id, date })),
  post: async (id, text) => logNotification(`${id} posted`, text),
  getInitialPath: async () => null,
  subscribeToPaths: () => () => undefined,
};
