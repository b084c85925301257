import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { runSynchronously } from '../app/src/domain/runInChunks';
import { detectLayout } from '../app/src/domain/statements/detectLayout';
import { installTextDecoder } from '../app/src/domain/statements/installTextDecoder';
import { parseRows } from '../app/src/domain/statements/parseRows';
import { readStatementFile } from '../app/src/domain/statements/readStatementFile';
import type { DateOrder, ParsedRow } from '../app/src/domain/statements/types';

import { toDecimalString } from '@tallyroll/common/money';

const USAGE = 'Usage: npm run -s statements:parse -- [--date-order DMY|MDY] FILE...';
/** The ISO 4217 code for "no currency". It stands in for the account's, which the command does not have. */
const UNKNOWN_CURRENCY = 'XXX';

function formatRow(row: ParsedRow) {
  const { date, amount, currency, originalAmount, originalCurrency, description, isCashWithdrawal } = row;
  return {
    date,
    amount: toDecimalString(amount, currency),
    currency: currency === UNKNOWN_CURRENCY ? null : currency,
    originalAmount: originalAmount === null ? null : toDecimalString(originalAmount, originalCurrency!),
    originalCurrency,
    description,
    isCashWithdrawal,
  };
}

/** `dateOrder` answers the day/month question, so it applies only to a file whose dates fit both orders. */
async function parseFile(file: string, dateOrder: DateOrder | undefined) {
  const table = await readStatementFile(await readFile(file));
  const layout = detectLayout(table);
  if (dateOrder && layout.dateAmbiguity) layout.mapping.dateOrder = dateOrder;
  const { rows, unparseableRows } = runSynchronously(parseRows(table, layout, UNKNOWN_CURRENCY));
  return {
    file,
    currency: layout.mapping.currency,
    isDateOrderAmbiguous: layout.dateAmbiguity !== null && !dateOrder,
    rows: rows.map(formatRow),
    unparseableRowCount: unparseableRows.length,
  };
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const dateOrder = values['date-order'];
  if (files.length === 0 || (dateOrder !== undefined && dateOrder !== 'DMY' && dateOrder !== 'MDY'))
    throw new Error(USAGE);

  installTextDecoder();
  for (const file of files) {
    const result = await parseFile(file, dateOrder).catch((error: Error) => ({ file, error: error.message }));
    console.log(JSON.stringify(result));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
