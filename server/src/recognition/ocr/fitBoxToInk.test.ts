import { expect, it } from 'vitest';

import { fitBoxToInk } from './fitBoxToInk';
import { drawRectangles } from '../../../../test/recognition/ocrFixtures';

const STROKES = Array.from({ length: 10 }, (_, index) => [100 + 12 * index, 40, 6, 20]);
const BOX = { x: 157, y: 50, width: 126, height: 27, angle: 0, curvature: 0 };

function fitLeftSide(rectangles) {
  const { x, width } = fitBoxToInk(drawRectangles(320, 100, [...STROKES, ...rectangles]), BOX);
  return x - width / 2;
}

it('centres a box on its ink', () => {
  expect(fitBoxToInk(drawRectangles(320, 100, STROKES), { ...BOX, y: 46 }).y).toBeCloseTo(50, -0.5);
});

it('widens a box over a minus that the detector left out', () => {
  expect(fitLeftSide([[82, 49, 10, 3]])).toBeLessThan(80);
});

it('leaves out the edge of a dark table', () => {
  expect(
    fitLeftSide([
      [0, 0, 84, 100],
      [84, 50, 6, 50],
    ]),
  ).toBeGreaterThan(88);
});

it('leaves out a dashed line that leads up to the box', () => {
  expect(fitLeftSide(Array.from({ length: 8 }, (_, index) => [12 * index, 49, 8, 3]))).toBeGreaterThan(88);
});
