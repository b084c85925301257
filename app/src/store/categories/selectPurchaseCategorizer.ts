import { createSelector } from '@reduxjs/toolkit';

import { selectCategories } from './categoriesSlice';
import { createCategorizer } from '../../domain/categorization/createCategorizer';
import { INCOME_CATEGORY_ID } from '../../domain/ledger/category';
import { selectCategoryCorrections } from '../corrections/correctionsSlice';
import { selectRules } from '../rules/rulesSlice';

/** Never answers Income, so a rule for the salary from a supermarket does not hide purchases made there. */
export const selectPurchaseCategorizer = createSelector(
  [selectRules, selectCategoryCorrections, selectCategories],
  (rules, corrections, categories) =>
    createCategorizer(
      rules.filter(({ categoryId }) => categoryId !== INCOME_CATEGORY_ID),
      corrections,
      categories.filter(({ id }) => id !== INCOME_CATEGORY_ID),
    ),
);
