import type { ChunkedTask } from '../runInChunks';
import { isTransactionLike } from './detection/cellShapes';
import { getHeaderSignature, isHeaderRow } from './detection/findHeader';
import { detectLayout } from './detectLayout';
import { createCashWithdrawalMarker } from './parsing/cashWithdrawals';
import { appendDescription, createRowParser } from './parsing/createRowParser';
import { replaceBalancesWithMarks } from './parsing/replaceBalancesWithMarks';
import { isTotalOf, isUnlabelledBalance } from './parsing/summaryRows';
import { sampleRows } from './sampleRows';
import type {
  ParsedRow,
  ParsedStatement,
  SkippedRow,
  SkipReason,
  StatementLayout,
  StatementTable,
  UnparseableRow,
} from './types';

const CHUNK_ROW_COUNT = 500;
const PARSED_PROGRESS = 0.85;
const SECTION_SAMPLE_ROW_COUNT = 100;
/** Bounds the detection work; a real file has one section for each account or card. */
const MAX_SECTION_COUNT = 20;
const MAX_CONTINUATION_ROW_COUNT = 10;

/** Detects the columns of a later table in the same file, such as a card's rows under an account's. */
function detectSectionLayout(
  sectionRows: string[][],
  fileLayout: StatementLayout,
  accountCurrency: string,
): StatementLayout {
  const layout = detectLayout({ rows: sectionRows }, accountCurrency);
  const { dateOrder, currency } = fileLayout.mapping;
  return {
    ...layout,
    mapping: { ...layout.mapping, dateOrder, currency: layout.mapping.currency ?? currency },
  };
}

/** True for a row that fills only description columns. Text in the first column is a title or footer. */
function isContinuation(cells: readonly string[], { mapping }: StatementLayout): boolean {
  return cells.every(
    (cell, index) => cell.trim() === '' || (index > 0 && mapping.descriptionColumns.includes(index)),
  );
}

/** Reads every row of `table` under `layout.mapping`. Rows that name no currency get `accountCurrency`. */
export function* parseRows(
  table: StatementTable,
  layout: StatementLayout,
  accountCurrency: string,
): ChunkedTask<ParsedStatement> {
  const { lineNumbers } = table;
  const rows = replaceBalancesWithMarks(table.rows, layout);
  const statement: ParsedStatement = { rows: [], unparseableRows: [], skippedRows: [] };
  let parseRow = createRowParser(layout, sampleRows(rows, layout.firstDataRowIndex), accountCurrency);
  const parserBySignature = new Map([[layout.headerSignature, parseRow]]);
  /** The index of the transaction that a continuation row would extend. */
  let previousRowIndex = -Infinity;

  function startSection(headerIndex: number): void {
    const signature = getHeaderSignature(rows[headerIndex]!);
    if (!parserBySignature.has(signature) && parserBySignature.size < MAX_SECTION_COUNT) {
      const sectionRows = rows.slice(headerIndex, headerIndex + SECTION_SAMPLE_ROW_COUNT);
      if (!isTransactionLike(sectionRows[1] ?? [])) return;
      const sectionLayout = detectSectionLayout(sectionRows, layout, accountCurrency);
      parserBySignature.set(signature, createRowParser(sectionLayout, sectionRows, accountCurrency));
    }
    parseRow = parserBySignature.get(signature) ?? parseRow;
  }

  for (let rowIndex = 0; rowIndex < layout.firstDataRowIndex; rowIndex++) {
    statement.skippedRows.push({
      lineNumber: lineNumbers[rowIndex]!,
      cells: rows[rowIndex]!,
      reason: 'title',
    });
  }

  /** Returns the reason of a row that is not a transaction, after acting on a header or a continuation. */
  function handleSkippedRow({ cells, reason }: SkippedRow, rowIndex: number): SkipReason {
    if (isHeaderRow(cells)) {
      startSection(rowIndex);
      previousRowIndex = -Infinity;
      return 'title';
    }
    const previousRow = statement.rows.at(-1);
    const isNearPreviousRow = rowIndex - previousRowIndex <= MAX_CONTINUATION_ROW_COUNT;
    if (reason !== 'title' || !previousRow || !isNearPreviousRow || !isContinuation(cells, layout)) {
      previousRowIndex = -Infinity;
      return reason;
    }
    previousRow.description = appendDescription(previousRow.description, cells.join(' '));
    return 'continuation';
  }

  function addRejectedRow(row: SkippedRow | UnparseableRow, rowIndex: number): void {
    if ('offendingCell' in row) {
      statement.unparseableRows.push(row);
      previousRowIndex = -Infinity;
    } else statement.skippedRows.push({ ...row, reason: handleSkippedRow(row, rowIndex) });
  }

  function isSummaryRow(row: ParsedRow, rowIndex: number): boolean {
    const isHeaderless = layout.headerRowIndex === null;
    return (
      (isHeaderless && isUnlabelledBalance(table, rowIndex, row.description)) ||
      isTotalOf(statement.rows, row)
    );
  }

  for (let rowIndex = layout.firstDataRowIndex; rowIndex < rows.length; rowIndex++) {
    if (rowIndex % CHUNK_ROW_COUNT === 0) yield (PARSED_PROGRESS * rowIndex) / rows.length;
    const cells = rows[rowIndex]!;
    const lineNumber = lineNumbers[rowIndex]!;
    const row = parseRow(cells, lineNumber);
    const isEdgeRow = rowIndex === 0 || rowIndex === rows.length - 1;
    if ('reason' in row) addRejectedRow(row, rowIndex);
    else if (isEdgeRow && isSummaryRow(row, rowIndex)) {
      statement.skippedRows.push({ lineNumber, cells, reason: 'balance' });
    } else {
      statement.rows.push(row);
      previousRowIndex = rowIndex;
    }
  }

  const markCashWithdrawals = createCashWithdrawalMarker();
  for (let rowIndex = 0; rowIndex < statement.rows.length; rowIndex += CHUNK_ROW_COUNT) {
    markCashWithdrawals(statement.rows.slice(rowIndex, rowIndex + CHUNK_ROW_COUNT));
    yield PARSED_PROGRESS + ((1 - PARSED_PROGRESS) * rowIndex) / statement.rows.length;
  }
  return statement;
}
