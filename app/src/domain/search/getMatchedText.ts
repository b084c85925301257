import { foldText } from '@tallyroll/common/text';

import type { TransactionMatch } from './filterTransactions';
import { parseSearchTerms } from './textSearch';
import { getBankDescription } from '../ledger/transaction';

/** Returns the items, note or description that caused `match`, or undefined when the merchant shows why. */
export function getMatchedText(
  { transaction, items }: TransactionMatch,
  searchText = '',
): string | undefined {
  if (items) return items.map(({ name }) => name).join(', ');
  const merchant = foldText(transaction.merchant);
  const terms = parseSearchTerms(searchText).filter((term) => !merchant.includes(term));
  return [transaction.note, getBankDescription(transaction)].find(
    (text) => text && terms.some((term) => foldText(text).includes(term)),
  );
}
