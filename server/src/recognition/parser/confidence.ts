import type { DraftItem } from './items/DraftItem';
import { getDigitConfidence, getTextConfidence } from './lines/textLine';
import type { Step } from './solver/Reading';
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
/** A costlier reading was chosen only because it closes a gap, which may be chance. */
const MAX_NATURAL_COST = 3;
const MAX_PLAIN_COST = 0.3;
const MAX_CLEAR_LABEL_COST = -2;

function hasClearDigits({ line, source }: Pick<Step, 'line' | 'source'>): boolean {
  return source !== undefined && getDigitConfidence(line, source) >= MIN_CLEAR_DIGIT_CONFIDENCE;
}

export function rateTotal({ totalCandidate, steps, gap, repairedLineIndex }: RepairedSolution): number {
  if (!totalCandidate) return CONFIDENCES.guessed;
  const { line, source, isConfirmed, isContradicted, isLastAmount, cost } = totalCandidate;
  if (repairedLineIndex === line.index || isContradicted) return CONFIDENCES.doubtful;
  const isLabelled = line.kind === 'amountDue' || line.kind === 'total';
  if (gap === 0 && (isLabelled || isConfirmed || isLastAmount)) return CONFIDENCES.balanced;
  const followsFromSubtotal = gap !== 0 && steps.some((step) => step.gap === gap);
  if (cost < 0 && (isConfirmed || followsFromSubtotal)) return CONFIDENCES.confirmed;
  // A card slip has no items, and prints nothing but its total.
  const isOnlyAmount = isLastAmount && steps.every(({ role }) => role === 'ignored');
  const isClear = source?.cost === 0 && hasClearDigits(totalCandidate);
  return isClear && (isOnlyAmount || (isLabelled && cost < MAX_CLEAR_LABEL_COST))
    ? CONFIDENCES.unchecked
    : CONFIDENCES.doubtful;
}

function rateItemAmount({ step, pricing, reductionSteps }: DraftItem, solution: RepairedSolution): number {
  const { gap, totalCandidate, repairedLineIndex } = solution;
  const steps = [step, ...reductionSteps];
  // No sum checks a saving that the price contains already.
  const hasDoubtfulSaving = reductionSteps.some(
    (reduction) => reduction.role === 'saving' && reduction.source && !hasClearDigits(reduction),
  );
  if (hasDoubtfulSaving || steps.some(({ cost }) => cost > MAX_NATURAL_COST)) return CONFIDENCES.doubtful;
  if (steps.some(({ line }) => line.index === repairedLineIndex)) return CONFIDENCES.unchecked;
  if (gap === 0 && totalCandidate) return CONFIDENCES.balanced;
  if (pricing?.unitPrice && reductionSteps.length === 0) return CONFIDENCES.confirmed;
  // Some line of this receipt is wrong, so any sign of doubt marks the item.
  const isClear = steps.every((itemStep) => itemStep.cost < MAX_PLAIN_COST && hasClearDigits(itemStep));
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
