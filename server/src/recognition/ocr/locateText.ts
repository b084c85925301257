import { cropImage } from './cropImage';
import { extractTextBoxes } from './extractTextBoxes';
import {
  flipBox,
  getCorners,
  measureBounds,
  toImagePoint,
  toRectangle,
  type RotatedRectangle,
  type TextBox,
} from './geometry';
import type { GrayImage } from './grayImage';
import { CLASSIFIER_WIDTH, LINE_HEIGHT, type PaddleModels } from './paddleModels';
import { selectBoxes } from './selectBoxes';
import { clampValue, computeMean } from './statistics';
import { isLongBox, measurePageAngle, measureTextHeight } from './textDirection';

export interface TextLayout {
  /** In image coordinates, each with its reading direction as its angle. */
  boxes: TextBox[];
  /** The reading direction of the receipt. */
  pageAngle: number;
}

const DETECTOR_STRIDE = 32;
/** Paper can be a few percent of a photo of a dark table. */
const PHOTO_PAPER_QUANTILE = 0.99;
const COARSE_PIXEL_COUNT = 300_000;
/** The detector takes about 150 bytes a pixel. */
const MAX_FINE_PIXEL_COUNT = 1_250_000;
/** The box height, in pixels of its input, at which the detector separates dense lines. */
const FINE_TEXT_HEIGHT = 26;

const MIN_LINE_COUNT = 2;
/** With fewer or lower lines than these, the coarse pass has probably missed text. */
const MIN_COARSE_LINE_COUNT = 8;
const MIN_COARSE_TEXT_HEIGHT = 11;
const ORIENTATION_SAMPLE_COUNT = 8;
const ORIENTATION_SAMPLE_ASPECT_RATIO = 6;
/** The classifier errs towards upside down: blurred upright text scores up to 0.3, and inverted text over 0.9. */
const MIN_UPSIDE_DOWN_PROBABILITY = 0.65;

/** Detects the text in `area` of `image`, which the detector sees enlarged by `scale`. */
async function detectBoxes(
  models: PaddleModels,
  image: GrayImage,
  area: RotatedRectangle,
  scale: number,
): Promise<TextBox[]> {
  const toInputLength = (length: number) => Math.ceil((length * scale) / DETECTOR_STRIDE) * DETECTOR_STRIDE;
  const width = toInputLength(area.width);
  const height = toInputLength(area.height);
  const paddedArea = { ...area, width: width / scale, height: height / scale };
  const map = await models.detectText(cropImage(image, paddedArea, width, height, PHOTO_PAPER_QUANTILE));
  return extractTextBoxes(map).map((box) => ({
    ...toImagePoint(area, { x: (box.x - width / 2) / scale, y: (box.y - height / 2) / scale }),
    width: box.width / scale,
    height: box.height / scale,
    angle: area.angle + box.angle,
    curvature: box.curvature * scale,
  }));
}

function getScaleForPixelCount({ width, height }: RotatedRectangle, pixelCount: number): number {
  return Math.sqrt(pixelCount / (width * height));
}

/** Returns the part of `imageArea` around `boxes`, with a margin for text that the coarse pass missed. */
function findTextArea(imageArea: RotatedRectangle, boxes: TextBox[], pageAngle: number): RotatedRectangle {
  const text = measureBounds(boxes.flatMap(getCorners), pageAngle);
  const limits = measureBounds(getCorners(imageArea), pageAngle);
  const textHeight = measureTextHeight(boxes);
  return toRectangle(
    {
      left: Math.max(text.left - 2 * textHeight, limits.left),
      right: Math.min(text.right + 2 * textHeight, limits.right),
      top: Math.max(text.top - 4 * textHeight, limits.top),
      bottom: Math.min(text.bottom + 2 * textHeight, limits.bottom),
    },
    pageAngle,
  );
}

/** Detects text in the whole image at a low resolution, or at a higher one if the text is too small for that. */
async function detectCoarseBoxes(
  models: PaddleModels,
  image: GrayImage,
  imageArea: RotatedRectangle,
): Promise<TextBox[]> {
  const scale = getScaleForPixelCount(imageArea, COARSE_PIXEL_COUNT);
  const boxes = await detectBoxes(models, image, imageArea, scale);
  const lines = boxes.filter(isLongBox);
  const isLegible =
    lines.length >= MIN_COARSE_LINE_COUNT && measureTextHeight(lines) * scale >= MIN_COARSE_TEXT_HEIGHT;
  return isLegible ? boxes : detectBoxes(models, image, imageArea, 2 * scale);
}

async function isUpsideDown(models: PaddleModels, image: GrayImage, boxes: TextBox[]): Promise<boolean> {
  const samples = boxes
    .toSorted((left, right) => right.width - left.width)
    .slice(0, ORIENTATION_SAMPLE_COUNT);
  const classifyBox = (box: TextBox) => {
    const width = Math.min(box.width, ORIENTATION_SAMPLE_ASPECT_RATIO * box.height);
    return models.classifyOrientation(cropImage(image, { ...box, width }, CLASSIFIER_WIDTH, LINE_HEIGHT));
  };
  const probability = computeMean(await Promise.all(samples.map(classifyBox)));
  return probability > MIN_UPSIDE_DOWN_PROBABILITY;
}

/**
 * Finds the text boxes of `image`. A coarse pass measures where the text is, its direction and its size.
 * The fine pass then sees only that area, deskewed and at the scale that suits the detector.
 */
export async function locateText(models: PaddleModels, image: GrayImage): Promise<TextLayout> {
  const imageArea = toRectangle({ left: 0, right: image.width, top: 0, bottom: image.height }, 0);
  const coarseBoxes = await detectCoarseBoxes(models, image, imageArea);
  const coarseLines = coarseBoxes.filter(isLongBox);
  if (coarseLines.length < MIN_LINE_COUNT) return { boxes: [], pageAngle: 0 };

  const pageAngle = measurePageAngle(coarseLines);
  const textArea = findTextArea(imageArea, coarseBoxes, pageAngle);
  const scale = clampValue(
    FINE_TEXT_HEIGHT / measureTextHeight(coarseLines),
    getScaleForPixelCount(textArea, COARSE_PIXEL_COUNT),
    getScaleForPixelCount(textArea, MAX_FINE_PIXEL_COUNT),
  );
  const fineBoxes = await detectBoxes(models, image, textArea, scale);
  const boxes = selectBoxes(fineBoxes, coarseBoxes, pageAngle);
  if (!boxes.some(isLongBox)) return { boxes: [], pageAngle };
  return (await isUpsideDown(models, image, boxes))
    ? { boxes: boxes.map(flipBox), pageAngle: pageAngle + Math.PI }
    : { boxes, pageAngle };
}
