import type { SpendingQuery } from '@tallyroll/common/api/ask';
import { sumAmounts } from '@tallyroll/common/money';

import { countUnits, getCoveredRange } from './averagePeriod';
import { createScopeFilter } from './createScopeFilter';
import { groupMatches, type MatchGroup } from './groupMatches';
import { resolvePeriod } from './resolvePeriod';
import { resolveScope, type Scope } from './resolveScope';
import type { CalendarDate } from '../calendar/calendarDates';
import { type Category, INCOME_CATEGORY_ID } from '../ledger/category';
import type { Ledger } from '../ledger/ledger';
import type { TransactionFilter } from '../ledger/transactionFilter';
import { filterTransactions, type TransactionMatch } from '../search/filterTransactions';

export interface AnswerContext {
  ledger: Ledger;
  categories: readonly Category[];
  today: CalendarDate;
}

export interface RankedGroup extends MatchGroup {
  figure: number;
}

export interface Answer {
  query: SpendingQuery;
  scope: Scope;
  isIncome: boolean;
  /** Selects `matches` and those with a pending rate. It holds the period. */
  filter: TransactionFilter;
  /** By amount for `max` and `min`, otherwise newest first. Spending and income are both positive. */
  matches: TransactionMatch[];
  /** A count for the aggregate `count`, otherwise minor units of the base currency. It is the first group's, if any. */
  figure: number;
  groups: RankedGroup[];
  /** The transactions that `figure` leaves out because their rate is pending. */
  pendingCount: number;
}

function findMatches(ledger: Ledger, filter: TransactionFilter, isIncome: boolean): TransactionMatch[] {
  const { matches } = filterTransactions(ledger, filter);
  if (!isIncome) return matches;
  return matches
    .filter(({ transaction }) => !transaction.excludeReason)
    .map(({ transaction }) => ({ transaction, amount: transaction.baseAmount ?? 0 }));
}

/** A refund lowers a total, but is no purchase to count or compare. */
function isRefund({ transaction }: TransactionMatch): boolean {
  return transaction.amount > 0 && transaction.categoryId !== INCOME_CATEGORY_ID;
}

function sortMatches(matches: TransactionMatch[], { aggregate }: SpendingQuery): TransactionMatch[] {
  if (aggregate !== 'max' && aggregate !== 'min') return matches;
  const direction = aggregate === 'max' ? -1 : 1;
  return matches.sort((left, right) => direction * (left.amount - right.amount));
}

/** Runs `query` on the ledger. Returns null when its period or its categories make no sense together. */
export function answerQuery(
  question: string,
  query: SpendingQuery,
  { ledger, categories, today }: AnswerContext,
): Answer | null {
  const { aggregate, averageUnit, groupBy, isAscending } = query;
  const period = resolvePeriod(query.period, today);
  const scope = resolveScope(question, query, ledger, categories);
  const isIncome = scope.categoryIds.includes(INCOME_CATEGORY_ID);
  if (!period || (isIncome && scope.categoryIds.length > 1)) return null;

  const coveredRange = averageUnit && getCoveredRange(period, averageUnit, ledger, today);
  const scopeFilter = createScopeFilter(scope, coveredRange ?? period, ledger, categories);
  const scopeMatches = findMatches(ledger, scopeFilter, isIncome);
  const includesRefunds = aggregate === 'sum' || aggregate === 'list' || averageUnit !== undefined;
  const matches = includesRefunds ? scopeMatches : scopeMatches.filter((match) => !isRefund(match));
  const filter =
    matches.length === scopeMatches.length
      ? scopeFilter
      : { ...scopeFilter, transactionIds: matches.map(({ transaction }) => transaction.id) };
  const countedMatches = sortMatches(
    aggregate === 'count' ? matches : matches.filter(({ transaction }) => transaction.baseAmount !== null),
    query,
  );

  function getFigure(amount: number, transactionCount: number): number {
    if (aggregate === 'count') return transactionCount;
    if (aggregate === 'max' || aggregate === 'min') return countedMatches[0]?.amount ?? 0;
    if (aggregate !== 'average' || transactionCount === 0) return amount;
    return Math.round(amount / (coveredRange ? countUnits(coveredRange, averageUnit) : transactionCount));
  }

  const groups = (groupBy ? groupMatches(countedMatches, groupBy) : [])
    .map((group) => ({ ...group, figure: getFigure(group.amount, group.transactionCount) }))
    .sort((left, right) => (isAscending ? 1 : -1) * (left.figure - right.figure));
  const figure =
    groups[0]?.figure ??
    getFigure(sumAmounts(countedMatches.map(({ amount }) => amount)), countedMatches.length);
  const pendingCount = matches.length - countedMatches.length;
  return { query, scope, isIncome, filter, matches: countedMatches, figure, groups, pendingCount };
}
