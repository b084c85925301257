import { z } from 'zod';

export const CATEGORY_KEYS = [
  'groceries',
  'eatingOut',
  'transport',
  'housing',
  'utilities',
  'household',
  'health',
  'personalCare',
  'shopping',
  'entertainment',
  'subscriptions',
  'travel',
  'education',
  'fees',
  'income',
  'other',
] as const;

export const categoryKeySchema = z.enum(CATEGORY_KEYS);
export type CategoryKey = z.infer<typeof categoryKeySchema>;
