import { sumAmounts } from '@tallyroll/common/money';

import { toKeywordText } from '../keywords';
import type { ParsedRow, StatementTable } from '../types';
import { hasSummaryKeyword } from './rowKeywords';

/** Headerless exports state the balance in a first or last row that is shorter and names only the account. */
export function isUnlabelledBalance(
  { rows }: StatementTable,
  rowIndex: number,
  description: string,
): boolean {
  const innerRow = rows[rowIndex === 0 ? 1 : rowIndex - 1];
  return (
    innerRow !== undefined && rows[rowIndex]!.length < innerRow.length && !/[^\d\s]{3}/.test(description)
  );
}

/** "Total" is also a shop, so a dated row of that name is a total only if it is the sum of the rows above. */
export function isTotalOf(rows: readonly ParsedRow[], { description, amount }: ParsedRow): boolean {
  return (
    rows.length > 1 &&
    hasSummaryKeyword(toKeywordText(description)) &&
    amount === sumAmounts(rows.map((row) => row.amount))
  );
}
