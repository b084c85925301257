import { suggestMerchantCategory } from '@tallyroll/common/categorization/suggestMerchantCategory';

import type { ReviewContext } from './types';
import type { Categorization } from '../categorization/createCategorizer';
import { INCOME_CATEGORY_ID } from '../ledger/category';
import { cleanMerchantName } from '../merchants/cleanMerchantName';
import { getMerchantKey } from '../merchants/getMerchantKey';
import { memoize } from '../statements/memoize';

/** References, card numbers, dates and times: what differs between two payments to one merchant. */
const VARIABLE_NUMBER_PATTERN = /\d\d[\d./:-]\d[\d./:T-]*/g;
const NUMBER_PLACEHOLDER = '0000';

/** What a bank description says, whatever the amount of its row. */
export interface Payee {
  merchant: string;
  merchantKey: string;
  /** The description without its variable numbers, unless a rule needs them. */
  text: string;
  hasIncomeKeyword: boolean;
  /** The category of a payment to the payee. */
  categorization: Categorization;
}

export type PayeeReader = (description: string) => Payee;

/** Most descriptions are unique only by their numbers, so each is analysed once without them. */
export function createPayeeReader({ rules, categorizePurchase }: ReviewContext): PayeeReader {
  const getKey = memoize(getMerchantKey);
  const readText = memoize((text): Payee => {
    const merchant = cleanMerchantName(text);
    const keywordCategoryId = suggestMerchantCategory(text);
    const hasIncomeKeyword = keywordCategoryId === INCOME_CATEGORY_ID;
    const categorization = categorizePurchase({ merchant, description: text }, () => keywordCategoryId);
    return { merchant, merchantKey: getKey(merchant), text, hasIncomeKeyword, categorization };
  });

  const hasNumericRule = rules.some(({ matchField, pattern }) => matchField !== 'item' && /\d/.test(pattern));
  if (hasNumericRule) return readText;
  return (description) => {
    const payee = readText(description.replace(VARIABLE_NUMBER_PATTERN, NUMBER_PLACEHOLDER));
    // A description without a name is shown whole, so it needs its real numbers.
    return payee.merchant.includes(NUMBER_PLACEHOLDER) ? readText(description) : payee;
  };
}
