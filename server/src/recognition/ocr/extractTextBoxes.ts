import { measureBounds, rotatePoint, toRectangle, type Point, type TextBox } from './geometry';
import { computeMean, computeSum } from './statistics';
import { T } from './tuning';

/** The detector's output: for each pixel, the probability that it lies on the core of a text line. */
export interface ProbabilityMap {
  probabilities: Float32Array;
  width: number;
  height: number;
}

const PIXEL_THRESHOLD = T('PT', 0.3);
const MIN_BOX_SCORE = T('BS', 0.5);
const MIN_PIXEL_COUNT = 8;
/** The detector marks a shrunken core. It grows back by this ratio of its area to its perimeter. */
const UNCLIP_RATIO = T('UN', 1.9);
/** Below this ratio of length to thickness, a core's principal axis is not its text direction. */
const MIN_DIRECTED_ELONGATION = 3;
const MIN_CURVED_ELONGATION = 16;

/** Returns the pixel indexes of each 4-connected region above PIXEL_THRESHOLD. */
function findComponents({ probabilities, width }: ProbabilityMap): number[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const components: number[][] = [];
  let component: number[] = [];
  const visitPixel = (index: number) => {
    if (!(probabilities[index]! > PIXEL_THRESHOLD) || isVisited[index]) return;
    isVisited[index] = 1;
    component.push(index);
  };
  for (let seedIndex = 0; seedIndex < probabilities.length; seedIndex++) {
    visitPixel(seedIndex);
    if (component.length === 0) continue;
    // The iterator also yields the pixels that visitPixel appends.
    for (const index of component) {
      if (index % width > 0) visitPixel(index - 1);
      if (index % width < width - 1) visitPixel(index + 1);
      if (index >= width) visitPixel(index - width);
      if (index + width < probabilities.length) visitPixel(index + width);
    }
    components.push(component);
    component = [];
  }
  return components;
}

/** Returns the direction of the principal axis of `offsets`, or 0 if they form no clear line. */
function measureAngle(offsets: Point[]): number {
  const varianceX = computeMean(offsets.map(({ x }) => x * x));
  const varianceY = computeMean(offsets.map(({ y }) => y * y));
  const covariance = computeMean(offsets.map(({ x, y }) => x * y));
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const elongation = Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread));
  return elongation < MIN_DIRECTED_ELONGATION ? 0 : Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}

/** Returns the least-squares `curvature` of `y = curvature × x² + offset` for points centred on the origin. */
function fitCurvature(points: Point[]): number {
  const meanSquare = computeMean(points.map(({ x }) => x * x));
  const numerator = computeSum(points.map(({ x, y }) => (x * x - meanSquare) * y));
  return numerator / computeSum(points.map(({ x }) => (x * x - meanSquare) ** 2));
}

function fitTextBox(points: Point[]): TextBox {
  const centroid = { x: computeMean(points.map(({ x }) => x)), y: computeMean(points.map(({ y }) => y)) };
  const offsets = points.map(({ x, y }) => ({ x: x - centroid.x, y: y - centroid.y }));
  const angle = measureAngle(offsets);
  const alignedPoints = offsets.map((offset) => rotatePoint(offset, -angle));
  const { left, right } = measureBounds(alignedPoints, 0);
  const length = right - left + 1;
  const thickness = points.length / length;
  const curvature = length / thickness < MIN_CURVED_ELONGATION ? 0 : fitCurvature(alignedPoints);
  const centerY = computeMean(alignedPoints.map(({ x, y }) => y - curvature * x * x));
  const center = toRectangle({ left, right, top: centerY, bottom: centerY }, angle);
  const margin = (UNCLIP_RATIO * length * thickness) / (2 * (length + thickness));
  return {
    x: centroid.x + center.x,
    y: centroid.y + center.y,
    width: length + 2 * margin * T('MX', 1),
    height: thickness + 2 * margin,
    angle,
    curvature,
  };
}

/** Returns a box for each text region of `map`, in the map's coordinates. */
export function extractTextBoxes(map: ProbabilityMap): TextBox[] {
  const toPoint = (index: number) => ({
    x: (index % map.width) + 0.5,
    y: Math.floor(index / map.width) + 0.5,
  });
  return findComponents(map)
    .filter((indexes) => indexes.length >= MIN_PIXEL_COUNT)
    .filter((indexes) => computeMean(indexes.map((index) => map.probabilities[index]!)) >= MIN_BOX_SCORE)
    .map((indexes) => fitTextBox(indexes.map(toPoint)));
}
