// This code runs for every transaction on every keystroke, without a JIT compiler. It uses index loops because
// there an iterator or a closure costs more than the comparison itself.
import { foldText } from '@tallyroll/common/text';

import { type Ledger, listMonths, memoizeByMonth } from '../ledger/ledger';
import type { LineItem, Transaction } from '../ledger/transaction';
import type { ChunkedTask } from '../runInChunks';

/** What a filter selects of a transaction: all of it (true), some of its items, or nothing. */
export type Selection = true | LineItem[] | undefined;

const NO_TERMS: readonly string[] = [];

export function parseSearchTerms(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}

/** Returns the folded note and bank description of each transaction of a month. */
export const getFoldedDetails = memoizeByMonth((transactions) => {
  const details = new Array<string>(transactions.length);
  for (let index = 0; index < transactions.length; index++) {
    const { origins, note } = transactions[index]!;
    let text = note ?? '';
    for (let originIndex = 0; originIndex < origins.length; originIndex++) {
      const origin = origins[originIndex]!;
      // No term contains white space, so none can match across the two texts.
      if (origin.source === 'statement') text += `\n${origin.description}`;
    }
    details[index] = text && foldText(text);
  }
  return details;
});

/** Folds the details of every month ahead of the first keystroke. */
export function* prepareSearch(ledger: Ledger): ChunkedTask<void> {
  const months = listMonths(ledger);
  for (const [index, month] of months.entries()) {
    getFoldedDetails(ledger[month]!);
    yield (index + 1) / months.length;
  }
}

function filterMissingTerms(foldedText: string, terms: readonly string[]): readonly string[] {
  return terms.filter((term) => !foldedText.includes(term));
}

function listMissingTerms(foldedText: string, terms: readonly string[]): readonly string[] {
  if (terms.length > 1) return filterMissingTerms(foldedText, terms);
  return foldedText.includes(terms[0]!) ? NO_TERMS : terms;
}

function hasCommonTerm(left: readonly string[], right: readonly string[]): boolean {
  return left.some((term) => right.includes(term));
}

/** Returns a function that searches one transaction for `terms`. `foldedDetail` comes from getFoldedDetails. */
export function createTextSearch(terms: readonly string[]) {
  // Merchants and items repeat, so each distinct name is folded and compared once.
  const missingTermsByName = new Map<string, readonly string[]>();
  function compareName(name: string): readonly string[] {
    const missingTerms = listMissingTerms(foldText(name), terms);
    missingTermsByName.set(name, missingTerms);
    return missingTerms;
  }

  function findItems(items: readonly LineItem[], requiredTerms: readonly string[]): LineItem[] | undefined {
    let foundItems: LineItem[] | undefined;
    for (let index = 0; index < items.length; index++) {
      const item = items[index]!;
      const missingTerms = missingTermsByName.get(item.name) ?? compareName(item.name);
      if (missingTerms.length === terms.length) continue;
      if (missingTerms.length === 0 || !hasCommonTerm(missingTerms, requiredTerms))
        (foundItems ??= []).push(item);
    }
    return foundItems;
  }

  return (transaction: Transaction, foldedDetail: string): Selection => {
    let missingTerms = missingTermsByName.get(transaction.merchant) ?? compareName(transaction.merchant);
    if (missingTerms.length === 0) return true;
    if (foldedDetail !== '') missingTerms = listMissingTerms(foldedDetail, missingTerms);
    if (missingTerms.length === 0) return true;
    return transaction.receipt && findItems(transaction.receipt.items, missingTerms);
  };
}
