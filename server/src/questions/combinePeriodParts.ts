import type { CalendarPeriod } from '@tallyroll/common/api/ask';
import { getDaysInMonth } from 'date-fns';

import type { PeriodPart } from './findPeriodParts';

const LEAP_YEAR = 2024;

function getYearFields(period: CalendarPeriod): { year: number } | { yearOffset: number } | null {
  if (period.kind === 'year') return { year: period.year };
  const isRelativeYear = period.kind === 'relative' && period.unit === 'year';
  if (isRelativeYear) return { yearOffset: period.offset };
  // "March of the last year" names the previous calendar year.
  return period.kind === 'rolling' && period.unit === 'year' && period.count === 1
    ? { yearOffset: -1 }
    : null;
}

/** Narrows `inner` by the period that contains it: March by 2025, the 5th by March, Monday by last week. */
function narrowPeriod(inner: CalendarPeriod, outer: CalendarPeriod): CalendarPeriod | null {
  const yearFields = getYearFields(outer);
  if (yearFields) {
    const isLastQuarter = inner.kind === 'relative' && inner.unit === 'quarter' && inner.offset === -1;
    if (isLastQuarter) return { kind: 'months', month: 10, monthCount: 3, ...yearFields };
    const acceptsYear = (inner.kind === 'months' || inner.kind === 'date') && inner.month && !inner.year;
    return acceptsYear ? { ...inner, ...yearFields } : null;
  }
  if (inner.kind === 'date' && !inner.month) {
    if (outer.kind === 'relative' && outer.unit === 'month') return { ...inner, monthOffset: outer.offset };
    if (outer.kind !== 'months' || outer.monthCount > 1) return null;
    return { ...inner, month: outer.month, year: outer.year, yearOffset: outer.yearOffset };
  }
  if (inner.kind === 'weekday') {
    if (outer.kind === 'relative' && outer.unit === 'week') return { ...inner, weekOffset: outer.offset };
    if (outer.kind === 'date') return outer;
  }
  return null;
}

export function isPossibleDate(period: CalendarPeriod): boolean {
  if (period.kind !== 'date' || !period.month) return true;
  return period.day <= getDaysInMonth(new Date(period.year ?? LEAP_YEAR, period.month - 1));
}

function toPeriods(part: PeriodPart): CalendarPeriod[] {
  if (part.kind === 'day') return [{ kind: 'date', day: part.day }];
  return part.kind === 'period' ? [part.period] : [];
}

/** Combines the parts of one period, in any order. Returns null when they do not form one. */
export function combinePeriodParts(parts: PeriodPart[]): CalendarPeriod | null {
  const periods = parts.flatMap(toPeriods);
  const units = parts.flatMap((part) => (part.kind === 'unit' ? [part.unit] : []));
  if (periods.length === 0) {
    const [unit] = units;
    const isCalendarUnit = unit && unit !== 'day' && unit !== 'fortnight' && unit !== 'halfYear';
    return isCalendarUnit && units.length === 1 ? { kind: 'relative', unit, offset: 0 } : null;
  }
  // Beside a period, only these units are redundant: "el día 5", "the month of May", "2025 года".
  if (units.some((unit) => unit !== 'day' && unit !== 'month' && unit !== 'year')) return null;

  const [first, ...others] = [
    ...periods.filter((period) => !getYearFields(period)),
    ...periods.filter(getYearFields),
  ];
  return others.reduce<CalendarPeriod | null>(
    (combined, period) => combined && (narrowPeriod(combined, period) ?? narrowPeriod(period, combined)),
    first!,
  );
}
