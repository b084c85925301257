import { describe, expect, it } from 'vitest';

import {
  applyRememberedMapping,
  assignColumn,
  findMissingFields,
  hasAmbiguousAmounts,
  toggleDescriptionColumn,
} from './mappings';
import { parseCsv } from '../../../../test/statements/parseTestStatement';

const detectFromRow = (row) => parseCsv(`Date,Description,Amount\n${row}`).layout;

describe('applyRememberedMapping', () => {
  const monthFirstMapping = { ...detectFromRow('03/14/2025,Diner,-€5.00').mapping, isSpendingPositive: true };

  it('answers the day/month question', () => {
    const layout = applyRememberedMapping(detectFromRow('03/04/2025,Diner,-5.00'), monthFirstMapping);
    expect(layout).toMatchObject({ dateAmbiguity: null, mapping: { dateOrder: 'MDY' } });
  });

  it('restores the sign switch', () => {
    const layout = applyRememberedMapping(detectFromRow('03/14/2025,Diner,-5.00'), monthFirstMapping);
    expect(layout.mapping.isSpendingPositive).toBe(true);
  });

  it('keeps the order that the dates of the new file determine', () => {
    const layout = applyRememberedMapping(detectFromRow('14/03/2025,Diner,-5.00'), monthFirstMapping);
    expect(layout.mapping.dateOrder).toBe('DMY');
  });

  it('keeps the currency of the new file', () => {
    const layout = applyRememberedMapping(detectFromRow('03/14/2025,Diner,-£5.00'), monthFirstMapping);
    expect(layout.mapping.currency).toBe('GBP');
  });
});

describe('findMissingFields', () => {
  it('accepts a debit column in place of an amount', () => {
    expect(findMissingFields({ columns: { date: 0, debit: 1 } })).toEqual([]);
  });

  it('names the date and the amount when neither is mapped', () => {
    expect(findMissingFields({ columns: {} })).toEqual(['date', 'amount']);
  });
});

describe('assignColumn', () => {
  it('replaces a debit and credit pair with a single amount', () => {
    expect(assignColumn({ columns: { date: 0, debit: 1, credit: 2 } }, 'amount', 3).columns).toEqual({
      date: 0,
      amount: 3,
    });
  });

  it('takes the column from the role that had it', () => {
    expect(assignColumn({ columns: { date: 0, fallbackDate: 1 } }, 'date', 1).columns).toEqual({ date: 1 });
  });

  it('keeps the amount when the debit is left without a column', () => {
    expect(assignColumn({ columns: { amount: 1 } }, 'debit', null).columns).toEqual({ amount: 1 });
  });
});

describe('toggleDescriptionColumn', () => {
  it('adds a column at the end', () => {
    expect(toggleDescriptionColumn({ descriptionColumns: [3] }, 1).descriptionColumns).toEqual([3, 1]);
  });

  it('keeps the other party first when one party is removed', () => {
    const mapping = { descriptionColumns: [3], partyColumns: { payee: 1, payer: 2 } };
    expect(toggleDescriptionColumn(mapping, 2)).toEqual({ descriptionColumns: [1, 3] });
  });
});

describe('hasAmbiguousAmounts', () => {
  it.each([
    [true, ['-2.400', '-150']],
    [false, ['-2.400', '-6,8']],
    [false, ['-2400', '-150']],
  ])('is %s for %j', (expected, amounts) => {
    const { table, layout } = parseCsv(amounts.map((amount) => `14.03.2025;Shop;${amount}`).join('\n'));
    expect(hasAmbiguousAmounts(table, layout)).toBe(expected);
  });
});
