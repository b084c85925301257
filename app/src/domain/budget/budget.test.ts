import { describe, expect, it } from 'vitest';

import { findBudget, getBudgetPace, getBudgetProgress } from './budget';

const BUDGET = { month: '2026-01', limit: 50_000, currency: 'EUR', alertAt: [80, 100] };

describe('findBudget', () => {
  const budgets = [
    BUDGET,
    { ...BUDGET, month: '2026-04', limit: 60_000 },
    { ...BUDGET, month: '2026-08', limit: 0 },
  ];

  it('carries a budget over until it is changed', () => {
    expect(['2026-03', '2026-04', '2026-07'].map((month) => findBudget(budgets, month)?.limit)).toEqual([
      50_000, 60_000, 60_000,
    ]);
  });

  it('finds none before the first budget', () => {
    expect(findBudget(budgets, '2025-12')).toBeUndefined();
  });

  it('finds none after the budget was removed', () => {
    expect(findBudget(budgets, '2026-09')).toBeUndefined();
  });
});

describe('getBudgetProgress', () => {
  it.each([
    [39_999, 'normal'],
    [40_000, 'warning'],
    [50_000, 'warning'],
    [50_001, 'over'],
  ])('rates spending of %i against 50000 as %s', (spentAmount, expected) =>
    expect(getBudgetProgress(BUDGET, spentAmount).level).toBe(expected),
  );
});

describe('getBudgetPace', () => {
  it('spreads what is left over today and the days after it, rounding down', () => {
    expect(getBudgetPace(1001, '2026-04-21')).toEqual({ elapsedRatio: 0.7, dailyAmount: 100 });
  });

  it('leaves nothing per day when the budget is exceeded', () => {
    expect(getBudgetPace(-500, '2026-04-30').dailyAmount).toBe(0);
  });
});
