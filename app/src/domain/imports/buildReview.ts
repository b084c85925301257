import { getMccCategory } from '@tallyroll/common/categorization/mcc';

import { categorizeCredits } from './categorizeCredits';
import { createPayeeReader } from './createPayeeReader';
import { createSuggestionFilter } from './createSuggestionFilter';
import { forEachInChunks } from './forEachInChunks';
import { matchRows } from './matchRows';
import type { ImportReview, ReviewContext, ReviewRow, RowGroup } from './types';
import { type DateRange, getDayNumber } from '../calendar/calendarDates';
import { listTransactions } from '../ledger/ledger';
import { type ChunkedTask, scaleProgress } from '../runInChunks';
import { memoize } from '../statements/memoize';
import type { ParsedRow } from '../statements/types';

export function getRowGroup({ match, parsed }: ReviewRow): RowGroup {
  if (!match || match.kind === 'suggestion') return parsed.isCashWithdrawal ? 'transfer' : 'new';
  return match.kind === 'transfer' ? 'transfer' : 'duplicate';
}

function getPeriod(rows: readonly ParsedRow[]): DateRange | undefined {
  if (!rows[0]) return undefined;
  const period = { startDate: rows[0].date, endDate: rows[0].date };
  for (const { date } of rows) {
    if (date < period.startDate) period.startDate = date;
    if (date > period.endDate) period.endDate = date;
  }
  return period;
}

/** Names, categorises, matches and groups the rows of a statement. It changes nothing in `context`. */
export function* buildReview(
  parsedRows: readonly ParsedRow[],
  context: ReviewContext,
): ChunkedTask<ImportReview> {
  const { accountId, ledger, categories, rules } = context;
  const readPayee = createPayeeReader(context);
  const getDay = memoize(getDayNumber);
  const filterSuggestion = createSuggestionFilter(categories);
  const categorizeMcc = memoize((mcc) => filterSuggestion(getMccCategory(mcc)));
  const rows: ReviewRow[] = [];

  function addRow(parsed: ParsedRow, index: number): void {
    const { merchant, merchantKey, categorization } = readPayee(parsed.description);
    rows.push({
      index,
      parsed,
      dayNumber: getDay(parsed.date),
      merchant,
      merchantKey,
      categorization:
        parsed.mcc && categorization.reason === 'fallback' ? categorizeMcc(parsed.mcc) : categorization,
      isRefund: false,
      match: undefined,
    });
  }

  yield* scaleProgress(forEachInChunks(parsedRows, addRow), 0, 0.45);
  const period = getPeriod(parsedRows);
  const transactions = listTransactions(ledger);
  if (period) yield* scaleProgress(matchRows(rows, period, transactions, context, readPayee), 0.45, 0.9);
  yield* scaleProgress(categorizeCredits(rows, transactions, rules, readPayee), 0.9, 1);

  const rowsByGroup: ImportReview['rowsByGroup'] = { new: [], duplicate: [], transfer: [] };
  for (const row of rows) rowsByGroup[getRowGroup(row)].push(row);
  return { accountId, ledger, rows, rowsByGroup, period };
}
