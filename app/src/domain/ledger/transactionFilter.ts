import type { TransactionSource } from './transaction';
import type { DateRange } from '../calendar/calendarDates';

/** Selects transactions. Every field that is present must match. It is serialisable, for navigation. */
export interface TransactionFilter extends Partial<DateRange> {
  searchText?: string;
  /** Matched exactly, also against items. Use expandCategoryIds to include child categories. */
  categoryIds?: string[];
  accountIds?: string[];
  sources?: TransactionSource[];
  /** Results of getMerchantKey. */
  merchantKeys?: string[];
  transactionIds?: string[];
  /** Leaves out income and excluded transactions. */
  isSpendingOnly?: boolean;
  isRatePending?: boolean;
  hasSaving?: boolean;
}
