import { expect, it } from 'vitest';

import { isCyrillic } from './detectScript';
import { createReading } from '../../../../test/recognition/ocrFixtures';

const MISREAD_CYRILLIC = createReading('CKHAKA HTOr MonoKo', 0.95, { H: 0.5, r: 0.5, n: 0.5 });

it('detects Cyrillic by doubtful letters and the lack of Latin ones', () => {
  expect(isCyrillic(MISREAD_CYRILLIC, false)).toBe(true);
});

it('does not take blurred Latin text for Cyrillic', () => {
  expect(
    isCyrillic(createReading('Vielen Dank fur Ihren Einkauf', 0.95, { e: 0.5, n: 0.5, i: 0.5 }), false),
  ).toBe(false);
});

it('does not decide on a few lines of a receipt', () => {
  expect(isCyrillic(MISREAD_CYRILLIC, true)).toBe(false);
});
