import type { DateRange } from '../calendar/calendarDates';
import type { Categorization, Categorizer } from '../categorization/createCategorizer';
import type { Rule } from '../categorization/rule';
import type { Account } from '../ledger/account';
import type { Category } from '../ledger/category';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { ParsedRow } from '../statements/types';

/**
 * - `duplicate`: the row is already saved.
 * - `alreadyPosted`: the row is pending, and the posted row that settles it is already saved.
 * - `settlement`: the row is posted and replaces the saved pending row.
 * - `link`, `suggestion`: the row records the same purchase as another source, certainly or possibly.
 * - `transfer`: the saved transaction is the other side of a transfer.
 */
export type MatchKind = 'duplicate' | 'alreadyPosted' | 'settlement' | 'link' | 'suggestion' | 'transfer';

export interface RowMatch {
  kind: MatchKind;
  transaction: Transaction;
}

export const ROW_GROUPS = ['new', 'duplicate', 'transfer'] as const;
export type RowGroup = (typeof ROW_GROUPS)[number];

export interface ReviewRow {
  /** The row's index in the statement, and in the arrays of ReviewDecisions. */
  index: number;
  parsed: ParsedRow;
  dayNumber: number;
  merchant: string;
  merchantKey: string;
  categorization: Categorization;
  isRefund: boolean;
  match: RowMatch | undefined;
}

export interface ImportReview {
  accountId: string;
  /** The ledger that `rows` were matched against. */
  ledger: Ledger;
  rows: readonly ReviewRow[];
  rowsByGroup: Record<RowGroup, ReviewRow[]>;
  /** Undefined when there are no rows. */
  period: DateRange | undefined;
}

export interface ReviewContext {
  accountId: string;
  ledger: Ledger;
  accounts: readonly Account[];
  categories: readonly Category[];
  rules: readonly Rule[];
  categorizePurchase: Categorizer;
  /** Returns null while the rate of the row's currency is unknown. */
  getBaseAmount(row: ParsedRow): number | null;
}
