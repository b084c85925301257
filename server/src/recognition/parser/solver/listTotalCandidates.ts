import { isAmountToken, toMagnitude } from '../lines/findAmounts';
import type { AmountCandidate, LineKind, ReceiptLayout, ReceiptLine } from '../lines/ReceiptLine';

export interface TotalCandidate {
  line: ReceiptLine;
  magnitude: number;
  /** The printed amount, absent when the total is the payment minus the change. */
  source?: AmountCandidate;
  /** Negative for a likely total. On the scale of `Reading.cost`. */
  cost: number;
  /** True when a payment, or the same amount on another line, confirms the digits. */
  isConfirmed: boolean;
  /** True for an unlabelled amount, which is the total only if the lines above add up to it. */
  requiresMatch: boolean;
}

const KIND_COSTS: Partial<Record<LineKind, number>> = { amountDue: -3.5, total: -3, subtotal: 0, payment: 0 };
const UNLABELLED_COST = 2;
const COMPUTED_COST = 1;
const SETTLEMENT_REWARD = 2.5;
const REPETITION_REWARD = 0.6;
const MAX_REPETITION_COUNT = 2;
const TABLE_ROW_COST = 2;
const LATER_TOTAL_COST = 2;
/** "Balance due 0.00" usually follows the payment. */
const ZERO_TOTAL_COST = 6;
const FOLLOWING_ITEM_COST = 1.5;
const MIN_STRENGTH = 0.4;

const isKind = (line: ReceiptLine, ...kinds: LineKind[]) =>
  kinds.includes(line.kind) && line.strength >= MIN_STRENGTH;
const getMagnitude = (line: ReceiptLine) => line.amounts[0]!.magnitude;

/** Returns the amounts that the payment lines settle: each payment, and their sum, minus the change. */
function listSettledAmounts(payments: ReceiptLine[], change: number): number[] {
  const amounts = payments.map(getMagnitude);
  const paymentSum = amounts.reduce((sum, amount) => sum + amount, 0);
  return [...amounts, paymentSum].map((amount) => amount - change);
}

/** Counts the item-like lines between `position` and the next summary line. */
function countFollowingItems(lines: ReceiptLine[], position: number): number {
  const followingLines = lines.slice(position + 1, position + 5);
  const summaryPosition = followingLines.findIndex((line) => line.strength >= MIN_STRENGTH);
  return followingLines
    .slice(0, summaryPosition < 0 ? undefined : summaryPosition)
    .filter(
      (line) =>
        line.isInPriceColumn &&
        (line.label.text !== '' || line.pricing?.unitPrice) &&
        line.amounts[0]!.cost === 0,
    ).length;
}

/** Lists every amount that can be the total, with the evidence that does not depend on the items. */
export function listTotalCandidates({ lines: allLines, fractionLength }: ReceiptLayout): TotalCandidate[] {
  const lines = allLines.filter((line) => line.amounts.length > 0);
  const amountsByLine = lines.map((line) =>
    line.numbers
      .filter((token) => isAmountToken(token, fractionLength))
      .map(({ value }) => toMagnitude(value, fractionLength)),
  );
  const payments = lines.filter(
    (line) => isKind(line, 'payment') && line.amounts[0]!.cost < 1 && getMagnitude(line) > 0,
  );
  const changeLine = lines.find(
    (line) => isKind(line, 'change') && line.amounts[0]!.cost < 1 && getMagnitude(line) > 0,
  );
  const change = changeLine ? getMagnitude(changeLine) : 0;

  const largestMagnitude = Math.max(...lines.filter(({ amounts }) => amounts[0]!.cost < 1).map(getMagnitude));

  function weigh(position: number, magnitude: number, baseCost: number): Omit<TotalCandidate, 'source'> {
    const line = lines[position]!;
    const isSettled = listSettledAmounts(
      payments.filter((payment) => payment !== line && line !== changeLine),
      change,
    ).includes(magnitude);
    const repetitionCount = lines.filter(
      (other, otherPosition) =>
        other !== line &&
        (otherPosition > position || other.strength >= MIN_STRENGTH) &&
        amountsByLine[otherPosition]!.includes(magnitude),
    ).length;
    const hasLargerTotalBelow = lines
      .slice(position + 1)
      .some(
        (other) =>
          isKind(other, 'amountDue', 'total') &&
          other.amounts[0]!.cost < 1 &&
          getMagnitude(other) > magnitude,
      );
    const cost =
      baseCost -
      (isSettled ? SETTLEMENT_REWARD : 0) -
      REPETITION_REWARD * Math.min(MAX_REPETITION_COUNT, repetitionCount) +
      (amountsByLine[position]!.length > 1 && fractionLength > 0 ? TABLE_ROW_COST : 0) +
      (hasLargerTotalBelow ? LATER_TOTAL_COST : 0) +
      (magnitude === 0 ? ZERO_TOTAL_COST : 0) +
      FOLLOWING_ITEM_COST * countFollowingItems(lines, position);
    const requiresMatch =
      baseCost >= UNLABELLED_COST &&
      line.strength < MIN_STRENGTH &&
      !isSettled &&
      magnitude < largestMagnitude;
    return { line, magnitude, cost, isConfirmed: isSettled || repetitionCount > 0, requiresMatch };
  }

  return lines.flatMap((line, position): TotalCandidate[] => {
    if (line === changeLine) {
      const tendered = Math.max(0, ...payments.filter(({ index }) => index < line.index).map(getMagnitude));
      return tendered > change ? [weigh(position, tendered - change, COMPUTED_COST)] : [];
    }
    const kindCost = KIND_COSTS[line.kind];
    if (kindCost === undefined && line.strength >= 0.6) return [];
    const isTendered = line.kind === 'payment' && changeLine !== undefined && changeLine.index > line.index;
    const labelCost =
      UNLABELLED_COST + ((kindCost ?? UNLABELLED_COST) - UNLABELLED_COST) * Math.sqrt(line.strength);
    return line.amounts.map((source) => ({
      ...weigh(position, source.magnitude, labelCost + source.cost + (isTendered ? SETTLEMENT_REWARD : 0)),
      source,
    }));
  });
}
