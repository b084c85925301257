import type { Step } from './Reading';
import type { Solution } from './solveReceipt';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { measureIndent } from '../lines/spacing';
import { countLetters, getTextConfidence } from '../lines/textLine';
import { measureKeywordShare } from '../vocabulary/keywordMatch';

const MIN_ITEM_COUNT = 3;
const MIN_NAME_LETTER_COUNT = 4;
const MIN_NAME_CONFIDENCE = 0.85;
const MAX_INDENT = 1.5;
/** A gap of more than this many times the dearest item has another cause. */
const MAX_PRICE_RATIO = 2;

function looksLikeItem(line: ReceiptLine, neighbour: ReceiptLine): boolean {
  return (
    line.kind === 'other' &&
    countLetters(line.label.text) >= MIN_NAME_LETTER_COUNT &&
    getTextConfidence(line, line.label) >= MIN_NAME_CONFIDENCE &&
    measureKeywordShare(line, 'department', 'columnHeader') < 0.5 &&
    Math.abs(measureIndent(line, neighbour)) < MAX_INDENT
  );
}

/**
 * On a receipt with one row per item, gives the gap to the only printed name that has no readable amount.
 * With no such name or with several, the gap stays.
 */
export function fillMissingAmount<AnySolution extends Solution>(
  solution: AnySolution,
  lines: ReceiptLine[],
): AnySolution {
  const { steps, gap, totalCandidate } = solution;
  const items = steps.filter(({ role }) => role === 'item');
  const isRowPerItem = items.length >= MIN_ITEM_COUNT && items.every(({ line }) => line.label.text !== '');
  if (
    !totalCandidate ||
    !isRowPerItem ||
    gap <= 0 ||
    gap > MAX_PRICE_RATIO * Math.max(...items.map(({ amount }) => amount))
  )
    return solution;

  const usedLines = new Set(steps.filter(({ role }) => role !== 'ignored').map(({ line }) => line));
  const candidates = lines
    .slice(items[0]!.line.index, items.at(-1)!.line.index + 2)
    .filter((line) => !usedLines.has(line) && line !== totalCandidate.line)
    .filter((line) => looksLikeItem(line, items.findLast((item) => item.line.index < line.index)!.line));
  if (candidates.length !== 1) return solution;

  const line = candidates[0]!;
  const filledStep: Step = { role: 'item', amount: gap, cost: 0, line };
  const filledSteps = [...steps.filter((step) => step.line !== line), filledStep].sort(
    (left, right) => left.line.index - right.line.index,
  );
  // The gap stays recorded, since no printed figure confirms the new amount.
  return { ...solution, steps: filledSteps };
}
