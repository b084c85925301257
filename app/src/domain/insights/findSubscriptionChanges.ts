import type { Insight, InsightContext } from './insight';
import { shiftDate } from '../calendar/calendarDates';
import { findTransaction, type Ledger } from '../ledger/ledger';
import type { RecurringItem } from '../recurring/recurringItem';
import { PERIOD_LENGTHS } from '../recurring/recurringPeriods';

const RECENT_DAY_COUNT = 31;
/** A series is detected at its third charge. */
const NEW_CHARGE_COUNT = 3;

/** True when the account's records reach back far enough to show an earlier charge, had there been one. */
function isNew({ transactionIds, period }: RecurringItem, ledger: Ledger): boolean {
  if (transactionIds.length !== NEW_CHARGE_COUNT) return false;
  const firstCharge = findTransaction(ledger, transactionIds.at(-1)!)!;
  const earlierDate = shiftDate(firstCharge.date, -PERIOD_LENGTHS[period].dayCount);
  return Object.values(ledger).some((transactions) =>
    transactions.some(({ accountId, date }) => accountId === firstCharge.accountId && date < earlierDate),
  );
}

export function findSubscriptionChanges({ ledger, recurringItems, today }: InsightContext): Insight[] {
  const earliestDate = shiftDate(today, -RECENT_DAY_COUNT);
  return recurringItems
    .filter(({ lastSeen }) => lastSeen >= earliestDate)
    .flatMap((item): Insight[] => {
      const { previousAmount, transactionIds } = item;
      const filter = { transactionIds };
      if (previousAmount !== undefined) return [{ kind: 'dearerSubscription', item, previousAmount, filter }];
      return isNew(item, ledger) ? [{ kind: 'newSubscription', item, filter }] : [];
    });
}
