import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../services/Services';
import { type AppStore, loadStore } from '../store/loadStore';

/**
 * Android can recreate the root component in a running process. A second store on the same storage would
 * overwrite the first one's changes, so each set of services has one store.
 */
const storeByServices = new WeakMap<Services, Promise<AppStore>>();

export function useLoadedStore(services: Services) {
  const [result, setResult] = useState<{ store?: AppStore; hasFailed: boolean }>({ hasFailed: false });

  const load = useCallback(() => {
    const pendingStore = storeByServices.get(services) ?? loadStore(services);
    storeByServices.set(services, pendingStore);
    pendingStore.then(
      (store) => setResult({ store, hasFailed: false }),
      () => {
        storeByServices.delete(services);
        setResult({ hasFailed: true });
      },
    );
  }, [services]);

  useEffect(load, [load]);
  return { ...result, retry: load };
}
