import { computeSum } from '../../ocr/statistics';
import { MIN_FIRM_STRENGTH } from '../lines/classifyLine';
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
  /** True when other lines point to a different total. */
  isContradicted: boolean;
  /** True when no well-formed amount stands below it. */
  isLastAmount: boolean;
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
const CONTRADICTION_COST = 3;
const ADJUSTMENT_BELOW_COST = 1;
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
  return [...amounts, computeSum(amounts)].map((amount) => amount - change);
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

/** What the lines of a receipt say about its total, apart from the items. */
interface Evidence {
  /** The lines with an amount. */
  lines: ReceiptLine[];
  /** Every well-formed amount on each of `lines`. */
  magnitudesByLine: number[][];
  payments: ReceiptLine[];
  changeLine: ReceiptLine | undefined;
  largestMagnitude: number;
}

const isWellFormed = (line: ReceiptLine) => line.amounts[0]!.cost < 1;

function isAdjustment(line: ReceiptLine | undefined): boolean {
  return (
    line !== undefined && isKind(line, 'rounding', 'charge', 'discount', 'voucher') && getMagnitude(line) > 0
  );
}

function collectEvidence({ lines: allLines }: ReceiptLayout): Evidence {
  const lines = allLines.filter((line) => line.amounts.length > 0);
  const isPositive = (line: ReceiptLine) => isWellFormed(line) && getMagnitude(line) > 0;
  return {
    lines,
    magnitudesByLine: lines.map(({ amounts, earlierAmounts }) =>
      [amounts[0]!, ...earlierAmounts].map(({ magnitude }) => magnitude),
    ),
    payments: lines.filter((line) => isKind(line, 'payment') && isPositive(line)),
    changeLine: lines.find((line) => isKind(line, 'change') && isPositive(line)),
    largestMagnitude: Math.max(...lines.filter(isWellFormed).map(getMagnitude)),
  };
}

/** Tells whether the payment settles another amount: one printed above the change, or this one after rounding. */
function isOtherAmountPaid(
  magnitude: number,
  linesBelow: ReceiptLine[],
  settledAmounts: number[],
  changeLine?: ReceiptLine,
): boolean {
  const [nextLine] = linesBelow;
  const rounding = nextLine && isKind(nextLine, 'rounding') ? getMagnitude(nextLine) : 0;
  const amountsAboveChange = linesBelow
    .filter(({ index }) => changeLine && index < changeLine.index)
    .map(getMagnitude);
  return settledAmounts.some(
    (amount) => amountsAboveChange.includes(amount) || Math.abs(amount - magnitude) === rounding,
  );
}

function weighCandidate(
  evidence: Evidence,
  position: number,
  magnitude: number,
  labelCost: number,
): TotalCandidate {
  const { lines, magnitudesByLine, payments, changeLine } = evidence;
  const line = lines[position]!;
  const isLabelled = isKind(line, 'amountDue', 'total');
  const otherPayments = line === changeLine ? [] : payments.filter((payment) => payment !== line);
  const settledAmounts = listSettledAmounts(otherPayments, changeLine ? getMagnitude(changeLine) : 0);
  const isSettled = settledAmounts.includes(magnitude);
  const repetitionCount = lines.filter(
    (other, otherPosition) =>
      other !== line &&
      (otherPosition > position || other.strength >= MIN_STRENGTH) &&
      magnitudesByLine[otherPosition]!.includes(magnitude),
  ).length;
  const linesBelow = lines.slice(position + 1);
  const laterTotals = linesBelow
    .filter((other) => isKind(other, 'amountDue', 'total') && isWellFormed(other))
    .map(getMagnitude);
  const isContradicted =
    !isSettled &&
    (isOtherAmountPaid(magnitude, linesBelow, settledAmounts, changeLine) ||
      (!isLabelled && laterTotals.length > 0 && !laterTotals.includes(magnitude)));
  const costs = [
    labelCost,
    isSettled && -SETTLEMENT_REWARD,
    -REPETITION_REWARD * Math.min(MAX_REPETITION_COUNT, repetitionCount),
    isContradicted && CONTRADICTION_COST,
    magnitudesByLine[position]!.length > 1 && TABLE_ROW_COST,
    laterTotals.some((laterTotal) => laterTotal > magnitude) && LATER_TOTAL_COST,
    !isSettled && isAdjustment(linesBelow[0]) && ADJUSTMENT_BELOW_COST,
    magnitude === 0 && ZERO_TOTAL_COST,
    FOLLOWING_ITEM_COST * countFollowingItems(lines, position),
  ];
  return {
    line,
    magnitude,
    cost: computeSum(costs.map(Number)),
    isConfirmed: isSettled || repetitionCount > 0,
    isContradicted,
    isLastAmount: !linesBelow.some(isWellFormed),
    requiresMatch:
      labelCost >= UNLABELLED_COST &&
      line.strength < MIN_STRENGTH &&
      !isSettled &&
      magnitude < evidence.largestMagnitude,
  };
}

/** Lists every amount that can be the total, with the evidence that does not depend on the items. */
export function listTotalCandidates(layout: ReceiptLayout): TotalCandidate[] {
  const evidence = collectEvidence(layout);
  const { lines, payments, changeLine } = evidence;
  return lines.flatMap((line, position) => {
    if (line === changeLine) {
      const tendered = Math.max(0, ...payments.filter(({ index }) => index < line.index).map(getMagnitude));
      const magnitude = tendered - getMagnitude(line);
      return magnitude > 0 ? [weighCandidate(evidence, position, magnitude, COMPUTED_COST)] : [];
    }
    const kindCost = KIND_COSTS[line.kind];
    if (kindCost === undefined && line.strength >= MIN_FIRM_STRENGTH) return [];
    const isTendered = line.kind === 'payment' && changeLine !== undefined && changeLine.index > line.index;
    const labelCost =
      UNLABELLED_COST +
      ((kindCost ?? UNLABELLED_COST) - UNLABELLED_COST) * Math.sqrt(line.strength) +
      (isTendered ? SETTLEMENT_REWARD : 0);
    return line.amounts.map((source) => ({
      ...weighCandidate(evidence, position, source.magnitude, labelCost + source.cost),
      source,
    }));
  });
}
