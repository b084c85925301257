import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { convertAmount } from '@tallyroll/common/money';
import { z } from 'zod';

import { type Budget, budgetSchema, monthSchema } from '../../domain/budget/budget';

const budgetAlertSchema = z.object({
  month: monthSchema,
  percent: z.int(),
  /** True when no notification could be sent and the user has not dismissed the banner on Home. */
  hasBanner: z.boolean(),
});
export type BudgetAlert = z.infer<typeof budgetAlertSchema>;

export const budgetStateSchema = z.object({
  /** Oldest first. */
  budgets: z.array(budgetSchema),
  /** The latest alert. No threshold up to its `percent` alerts again in its `month`. */
  lastAlert: budgetAlertSchema.nullable(),
});
export type BudgetState = z.infer<typeof budgetStateSchema>;

interface BudgetConversion {
  sourceCurrency: string;
  targetCurrency: string;
  /** Units of `targetCurrency` per unit of `sourceCurrency`. */
  rate: string;
}

const initialState: BudgetState = { budgets: [], lastAlert: null };

export const budgetSlice = createSlice({
  name: 'budget',
  initialState,
  reducers: {
    budgetSaved(state, { payload: budget }: PayloadAction<Budget>) {
      state.budgets = [...state.budgets.filter(({ month }) => month < budget.month), budget];
    },
    budgetsConverted(state, { payload }: PayloadAction<BudgetConversion>) {
      const { sourceCurrency, targetCurrency, rate } = payload;
      for (const budget of state.budgets.filter(({ currency }) => currency === sourceCurrency)) {
        budget.limit = convertAmount(budget.limit, sourceCurrency, targetCurrency, rate);
        budget.currency = targetCurrency;
      }
    },
    budgetAlertRaised(state, { payload: alert }: PayloadAction<BudgetAlert>) {
      state.lastAlert = alert;
    },
    budgetBannerDismissed({ lastAlert }) {
      if (lastAlert) lastAlert.hasBanner = false;
    },
  },
  selectors: {
    selectBudgets: ({ budgets }) => budgets,
    selectLastBudgetAlert: ({ lastAlert }) => lastAlert,
  },
});

export const { budgetSaved, budgetsConverted, budgetAlertRaised, budgetBannerDismissed } =
  budgetSlice.actions;
export const { selectBudgets, selectLastBudgetAlert } = budgetSlice.selectors;
