import { expect, it } from 'vitest';

import { insertSpaces } from './insertSpaces';
import { COLUMN_GAP, getText, UNREAD_INK } from './reading';
import { createReading, drawRectangles } from '../../../../test/recognition/ocrFixtures';

/** Prints `text` in cells of 16 pixels and reads it without its spaces and its € signs. */
function readPrintedText(text, spaceProbability) {
  const rectangles = [...text].flatMap((character, index) =>
    character === ' ' ? [] : [[16 * index + 2, 10, 12, 28]],
  );
  const characters = createReading(text)
    .filter((character) => !' €'.includes(character.text))
    .map((character) => ({ ...character, spaceProbability }));
  return getText(insertSpaces(characters, drawRectangles(16 * text.length, 48, rectangles)));
}

it('inserts a space that the ink shows and the model doubts', () => {
  expect(readPrintedText('5.88 0', 0.001)).toBe('5.88 0');
});

it('inserts no space that only the model suggests', () => {
  expect(readPrintedText('Golden', 0.6)).toBe('Golden');
});

it('marks a wide blank as a column gap', () => {
  expect(readPrintedText('Milk   1.19', 0.5)).toBe(`Milk${COLUMN_GAP}1.19`);
});

it('marks ink in which no character was read', () => {
  expect(readPrintedText('€12.50', 0)).toBe(`${UNREAD_INK}12.50`);
});

it('keeps unread ink on its side of a space', () => {
  expect(readPrintedText('1.20€ 3.40', 0.5)).toBe(`1.20${UNREAD_INK} 3.40`);
});
