import { expect, test } from 'vitest';

import { getUploadWidth } from './getUploadWidth';

test('keeps the width of a long, narrow receipt', () => {
  expect(getUploadWidth({ width: 800, height: 6000 })).toBe(800);
});

test('reduces a 48-megapixel photo to 5 megapixels', () => {
  expect(getUploadWidth({ width: 6000, height: 8000 })).toBe(1936);
});
