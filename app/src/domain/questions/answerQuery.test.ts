import { sumAmounts } from '@tallyroll/common/money';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { answerQuery } from './answerQuery';
import { createSampleTransactions } from '../../../../dev/sampleData/createSampleTransactions';
import { parseQuestion } from '../../../../server/src/questions/parseQuestion';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { SYSTEM_CATEGORIES } from '../ledger/category';
import { filterTransactions } from '../search/filterTransactions';

const TODAY = '2026-03-19';

function askQuestion(question, transactions, customCategories = []) {
  const categories = [...SYSTEM_CATEGORIES, ...customCategories];
  return answerQuery(question, parseQuestion(question), {
    ledger: buildLedger(transactions),
    categories,
    today: TODAY,
  });
}

function buildShoppingTrip(items, fields = {}) {
  const receipt = buildReceipt(items);
  return buildTransaction({ amount: -receipt.total, receipt, ...fields });
}

const buildCategory = (name, parentId = null) => ({
  id: name,
  name,
  icon: 'paw',
  color: 'red',
  isSystem: false,
  parentId,
});
const buildPurchases = (...amounts) => amounts.map((amount) => buildTransaction({ amount: -amount }));

describe('a sum', () => {
  it('counts only the period', () => {
    const transactions = ['2026-01-31', '2026-02-01', '2026-02-28', '2026-03-01'].map((date) =>
      buildTransaction({ date }),
    );
    expect(askQuestion('How much last month?', transactions).figure).toBe(2000);
  });

  it('leaves out income and excluded transactions', () => {
    const others = [
      buildTransaction({ categoryId: 'income', amount: 5000 }),
      buildTransaction({ excludeReason: 'transfer' }),
    ];
    expect(askQuestion('How much did I spend?', [...buildPurchases(700), ...others]).figure).toBe(700);
  });

  it('subtracts a refund', () => {
    expect(askQuestion('How much on groceries?', buildPurchases(1000, -300)).figure).toBe(700);
  });

  it('counts a receipt towards the categories of its items', () => {
    const trip = buildShoppingTrip([{ total: 800 }, { total: 200, categoryId: 'household' }]);
    expect(askQuestion('How much on household?', [trip]).figure).toBe(200);
  });

  it('reports the transactions whose rate is pending', () => {
    const transactions = [...buildPurchases(500), buildTransaction({ currency: 'PLN' })];
    expect(askQuestion('How much did I spend?', transactions)).toMatchObject({
      figure: 500,
      pendingCount: 1,
    });
  });

  it('adds up income when asked for it', () => {
    const transactions = [...buildPurchases(500), buildTransaction({ categoryId: 'income', amount: 5000 })];
    expect(askQuestion('How much did I earn?', transactions)).toMatchObject({ figure: 5000, isIncome: true });
  });

  it('refuses to add income to spending', () => {
    expect(askQuestion('Total for income and groceries', [])).toBeNull();
  });
});

describe('other aggregates', () => {
  it.each([
    ['How many purchases did I make?', 3],
    ['What is my average purchase?', 300],
    ['What was my biggest purchase?', 600],
    ['What was my smallest purchase?', 100],
  ])('"%s" ignores a refund', (question, figure) => {
    expect(askQuestion(question, buildPurchases(200, 600, 100, -50)).figure).toBe(figure);
  });

  it('counts a purchase whose rate is pending', () => {
    const answer = askQuestion('How many purchases did I make?', [buildTransaction({ currency: 'PLN' })]);
    expect(answer).toMatchObject({ figure: 1, pendingCount: 0 });
  });

  it('does not take a pending rate for the smallest purchase', () => {
    const transactions = [...buildPurchases(500), buildTransaction({ currency: 'PLN' })];
    expect(askQuestion('What was my smallest purchase?', transactions).figure).toBe(500);
  });

  it('averages per month over the finished months', () => {
    const rents = ['2026-01-01', '2026-02-01', '2026-03-01'].map((date) =>
      buildTransaction({ date, amount: -90_000 }),
    );
    expect(askQuestion('How much do I spend per month?', rents).figure).toBe(90_000);
  });

  it('keeps the period of an average that ends before the records begin', () => {
    const { filter } = askQuestion('Average per month in 2024', buildPurchases(500));
    expect(filter).toMatchObject({ startDate: '2024-01-01', endDate: '2024-12-31' });
  });

  it('averages per day over the days that have passed', () => {
    const transactions = [buildTransaction({ date: '2026-03-01', amount: -1900 })];
    expect(askQuestion('Average per day this month', transactions).figure).toBe(100);
  });
});

