import { expect, it } from 'vitest';

import { mergeCyrillic } from './mergeCyrillic';
import { getText } from './reading';
import { createReading } from '../../../../test/recognition/ocrFixtures';

it.each([
  ["takes Tesseract's letters", 'MonoKo', 0.6, 'Молоко', 'Молоко'],
  ["keeps PP-OCR's amount with its sign", '3HHXKa -24.80', 0.8, 'Знижка 24.30', 'Знижка -24.80'],
  ['keeps a percent sign', 'HAC 20%', 0.8, 'НДС 207', 'НДС 20%'],
  ['keeps a Latin brand', 'Coyc GOUDA', 0.97, 'Соус СОШОА', 'Соус GOUDA'],
  ['drops a letter that Tesseract read in both cases', 'HTOr', 0.6, 'ИТОоГ', 'ИТОГ'],
  ['drops a point that Tesseract added', 'CYMA', 0.8, 'СУМА.', 'СУМА'],
  ['gives a word one case', 'CKHAKA', 0.6, 'СкИДКа', 'СКИДКА'],
  ['reads two strokes as ы', 'Cblp', 0.7, 'Сир', 'Сыр'],
  ['drops a space that splits a word', 'Xni 6', 0.6, 'Хліб', 'Хліб'],
])('%s', (_, paddleText, paddleConfidence, tesseractText, expectedText) => {
  expect(
    getText(mergeCyrillic(createReading(paddleText, paddleConfidence), createReading(tesseractText))),
  ).toBe(expectedText);
});
