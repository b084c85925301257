import { useState } from 'react';

import { useAppDispatch } from '../../hooks/useStore';
import {
  type BillingResult,
  manageSubscription,
  purchasePlan,
  restorePurchases,
} from '../../store/premium/premiumThunks';
import type { AppThunk } from '../../store/types';

type BillingAction = 'purchase' | 'restore' | 'manage';

export type BillingActions = ReturnType<typeof useBillingActions>;

/** Runs one App Store action at a time and keeps the result of the last. */
export function useBillingActions() {
  const dispatch = useAppDispatch();
  const [runningAction, setRunningAction] = useState<BillingAction>();
  const [result, setResult] = useState<BillingResult>();

  async function runAction(action: BillingAction, thunk: AppThunk<Promise<BillingResult>>) {
    if (runningAction) return;
    setResult(undefined);
    setRunningAction(action);
    setResult(await dispatch(thunk));
    setRunningAction(undefined);
  }

  return {
    runningAction,
    result,
    purchase: (planId: string) => runAction('purchase', purchasePlan(planId)),
    restore: () => runAction('restore', restorePurchases()),
    manage: () => runAction('manage', manageSubscription()),
  };
}
