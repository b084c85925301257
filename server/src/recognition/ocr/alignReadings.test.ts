import fc from 'fast-check';
import { expect, it } from 'vitest';

import { alignReadings } from './alignReadings';
import { createReading } from '../../../../test/recognition/ocrFixtures';

const alignTexts = (left, right) => alignReadings(createReading(left), createReading(right), Object.is);
const joinSide = (pairs, side, filler = '') => pairs.map((pair) => pair[side]?.text ?? filler).join('');

it('keeps every character of both readings in order', () => {
  const texts = fc.stringMatching(/^[ab1 ]{0,12}$/);
  fc.assert(
    fc.property(texts, texts, (left, right) => {
      const pairs = alignTexts(left, right);
      expect([joinSide(pairs, 'paddle'), joinSide(pairs, 'tesseract')]).toEqual([left, right]);
    }),
  );
});

it('leaves a gap for a character that one engine dropped', () => {
  expect(joinSide(alignTexts('Mlk', 'Milk'), 'paddle', '_')).toBe('M_lk');
});
