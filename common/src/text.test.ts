import { expect, test } from 'vitest';

import { foldText, normalizeText } from './text';

test('folds case and accents', () => {
  expect(foldText('Café STRAßE')).toBe('cafe strasse');
});

test('replaces punctuation with single spaces', () => {
  expect(normalizeText("  McDonald's — Сільпо №12 ")).toBe('mcdonald s сільпо 12');
});
