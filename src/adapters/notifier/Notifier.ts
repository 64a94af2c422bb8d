import type { LinkPathSource } from '@/adapters/LinkPathSource';
import type { PermissionSource } from '@/adapters/permissionStatus';

export interface NotificationText {
  title: string;
  body: string;
  /** The link path that a tap opens. */
  path: string;
}

interface PendingNotification {
  id: string;
  date: Date;
}

/** Local notifications. A notification replaces an earlier one that has the same `id`. */
export interface Notifier extends PermissionSource, LinkPathSource {
  schedule(id: string, date: Date, text: NotificationText): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The scheduled notifications that the system has not delivered yet. */
  listPending(): Promise<PendingNotification[]>;
  /** Shows a notification now. Without permission, the system shows nothing. */
  post(id: string, text: NotificationText): Promise<void>;
}
