import type { Aggregate, GroupBy, SpendingQuery } from '@tallyroll/common/api/ask';

import { containsRole, hasRole, type Lexeme } from './lexeme';
import type { Filters } from './parseFilters';
import type { Role } from './vocabulary/Vocabulary';

export type Aggregation = Pick<SpendingQuery, 'aggregate' | 'groupBy' | 'isAscending'>;

const RANKING_ROLES: Role[] = ['most', 'least', 'mostOften'];

/** French "où" (where) and "ou" (or) differ only by an accent. */
function asksWhere(lexemes: Lexeme[]): boolean {
  return lexemes.some((lexeme, index) => {
    const previous = lexemes[index - 1];
    const joinsFilters = hasRole(lexeme, 'conjunction') && (previous?.isTerm || previous?.category);
    return hasRole(lexeme, 'where') && !joinsFilters;
  });
}

/** True for "the category groceries" and "магазин Ашан", where the noun only labels a filter. */
function labelsFilter(lexemes: Lexeme[], index: number): boolean {
  const previous = lexemes[index - 1];
  if (hasRole(previous, 'selector') && !hasRole(previous, 'topicPreposition')) return false;
  const next = lexemes.slice(index + 1).find((lexeme) => !hasRole(lexeme, 'article', 'link'));
  const isCategoryNoun = hasRole(lexemes[index], 'categoryNoun');
  return [previous, next].some((neighbor) =>
    isCategoryNoun ? neighbor?.category && neighbor.roles.length === 0 : neighbor?.isTerm,
  );
}

function findGroupNoun(lexemes: Lexeme[]): GroupBy | null {
  const isGrouping = containsRole(lexemes, 'selector', 'breakdown', 'max', 'min', ...RANKING_ROLES);
  const noun = lexemes.find(
    (lexeme, index) =>
      hasRole(lexeme, 'categoryNoun', 'merchantNoun') &&
      // English "shop" is also a verb.
      (!hasRole(lexeme, 'visitVerb') || hasRole(lexemes[index - 1], 'selector', 'max', 'mostOften')) &&
      !labelsFilter(lexemes, index),
  );
  if (!noun) return null;
  if (hasRole(noun, 'categoryNoun')) return 'category';
  return isGrouping ? 'merchant' : null;
}

function isQuestionWord(lexeme: Lexeme | undefined): boolean {
  return (
    hasRole(lexeme, 'what') || (hasRole(lexeme, 'selector') && !hasRole(lexeme, 'topicPreposition', 'per'))
  );
}

function findImpliedGroup(lexemes: Lexeme[], filters: Filters): GroupBy | null {
  if (asksWhere(lexemes)) return 'merchant';
  // One category splits by merchant: "Which supermarket do I spend most at?"
  const groupBy = filters.categories.length === 1 ? 'merchant' : 'category';
  if (containsRole(lexemes, 'breakdown')) return groupBy;
  // "What do I buy most?" asks for items, which are not a group.
  const ranksItems = groupBy === 'category' && containsRole(lexemes, 'buyVerb', 'mostOften');
  return containsRole(lexemes, ...RANKING_ROLES) && !ranksItems && lexemes.some(isQuestionWord)
    ? groupBy
    : null;
}

function asksForCount(lexemes: Lexeme[]): boolean {
  // French "combien de" counts, except before a category: "combien de frais bancaires".
  const isCount = (lexeme: Lexeme, index: number) =>
    hasRole(lexeme, 'count', 'mostOften') && !(hasRole(lexeme, 'howMuch') && lexemes[index + 1]?.category);
  if (lexemes.some(isCount)) return true;
  return containsRole(lexemes, 'howMuch') && containsRole(lexemes, 'countedNoun');
}

/** False where the noun is a topic ("на покупки") or a modifier ("expense category"). */
function namesPurchase(lexemes: Lexeme[]): boolean {
  return lexemes.some(
    (lexeme, index) =>
      hasRole(lexeme, 'purchaseNoun') &&
      !hasRole(lexemes[index - 1], 'topicPreposition') &&
      !hasRole(lexemes[index + 1], 'categoryNoun'),
  );
}

function findUngroupedAggregate(lexemes: Lexeme[]): Aggregate {
  if (containsRole(lexemes, 'latest', 'previous', 'trailing')) return 'list';
  if (containsRole(lexemes, 'howMuch', 'sum')) return 'sum';
  if (containsRole(lexemes, 'list', 'buyVerb')) return 'list';
  const selectsPurchases = lexemes.some(
    (lexeme, index) => lexeme.category && isQuestionWord(lexemes[index - 1]),
  );
  if (selectsPurchases) return 'list';
  return namesPurchase(lexemes) && !containsRole(lexemes, 'spendVerb', 'costVerb', 'spendingNoun')
    ? 'list'
    : 'sum';
}

/** Returns null for a combination that a query cannot express, such as a comparison. */
export function parseAggregation(lexemes: Lexeme[], filters: Filters): Aggregation | null {
  const groupNoun = findGroupNoun(lexemes);
  const groupBy = groupNoun ?? findImpliedGroup(lexemes, filters);
  const isAverage = containsRole(lexemes, 'average');

  if (containsRole(lexemes, 'max', 'min')) {
    const isMinimum = containsRole(lexemes, 'min');
    const ranksGroups = groupNoun && filters.itemTerms.length === 0 && !namesPurchase(lexemes);
    if (!ranksGroups) return isAverage ? null : { aggregate: isMinimum ? 'min' : 'max', groupBy: null };
    return { aggregate: isAverage ? 'average' : 'sum', groupBy, isAscending: isMinimum || undefined };
  }

  if (!groupBy) {
    // Without a group, "more" is a comparison, and "in shops" is a filter that cannot be applied.
    const hasUnusedNoun =
      filters.merchants.length === 0 &&
      lexemes.some((lexeme) => hasRole(lexeme, 'merchantNoun') && !hasRole(lexeme, 'visitVerb'));
    if (containsRole(lexemes, ...RANKING_ROLES) || hasUnusedNoun) return null;
  }
  const isAscending = containsRole(lexemes, 'least') || undefined;
  if (asksForCount(lexemes)) return isAverage ? null : { aggregate: 'count', groupBy, isAscending };
  if (isAverage) return { aggregate: 'average', groupBy, isAscending };
  if (!groupBy) return { aggregate: findUngroupedAggregate(lexemes), groupBy };
  const ranksVisits =
    containsRole(lexemes, 'most') &&
    containsRole(lexemes, 'visitVerb') &&
    !containsRole(lexemes, 'spendVerb', 'spendingNoun', 'costVerb');
  return { aggregate: ranksVisits ? 'count' : 'sum', groupBy, isAscending };
}
