import { getRowCategoryId, type ReviewDecisions } from './decisions';
import { forEachInChunks } from './forEachInChunks';
import { getRowTransactionId, type ImportBatch } from './importBatch';
import type { ImportReview, ReviewRow } from './types';
import type { LedgerChange } from '../ledger/ledger';
import type { Origin, Transaction } from '../ledger/transaction';
import { linkTransactions, mergeParts, splitTransaction } from '../matching/linkTransactions';
import type { ChunkedTask } from '../runInChunks';

type BatchIdentity = Pick<ImportBatch, 'id' | 'accountId' | 'createdAt'>;

function createRowTransaction(row: ReviewRow, categoryId: string, batch: BatchIdentity): Transaction {
  const { date, amount, currency, description, isPending, originalAmount, originalCurrency } = row.parsed;
  const { accountId, createdAt } = batch;
  const origin: Origin = {
    source: 'statement',
    accountId,
    date,
    amount,
    currency,
    description,
    importBatchId: batch.id,
  };
  if (isPending) origin.isPending = true;
  if (originalAmount !== null && originalCurrency !== null)
    Object.assign(origin, { originalAmount, originalCurrency });
  return {
    id: getRowTransactionId(batch.id, row.index),
    accountId,
    date,
    merchant: row.merchant,
    amount,
    currency,
    baseAmount: null,
    categoryId,
    origins: [origin],
    createdAt,
  };
}

/** Gives the statement part `part` another origin. A date or an amount that the user has edited stays. */
export function replaceOrigin(
  part: Transaction,
  origin: Origin,
  pendingOrigin: Origin | undefined,
): Transaction {
  const [previousOrigin] = part.origins;
  const isAmountEdited = part.amount !== previousOrigin.amount || part.currency !== previousOrigin.currency;
  return {
    ...part,
    date: part.date === previousOrigin.date ? origin.date : part.date,
    amount: isAmountEdited ? part.amount : origin.amount,
    origins: [origin],
    pendingOrigin,
  };
}

function settlePendingRow(saved: Transaction, postedOrigin: Origin): Transaction {
  const parts = splitTransaction(saved).map((part) =>
    part.origins[0].source === 'statement' ? replaceOrigin(part, postedOrigin, part.origins[0]) : part,
  );
  return mergeParts(parts);
}

/** Returns the one ledger change that saves a review. */
export function* createImportChange(
  review: ImportReview,
  decisions: ReviewDecisions,
  batch: BatchIdentity,
): ChunkedTask<LedgerChange> {
  const added: Transaction[] = [];
  const updated: Transaction[] = [];

  function pairTransfer(transaction: Transaction, otherSide: Transaction): void {
    const { id } = transaction;
    transaction.transferPair = { id, wasExcluded: transaction.excludeReason === 'cash' };
    updated.push({
      ...otherSide,
      excludeReason: otherSide.excludeReason ?? 'transfer',
      transferPair: { id, wasExcluded: otherSide.excludeReason !== undefined },
    });
  }

  yield* forEachInChunks(review.rows, (row) => {
    const { match } = row;
    const outcome = decisions.outcomes[row.index];
    if (outcome === 'skip') return;
    const transaction = createRowTransaction(row, getRowCategoryId(row, decisions), batch);
    if (outcome === 'merge' && match) {
      updated.push(
        match.kind === 'settlement'
          ? settlePendingRow(match.transaction, transaction.origins[0])
          : linkTransactions(match.transaction, transaction),
      );
      return;
    }
    if (outcome === 'exclude') {
      transaction.excludeReason = row.parsed.isCashWithdrawal ? 'cash' : 'transfer';
      if (match?.kind === 'transfer') pairTransfer(transaction, match.transaction);
    }
    added.push(transaction);
  });
  return { added, updated };
}
