import { describe, expect, it } from 'vitest';

import {
  selectCategoryReport,
  selectComparisonSummary,
  selectMerchantReport,
  selectMonthReport,
} from './reportSelectors';
import { createSampleState } from '../../../../dev/sampleData/createSampleState';
import { buildTransaction } from '../../../../test/support/buildTransaction';
import { createTestStore } from '../../../../test/support/createTestStore';
import { changeLedger } from '../ledger/changeLedger';
import { selectRecurringItems } from '../recurring/recurringSelectors';
import { connectivityChanged, selectCurrentMonth } from '../runtime/runtimeSlice';

const SELECTORS = Object.entries({
  selectCategoryReport,
  selectComparisonSummary,
  selectMerchantReport,
  selectMonthReport,
  selectRecurringItems,
});

describe.each(SELECTORS)('%s', (_name, selectReport) => {
  it.each([
    ['a change outside the ledger', connectivityChanged(false)],
    ['a change in a distant month', changeLedger({ added: [buildTransaction({ date: '2020-01-01' })] })],
  ])('keeps its result after %s', async (_description, action) => {
    const { store } = await createTestStore(createSampleState());
    const getReport = () => selectReport(store.getState(), selectCurrentMonth(store.getState()));
    const report = getReport();
    store.dispatch(action);
    expect(getReport()).toBe(report);
  });
});
