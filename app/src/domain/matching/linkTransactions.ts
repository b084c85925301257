import { OTHER_CATEGORY_ID } from '../ledger/category';
import type { LinkedPart, Transaction, TransactionSource } from '../ledger/transaction';

/** The sources in the order in which they are trusted for the amount and the account. */
const PAYMENT_SOURCE_ORDER: TransactionSource[] = ['statement', 'applepay', 'receipt', 'manual'];
/** The sources in the order in which they are trusted for the merchant, the date and the category. */
const PURCHASE_SOURCE_ORDER: TransactionSource[] = ['receipt', 'manual', 'applepay', 'statement'];

function sortBySource(parts: readonly Transaction[], order: TransactionSource[]): Transaction[] {
  return order.flatMap((source) => parts.filter(({ origins }) => origins[0].source === source));
}

function toLinkedPart({ origins, receipt, linkedParts, ...fields }: Transaction): LinkedPart {
  return fields;
}

/** Combines transactions that have one origin each. The result has the id of the first. */
export function mergeParts(parts: readonly Transaction[]): Transaction {
  const [firstPart, ...otherParts] = parts as [Transaction, ...Transaction[]];
  if (otherParts.length === 0) return firstPart;

  const paymentParts = sortBySource(parts, PAYMENT_SOURCE_ORDER);
  const paymentPart = paymentParts[0]!;
  const purchaseParts = sortBySource(parts, PURCHASE_SOURCE_ORDER);
  const { merchant, date, receipt } = purchaseParts[0]!;
  const notes = new Set(purchaseParts.flatMap(({ note }) => note || []));
  const categorizedPart = purchaseParts.find(({ categoryId }) => categoryId !== OTHER_CATEGORY_ID);
  return {
    ...paymentPart,
    id: firstPart.id,
    createdAt: firstPart.createdAt,
    merchant,
    date,
    receipt,
    manualRate: paymentParts.find(({ manualRate }) => manualRate?.currency === paymentPart.currency)
      ?.manualRate,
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
  const { linkedParts, origins } = transaction;
  if (!linkedParts) return [transaction];

  const { merchant, date, receipt, excludeReason } = transaction;
  const { accountId, amount, currency, manualRate, transferPair, pendingOrigin } = transaction;
  const parts = linkedParts.map((fields, index): Transaction => ({ ...fields, origins: [origins[index]!] }));
  const unedited = mergeParts(parts);
  const paymentPart = sortBySource(parts, PAYMENT_SOURCE_ORDER)[0];
  const purchasePart = sortBySource(parts, PURCHASE_SOURCE_ORDER)[0];
  // An exclusion that a transfer pair caused stays with the pair, so that undoing the pair lifts it.
  const isPairExclusion = excludeReason === 'transfer' && transferPair?.wasExcluded === false;
  const sharedEdits = pickEdits(transaction, unedited, ['categoryId', 'note']);
  const exclusionEdit = pickEdits(transaction, unedited, ['excludeReason']);
  const isRateEdited = manualRate?.rate !== unedited.manualRate?.rate;

  return parts.map((part) => ({
    ...part,
    ...sharedEdits,
    ...((part === paymentPart || !isPairExclusion) && exclusionEdit),
    ...(part === purchasePart && { merchant, date, receipt }),
    ...(part === paymentPart && { accountId, amount, currency, transferPair, pendingOrigin }),
    ...(isRateEdited && (part === paymentPart || part.currency === currency) && { manualRate }),
  }));
}

/** Makes one transaction of two records of a purchase. It has the id of `saved`. */
export function linkTransactions(saved: Transaction, incoming: Transaction): Transaction {
  return mergeParts([...splitTransaction(saved), ...splitTransaction(incoming)]);
}
