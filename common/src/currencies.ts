import { data as currencyRecords } from 'currency-codes';

const DEFAULT_EXPONENT = 2;

/** ISO 4217 codes of funds, metals and accounting units, in which nobody pays. */
const NON_TENDER_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

const exponentByCurrency = new Map(
  currencyRecords.filter(({ code }) => !NON_TENDER_CODES.has(code)).map(({ code, digits }) => [code, digits]),
);

export const CURRENCY_CODES: readonly string[] = [...exponentByCurrency.keys()].sort();

export function isCurrencyCode(text: string): boolean {
  return exponentByCurrency.has(text);
}

/** Returns the ISO 4217 count of decimal digits: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  return exponentByCurrency.get(currency) ?? DEFAULT_EXPONENT;
}
