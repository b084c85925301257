import { normalizeText } from '@tallyroll/common/text';

import { createRuleMatcher, type Rule, type RuleField } from './rule';
import { INCOME_CATEGORY_ID } from '../ledger/category';
import { type Ledger, memoizeByMonth } from '../ledger/ledger';
import { getBankDescription, type Transaction } from '../ledger/transaction';
import { findMainCategoryId } from '../receipts/receiptDetails';

const FIELD_READERS: Record<RuleField, (transaction: Transaction) => string> = {
  merchant: ({ merchant }) => normalizeText(merchant),
  description: (transaction) => normalizeText(getBankDescription(transaction) ?? transaction.merchant),
  // A pattern holds no line break, so it cannot match across two names.
  item: ({ receipt }) => receipt?.items.map(({ name }) => normalizeText(name)).join('\n') ?? '',
};

const createFieldIndex = (field: RuleField) =>
  memoizeByMonth((transactions) => transactions.map(FIELD_READERS[field]));

/** The normalised text of each field, cached so that the count can follow each keystroke. */
const FIELD_INDEXES = {
  merchant: createFieldIndex('merchant'),
  description: createFieldIndex('description'),
  item: createFieldIndex('item'),
};

export function listRuleMatches(rule: Pick<Rule, 'pattern' | 'matchField'>, ledger: Ledger): Transaction[] {
  const pattern = normalizeText(rule.pattern);
  if (pattern === '') return [];
  return Object.values(ledger).flatMap((transactions) => {
    const texts = FIELD_INDEXES[rule.matchField](transactions);
    return transactions.filter((_, index) => texts[index]!.includes(pattern));
  });
}

/**
 * Returns the saved transactions that `rule` would change, as changed. It leaves those that a rule above it in
 * `rules` decides, and turns neither income into a refund nor a purchase into income.
 */
export function applyRule(rule: Rule, rules: readonly Rule[], ledger: Ledger): Transaction[] {
  const findRule = createRuleMatcher(rules);
  const isIncomeRule = rule.categoryId === INCOME_CATEGORY_ID;

  function recategorize(transaction: Transaction): Transaction | undefined {
    const { merchant, receipt } = transaction;
    const subject = { merchant, description: getBankDescription(transaction) };
    const getCategoryId = (currentId: string, itemName?: string) =>
      findRule({ ...subject, itemName })?.id === rule.id ? rule.categoryId : currentId;

    if (!receipt?.items.length) {
      const categoryId = getCategoryId(transaction.categoryId);
      return categoryId === transaction.categoryId ? undefined : { ...transaction, categoryId };
    }
    const items = receipt.items.map((item) => ({
      ...item,
      categoryId: getCategoryId(item.categoryId, item.name),
    }));
    if (items.every(({ categoryId }, index) => categoryId === receipt.items[index]!.categoryId))
      return undefined;
    return { ...transaction, categoryId: findMainCategoryId(items)!, receipt: { ...receipt, items } };
  }

  return listRuleMatches(rule, ledger)
    .filter(({ amount, categoryId, receipt }) =>
      isIncomeRule ? amount > 0 && !receipt : categoryId !== INCOME_CATEGORY_ID,
    )
    .flatMap((transaction) => recategorize(transaction) ?? []);
}
