import { findCurrencyCandidates } from '@tallyroll/common/currencySymbols';
import type { Language } from '@tallyroll/common/languages';
import { foldText } from '@tallyroll/common/text';

import { COUNTRIES, type Country } from './countries';
import { getKeywordFinder, type KeywordFinder } from '../vocabulary/findKeywords';
import { hasKeyword } from '../vocabulary/keywordMatch';
import { scoreLanguages } from '../vocabulary/scoreLanguages';

export interface ReceiptLocale {
  /** The languages whose keywords the receipt prints, the main one first. */
  languages: Language[];
  country: Country;
  /** False when another country with a different date order fits about as well. */
  isDateOrderCertain: boolean;
  currency: string | null;
  currencyConfidence: number;
}

const LANGUAGE_WEIGHT = 4;
const DEFAULT_COUNTRY_WEIGHT = 1.5;
const TERM_WEIGHT = 3;
const HINT_WEIGHT = 1;
const MAX_MATCHES_PER_PATTERN = 3;
const CURRENCY_MARK_WEIGHT = 2.5;
/** The lead in score that makes a country or currency more than a guess. */
const CERTAIN_MARGIN = 1.45;
const MIN_SECOND_LANGUAGE_SHARE = 0.4;
/** The keyword score from which the language counts in full. */
const CERTAIN_LANGUAGE_SCORE = 8;

const CURRENCY_TOKEN_PATTERN = /\p{L}{0,2}\$|\p{Sc}|\bS\/|\p{L}{2,5}/gu;
/** Codes that are no word in the eight languages, so they count even without an amount beside them. */
const UNAMBIGUOUS_MARK_PATTERN = /^(?:[€£₴₽₹]|R\$|EUR|USD|GBP|CHF|MYR|UAH|PLN|CZK|грн|руб)$/i;
/** Codes and symbols that are also product words or units. */
const AMBIGUOUS_MARK_PATTERN =
  /^(?:all|top|cup|pen|bob|mad|gel|sos|try|mop|bam|dop|ron|cop|lei|ft|tl|fr|peso|amd|std|sle|kgs)$/i;
const NUMBER_BEFORE_PATTERN = /\d\s*$/;
const NUMBER_AFTER_PATTERN = /^[\s.:)]*-?\d/;

/** By date order, the dates that cannot be in that order. */
const FOREIGN_DATE_PATTERNS: Record<string, RegExp> = {
  dayFirst: /(?<![\d/])(?:0?[1-9]|1[0-2])\/(?:1[3-9]|2\d|3[01])\/\d\d/,
  monthFirst: /(?<![\d/])(?:1[3-9]|2\d|3[01])\/(?:0?[1-9]|1[0-2])\/\d\d/,
};

function countDistinctMatches(text: string, pattern: RegExp | undefined): number {
  return pattern ? Math.min(MAX_MATCHES_PER_PATTERN, new Set(text.match(pattern)).size) : 0;
}

function findCurrencyMarks(text: string, findKeywords: KeywordFinder): string[] {
  return [...text.matchAll(CURRENCY_TOKEN_PATTERN)].flatMap(({ 0: mark, index }) => {
    if (UNAMBIGUOUS_MARK_PATTERN.test(mark)) return mark;
    const isBesideNumber =
      NUMBER_BEFORE_PATTERN.test(text.slice(0, index)) ||
      NUMBER_AFTER_PATTERN.test(text.slice(index + mark.length));
    if (!isBesideNumber || AMBIGUOUS_MARK_PATTERN.test(mark) || findCurrencyCandidates(mark).length === 0)
      return [];
    // Among the items, three letters beside an amount are an abbreviated name.
    const isSymbol = /\P{L}/u.test(mark);
    return isSymbol || hasKeyword(findKeywords(text), 'amountDue', 'total', 'subtotal', 'payment', 'change')
      ? mark
      : [];
  });
}

/** Returns, for each currency, the count of lines that print a mark that can mean it. */
function countCurrencyMarks(texts: string[], findKeywords: KeywordFinder): Map<string, number> {
  const counts = new Map<string, number>();
  for (const text of texts) {
    const currencies = new Set(
      findCurrencyMarks(text, findKeywords).flatMap((mark) => findCurrencyCandidates(mark)),
    );
    // A conversion into another currency follows the total, so the first marked line counts double.
    const weight = counts.size === 0 ? 2 : 1;
    for (const currency of currencies) counts.set(currency, (counts.get(currency) ?? 0) + weight);
  }
  return counts;
}

