import type { NotificationText, Notifier } from '@/adapters/notifier/Notifier';
import type { PermissionDecision, PermissionStatus } from '@/adapters/permissionStatus';

import { FakeLinkPathSource } from './FakeLinkPathSource';

export class FakeNotifier extends FakeLinkPathSource implements Notifier {
  /** The user's answer to the system prompt. */
  promptDecision: PermissionDecision = 'granted';
  requestCount = 0;
  readonly scheduled = new Map<string, { date: Date; text: NotificationText }>();
  /** The notifications shown so far, oldest first. */
  readonly delivered: (NotificationText & { id: string })[] = [];

  constructor(public permission: PermissionStatus = 'granted') {
    super();
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.requestCount += 1;
    if (this.permission === 'undetermined') {
      this.permission = this.promptDecision;
    }
    return this.permission;
  }

  async schedule(id: string, date: Date, text: NotificationText) {
    this.scheduled.set(id, { date, text });
  }

  async cancel(id: string) {
    this.scheduled.delete(id);
  }

  async listPending() {
    return [...this.scheduled].map(([id, { date }]) => ({ id, date }));
  }

  async post(id: string, text: NotificationText) {
    this.deliver(id, text);
  }

  /** Delivers the scheduled notifications that are due by the current clock. */
  fireDueNotifications() {
    for (const [id, { date, text }] of this.scheduled) {
      if (date <= new Date()) {
        this.scheduled.delete(id);
        this.deliver(id, text);
      }
    }
  }

  tapNotification(id: string) {
    const notification = this.delivered.find((candidate) => candidate.id === id);
    if (!notification) {
      throw new Error(`No delivered notification has id "${id}"`);
    }
    this.openPath(notification.path);
  }

  private deliver(id: string, text: NotificationText) {
    if (this.permission === 'granted') {
      this.delivered.push({ id, ...text });
    }
  }
}
