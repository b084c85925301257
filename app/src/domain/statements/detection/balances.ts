import type { ColumnProfile } from './profileColumns';
import { countMatches, findBest } from './statistics';

const TOLERANCE = 0.005;

export type Values = readonly (number | null)[];

export function getValues({ amounts }: ColumnProfile): Values {
  return amounts.map((amount) => amount?.value ?? null);
}

/** Counts the neighbouring rows between which `balances` move by the amount, oldest or newest first. */
export function countBalanceSteps(amounts: Values, balances: Values): number {
  let oldestFirstCount = 0;
  let newestFirstCount = 0;
  for (let index = 1; index < balances.length; index++) {
    const previousBalance = balances[index - 1] ?? null;
    const balance = balances[index] ?? null;
    if (previousBalance === null || balance === null || previousBalance === balance) continue;
    const change = balance - previousBalance;
    if (Math.abs(change - (amounts[index] ?? 0)) < TOLERANCE) oldestFirstCount++;
    if (Math.abs(change + (amounts[index - 1] ?? 0)) < TOLERANCE) newestFirstCount++;
  }
  return Math.max(oldestFirstCount, newestFirstCount);
}

/** Returns for each unsigned amount whether the balance rose (1) or fell (-1) by it, or 0 if neither. */
export function findBalanceSigns(amounts: Values, balances: Values): number[] {
  const findSigns = (earlierRowOffset: number) =>
    amounts.map((amount, index) => {
      const change = (balances[index] ?? NaN) - (balances[index + earlierRowOffset] ?? NaN);
      return Math.abs(Math.abs(change) - (amount ?? NaN)) < TOLERANCE ? Math.sign(change) : 0;
    });
  return findBest([findSigns(-1), findSigns(1)], (signs) => countMatches(signs, Boolean))!;
}

export function negateValues(values: Values): Values {
  return values.map((value) => (value === null ? null : -value));
}

/** Returns `values` less the magnitude of `deductions`, row by row. */
export function subtractMagnitudes(values: Values, deductions: Values): Values {
  return values.map((value, index) => (value ?? 0) - Math.abs(deductions[index] ?? 0));
}
