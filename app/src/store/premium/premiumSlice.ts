import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Entitlement, entitlementSchema, getRemainingMs } from '../../domain/premium/entitlement';

export const premiumStateSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  /** Whether `entitlement` was unexpired at the last check. */
  isActive: z.boolean(),
});
export type PremiumState = z.infer<typeof premiumStateSchema>;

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
