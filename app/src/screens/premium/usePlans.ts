import { useEffect, useState } from 'react';

import type { Plan } from '../../domain/premium/plan';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';

/** `plans` is undefined while loading and empty when the App Store is unavailable. */
export function usePlans() {
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [plans, setPlans] = useState<Plan[]>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getPlans().then(
      (loadedPlans) => isCurrent && setPlans(loadedPlans),
      () => isCurrent && setPlans([]),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, retryCount]);

  function retry() {
    setPlans(undefined);
    setRetryCount(retryCount + 1);
  }

  return { plans, retry };
}
