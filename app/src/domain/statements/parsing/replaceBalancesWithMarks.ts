import { findBalanceSigns } from '../detection/balances';
import { readAmountCell } from '../detection/cellShapes';
import { toKeywordText } from '../keywords';
import { sampleRows } from '../sampleRows';
import type { StatementLayout } from '../types';
import { createAmountReader } from './createAmountReader';
import { hasCreditKeyword } from './rowKeywords';

/**
 * Where the direction column is a running balance, returns `rows` with "+" or "-" in place of each balance that
 * moved by its row's amount. The oldest row has no earlier balance, so its description decides.
 */
export function replaceBalancesWithMarks(
  rows: string[][],
  { mapping, firstDataRowIndex }: StatementLayout,
): string[][] {
  const { amount, direction } = mapping.columns;
  if (amount === undefined || direction === undefined) return rows;
  const sample = sampleRows(rows, firstDataRowIndex);
  if (!sample.some((cells) => readAmountCell(cells[direction] ?? ''))) return rows;

  function readValues(columnIndex: number): (number | null)[] {
    const sampleCells = sample.map((cells) => cells[columnIndex] ?? '');
    const readAmount = createAmountReader(sampleCells, mapping.decimalSeparator);
    return rows.map((cells) => readAmount(cells[columnIndex])?.value ?? null);
  }

  const balances = readValues(direction);
  const signs = findBalanceSigns(readValues(amount), balances);
  const unexplainedEdgeIndexes = [
    balances.findIndex((balance) => balance !== null),
    balances.findLastIndex((balance) => balance !== null),
  ].filter((index) => signs[index] === 0);
  if (unexplainedEdgeIndexes.length === 1) {
    const oldestIndex = unexplainedEdgeIndexes[0]!;
    signs[oldestIndex] = hasCreditKeyword(toKeywordText(rows[oldestIndex]!.join(' '))) ? 1 : -1;
  }
  return rows.map((cells, rowIndex) => {
    const mark = signs[rowIndex]! > 0 ? '+' : '-';
    return signs[rowIndex] === 0 ? cells : cells.map((cell, index) => (index === direction ? mark : cell));
  });
}