/** One mark may be OCR noise or a conversion; repeated marks outweigh the language. */
function scoreCurrencyMarks(markCount = 0): number {
  return CURRENCY_MARK_WEIGHT * Math.log2(1 + markCount);
}

function scoreCountryText(country: Country, foldedText: string): number {
  const domainPattern = new RegExp(`[a-z]{3}\\.(?:com?\\.)?${country.code.toLowerCase()}(?:/|$)`, 'm');
  const phonePattern = new RegExp(`\\+ ?${country.callingCode}[ (-]{0,2}\\d[\\d ()/-]{7}`);
  return (
    TERM_WEIGHT * countDistinctMatches(foldedText, country.terms) +
    HINT_WEIGHT * countDistinctMatches(foldedText, country.hints) +
    (domainPattern.test(foldedText) ? TERM_WEIGHT - HINT_WEIGHT : 0) +
    (phonePattern.test(foldedText) ? TERM_WEIGHT : 0) -
    (FOREIGN_DATE_PATTERNS[country.dateOrder ?? 'dayFirst']?.test(foldedText) ? 2 * HINT_WEIGHT : 0)
  );
}

function scoreCountryLanguage(country: Country, languageShares: Map<Language, number>): number {
  const scores = country.languages.map((language) => {
    const isDefault = COUNTRIES.find(({ languages }) => languages[0] === language) === country;
    return languageShares.get(language)! * (LANGUAGE_WEIGHT + (isDefault ? DEFAULT_COUNTRY_WEIGHT : 0));
  });
  return Math.max(0, ...scores);
}

function selectLanguages(languageScores: Map<Language, number>): Language[] {
  const ranking = [...languageScores].sort(([, left], [, right]) => right - left);
  const languages = ranking
    .filter(([, score], rank) => rank === 0 || score > MIN_SECOND_LANGUAGE_SHARE * ranking[0]![1])
    .map(([language]) => language);
  // One OCR model reads both Cyrillic languages, and Ukrainian tills print some Russian.
  const isCyrillic = languages.includes('uk') || languages.includes('ru');
  return isCyrillic ? [...new Set<Language>([...languages, 'uk', 'ru'])] : languages;
}

/** Infers language, country and currency from keywords, tax terms, addresses and currency marks. */
export function detectLocale(texts: string[]): ReceiptLocale {
  const languageScores = scoreLanguages(texts);
  const fullScore = Math.max(CERTAIN_LANGUAGE_SCORE, ...languageScores.values());
  const languageShares = new Map(
    [...languageScores].map(([language, score]) => [language, score / fullScore]),
  );
  const foldedText = foldText(texts.join('\n'));
  const languages = selectLanguages(languageScores);
  const markCounts = countCurrencyMarks(texts, getKeywordFinder(languages));

  const countryRanking = COUNTRIES.map((country) => ({
    country,
    currency: country.currency,
    score:
      scoreCountryLanguage(country, languageShares) +
      scoreCountryText(country, foldedText) +
      scoreCurrencyMarks(markCounts.get(country.currency)),
  })).sort((left, right) => right.score - left.score);
  const best = countryRanking[0]!;
  const dateOrderRival = countryRanking.find(({ country }) => country.dateOrder !== best.country.dateOrder)!;

  // A currency of an unlisted country competes on its marks alone, with the language taken as fitting.
  const unlistedCurrencies = [...markCounts]
    .filter(([currency]) => !COUNTRIES.some((country) => country.currency === currency))
    .map(([currency, markCount]) => ({
      currency,
      score: LANGUAGE_WEIGHT - 1 + scoreCurrencyMarks(markCount),
    }));
  const currencyRanking = [...countryRanking, ...unlistedCurrencies].sort(
    (left, right) => right.score - left.score,
  );
  const { currency, score } = currencyRanking[0]!;
  const margin = score - currencyRanking.find((rival) => rival.currency !== currency)!.score;

  return {
    languages,
    country: best.country,
    isDateOrderCertain: best.score - dateOrderRival.score >= CERTAIN_MARGIN,
    currency: score >= HINT_WEIGHT ? currency : null,
    currencyConfidence: score >= HINT_WEIGHT ? Math.min(0.99, 0.5 + (0.2 * margin) / CERTAIN_MARGIN) : 0,
  };
}
