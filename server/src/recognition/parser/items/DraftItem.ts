import type { Pricing, ReceiptLine } from '../lines/ReceiptLine';
import type { Step } from '../solver/Reading';

/** An item while its name, quantity and discounts are collected from the lines around it. */
export interface DraftItem {
  /** The reading of the line that holds the item's amount. */
  step: Step;
  nameLines: ReceiptLine[];
  pricing: Pricing | null;
  /** Discounts still to be taken off the printed amount. */
  subtractedDiscount: number;
  /** Savings that the printed amount contains already. */
  containedSaving: number;
  /** The readings of the lines that state its discounts and savings. */
  reductionSteps: Step[];
}

export function getItemName({ nameLines }: DraftItem): string {
  return nameLines.map(({ label }) => label.text).join(' ');
}

export function getItemTotal({ step, subtractedDiscount }: DraftItem): number {
  return step.amount - subtractedDiscount;
}
