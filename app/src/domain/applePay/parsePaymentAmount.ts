import {
  type DecimalSeparator,
  findDecimalSeparator,
  guessDecimalSeparator,
  normalizeDigits,
  splitAmountText,
} from '@tallyroll/common/amountText';
import { getCurrencyExponent } from '@tallyroll/common/currencies';
import { findCurrencyCandidates } from '@tallyroll/common/currencySymbols';
import { toMinorUnits } from '@tallyroll/common/money';

const MAX_TEXT_LENGTH = 40;
const MAX_MINOR_UNITS = 1e13;
const SYMBOL_WITH_COUNTRY_PATTERN = /([$£])\s?([A-Z]{2})$/;

export type PaymentAmount =
  /** `price` is positive, in minor units. After `ambiguousCurrency`, `currency` is the most likely one. */
  | { status: 'complete' | 'ambiguousCurrency'; price: number; currency: string }
  | { status: 'unreadable'; price?: undefined; currency: string };

/** French locales put the country after the symbol: "6,50 $ US" becomes "6,50 USD". */
function replaceCountrySymbol(amountText: string): string {
  return amountText.replace(
    SYMBOL_WITH_COUNTRY_PATTERN,
    (text, symbol: string, country: string) =>
      findCurrencyCandidates(symbol).find((code) => code.startsWith(country)) ?? text,
  );
}

/** Wallet prints every decimal of a currency, so "1.250" is 1250 yen but 1.25 dinars. */
function getDecimalSeparator(digits: string, currency: string): DecimalSeparator {
  if (getCurrencyExponent(currency) !== 3) return guessDecimalSeparator(digits);
  return findDecimalSeparator(digits) ?? (digits.includes(',') ? ',' : '.');
}

/**
 * Parses the amount of a Wallet payment. `accountCurrency` resolves a missing or ambiguous symbol.
 * A tap at a transit gate or a fuel pump reports 0, so only a positive amount counts as readable.
 */
export function parsePaymentAmount(amountText: string, accountCurrency: string): PaymentAmount {
  const parts =
    amountText.length <= MAX_TEXT_LENGTH ? splitAmountText(replaceCountrySymbol(amountText)) : null;
  if (!parts) return { status: 'unreadable', currency: accountCurrency };

  const candidates = parts.currencySymbol ? findCurrencyCandidates(parts.currencySymbol) : [accountCurrency];
  const fitsAccount = candidates.includes(accountCurrency);
  const currency = fitsAccount ? accountCurrency : candidates[0]!;
  const decimal = normalizeDigits(parts.digits, getDecimalSeparator(parts.digits, currency));
  const price = toMinorUnits(decimal ?? '0', currency);
  if (price === 0 || price >= MAX_MINOR_UNITS || parts.sign < 0) return { status: 'unreadable', currency };
  return {
    status: fitsAccount || candidates.length === 1 ? 'complete' : 'ambiguousCurrency',
    price,
    currency,
  };
}
