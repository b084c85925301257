import {
  calendarDateSchema,
  confidenceSchema,
  currencyCodeSchema,
  decimalSchema,
} from '@tallyroll/common/api/primitives';
import { z } from 'zod';

export const TRANSACTION_SOURCES = ['receipt', 'statement', 'applepay', 'manual'] as const;
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

/** `qty × unitPrice − discount = total`. `discount` and `total` are minor units of the receipt's currency. */
export const lineItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  qty: decimalSchema,
  unitPrice: decimalSchema,
  discount: z.int(),
  total: z.int(),
  categoryId: z.string(),
  confidence: confidenceSchema,
});
export type LineItem = z.infer<typeof lineItemSchema>;

/**
 * A receipt as printed, in minor units of its own `currency`, with purchases positive.
 * A linked bank row can give the transaction another amount and currency.
 */
export const receiptDetailsSchema = z.object({
  currency: currencyCodeSchema,
  total: z.int(),
  items: z.array(lineItemSchema),
  receiptDiscount: z.int(),
  addedTax: z.int(),
  otherCharges: z.int(),
});
export type ReceiptDetails = z.infer<typeof receiptDetailsSchema>;

/**
 * What one source reported about a purchase. Edits and links never change it.
 * `accountId`, `date`, `amount` and the normalised `description` form the duplicate fingerprint.
 */
export const originSchema = z.object({
  source: z.enum(TRANSACTION_SOURCES),
  accountId: z.string(),
  date: calendarDateSchema,
  amount: z.int(),
  currency: currencyCodeSchema,
  /** The bank's description for a statement row, otherwise the merchant's name. */
  description: z.string(),
  importBatchId: z.string().optional(),
  isPending: z.boolean().optional(),
  originalAmount: z.int().optional(),
  originalCurrency: currencyCodeSchema.optional(),
});
export type Origin = z.infer<typeof originSchema>;

const transactionFieldsSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  date: calendarDateSchema,
  merchant: z.string(),
  /** Minor units of `currency`. Spending is negative. */
  amount: z.int(),
  currency: currencyCodeSchema,
  /** Minor units of the base currency, or null while the rate is pending. */
  baseAmount: z.int().nullable(),
  /** Units of the base currency per unit of `currency`. */
  fxRate: decimalSchema.optional(),
  fxDate: calendarDateSchema.optional(),
  /** A rate typed by the user: units of `baseCurrency` per unit of `currency`. */
  manualRate: z
    .object({ currency: currencyCodeSchema, baseCurrency: currencyCodeSchema, rate: decimalSchema })
    .optional(),
  categoryId: z.string(),
  /** Present when the transaction does not count as spending. */
  excludeReason: z.enum(['transfer', 'cash', 'duplicate', 'manual']).optional(),
  note: z.string().optional(),
  /** Shared by the two sides of a transfer that an import paired. `wasExcluded` is this side's state before. */
  transferPair: z.object({ id: z.string(), wasExcluded: z.boolean() }).optional(),
  /** The pending row that the statement origin replaced. */
  pendingOrigin: originSchema.optional(),
  /** Set once the user has undone a link, so that the app does not restore it unasked. */
  wasUnlinked: z.boolean().optional(),
  createdAt: z.iso.datetime(),
});
export type LinkedPart = z.infer<typeof transactionFieldsSchema>;

export const transactionSchema = transactionFieldsSchema.extend({
  receipt: receiptDetailsSchema.optional(),
  /** One entry for each linked source. The first is the source of the transaction. */
  origins: z.tuple([originSchema], originSchema),
  /** For each of several `origins`, the fields that its own transaction had before the link. */
  linkedParts: z.array(transactionFieldsSchema).optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export function findOrigin(transaction: Transaction, source: TransactionSource): Origin | undefined {
  return transaction.origins.find((origin) => origin.source === source);
}

export function getBankDescription(transaction: Transaction): string | undefined {
  return findOrigin(transaction, 'statement')?.description;
}

type TransactionFields = Omit<Transaction, 'baseAmount' | 'origins' | 'createdAt'>;

/** Creates a transaction with one origin. The store sets `baseAmount` when it saves the transaction. */
export function createTransaction(source: TransactionSource, fields: TransactionFields): Transaction {
  const { accountId, date, amount, currency, merchant } = fields;
  return {
    ...fields,
    baseAmount: null,
    origins: [{ source, accountId, date, amount, currency, description: merchant }],
    createdAt: new Date().toISOString(),
  };
}
