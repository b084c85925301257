import { randomUUID } from 'node:crypto';

import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemoryPhotoStore } from './MemoryPhotoStore';
import { createFormatter } from '../../app/src/i18n/createFormatter';
import { type ApiClient, ServerUnreachableError } from '../../app/src/services/ApiClient';
import type { FileAccess, OutgoingFile, PickedFile } from '../../app/src/services/FileAccess';
import { loadStore } from '../../app/src/store/loadStore';
import type { PersistedState } from '../../app/src/store/rootReducer';
import { createOnboardedState } from '../../dev/sampleData/createSampleState';
import { storeState } from '../../dev/sampleData/storeState';
import { FakeBilling } from '../../dev/services/FakeBilling';
import { FakeHomeWidget } from '../../dev/services/FakeHomeWidget';
import { FakeNotifier } from '../../dev/services/FakeNotifier';
import { FakePaymentQueue } from '../../dev/services/FakePaymentQueue';

const rejectRequest = () =>
  Promise.reject(new ServerUnreachableError('The test supplied no such apiClient method'));

class MemoryFileAccess implements FileAccess {
  nextPickedFile: PickedFile | null = null;
  sharedFiles: OutgoingFile[] = [];

  constructor(private readonly photoStore: MemoryPhotoStore) {}

  async pickFile() {
    return this.nextPickedFile;
  }

  async shareFile(file: OutgoingFile) {
    this.sharedFiles.push(file);
  }

  async clearCache() {
    this.sharedFiles = [];
    this.photoStore.photos.clear();
  }
}

/** Returns in-memory services. The server is unreachable except for the methods in `apiClient`. */
export function createTestServices(apiClient: Partial<ApiClient> = {}) {
  const keyValueStore = new MemoryKeyValueStore();
  const photoStore = new MemoryPhotoStore();
  return {
    apiClient: {
      scanReceipt: rejectRequest,
      getQuota: rejectRequest,
      deleteQuota: rejectRequest,
      askQuestion: rejectRequest,
      categorizeDescriptions: rejectRequest,
      getRates: rejectRequest,
      ...apiClient,
    } as ApiClient,
    billing: new FakeBilling(new MemoryKeyValueStore()),
    connectivity: { subscribe: () => () => {} },
    fileAccess: new MemoryFileAccess(photoStore),
    homeWidget: new FakeHomeWidget(),
    keyValueStore,
    locale: {
      getLanguage: () => 'en' as const,
      getFormatter: (language: string) => createFormatter(language),
    },
    notifier: new FakeNotifier(),
    paymentQueue: new FakePaymentQueue(new MemoryKeyValueStore()),
    photoStore,
    createId: () => randomUUID() as string,
  };
}

/** Launches a store on the onboarded state plus `state`. `loadStore(services)` then simulates a restart. */
export async function createTestStore(state: Partial<PersistedState> = {}, services = createTestServices()) {
  await storeState(services.keyValueStore, { ...createOnboardedState(), ...state });
  return { store: await loadStore(services), services };
}
