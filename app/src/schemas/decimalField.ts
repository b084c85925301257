import { parseAmountText } from '@tallyroll/common/amountText';
import { getCurrencyExponent } from '@tallyroll/common/currencies';
import { toMinorUnits } from '@tallyroll/common/money';
import Big from 'big.js';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Keeps sums over a whole ledger far below Number.MAX_SAFE_INTEGER. */
const MAX_TYPED_VALUE = 1e11;
const SINGLE_SEPARATOR_PATTERN = /^[^.,]*([.,])[^.,]*$/;

/**
 * Parses a typed number. The keypad's separator follows the device rather than the app's language, so a single
 * point or comma is always the decimal separator.
 */
export function parseTypedDecimal(text: string): string | null {
  const separator = SINGLE_SEPARATOR_PATTERN.exec(text)?.[1] as '.' | ',' | undefined;
  const decimal = parseAmountText(text.trim().replace(/[.,]$/, ''), separator);
  return decimal !== null && Math.abs(Number(decimal)) < MAX_TYPED_VALUE ? decimal : null;
}

/** A text field's value as a decimal string. */
export function createDecimalField(t: TFunction) {
  return z
    .string()
    .transform(parseTypedDecimal)
    .pipe(z.string(t('common.errors.invalidNumber')));
}

/** A text field's value as minor units of `currency`. More decimals than the currency has are an error. */
export function createMoneyField(t: TFunction, currency: string) {
  return createDecimalField(t)
    .refine(
      (decimal) => new Big(decimal).round(getCurrencyExponent(currency)).eq(decimal),
      t('common.errors.tooManyDecimals', { currency }),
    )
    .transform((decimal) => toMinorUnits(decimal, currency));
}
