import { z } from 'zod';

import { categoryKeySchema } from '../categories';

export const MAX_QUESTION_LENGTH = 300;
const MAX_PERIOD_UNIT_COUNT = 1000;

export const askRequestSchema = z.object({ question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH) });

const periodUnitSchema = z.enum(['day', 'week', 'weekend', 'month', 'quarter', 'year']);
/** A count of units from the current one: 0 is the current unit, -1 the previous one. */
const offsetSchema = z.int().min(-MAX_PERIOD_UNIT_COUNT).max(0);
const monthSchema = z.int().min(1).max(12);
const yearSchema = z.int().min(1900).max(2099);
/** Without either field, the period is its latest occurrence. */
const yearFields = { year: yearSchema.optional(), yearOffset: offsetSchema.optional() };
/** Skips the occurrence that contains today, as in "last March" asked in March. */
const excludesTodaySchema = z.boolean().optional();

const calendarPeriodSchema = z.discriminatedUnion('kind', [
  // One whole calendar unit: "yesterday", "last month".
  z.object({ kind: z.literal('relative'), unit: periodUnitSchema, offset: offsetSchema }),
  // `count` units that end today: "last 30 days".
  z.object({
    kind: z.literal('rolling'),
    unit: periodUnitSchema.exclude(['weekend']),
    count: z.int().min(1).max(MAX_PERIOD_UNIT_COUNT),
  }),
  // An ISO weekday, where Monday is 1.
  z.object({
    kind: z.literal('weekday'),
    weekday: z.int().min(1).max(7),
    weekOffset: offsetSchema.optional(),
    excludesToday: excludesTodaySchema,
  }),
  // A day of `month`, or of the month `monthOffset` months from the current one.
  z.object({
    kind: z.literal('date'),
    day: z.int().min(1).max(31),
    month: monthSchema.optional(),
    monthOffset: offsetSchema.optional(),
    ...yearFields,
  }),
  // `monthCount` months that start with `month`: a month, a quarter, a season or a half year.
  z.object({
    kind: z.literal('months'),
    month: monthSchema,
    monthCount: z.int().min(1).max(12),
    excludesToday: excludesTodaySchema,
    ...yearFields,
  }),
  z.object({ kind: z.literal('year'), year: yearSchema }),
]);

/** A period without reference to a clock. The phone resolves it with its own calendar. */
const periodSchema = z.discriminatedUnion('kind', [
  ...calendarPeriodSchema.options,
  z.object({ kind: z.literal('range'), start: calendarPeriodSchema, end: calendarPeriodSchema }),
  z.object({ kind: z.enum(['since', 'after', 'until', 'before']), boundary: calendarPeriodSchema }),
]);

const termsSchema = z.array(z.string().min(1).max(MAX_QUESTION_LENGTH));

/** The reply of `POST /ask`. `merchants` and `itemTerms` are spelled as in the question. */
export const spendingQuerySchema = z.object({
  /** null means all time. */
  period: periodSchema.nullable(),
  categories: z.array(categoryKeySchema),
  merchants: termsSchema,
  itemTerms: termsSchema,
  aggregate: z.enum(['sum', 'count', 'average', 'max', 'min', 'list']),
  groupBy: z.enum(['category', 'merchant']).nullable(),
  /** Set when an average is per unit of time ("per month") instead of per purchase. */
  averageUnit: z.enum(['day', 'week', 'month', 'year']).optional(),
  /** Set when the groups with the smallest figure come first ("Where do I spend least?"). */
  isAscending: z.boolean().optional(),
});

export type PeriodUnit = z.infer<typeof periodUnitSchema>;
export type CalendarPeriod = z.infer<typeof calendarPeriodSchema>;
export type Period = z.infer<typeof periodSchema>;
export type SpendingQuery = z.infer<typeof spendingQuerySchema>;
export type Aggregate = SpendingQuery['aggregate'];
export type GroupBy = NonNullable<SpendingQuery['groupBy']>;
export type AverageUnit = NonNullable<SpendingQuery['averageUnit']>;
