import type { CategoryKey } from '@tallyroll/common/categories';
import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

import type { BrandMatch, MerchantIndex } from '../../../merchants/MerchantIndex';
import { computeMedian } from '../lines/computeMedian';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { countLetters } from '../lines/textLine';
import type { ReceiptLocale } from '../locale/detectLocale';
import { toSkeleton } from '../vocabulary/skeleton';
import { type Field, UNREADABLE_FIELD } from './Field';
import { listNameCandidates, type NameCandidate } from './storeNameCandidates';

export interface StoreField extends Field {
  category: CategoryKey | null;
}

interface StoreCandidate {
  name: string;
  score: number;
  category?: CategoryKey | null;
}

const MAX_HEADER_LINE_COUNT = 14;
const BRAND_SCORES = { exact: 4, partial: 2.5, fuzzy: 2 };
const FOOTER_BRAND_SCORES = { exact: 3, partial: 1.5, fuzzy: 0 };
const FOREIGN_BRAND_PENALTY = 2.5;
const REPETITION_REWARD = 1.2;
const MIN_REPEATED_LENGTH = 4;
const MIN_SCORE = 0.5;
const WEB_ADDRESS_PATTERN =
  /(?:www\W{1,2}|@|\/\/)([a-z][a-z\d-]{2,})\.|\b([a-z][a-z\d-]{2,})\.(?:com?|[a-z]{2}\/)\b/i;
/** Brands that a receipt names as its payment provider or social network. */
const SERVICE_PATTERN =
  /visa|master|maestro|amex|american ?express|discover|paypal|bank|банк|banc|caixa|sparkasse|facebook|instagram|twitter|google|apple|mail|outlook|yahoo|toast|square|clover|payback|nalog/i;

function countRepetitions(name: string, lineKeys: string[]): number {
  const key = toSkeleton(name);
  return key.length < MIN_REPEATED_LENGTH
    ? 0
    : Math.min(2, Math.max(0, lineKeys.filter((lineKey) => lineKey.includes(key)).length - 1));
}

function isLocalBrand({ countryCodes }: BrandMatch, { country }: ReceiptLocale): boolean {
  return countryCodes.length === 0 || countryCodes.includes(country.code);
}

/** Finds the store: a known brand if the receipt names one, else the line of the header that looks most like a name. */
export function findStore(
  lines: ReceiptLine[],
  itemRange: { first: number; last: number },
  locale: ReceiptLocale,
  merchantIndex: MerchantIndex,
): StoreField {
  const findBrand = (text: string) =>
    SERVICE_PATTERN.test(text)
      ? null
      : merchantIndex.findBrand(text, { countryCode: locale.country.code, language: locale.languages[0] });
  const lineKeys = lines.map(({ text }) => toSkeleton(text));
  const headerLines = lines
    .slice(0, itemRange.first)
    .filter(({ text }) => countLetters(text) > 1)
    .slice(0, MAX_HEADER_LINE_COUNT);
  const nameCandidates = listNameCandidates(headerLines, computeMedian(lines.map(({ height }) => height)));

  const toBrandCandidate = ({ name, score }: NameCandidate): StoreCandidate[] => {
    const brand = findBrand(name);
    if (!brand) return [];
    const penalty = isLocalBrand(brand, locale) ? 0 : FOREIGN_BRAND_PENALTY;
    return [{ ...brand, score: score + BRAND_SCORES[brand.quality] - penalty }];
  };
  const toMentionedBrand = ({ text, index }: ReceiptLine): StoreCandidate[] => {
    const domain = WEB_ADDRESS_PATTERN.exec(text)?.slice(1).find(Boolean);
    const brand = domain ? findBrand(domain) : index > itemRange.last ? findBrand(text) : null;
    if (!brand || !isLocalBrand(brand, locale)) return [];
    return [{ ...brand, score: FOOTER_BRAND_SCORES[brand.quality] + (domain ? 2.5 : 0) }];
  };

  const candidates = [
    ...nameCandidates.flatMap(toBrandCandidate),
    ...lines.flatMap(toMentionedBrand),
    ...nameCandidates,
  ]
    .map((candidate: StoreCandidate) => ({
      ...candidate,
      score: candidate.score + REPETITION_REWARD * countRepetitions(candidate.name, lineKeys),
    }))
    .sort((left, right) => right.score - left.score);
  const best = candidates[0];
  const headerCategory = suggestMerchantCategory(
    nameCandidates
      .filter(({ score }) => score > MIN_SCORE)
      .map(({ name }) => name)
      .join(' '),
  );
  const category = best?.category ?? suggestMerchantCategory(best?.name ?? '') ?? headerCategory;
  if (!best || best.score < MIN_SCORE) return { ...UNREADABLE_FIELD, category };
  return { value: best.name, category, confidence: Math.min(0.97, 0.3 + best.score / 10) };
}
