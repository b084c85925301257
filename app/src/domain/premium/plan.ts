import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { monthsInYear } from 'date-fns/constants';

type PlanPeriod = keyof typeof PREMIUM_PRODUCT_IDS;

export interface TrialLength {
  unit: 'day' | 'month';
  count: number;
}

export interface Plan {
  id: string;
  /** Minor units of `currency`. */
  price: number;
  currency: string;
  /** Null when the plan has no free trial or this user is not eligible for it. */
  trial: TrialLength | null;
}

export function getPlanPeriod(planId: string): PlanPeriod {
  return planId === PREMIUM_PRODUCT_IDS.yearly ? 'yearly' : 'monthly';
}

function findPlan(plans: readonly Plan[], period: PlanPeriod): Plan | undefined {
  return plans.find(({ id }) => id === PREMIUM_PRODUCT_IDS[period]);
}

export function getPricePerMonth(yearlyPlan: Plan): number {
  return Math.round(yearlyPlan.price / monthsInYear);
}

/** Returns the yearly plan's saving over twelve monthly payments in whole percent, rounded down, or 0. */
export function getYearlySavingPercent(plans: readonly Plan[]): number {
  const monthlyPlan = findPlan(plans, 'monthly');
  const yearlyPlan = findPlan(plans, 'yearly');
  if (!monthlyPlan || !yearlyPlan) return 0;
  const undiscountedPrice = monthlyPlan.price * monthsInYear;
  return Math.max(Math.floor((100 * (undiscountedPrice - yearlyPlan.price)) / undiscountedPrice), 0);
}
