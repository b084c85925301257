import type { DraftItem } from './items/DraftItem';
import { getDigitConfidence, getTextConfidence } from './lines/textLine';
import type { RepairedSolution } from './solver/repairDigit';

const CONFIDENCES = {
  /** Independent figures of the receipt agree on the value. */
  balanced: 0.98,
  confirmed: 0.88,
  /** Well read, with nothing to check it against. */
  unchecked: 0.75,
  doubtful: 0.55,
  guessed: 0.35,
};
const MIN_CLEAR_DIGIT_CONFIDENCE = 0.95;
const MIN_CLEAR_NAME_CONFIDENCE = 0.8;
/** A solution with a higher cost rests on several unlikely readings, so its agreement may be chance. */
const MAX_NATURAL_COST = 3;

export function rateTotal({ totalCandidate, steps, gap, cost, repairedLineIndex }: RepairedSolution): number {
  if (!totalCandidate) return CONFIDENCES.guessed;
  const { line, source, isConfirmed, isContradicted, cost: evidenceCost } = totalCandidate;
  const isLabelled = line.kind === 'amountDue' || line.kind === 'total';
  if (repairedLineIndex === line.index || isContradicted) return CONFIDENCES.doubtful;
  if (gap === 0 && (isLabelled || isConfirmed || cost <= MAX_NATURAL_COST)) return CONFIDENCES.balanced;
  const followsFromSubtotal = gap !== 0 && steps.some((step) => step.gap === gap);
  if (evidenceCost < 0 && (isConfirmed || followsFromSubtotal)) return CONFIDENCES.confirmed;
  const isClear =
    source !== undefined &&
    source.cost === 0 &&
    getDigitConfidence(line, source) >= MIN_CLEAR_DIGIT_CONFIDENCE;
  return isLabelled && isClear && evidenceCost < -2 ? CONFIDENCES.unchecked : CONFIDENCES.doubtful;
}

function rateItemAmount(
  { step, pricing }: DraftItem,
  { gap, totalCandidate, repairedLineIndex }: RepairedSolution,
): number {
  if (step.line.index === repairedLineIndex) return CONFIDENCES.unchecked;
  if (gap === 0 && totalCandidate) return CONFIDENCES.balanced;
  if (pricing?.unitPrice) return CONFIDENCES.confirmed;
  // Some line of this receipt is wrong, so any sign of doubt marks the item.
  const isClear =
    step.source !== undefined &&
    step.cost < 0.3 &&
    getDigitConfidence(step.line, step.source) >= MIN_CLEAR_DIGIT_CONFIDENCE;
  return isClear ? CONFIDENCES.unchecked : CONFIDENCES.doubtful;
}

function rateItemName({ nameLines }: DraftItem): number {
  if (nameLines.length === 0) return CONFIDENCES.guessed;
  const confidence = Math.min(...nameLines.map((line) => getTextConfidence(line, line.label)));
  return confidence >= MIN_CLEAR_NAME_CONFIDENCE ? confidence : Math.min(confidence, CONFIDENCES.doubtful);
}

export function rateItem(item: DraftItem, solution: RepairedSolution): number {
  return Math.min(rateItemAmount(item, solution), rateItemName(item));
}
