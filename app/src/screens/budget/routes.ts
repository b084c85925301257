export type BudgetParamList = {
  Budget: undefined;
};

export const budgetScreens = {};
