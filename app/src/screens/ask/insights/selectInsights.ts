import { createSelector } from '@reduxjs/toolkit';

import { findInsights } from '../../../domain/insights/findInsights';
import { selectCurrentBudget } from '../../../store/budget/budgetSelectors';
import { selectCategories } from '../../../store/categories/categoriesSlice';
import { selectLedger } from '../../../store/ledger/ledgerReducer';
import { selectRecurringItems } from '../../../store/recurring/recurringSelectors';
import { selectToday } from '../../../store/runtime/runtimeSlice';

export const selectInsights = createSelector(
  [selectLedger, selectCategories, selectCurrentBudget, selectRecurringItems, selectToday],
  (ledger, categories, budget, recurringItems, today) =>
    findInsights({ ledger, categories, budget, recurringItems, today }),
);
