import type { ApiClient } from './ApiClient';
import type { Billing } from './Billing';
import type { Connectivity } from './Connectivity';
import type { DeviceLocale } from './DeviceLocale';
import type { FileAccess } from './FileAccess';
import type { HomeWidget } from './HomeWidget';
import type { KeyValueStore } from './KeyValueStore';
import type { Notifier } from './Notifier';
import type { PaymentQueue } from './PaymentQueue';
import type { PhotoStore } from './PhotoStore';

/** Everything that the app needs from the device and the network. An entry point passes it to <App>. */
export interface Services {
  apiClient: ApiClient;
  billing: Billing;
  connectivity: Connectivity;
  fileAccess: FileAccess;
  homeWidget: HomeWidget;
  keyValueStore: KeyValueStore;
  locale: DeviceLocale;
  notifier: Notifier;
  paymentQueue: PaymentQueue;
  photoStore: PhotoStore;
  createId(): string;
}
