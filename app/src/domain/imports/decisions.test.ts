import { describe, expect, it } from 'vitest';

import {
  addOnlineCategories,
  chooseCategory,
  createDecisions,
  findMerchantRows,
  getRowCategoryId,
  listRecategorizations,
  setOutcome,
  setTicks,
} from './decisions';
import { listRowsToSend } from './onlineCategorization';
import { summarizeReview } from './summarizeReview';
import { createReview } from '../../../../test/imports/importRows';
import { buildLedger, buildTransaction } from '../../../../test/support/buildTransaction';
import { runSynchronously } from '../runInChunks';

const ATM_ROW = { description: 'ATM', amount: -5000, isCashWithdrawal: true };
const HEALTH_CHOICE = { categoryId: 'health', isCorrection: true };

describe('summarizeReview', () => {
  const review = createReview(
    [
      {},
      ATM_ROW,
      { amount: -250 },
      { amount: -700, currency: 'USD' },
      { description: 'Lindwerk', amount: 9000 },
    ],
    buildLedger([buildTransaction({ source: 'receipt' })]),
  );

  it('counts ticks apart from exclusions and links', () => {
    expect(summarizeReview(review, createDecisions(review))).toMatchObject({
      addedCount: 3,
      excludedCount: 1,
      linkedCount: 1,
    });
  });

  it('sums spending and income in each currency', () => {
    expect(summarizeReview(review, createDecisions(review)).totals).toEqual([
      { currency: 'EUR', spending: 250, income: 9000 },
      { currency: 'USD', spending: 700, income: 0 },
    ]);
  });

  it('returns each row to its own outcome when a group is unticked', () => {
    const tickedDecisions = setTicks(createDecisions(review), review.rows, true);
    expect(setTicks(tickedDecisions, review.rows, false).outcomes).toEqual([
      'merge',
      'exclude',
      'skip',
      'skip',
      'skip',
    ]);
  });
});

describe('recategorising', () => {
  const review = createReview([
    { description: 'ZORBLAX 1001' },
    { description: 'ZORBLAX 2002' },
    { description: 'ZORBLAX', amount: 200_000 },
    { description: 'LIDL' },
  ]);
  const [firstRow, secondRow, , groceryRow] = review.rows;
  const decisions = createDecisions(review);

  it("offers the merchant's other purchases, and not its payments", () => {
    expect(findMerchantRows(review, decisions, firstRow, 'health')).toEqual([secondRow]);
  });

  it('does not offer a row that the user categorised', () => {
    expect(
      findMerchantRows(review, chooseCategory(decisions, [secondRow], HEALTH_CHOICE), firstRow, 'travel'),
    ).toEqual([]);
  });

  it('counts a choice that other rows followed as one correction', () => {
    const chosenDecisions = chooseCategory(decisions, [firstRow], HEALTH_CHOICE);
    const followedDecisions = chooseCategory(chosenDecisions, [secondRow], {
      categoryId: 'health',
      isCorrection: false,
    });
    expect(listRecategorizations(review, followedDecisions)).toEqual([
      { merchant: 'Zorblax', fromCategoryId: 'other', toCategoryId: 'health' },
    ]);
  });

  it('learns nothing from a row that is not saved', () => {
    const skippedDecisions = setOutcome(
      chooseCategory(decisions, [firstRow], HEALTH_CHOICE),
      firstRow,
      'skip',
    );
    expect(listRecategorizations(review, skippedDecisions)).toEqual([]);
  });

  it("lets the server's reply fill only unresolved rows that the user left alone", () => {
    const reply = new Map([
      [firstRow.merchantKey, 'travel'],
      [groceryRow.merchantKey, 'travel'],
    ]);
    const repliedDecisions = addOnlineCategories(chooseCategory(decisions, [firstRow], HEALTH_CHOICE), reply);
    expect(review.rows.map((row) => getRowCategoryId(row, repliedDecisions))).toEqual([
      'health',
      'travel',
      'income',
      'groceries',
    ]);
  });
});

describe('listRowsToSend', () => {
  const listDescriptions = (rows) =>
    runSynchronously(listRowsToSend(createReview(rows))).map(({ parsed }) => parsed.description);

  it('sends one description for each unknown merchant', () => {
    expect(
      listDescriptions([{ description: 'POS ZORBLAX 1001' }, { description: 'POS ZORBLAX 2002' }]),
    ).toEqual(['POS ZORBLAX 1001']);
  });

  it.each([
    ['a resolved row', { description: 'LIDL' }],
    ['income', { description: 'Zorblax Ltd', amount: 1000 }],
    ['a refund', { description: 'Zorblax Ltd refund', amount: 1000 }],
    ['a cash withdrawal', ATM_ROW],
    ['a transfer', { description: 'Transfer to Zorblax Ltd' }],
    ['a card-to-card payment', { description: 'Zorblax', mcc: '4829' }],
    ['a payment to a person', { description: 'Maria Okonkwo' }],
  ])('never sends %s', (_name, row) => {
    expect(listDescriptions([row])).toEqual([]);
  });
});
