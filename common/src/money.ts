import Big from 'big.js';

import { getCurrencyExponent } from './currencies';

/** Converts a decimal amount to integer minor units of `currency`, rounding half away from zero. */
export function toMinorUnits(decimalAmount: string | Big, currency: string): number {
  const scaledAmount = new Big(decimalAmount).times(10 ** getCurrencyExponent(currency));
  // Adding 0 turns -0 into 0.
  return scaledAmount.round(0, Big.roundHalfUp).toNumber() + 0;
}

/** Converts integer minor units to a decimal string with the exponent of `currency`: 1250 EUR is "12.50". */
export function toDecimalString(minorUnits: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return new Big(minorUnits).div(10 ** exponent).toFixed(exponent);
}

/** Converts minor units between currencies. `rate` is units of `targetCurrency` per unit of `sourceCurrency`. */
export function convertAmount(
  minorUnits: number,
  sourceCurrency: string,
  targetCurrency: string,
  rate: string,
): number {
  return toMinorUnits(new Big(toDecimalString(minorUnits, sourceCurrency)).times(rate), targetCurrency);
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/**
 * Splits the integer `total` in proportion to `weights`, whose sum must not be 0.
 * The running sum is rounded rather than each part, so the parts equal `total` exactly.
 */
export function allocateAmount(total: number, weights: readonly number[]): number[] {
  const weightSum = sumAmounts(weights);
  if (weightSum === 0) throw new RangeError(`weights must not sum to 0: [${weights.join(', ')}]`);
  let cumulativeWeight = 0;
  let allocatedAmount = 0;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const part = Math.round(total * (cumulativeWeight / weightSum)) - allocatedAmount + 0;
    allocatedAmount += part;
    return part;
  });
}
