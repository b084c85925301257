import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createDecisions, setTicks } from './decisions';
import { hasChanges } from './importBatch';
import { summarizeReview } from './summarizeReview';
import { createReview, importRows, TEST_STATE, undoBatch } from '../../../../test/imports/importRows';
import { buildLedger, buildReceipt, buildTransaction } from '../../../../test/support/buildTransaction';
import { shiftDate } from '../calendar/calendarDates';
import { applyLedgerChange, listTransactions } from '../ledger/ledger';
import { transactionSchema } from '../ledger/transaction';
import { findPurchaseMatch } from '../matching/findPurchaseMatch';
import { linkTransactions } from '../matching/linkTransactions';

// Few distinct values, so that rows often duplicate, settle, link and pair.
const dates = fc.integer({ min: 0, max: 6 }).map((dayCount) => shiftDate('2026-02-26', dayCount));
const amounts = fc.constantFrom(-1000, -1200, 1000);
const merchants = fc.constantFrom('Corner Shop', 'CORNER SHOP 4412', 'Zorblax');
const accountIds = fc.constantFrom('visa', 'checking', 'cash');
const isSeldomTrue = fc.constantFrom(false, false, true);

const files = fc.record({
  accountId: accountIds,
  rows: fc.array(
    fc.record({
      date: dates,
      amount: amounts,
      description: merchants,
      isPending: isSeldomTrue,
      isCashWithdrawal: isSeldomTrue,
    }),
    { maxLength: 8 },
  ),
});
const ledgers = fc
  .array(
    fc.record({
      source: fc.constantFrom('receipt', 'applepay', 'manual'),
      date: dates,
      amount: amounts,
      merchant: merchants,
      accountId: accountIds,
    }),
    { maxLength: 6 },
  )
  .map((purchases) => buildLedger(purchases.map((fields) => buildTransaction(fields))));
const histories = fc.array(files, { maxLength: 3 });
const RUNS = { numRuns: 200 };

const importFiles = (ledger, history) =>
  history.reduce(
    (current, { rows, accountId }, index) =>
      importRows(rows, current, { accountId, batchId: `batch${index}` }),
    ledger,
  );

/** The store recomputes `baseAmount`, and storage keeps neither undefined values nor the order within a day. */
const normalizeLedger = (ledger) =>
  JSON.parse(JSON.stringify(listTransactions(ledger)))
    .map(({ baseAmount, linkedParts, ...fields }) => fields)
    .sort((left, right) => left.id.localeCompare(right.id));

describe('any import', () => {
  it('adds nothing the second time', () => {
    fc.assert(
      fc.property(ledgers, histories, files, (ledger, history, { rows, accountId }) => {
        const importedLedger = importRows(rows, importFiles(ledger, history), { accountId });
        const review = createReview(rows, importedLedger, { accountId });
        expect(hasChanges(summarizeReview(review, createDecisions(review)))).toBe(false);
      }),
      RUNS,
    );
  });

  it('is undone without a trace, whatever was ticked', () => {
    fc.assert(
      fc.property(
        ledgers,
        histories,
        files,
        fc.func(fc.boolean()),
        (ledger, history, { rows, accountId }, isTicked) => {
          const previousLedger = importFiles(ledger, history);
          const decide = (decisions, review) =>
            setTicks(
              decisions,
              review.rows.filter(({ index }) => isTicked(index)),
              true,
            );
          const undoneLedger = undoBatch(importRows(rows, previousLedger, { accountId, decide }), 'first');
          expect(normalizeLedger(undoneLedger)).toEqual(normalizeLedger(previousLedger));
        },
      ),
      RUNS,
    );
  });

  it('can be undone in any order with other imports', () => {
    const undoOrders = fc.shuffledSubarray(['batch0', 'batch1', 'batch2'], { minLength: 3 });
    fc.assert(
      fc.property(ledgers, histories, undoOrders, (ledger, history, batchIds) => {
        const undoneLedger = batchIds.reduce(undoBatch, importFiles(ledger, history));
        expect(normalizeLedger(undoneLedger)).toEqual(normalizeLedger(ledger));
      }),
      RUNS,
    );
  });

  it('leaves transactions that a backup restores unchanged', () => {
    fc.assert(
      fc.property(ledgers, histories, (ledger, history) => {
        const transactions = listTransactions(importFiles(ledger, history));
        expect(transactionSchema.array().parse(transactions)).toEqual(transactions);
      }),
    );
  });
});

describe('the records of one purchase', () => {
  function addPurchase(ledger, incoming) {
    const match = findPurchaseMatch(incoming, ledger, TEST_STATE.accounts);
    const change =
      match?.kind === 'link'
        ? { updated: [linkTransactions(match.transaction, incoming)] }
        : { added: [incoming] };
    return applyLedgerChange(ledger, change);
  }

  it('become the same one transaction in any order of arrival', () => {
    const arrivalOrders = fc.shuffledSubarray(['receipt', 'applepay', 'statement'], { minLength: 3 });
    fc.assert(
      fc.property(
        arrivalOrders,
        dates,
        fc.integer({ min: -1, max: 5 }),
        fc.integer({ min: 1, max: 1e7 }),
        (sources, date, delayDays, total) => {
          const amount = -total;
          const receipt = buildReceipt([{ total }]);
          const addBySource = {
            receipt: (ledger) =>
              addPurchase(
                ledger,
                buildTransaction({ source: 'receipt', merchant: 'REWE', date, amount, receipt }),
              ),
            applepay: (ledger) =>
              addPurchase(
                ledger,
                buildTransaction({ source: 'applepay', merchant: 'Rewe Markt', date, amount }),
              ),
            statement: (ledger) =>
              importRows(
                [{ description: 'REWE SAGT DANKE 4412', date: shiftDate(date, delayDays), amount }],
                ledger,
                { accountId: 'checking' },
              ),
          };
          const ledger = sources.reduce((current, source) => addBySource[source](current), {});
          expect(listTransactions(ledger)).toMatchObject([
            { merchant: 'REWE', date, amount, accountId: 'checking', receipt },
          ]);
        },
      ),
    );
  });
});
