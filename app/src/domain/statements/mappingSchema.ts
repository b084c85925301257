import { currencyCodeSchema } from '@tallyroll/common/api/primitives';
import { z } from 'zod';

export const COLUMN_ROLES = [
  'date',
  /** Read where the date cell is empty. */
  'fallbackDate',
  'amount',
  'debit',
  'credit',
  /** A debit/credit mark or a running balance, beside an unsigned amount. */
  'direction',
  'currency',
  'originalAmount',
  'originalCurrency',
  /** A fee that the amount does not include. */
  'fee',
  'status',
  /** The bank's own transaction type and category, which can mark a cash withdrawal. */
  'type',
  'category',
  'mcc',
] as const;

/** The order of a numeric date's parts. A leading four-digit year or a month name overrides it. */
export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;

const columnIndexSchema = z.int().nonnegative();

/** How to read a table. It is stored under the table's header signature. */
export const mappingSchema = z.object({
  /** Rows need `date`, and `amount` or at least one of `debit` and `credit`. */
  columns: z.partialRecord(z.enum(COLUMN_ROLES), columnIndexSchema),
  /** The columns joined into the description, the payee first. */
  descriptionColumns: z.array(columnIndexSchema),
  /** For files that name both parties. The one that is not the holder starts the description. */
  partyColumns: z.object({ payee: columnIndexSchema, payer: columnIndexSchema }).optional(),
  dateOrder: z.enum(DATE_ORDERS),
  /** For amount columns whose own cells fit both separators. */
  decimalSeparator: z.enum(['.', ',']),
  /** True for card statements that list purchases as positive amounts. */
  isSpendingPositive: z.boolean(),
  /** The currency of rows that name none. Null means the currency of the account. */
  currency: currencyCodeSchema.nullable(),
});
