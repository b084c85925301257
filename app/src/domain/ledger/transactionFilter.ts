import type { TransactionSource } from './transaction';
import type { DateRange } from '../calendar/calendarDates';

/**
 * Selects transactions. Every field that is present must match, so an empty list matches nothing.
 * It is serialisable, for navigation.
 */
export interface TransactionFilter extends Partial<DateRange> {
  /** Each word must occur in the merchant, description or note, or in the name of one item. */
  searchText?: string;
  /** Matched exactly, also against items. Use expandCategoryIds to include child categories. */
  categoryIds?: string[];
  accountIds?: string[];
  sources?: TransactionSource[];
  /** Results of getMerchantKey. */
  merchantKeys?: string[];
  transactionIds?: string[];
  /** Exact names. A receipt that has such items counts only with them; other transactions count whole. */
  itemNames?: string[];
  /** Leaves out income and excluded transactions. */
  isSpendingOnly?: boolean;
  isRatePending?: boolean;
  hasSaving?: boolean;
}
