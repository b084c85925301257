import { replaceOrigin } from './createImportChange';
import { type Ledger, type LedgerChange, listTransactions } from '../ledger/ledger';
import type { Origin, Transaction } from '../ledger/transaction';
import { mergeParts, splitTransaction } from '../matching/linkTransactions';
import { type ReferenceTargets, repairReferences } from '../matching/repairReferences';

/** Returns what remains of a part with one origin once the rows for which `isUndone` is true are gone. */
function undoPart(part: Transaction, isUndone: (origin: Origin | undefined) => boolean): Transaction[] {
  const { origins, pendingOrigin } = part;
  if (isUndone(origins[0])) return pendingOrigin ? [replaceOrigin(part, pendingOrigin, undefined)] : [];
  return [isUndone(pendingOrigin) ? { ...part, pendingOrigin: undefined } : part];
}

function releaseTransferSide(transaction: Transaction): Transaction {
  const { excludeReason, transferPair } = transaction;
  const isExcludedByPair = excludeReason === 'transfer' && !transferPair?.wasExcluded;
  return {
    ...transaction,
    transferPair: undefined,
    excludeReason: isExcludedByPair ? undefined : excludeReason,
  };
}

/**
 * Returns the change that takes one import out of the ledger. It reads the transactions as they are now,
 * so later edits, links and imports stay.
 */
export function createUndoChange(ledger: Ledger, batchId: string, targets: ReferenceTargets): LedgerChange {
  const isUndone = (origin: Origin | undefined) => origin?.importBatchId === batchId;
  const updatedById = new Map<string, Transaction>();
  const removedIds: string[] = [];
  const brokenPairIds = new Set<string>();
  const pairedTransactions: Transaction[] = [];

  for (const transaction of listTransactions(ledger)) {
    let remainder: Transaction | undefined = transaction;
    if (transaction.origins.some(isUndone) || isUndone(transaction.pendingOrigin)) {
      const parts = splitTransaction(transaction)
        .flatMap((part) => undoPart(part, isUndone))
        .map((part) => repairReferences(part, transaction, targets));
      remainder = parts.length > 0 ? mergeParts(parts) : undefined;
      if (remainder) updatedById.set(remainder.id, remainder);
      if (remainder?.id !== transaction.id) removedIds.push(transaction.id);
    }
    if (remainder?.transferPair) pairedTransactions.push(remainder);
    else if (transaction.transferPair) brokenPairIds.add(transaction.transferPair.id);
  }

  for (const transaction of pairedTransactions) {
    if (brokenPairIds.has(transaction.transferPair!.id))
      updatedById.set(transaction.id, releaseTransferSide(transaction));
  }
  // `updated` also inserts a linked part that returns under its own id.
  return { updated: [...updatedById.values()], removedIds };
}
