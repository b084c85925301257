import fc from 'fast-check';
import { expect, it } from 'vitest';

import { rotatePoint } from './geometry';
import { groupRows } from './groupRows';
import { COLUMN_GAP } from './reading';
import { createReading } from '../../../../test/recognition/ocrFixtures';

const CHARACTER_WIDTH = 12;
const ROW_PITCH = 32;
const ITEMS = Array.from({ length: 12 }, (_, index) => [`Product number ${index}`, `${10 + index}.99 A`]);

/** Returns the box of `text` on paper that moves each x down by `getOffset(x)`. */
function createBox(text, left, y, getOffset = (_x) => 0) {
  const width = text.length * CHARACTER_WIDTH;
  const x = left + width / 2;
  const angle = Math.atan((getOffset(x + 1) - getOffset(x - 1)) / 2);
  const curvature = (getOffset(x + 1) - 2 * getOffset(x) + getOffset(x - 1)) / 2;
  return {
    box: { x, y: y + getOffset(x), width, height: 30, angle, curvature },
    reading: createReading(text),
  };
}

function createItemBoxes(getOffset?) {
  return ITEMS.flatMap(([name, price], index) => [
    createBox(price, 500, index * ROW_PITCH, getOffset),
    createBox(name, 0, index * ROW_PITCH, getOffset),
  ]);
}

function groupTexts(boxes, pageAngle = 0) {
  return groupRows(boxes, pageAngle).map(({ segments }) => segments.map(({ text }) => text));
}

it('pairs names with prices at any page angle', () => {
  fc.assert(
    fc.property(fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }), (angle) => {
      const boxes = createItemBoxes().map(({ box, reading }) => ({
        box: { ...box, ...rotatePoint(box, angle), angle },
        reading,
      }));
      expect(groupTexts(boxes, angle)).toEqual(ITEMS);
    }),
    { numRuns: 20 },
  );
});

it('follows curled lines that drop by two rows', () => {
  expect(groupTexts(createItemBoxes((x) => 0.00025 * x * x))).toEqual(ITEMS);
});

it('closes a step in the blank between the columns', () => {
  expect(groupTexts(createItemBoxes((x) => (x > 400 ? 15 : 0)))).toEqual(ITEMS);
});

it('leaves amounts that are printed below their names in rows of their own', () => {
  const boxes = ITEMS.flatMap(([name, price], index) => [
    createBox(name, 0, 2 * index * ROW_PITCH),
    createBox(price, 500, (2 * index + 1) * ROW_PITCH),
  ]);
  expect(groupTexts(boxes)).toEqual(ITEMS.flat().map((text) => [text]));
});

it('attaches a displaced tax letter to its row', () => {
  expect(
    groupTexts([createBox('Whole milk', 0, 20), createBox('1.19', 500, 20), createBox('B', 580, 4)]),
  ).toEqual([['Whole milk', '1.19', 'B']]);
});

it('splits a box at a column gap', () => {
  expect(groupTexts([createBox(`Whole milk${COLUMN_GAP}1.19`, 0, 0)])).toEqual([['Whole milk', '1.19']]);
});

it('keeps a character once when two boxes overlap on it', () => {
  expect(groupTexts([createBox('1 B', 0, 0), createBox('Baguette', 24, 0)])).toEqual([['1', 'Baguette']]);
});

it('gives no row to a character that a longer box has also read', () => {
  expect(groupTexts([createBox('Whole milk F', 0, 0), createBox('F', 132, 2)])).toEqual([['Whole milk F']]);
});

it('joins an amount that was detected in two parts', () => {
  expect(groupTexts([createBox('TOTAL 76', 0, 0), createBox(',92', 104, 0)])).toEqual([['TOTAL 76,92']]);
});

it('keeps a count apart from an amount without a leading zero', () => {
  expect(groupTexts([createBox('Bags 2', 0, 0), createBox(',24', 200, 0)])).toEqual([['Bags 2', ',24']]);
});

it('drops an illegible box', () => {
  const barcode = { ...createBox('IlllI1l', 0, 40), reading: createReading('IlllI1l', 0.2) };
  expect(groupTexts([createBox('Whole milk', 0, 0), barcode])).toEqual([['Whole milk']]);
});
