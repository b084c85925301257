import {
  getCenterLinePoint,
  measureBounds,
  rotatePoint,
  toRectangle,
  type Point,
  type TextBox,
} from './geometry';
import { computeMean, computeSum } from './statistics';

/** The detector's output: for each pixel, the probability that it lies on the core of a text line. */
export interface ProbabilityMap {
  probabilities: Float32Array;
  width: number;
  height: number;
}

const PIXEL_THRESHOLD = 0.3;
const MIN_BOX_SCORE = 0.5;
const MIN_PIXEL_COUNT = 8;
/** The detector marks a shrunken core. It grows back by this ratio of its area to its perimeter. */
const UNCLIP_RATIO = 1.9;
/** Below this ratio of length to thickness, a core's principal axis is not its text direction. */
const MIN_DIRECTED_ELONGATION = 3;
const MIN_CURVED_ELONGATION = 16;
/** Limits for joining two boxes, relative to their height. */
const MAX_WORD_GAP = 0.8;
const MAX_WORD_OFFSET = 0.25;
const MAX_WORD_HEIGHT_RATIO = 1.4;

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
  // Joined regions have empty columns between them, which must not count.
  const thickness = points.length / new Set(alignedPoints.map(({ x }) => Math.round(x - left))).size;
  const curvature = length / thickness < MIN_CURVED_ELONGATION ? 0 : fitCurvature(alignedPoints);
  const centerY = computeMean(alignedPoints.map(({ x, y }) => y - curvature * x * x));
  const center = toRectangle({ left, right, top: centerY, bottom: centerY }, angle);
  const margin = (UNCLIP_RATIO * length * thickness) / (2 * (length + thickness));
  return {
    x: centroid.x + center.x,
    y: centroid.y + center.y,
    width: length + 2 * margin,
    height: thickness + 2 * margin,
    angle,
    curvature,
  };
}

/** Returns true if `next` is the next word on the line of `previous`. */
function isContinuation(previous: TextBox, next: TextBox): boolean {
  const end = getCenterLinePoint(previous, previous.width / 2);
  const start = getCenterLinePoint(next, -next.width / 2);
  // A single character's height says little about its font.
  const hasOneCharacter = [previous, next].some(({ width, height }) => width < 1.2 * height);
  const [lower, higher] = [Math.min(previous.height, next.height), Math.max(previous.height, next.height)];
  const height = hasOneCharacter ? higher : lower;
  return (
    Math.abs(start.x - end.x) < MAX_WORD_GAP * height &&
    Math.abs(start.y - end.y) < MAX_WORD_OFFSET * height &&
    higher < MAX_WORD_HEIGHT_RATIO * height
  );
}

/** Fits one box to each run of adjacent regions. Separate boxes would overlap and read a character twice. */
function joinWords(regions: Point[][]): TextBox[] {
  const words = regions.map((points) => ({ points, box: fitTextBox(points) }));
  const lines: (typeof words)[] = [];
  for (const word of words.sort((left, right) => left.box.x - right.box.x)) {
    const line = lines.find((candidate) => isContinuation(candidate.at(-1)!.box, word.box));
    if (line) line.push(word);
    else lines.push([word]);
  }
  return lines.map((line) =>
    line.length > 1 ? fitTextBox(line.flatMap(({ points }) => points)) : line[0]!.box,
  );
}

/** Returns a box for each text region of `map`, in the map's coordinates. */
export function extractTextBoxes(map: ProbabilityMap): TextBox[] {
  const toPoint = (index: number) => ({
    x: (index % map.width) + 0.5,
    y: Math.floor(index / map.width) + 0.5,
  });
  const regions = findComponents(map)
    .filter((indexes) => indexes.length >= MIN_PIXEL_COUNT)
    .filter((indexes) => computeMean(indexes.map((index) => map.probabilities[index]!)) >= MIN_BOX_SCORE)
    .map((indexes) => indexes.map(toPoint));
  return joinWords(regions);
}
