import { createSlice } from '@reduxjs/toolkit';

import type { Entitlement } from '../../services/Billing';

const initialState: { entitlement: Entitlement | null } = { entitlement: null };

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {},
  selectors: {
    selectIsPremium: ({ entitlement }) => entitlement !== null,
    selectEntitlementToken: ({ entitlement }) => entitlement?.token,
  },
});

export const { selectIsPremium, selectEntitlementToken } = premiumSlice.selectors;
