import type { ReceiptLayout, ReceiptLine } from '../lines/ReceiptLine';
import type { TextRange } from '../lines/textLine';
import type { Country } from '../locale/countries';

export type Role =
  | 'item'
  /** A reduction still to be subtracted, from an item or from the basket. */
  | 'discount'
  | 'basketDiscount'
  /** A reduction that the item's printed amount contains already. */
  | 'saving'
  | 'regularPrice'
  | 'addedTax'
  | 'charge'
  /** A printed sum of the lines above. */
  | 'checkpoint'
  | 'ignored';

/** Where a line stands: among the items, after a subtotal, or after a total or payment. */
export type Section = 'items' | 'subtotal' | 'closed';

/** One plausible meaning of a line. */
export interface Reading {
  role: Role;
  /** Signed for items, taxes and charges; positive for the other roles. */
  amount: number;
  /** How unlikely the reading is, on a scale where 1 is a mild surprise and 8 is a receipt that does not add up. */
  cost: number;
  /** The printed digits of `amount`, absent when it was computed. */
  source?: TextRange;
  /** The section that the reading starts. */
  section?: Section;
  /** Lines with the same key are expected to have the same role. Only the first pays this part of `cost`. */
  convention?: { key: string; cost: number };
  /** For a checkpoint: its amount minus the running sum, which it replaces. */
  gap?: number;
}

export interface Step extends Reading {
  line: ReceiptLine;
}

/** The running figures after the readings chosen so far. */
export interface Tally {
  sum: number;
  /** All reductions so far, subtracted or contained. */
  savingSum: number;
  savingCount: number;
  itemCount: number;
  /** The latest item's amount after its discounts. */
  lastItemAmount: number;
  section: Section;
}

export interface SolverContext extends ReceiptLayout {
  country: Country;
  /** The largest amount labelled as a sum or payment, or Infinity if there is none. */
  largestSum: number;
}
