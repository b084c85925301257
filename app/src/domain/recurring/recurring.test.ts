import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSeriesDetector } from './createSeriesDetector';
import { MAX_REMINDER_COUNT, planReminders } from './planReminders';
import { type Dismissal, listRecurringItems, sumMonthlyCost } from './recurringItem';
import { createSampleTransactions } from '../../../../dev/sampleData/createSampleTransactions';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { getMonth, shiftDate } from '../calendar/calendarDates';
import { applyLedgerChange } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import { cleanMerchantName } from '../merchants/cleanMerchantName';

const TODAY = '2026-03-19';
const MONTHLY_DATES = ['2026-01-05', '2026-02-05', '2026-03-05'];

const buildCharges = (dates: string[], fields: Partial<Transaction> = {}) =>
  dates.map((date) => buildTransaction({ merchant: 'Streamly', date, ...fields }));

/** Returns charges on the 5th of consecutive months, the last in March 2026. */
const buildMonthlyCharges = (amounts: number[], fields: Partial<Transaction> = {}) =>
  ['2025-09-05', '2025-10-05', '2025-11-05', '2025-12-05', ...MONTHLY_DATES]
    .slice(-amounts.length)
    .flatMap((date, index) => buildCharges([date], { amount: -amounts[index]!, ...fields }));

const listDates = (count: number, gapDays: number) =>
  Array.from({ length: count }, (_, index) => shiftDate(TODAY, -index * gapDays));

function detectItems(transactions: Transaction[], today = TODAY, dismissals: Dismissal[] = []) {
  return listRecurringItems(
    createSeriesDetector()(buildLedger(transactions), getMonth(today)),
    dismissals,
    today,
  );
}

describe('detection', () => {
  it.each([
    [5, 'weekly'],
    [9, 'weekly'],
    [26, 'monthly'],
    [34, 'monthly'],
    [355, 'yearly'],
    [375, 'yearly'],
  ])('finds three charges %i days apart as %s', (gapDays, period) =>
    expect(detectItems(buildCharges(listDates(3, gapDays)))).toMatchObject([{ period }]),
  );

  it.each([4, 10, 14, 25, 35, 60, 354, 376])('ignores charges %i days apart', (gapDays) => {
    expect(detectItems(buildCharges(listDates(3, gapDays)))).toEqual([]);
  });

  it('ignores two charges', () => {
    expect(detectItems(buildMonthlyCharges([1000, 1000]))).toEqual([]);
  });

  it('accepts amounts within 10%', () => {
    expect(detectItems(buildMonthlyCharges([900, 1000, 1100]))).toHaveLength(1);
  });

  it('ignores amounts that differ by more than 10%', () => {
    expect(detectItems(buildMonthlyCharges([1000, 1000, 1200]))).toEqual([]);
  });

  it.each([
    { excludeReason: 'transfer' as const },
    { categoryId: 'income', amount: 1000 },
    { amount: 1000 },
    { merchant: '' },
  ])('ignores transactions with %o', (fields) =>
    expect(detectItems(buildCharges(MONTHLY_DATES, fields))).toEqual([]),
  );

  it('does not combine currencies', () => {
    const charges = [
      ...buildCharges(MONTHLY_DATES.slice(1)),
      ...buildCharges([MONTHLY_DATES[0]!], { currency: 'USD' }),
    ];
    expect(detectItems(charges)).toEqual([]);
  });

  it.each([
    ['SPOTIFY P2A81C44F0 STOCKHOLM SE', 'PAYPAL *SPOTIFY 35314369001', 'Spotify AB'],
    ['NETFLIX.COM 866-579-7172 CA', 'Netflix International B.V.', 'CARD PAYMENT TO NETFLIX.COM'],
  ])('follows a merchant across the descriptions %s, %s and %s', (...descriptions) => {
    const charges = descriptions.map((description, index) =>
      buildTransaction({ merchant: cleanMerchantName(description), date: MONTHLY_DATES[index]! }),
    );
    expect(detectItems(charges)).toHaveLength(1);
  });

  it('finds a varying bill beside another merchant with the same leading word', () => {
    const tickets = buildCharges(listDates(40, 2), { merchant: 'Deutsche Bahn', amount: -4100 });
    const bills = buildMonthlyCharges([4000, 4150, 3990], { merchant: 'Deutsche Telekom' });
    expect(detectItems([...tickets, ...bills])).toMatchObject([{ merchant: 'Deutsche Telekom' }]);
  });

  it('finds two subscriptions at one merchant', () => {
    const storage = buildCharges(['2025-12-20', '2026-01-20', '2026-02-20'], { amount: -299 });
    expect(detectItems([...storage, ...buildCharges(MONTHLY_DATES)])).toMatchObject([
      { amount: 299 },
      { amount: 1000 },
    ]);
  });

  it('finds a membership fee among other purchases', () => {
    const orders = listDates(14, 6).map((date, index) =>
      buildTransaction({ merchant: 'Streamly', date, amount: -Math.round(700 * 1.3 ** index) }),
    );
    expect(detectItems([...orders, ...buildMonthlyCharges([899, 899, 899])])).toMatchObject([
      { amount: 899 },
    ]);
  });

  it.each([1, 2])('does not take shopping every %i days for a subscription', (gapDays) => {
    const visits = listDates(60, gapDays).map((date, index) =>
      buildTransaction({ date, amount: -300 * (1 + (index % 7)) }),
    );
    expect(detectItems(visits)).toEqual([]);
  });

  it('finds only the bills in years of everyday spending', () => {
    const merchants = detectItems(createSampleTransactions(TODAY, 1200)).map(({ merchant }) => merchant);
    expect(merchants).toEqual(['Spotify', 'Urban Gym', 'Netflix', 'Vattenfall']);
  });

  it('continues after one missed period', () => {
    const charges = buildCharges(['2025-11-05', '2025-12-05', '2026-01-05', '2026-03-05']);
    expect(detectItems(charges)).toMatchObject([{ lastSeen: '2026-03-05' }]);
  });

  it('gives the same result after changes as on a first run', () => {
    const charges = [
      ...buildMonthlyCharges(Array(7).fill(1000)),
      ...buildCharges(listDates(8, 7), { merchant: 'Veg Box' }),
    ];
    fc.assert(
      fc.property(fc.array(fc.subarray(charges), { minLength: 2, maxLength: 4 }), (versions) => {
        const detectSeries = createSeriesDetector();
        let ledger = buildLedger([]);
        let previousVersion: Transaction[] = [];
        for (const version of versions) {
          const removedIds = previousVersion
            .filter((charge) => !version.includes(charge))
            .map(({ id }) => id);
          ledger = applyLedgerChange(ledger, {
            removedIds,
            added: version.filter((charge) => !previousVersion.includes(charge)),
          });
          previousVersion = version;
          expect(listRecurringItems(detectSeries(ledger, '2026-03'), [], TODAY)).toEqual(
            detectItems(version),
          );
        }
      }),
    );
  });
});

