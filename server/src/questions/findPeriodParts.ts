import type { AverageUnit, CalendarPeriod, PeriodUnit } from '@tallyroll/common/api/ask';

import { containsRole, hasRole, type Lexeme, type TimeUnit } from './lexeme';
import type { Role } from './vocabulary/Vocabulary';

type PartValue =
  | { kind: 'period'; period: CalendarPeriod }
  | { kind: 'day'; day: number }
  /** A unit without a modifier: "of the month", "в марте 2025 года". */
  | { kind: 'unit'; unit: TimeUnit }
  | { kind: 'frequency'; unit: AverageUnit }
  | { kind: 'unsupported' };

/** One time expression. It covers the lexemes from `firstIndex` to `lastIndex`. */
export type PeriodPart = PartValue & { firstIndex: number; lastIndex: number };

const MODIFIER_ROLES: Role[] = ['current', 'previous', 'trailing', 'penultimate', 'ago'];
const UNSUPPORTED: PartValue = { kind: 'unsupported' };
/** Units that are a multiple of a calendar unit. */
const COMPOUND_UNITS = {
  fortnight: { unit: 'week', count: 2 },
  halfYear: { unit: 'month', count: 6 },
} as const;

function createRelative(unit: PeriodUnit, unitsAgo: number): PartValue {
  return { kind: 'period', period: { kind: 'relative', unit, offset: 0 - unitsAgo } };
}

function createRolling(unit: Exclude<PeriodUnit, 'weekend'>, count: number): PartValue {
  return { kind: 'period', period: { kind: 'rolling', unit, count } };
}

function parseNumberedUnit(unit: TimeUnit, ordinal: number): PartValue {
  if (unit === 'day') return { kind: 'day', day: ordinal };
  if (unit !== 'quarter' && unit !== 'halfYear') return UNSUPPORTED;
  const monthCount = unit === 'quarter' ? 3 : 6;
  return { kind: 'period', period: { kind: 'months', month: (ordinal - 1) * monthCount + 1, monthCount } };
}

function parseCompoundUnit(compoundUnit: keyof typeof COMPOUND_UNITS, modifiers: Lexeme[]): PartValue {
  const { unit, count } = COMPOUND_UNITS[compoundUnit];
  if (containsRole(modifiers, 'current', 'penultimate', 'ago')) return UNSUPPORTED;
  return createRolling(unit, count * (modifiers.find(({ number }) => number)?.number ?? 1));
}

function parseUncountedUnit(unit: PeriodUnit, modifiers: Lexeme[]): PartValue {
  if (containsRole(modifiers, 'penultimate')) return createRelative(unit, 2);
  if (containsRole(modifiers, 'trailing')) {
    return unit === 'weekend' || unit === 'quarter' ? createRelative(unit, 1) : createRolling(unit, 1);
  }
  if (containsRole(modifiers, 'previous', 'ago')) return createRelative(unit, 1);
  return containsRole(modifiers, 'current') ? createRelative(unit, 0) : { kind: 'unit', unit };
}

function parseUnit(lexemes: Lexeme[], index: number, modifiers: Lexeme[]): PartValue {
  const head = lexemes[index]!;
  const unit = head.unit!;
  const count = modifiers.find(({ number }) => number !== undefined)?.number;
  const ordinal = modifiers.find((modifier) => modifier.ordinal)?.ordinal;
  const hasModifierRole = containsRole(modifiers, ...MODIFIER_ROLES);

  if (ordinal) return parseNumberedUnit(unit, ordinal);
  // "4 квартал" and "4. Quartal" are ordinals.
  if (count && unit === 'quarter' && !hasModifierRole) return parseNumberedUnit(unit, count);
  if (unit === 'fortnight' || unit === 'halfYear') return parseCompoundUnit(unit, modifiers);
  if (unit !== 'weekend' && unit !== 'quarter' && !hasModifierRole) {
    if (isFrequency(lexemes, index)) return { kind: 'frequency', unit };
  }
  if (count === undefined) {
    // "Os dias 5 e 12" names its days, so the plural is not vague.
    if (modifiers.length === 0 && isNumeral(lexemes[index + 1])) return { kind: 'unit', unit };
    // Ukrainian and Russian have no singular for "weekend".
    const isVague = containsRole(unit === 'weekend' ? [head] : [head, ...modifiers], 'plural');
    return isVague ? UNSUPPORTED : parseUncountedUnit(unit, modifiers);
  }
  if (containsRole(modifiers, 'ago')) return createRelative(unit, count);
  return unit === 'weekend' ? UNSUPPORTED : createRolling(unit, count);
}

