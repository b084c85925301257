import { expect, it } from 'vitest';

import { mergeLatin } from './mergeLatin';
import { getText, UNREAD_INK } from './reading';
import { createReading } from '../../../../test/recognition/ocrFixtures';

it.each([
  ['adds accents', 'Brotchen Kase', {}, 'Brötchen Käse', 'Brötchen Käse'],
  ['replaces B with ß', 'StraBe', {}, 'Straße', 'Straße'],
  ['reads unread ink as a euro sign', `4,42${UNREAD_INK}`, {}, '4,42€', '4,42€'],
  ['replaces a doubtful leading digit with a pound sign', '20.89', { 2: 0.6 }, '£0.89', '£0.89'],
  ['keeps a sure leading digit', '70.76', {}, '£0.76', '70.76'],
  ['keeps the tax letter C', '1,00 C', { C: 0.6 }, '1,00 €', '1,00 C'],
  ['replaces a doubtful letter', 'Orlginal', { l: 0.5 }, 'Original', 'Original'],
  ['keeps even doubtful digits', '8,79', { 7: 0.5 }, '8,39', '8,79'],
  ['ignores what only Tesseract read', '3,69 B', {}, '‚3,69 B_', '3,69 B'],
])('%s', (_, paddleText, confidences, tesseractText, expectedText) => {
  expect(
    getText(mergeLatin(createReading(paddleText, 0.99, confidences), createReading(tesseractText))),
  ).toBe(expectedText);
});
