import type { ReceiptLine } from '../lines/ReceiptLine';

const MAX_KEYWORD_COST = 4.5;

/** Returns the cost of taking a line for its kind, which grows with the words that the keywords leave unexplained. */
export function getKeywordCost({ strength }: ReceiptLine): number {
  return MAX_KEYWORD_COST * (1 - strength) ** 1.7;
}
