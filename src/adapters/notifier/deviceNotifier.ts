import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationText, Notifier } from '@/adapters/notifier/Notifier';
import { toPermissionDecision, toPermissionStatus } from '@/adapters/permissionStatus';
import { APP_NAME } from '@/constants';
import { getTaiwanDate, getTaiwanHour, TAIWAN_TIME_ZONE } from '@/domain/taiwanTime';

const CHANNEL_ID = 'default';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: APP_NAME,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** iOS converts a DATE trigger to an interval, which ignores clock changes. Android has no CALENDAR. */
function buildTrigger(date: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
  }
  const [year, month, day] = getTaiwanDate(date).split('-').map(Number);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    timezone: TAIWAN_TIME_ZONE,
    year,
    month,
    day,
    hour: getTaiwanHour(date),
    minute: date.getUTCMinutes(),
  };
}

/** `data` repeats `date`, because each platform reports a pending trigger in its own shape. */
function buildContent(
  { title, body, path }: NotificationText,
  date: Date,
): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { path, epochMs: date.getTime() } };
}

/** Clears the stored response, so that a recreated Android activity does not open it again. */
function consumePath(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const path = response?.notification.request.content.data?.path;
  return typeof path === 'string' ? path : null;
}

export const deviceNotifier: Notifier = {
  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await ensureChannel();
    return toPermissionDecision(await Notifications.requestPermissionsAsync());
  },

  async schedule(id, date, text) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: buildContent(text, date),
      trigger: buildTrigger(date),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      date: new Date(Number(content.data?.epochMs)),
    }));
  },

  async post(id, text) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: buildContent(text, new Date()),
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async getInitialPath() {
    return consumePath(Notifications.getLastNotificationResponse());
  },

  subscribeToPaths(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const path = consumePath(response);
      if (path !== null) {
        listener(path);
      }
    });
    return () => subscription.remove();
  },
};
