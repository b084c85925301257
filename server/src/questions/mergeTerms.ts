import { isKnownBrand, isKnownItem } from './knownNames';
import { containsRole, findPredecessor, hasRole, type Lexeme } from './lexeme';
import type { Vocabulary } from './vocabulary/Vocabulary';

const CAPITALIZED_PATTERN = /^\p{Lu}/u;
const LOWER_CASE_WORD_PATTERN = /(?:^|\s)\p{Ll}/u;
const INNER_CAPITALIZED_WORD_PATTERN = /\s\p{Lu}\S*\s+$/u;
const SENTENCE_START_PATTERN = /(?:^|[.?!:]\s)[\s¿¡"«]*$/;
const APOSTROPHE_PATTERN = /^['’ʼ`]$/;
const JOINER_PATTERN = /^['’ʼ`.-]?$/;

/** Joins `first` to `last` into one term, spelled as in `question`. */
function createTerm(question: string, first: Lexeme, last: Lexeme): Lexeme {
  return {
    start: first.start,
    end: last.end,
    text: question.slice(first.start, last.end),
    roles: [],
    isTerm: true,
    isBrand: first.isBrand || last.isBrand,
    isProperNoun: first.isProperNoun || last.isProperNoun,
  };
}

function markProperNouns(question: string, lexemes: Lexeme[]): Lexeme[] {
  if (!LOWER_CASE_WORD_PATTERN.test(question)) return lexemes;
  return lexemes.map((lexeme) => ({
    ...lexeme,
    isProperNoun:
      CAPITALIZED_PATTERN.test(lexeme.text) &&
      !lexeme.period &&
      !/^I\b/.test(lexeme.text) &&
      !SENTENCE_START_PATTERN.test(question.slice(0, lexeme.start)),
  }));
}

function isUnknownName(lexeme: Lexeme | undefined): boolean {
  return lexeme !== undefined && lexeme.isTerm && lexeme.isProperNoun && !lexeme.isBrand;
}

/** Turns capitalized vocabulary words into terms where they are part of a name: "at Total", "Café de Flore". */
function convertNameWords(question: string, lexemes: Lexeme[]): Lexeme[] {
  return lexemes.map((lexeme, index) => {
    if (lexeme.isTerm || !lexeme.isProperNoun) return lexeme;
    const runStart = lexemes.slice(0, index).findLastIndex(({ isProperNoun }) => !isProperNoun) + 1;
    const runEnd = lexemes.findIndex(({ isProperNoun }, otherIndex) => otherIndex > index && !isProperNoun);
    const run = lexemes.slice(runStart, runEnd < 0 ? undefined : runEnd);
    const followsPreposition = hasRole(findPredecessor(lexemes, runStart), 'merchantPreposition');
    const isLinkedToName = hasRole(lexemes[index + 1], 'link') && isUnknownName(lexemes[index + 2]);
    const isCategoryName =
      run.every(({ category }) => category) && !isLinkedToName && !isKnownBrand(lexeme.text);
    const isInName = run.some(({ isTerm }) => isTerm) || (followsPreposition && !isCategoryName);
    return isInName ? createTerm(question, lexeme, lexeme) : lexeme;
  });
}

/** Where nouns are capitalized, an unknown lower-case word after one is a verb: "von Netflix zurückgeholt". */
function markUnknownVerbs(question: string, lexemes: Lexeme[]): Lexeme[] {
  return lexemes.map((lexeme, index) => {
    const isVerb =
      isCommonNoun(lexeme) &&
      LOWER_CASE_WORD_PATTERN.test(lexeme.text) &&
      INNER_CAPITALIZED_WORD_PATTERN.test(question.slice(0, lexeme.start)) &&
      !lexemes[index + 1]?.isTerm &&
      !isKnownItem(lexeme.text);
    return isVerb ? { ...lexeme, isTerm: false, roles: ['unsupported'] } : lexeme;
  });
}

/** True for the parts of "McDonald's", "7-Eleven" and "H&M", but not of "d'essence" or "Amazon-Käufe". */
function isOneWord(question: string, left: Lexeme, right: Lexeme): boolean {
  const joiner = question.slice(left.end, right.start);
  if (!JOINER_PATTERN.test(joiner) || /^[,;-]$/.test(left.text) || /^[,;]$/.test(right.text)) return false;
  if (left.isBrand && right.category) return false;
  if (left.isTerm) return !hasRole(right, 'spendingNoun', 'purchaseNoun', 'occasionNoun', 'visitVerb');
  return right.isTerm && joiner !== '' && !APOSTROPHE_PATTERN.test(joiner);
}

function isName({ isBrand, isProperNoun }: Lexeme): boolean {
  return isBrand || isProperNoun;
}

function isCommonNoun(lexeme: Lexeme): boolean {
  return lexeme.isTerm && !isName(lexeme);
}

function isCategoryOnly(lexeme: Lexeme): boolean {
  return lexeme.category !== undefined && lexeme.roles.length === 0 && lexeme.category !== 'income';
}

/** True for "olive oil", "Aldi Süd" and "dog food", but not for "Starbucks coffee" or "Lidl groceries". */
function isOneTerm(left: Lexeme, right: Lexeme, expectsObject: boolean): boolean {
  if (isCommonNoun(left) && isCategoryOnly(right)) return true;
  if (isCategoryOnly(left) && right.isTerm && !right.isBrand) return true;
  if (!left.isTerm || !right.isTerm) return false;
  // Only the first word of a name can be capitalized: "Львівські круасани".
  if (left.isProperNoun && !left.isBrand && !expectsObject) return true;
  if (left.isProperNoun || right.isProperNoun) return left.isProperNoun === right.isProperNoun;
  if (right.isBrand) return !left.isBrand && !isKnownItem(left.text);
  return !left.isBrand || !isKnownItem(right.text);
}

/** True for "aceite de oliva", "comida para gatos" and "Casa de Pedro", but not for "leche de Mercadona". */
function isLinkedTerm(left: Lexeme, link: Lexeme | undefined, right: Lexeme): boolean {
  if (left.isProperNoun && right.isProperNoun && left.isTerm && right.isTerm) {
    return !right.isBrand && (hasRole(link, 'link') || link?.text === '&');
  }
  return hasRole(link, 'link') && isCommonNoun(right) && (isCommonNoun(left) || isCategoryOnly(left));
}

/** Decides whether each `occasionNoun` is a purchase or a filter. */
function resolveOccasions(lexemes: Lexeme[]): Lexeme[] {
  const hasFilter = lexemes.some(
    (lexeme) => !hasRole(lexeme, 'occasionNoun') && (lexeme.isTerm || lexeme.category),
  );
  return lexemes.map((lexeme, index) => {
    if (!hasRole(lexeme, 'occasionNoun')) return lexeme;
    const isListed = [lexemes[index - 1], lexemes[index + 1]].some((neighbor) =>
      hasRole(neighbor, 'conjunction'),
    );
    if (hasFilter && !isListed) return { ...lexeme, roles: [...lexeme.roles, 'purchaseNoun'] };
    return {
      ...lexeme,
      roles: lexeme.roles.filter((role) => role === 'countedNoun'),
      isTerm: !lexeme.category,
    };
  });
}

/** Joins the words of each merchant or item into one lexeme. */
export function mergeTerms(question: string, lexemes: Lexeme[], vocabulary: Vocabulary): Lexeme[] {
  const expectsObject = containsRole(lexemes, 'buyVerb');
  const merged: Lexeme[] = [];
  const markedLexemes = vocabulary.capitalizesNouns
    ? markUnknownVerbs(question, lexemes)
    : convertNameWords(question, markProperNouns(question, lexemes));
  for (const lexeme of markedLexemes) {
    const previous = merged.at(-1);
    const beforePrevious = merged.at(-2);
    if (previous && (isOneWord(question, previous, lexeme) || isOneTerm(previous, lexeme, expectsObject))) {
      merged.splice(-1, 1, createTerm(question, previous, lexeme));
    } else if (beforePrevious && isLinkedTerm(beforePrevious, previous, lexeme)) {
      merged.splice(-2, 2, createTerm(question, beforePrevious, lexeme));
    } else {
      merged.push(lexeme);
    }
  }
  return resolveOccasions(merged);
}
