import { getCurrencyExponent } from '@tallyroll/common/currencies';
import { toDecimalString } from '@tallyroll/common/money';

import type { CalendarDate, Month } from '../domain/calendar/calendarDates';

const MINUS_SIGN = '−';
const MAX_FRACTION_DIGITS = 6;

const DATE_STYLES = {
  /** 19 Mar */
  day: { day: 'numeric', month: 'short' },
  /** Thu 19 Mar */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 19 Mar 2026 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 19 March 2026 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** March */
  month: { month: 'long' },
  /** Mar */
  shortMonth: { month: 'short' },
  /** M */
  monthInitial: { month: 'narrow' },
  /** March 2026 */
  monthAndYear: { month: 'long', year: 'numeric' },
  /** Thu */
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

interface MoneyOptions {
  /** Puts a plus sign before a positive amount. */
  hasPlusSign?: boolean;
  /** Rounds to whole units. */
  isRounded?: boolean;
}

export type Formatter = ReturnType<typeof createFormatter>;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Intl on iOS would round a half to the even neighbour. */
function roundHalfUp(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value));
}

/** Creates the number and date formatters of `locale`. Intl objects are slow to create, so each is cached. */
export function createFormatter(locale: string) {
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(options);
    if (!numberFormats.has(key)) numberFormats.set(key, new Intl.NumberFormat(locale, options));
    return (value < 0 ? MINUS_SIGN : '') + numberFormats.get(key)!.format(Math.abs(value));
  }

  function formatCurrency(value: number, currency: string, minDigits: number, maxDigits = minDigits): string {
    return formatWithOptions(value, {
      style: 'currency',
      currency,
      minimumFractionDigits: minDigits,
      maximumFractionDigits: maxDigits,
    });
  }

  const decimalSeparator: '.' | ',' = formatWithOptions(1.5, {}).includes(',') ? ',' : '.';

  return {
    locale,
    decimalSeparator,

    formatMoney(minorUnits: number, currency: string, { hasPlusSign, isRounded }: MoneyOptions = {}): string {
      const exponent = getCurrencyExponent(currency);
      const value = minorUnits / 10 ** exponent;
      const text = isRounded
        ? formatCurrency(roundHalfUp(value), currency, 0)
        : formatCurrency(value, currency, exponent);
      return hasPlusSign && minorUnits > 0 ? `+${text}` : text;
    },

    /** Formats a decimal price, which may have more digits than its currency, as fuel prices do. */
    formatUnitPrice: (unitPrice: string, currency: string) =>
      formatCurrency(Number(unitPrice), currency, getCurrencyExponent(currency), MAX_FRACTION_DIGITS),

    formatNumber: (value: number | string) =>
      formatWithOptions(Number(value), { maximumFractionDigits: MAX_FRACTION_DIGITS }),

    /** Formats 0.41 as "41%". */
    formatPercent: (ratio: number) => formatWithOptions(roundHalfUp(ratio * 100) / 100, { style: 'percent' }),

    /** Formats a decimal string for a text field: the locale's decimal separator and no grouping. */
    formatDecimalInput: (decimal: string) => decimal.replace('.', decimalSeparator),

    formatMoneyInput: (minorUnits: number, currency: string) =>
      toDecimalString(minorUnits, currency).replace('.', decimalSeparator),

    formatDate(date: CalendarDate | Month, style: DateStyle): string {
      // A date-only string parses as midnight UTC, so it is formatted in UTC.
      if (!dateFormats.has(style)) {
        dateFormats.set(style, new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }));
      }
      return dateFormats.get(style)!.format(Date.parse(date));
    },

    /** Hermes has no Intl.DisplayNames, so the name comes from the formatted amount "1 US dollar". */
    getCurrencyName(currency: string): string {
      const options = {
        style: 'currency',
        currency,
        currencyDisplay: 'name',
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      } as const;
      return capitalizeText(formatWithOptions(1, options).replace('1', '').trim());
    },

    getCurrencySymbol: (currency: string) => formatCurrency(0, currency, 0).replace('0', '').trim(),
  };
}
