import { sumAmounts } from '@tallyroll/common/money';

import { type DraftItem, getItemTotal } from './DraftItem';
import { createReferenceMeasure, findReferencedItem } from './findReferencedItem';
import { matchesPercentage } from '../lines/multiplication';
import type { ReceiptLine } from '../lines/ReceiptLine';
import { hasGapAbove, measureIndent } from '../lines/spacing';
import type { Step } from '../solver/Reading';

/** Where a reduction stands relative to the items. */
interface Placement {
  step: Step;
  itemsAbove: DraftItem[];
  /** A subtotal or total stands between the last item and the reduction. */
  isAfterSum: boolean;
  isAfterLastItem: boolean;
  /** The reduction's line, with the unassigned line above it that may name its product. */
  referenceLines: ReceiptLine[];
}

/** A deposit follows its drink, so a discount below both belongs to the drink. */
const MAX_LOOKBACK_ITEM_COUNT = 3;
const ROUND_AMOUNT_STEP = 50;

const isPercentageOf = ({ line, amount }: Step, base: number) => matchesPercentage(line, amount, base);

function isBasketDiscount(
  { step, itemsAbove, isAfterSum, isAfterLastItem }: Placement,
  hasItemDiscounts: boolean,
  lines: ReceiptLine[],
): boolean {
  const lastItem = itemsAbove.at(-1)!;
  if (isAfterSum || step.line.kind === 'savingsSummary') return true;
  if (!isAfterLastItem) return false;
  if (isPercentageOf(step, getItemTotal(lastItem))) return false;
  if (isPercentageOf(step, sumAmounts(itemsAbove.map(getItemTotal)))) return true;
  if (step.amount > getItemTotal(lastItem) || hasGapAbove(lines, step.line.index)) return true;
  const isIndented =
    lastItem.nameLines[0] !== undefined && measureIndent(step.line, lastItem.nameLines[0]) > 0.8;
  return step.line.kind === 'voucher' && !isIndented && !hasItemDiscounts;
}

/** Returns the item that a discount reduces, or undefined for a discount on the basket. */
function findDiscountedItem(
  placement: Placement,
  hasItemDiscounts: boolean,
  lines: ReceiptLine[],
): DraftItem | undefined {
  const { step, itemsAbove, referenceLines } = placement;
  const canAbsorb = (item: DraftItem) => getItemTotal(item) >= step.amount;
  const lastItem = itemsAbove.at(-1)!;
  const isDirectlyBelow = !placement.isAfterLastItem && canAbsorb(lastItem);
  if (
    isDirectlyBelow &&
    (createReferenceMeasure(referenceLines)(lastItem) > 0 || isPercentageOf(step, lastItem.step.amount))
  )
    return lastItem;

  const referencedItem = findReferencedItem(referenceLines, itemsAbove, canAbsorb);
  if (referencedItem) return referencedItem;
  // An uneven amount that equals an item's price makes that item free.
  const freeItem =
    step.amount % ROUND_AMOUNT_STEP === 0 || isDirectlyBelow
      ? undefined
      : itemsAbove.findLast((item) => getItemTotal(item) === step.amount);
  if (freeItem && itemsAbove.length > 1) return freeItem;
  if (isBasketDiscount(placement, hasItemDiscounts, lines)) return undefined;
  const nearItems = itemsAbove.slice(-MAX_LOOKBACK_ITEM_COUNT).filter(canAbsorb);
  return nearItems.findLast((item) => isPercentageOf(step, item.step.amount)) ?? nearItems.at(-1);
}

/** Below the last item, a saving can be that item's or the sum of all savings. */
function isSavingsSummary(
  { step, itemsAbove, isAfterLastItem }: Placement,
  hasItemSavings: boolean,
): boolean {
  if (!isAfterLastItem || itemsAbove.length === 1) return false;
  const { line, amount } = step;
  const item = itemsAbove.at(-1)!;
  const earlierSavings = sumAmounts(
    itemsAbove.map((other) => other.containedSaving + other.subtractedDiscount),
  );
  if (hasItemSavings || isPercentageOf(step, item.step.amount + amount)) return false;
  if (amount === earlierSavings) return true;
  const isIndented = line.lefts[0]! > item.step.line.lefts[0]! + line.height / 2;
  return (
    (earlierSavings > 0 && amount > earlierSavings && item.reductionSteps.length > 0) ||
    (line.kind !== 'saving' && !isIndented)
  );
}

function recordSaving(placement: Placement, hasItemSavings: boolean): void {
  const { step, itemsAbove } = placement;
  const item = itemsAbove.at(-1)!;
  // A saving line can repeat what the item's columns or its discount line state.
  if (
    isSavingsSummary(placement, hasItemSavings) ||
    [item.pricing?.discount, item.subtractedDiscount].includes(step.amount)
  )
    return;
  item.containedSaving += step.amount;
  item.reductionSteps.push(step);
}

/** A regular price stands below its item, per piece or for the whole quantity. */
function recordRegularPrice({ step, itemsAbove }: Placement): void {
  const item = itemsAbove.at(-1);
  if (!item || item.containedSaving > 0 || item.subtractedDiscount > 0) return;
  const regularAmount =
    step.amount > item.step.amount
      ? step.amount
      : Math.round(step.amount * Number(item.pricing?.quantity ?? 1));
  item.containedSaving = Math.max(0, regularAmount - item.step.amount);
}

function listPlacements(items: DraftItem[], steps: Step[], lines: ReceiptLine[]): Placement[] {
  const assignedLines = new Set([
    ...steps.map(({ line }) => line),
    ...items.flatMap(({ nameLines }) => nameLines),
  ]);
  return steps
    .filter(({ role }) => role === 'discount' || role === 'saving' || role === 'regularPrice')
    .map((step) => {
      const itemsAbove = items.filter((item) => item.step.line.index < step.line.index);
      const lastItemIndex = itemsAbove.at(-1)?.step.line.index ?? 0;
      const lineAbove = lines[step.line.index - 1];
      return {
        step,
        itemsAbove,
        isAfterSum: steps.some(
          ({ section, line }) =>
            section && section !== 'items' && line.index > lastItemIndex && line.index < step.line.index,
        ),
        isAfterLastItem: itemsAbove.length === items.length,
        referenceLines: lineAbove && !assignedLines.has(lineAbove) ? [lineAbove, step.line] : [step.line],
      };
    });
}

/** Gives each discount and saving to its item. Returns the sum of the discounts on the whole basket. */
export function assignDiscounts(items: DraftItem[], steps: Step[], lines: ReceiptLine[]): number {
  const placements = listPlacements(items, steps, lines);
  const hasItemReductions = ({ step }: Placement) =>
    placements.some((other) => !other.isAfterLastItem && other.step.line.keyword === step.line.keyword);
  let basketDiscount = sumAmounts(
    steps.filter(({ role }) => role === 'basketDiscount').map(({ amount }) => amount),
  );

  for (const placement of placements.filter(({ step }) => step.role !== 'regularPrice')) {
    const { step, itemsAbove } = placement;
    if (step.role === 'saving') {
      if (itemsAbove.length > 0) recordSaving(placement, hasItemReductions(placement));
      continue;
    }
    const item =
      itemsAbove.length > 0 ? findDiscountedItem(placement, hasItemReductions(placement), lines) : undefined;
    if (item) {
      item.subtractedDiscount += step.amount;
      item.reductionSteps.push(step);
    } else {
      basketDiscount += step.amount;
    }
  }
  placements
    .filter(({ step, isAfterSum }) => step.role === 'regularPrice' && !isAfterSum)
    .forEach(recordRegularPrice);
  return basketDiscount;
}
