import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_TABLE_ROW_COUNT } from '../limits';
import { StatementError } from '../StatementError';
import type { StatementTable } from '../types';

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_TABLE_ROW_COUNT) {
    throw new StatementError('tooManyRows', `The file has more than ${MAX_ROW_COUNT} rows`);
  }
}

/** Adds `cells` to `table` unless all are blank. */
export function appendRow(table: StatementTable, cells: string[], lineNumber: number): void {
  if (!cells[0]?.trim() && cells.join('').trim() === '') return;
  table.lineNumbers.push(lineNumber);
  assertRowCount(table.rows.push(cells.length > MAX_COLUMN_COUNT ? cells.slice(0, MAX_COLUMN_COUNT) : cells));
}
