import { isTransactionLike, isWrittenDate, readAmountCell } from './cellShapes';
import { classifyDateHeader, classifyNumberHeader, classifyTextHeader, toHeaderText } from './headerKeywords';
import { cleanCell } from '../parsing/cellText';

const MAX_TITLE_ROW_COUNT = 100;
/** Sub-headings, an opening balance or undated pending rows can stand between a header and its first transaction. */
const MAX_HEADER_GAP = 30;
/** The most title rows that hold a date and an amount, such as balances. */
const MAX_SUMMARY_ROW_COUNT = 8;
const MAX_NAME_LENGTH = 80;
const NON_AMOUNT_KINDS = new Set([undefined, 'ignored', 'mcc', 'balance', 'fee']);

export interface Header {
  rowIndex: number;
  /** 2 when a second row names the parts of a merged cell. */
  rowCount: number;
  names: string[];
  /** False when only its position marks the row as a header. */
  isRecognized: boolean;
}

function holdsOnlyNames(texts: readonly string[]): boolean {
  const names = texts.filter(Boolean);
  return names.length >= 2 && !names.some((name) => readAmountCell(name) !== null || isWrittenDate(name));
}

function toHeaderTexts(texts: readonly string[]): string[] {
  return texts.filter((text) => text !== '' && text.length <= MAX_NAME_LENGTH).map(toHeaderText);
}

function isAmountName(headerText: string): boolean {
  return !NON_AMOUNT_KINDS.has(classifyNumberHeader(headerText));
}

/** True if `cells` name a date column and an amount column. */
export function isHeaderRow(cells: readonly string[]): boolean {
  const texts = cells.map(cleanCell);
  if (!holdsOnlyNames(texts)) return false;
  const headerTexts = toHeaderTexts(texts);
  const dateIndex = headerTexts.findIndex((text) => (classifyDateHeader(text) ?? 'other') !== 'other');
  return dateIndex >= 0 && headerTexts.some((text, index) => index !== dateIndex && isAmountName(text));
}

export function getHeaderSignature(names: readonly string[]): string {
  return names
    .map((name) => toHeaderText(name.toLowerCase()).trim())
    .join('|')
    .replace(/\|+$/, '');
}

function createHeader(rows: readonly string[][], rowIndex: number, isRecognized: boolean): Header {
  const names = rows[rowIndex]!.map(cleanCell);
  const subnames = (rows[rowIndex + 1] ?? []).map(cleanCell);
  const hasSubnames =
    holdsOnlyNames(subnames) &&
    !isHeaderRow(subnames) &&
    toHeaderTexts(subnames).filter(isAmountName).length >= 2;
  if (!hasSubnames) return { rowIndex, rowCount: 1, names, isRecognized };
  const mergedNames = Array.from({ length: Math.max(names.length, subnames.length) }, (_, index) =>
    `${names[index] ?? ''} ${subnames[index] ?? ''}`.trim(),
  );
  return { rowIndex, rowCount: 2, names: mergedNames, isRecognized };
}

function hasTransactionBelow(rows: readonly string[][], rowIndex: number): boolean {
  const nextRows = rows.slice(rowIndex + 1, rowIndex + 1 + MAX_HEADER_GAP);
  const nextRow = nextRows.find((cells) => isTransactionLike(cells) || isHeaderRow(cells));
  return nextRow !== undefined && isTransactionLike(nextRow);
}

function hasDescriptionName(cells: readonly string[]): boolean {
  return toHeaderTexts(cells).some(
    (text) =>
      (classifyTextHeader(text) ?? 'ignored') !== 'ignored' &&
      !classifyDateHeader(text) &&
      !isAmountName(text),
  );
}

/** In a language without keywords, the header is a row of names directly above a transaction of similar width. */
function findHeaderByPosition(rows: readonly string[][]): number {
  return rows.slice(0, MAX_TITLE_ROW_COUNT).findIndex((cells, rowIndex) => {
    const nextRow = rows[rowIndex + 1] ?? [];
    const texts = cells.map(cleanCell);
    const isWideEnough = texts.filter(Boolean).length >= nextRow.filter(cleanCell).length - 1;
    return isWideEnough && holdsOnlyNames(texts) && isTransactionLike(nextRow);
  });
}

export function findHeader(rows: readonly string[][]): Header | null {
  // A summary table above the transactions can name a date and an amount too, but no description.
  let headerIndex = -1;
  let transactionCount = 0;
  for (let rowIndex = 0; rowIndex < Math.min(rows.length, MAX_TITLE_ROW_COUNT); rowIndex++) {
    const cells = rows[rowIndex]!;
    if (isHeaderRow(cells) && hasTransactionBelow(rows, rowIndex)) {
      if (hasDescriptionName(cells)) return createHeader(rows, rowIndex, true);
      headerIndex = rowIndex;
    } else if (isTransactionLike(cells) && ++transactionCount > MAX_SUMMARY_ROW_COUNT) break;
  }
  if (headerIndex >= 0) return createHeader(rows, headerIndex, true);
  const rowIndex = findHeaderByPosition(rows);
  const isAboveTransactions =
    rows.slice(0, rowIndex).filter(isTransactionLike).length <= MAX_SUMMARY_ROW_COUNT;
  return rowIndex >= 0 && isAboveTransactions ? createHeader(rows, rowIndex, false) : null;
}
