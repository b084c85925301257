import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  type CategoryCorrection,
  categoryCorrectionSchema,
  isCorrectionOf,
  type NameCorrection,
  nameCorrectionSchema,
} from '../../domain/categorization/correction';
import { categoryDeleted } from '../categories/categoriesSlice';

export const correctionsStateSchema = z.object({
  /** Oldest first. */
  categories: z.array(categoryCorrectionSchema),
  names: z.array(nameCorrectionSchema),
});

const initialState: z.infer<typeof correctionsStateSchema> = { categories: [], names: [] };

export const correctionsSlice = createSlice({
  name: 'corrections',
  initialState,
  reducers: {
    categoryCorrected(state, { payload }: PayloadAction<CategoryCorrection>) {
      state.categories.push(payload);
    },
    nameCorrected(state, { payload }: PayloadAction<NameCorrection>) {
      state.names = state.names.filter(
        (other) => !isCorrectionOf(other, payload.field, payload.recognizedName),
      );
      state.names.push(payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(categoryDeleted, (state, { payload }) => {
      for (const correction of state.categories) {
        if (correction.toCategoryId === payload.categoryId) correction.toCategoryId = payload.replacementId;
      }
    });
  },
  selectors: {
    selectCategoryCorrections: ({ categories }) => categories,
    selectNameCorrections: ({ names }) => names,
  },
});

export const { categoryCorrected, nameCorrected } = correctionsSlice.actions;
export const { selectCategoryCorrections, selectNameCorrections } = correctionsSlice.selectors;
