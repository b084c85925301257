import { getKeywordCost } from './keywordCost';
import { getMismatchCost } from './mismatchCost';
import type { Reading, Section, SolverContext, Tally } from './Reading';
import { MIN_FIRM_STRENGTH } from '../lines/classifyLine';
import type { AmountCandidate, ReceiptLine } from '../lines/ReceiptLine';

const COSTS = {
  matchedSum: -1,
  skippedFirstSum: 1.5,
  skippedLaterSum: 0.3,
  /** Favours placing a gap at the subtotal, so that the lines below it can still be checked. */
  restartRebate: 0.5,
  unusualIncludedTax: 0.7,
  unusualAddedTax: 0.5,
  addedDespiteIncluding: 2,
  skippedRounding: 0.8,
  unsignedRounding: 0.15,
  roundingAgainstSign: 0.6,
  chargeBelowTotal: 0.5,
  skippedCharge: 1,
  unlabelledSum: 0.3,
  unlabelledRounding: 1,
  unlabelledCharge: 1.5,
  unlabelledChargeBelowTotal: 3,
};
/** No tax is a larger share of the sum than this. */
const MAX_TAX_RATE = 0.35;
/** Rounding never reaches one unit of a currency with decimals, or 100 of one without. */
const MAX_ROUNDING = 100;
const ROUND_STEP = 50;

const createIgnored = (cost: number, section?: Section): Reading => ({
  role: 'ignored',
  amount: 0,
  cost,
  section,
});

function readCheckpoint(line: ReceiptLine, amount: AmountCandidate, tally: Tally): Reading[] {
  const { magnitude } = amount;
  const section: Section = line.kind === 'subtotal' ? 'subtotal' : 'closed';
  const labelCost = getKeywordCost(line) + amount.cost;
  const checkpoint = { role: 'checkpoint', amount: magnitude, source: amount, section } as const;
  // The printed sum can be from before or after the item discounts.
  const grossSum = tally.sum + tally.savingSum;
  if (tally.itemCount > 0 && (magnitude === Math.abs(tally.sum) || magnitude === grossSum)) {
    return [{ ...checkpoint, cost: Math.min(0, labelCost + COSTS.matchedSum) }];
  }
  if (magnitude === 0) return [createIgnored(0)];

  const isFirstSum = tally.section === 'items' && tally.itemCount > 0;
  const skipCost = labelCost + (isFirstSum ? COSTS.skippedFirstSum : COSTS.skippedLaterSum);
  const restarts = [...new Set([magnitude - tally.sum, magnitude - grossSum])].map((gap) => ({
    ...checkpoint,
    gap,
    cost: labelCost + getMismatchCost(gap, magnitude) - COSTS.restartRebate,
  }));
  return [createIgnored(skipCost, tally.section === 'items' ? 'subtotal' : undefined), ...restarts];
}

function readTax(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  { country }: SolverContext,
): Reading[] {
  const labelCost = getKeywordCost(line);
  if (amount.magnitude > Math.abs(tally.sum) * MAX_TAX_RATE + 1) return [createIgnored(labelCost)];
  const isUsuallyAdded = line.kind === 'tax' && country.isTaxAdded === true && tally.section !== 'closed';
  const unusualCost = line.kind === 'tax' ? COSTS.unusualAddedTax : COSTS.addedDespiteIncluding;
  return [
    createIgnored(labelCost + (isUsuallyAdded ? COSTS.unusualIncludedTax : 0)),
    {
      role: 'addedTax',
      amount: Math.sign(tally.sum) * amount.magnitude,
      cost: labelCost + amount.cost + (isUsuallyAdded ? 0 : unusualCost),
      source: amount,
    },
  ];
}

function readRounding(line: ReceiptLine, { magnitude, isNegative }: AmountCandidate): Reading[] {
  const labelCost = getKeywordCost(line);
  if (magnitude === 0 || magnitude >= MAX_ROUNDING) return [createIgnored(labelCost)];
  return [
    createIgnored(labelCost + COSTS.skippedRounding),
    {
      role: 'charge',
      amount: magnitude,
      cost: labelCost + (isNegative ? COSTS.roundingAgainstSign : COSTS.unsignedRounding),
    },
    { role: 'charge', amount: -magnitude, cost: labelCost + (isNegative ? 0 : COSTS.unsignedRounding) },
  ];
}

function readCharge(line: ReceiptLine, amount: AmountCandidate, tally: Tally): Reading[] {
  const labelCost = getKeywordCost(line);
  const isBelowTotal = tally.section === 'closed';
  return [
    {
      role: 'charge',
      amount: amount.magnitude,
      cost: labelCost + amount.cost + (isBelowTotal ? COSTS.chargeBelowTotal : 0),
      source: amount,
    },
    createIgnored(labelCost + (isBelowTotal ? 0 : COSTS.skippedCharge)),
  ];
}

/** A line whose label is unknown or unreadable can still be a sum, or a tax, fee or rounding after one. */
function readUnknownLine(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  { country }: SolverContext,
): Reading[] {
  const { magnitude } = amount;
  const isBelowSum = tally.section !== 'items';
  const readings: Reading[] = [];
  if (magnitude === tally.sum && (isBelowSum || tally.itemCount > 1)) {
    const section = isBelowSum ? tally.section : 'subtotal';
    readings.push({
      role: 'checkpoint',
      amount: magnitude,
      cost: COSTS.unlabelledSum,
      source: amount,
      section,
    });
  }
  if (isBelowSum && !amount.isNegative && magnitude <= tally.sum * MAX_TAX_RATE) {
    const isTax = country.isTaxAdded === true || line.numbers.some((token) => token.isPercentage);
    const cost = tally.section === 'subtotal' ? COSTS.unlabelledCharge : COSTS.unlabelledChargeBelowTotal;
    readings.push({
      role: isTax ? 'addedTax' : 'charge',
      amount: magnitude,
      cost: cost + amount.cost,
      source: amount,
    });
  }
  if (isBelowSum && magnitude > 0 && magnitude < MAX_ROUNDING && (tally.sum - magnitude) % ROUND_STEP === 0) {
    readings.push({ role: 'charge', amount: -magnitude, cost: COSTS.unlabelledRounding + amount.cost });
  }
  return readings;
}

function readByKind(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  context: SolverContext,
): Reading[] {
  switch (line.kind) {
    case 'amountDue':
    case 'total':
    case 'subtotal':
      return readCheckpoint(line, amount, tally);
    case 'tax':
    case 'includedTax':
      return readTax(line, amount, tally, context);
    case 'rounding':
      return readRounding(line, amount);
    case 'charge':
      return readCharge(line, amount, tally);
    case 'payment':
    case 'change':
      return [
        createIgnored(
          getKeywordCost(line) + amount.cost,
          line.strength >= MIN_FIRM_STRENGTH ? 'closed' : undefined,
        ),
      ];
    case 'note':
      return [createIgnored(getKeywordCost(line))];
    default:
      return [];
  }
}

/** Lists the ways in which a line can be a sum, tax, charge or payment. */
export function listSummaryReadings(line: ReceiptLine, tally: Tally, context: SolverContext): Reading[] {
  const isLabelUncertain = line.strength < MIN_FIRM_STRENGTH || line.kind === 'note';
  return line.amounts.flatMap((amount) => [
    ...readByKind(line, amount, tally, context),
    ...(isLabelUncertain ? readUnknownLine(line, amount, tally, context) : []),
  ]);
}
