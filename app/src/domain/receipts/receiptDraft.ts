import { LOW_CONFIDENCE_THRESHOLD, type RecognizedReceipt } from '@tallyroll/common/api/scan';
import { isCurrencyCode } from '@tallyroll/common/currencies';
import { toDecimalString, toMinorUnits } from '@tallyroll/common/money';

import { findMainCategoryId, sumReceipt } from './receiptDetails';
import type { CalendarDate } from '../calendar/calendarDates';
import { applyNameCorrection, type NameCorrection } from '../categorization/correction';
import type { Categorizer } from '../categorization/createCategorizer';
import type { Account } from '../ledger/account';
import {
  createTransaction,
  type LineItem,
  type ReceiptDetails,
  type Transaction,
} from '../ledger/transaction';

const RECEIPT_FIELDS = ['store', 'date', 'total', 'currency'] as const;
export type ReceiptField = (typeof RECEIPT_FIELDS)[number];

/** A receipt under review. An item that was recognised has its index in the recognition as its id. */
export interface ReceiptDraft {
  store: string;
  date: CalendarDate;
  accountId: string;
  /** The category of a receipt that has no items. */
  categoryId: string;
  receipt: ReceiptDetails;
  /** The fields that are unreadable or below the confidence threshold, until the user has checked them. */
  uncertainFields: ReceiptField[];
  /** The user's choice for a matching saved transaction. Without one, only a certain match is linked. */
  linkChoice?: { transactionId: string; isLinked: boolean };
}

export interface DraftContext {
  today: CalendarDate;
  /** Must not be empty. The first account is the default. */
  accounts: readonly Account[];
  nameCorrections: readonly NameCorrection[];
  categorize: Categorizer;
}

export function isUncertainItem(item: LineItem): boolean {
  return item.confidence < LOW_CONFIDENCE_THRESHOLD;
}

export function countUncertainValues(draft: ReceiptDraft): number {
  return draft.uncertainFields.length + draft.receipt.items.filter(isUncertainItem).length;
}

export function createReceiptDraft(recognition: RecognizedReceipt, context: DraftContext): ReceiptDraft {
  const { today, accounts, nameCorrections, categorize } = context;
  const readCurrency =
    recognition.currency && isCurrencyCode(recognition.currency) ? recognition.currency : null;
  const account = accounts.find(({ currency }) => currency === readCurrency) ?? accounts[0]!;
  const currency = readCurrency ?? account.currency;
  const store = recognition.store ? applyNameCorrection(nameCorrections, 'store', recognition.store) : '';
  const { categoryId } = categorize({ merchant: store }, () => recognition.category);

  const items = recognition.lineItems.map(({ category, ...item }, index): LineItem => {
    const name = applyNameCorrection(nameCorrections, 'item', item.name);
    // An item that merely has its store's category follows a correction of the store.
    const getSuggestion = () => (category === recognition.category ? categoryId : category);
    return {
      ...item,
      id: String(index),
      name,
      discount: toMinorUnits(item.discount, currency),
      total: toMinorUnits(item.total, currency),
      categoryId: categorize({ merchant: store, itemName: name }, getSuggestion).categoryId,
    };
  });
  const parts = {
    currency,
    items,
    receiptDiscount: toMinorUnits(recognition.receiptDiscount, currency),
    addedTax: toMinorUnits(recognition.addedTax, currency),
    otherCharges: toMinorUnits(recognition.otherCharges, currency),
  };
  const total = recognition.total === null ? sumReceipt(parts) : toMinorUnits(recognition.total, currency);

  const readValues = { ...recognition, currency: readCurrency };
  const isStoreCorrected = recognition.store !== null && store !== recognition.store;
  const uncertainFields = RECEIPT_FIELDS.filter(
    (field) => readValues[field] === null || recognition.fieldConfidence[field] < LOW_CONFIDENCE_THRESHOLD,
  ).filter((field) => !(field === 'store' && isStoreCorrected));

  const date = recognition.date ?? today;
  return { store, date, accountId: account.id, categoryId, receipt: { ...parts, total }, uncertainFields };
}

/**
 * Returns `receipt` with the same printed numbers in `currency`. An amount that the user has not edited is taken
 * from `recognition` again, because a previous currency with fewer decimals may have rounded it.
 */
export function changeReceiptCurrency(
  receipt: ReceiptDetails,
  currency: string,
  recognition?: RecognizedReceipt,
): ReceiptDetails {
  function rescaleAmount(amount: number, recognizedAmount: string | null | undefined): number {
    const isUnedited = recognizedAmount && toMinorUnits(recognizedAmount, receipt.currency) === amount;
    return toMinorUnits(isUnedited ? recognizedAmount : toDecimalString(amount, receipt.currency), currency);
  }

  return {
    currency,
    total: rescaleAmount(receipt.total, recognition?.total),
    receiptDiscount: rescaleAmount(receipt.receiptDiscount, recognition?.receiptDiscount),
    addedTax: rescaleAmount(receipt.addedTax, recognition?.addedTax),
    otherCharges: rescaleAmount(receipt.otherCharges, recognition?.otherCharges),
    items: receipt.items.map((item) => {
      const recognizedItem = recognition?.lineItems[Number(item.id)];
      return {
        ...item,
        discount: rescaleAmount(item.discount, recognizedItem?.discount),
        total: rescaleAmount(item.total, recognizedItem?.total),
      };
    }),
  };
}

export function createReceiptTransaction(id: string, draft: ReceiptDraft): Transaction {
  const { store, date, accountId, receipt } = draft;
  return createTransaction('receipt', {
    id,
    accountId,
    date,
    merchant: store,
    amount: 0 - receipt.total,
    currency: receipt.currency,
    categoryId: findMainCategoryId(receipt.items) ?? draft.categoryId,
    receipt,
  });
}
