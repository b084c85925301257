import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Category, SYSTEM_CATEGORIES } from '../../domain/ledger/category';
import { saveEntity } from '../saveEntity';

export const categoriesSlice = createSlice({
  name: 'categories',
  initialState: SYSTEM_CATEGORIES,
  reducers: {
    categorySaved: (categories, { payload }: PayloadAction<Category>) => saveEntity(categories, payload),
    /** Slices that refer to the category move their references to `replacementId`. */
    categoryDeleted: (
      categories,
      { payload }: PayloadAction<{ categoryId: string; replacementId: string }>,
    ) =>
      categories
        .filter(({ id }) => id !== payload.categoryId)
        .map((category) =>
          category.parentId === payload.categoryId ? { ...category, parentId: null } : category,
        ),
  },
  selectors: {
    selectCategories: (categories) => categories,
  },
});

export const { categorySaved, categoryDeleted } = categoriesSlice.actions;
export const { selectCategories } = categoriesSlice.selectors;
