import { getRowGroup } from './buildReview';
import type { ImportReview, ReviewRow } from './types';
import type { Categorization } from '../categorization/createCategorizer';
import { INCOME_CATEGORY_ID } from '../ledger/category';

/**
 * What Confirm does with a row. Only `add` is shown as a tick.
 * - `add`: saves it as a new transaction.
 * - `exclude`: saves it as a transfer or a cash withdrawal, which is not spending.
 * - `merge`: links it to its match, or replaces its pending match.
 * - `skip`: saves nothing.
 */
export type RowOutcome = 'add' | 'exclude' | 'merge' | 'skip';

export interface ReviewDecisions {
  /** By row index. */
  outcomes: readonly RowOutcome[];
  /** The user's choices by row index. `isCorrection` marks the row on which the user made the choice. */
  categoryChoices: ReadonlyMap<number, { categoryId: string; isCorrection: boolean }>;
  /** The server's suggestions by merchant key. */
  onlineCategoryIds: ReadonlyMap<string, string>;
}

export function getUntickedOutcome(row: ReviewRow): RowOutcome {
  if (row.match?.kind === 'link' || row.match?.kind === 'settlement') return 'merge';
  return getRowGroup(row) === 'transfer' ? 'exclude' : 'skip';
}

function getDefaultOutcome(row: ReviewRow): RowOutcome {
  return getRowGroup(row) === 'new' ? 'add' : getUntickedOutcome(row);
}

export function createDecisions({ rows }: ImportReview): ReviewDecisions {
  return { outcomes: rows.map(getDefaultOutcome), categoryChoices: new Map(), onlineCategoryIds: new Map() };
}

export function setOutcome(decisions: ReviewDecisions, row: ReviewRow, outcome: RowOutcome): ReviewDecisions {
  const outcomes = decisions.outcomes.slice();
  outcomes[row.index] = outcome;
  return { ...decisions, outcomes };
}

/** Unticking leaves a row that is already unticked as it is, so an accepted link stays. */
export function setTicks(
  decisions: ReviewDecisions,
  rows: readonly ReviewRow[],
  isTicked: boolean,
): ReviewDecisions {
  const outcomes = decisions.outcomes.slice();
  for (const row of rows) {
    if (isTicked) outcomes[row.index] = 'add';
    else if (outcomes[row.index] === 'add') outcomes[row.index] = getUntickedOutcome(row);
  }
  return { ...decisions, outcomes };
}

/** The user's choice comes first. The server's suggestion fills only a row that nothing else resolved. */
export function getRowCategoryId(
  row: ReviewRow,
  { categoryChoices, onlineCategoryIds }: ReviewDecisions,
): string {
  const choice = categoryChoices.get(row.index);
  if (choice) return choice.categoryId;
  return (isUnresolved(row) && onlineCategoryIds.get(row.merchantKey)) || row.categorization.categoryId;
}

export type CategoryReason = Categorization['reason'] | 'choice' | 'refund' | 'income' | 'online';

export function getCategoryReason(row: ReviewRow, decisions: ReviewDecisions): CategoryReason {
  const { reason } = row.categorization;
  if (decisions.categoryChoices.has(row.index)) return 'choice';
  if (row.isRefund) return 'refund';
  if (reason !== 'fallback') return reason;
  if (!isUnresolved(row)) return 'income';
  return decisions.onlineCategoryIds.has(row.merchantKey) ? 'online' : 'fallback';
}

export function isUnresolved({ categorization }: ReviewRow): boolean {
  return categorization.reason === 'fallback' && categorization.categoryId !== INCOME_CATEGORY_ID;
}

export function chooseCategory(
  decisions: ReviewDecisions,
  rows: readonly ReviewRow[],
  choice: { categoryId: string; isCorrection: boolean },
): ReviewDecisions {
  const categoryChoices = new Map(decisions.categoryChoices);
  for (const { index } of rows) categoryChoices.set(index, choice);
  return { ...decisions, categoryChoices };
}

/** Returns the merchant's other ticked rows that could follow `row` into `categoryId`. */
export function findMerchantRows(
  { rows }: ImportReview,
  decisions: ReviewDecisions,
  row: ReviewRow,
  categoryId: string,
): ReviewRow[] {
  return rows.filter(
    (other) =>
      other.merchantKey === row.merchantKey &&
      other.index !== row.index &&
      // A merchant that also pays the user keeps its purchases and its payments apart.
      other.parsed.amount > 0 === row.parsed.amount > 0 &&
      decisions.outcomes[other.index] === 'add' &&
      !decisions.categoryChoices.get(other.index)?.isCorrection &&
      getRowCategoryId(other, decisions) !== categoryId,
  );
}

export function addOnlineCategories(
  decisions: ReviewDecisions,
  categoryIds: ReadonlyMap<string, string>,
): ReviewDecisions {
  return { ...decisions, onlineCategoryIds: new Map([...decisions.onlineCategoryIds, ...categoryIds]) };
}

/**
 * Carries `decisions` over to `nextReview`, a review of the same rows against a newer ledger.
 * A row whose match has changed returns to its default outcome.
 */
export function rebaseDecisions(decisions: ReviewDecisions, review: ImportReview, nextReview: ImportReview) {
  let changedRowCount = 0;
  const outcomes = nextReview.rows.map((row) => {
    const { match } = review.rows[row.index]!;
    const isUnchanged =
      match?.kind === row.match?.kind && match?.transaction.id === row.match?.transaction.id;
    if (isUnchanged) return decisions.outcomes[row.index]!;
    changedRowCount += 1;
    return getDefaultOutcome(row);
  });
  return { decisions: { ...decisions, outcomes }, changedRowCount };
}

/** Returns the user's recategorisations of the rows that Confirm adds. */
export function listRecategorizations({ rows }: ImportReview, decisions: ReviewDecisions) {
  const decisionsWithoutChoices = { ...decisions, categoryChoices: new Map() };
  return [...decisions.categoryChoices]
    .filter(([index, { isCorrection }]) => isCorrection && decisions.outcomes[index] === 'add')
    .map(([index, { categoryId }]) => ({
      merchant: rows[index]!.merchant,
      fromCategoryId: getRowCategoryId(rows[index]!, decisionsWithoutChoices),
      toCategoryId: categoryId,
    }));
}
