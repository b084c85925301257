import { findCurrencyCandidates } from './currencySymbols';

export type DecimalSeparator = '.' | ',';

/** The parts of an amount as written: "-1.234,56 €" has the digits "1.234,56" and the symbol "€". */
export interface AmountTextParts {
  /** Digits with their group and decimal separators. */
  digits: string;
  /** 0 when the text has no sign, parentheses or debit/credit mark. */
  sign: -1 | 0 | 1;
  /** A symbol that `findCurrencyCandidates` knows, or "". */
  currencySymbol: string;
}

const GROUP_SIZE = 3;
/** A separator starts the digits ("-,01") only when it does not end an abbreviation ("Fr.12"). */
const AMOUNT_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,][-–]{1,2})?(\D*)$/;
const ABBREVIATION_END_PATTERN = /[a-zа-я/]$/i;
const MINUS_PATTERN = /[-\u2010-\u2015\u2212]/;
const SIGN_CHARACTER_PATTERN = /[-+()\u2010-\u2015\u2212\u200e\u200f\u202a-\u202e\s]+/;
const SPACE_GROUP_SEPARATOR_PATTERN = /['’\s]/g;
const SIGN_BY_MARK = new Map<string, -1 | 1>([
  ...['d', 'dr', 'db', 's', 'od'].map((mark) => [mark, -1] as const),
  ...['c', 'cr', 'h'].map((mark) => [mark, 1] as const),
]);

/** Groups of three digits, or the Indian 12,34,567. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

/** Splits an amount into digits, sign and currency symbol. Returns null if `text` holds anything else. */
export function splitAmountText(text: string): AmountTextParts | null {
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return null;
  const prefix = match[1]!;
  const startsWithAbbreviationDot = match[2]![0] === '.' && ABBREVIATION_END_PATTERN.test(prefix);
  const digits = startsWithAbbreviationDot ? match[2]!.slice(1) : match[2]!;
  const affixes = `${prefix} ${match[3]!}`;

  const parts: AmountTextParts = { digits, sign: 0, currencySymbol: '' };
  for (const word of affixes.split(SIGN_CHARACTER_PATTERN)) {
    if (word === '' || word === '.' || word === ',') continue;
    const markSign = SIGN_BY_MARK.get(word.toLowerCase());
    if (markSign) parts.sign = markSign;
    else if (findCurrencyCandidates(word).length === 0) return null;
    else if (word.length > parts.currencySymbol.length) parts.currencySymbol = word;
  }
  // An export that negates by prepending a minus writes a credit as "--12.00".
  if (prefix === '--') parts.sign = 1;
  else if (MINUS_PATTERN.test(affixes) || (prefix.includes('(') && match[3]!.includes(')'))) parts.sign = -1;
  else if (affixes.includes('+')) parts.sign = 1;
  return parts;
}

/** Converts "1.234,56" to "1234.56". Returns null if the separators do not fit `decimalSeparator`. */
export function normalizeDigits(digits: string, decimalSeparator: DecimalSeparator): string | null {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(digits);
  if (!match) return null;
  const integerPart = match[1]!.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return match[2] === undefined ? integerPart : `${integerPart}.${match[2]}`;
}

/** Returns the only decimal separator that `digits` fit, or null if they fit both ("1,234", "12") or neither. */
export function findDecimalSeparator(digits: string): DecimalSeparator | null {
  const fitsPoint = NUMBER_PATTERNS['.'].test(digits);
  const fitsComma = NUMBER_PATTERNS[','].test(digits);
  if (fitsPoint === fitsComma) return null;
  return fitsPoint ? '.' : ',';
}

/** A separator before the last three digits, with no other evidence, groups thousands: "2.400" is 2400. */
export function guessDecimalSeparator(digits: string): DecimalSeparator {
  const compactDigits = digits.replace(SPACE_GROUP_SEPARATOR_PATTERN, '');
  return findDecimalSeparator(digits) ?? (compactDigits.at(-GROUP_SIZE - 1) === '.' ? ',' : '.');
}

/**
 * Converts an amount as people and banks write it ("1.234,56 €", "(47.18)", "18,45-") to a signed decimal string.
 * Returns null if `text` is not one amount. Without `decimalSeparator`, the text alone decides.
 */
export function parseAmountText(text: string, decimalSeparator?: DecimalSeparator): string | null {
  const parts = splitAmountText(text);
  if (!parts) return null;
  const magnitude = normalizeDigits(parts.digits, decimalSeparator ?? guessDecimalSeparator(parts.digits));
  if (magnitude === null) return null;
  return parts.sign < 0 && /[1-9]/.test(magnitude) ? `-${magnitude}` : magnitude;
}
