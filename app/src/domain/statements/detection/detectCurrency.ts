import { findCurrencyCandidates } from '@tallyroll/common/currencySymbols';

import type { AmountColumns } from './detectAmountColumns';
import { findCurrencySymbols } from './findCurrencySymbols';
import { classifyCurrencyHeader } from './headerKeywords';
import type { ColumnProfile } from './profileColumns';
import { findMostCommon } from './statistics';

export interface CurrencyColumns {
  currency?: ColumnProfile;
  originalCurrency?: ColumnProfile;
}

/** Picks from the meanings of `symbol`: a bare "$" is the account's dollar or peso. */
export function resolveCurrency(symbol: string, accountCurrency: string | null): string | null {
  const candidates = findCurrencyCandidates(symbol);
  return candidates.find((candidate) => candidate === accountCurrency) ?? candidates[0] ?? null;
}

function findNameSymbols({ amount, debit, credit }: AmountColumns): string[] {
  return [amount, debit, credit].flatMap((column) => findCurrencySymbols(column?.name ?? ''));
}

export function detectCurrencyColumns(
  profiles: readonly ColumnProfile[],
  amountColumns: AmountColumns,
): CurrencyColumns {
  const { originalAmount } = amountColumns;
  const amount = amountColumns.amount ?? amountColumns.credit ?? amountColumns.debit;
  const getKind = ({ headerText }: ColumnProfile) => classifyCurrencyHeader(headerText);
  const columns = profiles.filter((profile) => {
    const isNamedCurrency =
      profile.shape === 'empty' && /curr|wahrung|devise|divisa|moeda|валют/.test(profile.headerText);
    return (
      (profile.shape === 'currency' || (isNamedCurrency && profile !== originalAmount)) &&
      getKind(profile) !== 'ignored'
    );
  });
  const findNeighbor = (candidates: ColumnProfile[], column: ColumnProfile | undefined, offset: number) =>
    column && candidates.find(({ index }) => index === column.index + offset);

  const unassigned = columns.filter((column) => getKind(column) !== 'account');
  const hasNamedCurrency = findNameSymbols(amountColumns).length > 0;
  const originalCurrency =
    columns.find((column) => getKind(column) === 'original') ??
    (originalAmount &&
      (columns.find((column) => getKind(column) === 'transaction') ??
        findNeighbor(unassigned, originalAmount, 1) ??
        (hasNamedCurrency ? unassigned[0] : undefined)));

  const remaining = columns.filter(
    (column) => column !== originalCurrency && column.shape === 'currency' && getKind(column) !== 'original',
  );
  const accountCurrency = remaining.find((column) => getKind(column) === 'account');
  // Under "Amount (EUR)" every amount is in euros, whatever currency the purchase was made in.
  const currency = hasNamedCurrency
    ? accountCurrency
    : (accountCurrency ??
      findNeighbor(remaining, amount, 1) ??
      findNeighbor(remaining, amount, -1) ??
      remaining[0]);
  return { currency, originalCurrency: originalAmount && originalCurrency };
}

/** Returns the file's main currency, from the most direct evidence that names exactly one. */
export function detectCurrency(
  amountColumns: AmountColumns,
  currencyColumn: ColumnProfile | undefined,
  titleRows: readonly string[][],
  accountCurrency: string | null,
): string | null {
  const { amount, debit, credit, balance } = amountColumns;
  const getCellSymbols = (column?: ColumnProfile) =>
    (column?.amounts ?? []).map((cell) => cell?.currencySymbol ?? '').filter(Boolean);
  const symbols = [
    currencyColumn?.filledTexts ?? [],
    [amount, debit, credit].flatMap(getCellSymbols),
    findNameSymbols(amountColumns),
    [...getCellSymbols(balance), ...findCurrencySymbols(balance?.name ?? '')],
    titleRows.flat().flatMap(findCurrencySymbols),
  ]
    .map(findMostCommon)
    .filter((symbol) => symbol !== undefined);

  const candidates = findCurrencyCandidates(symbols[0] ?? '');
  // A code elsewhere in the file says which dollar or peso a "$" is.
  const namedCurrency = symbols
    .map(findCurrencyCandidates)
    .find((codes) => codes.length === 1 && candidates.includes(codes[0]!));
  return namedCurrency?.[0] ?? resolveCurrency(symbols[0] ?? '', accountCurrency);
}
