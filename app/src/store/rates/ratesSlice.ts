import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type RateTable, rateTableSchema } from '../../domain/rates/rateTable';

export const ratesStateSchema = rateTableSchema;

export const ratesSlice = createSlice({
  name: 'rates',
  initialState: {} as RateTable,
  reducers: {
    ratesReceived(rateTable, { payload }: PayloadAction<RateTable>) {
      for (const [pair, rates] of Object.entries(payload)) Object.assign((rateTable[pair] ??= {}), rates);
    },
  },
  selectors: {
    selectRateTable: (rateTable) => rateTable,
  },
});

export const { ratesReceived } = ratesSlice.actions;
export const { selectRateTable } = ratesSlice.selectors;
