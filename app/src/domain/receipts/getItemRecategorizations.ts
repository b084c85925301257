import type { CategoryCorrection } from '../categorization/correction';
import type { ReceiptDetails } from '../ledger/transaction';

/** Returns one recategorisation for each item name whose category differs between `before` and `after`. */
export function getItemRecategorizations(
  merchant: string,
  before: ReceiptDetails,
  after: ReceiptDetails,
): Omit<CategoryCorrection, 'id' | 'at'>[] {
  const previousIdByItemId = new Map(before.items.map(({ id, categoryId }) => [id, categoryId]));
  const entries = after.items.flatMap(({ id, name, categoryId }) => {
    const fromCategoryId = previousIdByItemId.get(id);
    if (fromCategoryId === undefined || fromCategoryId === categoryId) return [];
    return [[name, { merchant, itemName: name, fromCategoryId, toCategoryId: categoryId }] as const];
  });
  return [...new Map(entries).values()];
}
