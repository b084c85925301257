import type { SpendingQuery } from '@tallyroll/common/api/ask';

import { isKnownItem } from './knownNames';
import { containsRole, findIntroducer, hasRole, type Lexeme } from './lexeme';
import { parseCategories } from './parseCategories';
import type { Role } from './vocabulary/Vocabulary';

export type Filters = Pick<SpendingQuery, 'categories' | 'merchants' | 'itemTerms'>;
type TermKind = 'merchants' | 'itemTerms';

const NOUN_ROLES: Role[] = ['spendingNoun', 'purchaseNoun', 'merchantNoun'];
const PREPOSITION_ROLES: Role[] = ['merchantPreposition', 'topicPreposition'];
const CYRILLIC_PATTERN = /\p{Script=Cyrillic}/u;

/** A term without a preposition must be an object or a known name. Otherwise it is a word that was not understood. */
function isInTermPosition(lexemes: Lexeme[], index: number): boolean {
  const term = lexemes[index]!;
  const introducer = findIntroducer(lexemes, index);
  if (term.isBrand || hasRole(introducer, ...PREPOSITION_ROLES, ...NOUN_ROLES)) return true;
  if (hasRole(lexemes[index + 1], ...NOUN_ROLES) || hasRole(introducer, 'visitVerb')) return true;
  // In "what did I buy", the question word is already the object.
  const lacksObject = containsRole(lexemes, 'buyVerb') && !containsRole(lexemes, 'what');
  if (lacksObject || containsRole(lexemes, 'costVerb')) return true;
  const isSingleWord = !term.text.includes(' ');
  if (isSingleWord && hasRole(introducer, 'sum', 'average', 'max', 'min') && !containsRole(lexemes, 'filler'))
    return true;
  return isKnownItem(term.text) || (term.isProperNoun && containsRole(lexemes, 'visitVerb'));
}

function classifyTerm(lexemes: Lexeme[], index: number): TermKind {
  const term = lexemes[index]!;
  const introducer = findIntroducer(lexemes, index);
  const followsMerchantPreposition = hasRole(introducer, 'merchantPreposition');
  const followsTopicPreposition = hasRole(introducer, 'topicPreposition');
  const hasMerchantNoun = hasRole(introducer, 'merchantNoun') || hasRole(lexemes[index + 1], 'merchantNoun');

  if (term.isBrand || hasMerchantNoun) return 'merchants';
  if (followsMerchantPreposition && !followsTopicPreposition) return 'merchants';
  if (isKnownItem(term.text) && !(term.isProperNoun && followsMerchantPreposition)) return 'itemTerms';
  if (hasRole(introducer, 'visitVerb') && !hasRole(introducer, 'filler')) return 'merchants';
  if (term.isProperNoun) return hasRole(introducer, 'buyVerb') ? 'itemTerms' : 'merchants';

  // Spanish "en el mercadillo" is a location, and "en flores" is a topic.
  if (followsMerchantPreposition && hasRole(lexemes[index - 1], 'article')) return 'merchants';
  const isForeignScript =
    !CYRILLIC_PATTERN.test(term.text) && lexemes.some(({ text }) => CYRILLIC_PATTERN.test(text));
  return isForeignScript ? 'merchants' : 'itemTerms';
}

/** Terms of one kind are alternatives, so each after the first needs an "and" or an "or", or is a brand beside another. */
function isList(lexemes: Lexeme[], terms: Lexeme[]): boolean {
  return terms.slice(1).every((term, index) => {
    const gap = lexemes.slice(lexemes.indexOf(terms[index]!), lexemes.indexOf(term));
    // Italian "è più economico di" contains what reads as "e" without its accent.
    if (containsRole(gap, 'max', 'min')) return false;
    return (term.isBrand && gap.length === 1) || containsRole(gap, 'conjunction');
  });
}

/** True for "groceries and Netflix". A query would give only what matches both. */
function hasMixedList(lexemes: Lexeme[]): boolean {
  const getKind = (index: number) => {
    if (lexemes[index]?.isTerm) return classifyTerm(lexemes, index);
    return lexemes[index]?.category && 'categories';
  };
  return lexemes.some((lexeme, index) => {
    // A comma also separates keywords: "coffee, Lidl, March". "È" and "é" are verbs.
    if (!hasRole(lexeme, 'conjunction') || /^[,;èé]$/.test(lexeme.text)) return false;
    const nextIndex = lexemes.findIndex(
      (other, otherIndex) => otherIndex > index && !hasRole(other, 'article', ...PREPOSITION_ROLES),
    );
    const [leftKind, rightKind] = [getKind(index - 1), getKind(nextIndex)];
    return leftKind && rightKind && leftKind !== rightKind;
  });
}

/** Returns null when a word is neither vocabulary nor a merchant or an item. */
export function parseFilters(lexemes: Lexeme[]): Filters | null {
  const terms: Record<TermKind, Lexeme[]> = { merchants: [], itemTerms: [] };
  for (const [index, lexeme] of lexemes.entries()) {
    if (!lexeme.isTerm) continue;
    if (!isInTermPosition(lexemes, index)) return null;
    terms[classifyTerm(lexemes, index)].push(lexeme);
  }
  if (!isList(lexemes, terms.merchants) || !isList(lexemes, terms.itemTerms) || hasMixedList(lexemes))
    return null;

  const categories = parseCategories(lexemes, terms.merchants);
  if (!categories) return null;
  return {
    categories,
    merchants: terms.merchants.map(({ text }) => text),
    itemTerms: terms.itemTerms.map(({ text }) => text),
  };
}
