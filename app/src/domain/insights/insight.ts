import type { Budget } from '../budget/budget';
import type { CalendarDate } from '../calendar/calendarDates';
import type { Category } from '../ledger/category';
import type { Ledger } from '../ledger/ledger';
import type { TransactionFilter } from '../ledger/transactionFilter';
import type { RecurringItem } from '../recurring/recurringItem';

export interface InsightContext {
  ledger: Ledger;
  categories: readonly Category[];
  budget: Budget | undefined;
  recurringItems: readonly RecurringItem[];
  today: CalendarDate;
}

/** Amounts are minor units of the base currency, unless the insight names another. */
export type Insight = {
  /** Selects the transactions behind the insight. */
  filter: TransactionFilter;
} & (
  | { kind: 'categoryChange'; categoryId: string; amount: number; previousAmount: number }
  /** `excessAmount` is the spending above an even pace, and is negative below it. */
  | { kind: 'budgetPace'; usedRatio: number; elapsedRatio: number; excessAmount: number }
  | { kind: 'newSubscription'; item: RecurringItem }
  | { kind: 'dearerSubscription'; item: RecurringItem; previousAmount: number }
  | {
      kind: 'priceRise';
      itemName: string;
      merchant: string;
      currency: string;
      unitPrice: string;
      previousUnitPrice: string;
      riseRatio: number;
    }
  | { kind: 'savings'; amount: number }
);
