import { describe, expect, it } from 'vitest';

import { createRateFormSchema } from './rateForm';
import { i18n } from '../i18n/i18n';

const schema = createRateFormSchema(i18n.t);

describe('rate form', () => {
  it('reads a decimal comma', () => {
    expect(schema.parse({ rate: '0,093', isInverse: false })).toEqual({ rate: '0.093' });
  });

  it('inverts a rate that was typed the other way round', () => {
    expect(schema.parse({ rate: '17500', isInverse: true })).toEqual({ rate: '0.00005714285714' });
  });

  it.each(['', '0', '-1', 'abc'])('refuses "%s"', (rate) => {
    expect(schema.safeParse({ rate, isInverse: true }).success).toBe(false);
  });
});
