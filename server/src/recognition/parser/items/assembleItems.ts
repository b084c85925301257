import { assignDiscounts } from './assignDiscounts';
import { assignNames } from './assignNames';
import { assignQuantities } from './assignQuantities';
import type { DraftItem } from './DraftItem';
import { removeVoids } from './removeVoids';
import type { ReceiptLayout } from '../lines/ReceiptLine';
import type { Step } from '../solver/Reading';

const MIN_NUMBERED_ITEM_COUNT = 3;

function createItem(step: Step): DraftItem {
  const isPrintedAmount = step.line.amounts
    .slice(0, 1)
    .every(({ magnitude }) => magnitude === Math.abs(step.amount));
  const pricing = isPrintedAmount ? step.line.pricing : null;
  return {
    step,
    nameLines: [],
    pricing,
    reductionSteps: [],
    subtractedDiscount: 0,
    containedSaving: pricing?.discount ?? 0,
  };
}

/** Leading numbers that run 1, 2, 3 are positions, not counts. */
function discardPositionNumbers(items: DraftItem[]): void {
  const isNumbered = items.every(
    ({ pricing }, index) => pricing?.unitPrice || Number(pricing?.quantity) === index + 1,
  );
  const countedItems = items.filter(({ pricing }) => pricing && !pricing.unitPrice);
  if (isNumbered && items.length >= MIN_NUMBERED_ITEM_COUNT && countedItems.length > 1) {
    for (const item of countedItems) item.pricing = null;
  }
}

/** Builds the items from the chosen readings, with their names, quantities and discounts. */
export function assembleItems(
  allSteps: Step[],
  layout: ReceiptLayout,
): { items: DraftItem[]; basketDiscount: number } {
  const allItems = allSteps.filter(({ role }) => role === 'item').map(createItem);
  discardPositionNumbers(allItems);
  assignNames(allItems, allSteps, layout.lines);
  const { items, steps } = removeVoids(allItems, allSteps, layout.lines);
  // A regular price per piece needs the quantity, and a quantity line at the regular price needs the saving.
  assignQuantities(items, allSteps, layout);
  const basketDiscount = assignDiscounts(items, steps, layout.lines);
  assignQuantities(
    items.filter(({ containedSaving }) => containedSaving > 0),
    allSteps,
    layout,
  );
  return { items, basketDiscount };
}
