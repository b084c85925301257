import {
  CONNECTOR_WORDS,
  NAME_PREPOSITIONS,
  PAYMENT_WORDS,
  PROCESSOR_WORDS,
  QUALIFIER_WORDS,
} from '@tallyroll/common/categorization/paymentWords';
import { foldText } from '@tallyroll/common/text';

import {
  CITY_NAMES,
  CITY_PREFIXES,
  COUNTRY_CODES,
  DANGLING_WORDS,
  LEADING_LEGAL_FORMS,
  PARTICLES,
  REFERENCE_WORDS,
  STATE_CODES,
  TRAILING_LEGAL_FORMS,
} from './merchantWords';

export interface ParsedDescription {
  /** The words of the payee's name, as printed. */
  nameWords: string[];
  /** The folded words before and after the name in its segment. */
  leadingKeys: string[];
  trailingKeys: string[];
}

/** Separates columns, padded fields, and the location in "REWE//Berlin/DE". */
const SEGMENT_SEPARATOR_PATTERN = / [·|–—-] |\s{3}|\/\/|[\n\\;]/;
const SEPA_PREFIX_PATTERN = /^sepa-/i;
const WORD_SEPARATOR_PATTERN = /[\s"«»“”„,()]+/g;
const KEY_PUNCTUATION_PATTERN = /[.:]/g;
/** An asterisk between words, as opposed to the asterisks of a card mask. */
const PROCESSOR_SEPARATOR_PATTERN = /(^|[^*\d])\*(?!\*)/g;
const PROCESSOR_PATTERN = /(?:^|\s)([a-z]{2,11}) ?[*_] ?(?=[^\s*\d])/i;
/** Most words match this pattern, which is much cheaper than the two below. X can start a card mask. */
const PLAIN_WORD_PATTERN = /^[A-WYZa-wyzÀ-ӿ][A-Za-zÀ-ӿ]*$/;
/** A date, a time, a card mask, a word with 4 digits, or punctuation alone. */
const NUMBER_PATTERN = /\d(?:\D?\d){3}|^\d\d?[./:-]\d|^[#№•*]|^x{4}|^[-–—/.:+]+$/i;
/** After the first word of a name, also a store number, a short code or a labelled field such as "ID:". */
const REFERENCE_PATTERN = /\d\D*\d\D*\d|\d[a-z]+\d|^(?:des|id|indn|ref):/i;
const LEADING_DIGIT_PATTERN = /^\d/;

function isNumber(word: string | undefined): boolean {
  return word !== undefined && !PLAIN_WORD_PATTERN.test(word) && NUMBER_PATTERN.test(word);
}

function removeProcessor(segment: string): string {
  if (!segment.includes('*') && !segment.includes('_')) return segment;

  const match = PROCESSOR_PATTERN.exec(segment);
  const hasProcessor = match !== null && PROCESSOR_WORDS.has(match[1]!.toLowerCase());
  return (hasProcessor ? segment.replace(match[0], ' ') : segment).replace(
    PROCESSOR_SEPARATOR_PATTERN,
    '$1 ',
  );
}

/** Returns the index of the first word after the payment type, or 0 when there is no payment type. */
function skipPaymentType(words: string[], keys: string[]): number {
  let index = 0;
  while (QUALIFIER_WORDS.has(keys[index] ?? '')) index++;
  if (!PAYMENT_WORDS.has(keys[index] ?? '') && !isNumber(words[index])) return 0;

  for (; index < words.length; index++) {
    const key = keys[index]!;
    if (NAME_PREPOSITIONS.has(key)) return index + 1;
    if (!PAYMENT_WORDS.has(key) && !CONNECTOR_WORDS.has(key) && !isNumber(words[index])) break;
  }
  return index;
}

function findNameStart(words: string[], keys: string[]): number {
  let index = skipPaymentType(words, keys);
  while (isNumber(words[index]) || keys[index] === 'sumup' || LEADING_LEGAL_FORMS.has(keys[index] ?? ''))
    index++;
  return index;
}

function findNameEnd(words: string[], keys: string[], start: number): number {
  for (let index = start + 1; index < words.length; index++) {
    const word = words[index]!;
    const key = keys[index]!;
    const isDate = key === 'on' && LEADING_DIGIT_PATTERN.test(keys[index + 1] ?? '');
    if (TRAILING_LEGAL_FORMS.has(key) || REFERENCE_WORDS.has(key) || isDate) return index;
    if (PLAIN_WORD_PATTERN.test(word)) continue;
    if (isNumber(word) || REFERENCE_PATTERN.test(word)) {
      return index > start + 1 && DANGLING_WORDS.has(keys[index - 1]!) ? index - 1 : index;
    }
  }
  return words.length;
}

/** Returns `end` moved before a trailing city, state or country. At least one word remains. */
function excludeLocation(keys: string[], start: number, end: number): number {
  const isRemovable = (index: number) => index > start && !PARTICLES.has(keys[index - 1]!);
  let lastIndex = end - 1;
  if (isRemovable(lastIndex) && COUNTRY_CODES.has(keys[lastIndex]!)) lastIndex--;

  const hasState = isRemovable(lastIndex) && STATE_CODES.has(keys[lastIndex]!);
  if (hasState) lastIndex--;
  if (isRemovable(lastIndex) && (hasState || CITY_NAMES.has(keys[lastIndex]!))) lastIndex--;
  if (hasState && isRemovable(lastIndex) && CITY_PREFIXES.has(keys[lastIndex]!)) lastIndex--;
  return lastIndex + 1;
}

function parseSegment(segment: string): ParsedDescription | null {
  const text = removeProcessor(segment)
    .replace(SEPA_PREFIX_PATTERN, '')
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .trim();
  if (!text) return null;

  const words = text.split(' ');
  const keys = foldText(text).replace(KEY_PUNCTUATION_PATTERN, '').split(' ');
  const start = findNameStart(words, keys);
  if (start >= words.length) return null;

  const end = excludeLocation(keys, start, findNameEnd(words, keys, start));
  return {
    nameWords: words.slice(start, end),
    leadingKeys: keys.slice(0, start),
    trailingKeys: keys.slice(end),
  };
}

/** Finds the payee in the first segment of `description` that has one. */
export function parseDescription(description: string): ParsedDescription | null {
  for (const segment of description.split(SEGMENT_SEPARATOR_PATTERN)) {
    const parsedSegment = parseSegment(segment);
    if (parsedSegment) return parsedSegment;
  }
  return null;
}
