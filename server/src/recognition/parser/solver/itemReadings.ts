import { findPrintedMultiplication, isProductOf, type Multiplication, multiply } from '../lines/findPricing';
import type { AmountCandidate, LineKind, ReceiptLine } from '../lines/ReceiptLine';
import { hasKeyword } from '../vocabulary/findKeywords';
import type { Reading, Section, SolverContext, Tally } from './Reading';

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
  payment: 5,
};
const DEFAULT_KEYWORD_COST = 7;
const SECTION_COSTS: Record<Section, number> = { items: 0, subtotal: 2.5, closed: 6 };
const OFF_COLUMN_COST = 1.2;
const UNNAMED_COST = 1.2;
const UNMATCHED_QUANTITY_COST = 1;
const MATCHED_QUANTITY_COST = 3;
const COMPUTED_AMOUNT_COST = 1.2;
const SIGN_CHANGE_COST = 4.5;
/** A quantity line stands at most this many lines from the amount that it explains. */
const QUANTITY_LINE_RANGE = 4;

function listNeighbours({ index }: ReceiptLine, { lines }: SolverContext): ReceiptLine[] {
  const hasAmount = (line: ReceiptLine) => line.amounts.length > 0 && line.isInPriceColumn;
  const above = lines.slice(Math.max(0, index - QUANTITY_LINE_RANGE), index).findLast(hasAmount);
  const below = lines.slice(index + 1, index + 1 + QUANTITY_LINE_RANGE).find(hasAmount);
  return [above, below].filter((line) => line !== undefined);
}

function explainsNeighbour(
  line: ReceiptLine,
  multiplication: Multiplication,
  context: SolverContext,
): boolean {
  return listNeighbours(line, context).some(
    ({ amounts, kind }) =>
      kind === 'other' && isProductOf(multiplication, amounts[0]!.magnitude, context.fractionLength),
  );
}

/** An unnamed amount needs a line without an amount next to it that can hold its name. */
function hasName(line: ReceiptLine, { lines }: SolverContext): boolean {
  const isNameLine = (other?: ReceiptLine) => other !== undefined && !other.isInPriceColumn;
  return line.label.text !== '' || isNameLine(lines[line.index - 1]) || isNameLine(lines[line.index + 1]);
}

export interface ItemAnalysis {
  /** The readings as an item, before the cost of the section. */
  readings: Reading[];
  /** The cost of leaving the line out while among the items. */
  omissionCost: number;
  convention?: string;
}

function readAmount(line: ReceiptLine, amount: AmountCandidate, baseCost: number): Reading[] {
  const create = (sign: number, cost: number): Reading => ({
    role: 'item',
    amount: sign * amount.magnitude,
    cost: baseCost + amount.cost + cost,
    source: amount,
    section: 'items',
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
  const keywordCost = (KEYWORD_COSTS[line.kind] ?? DEFAULT_KEYWORD_COST) * line.strength ** 2;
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

  const isUnitPrice = multiplication !== undefined && multiplication.unitPrice.start === amount.start;
  if (isUnitPrice) {
    const isExplained = explainsNeighbour(line, multiplication, context);
    const cost = isExplained ? MATCHED_QUANTITY_COST : UNMATCHED_QUANTITY_COST;
    // "BISCUITS 3X  2.57" is a name and its amount.
    const isNamedAmount = line.label.text !== '' && line.isInPriceColumn;
    return {
      readings: [
        ...readAmount(line, amount, baseCost + (isNamedAmount ? cost - 1 : cost + 0.2)),
        ...readProduct(cost),
      ],
      omissionCost: isExplained ? 0 : isNamedAmount ? 3 : 0.8,
    };
  }

  const columnCost = line.isInPriceColumn ? 0 : OFF_COLUMN_COST * (line.label.text === '' ? 1 : 0.5);
  const readings = [
    ...line.amounts.flatMap((candidate) => readAmount(line, candidate, baseCost + columnCost)),
    ...(multiplication && !isProductOf(multiplication, amount.magnitude, context.fractionLength)
      ? readProduct(COMPUTED_AMOUNT_COST)
      : []),
  ];
  const isFirmItem = line.isInPriceColumn && line.label.text !== '';
  if (isFirmItem || amount.cost > 0.5)
    return { readings, omissionCost: Math.max(0.3, 4 - keywordCost - 2.2 * amount.cost) };
  if (line.label.text !== '') return { readings, omissionCost: Math.max(0.3, 1.2 - keywordCost) };
  const repeatsAmountAbove = context.lines[line.index - 1]?.amounts[0]?.magnitude === amount.magnitude;
  if (!line.isInPriceColumn) return { readings, omissionCost: 0.8, convention: 'unnamedOffColumn' };
  return { readings, omissionCost: repeatsAmountAbove ? 0.3 : hasName(line, context) ? 3 : 1 };
}

export function listItemReadings({ readings }: ItemAnalysis, tally: Tally): Reading[] {
  const sectionCost = tally.itemCount === 0 ? 0 : SECTION_COSTS[tally.section];
  return sectionCost === 0
    ? readings
    : readings.map((reading) => ({ ...reading, cost: reading.cost + sectionCost }));
}
