import { createSelector } from '@reduxjs/toolkit';

import { selectCategories } from './categoriesSlice';
import { createCategorizer } from '../../domain/categorization/createCategorizer';
import { selectCategoryCorrections } from '../corrections/correctionsSlice';
import { selectRules } from '../rules/rulesSlice';

export const selectCategorizer = createSelector(
  [selectRules, selectCategoryCorrections, selectCategories],
  createCategorizer,
);
