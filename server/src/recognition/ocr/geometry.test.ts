import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  containsPoint,
  flipBox,
  getCenterLinePoint,
  getCorners,
  measureBounds,
  toRectangle,
} from './geometry';

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const boxes = fc.record({
  x: createNumber(0, 1000),
  y: createNumber(0, 1000),
  width: createNumber(10, 500),
  height: createNumber(10, 50),
  angle: createNumber(-Math.PI, Math.PI),
  curvature: createNumber(-0.001, 0.001),
});

it('recovers a rotated rectangle from its corners', () => {
  fc.assert(
    fc.property(boxes, (box) => {
      const rectangle = toRectangle(measureBounds(getCorners(box), box.angle), box.angle);
      for (const key of ['x', 'y', 'width', 'height']) expect(rectangle[key]).toBeCloseTo(box[key]);
    }),
  );
});

it('keeps the centre line of a flipped box and reverses its direction', () => {
  fc.assert(
    fc.property(boxes, (box) => {
      const { x, y } = getCenterLinePoint(box, 100);
      expect(getCenterLinePoint(flipBox(box), -100)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    }),
  );
});

it('tests a point against the rotated sides of a rectangle', () => {
  const rectangle = { x: 0, y: 0, width: 100, height: 10, angle: Math.PI / 4 };
  expect([containsPoint(rectangle, { x: 30, y: 30 }), containsPoint(rectangle, { x: 30, y: 0 })]).toEqual([
    true,
    false,
  ]);
});
