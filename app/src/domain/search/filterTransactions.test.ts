import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { filterTransactions } from './filterTransactions';
import { getMatchedText } from './getMatchedText';
import { groupByDay } from './groupByDay';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { splitByCategory, sumSpending } from '../ledger/spending';
import { linkTransactions } from '../matching/linkTransactions';

const lidl = buildTransaction({
  source: 'receipt',
  merchant: 'Lidl',
  amount: -440,
  receipt: buildReceipt(
    [
      { name: 'Crème fraîche', total: 100 },
      { name: 'Spülmittel', total: 300, categoryId: 'household' },
    ],
    { total: 440, addedTax: 40 },
  ),
});
const bankRow = {
  ...buildTransaction({
    source: 'statement',
    merchant: 'SUMUP *KIOSK 4412 BERLIN',
    date: '2026-02-27',
    accountId: 'checking',
  }),
  merchant: 'Kiosk',
};
const cafe = buildTransaction({
  merchant: 'Café Müller',
  note: 'With Олена',
  date: '2026-03-11',
  categoryId: 'eatingOut',
});
const ledger = buildLedger([lidl, bankRow, cafe]);

function listMerchants(filter, searchedLedger = ledger) {
  return filterTransactions(searchedLedger, filter).matches.map(({ transaction }) => transaction.merchant);
}

describe('search', () => {
  it.each([
    ['a merchant, ignoring case and accents', 'CAFE mull', ['Café Müller']],
    ['a note', 'олена', ['Café Müller']],
    ["the bank's description", 'sumup', ['Kiosk']],
    ['an item', 'creme', ['Lidl']],
    ['words in any order', 'müller café', ['Café Müller']],
    ['a merchant together with one of its items', 'lidl spul', ['Lidl']],
    ['nothing for words of two different items', 'creme spul', []],
    ['nothing for the characters of a pattern', '.*', []],
    ['everything for white space', '  ', ['Café Müller', 'Lidl', 'Kiosk']],
  ])('finds %s', (_name, searchText, expectedMerchants) => {
    expect(listMerchants({ searchText })).toEqual(expectedMerchants);
  });

  it('counts only the item that matched, with its share of the tax', () => {
    expect(filterTransactions(ledger, { searchText: 'creme' }).total.amount).toBe(110);
  });

  it('counts the whole receipt when the merchant matched', () => {
    expect(filterTransactions(ledger, { searchText: 'lidl' }).total.amount).toBe(440);
  });

  it.each([
    ['creme', 'Crème fraîche'],
    ['олена', 'With Олена'],
    ['berlin', 'SUMUP *KIOSK 4412 BERLIN'],
    ['kiosk', undefined],
  ])('explains the match of "%s" with %s', (searchText, expectedText) => {
    const [match] = filterTransactions(ledger, { searchText }).matches;
    expect(getMatchedText(match, searchText)).toBe(expectedText);
  });
});

describe('filters', () => {
  it('includes both ends of a date range', () => {
    expect(listMerchants({ startDate: '2026-02-27', endDate: '2026-03-10' })).toEqual(['Lidl', 'Kiosk']);
  });

  it('selects by account', () => {
    expect(listMerchants({ accountIds: ['checking'] })).toEqual(['Kiosk']);
  });

  it('selects every spelling of a merchant', () => {
    const spellings = buildLedger([lidl, cafe, buildTransaction({ merchant: 'LIDL 4021' })]);
    expect(listMerchants({ merchantKeys: ['lidl'] }, spellings)).toHaveLength(2);
  });

  it('finds a linked transaction under each of its sources', () => {
    const linked = buildLedger([linkTransactions(lidl, bankRow), cafe]);
    expect(listMerchants({ sources: ['statement'] }, linked)).toEqual(['Lidl']);
  });

  it('counts a receipt towards the categories of its items', () => {
    expect(filterTransactions(ledger, { categoryIds: ['household'] }).total.amount).toBe(330);
  });

  it('requires one item to match both the search and the category', () => {
    expect(listMerchants({ searchText: 'creme', categoryIds: ['household'] })).toEqual([]);
  });

  it('narrows a receipt to the named items and keeps other transactions whole', () => {
    const filter = { transactionIds: [lidl.id, cafe.id], itemNames: ['Spülmittel'] };
    expect(filterTransactions(ledger, filter).total.amount).toBe(330 + 1000);
  });

  it('gives each category the amount that reports give it', () => {
    const categoryIds = ['groceries', 'household', 'health'];
    const item = fc.record({
      total: fc.integer({ min: -500, max: 5000 }),
      categoryId: fc.constantFrom(...categoryIds),
    });
    const transaction = fc
      .tuple(fc.array(item, { maxLength: 5 }), fc.integer({ min: -20_000, max: 2000 }))
      .map(([items, amount]) => buildTransaction({ amount, receipt: buildReceipt(items) }));
    fc.assert(
      fc.property(fc.array(transaction), fc.constantFrom(...categoryIds), (transactions, categoryId) => {
        const parts = transactions.flatMap(splitByCategory).filter((part) => part.categoryId === categoryId);
        const { total } = filterTransactions(buildLedger(transactions), { categoryIds: [categoryId] });
        expect(total.amount).toBe(parts.reduce((sum, { amount }) => sum + amount, 0));
      }),
    );
  });
});

describe('totals', () => {
  const transactions = [
    buildTransaction({ amount: -1000 }),
    buildTransaction({ amount: 300 }),
    buildTransaction({ amount: 50_000, categoryId: 'income' }),
    buildTransaction({ amount: -7000, excludeReason: 'transfer' }),
    buildTransaction({ currency: 'USD' }),
    buildTransaction({ currency: 'USD', excludeReason: 'cash' }),
  ];
  const result = filterTransactions(buildLedger(transactions), {});

  it('subtracts refunds and leaves out income and excluded transactions', () => {
    expect(result.total.amount).toBe(700);
  });

  it('counts the spending that it leaves out for a pending rate', () => {
    expect(result.total).toEqual({ ...sumSpending(transactions), pendingCount: 1 });
  });

  it('sums income separately', () => {
    expect(result.incomeAmount).toBe(50_000);
  });

  it('completes the last day of a page, so its subtotal is whole', () => {
    const { matches } = filterTransactions(buildLedger([...transactions, bankRow]), {});
    expect(groupByDay(matches, 1)).toMatchObject([
      { date: '2026-03-10', total: { amount: 700, pendingCount: 1 } },
    ]);
  });
});
