import { wrapHalfTurn, type TextBox } from './geometry';
import { computeSum, computeWeightedMedian } from './statistics';

const MIN_LINE_ASPECT_RATIO = 3;
/** Below this ratio of width to height, a box's angle is the page's and not a measurement. */
const MIN_DIRECTED_ASPECT_RATIO = 1.8;

export function isLongBox({ width, height }: TextBox): boolean {
  return width >= MIN_LINE_ASPECT_RATIO * height;
}

export function hasDirection({ width, height }: TextBox): boolean {
  return width >= MIN_DIRECTED_ASPECT_RATIO * height;
}

/** Returns the direction of most of the text, within about a quarter turn of zero. */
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
