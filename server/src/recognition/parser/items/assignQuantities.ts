import type { DraftItem } from './DraftItem';
import { toPricing } from '../lines/findPricing';
import { findFactors, findPrintedMultiplication, isProductOf } from '../lines/multiplication';
import type { Pricing, ReceiptLayout, ReceiptLine } from '../lines/ReceiptLine';
import type { Step } from '../solver/Reading';

const MAX_LINE_DISTANCE = 3;

/** Returns the lines beside an item that are no other item's amount, nearest first. */
function listFreeLines(
  item: DraftItem,
  direction: 1 | -1,
  lines: ReceiptLine[],
  steps: Map<number, Step>,
): ReceiptLine[] {
  const freeLines: ReceiptLine[] = [];
  for (let distance = 1; distance <= MAX_LINE_DISTANCE; distance++) {
    const line = lines[item.step.line.index + direction * distance];
    const role = line && (steps.get(line.index)?.role ?? 'ignored');
    if (!line || role === 'item' || role === 'checkpoint') break;
    if (role === 'ignored' && (line.kind === 'note' || line.strength < 0.9)) freeLines.push(line);
  }
  return freeLines;
}

/** Reads a quantity line against the item's printed amount, or against its price before a contained saving. */
function matchQuantityLine(item: DraftItem, line: ReceiptLine, fractionLength: number): Pricing | undefined {
  const amount = Math.abs(item.step.amount);
  const factors =
    findFactors(line.numbers, amount + item.containedSaving, fractionLength) ??
    findFactors(line.numbers, amount, fractionLength);
  return factors && toPricing(factors);
}

/** The item's own line can multiply to an amount that it does not print: a repaired one, or one before a saving. */
function matchOwnMultiplication(
  { step, pricing, containedSaving }: DraftItem,
  fractionLength: number,
): Pricing | undefined {
  const multiplication = findPrintedMultiplication(step.line.numbers, fractionLength);
  const isProduct =
    multiplication && isProductOf(multiplication, step.amount + containedSaving, fractionLength);
  return isProduct && !pricing?.discount ? toPricing(multiplication, containedSaving) : undefined;
}

/** Fuel receipts spread the volume and the price per litre over separate lines. */
function matchScatteredFactors(
  item: DraftItem,
  freeLines: ReceiptLine[],
  fractionLength: number,
): Pricing | undefined {
  const tokens = [...freeLines, item.step.line]
    .flatMap(({ numbers }) => numbers)
    .filter((token) => token.fractionLength > 1);
  const factors = findFactors(tokens, item.step.amount, fractionLength);
  return factors && factors.quantity.value !== 1 && factors.unitPrice.value !== 1
    ? toPricing(factors)
    : undefined;
}

/** Gives each item the quantity and unit price on a line above or below it whose product is its amount. */
export function assignQuantities(
  items: DraftItem[],
  steps: Step[],
  { lines, fractionLength }: ReceiptLayout,
): void {
  const stepByLineIndex = new Map(steps.map((step) => [step.line.index, step]));
  const findMatch = (item: DraftItem, direction: 1 | -1) =>
    listFreeLines(item, direction, lines, stepByLineIndex)
      .map((line) => ({ item, line, pricing: matchQuantityLine(item, line, fractionLength) }))
      .find(({ pricing }) => pricing);
  const unpricedItems = items.filter((item) => !item.pricing?.unitPrice);
  // A line that fits the items on both sides belongs to the side that the receipt's other lines take.
  const matches = ([1, -1] as const)
    .map((direction) => unpricedItems.flatMap((item) => findMatch(item, direction) ?? []))
    .sort((left, right) => right.length - left.length)
    .flat();

  const usedLines = new Set<ReceiptLine>();
  for (const { item, line, pricing } of matches) {
    if (usedLines.has(line) || item.pricing?.unitPrice) continue;
    usedLines.add(line);
    item.pricing = pricing!;
  }
  for (const item of items) {
    item.pricing = matchOwnMultiplication(item, fractionLength) ?? item.pricing;
    if (item.pricing?.unitPrice) continue;
    const freeLines = ([1, -1] as const).flatMap((direction) =>
      listFreeLines(item, direction, lines, stepByLineIndex),
    );
    item.pricing =
      matchScatteredFactors(
        item,
        freeLines.filter((line) => !usedLines.has(line)),
        fractionLength,
      ) ?? item.pricing;
  }
}
