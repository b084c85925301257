import { foldText } from '@tallyroll/common/text';

import { type Ledger, listMonths, memoizeByMonth } from '../ledger/ledger';
import type { Transaction } from '../ledger/transaction';
import type { ChunkedTask } from '../runInChunks';

/** The folded texts of one month, at the same indexes as its transactions. */
export interface MonthSearchIndex {
  /** The merchant, the descriptions and the note. */
  transactionTexts: string[];
  itemNames: (string[] | undefined)[];
}

export function parseSearchTerms(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}

export const getMonthSearchIndex = memoizeByMonth((transactions): MonthSearchIndex => {
  // Merchants and items repeat, and a lookup is several times faster than folding.
  const foldedTexts = new Map<string, string>();
  function getFoldedText(text: string): string {
    let foldedText = foldedTexts.get(text);
    if (foldedText === undefined) foldedTexts.set(text, (foldedText = foldText(text)));
    return foldedText;
  }

  function getTransactionText({ merchant, origins, note }: Transaction): string {
    let text = note ? `${merchant}\n${note}` : merchant;
    for (let index = 0; index < origins.length; index++) {
      const { source, description } = origins[index]!;
      if (source === 'statement' && description !== merchant) text += `\n${description}`;
    }
    return getFoldedText(text);
  }

  return {
    transactionTexts: transactions.map(getTransactionText),
    itemNames: transactions.map(({ receipt }) => receipt?.items.map(({ name }) => getFoldedText(name))),
  };
});

/** Indexes every month ahead of the first search. */
export function* buildSearchIndex(ledger: Ledger): ChunkedTask<void> {
  const months = listMonths(ledger);
  for (const [index, month] of months.entries()) {
    getMonthSearchIndex(ledger[month]!);
    yield (index + 1) / months.length;
  }
}
