import { CATEGORY_KEYS, type CategoryKey } from '@tallyroll/common/categories';
import { z } from 'zod';

export const CATEGORY_COLORS = [
  'green',
  'orange',
  'blue',
  'brown',
  'amber',
  'violet',
  'teal',
  'fuchsia',
  'indigo',
  'red',
  'pink',
  'sky',
  'olive',
  'slate',
  'emerald',
  'gray',
] as const;
export type CategoryColor = (typeof CATEGORY_COLORS)[number];

export const OTHER_CATEGORY_ID: CategoryKey = 'other';
export const INCOME_CATEGORY_ID: CategoryKey = 'income';

export const categorySchema = z.object({
  /** The CategoryKey of a system category, or the UUID of a custom one. */
  id: z.string(),
  /** Null for a system category that the user has not renamed: its name is translated. */
  name: z.string().nullable(),
  /** The name of an Ionicons glyph. */
  icon: z.string(),
  color: z.enum(CATEGORY_COLORS),
  isSystem: z.boolean(),
  /** Categories nest one level deep. Income and Other are neither parents nor children. */
  parentId: z.string().nullable(),
});
export type Category = z.infer<typeof categorySchema>;

const SYSTEM_CATEGORY_STYLES: Record<CategoryKey, Pick<Category, 'icon' | 'color'>> = {
  groceries: { icon: 'cart', color: 'green' },
  eatingOut: { icon: 'restaurant', color: 'orange' },
  transport: { icon: 'bus', color: 'blue' },
  housing: { icon: 'key', color: 'brown' },
  utilities: { icon: 'flash', color: 'amber' },
  household: { icon: 'home', color: 'violet' },
  health: { icon: 'medkit', color: 'teal' },
  personalCare: { icon: 'flower', color: 'fuchsia' },
  shopping: { icon: 'bag-handle', color: 'indigo' },
  entertainment: { icon: 'ticket', color: 'red' },
  subscriptions: { icon: 'repeat', color: 'pink' },
  travel: { icon: 'airplane', color: 'sky' },
  education: { icon: 'school', color: 'olive' },
  fees: { icon: 'document-text', color: 'slate' },
  income: { icon: 'wallet', color: 'emerald' },
  other: { icon: 'shapes', color: 'gray' },
};

export const SYSTEM_CATEGORIES: Category[] = CATEGORY_KEYS.map((key) => ({
  id: key,
  name: null,
  isSystem: true,
  parentId: null,
  ...SYSTEM_CATEGORY_STYLES[key],
}));

/** Other takes what nothing else does, and Income defines what is not spending, so neither can be deleted. */
export function isProtectedCategory(categoryId: string): boolean {
  return categoryId === OTHER_CATEGORY_ID || categoryId === INCOME_CATEGORY_ID;
}

/** Returns `categoryIds` together with the ids of their child categories. */
export function expandCategoryIds(categoryIds: readonly string[], categories: readonly Category[]): string[] {
  const children = categories.filter(({ parentId }) => parentId !== null && categoryIds.includes(parentId));
  return [...new Set([...categoryIds, ...children.map(({ id }) => id)])];
}
