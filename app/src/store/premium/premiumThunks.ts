import { entitlementChecked, selectEntitlement, selectIsPremium } from './premiumSlice';
import type { PurchaseOutcome } from '../../services/Billing';
import { selectIsOnboarded } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

type PurchaseResult = PurchaseOutcome | 'purchaseFailed';
type RestoreResult = 'restored' | 'nothingToRestore' | 'dismissed' | 'unavailable';
export type BillingResult = PurchaseResult | RestoreResult;

/** Reads the entitlement from the App Store. If that fails, the cached one holds until it expires. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    const entitlement = await billing.getEntitlement().catch(() => selectEntitlement(getState()));
    // After "Delete all data" nothing is stored until onboarding has finished again.
    if (selectIsOnboarded(getState())) dispatch(entitlementChecked(entitlement));
  };
}

export function purchasePlan(planId: string): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, getState, { billing }) => {
    const outcome = await billing.purchase(planId).catch(() => 'purchaseFailed' as const);
    if (outcome !== 'purchased') return outcome;
    await dispatch(refreshEntitlement());
    return selectIsPremium(getState()) ? 'purchased' : 'purchaseFailed';
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { billing }) => {
    const outcome = await billing.restore().catch(() => 'failed' as const);
    if (outcome === 'failed') return 'unavailable';
    if (outcome === 'cancelled') return 'dismissed';
    await dispatch(refreshEntitlement());
    return selectIsPremium(getState()) ? 'restored' : 'nothingToRestore';
  };
}

export function manageSubscription(): AppThunk<Promise<'dismissed' | 'unavailable'>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      await billing.manageSubscription();
    } catch {
      return 'unavailable';
    }
    await dispatch(refreshEntitlement());
    return 'dismissed';
  };
}
