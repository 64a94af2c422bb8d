import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/adapters/permissionStatus';
import { readValue, writeValue } from '@/db/keyValueRepository';
import type { CoreServices } from '@/services/coreServices';

const OFFER_DISMISSED_KEY = 'isReminderOfferDismissed';

interface NotificationPermissionState {
  /** Null until the first `refreshNotificationPermission` call completes. */
  permission: PermissionStatus | null;
  /** True while the user has answered neither the system prompt nor the app's offer. */
  canOfferReminders: boolean;
}

export interface NotificationPermission {
  notificationPermissionStore: StoreApi<NotificationPermissionState>;
  refreshNotificationPermission(): Promise<PermissionStatus>;
  requestNotificationPermission(): Promise<void>;
  dismissReminderOffer(): Promise<void>;
}

export function createNotificationPermission({
  adapters: { notifier },
  database,
}: Pick<CoreServices, 'adapters' | 'database'>): NotificationPermission {
  const store = createStore<NotificationPermissionState>(() => ({
    permission: null,
    canOfferReminders: false,
  }));
  // After one refusal, Android still reports that it can prompt.
  let wasPromptRefused = false;

  async function isOfferDismissed(): Promise<boolean> {
    const value = await database.read((executor) =>
      readValue(executor, OFFER_DISMISSED_KEY, z.boolean()),
    );
    return value ?? false;
  }

  async function refreshNotificationPermission(): Promise<PermissionStatus> {
    const status = await notifier.getPermission();
    const permission = status === 'undetermined' && wasPromptRefused ? 'denied' : status;
    const canOfferReminders = permission === 'undetermined' && !(await isOfferDismissed());
    store.setState({ permission, canOfferReminders });
    return permission;
  }

  async function dismissReminderOffer(): Promise<void> {
    await database.transaction((executor) => writeValue(executor, OFFER_DISMISSED_KEY, true));
    store.setState({ canOfferReminders: false });
  }

  return {
    notificationPermissionStore: store,
    refreshNotificationPermission,
    dismissReminderOffer,
    async requestNotificationPermission() {
      wasPromptRefused = (await notifier.requestPermission()) === 'denied';
      await refreshNotificationPermission();
      if (wasPromptRefused) {
        await dismissReminderOffer();
      }
    },
  };
}
