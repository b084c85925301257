import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Month } from '../../domain/calendar/calendarDates';
import { listMonths } from '../../domain/ledger/ledger';
import type { Transaction } from '../../domain/ledger/transaction';
import { createCategoryReport } from '../../domain/reports/categoryReport';
import { getMerchantReport } from '../../domain/reports/merchantReport';
import {
  createMonthReport,
  getAverageSpending,
  getLastReportMonth,
  type MonthEntry,
} from '../../domain/reports/monthReport';
import { getComparisonSummary, getMonthSummary, getMonthTotal } from '../../domain/reports/monthSummary';
import { selectCategories } from '../categories/categoriesSlice';
import { selectLedger } from '../ledger/ledgerReducer';
import type { RootState } from '../rootReducer';
import { selectCurrentMonth, selectToday } from '../runtime/runtimeSlice';

const RECENT_TRANSACTION_COUNT = 5;

const areMonthReportsEqual = (left: MonthEntry[], right: MonthEntry[]) =>
  left.every((entry, index) => shallowEqual(entry, right[index]));

export const selectMonthTotal = (state: RootState, month: Month) => getMonthTotal(selectLedger(state), month);

export const selectMonthSummary = (state: RootState, month: Month) =>
  getMonthSummary(selectLedger(state), month);

export const selectComparisonSummary = (state: RootState, month: Month) =>
  getComparisonSummary(selectLedger(state), month, selectToday(state));

export const selectCategoryReport = createSelector(
  [selectMonthSummary, selectCategories],
  createCategoryReport,
);

export const selectMerchantReport = (state: RootState, month: Month) =>
  getMerchantReport(selectLedger(state), month);

/** The 12 months that are shown with `month`. */
export const selectMonthReport = createSelector(
  [selectLedger, (state: RootState, month: Month) => getLastReportMonth(month, selectCurrentMonth(state))],
  createMonthReport,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: areMonthReportsEqual } },
);

export const selectAverageSpending = createSelector([selectLedger, selectCurrentMonth], getAverageSpending);

/** The months that hold transactions, newest first. */
export const selectLedgerMonths = createSelector([selectLedger], listMonths);

export const selectRecentTransactions = createSelector([selectLedger, selectLedgerMonths], (ledger, months) =>
  months
    .slice(0, RECENT_TRANSACTION_COUNT)
    .flatMap((month): Transaction[] => ledger[month]!.slice(0, RECENT_TRANSACTION_COUNT))
    .slice(0, RECENT_TRANSACTION_COUNT),
);
