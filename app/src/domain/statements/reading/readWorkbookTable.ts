import { findCurrencyCandidates } from '@tallyroll/common/currencySymbols';
import { type CellObject, read, SSF, type WorkBook, type WorkSheet } from 'xlsx';

import { type ChunkedTask, scaleProgress } from '../../runInChunks';
import { findHeader } from '../detection/findHeader';
import { MAX_COLUMN_COUNT } from '../limits';
import { convertSerialToDate } from '../parsing/dateText';
import { StatementError } from '../StatementError';
import type { StatementTable } from '../types';
import { appendRow } from './appendRow';
import { expandArchive } from './expandArchive';
import { unwrapSingleColumn } from './readCsvTable';

const CHUNK_ROW_COUNT = 500;
const EXPANDED_PROGRESS = 0.3;
const PARSED_PROGRESS = 0.8;
/** Days from the 1900 epoch of serial dates to the 1904 epoch. */
const EPOCH_1904_OFFSET = 1462;
/** Enough for any amount, and drops binary noise such as 0.30000000000000004. */
const MAX_DECIMAL_COUNT = 6;
/** A number format's own currency: "[$€-407]", "\"zł\"" or a bare sign. A bare "$" follows the reader's locale. */
const FORMAT_CURRENCY_PATTERN = /\[\$([^\]-]+)|"\s*([A-Z]{3}|R\$)\s*"|([€£₴₽])/;

function formatNumber(value: number): string {
  const text = String(Number(value.toFixed(MAX_DECIMAL_COUNT)));
  // A fourth decimal keeps 1.234 from being read as a thousands group.
  return text.at(-4) === '.' ? `${text}0` : text;
}

/** Returns a function that writes a cell as text which reads the same in every locale. */
function createCellFormatter(workbook: WorkBook): (cell: CellObject | undefined) => string {
  const serialOffset = workbook.Workbook?.WBProps?.date1904 ? EPOCH_1904_OFFSET : 0;
  const formatterByNumberFormat = new Map<string, (value: number) => string>();

  function createNumberFormatter(numberFormat: string): (value: number) => string {
    if (SSF.is_date(numberFormat)) {
      // A serial below 1 is a time of day.
      return (value) => (value < 1 ? SSF.format('hh:mm', value) : convertSerialToDate(value + serialOffset));
    }
    const currencySymbol = FORMAT_CURRENCY_PATTERN.exec(numberFormat)?.slice(1).find(Boolean);
    const isCurrency = currencySymbol !== undefined && findCurrencyCandidates(currencySymbol).length > 0;
    return isCurrency ? (value) => `${formatNumber(value)} ${currencySymbol}` : formatNumber;
  }

  return (cell) => {
    if (cell?.v === undefined) return '';
    if (cell.t === 'e') return '#N/A';
    if (typeof cell.v !== 'number') return String(cell.v);
    const numberFormat = String(cell.z ?? '');
    if (!formatterByNumberFormat.has(numberFormat)) {
      formatterByNumberFormat.set(numberFormat, createNumberFormatter(numberFormat));
    }
    return formatterByNumberFormat.get(numberFormat)!(cell.v);
  };
}

function* readWorksheet(
  worksheet: WorkSheet,
  formatCell: (cell: CellObject | undefined) => string,
): ChunkedTask<StatementTable> {
  const table: StatementTable = { rows: [], lineNumbers: [] };
  const cellRows: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
  for (let rowIndex = 0; rowIndex < cellRows.length; rowIndex++) {
    const cells = cellRows[rowIndex];
    if (cells) appendRow(table, Array.from(cells.slice(0, MAX_COLUMN_COUNT), formatCell), rowIndex + 1);
    if (rowIndex % CHUNK_ROW_COUNT === 0) yield rowIndex / cellRows.length;
  }
  return yield* unwrapSingleColumn(table);
}

/** Joins the worksheets that have a statement header, numbering rows on from one to the next. */
function joinWorksheets(tables: readonly StatementTable[]): StatementTable {
  const statementTables = tables.filter(({ rows }) => findHeader(rows)?.isRecognized);
  const [largestTable] = [...tables].sort((left, right) => right.rows.length - left.rows.length);
  const joinedTable: StatementTable = { rows: [], lineNumbers: [] };
  if (statementTables.length <= 1) return statementTables[0] ?? largestTable ?? joinedTable;
  for (const { rows, lineNumbers } of statementTables) {
    const lineOffset = joinedTable.lineNumbers.at(-1) ?? 0;
    rows.forEach((cells, index) => appendRow(joinedTable, cells, lineOffset + lineNumbers[index]!));
  }
  return joinedTable;
}

function* parseWorkbook(bytes: Uint8Array, isZipArchive: boolean): ChunkedTask<WorkBook> {
  try {
    const data = isZipArchive ? yield* scaleProgress(expandArchive(bytes), 0, EXPANDED_PROGRESS) : bytes;
    return read(data, { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false });
  } catch (error) {
    if (error instanceof StatementError) throw error;
    // xlsx has no error codes.
    if (/password|encrypt/i.test(String(error))) {
      throw new StatementError('passwordProtected', 'The workbook is password-protected', { cause: error });
    }
    throw new StatementError('corruptWorkbook', `The workbook is corrupt: ${String(error)}`, {
      cause: error,
    });
  }
}

export function* readWorkbookTable(bytes: Uint8Array, isZipArchive: boolean): ChunkedTask<StatementTable> {
  const workbook = yield* parseWorkbook(bytes, isZipArchive);
  const formatCell = createCellFormatter(workbook);
  const tables: StatementTable[] = [];
  for (const [index, name] of workbook.SheetNames.entries()) {
    if (workbook.Workbook?.Sheets?.[index]?.Hidden) continue;
    // xlsx omits a worksheet that it cannot parse.
    if (!workbook.Sheets[name]) throw new StatementError('corruptWorkbook', `Worksheet "${name}" is corrupt`);
    tables.push(yield* scaleProgress(readWorksheet(workbook.Sheets[name], formatCell), PARSED_PROGRESS, 1));
  }
  return joinWorksheets(tables);
}
