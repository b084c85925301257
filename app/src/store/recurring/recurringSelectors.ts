import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectDismissals } from './recurringSlice';
import { shiftDate } from '../../domain/calendar/calendarDates';
import { createSeriesDetector } from '../../domain/recurring/createSeriesDetector';
import { listRecurringItems } from '../../domain/recurring/recurringItem';
import { selectLedger } from '../ledger/ledgerReducer';
import { selectCurrentMonth, selectToday } from '../runtime/runtimeSlice';

const UPCOMING_DAY_COUNT = 7;

const selectSeries = createSelector([selectLedger, selectCurrentMonth], createSeriesDetector(), {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

/** The detected subscriptions and bills, the nearest first. */
export const selectRecurringItems = createSelector(
  [selectSeries, selectDismissals, selectToday],
  listRecurringItems,
);

export const selectUpcomingItems = createSelector([selectRecurringItems, selectToday], (items, today) => {
  const lastDate = shiftDate(today, UPCOMING_DAY_COUNT);
  return items.filter(({ nextDate }) => nextDate <= lastDate);
});
