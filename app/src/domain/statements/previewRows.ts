import { runSynchronously } from '../runInChunks';
import { parseRows } from './parseRows';
import type { ParsedRow, StatementLayout, StatementTable, UnparseableRow } from './types';

/** Enough to get past balance rows, and to show each column's conventions. */
const PARSED_ROW_COUNT = 100;

/** Returns the first `rowCount` rows that the review would list, in file order. */
export function previewRows(
  table: StatementTable,
  layout: StatementLayout,
  accountCurrency: string,
  rowCount: number,
): (ParsedRow | UnparseableRow)[] {
  const leadingTable = { ...table, rows: table.rows.slice(0, layout.firstDataRowIndex + PARSED_ROW_COUNT) };
  const { rows, unparseableRows } = runSynchronously(parseRows(leadingTable, layout, accountCurrency));
  return [...rows, ...unparseableRows]
    .sort((left, right) => left.lineNumber - right.lineNumber)
    .slice(0, rowCount);
}
