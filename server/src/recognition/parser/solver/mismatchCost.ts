/** The cost of a printed sum that the lines above it do not add up to. */
export const MISMATCH_COST = 8;
const SINGLE_DIGIT_REBATE = 1.5;
const MAX_SINGLE_DIGIT_SHARE = 0.2;

/** One misread digit leaves a small difference with a single significant digit, such as 0.30 or 20.00. */
export function isSingleDigitError(difference: number, printedSum: number): boolean {
  return (
    /^[1-9]0*$/.test(String(Math.abs(difference))) &&
    Math.abs(difference) <= MAX_SINGLE_DIGIT_SHARE * Math.abs(printedSum)
  );
}

export function getMismatchCost(difference: number, printedSum: number): number {
  const relativeError = Math.min(1, Math.abs(difference) / Math.max(1, Math.abs(printedSum)));
  return (
    MISMATCH_COST + relativeError - (isSingleDigitError(difference, printedSum) ? SINGLE_DIGIT_REBATE : 0)
  );
}
