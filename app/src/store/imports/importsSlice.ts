import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type ImportBatch, importBatchSchema } from '../../domain/imports/importBatch';
import { accountDeleted } from '../accounts/accountsSlice';

/** `batches` are ordered newest first. */
export const importsStateSchema = z.object({ batches: z.array(importBatchSchema) });

const initialState: z.infer<typeof importsStateSchema> = { batches: [] };

export const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    importSaved(state, { payload: batch }: PayloadAction<ImportBatch>) {
      state.batches.unshift(batch);
    },
    importUndone(state, { payload: batchId }: PayloadAction<string>) {
      state.batches = state.batches.filter(({ id }) => id !== batchId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountDeleted, (state, { payload }) => {
      for (const batch of state.batches) {
        if (batch.accountId === payload.accountId) batch.accountId = payload.replacementId;
      }
    }),
  selectors: {
    selectImportBatches: ({ batches }) => batches,
  },
});

export const { importSaved, importUndone } = importsSlice.actions;
export const { selectImportBatches } = importsSlice.selectors;