function parseNamedPeriod(period: CalendarPeriod, modifiers: Lexeme[]): PartValue {
  const isRecurring = period.kind === 'weekday' || period.kind === 'months';
  if (!isRecurring) return { kind: 'period', period };
  if (containsRole(modifiers, 'penultimate')) return UNSUPPORTED;
  const excludesToday = containsRole(modifiers, 'previous', 'trailing') || undefined;
  return { kind: 'period', period: { ...period, excludesToday } };
}

function isNumeral(lexeme: Lexeme | undefined): boolean {
  return lexeme?.number !== undefined || lexeme?.ordinal !== undefined;
}

/** True for the 5 of "March 5 last year", and false for the 3 of "since March 3 years ago". */
function isDayAfterMonth(lexemes: Lexeme[], index: number): boolean {
  return (
    isNumeral(lexemes[index]) && lexemes[index - 1]?.period?.kind === 'months' && !lexemes[index + 1]?.unit
  );
}

/** German "im Monat" is "per month", but "im Monat März" is March. */
function isFrequency(lexemes: Lexeme[], unitIndex: number): boolean {
  const previous = lexemes[unitIndex - 1];
  const next = lexemes.slice(unitIndex + 1).find((lexeme) => !hasRole(lexeme, 'link', 'from'));
  const isNamed = hasRole(previous, 'merchantPreposition') && (next?.period !== undefined || isNumeral(next));
  return hasRole(previous, 'per') && !isNamed;
}

/** Finds the time expressions among `lexemes`, in order. */
export function findPeriodParts(lexemes: Lexeme[]): PeriodPart[] {
  const parts: PeriodPart[] = [];
  const isFree = (index: number) => parts.every((part) => index < part.firstIndex || index > part.lastIndex);
  const isModifier = (index: number) => isFree(index) && hasRole(lexemes[index], ...MODIFIER_ROLES);
  const isCount = (index: number) =>
    isFree(index) && isNumeral(lexemes[index]) && !isDayAfterMonth(lexemes, index);
  // In "Montag letzte Woche" the modifier belongs to the unit that follows it.
  const isPostmodifier = (index: number) =>
    isModifier(index) && !hasRole(lexemes[index], 'before') && !lexemes[index + 1]?.unit;

  const addPart = (index: number, acceptsCount: boolean, parse: (modifiers: Lexeme[]) => PartValue) => {
    let firstIndex = index;
    while (isModifier(firstIndex - 1) || (acceptsCount && isCount(firstIndex - 1))) {
      if (!acceptsCount && hasRole(lexemes[firstIndex - 1], 'ago')) break;
      firstIndex--;
    }
    const lastIndex = isPostmodifier(index + 1) ? index + 1 : index;
    const modifiers = [...lexemes.slice(firstIndex, index), ...lexemes.slice(index + 1, lastIndex + 1)];
    parts.push({ ...parse(modifiers), firstIndex, lastIndex });
  };

  // Units take their modifiers first: "март прошлого года" is March of last year, not last March.
  lexemes.forEach((lexeme, index) => {
    if (lexeme.unit) addPart(index, true, (modifiers) => parseUnit(lexemes, index, modifiers));
  });
  lexemes.forEach(({ period, frequency, number, ordinal, roles }, index) => {
    const range = { firstIndex: index, lastIndex: index };
    const day = number ?? ordinal;
    if (period) addPart(index, false, (modifiers) => parseNamedPeriod(period, modifiers));
    else if (frequency) parts.push({ kind: 'frequency', unit: frequency, ...range });
    // A numeral with a role is an article here: "a", "un".
    else if (day !== undefined && roles.length === 0 && isFree(index))
      parts.push({ kind: 'day', day, ...range });
  });
  return parts.sort((left, right) => left.firstIndex - right.firstIndex);
}
