import { getContribution, type Solution } from './solveReceipt';
import type { TextLine, TextRange } from '../lines/textLine';

export interface RepairedSolution extends Solution {
  /** The index of the line whose amount was repaired. */
  repairedLineIndex: number | null;
}

/** The pairs of digits that differ by a stroke or two in receipt fonts. */
const CONFUSABLE_PAIRS = new Set([
  '03',
  '06',
  '08',
  '09',
  '17',
  '14',
  '27',
  '35',
  '37',
  '38',
  '39',
  '56',
  '58',
  '59',
  '68',
  '89',
]);
const UNLIKE_DIGIT_FACTOR = 0.1;
/** Even a digit read with full confidence is wrong now and then. */
const BASE_ERROR_PROBABILITY = 0.002;
/** Favours a repair that gives an item the price of another line with the same name. */
const TWIN_FACTOR = 100;
const MIN_PLAUSIBILITY = 0.01;
/** How many times more plausible than any other a repair must be. */
const MIN_PLAUSIBILITY_RATIO = 4;

/** Returns the probability that the digits in `source` are a misreading of `magnitude`, or 0 if several differ. */
function measurePlausibility(
  line: TextLine,
  source: TextRange,
  printedMagnitude: number,
  magnitude: number,
): number {
  const offsets = [...line.text.slice(source.start, source.end).matchAll(/\d/g)].map(
    ({ index }) => source.start + index,
  );
  const [printed, repaired] = [printedMagnitude, magnitude].map((value) =>
    String(value).padStart(offsets.length, '0'),
  );
  if (magnitude < 0 || printed!.length !== offsets.length || repaired!.length !== offsets.length) return 0;
  const positions = [...offsets.keys()].filter((position) => printed![position] !== repaired![position]);
  if (positions.length !== 1) return 0;
  const position = positions[0]!;
  const isConfusable = CONFUSABLE_PAIRS.has([printed![position], repaired![position]].sort().join(''));
  return (
    (1 - line.confidences[offsets[position]!]! + BASE_ERROR_PROBABILITY) *
    (isConfusable ? 1 : UNLIKE_DIGIT_FACTOR)
  );
}

/** Changes one misread digit if exactly one such change is plausible and makes the receipt add up. */
export function repairDigit(solution: Solution): RepairedSolution {
  const { steps, gap, total, totalCandidate } = solution;
  const unchanged = { ...solution, repairedLineIndex: null };
  if (gap === 0 || !totalCandidate) return unchanged;

  const repairs = steps.flatMap((step) => {
    const contribution = getContribution(step);
    // A printed unit price that gives the amount confirms its digits.
    if (!step.source || contribution === 0 || (step.role === 'item' && step.line.pricing?.unitPrice))
      return [];
    const magnitude = (contribution + gap) * Math.sign(contribution);
    const hasTwin = steps.some(
      ({ line, amount }) =>
        amount === magnitude && line.label.text !== '' && line.label.text === step.line.label.text,
    );
    const repairedStep = { ...step, amount: magnitude * Math.sign(step.amount) };
    return {
      plausibility:
        measurePlausibility(step.line, step.source, Math.abs(contribution), magnitude) *
        (hasTwin ? TWIN_FACTOR : 1),
      change: {
        steps: steps.map((other) => (other === step ? repairedStep : other)),
        repairedLineIndex: step.line.index,
      } as Partial<RepairedSolution>,
    };
  });
  const { line, source, isConfirmed } = totalCandidate;
  if (source && !isConfirmed && steps.every((step) => !step.gap)) {
    repairs.push({
      plausibility: measurePlausibility(line, source, Math.abs(total), (total - gap) * Math.sign(total)),
      change: { total: total - gap, repairedLineIndex: line.index },
    });
  }

  const [best, second] = repairs.sort((left, right) => right.plausibility - left.plausibility);
  const isDetermined =
    best !== undefined &&
    best.plausibility >= MIN_PLAUSIBILITY &&
    best.plausibility >= MIN_PLAUSIBILITY_RATIO * (second?.plausibility ?? 0);
  return isDetermined ? { ...unchanged, ...best.change, gap: 0 } : unchanged;
}
