import { PREMIUM_PRODUCT_IDS } from '@tallyroll/common/products';
import { expect, it } from 'vitest';

import { getYearlySavingPercent } from './plan';

const monthlyPlan = { id: PREMIUM_PRODUCT_IDS.monthly, price: 399 };
const buildYearlyPlan = (price) => ({ id: PREMIUM_PRODUCT_IDS.yearly, price });

it('rounds the yearly saving down', () => {
  expect(getYearlySavingPercent([monthlyPlan, buildYearlyPlan(2399)])).toBe(49);
});

it('claims no saving when the yearly plan costs more', () => {
  expect(getYearlySavingPercent([monthlyPlan, buildYearlyPlan(4999)])).toBe(0);
});

it('claims no saving without a monthly plan to compare', () => {
  expect(getYearlySavingPercent([buildYearlyPlan(2999)])).toBe(0);
});
