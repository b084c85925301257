import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Entitlement, getRemainingMs } from '../../domain/premium/entitlement';

export interface PremiumState {
  entitlement: Entitlement | null;
  /** Whether `entitlement` was unexpired at the last check. */
  isActive: boolean;
}

const initialState: PremiumState = { entitlement: null, isActive: false };

/** A cache of the App Store's answer, so that Premium is known on the first frame. */
export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    entitlementChecked: {
      prepare: (entitlement: Entitlement | null) => ({
        payload: { entitlement, isActive: getRemainingMs(entitlement) > 0 },
      }),
      reducer(state, { payload }: PayloadAction<PremiumState>) {
        state.entitlement = payload.entitlement;
        state.isActive = payload.isActive;
      },
    },
  },
  selectors: {
    selectEntitlement: ({ entitlement }) => entitlement,
    selectIsPremium: ({ isActive }) => isActive,
    selectHasPremiumExpired: ({ entitlement, isActive }) => entitlement !== null && !isActive,
    selectEntitlementToken: ({ entitlement, isActive }) => (isActive ? entitlement?.token : undefined),
  },
});

export const { entitlementChecked } = premiumSlice.actions;
export const { selectEntitlement, selectHasPremiumExpired, selectIsPremium, selectEntitlementToken } =
  premiumSlice.selectors;
