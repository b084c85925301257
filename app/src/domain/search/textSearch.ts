// The search runs for every transaction on every keystroke, without a JIT compiler. It uses index loops because
// there an iterator or a closure costs more than the comparison itself.
import { foldText } from '@tallyroll/common/text';

import { type Ledger, listMonths, memoizeByMonth } from '../ledger/ledger';
import { getBankDescription, type LineItem, type Transaction } from '../ledger/transaction';
import type { ChunkedTask } from '../runInChunks';

/** What a filter selects of a transaction: all of it (true), some of its items, or nothing. */
export type Selection = true | LineItem[] | undefined;

/** The folded texts of one transaction. */
interface SearchEntry {
  /** The merchant, the bank's description and the note. No term contains the line break between them. */
  text: string;
  items: readonly LineItem[] | undefined;
  itemNames: string[] | undefined;
}

export function parseSearchTerms(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}

function createSearchEntry(transaction: Transaction): SearchEntry {
  const { merchant, note = '', receipt } = transaction;
  return {
    text: foldText(`${merchant}\n${getBankDescription(transaction) ?? ''}\n${note}`),
    items: receipt?.items,
    itemNames: receipt?.items.map(({ name }) => foldText(name)),
  };
}

/** Returns one entry for each transaction of a month, at the same index. */
export const getSearchEntries = memoizeByMonth((transactions) => transactions.map(createSearchEntry));

/** Folds the texts of every month ahead of the first keystroke. */
export function* prepareSearch(ledger: Ledger): ChunkedTask<void> {
  const months = listMonths(ledger);
  for (const [index, month] of months.entries()) {
    getSearchEntries(ledger[month]!);
    yield (index + 1) / months.length;
  }
}

/** Returns the items whose name holds every term from `startIndex` on that the transaction's own text lacks. */
function findItems(entry: SearchEntry, terms: readonly string[], startIndex: number): LineItem[] | undefined {
  const names = entry.itemNames!;
  const firstTerm = terms[startIndex]!;
  let foundItems: LineItem[] | undefined;
  for (let itemIndex = 0; itemIndex < names.length; itemIndex++) {
    const name = names[itemIndex]!;
    let isMatch = name.includes(firstTerm);
    for (let index = startIndex + 1; isMatch && index < terms.length; index++) {
      isMatch = name.includes(terms[index]!) || entry.text.includes(terms[index]!);
    }
    if (isMatch) (foundItems ??= []).push(entry.items![itemIndex]!);
  }
  return foundItems;
}

export function searchEntry(entry: SearchEntry, terms: readonly string[]): Selection {
  for (let index = 0; index < terms.length; index++) {
    if (!entry.text.includes(terms[index]!)) return entry.itemNames && findItems(entry, terms, index);
  }
  return true;
}
