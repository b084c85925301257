import { BudgetScreen } from './BudgetScreen';

export type BudgetParamList = {
  Budget: undefined;
};

export const budgetScreens = { Budget: BudgetScreen };
