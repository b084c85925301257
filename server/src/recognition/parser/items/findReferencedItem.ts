import { distance } from 'fastest-levenshtein';

import { type DraftItem, getItemName } from './DraftItem';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { hasKeyword } from '../vocabulary/keywordMatch';
import { splitWords } from '../vocabulary/skeleton';

const MIN_WORD_LENGTH = 3;
/** Matching letters needed before a line counts as naming a product. */
const MIN_MATCH_LENGTH = 4;
const CODE_MATCH_LENGTH = 20;
const ARTICLE_CODE_PATTERN = /\d{5,}/g;
const POSITION_REFERENCE_PATTERN = /\b(?:item|pos|position|riga|art)\W{0,3}(\d{1,3})\b(?![.,]\d| ?%)/i;

/** Tills abbreviate and truncate words, so one may be the start of the other. */
function measureWordMatch(left: string, right: string): number {
  const length = Math.min(left.length, right.length);
  const editCount = distance(left.slice(0, length), right.slice(0, length));
  return length >= MIN_WORD_LENGTH && editCount <= (length > 5 ? 1 : 0) ? length : 0;
}

function listProductWords(line: ReceiptLine): string[] {
  const keywords = line.keywords.filter((keyword) =>
    hasKeyword([keyword], 'discount', 'saving', 'voucher', 'void', 'total', 'columnHeader'),
  );
  return splitWords(line.text)
    .filter((word) => !keywords.some(({ start, end }) => word.start >= start && word.end <= end))
    .map(({ skeleton }) => skeleton);
}

function listCodes(lines: ReceiptLine[]): string[] {
  return lines
    .flatMap(({ text }) => text.match(ARTICLE_CODE_PATTERN) ?? [])
    .map((code) => code.replace(/^0+/, ''));
}

/** Returns a function that tells how strongly `lines` name an item, by shared letters or article code. 0 is not at all. */
export function createReferenceMeasure(lines: ReceiptLine[]): (item: DraftItem) => number {
  const words = lines.flatMap(listProductWords);
  const codes = listCodes(lines);
  return (item) => {
    if (
      codes.length > 0 &&
      listCodes([item.step.line, ...item.nameLines]).some((code) => codes.includes(code))
    )
      return CODE_MATCH_LENGTH;
    if (words.length === 0) return 0;
    const itemWords = splitWords(getItemName(item)).map(({ skeleton }) => skeleton);
    const matchLength = words.reduce(
      (sum, word) => sum + Math.max(0, ...itemWords.map((itemWord) => measureWordMatch(word, itemWord))),
      0,
    );
    return matchLength >= MIN_MATCH_LENGTH ? matchLength : 0;
  };
}

/** Finds the item that `lines` name by position number, code or words. Of equal matches, the last wins. */
export function findReferencedItem(
  lines: ReceiptLine[],
  items: DraftItem[],
  isEligible: (item: DraftItem) => boolean,
): DraftItem | undefined {
  const position = lines.map(({ text }) => POSITION_REFERENCE_PATTERN.exec(text)?.[1]).find(Boolean);
  const numberedItem = position === undefined ? undefined : items[Number(position) - 1];
  if (numberedItem && isEligible(numberedItem)) return numberedItem;

  const measureReference = createReferenceMeasure(lines);
  const eligibleItems = items.filter(isEligible);
  const scores = eligibleItems.map(measureReference);
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? eligibleItems[scores.lastIndexOf(bestScore)] : undefined;
}
