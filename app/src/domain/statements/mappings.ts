import { findDecimalSeparator, splitAmountText } from '@tallyroll/common/amountText';

import { detectDateOrder } from './detection/detectDates';
import { sampleRows } from './sampleRows';
import type { ColumnRole, StatementLayout, StatementMapping, StatementTable } from './types';

export type RequiredField = 'date' | 'amount';

/** Returns what `mapping` still needs before any row can be read. */
export function findMissingFields({ columns }: StatementMapping): RequiredField[] {
  const hasAmount = (columns.amount ?? columns.debit ?? columns.credit) !== undefined;
  return [
    ...(columns.date === undefined ? ['date' as const] : []),
    ...(hasAmount ? [] : ['amount' as const]),
  ];
}

/**
 * Applies the mapping that the user confirmed for an earlier file with the same header. It answers the day/month
 * question, but what this file itself shows wins: the order of its dates, and its currency.
 */
export function applyRememberedMapping(
  layout: StatementLayout,
  rememberedMapping: StatementMapping,
): StatementLayout {
  const { dateOrder, currency, columns } = layout.mapping;
  const isOrderDetected = layout.dateAmbiguity === null && columns.date === rememberedMapping.columns.date;
  return {
    ...layout,
    dateAmbiguity: null,
    mapping: {
      ...rememberedMapping,
      currency,
      dateOrder: isOrderDetected ? dateOrder : rememberedMapping.dateOrder,
    },
  };
}

/** The roles that a change of each role clears: an amount is one column or a pair, never both. */
const EXCLUSIVE_ROLES: Partial<Record<ColumnRole, readonly ColumnRole[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount', 'direction'],
  credit: ['amount', 'direction'],
};

/** Gives `role` to the column at `columnIndex`, which loses any other role. Null leaves the role without a column. */
export function assignColumn(
  mapping: StatementMapping,
  role: ColumnRole,
  columnIndex: number | null,
): StatementMapping {
  const clearedRoles = [role, ...((columnIndex !== null && EXCLUSIVE_ROLES[role]) || [])];
  const entries = Object.entries(mapping.columns).filter(
    ([otherRole, index]) => index !== columnIndex && !clearedRoles.includes(otherRole as ColumnRole),
  );
  return {
    ...mapping,
    columns: Object.fromEntries(columnIndex === null ? entries : [...entries, [role, columnIndex]]),
  };
}

/** Returns every column that can be part of the description, in order. */
export function getDescriptionColumns({ partyColumns, descriptionColumns }: StatementMapping): number[] {
  return partyColumns ? [partyColumns.payee, partyColumns.payer, ...descriptionColumns] : descriptionColumns;
}

/** Removes a column from the description, or adds it at the end. */
export function toggleDescriptionColumn(mapping: StatementMapping, columnIndex: number): StatementMapping {
  const { partyColumns, ...mappingWithoutParties } = mapping;
  const isParty = columnIndex === partyColumns?.payee || columnIndex === partyColumns?.payer;
  const columns = isParty ? getDescriptionColumns(mapping) : mapping.descriptionColumns;
  const descriptionColumns = columns.includes(columnIndex)
    ? columns.filter((index) => index !== columnIndex)
    : [...columns, columnIndex];
  return { ...(isParty ? mappingWithoutParties : mapping), descriptionColumns };
}

/** Detects the order of the dates in the column that the user has chosen. */
export function detectColumnDateOrder(
  { rows }: StatementTable,
  { firstDataRowIndex }: StatementLayout,
  columnIndex: number,
) {
  const sampleCells = sampleRows(rows, firstDataRowIndex).map((cells) => cells[columnIndex] ?? '');
  return detectDateOrder(rows, firstDataRowIndex, [columnIndex], sampleCells);
}

/** True if an amount column has amounts such as "1.234" and none that shows its decimal separator. */
export function hasAmbiguousAmounts(
  { rows }: StatementTable,
  { firstDataRowIndex, mapping }: StatementLayout,
): boolean {
  const sample = sampleRows(rows, firstDataRowIndex);
  const { amount, debit, credit } = mapping.columns;
  return [amount, debit, credit].some((columnIndex) => {
    if (columnIndex === undefined) return false;
    const digitTexts = sample.flatMap((cells) => splitAmountText(cells[columnIndex] ?? '')?.digits ?? []);
    return digitTexts.some((digits) => /[.,]/.test(digits)) && !digitTexts.some(findDecimalSeparator);
  });
}
