import { describe, expect, it } from 'vitest';

import { categorizeDescription } from './categorizeDescription';
import { createMerchantIndex } from './createMerchantIndex';

const merchantIndex = createMerchantIndex([{ name: 'Corvina', category: 'groceries', countryCodes: [] }]);

describe('categorizeDescription', () => {
  it.each(['PURCHASE AUTHORIZED ON 03/02 CORVINA LEEDS ••••4412', 'SQ *CORVINA', 'Umsatz · Corvina GmbH'])(
    'finds the brand in "%s"',
    (description) => {
      expect(categorizeDescription(description, merchantIndex)).toBe('groceries');
    },
  );

  it('prefers a keyword to a brand', () => {
    expect(categorizeDescription('CORVINA PHARMACY', merchantIndex)).toBe('health');
  });

  it('returns null for a name that only resembles a brand', () => {
    expect(categorizeDescription('CORVINO', merchantIndex)).toBeNull();
  });
});
