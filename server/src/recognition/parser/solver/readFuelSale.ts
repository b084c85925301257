import type { Solution } from './solveReceipt';
import { toPricing } from '../lines/findPricing';
import { findFactors } from '../lines/multiplication';
import type { ReceiptLayout } from '../lines/ReceiptLine';
import { hasExactKeyword } from '../vocabulary/keywordMatch';

const MAX_LINE_DISTANCE = 4;

/**
 * A pump prints the grade, the volume and the unit price on lines of their own, and the amount only as the total.
 * The grade becomes the item if volume times unit price is that total.
 */
export function readFuelSale(solution: Solution, { lines, fractionLength }: ReceiptLayout): Solution {
  const gradeLine = lines.find(
    ({ keywords, label }) => hasExactKeyword(keywords, 'fuel') && label.text !== '',
  );
  if (solution.gap === 0 || !solution.totalCandidate || !gradeLine) return solution;

  const tokens = lines
    .slice(Math.max(0, gradeLine.index - MAX_LINE_DISTANCE), gradeLine.index + MAX_LINE_DISTANCE + 1)
    .flatMap(({ numbers }) => numbers)
    .filter((token) => token.fractionLength > 1 && token.value !== 1);
  const factors = findFactors(tokens, solution.total, fractionLength);
  if (!factors) return solution;
  const line = { ...gradeLine, amounts: [], pricing: toPricing(factors) };
  return { ...solution, gap: 0, steps: [{ role: 'item', amount: solution.total, cost: 0, line }] };
}