describe('terms', () => {
  it('counts only the matching items of a receipt', () => {
    const trip = buildShoppingTrip([
      { name: 'Кава мелена', total: 300 },
      { name: 'Кавун', total: 900 },
    ]);
    expect(askQuestion('Скільки я витратив на каву?', [trip]).figure).toBe(300);
  });

  it('counts a purchase whole when its merchant or note has the term', () => {
    const transactions = [
      buildTransaction({ merchant: 'Coffee Fellows' }),
      buildTransaction({ note: 'Coffees for two' }),
      buildTransaction(),
    ];
    expect(askQuestion('How much on coffee?', transactions).figure).toBe(2000);
  });

  it('finds nothing for a merchant that the ledger lacks', () => {
    expect(askQuestion('How much at Lidl?', buildPurchases(500)).matches).toEqual([]);
  });

  it('looks for a name among the items when it is no merchant', () => {
    const trip = buildShoppingTrip([{ name: 'Zorbix 400 g', total: 300 }, { total: 900 }]);
    expect(askQuestion('How much on Zorbix?', [trip]).figure).toBe(300);
  });

  it('matches a custom category by its inflected name', () => {
    const transactions = [buildTransaction({ categoryId: 'Собака', amount: -400 }), buildTransaction()];
    expect(askQuestion('Сколько я потратил на собаку?', transactions, [buildCategory('Собака')]).figure).toBe(
      400,
    );
  });

  it('prefers a custom category to the built-in one that shares its word', () => {
    const transactions = [
      buildTransaction({ categoryId: 'Car', amount: -400 }),
      buildTransaction({ categoryId: 'transport' }),
    ];
    expect(askQuestion('How much on my car?', transactions, [buildCategory('Car')]).figure).toBe(400);
  });

  it('includes child categories', () => {
    const transactions = [buildTransaction({ categoryId: 'Sweets' }), buildTransaction()];
    expect(
      askQuestion('How much on groceries?', transactions, [buildCategory('Sweets', 'groceries')]).figure,
    ).toBe(2000);
  });
});

describe('groups', () => {
  const transactions = [
    buildTransaction({ merchant: 'REWE Markt GmbH', amount: -300 }),
    buildTransaction({ merchant: 'Rewe', amount: -300 }),
    buildTransaction({ merchant: 'IKEA', amount: -5000 }),
  ];

  it.each([
    ['Where do I spend the most?', [5000, 600]],
    ['Where do I spend the least?', [600, 5000]],
    ['Where do I shop most often?', [2, 1]],
  ])('ranks the merchants for "%s"', (question, figures) => {
    expect(askQuestion(question, transactions).groups.map(({ figure }) => figure)).toEqual(figures);
  });

  it('gives each group a filter whose total is its amount', () => {
    const sample = createSampleTransactions(TODAY, 90);
    const ledger = buildLedger(sample);
    const subjects = fc.constantFrom(
      '',
      'on coffee',
      'on groceries and household',
      'at Lidl',
      'on bread at Aldi',
    );
    const periods = fc.constantFrom('', 'last month', 'in the last 30 days');
    fc.assert(
      fc.property(subjects, periods, fc.constantFrom('category', 'store'), (subject, period, noun) => {
        const { groups, filter } = askQuestion(`Spending ${subject} ${period} by ${noun}`, sample);
        const getTotal = (groupFilter) =>
          filterTransactions(ledger, { ...filter, ...groupFilter }).total.amount;
        expect(groups.map((group) => getTotal(group.filter))).toEqual(groups.map(({ amount }) => amount));
        expect(sumAmounts(groups.map(({ amount }) => amount))).toBe(getTotal({}));
      }),
      { numRuns: 30 },
    );
  });
});
