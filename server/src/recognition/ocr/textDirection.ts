import { wrapHalfTurn, type Point, type TextBox } from './geometry';
import { computeSum, computeWeightedMedian } from './statistics';

/** From this ratio of width to height, a box's own angle is reliable. */
const MIN_LINE_ASPECT_RATIO = 3;

export function isLongBox({ width, height }: TextBox): boolean {
  return width >= MIN_LINE_ASPECT_RATIO * height;
}

/** Returns the direction of most of the text, within a quarter turn of zero. */
export function measurePageAngle(boxes: TextBox[]): number {
  // Doubling the angles makes opposite directions equal.
  const sine = computeSum(boxes.map(({ angle, width }) => width * Math.sin(2 * angle)));
  const cosine = computeSum(boxes.map(({ angle, width }) => width * Math.cos(2 * angle)));
  const meanAngle = Math.atan2(sine, cosine) / 2;
  return (
    meanAngle +
    computeWeightedMedian(
      boxes,
      ({ angle }) => wrapHalfTurn(angle - meanAngle),
      ({ width }) => width,
    )
  );
}

export function measureTextHeight(boxes: TextBox[]): number {
  return computeWeightedMedian(
    boxes,
    ({ height }) => height,
    ({ width, height }) => width / height,
  );
}

/** Returns the direction of the text at `point`: the mean angle of `boxes`, of which near and long ones count most. */
export function estimateLocalAngle(boxes: TextBox[], point: Point): number {
  const weights = boxes.map(
    ({ x, y, width, height }) => width ** 2 / (Math.hypot(x - point.x, y - point.y) + 3 * height) ** 3,
  );
  return computeSum(boxes.map(({ angle }, index) => angle * weights[index]!)) / computeSum(weights);
}
