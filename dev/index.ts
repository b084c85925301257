import '../app/global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createSampleState } from './sampleData/createSampleState';
import { storeState } from './sampleData/storeState';
import { createBrowserFileAccess } from './services/createBrowserFileAccess';
import { createBrowserPhotoStore } from './services/createBrowserPhotoStore';
import { FakeBilling } from './services/FakeBilling';
import { FakeHomeWidget } from './services/FakeHomeWidget';
import { FakeNotifier } from './services/FakeNotifier';
import { FakePaymentQueue } from './services/FakePaymentQueue';
import { registerApp } from '../app/src/registerApp';
import { createHttpApiClient } from '../app/src/services/createHttpApiClient';
import { createDeviceConnectivity } from '../app/src/services/device/createDeviceConnectivity';
import { createDeviceFileAccess } from '../app/src/services/device/createDeviceFileAccess';
import { createDeviceLocale } from '../app/src/services/device/createDeviceLocale';
import { createDevicePhotoStore } from '../app/src/services/device/createDevicePhotoStore';

const SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT ?? '4100';
const isBrowser = Platform.OS === 'web';

/** The server runs on the machine that serves the bundle. In a browser, `?server=URL` names another one. */
function getServerUrl(): string {
  if (!isBrowser) return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${SERVER_PORT}`;
  return new URLSearchParams(location.search).get('server') ?? `http://${location.hostname}:${SERVER_PORT}`;
}

const standIns = {
  billing: new FakeBilling(AsyncStorage),
  homeWidget: new FakeHomeWidget(),
  notifier: new FakeNotifier(),
  paymentQueue: new FakePaymentQueue(AsyncStorage),
};

// The debugger's console and the end-to-end tests control the stand-ins through this object.
Object.assign(globalThis, {
  tallyroll: { ...standIns, storeSampleData: () => storeState(AsyncStorage, createSampleState()) },
});

registerApp({
  ...standIns,
  apiClient: createHttpApiClient(getServerUrl()),
  connectivity: createDeviceConnectivity(),
  fileAccess: isBrowser ? createBrowserFileAccess() : createDeviceFileAccess(),
  keyValueStore: AsyncStorage,
  locale: createDeviceLocale(),
  photoStore: isBrowser ? createBrowserPhotoStore() : createDevicePhotoStore(),
  createId: randomUUID,
});
