import type { Reading, Section, Tally } from './Reading';
import { MIN_FIRM_STRENGTH } from '../lines/classifyLine';
import { isProductOf, type Multiplication } from '../lines/multiplication';
import type { ReceiptLayout, ReceiptLine } from '../lines/ReceiptLine';

/** The cost of leaving a line out of the sum while among the items. */
export interface Omission {
  cost: number;
  /** The convention under which lines like this one are left out together. */
  key?: string;
}

const OMISSION_COSTS = {
  namedAmount: 4,
  amountBelowName: 3,
  malformedAmongItems: 2,
  namedOffColumn: 1.2,
  unnamed: 1,
  unexplainedUnitPrice: 0.8,
  repetition: 0.3,
  explainedUnitPrice: 0,
  unnamedZero: -0.1,
  /** Negative, because such a number must not become an item merely to narrow a gap. */
  numberInName: -1,
};
const OMISSION_COST_LIMITS: Record<Section, number> = { items: Infinity, subtotal: 1, closed: 0.1 };
/** Above the first item, an amount can belong to the header. */
const HEADER_OMISSION_FACTOR = 0.7;
/** A line with a minus or a firm keyword has a role, so leaving it out costs at least this. */
const MARKED_LINE_COSTS = { amongItems: 2.5, elsewhere: 1 };
const MIN_OMISSION_COST = 0.3;
/** A quantity line stands at most this many lines from the amount that it explains. */
const QUANTITY_LINE_RANGE = 4;

/** Tells whether the product is the amount of the nearest line above or below. */
export function explainsNeighbour(
  { index }: ReceiptLine,
  multiplication: Multiplication,
  { lines, fractionLength }: ReceiptLayout,
): boolean {
  const isInColumn = (line: ReceiptLine) => line.isInPriceColumn;
  const above = lines.slice(Math.max(0, index - QUANTITY_LINE_RANGE), index).findLast(isInColumn);
  const below = lines.slice(index + 1, index + 1 + QUANTITY_LINE_RANGE).find(isInColumn);
  return [above, below].some(
    (line) =>
      line &&
      line.strength < MIN_FIRM_STRENGTH &&
      isProductOf(multiplication, line.amounts[0]!.magnitude, fractionLength),
  );
}

/** An unnamed amount needs a line without an amount next to it that can hold its name. */
export function hasName(line: ReceiptLine, { lines }: ReceiptLayout): boolean {
  const canHoldName = (other?: ReceiptLine) =>
    other !== undefined && !other.isInPriceColumn && !other.text.endsWith(':');
  return line.label.text !== '' || canHoldName(lines[line.index - 1]) || canHoldName(lines[line.index + 1]);
}

function isAmongItems({ index }: ReceiptLine, { lines }: ReceiptLayout): boolean {
  const isWellFormedItem = (line: ReceiptLine) =>
    line.kind === 'other' && line.isInPriceColumn && line.amounts[0]!.cost === 0;
  return (
    lines.slice(Math.max(0, index - 2), index).some(isWellFormedItem) &&
    lines.slice(index + 1, index + 3).some(({ isInPriceColumn }) => isInPriceColumn)
  );
}

/** An unnamed amount can repeat the one above it, or be that amount before the discount on the next line. */
function restatesAmountAbove({ index, amounts }: ReceiptLine, { lines }: ReceiptLayout): boolean {
  const aboveLine = lines
    .slice(Math.max(0, index - QUANTITY_LINE_RANGE), index)
    .findLast(({ isInPriceColumn }) => isInPriceColumn);
  const above = aboveLine?.amounts[0]!.magnitude;
  const below = lines[index + 1]?.kind === 'discount' ? lines[index + 1]!.amounts[0]?.magnitude : undefined;
  const { magnitude } = amounts[0]!;
  return (
    above !== undefined &&
    (below ? magnitude === above + below : magnitude === above && aboveLine!.index === index - 1)
  );
}

export function getUnitPriceOmission(
  line: ReceiptLine,
  isExplained: boolean,
  layout: ReceiptLayout,
): Omission {
  if (isExplained || restatesAmountAbove(line, layout)) return { cost: OMISSION_COSTS.explainedUnitPrice };
  // "BISCUITS 3X  2.57" is a name and its amount.
  const isNamedAmount = line.label.text !== '' && line.isInPriceColumn;
  return isNamedAmount
    ? { cost: OMISSION_COSTS.amountBelowName }
    : { cost: OMISSION_COSTS.unexplainedUnitPrice, key: 'unitPrice' };
}

/** `keywordCost` is the cost of reading the line's keywords as part of a product name. */
export function getAmountOmission(line: ReceiptLine, keywordCost: number, layout: ReceiptLayout): Omission {
  const amountCost = line.amounts[0]!.cost;
  const reduce = (cost: number) => ({ cost: Math.max(MIN_OMISSION_COST, cost - keywordCost) });
  if (amountCost > 0.5) {
    const isLikelyItem =
      line.strength < MIN_FIRM_STRENGTH && (isAmongItems(line, layout) || Boolean(line.pricing?.unitPrice));
    return reduce(isLikelyItem ? OMISSION_COSTS.malformedAmongItems : amountCost - 0.1);
  }
  if (line.label.text !== '') {
    if (line.isInPriceColumn) return reduce(OMISSION_COSTS.namedAmount - 2 * amountCost);
    const nextLine = layout.lines[line.index + 1];
    const namesNextLine = nextLine !== undefined && nextLine.isInPriceColumn && nextLine.label.text === '';
    return namesNextLine ? { cost: OMISSION_COSTS.numberInName } : reduce(OMISSION_COSTS.namedOffColumn);
  }
  if (line.amounts[0]!.magnitude === 0 && !line.pricing?.unitPrice)
    return { cost: OMISSION_COSTS.unnamedZero };
  if (restatesAmountAbove(line, layout)) return { cost: OMISSION_COSTS.repetition };
  if (!line.isInPriceColumn) return { cost: OMISSION_COSTS.unexplainedUnitPrice, key: 'unitPrice' };
  return reduce(hasName(line, layout) ? OMISSION_COSTS.amountBelowName : OMISSION_COSTS.unnamed);
}

/** Returns the reading that every line has: it is no part of the sum. */
export function readAsOmitted(
  line: ReceiptLine,
  { cost: lineCost, key }: Omission,
  { itemCount, section }: Tally,
): Reading {
  const cost = Math.min(
    lineCost * (itemCount === 0 ? HEADER_OMISSION_FACTOR : 1),
    OMISSION_COST_LIMITS[section],
  );
  const amount = line.amounts[0]!;
  const isMarked =
    ((amount.isNegative && line.isInPriceColumn) || line.strength > MIN_FIRM_STRENGTH) && amount.cost < 1;
  const markedCost =
    section === 'items' && itemCount > 0 ? MARKED_LINE_COSTS.amongItems : MARKED_LINE_COSTS.elsewhere;
  return {
    role: 'ignored',
    amount: 0,
    cost: isMarked && section !== 'closed' ? Math.max(cost, markedCost) : cost,
    convention: key === undefined ? undefined : { key, cost },
  };
}
