import { distance } from 'fastest-levenshtein';

import {
  explainsNeighbour,
  getAmountOmission,
  getUnitPriceOmission,
  hasName,
  type Omission,
} from './omissionCost';
import type { Reading, Section, SolverContext, Tally } from './Reading';
import { findPrintedMultiplication, isProductOf, multiply } from '../lines/multiplication';
import type { AmountCandidate, LineKind, ReceiptLine } from '../lines/ReceiptLine';
import { hasKeyword } from '../vocabulary/keywordMatch';

/** The cost of reading a line as an item when its label is nothing but a keyword of that kind. */
const KEYWORD_COSTS: Partial<Record<LineKind, number>> = {
  other: 0,
  depositReturn: 0,
  void: 1,
  note: 2.5,
  charge: 2.5,
  netPrice: 2,
  regularPrice: 2,
  discount: 4,
  voucher: 3,
  rounding: 3,
  payment: 5,
  change: 5,
  tax: 5,
  saving: 5,
};
const DEFAULT_KEYWORD_COST = 7;
const SECTION_COSTS: Record<Section, number> = { items: 0, subtotal: 2.5, closed: 6 };
const OFF_COLUMN_COST = 1.2;
const UNNAMED_COST = 1.2;
const UNMATCHED_QUANTITY_COST = 1;
const MATCHED_QUANTITY_COST = 3;
const COMPUTED_AMOUNT_COST = 1.2;
const SIGN_CHANGE_COST = 4.5;
/** An amount far above every printed sum is a code, unless a void or return cancels it. */
const MAX_AMOUNT_TO_SUM_RATIO = 5;
const OUTLIER_COST = 2.5;

/** Where a line prints its price twice and the two differ in one digit, either can be the misread one. */
function listRepeatedPrices({ amounts, earlierAmounts, pricing }: ReceiptLine): AmountCandidate[] {
  if (pricing?.unitPrice && pricing.discount === 0) return [];
  return earlierAmounts
    .filter(({ magnitude }) => distance(String(magnitude), String(amounts[0]!.magnitude)) === 1)
    .map((price) => ({ ...price, isNegative: amounts[0]!.isNegative, cost: COMPUTED_AMOUNT_COST }));
}

export interface ItemAnalysis {
  /** The readings as an item, before the cost of the section. */
  readings: Reading[];
  omission: Omission;
}

function readAmount(line: ReceiptLine, amount: AmountCandidate, baseCost: number): Reading[] {
  const create = (sign: number, cost: number): Reading => ({
    role: 'item',
    amount: sign * amount.magnitude,
    cost: baseCost + amount.cost + cost,
    source: amount,
    section: 'items',
    convention: amount.cost > 0 ? { key: `malformed ${amount.cost}`, cost: amount.cost } : undefined,
  });
  const isReturn = line.kind === 'depositReturn' || line.kind === 'void';
  if (isReturn) return [create(-1, 0), create(1, amount.isNegative ? SIGN_CHANGE_COST : 1.5)];
  if (!amount.isNegative) return [create(1, 0)];
  // Other negative lines are read as discounts first; a dash before an amount can also be a leader.
  return [create(-1, hasKeyword(line.keywords, 'deposit') ? -0.2 : 1), create(1, SIGN_CHANGE_COST)];
}

/** Lists the ways in which a line can be an item. They depend on the layout alone, not on the lines' roles. */
export function analyzeItemLine(line: ReceiptLine, context: SolverContext): ItemAnalysis {
  const amount = line.amounts[0]!;
  const isOutlier = line.amounts.every(
    ({ magnitude }) => magnitude > MAX_AMOUNT_TO_SUM_RATIO * context.largestSum,
  );
  const keywordCost =
    (KEYWORD_COSTS[line.kind] ?? DEFAULT_KEYWORD_COST) * line.strength ** 2 + (isOutlier ? OUTLIER_COST : 0);
  const baseCost = keywordCost + (hasName(line, context) ? 0 : UNNAMED_COST);
  const multiplication = findPrintedMultiplication(line.numbers, context.fractionLength);
  const readProduct = (cost: number): Reading[] =>
    multiplication
      ? [
          {
            role: 'item',
            amount: multiply(multiplication, context.fractionLength),
            cost: baseCost + cost,
            section: 'items',
          },
        ]
      : [];

  const isUnitPrice =
    multiplication?.unitPrice.start === amount.start || /^\s?=\s*$/.test(line.text.slice(amount.end));
  if (isUnitPrice) {
    const isExplained = multiplication !== undefined && explainsNeighbour(line, multiplication, context);
    const productCost = isExplained ? MATCHED_QUANTITY_COST : UNMATCHED_QUANTITY_COST;
    const amountCost = line.label.text !== '' && line.isInPriceColumn ? productCost - 1 : productCost + 0.2;
    return {
      readings: [...readAmount(line, amount, baseCost + amountCost), ...readProduct(productCost)],
      omission: getUnitPriceOmission(line, isExplained, context),
    };
  }

  const columnCost = line.isInPriceColumn ? 0 : OFF_COLUMN_COST * (line.label.text === '' ? 1 : 0.5);
  // A shadow or fold can hide the price column on several rows, leaving only their unit prices.
  const columnConvention =
    columnCost === OFF_COLUMN_COST ? { key: 'offColumn', cost: columnCost } : undefined;
  const disagreesWithProduct =
    multiplication && !isProductOf(multiplication, amount.magnitude, context.fractionLength);
  const readings = [
    ...line.amounts
      .flatMap((candidate) => readAmount(line, candidate, baseCost + columnCost))
      .map((reading) => ({ ...reading, convention: reading.convention ?? columnConvention })),
    ...listRepeatedPrices(line).flatMap((price) => readAmount(line, price, baseCost)),
    ...(disagreesWithProduct ? readProduct(COMPUTED_AMOUNT_COST) : []),
  ];
  return { readings, omission: getAmountOmission(line, keywordCost, context) };
}

export function listItemReadings(line: ReceiptLine, { readings }: ItemAnalysis, tally: Tally): Reading[] {
  // A card slip with its own total can stand above the items.
  const isBelowCardSlip =
    tally.itemCount === 0 &&
    tally.section === 'closed' &&
    (line.label.text.length > 3 || line.pricing?.unitPrice);
  const sectionCost = SECTION_COSTS[isBelowCardSlip ? 'subtotal' : tally.section];
  return sectionCost === 0
    ? readings
    : readings.map((reading) => ({ ...reading, cost: reading.cost + sectionCost }));
}