describe('a price change', () => {
  it.each([[[1000, 1000, 1000, 1050]], [[1000, 1000, 1000, 1300]], [[1000, 1000, 1000, 1300, 1300]]])(
    'is shown as a rise after the charges %j',
    (amounts) => {
      expect(detectItems(buildMonthlyCharges(amounts))).toMatchObject([
        { amount: amounts.at(-1), previousAmount: 1000 },
      ]);
    },
  );

  it('leaves one item without a rise after three charges at the new price', () => {
    const charges = buildMonthlyCharges([1000, 1000, 1000, 1300, 1300, 1300]);
    expect(detectItems(charges)).toMatchObject([{ amount: 1300, previousAmount: undefined }]);
  });

  it('is not shown for a bill that always varies', () => {
    expect(detectItems(buildMonthlyCharges([990, 1010, 1040]))).toMatchObject([
      { previousAmount: undefined },
    ]);
  });
});

describe('the next date', () => {
  it.each([
    [['2025-11-30', '2025-12-31', '2026-01-31'], '2026-02-28'],
    [['2025-12-31', '2026-01-31', '2026-02-28'], '2026-03-31'],
    [['2025-12-30', '2026-01-30', '2026-02-28'], '2026-03-30'],
    [['2025-12-28', '2026-01-28', '2026-02-28'], '2026-03-28'],
    [['2022-02-28', '2023-02-28', '2024-02-29'], '2025-02-28'],
    [['2026-03-02', '2026-03-09', '2026-03-16'], '2026-03-23'],
  ])('after %j is %s', (dates, nextDate) => {
    expect(detectItems(buildCharges(dates), dates.at(-1))).toMatchObject([{ nextDate }]);
  });

  it('moves on by a period when a charge is missed', () => {
    expect(detectItems(buildCharges(MONTHLY_DATES), '2026-04-06')).toMatchObject([
      { nextDate: '2026-05-05' },
    ]);
  });
});

describe('an item', () => {
  it('lapses after two missed periods', () => {
    const countItems = (today: string) => detectItems(buildCharges(MONTHLY_DATES), today).length;
    expect([countItems('2026-05-09'), countItems('2026-05-10')]).toEqual([1, 0]);
  });

  it('stays dismissed when a dearer charge arrives', () => {
    const charges = buildCharges(MONTHLY_DATES);
    const laterCharges = [...charges, ...buildCharges(['2026-04-05'], { amount: -1300 })];
    expect(detectItems(laterCharges, '2026-04-06', detectItems(charges))).toEqual([]);
  });
});

describe('sumMonthlyCost', () => {
  it('averages weekly and yearly items and counts those without a rate', () => {
    const items = detectItems([
      ...buildCharges(listDates(3, 7), { merchant: 'Veg Box', amount: -1200 }),
      ...buildCharges(listDates(3, 365), { merchant: 'Insurer', amount: -12_000 }),
      ...buildCharges(MONTHLY_DATES, { currency: 'USD' }),
    ]);
    expect(sumMonthlyCost(items)).toEqual({ amount: 5200 + 1000, pendingCount: 1 });
  });
});

describe('planReminders', () => {
  const [item] = detectItems(buildCharges(MONTHLY_DATES));

  it('reminds in the morning two days before each of the next two charges', () => {
    const dates = planReminders([item!], new Date(2026, 2, 19)).map(({ remindAt }) => remindAt);
    expect(dates).toEqual([new Date(2026, 3, 3, 9), new Date(2026, 4, 3, 9)]);
  });

  it('leaves out a reminder whose time has passed', () => {
    expect(planReminders([item!], new Date(2026, 3, 3, 10))).toMatchObject([{ dueDate: '2026-05-05' }]);
  });

  it('keeps only the nearest reminders', () => {
    const reminders = planReminders(Array(70).fill(item), new Date(2026, 2, 19));
    expect(reminders.map(({ dueDate }) => dueDate)).toEqual(Array(MAX_REMINDER_COUNT).fill('2026-04-05'));
  });
});
