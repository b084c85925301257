import type { NotificationPermission, NotificationText, Notifier } from '../../app/src/services/Notifier';

export interface RecordedNotification extends NotificationText {
  id: string;
  date: Date;
}

/** Records calls. It forgets them, and the permission, when the app restarts. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  /** The notifications that were due at once. */
  delivered: RecordedNotification[] = [];
  scheduled: RecordedNotification[] = [];

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission === 'granted';
  }

  async schedule(id: string, date: Date, text: NotificationText) {
    await this.cancel(id);
    (date.getTime() > Date.now() ? this.scheduled : this.delivered).push({ id, date, ...text });
  }

  async listScheduledIds() {
    return this.scheduled.map(({ id }) => id);
  }

  async cancel(id: string) {
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
  }

  async cancelAll() {
    this.scheduled = [];
    this.delivered = [];
  }
}
