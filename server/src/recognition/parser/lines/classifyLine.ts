import type { Classification, LineKind } from './ReceiptLine';
import { countLetters } from './textLine';
import { hasKeyword, type KeywordMatch } from '../vocabulary/keywordMatch';
import { CURRENCY_MARK, UNIT } from '../vocabulary/units';
import type { KeywordKind } from '../vocabulary/Vocabulary';

type Rule = [kind: LineKind, ...requirements: KeywordKind[][]];

const ANY_TOTAL: KeywordKind[] = ['amountDue', 'total'];
const ANY_REDUCTION: KeywordKind[] = ['discount', 'saving'];

/** The first rule applies whose every requirement is met by one keyword of the line. */
const RULES: Rule[] = [
  ['note', ['note']],
  ['void', ['void']],
  ['savingsSummary', ['savingsSummary']],
  ['depositReturn', ['depositReturn']],
  ['subtotal', ANY_TOTAL, ['excluding'], ['tax', 'rounding', ...ANY_REDUCTION]],
  ['amountDue', ['amountDue']],
  ['subtotal', ['subtotal']],
  ['includedTax', ['tax'], ['including']],
  ['savingsSummary', ['including'], ANY_REDUCTION],
  ['savingsSummary', ['total'], [...ANY_REDUCTION, 'voucher']],
  ['rounding', ['rounding']],
  ['change', ['change']],
  ['voucher', ['voucher']],
  ['saving', ['saving']],
  ['netPrice', ['netPrice']],
  ['discount', ['discount']],
  ['regularPrice', ['regularPrice']],
  ['note', ['loyalty']],
  ['tax', ['tax']],
  ['charge', ['charge']],
  ['total', ['total']],
  ['payment', ['payment']],
  ['subtotal', ['itemCount']],
  ['total', ['refund']],
  ['note', ['metadata', 'itemDetail']],
];

/** Keywords of these kinds are common in product names, so they explain no part of a label. */
const NAME_KINDS: KeywordKind[] = ['department', 'business', 'address', 'legalForm', 'deposit', 'fuel'];
const MARK_PATTERN = new RegExp(`${CURRENCY_MARK}|(?<!\\p{L})(?:${UNIT}|\\p{L}{1,2}(?!\\p{L}))`, 'giu');
/** From this strength, a line is taken for its kind rather than for a product with a keyword in its name. */
export const MIN_FIRM_STRENGTH = 0.6;
/** Below this strength, a keyword that is itself a guess means nothing. */
const MIN_INEXACT_STRENGTH = 0.45;
const INEXACT_MATCH_WEIGHT = 0.7;
const LEADING_KEYWORD_BONUS = 0.25;

/** "Total incl. VAT" is a total, while "incl. VAT in total" and "Total VAT included" are taxes. */
function isInclusiveTotal(keywords: KeywordMatch[]): boolean {
  const findIndex = (...kinds: KeywordKind[]) =>
    keywords.findIndex((keyword) => hasKeyword([keyword], ...kinds));
  const totalIndex = findIndex('total');
  return (
    totalIndex >= 0 &&
    totalIndex < findIndex('including') &&
    findIndex('including') < findIndex('tax', 'discount', 'charge', 'rounding')
  );
}

function measureStrength(text: string, keywords: KeywordMatch[], decidingKeyword: KeywordMatch): number {
  let explainedCount = 0;
  let remainingText = text;
  for (const { start, end, kinds, isExact } of keywords) {
    if ([...kinds].every((kind) => NAME_KINDS.includes(kind))) continue;
    explainedCount += countLetters(text.slice(start, end)) * (isExact ? 1 : INEXACT_MATCH_WEIGHT);
    remainingText = remainingText.slice(0, start) + ' '.repeat(end - start) + remainingText.slice(end);
  }
  const keywordLetterCount = countLetters(text) - countLetters(remainingText);
  const share = explainedCount / (keywordLetterCount + countLetters(remainingText.replace(MARK_PATTERN, '')));
  const isLeading = decidingKeyword.isExact && countLetters(text.slice(0, decidingKeyword.start)) < 3;
  return Math.min(1, share + (isLeading ? LEADING_KEYWORD_BONUS : 0));
}

/** Tells from the keywords of a line what its amount would be. The arithmetic decides later what it is. */
export function classifyLine(text: string, keywords: KeywordMatch[]): Classification {
  const rules: Rule[] = isInclusiveTotal(keywords) ? [['total', ['total']]] : RULES;
  // A misread keyword counts only when the line has no well-read one that gives it a kind.
  for (const candidates of [
    keywords.filter((keyword) => keyword.isExact || keyword.skeleton.length > 6),
    keywords,
  ]) {
    const rule = rules.find(([, ...requirements]) =>
      requirements.every((kinds) => hasKeyword(candidates, ...kinds)),
    );
    if (!rule) continue;
    const keyword = candidates.find((candidate) => hasKeyword([candidate], ...rule[1]!))!;
    const strength = measureStrength(text, keywords, keyword);
    const isChanceMatch = !keyword.isExact && keyword.skeleton.length <= 6 && strength < MIN_INEXACT_STRENGTH;
    if (!isChanceMatch) return { kind: rule[0], strength, keyword: keyword.skeleton };
  }
  return { kind: 'other', strength: 0, keyword: '' };
}
