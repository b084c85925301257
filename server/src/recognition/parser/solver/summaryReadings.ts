import { MIN_FIRM_STRENGTH } from '../lines/classifyLine';
import type { AmountCandidate, ReceiptLine } from '../lines/ReceiptLine';
import { getMismatchCost } from './mismatchCost';
import { getKeywordCost } from './keywordCost';
import type { Reading, Section, SolverContext, Tally } from './Reading';

const MATCH_REWARD = 1;
/** Favours placing a gap at the subtotal, so that the lines below it can still be checked. */
const RESTART_REBATE = 0.5;
/** No tax is a larger share of the sum than this. */
const MAX_TAX_RATE = 0.35;
/** Rounding never reaches one unit of a currency with decimals, or 100 of one without. */
const MAX_ROUNDING = 100;

function readCheckpoint(line: ReceiptLine, amount: AmountCandidate, tally: Tally): Reading[] {
  const section: Section = line.kind === 'subtotal' ? 'subtotal' : 'closed';
  const keywordCost = getKeywordCost(line) + amount.cost;
  const checkpoint = { role: 'checkpoint', amount: amount.magnitude, source: amount, section } as const;
  if (tally.itemCount > 0 && [Math.abs(tally.sum), tally.sum + tally.savingSum].includes(amount.magnitude)) {
    return [{ ...checkpoint, cost: Math.min(keywordCost, 1) - MATCH_REWARD }];
  }
  const isFirstSum = tally.section === 'items' && tally.itemCount > 0;
  const skipped: Reading = {
    role: 'ignored',
    amount: 0,
    cost: keywordCost + (isFirstSum ? 1.5 : 0.3),
    section: tally.section === 'items' ? 'subtotal' : tally.section,
  };
  if (amount.magnitude === 0) return [{ role: 'ignored', amount: 0, cost: 0 }];
  // The printed sum can be from before or after the item discounts.
  const gaps = new Set([amount.magnitude - tally.sum, amount.magnitude - tally.sum - tally.savingSum]);
  const restarts = [...gaps].map((gap) => ({
    ...checkpoint,
    gap,
    cost: keywordCost + getMismatchCost(gap, amount.magnitude) - RESTART_REBATE,
  }));
  return [skipped, ...restarts];
}

function readTax(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  context: SolverContext,
): Reading[] {
  const keywordCost = getKeywordCost(line);
  const isLikelyAdded =
    line.kind === 'tax' && context.country.isTaxAdded === true && tally.section !== 'closed';
  const included: Reading = { role: 'ignored', amount: 0, cost: keywordCost + (isLikelyAdded ? 0.7 : 0) };
  if (amount.magnitude > Math.abs(tally.sum) * MAX_TAX_RATE + 1) return [{ ...included, cost: keywordCost }];
  const addedCost = isLikelyAdded ? 0 : line.kind === 'tax' ? 0.5 : 2;
  const signedAmount = Math.sign(tally.sum) * amount.magnitude;
  return [
    included,
    { role: 'addedTax', amount: signedAmount, cost: keywordCost + addedCost + amount.cost, source: amount },
  ];
}

function readRounding(amount: AmountCandidate, keywordCost: number): Reading[] {
  const ignored: Reading = {
    role: 'ignored',
    amount: 0,
    cost: keywordCost + (amount.magnitude === 0 ? 0 : 0.8),
  };
  if (amount.magnitude >= MAX_ROUNDING || amount.magnitude === 0) return [{ ...ignored, cost: keywordCost }];
  return [
    ignored,
    { role: 'charge', amount: -amount.magnitude, cost: keywordCost + (amount.isNegative ? 0 : 0.2) },
    { role: 'charge', amount: amount.magnitude, cost: keywordCost + (amount.isNegative ? 0.6 : 0.1) },
  ];
}

/** A line whose label is unknown or unreadable can still be a sum, or a tax or fee after the subtotal. */
function readUnknownLine(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  context: SolverContext,
): Reading[] {
  const readings: Reading[] = [];
  if (amount.magnitude === tally.sum && (tally.itemCount > 1 || tally.section !== 'items')) {
    const section = tally.section === 'items' ? 'subtotal' : tally.section;
    readings.push({ role: 'checkpoint', amount: amount.magnitude, cost: 0.3, source: amount, section });
  }
  if (tally.section !== 'items' && !amount.isNegative && amount.magnitude <= tally.sum * MAX_TAX_RATE) {
    const isTax = context.country.isTaxAdded === true || line.numbers.some((token) => token.isPercentage);
    const cost = (tally.section === 'subtotal' ? 1.5 : 3) + amount.cost;
    readings.push({ role: isTax ? 'addedTax' : 'charge', amount: amount.magnitude, cost, source: amount });
  }
  return readings;
}

function readAmount(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  context: SolverContext,
): Reading[] {
  const keywordCost = getKeywordCost(line);
  switch (line.kind) {
    case 'amountDue':
    case 'total':
    case 'subtotal':
      return readCheckpoint(line, amount, tally);
    case 'tax':
    case 'includedTax':
      return readTax(line, amount, tally, context);
    case 'rounding':
      return readRounding(amount, keywordCost);
    case 'charge':
      return [
        {
          role: 'charge',
          amount: amount.magnitude,
          cost: keywordCost + amount.cost + (tally.section === 'closed' ? 0.5 : 0),
          source: amount,
        },
        { role: 'ignored', amount: 0, cost: keywordCost + (tally.section === 'closed' ? 0 : 1) },
      ];
    case 'payment':
    case 'change':
      return [
        {
          role: 'ignored',
          amount: 0,
          cost: keywordCost + amount.cost,
          section: line.strength >= MIN_FIRM_STRENGTH ? 'closed' : undefined,
        },
      ];
    case 'note':
      return [{ role: 'ignored', amount: 0, cost: keywordCost }];
    default:
      return [];
  }
}

/** Lists the ways in which a line can be a sum, tax, charge or payment. */
export function listSummaryReadings(line: ReceiptLine, tally: Tally, context: SolverContext): Reading[] {
  const isLabelUncertain = line.strength < MIN_FIRM_STRENGTH || line.kind === 'note';
  return line.amounts.flatMap((amount) => [
    ...readAmount(line, amount, tally, context),
    ...(isLabelUncertain ? readUnknownLine(line, amount, tally, context) : []),
  ]);
}
