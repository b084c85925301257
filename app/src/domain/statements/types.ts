import type { z } from 'zod';

import type { COLUMN_ROLES, DATE_ORDERS, mappingSchema } from './mappingSchema';

export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type StatementMapping = z.infer<typeof mappingSchema>;

/** A file as cells, before any column has a meaning. */
export interface StatementTable {
  /** Every row that is not blank, in file order, title and header rows included. */
  rows: string[][];
  /** For each of `rows`, the 1-based line (or worksheet row) on which it starts. */
  lineNumbers: number[];
}

export interface ParsedRow {
  lineNumber: number;
  /** YYYY-MM-DD, the day as printed. */
  date: string;
  /** Integer minor units of `currency`, negative for spending, a separate fee included. */
  amount: number;
  currency: string;
  /** Minor units of `originalCurrency` with the sign of `amount`. Null unless the currencies differ. */
  originalAmount: number | null;
  originalCurrency: string | null;
  /** The text columns joined with DESCRIPTION_SEPARATOR, the payee first. Can be empty. */
  description: string;
  /** Four-digit merchant category code. */
  mcc: string | null;
  isPending: boolean;
  isCashWithdrawal: boolean;
}

export const DESCRIPTION_SEPARATOR = ' · ';

export type UnparseableReason = 'missingDate' | 'invalidDate' | 'missingAmount' | 'invalidAmount';

/** A row that looks like a transaction but cannot be read. */
export interface UnparseableRow {
  lineNumber: number;
  cells: string[];
  reason: UnparseableReason;
  /** The text that could not be read. Empty when the reason is a missing value. */
  offendingCell: string;
}

/**
 * `title` covers title, header and footer rows; `balance` covers balances and totals;
 * the text of a `continuation` row is part of the description of the row above it.
 */
export type SkipReason = 'declined' | 'reverted' | 'balance' | 'title' | 'continuation';

/** A row that is not a transaction. */
export interface SkippedRow {
  lineNumber: number;
  cells: string[];
  reason: SkipReason;
}

/** Each row of the table is in exactly one of the three lists, in file order. */
export interface ParsedStatement {
  rows: ParsedRow[];
  unparseableRows: UnparseableRow[];
  skippedRows: SkippedRow[];
}

/** What is known about a table before the user confirms its mapping. */
export interface StatementLayout {
  /** Index into `StatementTable.rows`, or null for a file without a header. */
  headerRowIndex: number | null;
  /** Index of the first row after the title and header rows. */
  firstDataRowIndex: number;
  columnCount: number;
  /** Empty for a file without a header. */
  columnNames: string[];
  /** Equal for files with the same header: the key for a remembered mapping. Null without a header. */
  headerSignature: string | null;
  mapping: StatementMapping;
  /** Set when every date fits both day/month orders: one of the file's dates, read both ways as YYYY-MM-DD. */
  dateAmbiguity: { text: string; dayFirstDate: string; monthFirstDate: string } | null;
}
