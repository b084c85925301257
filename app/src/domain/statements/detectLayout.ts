import {
  type DecimalSeparator,
  findDecimalSeparator,
  guessDecimalSeparator,
} from '@tallyroll/common/amountText';
import { getCurrencyExponent } from '@tallyroll/common/currencies';

import { type AmountColumns, detectAmountColumns } from './detection/detectAmountColumns';
import { detectCurrency, detectCurrencyColumns } from './detection/detectCurrency';
import { detectDateColumns, detectDateOrder } from './detection/detectDates';
import { detectDirectionColumn, detectSpendingPositive } from './detection/detectSign';
import { detectTextColumns } from './detection/detectTextColumns';
import { findHeader, getHeaderSignature } from './detection/findHeader';
import { type ColumnProfile, profileColumns } from './detection/profileColumns';
import { sampleTransactions } from './detection/sampleTransactions';
import { findMostCommon } from './detection/statistics';
import { toKeywordText } from './keywords';
import { COLUMN_ROLES } from './mappingSchema';
import { hasSummaryKeyword } from './parsing/rowKeywords';
import { type ColumnRole, type StatementLayout, type StatementMapping, type StatementTable } from './types';

/** How many rows around the transactions are searched for the currency. */
const MAX_TITLE_ROW_COUNT = 30;
const MAX_FOOTER_ROW_COUNT = 5;

function findFirstDatedRow(rows: readonly string[][], dateColumn: ColumnProfile | undefined): number {
  if (!dateColumn) return 0;
  return Math.max(
    0,
    rows.findIndex((cells) => cells.length > 1 && /\d/.test(cells[dateColumn.index] ?? '')),
  );
}

function detectDecimalSeparator(amountColumns: AmountColumns, currency: string | null): DecimalSeparator {
  const { amount, debit, credit, balance, originalAmount } = amountColumns;
  const digitTexts = [amount, debit, credit, balance, originalAmount].map((column) =>
    (column?.amounts ?? []).flatMap((cell) => cell?.digits ?? []),
  );
  for (const texts of digitTexts) {
    const separator = findMostCommon(texts.flatMap((digits) => findDecimalSeparator(digits) ?? []));
    if (separator) return separator;
  }
  // Every amount is an integer or looks like "1.234", which has decimals only in a three-decimal currency.
  const digits = digitTexts.flat().find((text) => /[.,]/.test(text)) ?? '';
  if (currency !== null && getCurrencyExponent(currency) === 3) return digits.includes(',') ? ',' : '.';
  return guessDecimalSeparator(digits);
}

function toColumnIndexes(profiles: Partial<Record<ColumnRole, ColumnProfile>>): StatementMapping['columns'] {
  return Object.fromEntries(
    COLUMN_ROLES.flatMap((role) => (profiles[role] ? [[role, profiles[role].index]] : [])),
  );
}

/**
 * Finds the header and proposes a mapping, from a sample of rows. `accountCurrency` settles a symbol such as "$".
 * A table whose columns are not recognised gets an incomplete mapping, for the user to finish.
 */
export function detectLayout(
  { rows }: Pick<StatementTable, 'rows'>,
  accountCurrency: string | null = null,
): StatementLayout {
  const header = findHeader(rows);
  const sample = sampleTransactions(rows, header);
  const columnNames = header?.names ?? [];
  const columnCount = Math.max(columnNames.length, ...sample.map((cells) => cells.length));
  const profiles = profileColumns(sample, columnNames, columnCount);

  const dateColumns = detectDateColumns(profiles);
  const otherColumns = profiles.filter((profile) => !dateColumns.includes(profile));
  const amountColumns = detectAmountColumns(otherColumns);
  const currencyColumns = detectCurrencyColumns(otherColumns, amountColumns);
  const direction = detectDirectionColumn(otherColumns, sample, amountColumns);
  const assignedColumns = [...Object.values(amountColumns), ...Object.values(currencyColumns), direction];
  const { descriptionColumns, partyColumns, ...textColumns } = detectTextColumns(
    otherColumns.filter((profile) => !assignedColumns.includes(profile)),
  );

  const [date, fallbackDate] = dateColumns;
  const firstDataRowIndex = header ? header.rowIndex + header.rowCount : findFirstDatedRow(rows, date);
  const titleRows = rows.slice(0, Math.min(header?.rowIndex ?? firstDataRowIndex, MAX_TITLE_ROW_COUNT));
  const footerRows = rows
    .slice(Math.max(firstDataRowIndex, rows.length - MAX_FOOTER_ROW_COUNT))
    .filter(
      (cells) => cells.some((cell) => hasSummaryKeyword(toKeywordText(cell))) && !sample.includes(cells),
    );
  const currency = detectCurrency(
    amountColumns,
    currencyColumns.currency,
    [...titleRows, ...footerRows],
    accountCurrency,
  );
  const dateIndexes = dateColumns.map(({ index }) => index);
  const { dateOrder, dateAmbiguity } = detectDateOrder(
    rows,
    firstDataRowIndex,
    dateIndexes,
    date?.filledTexts ?? [],
  );
  const signTextColumns = descriptionColumns.map((index) => profiles[index]!);
  if (textColumns.category) signTextColumns.push(textColumns.category);

  return {
    headerRowIndex: header?.rowIndex ?? null,
    firstDataRowIndex,
    columnCount,
    columnNames,
    headerSignature: header && getHeaderSignature(columnNames),
    dateAmbiguity,
    mapping: {
      columns: toColumnIndexes({
        date,
        fallbackDate,
        direction,
        ...amountColumns,
        ...currencyColumns,
        ...textColumns,
      }),
      descriptionColumns,
      ...(partyColumns && { partyColumns }),
      dateOrder,
      decimalSeparator: detectDecimalSeparator(amountColumns, currency),
      isSpendingPositive:
        !direction &&
        detectSpendingPositive(amountColumns, signTextColumns, [...columnNames, ...titleRows.flat()]),
      currency,
    },
  };
}
