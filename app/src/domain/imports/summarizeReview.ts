import type { ReviewDecisions } from './decisions';
import { type ImportReview, ROW_GROUPS, type RowGroup } from './types';
import { INCOME_CATEGORY_ID } from '../ledger/category';

/** The ticked rows of one currency, in minor units. Both sums are normally positive. */
export interface CurrencyTotal {
  currency: string;
  spending: number;
  income: number;
}

export interface ReviewSummary {
  addedCount: number;
  excludedCount: number;
  linkedCount: number;
  replacedCount: number;
  addedCountByGroup: Record<RowGroup, number>;
  totals: CurrencyTotal[];
}

/** Counts what Confirm would do. It runs on every toggle, so it is one pass without calls per row. */
export function summarizeReview(
  { rowsByGroup }: ImportReview,
  { outcomes, categoryChoices }: ReviewDecisions,
): ReviewSummary {
  const addedCountByGroup = { new: 0, duplicate: 0, transfer: 0 };
  const summary = { addedCount: 0, excludedCount: 0, linkedCount: 0, replacedCount: 0, addedCountByGroup };
  const totalByCurrency = new Map<string, CurrencyTotal>();
  const hasChoices = categoryChoices.size > 0;
  let total: CurrencyTotal | undefined;

  for (const group of ROW_GROUPS) {
    let addedCount = 0;
    for (const { index, parsed, match, categorization } of rowsByGroup[group]) {
      const outcome = outcomes[index];
      if (outcome === 'add') {
        addedCount += 1;
        const { currency, amount } = parsed;
        if (total?.currency !== currency) {
          total = totalByCurrency.get(currency) ?? { currency, spending: 0, income: 0 };
          totalByCurrency.set(currency, total);
        }
        const { categoryId } = (hasChoices && categoryChoices.get(index)) || categorization;
        if (categoryId === INCOME_CATEGORY_ID) total.income += amount;
        else total.spending -= amount;
      } else if (outcome === 'exclude') {
        summary.excludedCount += 1;
      } else if (outcome === 'merge') {
        summary[match?.kind === 'settlement' ? 'replacedCount' : 'linkedCount'] += 1;
      }
    }
    addedCountByGroup[group] = addedCount;
    summary.addedCount += addedCount;
  }
  return { ...summary, totals: [...totalByCurrency.values()] };
}
