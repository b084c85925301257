import type { CategoryKey } from '@tallyroll/common/categories';
import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

import { type Field, UNREADABLE_FIELD } from './Field';
import {
  listFooterNames,
  listHeaderNames,
  type NameCandidate,
  type PaperExtent,
} from './storeNameCandidates';
import type { BrandMatch, MerchantIndex } from '../../../merchants/MerchantIndex';
import { computeMedian } from '../lines/computeMedian';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { countLetters } from '../lines/textLine';
import type { ReceiptLocale } from '../locale/detectLocale';
import { toSkeleton } from '../vocabulary/skeleton';

export interface StoreField extends Field {
  category: CategoryKey | null;
}

/** The indexes of the first item's line and of the total's line. */
export interface BodyRange {
  firstIndex: number;
  lastIndex: number;
}

interface StoreCandidate extends NameCandidate {
  brand?: BrandMatch;
}

type BrandFinder = (text: string) => BrandMatch | null;

const MAX_HEADER_LINE_COUNT = 14;
const BRAND_REWARDS = { exact: 4, partial: 3.5, fuzzy: 3.5 };
const MENTION_SCORES = { webAddress: 5, footerLine: 3, word: 1.6, itemWord: -1 };
const FOREIGN_BRAND_PENALTY = 4.1;
/** For a brand that matches by an alias or by very few letters, among other words. */
const WEAK_MATCH_PENALTY = 3.6;
const MAX_NAME_TO_BRAND_RATIO = 4.5;
const REPETITION_REWARD = 1.2;
const MAX_REPETITION_COUNT = 2;
const MIN_DISTINCTIVE_LENGTH = 4;
const MIN_SCORE = 0.5;
const MIN_LEAD = 1.5;
const CONTESTED_CONFIDENCE = 0.6;
/** A branch is often headed by the name of its town. */
const TOWN_PENALTY = 4;
/** Without an address or tax number in it, the header is probably cut off, and the name with it. */
const PARTIAL_HEADER_PENALTY = 1.5;

const MAX_MISREAD_NAME_LENGTH = 32;
const MISREADINGS = 'nn>m rn>m h>m n>m u>v 0>o 1>l l>i o>e c>e д>а я>а н>м н>и и>н'
  .split(' ')
  .map((pair) => pair.split('>') as [string, string]);

const WEB_ADDRESS_PATTERN =
  /(?:www\W{1,2}|@|\/\/)([a-z][a-z\d-]{2,})\.|\b([a-z][a-z\d-]{2,})\.(?:com?|[a-z]{2}\/)\b/i;
/** Chains host their customer surveys at the brand's name with one of these words. */
const SURVEY_AFFIX_PATTERN = /^(?:tell|talkto|inform|my)|(?:survey|listens|feedback|voice|experience)$/gi;
const TOWN_PATTERN = /\b\d{4,5} (\p{L}[\p{L} -]+)$/u;
const CAPITALIZED_WORD_PATTERN = /(?<!\p{L})\p{Lu}\p{L}{3,}/gu;
/** Brands that a receipt names as its payment provider, till maker or social network. */
const SERVICE_PATTERN =
  /visa|master|maestro|amex|american ?express|discover|paypal|bank|банк|banc|caixa|sparkasse|facebook|instagram|twitter|google|apple|mail|outlook|yahoo|toast|square|clover|payback|nalog/i;

function measurePaper(lines: ReceiptLine[]): PaperExtent {
  const amountLines = lines.filter((line) => line.isInPriceColumn && line.label.text !== '');
  if (amountLines.length < 3) return { left: -Infinity, right: Infinity };
  return {
    left: Math.min(...amountLines.map(({ lefts, label }) => lefts[label.start]!)) - lines[0]!.height,
    right: computeMedian(amountLines.map(({ rights }) => rights.at(-1)!)) + lines[0]!.height,
  };
}

