import type { CategoryKey } from '@tallyroll/common/categories';

import { containsRole, findIntroducer, hasRole, type Lexeme } from './lexeme';

/** Their names also mean a kind of payment, as in "restaurant bills". The least specific comes first. */
const GENERIC_CATEGORIES: (CategoryKey | undefined)[] = ['fees', 'subscriptions', 'utilities', 'shopping'];

/** Italian "spesa" is groceries in "per la spesa" and an expense in "la spesa più alta". */
function namesCategory(lexemes: Lexeme[], index: number, hasMerchant: boolean): boolean {
  if (!hasRole(lexemes[index], 'spendingNoun', 'purchaseNoun', 'visitVerb')) return true;
  const introducer = findIntroducer(lexemes, index);
  if (hasRole(introducer, 'categoryNoun')) return true;
  const governor = introducer && lexemes[lexemes.indexOf(introducer) - 1];
  const isAggregated =
    !containsRole(lexemes, 'spendVerb') &&
    hasRole(governor, 'sum', 'count', 'average', 'list', 'breakdown', 'max', 'min');
  const isModified = hasRole(lexemes[index + 1], 'max', 'min', 'average');
  const isOnlyFilter = !hasMerchant && !lexemes[index + 1]?.category && !lexemes[index + 1]?.isTerm;
  const isPriced =
    lexemes[index]!.category === 'groceries' &&
    containsRole(lexemes, 'costVerb') &&
    !containsRole(lexemes, 'max', 'min');
  const isTopic = hasRole(introducer, 'topicPreposition') && !isAggregated;
  return (isTopic || isPriced) && !isModified && isOnlyFilter;
}

/** German "essen" is food in "für Essen" and a visit to a restaurant in "ich war essen". */
function resolveMealVerb(lexemes: Lexeme[], lexeme: Lexeme, index: number): Lexeme {
  const isVerb =
    hasRole(lexeme, 'mealVerb') &&
    containsRole(lexemes, 'visitVerb') &&
    !containsRole(lexemes, 'howMuch') &&
    !hasRole(findIntroducer(lexemes, index), 'topicPreposition');
  return isVerb ? { ...lexeme, category: 'eatingOut' } : lexeme;
}

function getLexemesBetween(lexemes: Lexeme[], first: Lexeme, second: Lexeme): Lexeme[] {
  const indexes = [lexemes.indexOf(first), lexemes.indexOf(second)];
  return lexemes.slice(Math.min(...indexes) + 1, Math.max(...indexes));
}

function getSpecificity({ category }: Lexeme): number {
  return GENERIC_CATEGORIES.includes(category) ? GENERIC_CATEGORIES.indexOf(category) : Infinity;
}

/** True when `other` replaces the category `name`: "food in restaurants", "school fees", "Netflix subscription". */
function isNarrowedBy(lexemes: Lexeme[], name: Lexeme, other: Lexeme): boolean {
  const gap = getLexemesBetween(lexemes, name, other);
  if (containsRole(gap, 'conjunction')) return false;
  if (name.category === 'groceries') return other.category === 'eatingOut';
  // A merchant's fees are a part of its payments: "PayPal fees".
  if (name.category === 'fees' && other.isTerm) return false;
  const isAdjacent = gap.every(
    (lexeme) =>
      hasRole(lexeme, 'link', 'article') ||
      (name.category === 'subscriptions' && hasRole(lexeme, 'topicPreposition', 'merchantPreposition')),
  );
  return isAdjacent && getSpecificity(name) < getSpecificity(other);
}

/** Returns null for two categories without a conjunction, such as "food on holiday". A query would add them up. */
export function parseCategories(lexemes: Lexeme[], merchants: Lexeme[]): CategoryKey[] | null {
  const resolved = lexemes.map((lexeme, index) => resolveMealVerb(lexemes, lexeme, index));
  const candidates = resolved.filter(
    ({ category }, index) => category && namesCategory(resolved, index, merchants.length > 0),
  );
  const names = candidates.filter(
    (name) => ![...candidates, ...merchants].some((other) => isNarrowedBy(resolved, name, other)),
  );
  const isList = names.slice(1).every((name, index) => {
    const previous = names[index]!;
    const gap = getLexemesBetween(resolved, previous, name);
    return previous.category === name.category || containsRole(gap, 'conjunction');
  });
  return isList ? [...new Set(names.map(({ category }) => category!))] : null;
}
