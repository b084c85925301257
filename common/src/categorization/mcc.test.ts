import { describe, expect, it } from 'vitest';

import { getMccCategory, isCashWithdrawalMcc, isMoneyTransferMcc } from './mcc';

describe('merchant category codes', () => {
  it.each([
    [5411, 'groceries'],
    ['5812', 'eatingOut'],
    ['0742', 'household'],
    [3501, 'travel'],
    [5300, 'groceries'],
    [5311, 'shopping'],
    [6011, null],
    ['', null],
  ])('gives %s the category %s', (mcc, expected) => {
    expect(getMccCategory(mcc)).toBe(expected);
  });

  it('recognises cash withdrawals', () => {
    expect([6010, '6011', 4829].map(isCashWithdrawalMcc)).toEqual([true, true, false]);
  });

  it('recognises money transfers', () => {
    expect([4829, '6538', 6011].map(isMoneyTransferMcc)).toEqual([true, true, false]);
  });
});
