export interface Notifier {
  requestPermission(): Promise<boolean>;
  cancelAll(): Promise<void>;
}
