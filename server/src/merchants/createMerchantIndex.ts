import type { Language } from '@tallyroll/common/languages';
import { distance } from 'fastest-levenshtein';

import { getBrandTokens } from './brandTokens';
import { ADDRESS_WORDS, AMBIGUOUS_WORDS, FILLER_WORDS, RECEIPT_WORDS } from './headerWords';
import type { Brand, BrandMatch, FindBrandOptions, MatchQuality, MerchantIndex } from './MerchantIndex';

const MAX_TOKEN_COUNT = 24;
const MAX_SPAN_TOKEN_COUNT = 6;
/** Short keys occur by chance, so each looser kind of match needs a longer key. */
const MIN_KEY_LENGTHS = { exact: 2, foreign: 4, leading: 4, inner: 8, fuzzy: 7 };
const MIN_ALIAS_LENGTH = 3;
/** One edit in a key of MIN_KEY_LENGTHS.fuzzy leaves this many characters intact at one of its ends. */
const AFFIX_LENGTH = 3;
const DIGITS_PATTERN = /^\d+$/;

const COUNTRY_CODES_BY_LANGUAGE: Record<Language, string[]> = {
  en: ['US', 'GB', 'CA', 'AU', 'NZ', 'IE', 'ZA', 'IN', 'SG', 'MY', 'PH'],
  uk: ['UA'],
  ru: ['RU', 'BY', 'KZ', 'UA', 'KG', 'MD'],
  es: ['ES', 'MX', 'AR', 'CO', 'CL', 'PE', 'EC', 'UY', 'VE', 'BO', 'PY', 'CR', 'GT', 'PA', 'DO'],
  pt: ['BR', 'PT'],
  de: ['DE', 'AT', 'CH', 'LU'],
  fr: ['FR', 'BE', 'CH', 'CA', 'LU'],
  it: ['IT', 'CH'],
};
const SUPPORTED_COUNTRY_CODES = Object.values(COUNTRY_CODES_BY_LANGUAGE).flat();

/** Consecutive tokens of a text, joined without spaces so that joined and split words compare equal. */
interface Span {
  key: string;
  /** Only filler precedes the span. */
  isLeading: boolean;
  /** Only filler precedes and follows the span. */
  isWholeText: boolean;
}

const isFiller = (token: string) => FILLER_WORDS.has(token) || DIGITS_PATTERN.test(token);

/** Returns the spans of `tokens` that can name a brand, longest first. */
function getSpans(tokens: string[]): Span[] {
  const firstIndex = tokens.findIndex((token) => !isFiller(token));
  const lastIndex = tokens.findLastIndex((token) => !isFiller(token));
  const spans: Span[] = [];
  for (let start = 0; start <= lastIndex; start++) {
    for (let end = start + 1; end <= Math.min(tokens.length, start + MAX_SPAN_TOKEN_COUNT); end++) {
      const spanTokens = tokens.slice(start, end);
      const key = spanTokens.join('');
      const isAddress = ADDRESS_WORDS.has(tokens[start - 1] ?? '') || ADDRESS_WORDS.has(tokens[end] ?? '');
      if (isAddress || RECEIPT_WORDS.has(key) || spanTokens.every(isFiller)) continue;
      const isLeading = start <= firstIndex;
      spans.push({ key, isLeading, isWholeText: isLeading && end > lastIndex });
    }
  }
  return spans.sort((left, right) => right.key.length - left.key.length);
}

function getExpectedCountryCodes({ countryCode, language }: FindBrandOptions): string[] {
  if (countryCode) return [countryCode.toUpperCase()];
  return language ? COUNTRY_CODES_BY_LANGUAGE[language] : SUPPORTED_COUNTRY_CODES;
}

function isPartialCandidate({ key, isLeading }: Span): boolean {
  return !AMBIGUOUS_WORDS.has(key) && key.length >= MIN_KEY_LENGTHS[isLeading ? 'leading' : 'inner'];
}

function getAffixes(key: string): string[] {
  return [`${key.slice(0, AFFIX_LENGTH)}*`, `*${key.slice(-AFFIX_LENGTH)}`];
}

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (!values) valuesByKey.set(key, [value]);
  else if (values.at(-1) !== value) values.push(value);
}

function toMatch({ name, category, countryCodes }: Brand, quality: MatchQuality): BrandMatch {
  return { name, category, countryCodes, quality };
}

/** Indexes `brands`. Among brands with the same name and country, the earliest wins. */
export function createMerchantIndex(brands: Brand[]): MerchantIndex {
  const brandsByKey = new Map<string, Brand[]>();
  const addName = (name: string, brand: Brand) =>
    appendValue(brandsByKey, getBrandTokens(name).join(''), brand);
  // Names precede aliases, so that one brand's alias never hides another brand's name.
  for (const brand of brands) addName(brand.name, brand);
  for (const brand of brands) {
    for (const alias of brand.aliases ?? []) if (alias.length >= MIN_ALIAS_LENGTH) addName(alias, brand);
  }

  const keysByAffix = new Map<string, string[]>();
  for (const key of brandsByKey.keys()) {
    if (key.length < MIN_KEY_LENGTHS.fuzzy || AMBIGUOUS_WORDS.has(key) || RECEIPT_WORDS.has(key)) continue;
    for (const affix of getAffixes(key)) appendValue(keysByAffix, affix, key);
  }

  function findLocalBrand(key: string, expectedCodes: string[]): Brand | undefined {
    return brandsByKey
      .get(key)
      ?.find(
        ({ countryCodes }) =>
          countryCodes.length === 0 || countryCodes.some((code) => expectedCodes.includes(code)),
      );
  }

  function matchExactly({ key, isWholeText }: Span, expectedCodes: string[]): BrandMatch | undefined {
    if (!isWholeText || key.length < MIN_KEY_LENGTHS.exact) return undefined;
    const allowsForeignBrand = key.length >= MIN_KEY_LENGTHS.foreign && !AMBIGUOUS_WORDS.has(key);
    const brand =
      findLocalBrand(key, expectedCodes) ?? (allowsForeignBrand ? brandsByKey.get(key)?.[0] : undefined);
    return brand && toMatch(brand, 'exact');
  }

  function matchPartially(span: Span, expectedCodes: string[]): BrandMatch | undefined {
    const brand = isPartialCandidate(span) ? findLocalBrand(span.key, expectedCodes) : undefined;
    return brand && toMatch(brand, 'partial');
  }

  function matchFuzzily({ key, isWholeText }: Span, expectedCodes: string[]): BrandMatch | undefined {
    if (!isWholeText || AMBIGUOUS_WORDS.has(key)) return undefined;
    const brand = getAffixes(key)
      .flatMap((affix) => keysByAffix.get(affix) ?? [])
      .filter((brandKey) => Math.abs(brandKey.length - key.length) <= 1 && distance(brandKey, key) === 1)
      .map((brandKey) => findLocalBrand(brandKey, expectedCodes))
      .find(Boolean);
    return brand && toMatch(brand, 'fuzzy');
  }

  return {
    findBrand(text, options = {}) {
      const spans = getSpans(getBrandTokens(text).slice(0, MAX_TOKEN_COUNT));
      const expectedCodes = getExpectedCountryCodes(options);
      for (const matchSpan of [matchExactly, matchPartially, matchFuzzily]) {
        for (const span of spans) {
          const match = matchSpan(span, expectedCodes);
          if (match) return match;
        }
      }
      return null;
    },
  };
}
