import { expect, it } from 'vitest';

import { extractTextBoxes } from './extractTextBoxes';

/** Extracts the boxes of a map with a core 6 pixels thick along each `[left, right, getY]`. */
function extractFromCores(cores, probability = 0.9) {
  const [width, height] = [320, 160];
  const probabilities = new Float32Array(width * height);
  for (const [left, right, getY] of cores) {
    for (let x = left; x < right; x++) {
      for (let offset = -3; offset < 3; offset++)
        probabilities[Math.round(getY(x) + offset) * width + x] = probability;
    }
  }
  return extractTextBoxes({ probabilities, width, height });
}

it('grows a core into a box around its centre', () => {
  const [box] = extractFromCores([[50, 150, () => 40]]);
  expect(box).toMatchObject({ x: expect.closeTo(100), y: expect.closeTo(40), height: expect.closeTo(17, 0) });
});

it('measures the angle of a skewed line', () => {
  expect(extractFromCores([[20, 280, (x) => 20 + 0.3 * x]])[0].angle).toBeCloseTo(Math.atan(0.3));
});

it('measures the curvature of a bent line', () => {
  expect(extractFromCores([[20, 300, (x) => 50 + 0.001 * (x - 160) ** 2]])[0].curvature).toBeCloseTo(
    0.001,
    4,
  );
});

it('joins adjacent words', () => {
  expect(
    extractFromCores([
      [20, 100, () => 40],
      [112, 200, () => 40],
    ]),
  ).toHaveLength(1);
});

it('keeps columns apart', () => {
  expect(
    extractFromCores([
      [20, 100, () => 40],
      [200, 260, () => 40],
    ]),
  ).toHaveLength(2);
});

it('ignores a faint region', () => {
  expect(extractFromCores([[20, 100, () => 40]], 0.4)).toEqual([]);
});