function isLocalBrand({ countryCodes }: BrandMatch, { country }: ReceiptLocale): boolean {
  return countryCodes.length === 0 || countryCodes.includes(country.code);
}

/** Tries the name with each letter that OCR commonly misreads put right, one at a time. */
function findMisreadBrand(name: string, findBrand: BrandFinder): BrandMatch | undefined {
  const text = name.toLowerCase().slice(0, MAX_MISREAD_NAME_LENGTH);
  const variants = MISREADINGS.flatMap(([read, printed]) =>
    [...text.matchAll(new RegExp(read, 'g'))].map(
      ({ index }) => text.slice(0, index) + printed + text.slice(index + read.length),
    ),
  );
  const brand = variants
    .map(findBrand)
    .find((match) => match && match.quality !== 'fuzzy' && countLetters(match.name) > MIN_DISTINCTIVE_LENGTH);
  return brand ? { ...brand, quality: 'fuzzy' } : undefined;
}

function matchBrand(
  { name, score, lineIndex, spansTwoLines }: NameCandidate,
  findBrand: BrandFinder,
  locale: ReceiptLocale,
): StoreCandidate[] {
  const brand = findBrand(name) ?? (score > 0 ? findMisreadBrand(name, findBrand) : undefined);
  if (!brand || (spansTwoLines && brand.quality === 'partial')) return [];
  const [brandKey, nameKey] = [toSkeleton(brand.name), toSkeleton(name)];
  const isWeak =
    (brand.quality === 'partial' &&
      (!nameKey.includes(brandKey.slice(0, 10)) ||
        nameKey.length > MAX_NAME_TO_BRAND_RATIO * brandKey.length)) ||
    (brandKey.length < MIN_DISTINCTIVE_LENGTH && /\d|#/.test(name));
  const penalty =
    (isLocalBrand(brand, locale) ? 0 : FOREIGN_BRAND_PENALTY) + (isWeak ? WEAK_MATCH_PENALTY : 0);
  return [
    { name: brand.name, brand, doubt: 0, lineIndex, score: score + BRAND_REWARDS[brand.quality] - penalty },
  ];
}

function findDomainBrand(domain: string, findBrand: BrandFinder): BrandMatch | null {
  const name = domain.replace(SURVEY_AFFIX_PATTERN, '');
  return findBrand(domain) ?? findBrand(name) ?? findMisreadBrand(name, findBrand) ?? null;
}

/** Finds brands in a web address, on a footer line of their own, or as a word such as an own label's. */
function listMentionedBrands(
  line: ReceiptLine,
  isInFooter: boolean,
  findBrand: BrandFinder,
): StoreCandidate[] {
  const toCandidates = (brand: BrandMatch | null, score: number) =>
    brand ? [{ name: brand.name, brand, doubt: 0, lineIndex: line.index, score }] : [];
  const domain = WEB_ADDRESS_PATTERN.exec(line.text)?.slice(1).find(Boolean);
  if (domain) return toCandidates(findDomainBrand(domain, findBrand), MENTION_SCORES.webAddress);
  const lineBrand = isInFooter ? findBrand(line.text) : null;
  if (lineBrand?.quality === 'exact' && countLetters(lineBrand.name) >= MIN_DISTINCTIVE_LENGTH)
    return toCandidates(lineBrand, MENTION_SCORES.footerLine);
  return [...line.text.matchAll(CAPITALIZED_WORD_PATTERN)]
    .filter(({ index }) => !line.keywords.some(({ start, end }) => index >= start && index < end))
    .map(([word]) => findBrand(word))
    .filter(
      (brand) =>
        brand?.quality === 'exact' &&
        (brand.category === 'groceries' || (isInFooter && brand.countryCodes.length > 0)),
    )
    .flatMap((brand) =>
      toCandidates(brand, line.isInPriceColumn ? MENTION_SCORES.itemWord : MENTION_SCORES.word),
    );
}

/** Any other mention confirms a brand. A plain name must come first, or it is the remainder of a longer one. */
function countRepetitions({ name, brand, lineIndex }: StoreCandidate, lineKeys: string[]): number {
  const key = toSkeleton(name);
  const mentions = lineKeys.filter(
    (lineKey, index) => (brand ? index !== lineIndex : index > lineIndex) && lineKey.includes(key),
  );
  return key.length < MIN_DISTINCTIVE_LENGTH ? 0 : Math.min(MAX_REPETITION_COUNT, mentions.length);
}

/** A brand is checked against the index; any other name is only as good as its letters. */
function rateCandidate(
  { score, doubt, brand, lineIndex }: StoreCandidate,
  ranking: StoreCandidate[],
): number {
  // Below a strong name of its own, a brand among other words can be a landmark or a host store.
  const hasRivalAbove = ranking.some(
    (rival) =>
      rival.lineIndex < lineIndex && rival.brand?.name !== brand?.name && rival.score > score - MIN_LEAD,
  );
  if (brand?.quality === 'partial' && hasRivalAbove) return CONTESTED_CONFIDENCE;
  return Math.min(brand ? 0.97 : 0.85 - doubt / 5, 0.34 + score / 10);
}

/** Finds the store: a known brand if the receipt names one, else the line that looks most like a name. */
export function findStore(
  lines: ReceiptLine[],
  body: BodyRange,
  locale: ReceiptLocale,
  merchantIndex: MerchantIndex,
): StoreField {
  const findBrand: BrandFinder = (text) =>
    SERVICE_PATTERN.test(text)
      ? null
      : merchantIndex.findBrand(text, { countryCode: locale.country.code, language: locale.languages[0] });
  const paper = measurePaper(lines);
  const headerLines = lines
    .slice(0, body.firstIndex)
    .filter(({ text }) => countLetters(text) > 1)
    .slice(0, MAX_HEADER_LINE_COUNT);
  const otherLines = lines.filter(
    (line) =>
      !headerLines.includes(line) &&
      !line.isInPriceColumn &&
      (line.index < body.firstIndex || line.index > body.lastIndex || headerLines.length < 2),
  );
  const headerNames = listHeaderNames(headerLines, paper, computeMedian(lines.map(({ height }) => height)));
  const names = [...headerNames, ...listFooterNames(otherLines, paper)];
  const headerPenalty = headerLines.some(({ text }) => /\d\d/.test(text)) ? 0 : PARTIAL_HEADER_PENALTY;
  const towns = lines.flatMap(({ text }) => TOWN_PATTERN.exec(text)?.[1] ?? []).map(toSkeleton);
  const lineKeys = lines.map(({ text }) => toSkeleton(text));

  const candidates: StoreCandidate[] = [
    ...names.flatMap((name) => matchBrand(name, findBrand, locale)),
    ...lines
      .flatMap((line) => listMentionedBrands(line, line.index > body.lastIndex, findBrand))
      .filter(({ brand }) => isLocalBrand(brand!, locale)),
    ...names.map((candidate) => ({
      ...candidate,
      score:
        candidate.score - headerPenalty - (towns.includes(toSkeleton(candidate.name)) ? TOWN_PENALTY : 0),
    })),
  ];
  const ranking = candidates
    .map((candidate) => ({
      ...candidate,
      score: candidate.score + REPETITION_REWARD * countRepetitions(candidate, lineKeys),
    }))
    .sort((left, right) => right.score - left.score);

  const [best] = ranking;
  const headerText = headerNames
    .filter(({ score }) => score > 0)
    .map(({ name }) => name)
    .join(' ');
  if (!best || best.score < MIN_SCORE)
    return { ...UNREADABLE_FIELD, category: suggestMerchantCategory(headerText) };
  return {
    value: best.name,
    category:
      best.brand?.category ?? suggestMerchantCategory(best.name) ?? suggestMerchantCategory(headerText),
    confidence: rateCandidate(best, ranking),
  };
}
