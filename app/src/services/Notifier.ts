/** `undetermined` means that the system will still show its permission prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  title: string;
  body: string;
}

/** Local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt unless the user has answered it. Resolves to true if permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces a scheduled notification with the same `id`. A `date` that is not in the future shows it at once. */
  schedule(id: string, date: Date, text: NotificationText): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and removes those already shown. */
  cancelAll(): Promise<void>;
}
