import { getCenterLinePoint, type Point, type TextBox } from './geometry';
import { computeMean, computeSum } from './statistics';
import { hasDirection, measureTextHeight } from './textDirection';

interface SlopeSample extends Point {
  slope: number;
  weight: number;
}

/** These four lengths are in text heights. */
const SAMPLE_SPACING = 3;
const VERTICAL_RADIUS = 3;
const HORIZONTAL_RADIUS = 8;
/** Samples that spread less than this horizontally say little about how the slope changes. */
const MIN_SAMPLE_SPREAD = 1;
/** A longer box has a more exact slope, up to this aspect ratio. */
const MAX_SAMPLE_WEIGHT = 8;
const PROJECTION_STEP_COUNT = 4;

function sampleSlopes(box: TextBox): SlopeSample[] {
  const aspectRatio = box.width / box.height;
  const sampleCount = Math.ceil(aspectRatio / SAMPLE_SPACING);
  return Array.from({ length: sampleCount }, (_, index) => {
    const x = ((index + 0.5) / sampleCount - 0.5) * box.width;
    const slope = Math.tan(box.angle) + 2 * box.curvature * x;
    return { ...getCenterLinePoint(box, x), slope, weight: Math.min(aspectRatio, MAX_SAMPLE_WEIGHT) };
  });
}

/** Returns the slope of the text at `point`, by a linear regression on x in which near samples count most. */
function estimateSlope(samples: SlopeSample[], point: Point, textHeight: number): number {
  const weights = samples.map(({ x, y, weight }) => {
    const distance =
      Math.hypot((x - point.x) / HORIZONTAL_RADIUS, (y - point.y) / VERTICAL_RADIUS) / textHeight;
    return weight / (1 + distance ** 2) ** 2;
  });
  const totalWeight = computeSum(weights);
  const computeWeightedMean = (getValue: (sample: SlopeSample) => number) =>
    samples.reduce((sum, sample, index) => sum + weights[index]! * getValue(sample), 0) / totalWeight;
  const meanX = computeWeightedMean(({ x }) => x);
  const variance = computeWeightedMean(({ x }) => (x - meanX) ** 2) + (MIN_SAMPLE_SPREAD * textHeight) ** 2;
  const gradient = computeWeightedMean(({ x, slope }) => (x - meanX) * slope) / variance;
  return computeWeightedMean(({ slope }) => slope) + gradient * (point.x - meanX);
}

/**
 * Undoes skew, perspective and curl in the `boxes` of an upright page. Each box's `y` becomes the y at which its
 * printed line, followed along the local slope of the text, crosses the middle of the page.
 */
export function flattenBoxes<Box extends TextBox>(boxes: Box[]): Box[] {
  const samples = boxes.filter(hasDirection).flatMap(sampleSlopes);
  if (samples.length === 0) return boxes;
  const textHeight = measureTextHeight(boxes);
  const middleX = computeMean(samples.map(({ x }) => x));
  return boxes.map((box) => {
    const step = (middleX - box.x) / PROJECTION_STEP_COUNT;
    let y = box.y;
    for (let index = 0; index < PROJECTION_STEP_COUNT; index++) {
      y += step * estimateSlope(samples, { x: box.x + step * (index + 0.5), y }, textHeight);
    }
    return { ...box, y };
  });
}
