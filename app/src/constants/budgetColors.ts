import type { BudgetLevel } from '../domain/budget/budget';

/** The colour token of each level, on the black of the header and the widget. */
export const BUDGET_LEVEL_COLORS = {
  normal: 'primary',
  warning: 'headerWarning',
  over: 'headerDanger',
} as const satisfies Record<BudgetLevel, string>;
