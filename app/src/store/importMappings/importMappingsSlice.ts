import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { mappingSchema } from '../../domain/statements/mappingSchema';
import { accountDeleted } from '../accounts/accountsSlice';

const MAX_MAPPING_COUNT = 50;

const rememberedMappingSchema = z.object({
  headerSignature: z.string(),
  mapping: mappingSchema,
  /** The account that the last file with this header went to. */
  accountId: z.string(),
});
export type RememberedMapping = z.infer<typeof rememberedMappingSchema>;

/** `entries` are ordered from the most recently confirmed. */
export const importMappingsStateSchema = z.object({ entries: z.array(rememberedMappingSchema) });

const initialState: z.infer<typeof importMappingsStateSchema> = { entries: [] };

type ConfirmedMapping = Omit<RememberedMapping, 'headerSignature'> & { headerSignature: string | null };

export const importMappingsSlice = createSlice({
  name: 'importMappings',
  initialState,
  reducers: {
    /** A file without a header has no signature, and its mapping is not remembered. */
    mappingConfirmed(
      state,
      { payload: { headerSignature, mapping, accountId } }: PayloadAction<ConfirmedMapping>,
    ) {
      if (headerSignature === null) return;
      const otherEntries = state.entries.filter((entry) => entry.headerSignature !== headerSignature);
      state.entries = [{ headerSignature, mapping, accountId }, ...otherEntries].slice(0, MAX_MAPPING_COUNT);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountDeleted, (state, { payload }) => {
      for (const entry of state.entries) {
        if (entry.accountId === payload.accountId) entry.accountId = payload.replacementId;
      }
    }),
  selectors: {
    selectRememberedMapping: (state, headerSignature: string | null) =>
      state.entries.find((entry) => entry.headerSignature === headerSignature),
  },
});

export const { mappingConfirmed } = importMappingsSlice.actions;
export const { selectRememberedMapping } = importMappingsSlice.selectors;
