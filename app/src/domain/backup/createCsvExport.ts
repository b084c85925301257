import { toDecimalString } from '@tallyroll/common/money';
import Papa from 'papaparse';

import { getReceiptSaving } from '../ledger/spending';
import { getBankDescription, type Transaction, type TransactionSource } from '../ledger/transaction';

const CSV_COLUMNS = [
  'date',
  'merchant',
  'amount',
  'currency',
  'baseAmount',
  'baseCurrency',
  'category',
  'account',
  'source',
  'excluded',
  'items',
  'saving',
  'description',
  'note',
] as const;
type CsvColumn = (typeof CSV_COLUMNS)[number];

/** Spreadsheets need it to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Matches text that a spreadsheet would run as a formula. A plain negative number stays a number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r])/;

export interface CsvLabels {
  getHeader(column: CsvColumn): string;
  getCategoryName(categoryId: string): string;
  getAccountName(accountId: string): string;
  getSourceName(source: TransactionSource): string;
  getExcludeReasonName(reason: NonNullable<Transaction['excludeReason']>): string;
}

/** Returns a CSV file with one row for each of `transactions`. */
export function createCsvExport(
  transactions: readonly Transaction[],
  baseCurrency: string,
  labels: CsvLabels,
): string {
  const rows = transactions.map((transaction) => {
    const { date, merchant, amount, currency, baseAmount, excludeReason, receipt } = transaction;
    const cells: Record<CsvColumn, string | undefined> = {
      date,
      merchant,
      amount: toDecimalString(amount, currency),
      currency,
      baseAmount: baseAmount === null ? undefined : toDecimalString(baseAmount, baseCurrency),
      baseCurrency,
      category: labels.getCategoryName(transaction.categoryId),
      account: labels.getAccountName(transaction.accountId),
      source: transaction.origins.map(({ source }) => labels.getSourceName(source)).join(' + '),
      excluded: excludeReason && labels.getExcludeReasonName(excludeReason),
      items: receipt?.items.map(({ name }) => name).join(' | '),
      saving:
        receipt?.currency === currency ? toDecimalString(getReceiptSaving(receipt), currency) : undefined,
      description: getBankDescription(transaction),
      note: transaction.note,
    };
    return CSV_COLUMNS.map((column) => cells[column] ?? '');
  });
  // Quotes keep a semicolon in users' text from starting a new cell where that is the list separator.
  const options = { escapeFormulae: FORMULA_PATTERN, quotes: (cell: string) => /[;\t]/.test(cell) };
  return BYTE_ORDER_MARK + Papa.unparse([CSV_COLUMNS.map(labels.getHeader), ...rows], options);
}
