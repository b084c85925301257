import { type SpendingQuery, spendingQuerySchema } from '@tallyroll/common/api/ask';

import { createLexicon, type Lexicon } from './createLexicon';
import { containsRole, hasRole, type Lexeme } from './lexeme';
import { mergeTerms } from './mergeTerms';
import { parseAggregation } from './parseAggregation';
import { type Filters, parseFilters } from './parseFilters';
import { parsePeriod } from './parsePeriod';
import { scanLexemes } from './scanLexemes';
import { tokenizeQuestion } from './tokenizeQuestion';
import { de } from './vocabulary/de';
import { en } from './vocabulary/en';
import { es } from './vocabulary/es';
import { fr } from './vocabulary/fr';
import { it } from './vocabulary/it';
import { pt } from './vocabulary/pt';
import { ru } from './vocabulary/ru';
import { uk } from './vocabulary/uk';
import type { Role } from './vocabulary/Vocabulary';

const MONEY_ROLES: Role[] = [
  'spendVerb',
  'buyVerb',
  'costVerb',
  'spendingNoun',
  'purchaseNoun',
  'howMuch',
  'sum',
];
const AGGREGATE_ROLES: Role[] = ['count', 'average', 'max', 'min', 'list', 'latest', 'most', 'mostOften'];

let lexicons: Lexicon[] | undefined;

function isAboutSpending(
  lexemes: Lexeme[],
  filters: Filters,
  hasPeriod: boolean,
  isGrouped: boolean,
): boolean {
  const hasFilter = Object.values(filters).some((values) => values.length > 0);
  if (containsRole(lexemes, ...MONEY_ROLES, 'breakdown', 'categoryNoun')) return true;
  if (filters.categories.includes('income') || (hasFilter && hasPeriod)) return true;
  const hasVisitVerb = lexemes.some((lexeme) => hasRole(lexeme, 'visitVerb') && !hasRole(lexeme, 'filler'));
  if (hasVisitVerb || containsRole(lexemes, ...AGGREGATE_ROLES)) return hasFilter || hasPeriod || isGrouped;
  // Keywords alone are a question too: "coffee yesterday".
  const isSentence =
    containsRole(lexemes, 'what', 'where') ||
    lexemes.some(({ roles }) => roles.length === 1 && roles[0] === 'filler');
  return (hasFilter || hasPeriod || isGrouped) && !isSentence;
}

/** True for the 5 of "top 5 stores" and "my last 5 purchases". The answer lists every result in order. */
function isResultLimit(lexemes: Lexeme[], index: number): boolean {
  const [previous, lexeme, next] = [lexemes[index - 1], lexemes[index], lexemes[index + 1]];
  if (!lexeme?.number || previous?.period || next?.period || next?.unit || lexemes[index + 2]?.unit)
    return false;
  return [previous, next].some((neighbor) =>
    hasRole(neighbor, 'max', 'min', 'latest', 'previous', 'trailing'),
  );
}

function parseLexemes(lexemes: Lexeme[]): SpendingQuery | null {
  if (containsRole(lexemes, 'unsupported')) return null;
  const parsedPeriod = parsePeriod(lexemes.filter((_, index) => !isResultLimit(lexemes, index)));
  if (!parsedPeriod) return null;
  const { period, averageUnit, remainingLexemes } = parsedPeriod;
  const filters = parseFilters(remainingLexemes);
  const aggregation = filters && parseAggregation(remainingLexemes, filters);
  if (!filters || !aggregation) return null;
  if (!isAboutSpending(remainingLexemes, filters, period !== null, aggregation.groupBy !== null)) return null;
  if (averageUnit && !['sum', 'average', 'list'].includes(aggregation.aggregate)) return null;

  const query = {
    period,
    ...filters,
    ...aggregation,
    ...(averageUnit && { aggregate: 'average', averageUnit }),
  };
  // The schema refuses values out of range, such as day 45 or quarter 7.
  return spendingQuerySchema.safeParse(query).data ?? null;
}

function countUnknownCharacters(lexemes: Lexeme[]): number {
  return lexemes.reduce(
    (count, { isTerm, isBrand, text }) => count + (isTerm && !isBrand ? text.length : 0),
    0,
  );
}

/**
 * Returns the query that `question` asks for, or null when the question is not understood.
 * It is read in the language whose vocabulary covers most of it.
 */
export function parseQuestion(question: string): SpendingQuery | null {
  lexicons ??= [en, uk, ru, es, pt, de, fr, it].map(createLexicon);
  const text = question.normalize('NFC');
  const tokens = tokenizeQuestion(text);
  const readings = lexicons.map((lexicon) => {
    const lexemes = scanLexemes(text, tokens, lexicon);
    return { lexemes, vocabulary: lexicon.vocabulary, unknownCount: countUnknownCharacters(lexemes) };
  });
  const lowestUnknownCount = Math.min(...readings.map(({ unknownCount }) => unknownCount));
  for (const { lexemes, vocabulary, unknownCount } of readings) {
    const query = unknownCount === lowestUnknownCount && parseLexemes(mergeTerms(text, lexemes, vocabulary));
    if (query) return query;
  }
  return null;
}
