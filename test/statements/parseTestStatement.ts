import { runSynchronously } from '../../app/src/domain/runInChunks';
import { detectLayout } from '../../app/src/domain/statements/detectLayout';
import { parseRows } from '../../app/src/domain/statements/parseRows';
import { readCsvTable } from '../../app/src/domain/statements/reading/readCsvTable';
import {
  DESCRIPTION_SEPARATOR,
  type ParsedRow,
  type StatementTable,
} from '../../app/src/domain/statements/types';

import { toDecimalString } from '@tallyroll/common/money';

/** The ISO 4217 code for "no currency", which shows that a file named none. */
const NO_CURRENCY = 'XXX';

export function parseTable(table: StatementTable, accountCurrency = NO_CURRENCY) {
  const layout = detectLayout(table, accountCurrency);
  return { table, layout, ...runSynchronously(parseRows(table, layout, accountCurrency)) };
}

/** Parses CSV text, without the indentation of a template literal. */
export function parseCsv(text: string, accountCurrency = NO_CURRENCY) {
  return parseTable(runSynchronously(readCsvTable(text.replace(/^ +/gm, ''))), accountCurrency);
}

/** "2025-03-14 -12.50 EUR Payee", followed by whichever of "(-14.00 USD)", "[cash]" and "[pending]" apply. */
export function formatRow(row: ParsedRow): string {
  const { date, amount, currency, originalAmount, originalCurrency } = row;
  return [
    date,
    toDecimalString(amount, currency),
    currency !== NO_CURRENCY && currency,
    row.description.split(DESCRIPTION_SEPARATOR)[0],
    originalCurrency && `(${toDecimalString(originalAmount!, originalCurrency)} ${originalCurrency})`,
    row.isCashWithdrawal && '[cash]',
    row.isPending && '[pending]',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the rows of CSV text as `formatRow` writes them, then "reason: cell" for each unparseable row. */
export function summarizeCsv(text: string): string[] {
  const { rows, unparseableRows } = parseCsv(text);
  return [
    ...rows.map(formatRow),
    ...unparseableRows.map((row) => `${row.reason}: ${row.offendingCell}`.trim()),
  ];
}
