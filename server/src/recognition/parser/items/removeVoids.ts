import { distance } from 'fastest-levenshtein';

import { type DraftItem, getItemName } from './DraftItem';
import type { ReceiptLine } from '../lines/ReceiptLine';
import type { Step } from '../solver/Reading';
import { hasKeyword } from '../vocabulary/keywordMatch';
import { toSkeleton } from '../vocabulary/skeleton';

const MAX_NAME_DIFFERENCE = 0.25;

function isSameName(left: string, right: string): boolean {
  const [leftKey, rightKey] = [toSkeleton(left), toSkeleton(right)];
  return (
    leftKey !== '' &&
    distance(leftKey, rightKey) <= MAX_NAME_DIFFERENCE * Math.max(leftKey.length, rightKey.length)
  );
}

function findVoidedItem(step: Step, items: DraftItem[], lines: ReceiptLine[]): DraftItem | undefined {
  const { line } = step;
  const lineAbove = lines[line.index - 1];
  const name = line.label.text || (lineAbove?.label.text ?? '');
  const candidates = items.filter(
    (item) => item.step.line.index < line.index && item.step.amount === Math.abs(step.amount),
  );
  const isMarked =
    hasKeyword(line.keywords, 'void') || (lineAbove?.kind === 'void' && lineAbove.amounts.length === 0);
  const namesake = candidates.findLast((item) => isSameName(getItemName(item), name));
  // Under a heading such as "Offers", the repeated name is a free item.
  const isOffer = hasKeyword([...line.keywords, ...(lineAbove?.keywords ?? [])], 'discount', 'saving');
  return isMarked ? (namesake ?? candidates.at(-1)) : isOffer ? undefined : namesake;
}

/** Removes each line that repeats an item negatively, together with that item. */
export function removeVoids(
  items: DraftItem[],
  steps: Step[],
  lines: ReceiptLine[],
): { items: DraftItem[]; steps: Step[] } {
  const removedSteps = new Set<Step>();
  for (const step of steps.filter(
    ({ role, amount }) => role === 'discount' || (role === 'item' && amount < 0),
  )) {
    const voidedItem = findVoidedItem(
      step,
      items.filter((item) => !removedSteps.has(item.step)),
      lines,
    );
    if (voidedItem) removedSteps.add(step).add(voidedItem.step);
  }
  return {
    items: items.filter(({ step }) => !removedSteps.has(step)),
    steps: steps.filter((step) => !removedSteps.has(step)),
  };
}
