import './global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { paymentQueueModule } from './modules/payment-queue/PaymentQueueModule';
import { storeKitModule } from './modules/store-kit/StoreKitModule';
import { registerApp } from './src/registerApp';
import { createHttpApiClient } from './src/services/createHttpApiClient';
import { createDeviceBilling } from './src/services/device/createDeviceBilling';
import { createDeviceConnectivity } from './src/services/device/createDeviceConnectivity';
import { createDeviceFileAccess } from './src/services/device/createDeviceFileAccess';
import { createDeviceHomeWidget } from './src/services/device/createDeviceHomeWidget';
import { createDeviceLocale } from './src/services/device/createDeviceLocale';
import { createDeviceNotifier } from './src/services/device/createDeviceNotifier';
import { createDevicePaymentQueue } from './src/services/device/createDevicePaymentQueue';
import { createDevicePhotoStore } from './src/services/device/createDevicePhotoStore';

// app.config.ts fails the build unless this is an HTTPS address.
const serverUrl: string = Constants.expoConfig!.extra!.serverUrl;

registerApp({
  apiClient: createHttpApiClient(serverUrl),
  billing: createDeviceBilling(storeKitModule),
  connectivity: createDeviceConnectivity(),
  fileAccess: createDeviceFileAccess(),
  homeWidget: createDeviceHomeWidget(),
  keyValueStore: AsyncStorage,
  locale: createDeviceLocale(),
  notifier: createDeviceNotifier(),
  paymentQueue: createDevicePaymentQueue(paymentQueueModule),
  photoStore: createDevicePhotoStore(),
  createId: randomUUID,
});
