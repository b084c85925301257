import type { AverageUnit, Period } from '@tallyroll/common/api/ask';

import { combinePeriodParts, isPossibleDate } from './combinePeriodParts';
import { areConsecutive, createRange } from './createRange';
import { findPeriodParts, type PeriodPart } from './findPeriodParts';
import { containsRole, hasRole, type Lexeme } from './lexeme';
import type { Role } from './vocabulary/Vocabulary';

export interface ParsedPeriod {
  period: Period | null;
  averageUnit?: AverageUnit;
  /** The lexemes that are not part of a time expression. */
  remainingLexemes: Lexeme[];
}

const BOUNDARY_ROLES: Role[] = ['since', 'between', 'until', 'before', 'after', 'startOf', 'endOf'];
const CONNECTOR_ROLES: Role[] = [
  ...BOUNDARY_ROLES,
  ...(['from', 'rangeEnd', 'article', 'merchantPreposition', 'topicPreposition'] as const),
];

/** Returns the prepositions and articles directly before `part`. */
function getLeadingLexemes(lexemes: Lexeme[], part: PeriodPart): Lexeme[] {
  const preceding = lexemes.slice(0, part.firstIndex);
  return preceding.slice(preceding.findLastIndex((lexeme) => !hasRole(lexeme, ...CONNECTOR_ROLES)) + 1);
}

function isMonthName(part: PeriodPart): boolean {
  return part.kind === 'period' && part.period.kind === 'months';
}

function parseRange(lexemes: Lexeme[], parts: PeriodPart[]): Period | null {
  const isBetween = containsRole(getLeadingLexemes(lexemes, parts[0]!), 'between');
  for (let index = 1; index < parts.length; index++) {
    const gap = lexemes.slice(parts[index - 1]!.lastIndex + 1, parts[index]!.firstIndex);
    const start = combinePeriodParts(parts.slice(0, index));
    const end = combinePeriodParts(parts.slice(index));
    if (
      !start ||
      !end ||
      gap.some(({ isTerm, category }) => isTerm || category) ||
      containsRole(gap, 'startOf')
    )
      continue;
    const isJoined = containsRole(gap, 'conjunction') && (isBetween || areConsecutive(start, end));
    // The hyphen of "Jan-Mar" is not a token.
    const isHyphenated = gap.length === 0 && isMonthName(parts[index - 1]!) && isMonthName(parts[index]!);
    if (isJoined || isHyphenated || containsRole(gap, 'rangeEnd', 'until')) return createRange(start, end);
  }
  return null;
}

function parseSinglePeriod(lexemes: Lexeme[], parts: PeriodPart[]): Period | null {
  const boundary = combinePeriodParts(parts);
  if (!boundary || !isPossibleDate(boundary)) return null;
  const leading = getLeadingLexemes(lexemes, parts[0]!);
  const isUnitToDate = parts.every(({ kind }) => kind === 'unit') && containsRole(lexemes, 'toDate');
  const isOpenRange =
    containsRole(leading, 'since') ||
    isUnitToDate ||
    (containsRole(leading, 'from') && (containsRole(lexemes, 'toDate') || containsRole(leading, 'startOf')));

  if (isOpenRange) {
    if (containsRole(leading, 'endOf')) return null;
    if (
      boundary.kind === 'relative' &&
      boundary.unit !== 'weekend' &&
      boundary.unit !== 'day' &&
      containsRole(lexemes, 'ago')
    ) {
      // "Desde hace tres meses" counts back from today.
      return { kind: 'rolling', unit: boundary.unit, count: -boundary.offset };
    }
    return boundary.kind === 'rolling' ? boundary : { kind: 'since', boundary };
  }
  if (containsRole(leading, 'startOf', 'between')) return null;
  if (containsRole(leading, 'until')) return { kind: 'until', boundary };
  if (containsRole(leading, 'before'))
    return { kind: containsRole(leading, 'endOf') ? 'until' : 'before', boundary };
  if (containsRole(leading, 'after')) return { kind: 'after', boundary };
  return containsRole(leading, 'endOf') ? null : boundary;
}

/** A number without a month is an amount or a quantity, unless it is marked as a day: "the 5th", "el día 5". */
function isBareNumber(lexemes: Lexeme[], parts: PeriodPart[]): boolean {
  return parts.every((part) => part.kind === 'day' && lexemes[part.firstIndex]!.ordinal === undefined);
}

function combineTimeExpressions(lexemes: Lexeme[], parts: PeriodPart[]): Period | null {
  const leading = getLeadingLexemes(lexemes, parts[0]!);
  const opensRange = containsRole(leading, 'since', 'from', 'between');
  if (isBareNumber(lexemes, parts)) return null;
  // Italian "l'anno scorso a marzo" has the "a" of a range, and "dall'anno scorso a marzo" is one.
  if (opensRange) return parseRange(lexemes, parts) ?? parseSinglePeriod(lexemes, parts);
  return parseSinglePeriod(lexemes, parts) ?? parseRange(lexemes, parts);
}

/** True for "which month" and "by week", which ask for a grouping by time. */
function selectsUnit(lexemes: Lexeme[], part: PeriodPart): boolean {
  const predecessor = lexemes[part.firstIndex - 1];
  const isPreposition = hasRole(predecessor, 'topicPreposition');
  return part.kind === 'unit' && hasRole(predecessor, 'selector', 'breakdown') && !isPreposition;
}

function isBoundaryWord(lexeme: Lexeme): boolean {
  return lexeme.roles.length > 0 && lexeme.roles.every((role) => BOUNDARY_ROLES.includes(role));
}

/** Returns null when the question has a time expression that a query cannot express. */
export function parsePeriod(lexemes: Lexeme[]): ParsedPeriod | null {
  const allParts = findPeriodParts(lexemes);
  if (allParts.some((part) => part.kind === 'unsupported' || selectsUnit(lexemes, part))) return null;

  const parts = allParts.filter((part) => part.kind !== 'frequency');
  const period = parts.length > 0 ? combineTimeExpressions(lexemes, parts) : null;
  if (parts.length > 0 && !period) return null;

  const usedLexemes = new Set(
    allParts.flatMap((part) => [
      ...getLeadingLexemes(lexemes, part),
      ...lexemes.slice(part.firstIndex, part.lastIndex + 1),
    ]),
  );
  const remainingLexemes = lexemes.filter((lexeme) => !usedLexemes.has(lexeme));
  // "Since" or "before" is left over when its period is unknown: "since my move".
  if (remainingLexemes.some(isBoundaryWord)) return null;
  // A modifier that is cut off from its unit, as in "the last financial year", would leave the current unit.
  const isBareUnit = parts.length > 0 && parts.every(({ kind }) => kind === 'unit');
  if (isBareUnit && containsRole(remainingLexemes, 'previous', 'trailing', 'penultimate')) return null;
  return { period, averageUnit: allParts.find((part) => part.kind === 'frequency')?.unit, remainingLexemes };
}
