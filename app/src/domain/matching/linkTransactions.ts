import { OTHER_CATEGORY_ID } from '../ledger/category';
import type { LinkedPart, Transaction, TransactionSource } from '../ledger/transaction';

/** The sources in the order in which they are trusted for the amount and the account. */
const PAYMENT_SOURCE_ORDER: TransactionSource[] = ['statement', 'applepay', 'receipt', 'manual'];
/** The sources in the order in which they are trusted for the merchant, the date and the category. */
const PURCHASE_SOURCE_ORDER: TransactionSource[] = ['receipt', 'manual', 'applepay', 'statement'];

function sortBySource(parts: readonly Transaction[], order: TransactionSource[]): Transaction[] {
  return order.flatMap((source) => parts.filter(({ origins }) => origins[0].source === source));
}

function pickRate({ baseAmount, fxRate, fxDate, isRateManual }: Transaction) {
  return { baseAmount, fxRate, fxDate, isRateManual };
}

/** Moves `transaction` to `date`. A rate that was loaded for another day is dropped, so it is loaded again. */
export function changeDate(transaction: Transaction, date: string): Transaction {
  const isRateValid = date === transaction.date || transaction.isRateManual || !transaction.fxRate;
  if (isRateValid) return { ...transaction, date };
  return { ...transaction, date, baseAmount: null, fxRate: undefined, fxDate: undefined };
}

function toLinkedPart({ origins, receipt, linkedParts, ...fields }: Transaction): LinkedPart {
  return fields;
}

/** Combines transactions that have one origin each. The result has the id of the first. */
export function mergeParts(parts: readonly Transaction[]): Transaction {
  const [firstPart, ...otherParts] = parts as [Transaction, ...Transaction[]];
  if (otherParts.length === 0) return firstPart;

  const paymentPart = sortBySource(parts, PAYMENT_SOURCE_ORDER)[0]!;
  const purchaseParts = sortBySource(parts, PURCHASE_SOURCE_ORDER);
  const { merchant, date, receipt } = purchaseParts[0]!;
  const notes = new Set(purchaseParts.flatMap(({ note }) => note || []));
  const categorizedPart = purchaseParts.find(({ categoryId }) => categoryId !== OTHER_CATEGORY_ID);
  return {
    ...changeDate(paymentPart, date),
    id: firstPart.id,
    createdAt: firstPart.createdAt,
    merchant,
    receipt,
    categoryId: categorizedPart?.categoryId ?? OTHER_CATEGORY_ID,
    note: [...notes].join('\n') || undefined,
    excludeReason: purchaseParts.find(({ excludeReason }) => excludeReason)?.excludeReason,
    origins: [firstPart.origins[0], ...otherParts.map(({ origins }) => origins[0])],
    linkedParts: parts.map(toLinkedPart),
  };
}

function pickEdits<Field extends keyof Transaction>(
  edited: Transaction,
  unedited: Transaction,
  fields: Field[],
): Partial<Transaction> {
  const editedFields = fields.filter((field) => edited[field] !== unedited[field]);
  return Object.fromEntries(editedFields.map((field) => [field, edited[field]]));
}

/**
 * The inverse of mergeParts: returns one transaction for each origin. An edit made since the link goes to the
 * part that supplied the field, and an edited category, note or exclusion goes to every part.
 */
export function splitTransaction(transaction: Transaction): Transaction[] {
  const { linkedParts, origins, receipt } = transaction;
  if (!linkedParts) return [transaction];

  const parts = linkedParts.map((fields, index): Transaction => ({ ...fields, origins: [origins[index]!] }));
  const unedited = mergeParts(parts);
  const paymentPart = sortBySource(parts, PAYMENT_SOURCE_ORDER)[0];
  const purchasePart = sortBySource(parts, PURCHASE_SOURCE_ORDER)[0];
  const sharedEdits = pickEdits(transaction, unedited, ['categoryId', 'note', 'excludeReason']);

  return parts.map((storedPart) => {
    let part = { ...storedPart, ...sharedEdits };
    if (storedPart === purchasePart) {
      part = { ...changeDate(part, transaction.date), merchant: transaction.merchant, receipt };
    }
    if (storedPart === paymentPart) {
      const { accountId, amount, currency, transferPair, pendingOrigin } = transaction;
      const rate = pickRate(changeDate(transaction, part.date));
      part = { ...part, ...rate, accountId, amount, currency, transferPair, pendingOrigin };
    }
    return part;
  });
}

/** Makes one transaction of two records of a purchase. It has the id of `saved`. */
export function linkTransactions(saved: Transaction, incoming: Transaction): Transaction {
  return mergeParts([...splitTransaction(saved), ...splitTransaction(incoming)]);
}
