/** An 8-bit image with one channel, in row-major order. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A line through the source image: its first position and the offset between its samples. */
export interface SampleLine {
  x: number;
  y: number;
  stepX: number;
  stepY: number;
}

/** The value of a resampled pixel outside the source. Repeating the edge would smear text that touches it. */
const OUTSIDE = 0;

/** Returns the bilinear interpolation at (`x`, `y`), where a pixel's centre is at +0.5. */
function interpolatePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(x - 0.5, width - 1.001));
  const clampedY = Math.max(0, Math.min(y - 0.5, height - 1.001));
  const columnIndex = clampedX | 0;
  const rowIndex = clampedY | 0;
  const weightX = clampedX - columnIndex;
  const topIndex = rowIndex * width + columnIndex;
  const bottomIndex = topIndex + width;
  const top = pixels[topIndex]! + (pixels[topIndex + 1]! - pixels[topIndex]!) * weightX;
  const bottom = pixels[bottomIndex]! + (pixels[bottomIndex + 1]! - pixels[bottomIndex]!) * weightX;
  return top + (bottom - top) * (clampedY - rowIndex);
}

/**
 * Builds an image whose column `columnIndex` is read from `source` along `getColumn(columnIndex)`.
 * One pass thus crops, scales, rotates and straightens.
 */
export function resampleImage(
  source: GrayImage,
  width: number,
  height: number,
  getColumn: (columnIndex: number) => SampleLine,
): GrayImage {
  const pixels = new Uint8Array(width * height);
  for (let columnIndex = 0; columnIndex < width; columnIndex++) {
    const { x, y, stepX, stepY } = getColumn(columnIndex);
    // A single sample would skip thin strokes when the image shrinks.
    const isShrinking = Math.hypot(stepX, stepY) > 1.5;
    const offsetX = (stepX + stepY) / 4;
    const offsetY = (stepY - stepX) / 4;
    for (let rowIndex = 0; rowIndex < height; rowIndex++) {
      const sampleX = x + stepX * (rowIndex + 0.5);
      const sampleY = y + stepY * (rowIndex + 0.5);
      if (sampleX < 0 || sampleY < 0 || sampleX > source.width || sampleY > source.height) continue;
      const brightness = isShrinking
        ? (interpolatePixel(source, sampleX + offsetX, sampleY + offsetY) +
            interpolatePixel(source, sampleX - offsetX, sampleY - offsetY) +
            interpolatePixel(source, sampleX + offsetY, sampleY - offsetX) +
            interpolatePixel(source, sampleX - offsetY, sampleY + offsetX)) /
          4
        : interpolatePixel(source, sampleX, sampleY);
      pixels[rowIndex * width + columnIndex] = Math.max(brightness, OUTSIDE + 1);
    }
  }
  return { pixels, width, height };
}

/** Returns the brightness below which `fraction` of the pixels lie. */
function findBrightness(histogram: Uint32Array, pixelCount: number, fraction: number): number {
  let cumulativeCount = 0;
  return histogram.findIndex((count) => (cumulativeCount += count) >= pixelCount * fraction);
}

/** Limits the gain, so that blank paper does not turn into noise. */
const MIN_CONTRAST = 40;
const INK_QUANTILE = 0.01;

/**
 * Stretches the brightness so that ink is black, and paper and the area outside the source are white.
 * The brightness at `paperQuantile` counts as paper.
 */
export function normalizeContrast(image: GrayImage, paperQuantile: number): GrayImage {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < image.pixels.length; index++) histogram[image.pixels[index]!]!++;
  const insideCount = image.pixels.length - histogram[OUTSIDE]!;
  histogram[OUTSIDE] = 0;
  const white = findBrightness(histogram, insideCount, paperQuantile);
  const black = Math.min(findBrightness(histogram, insideCount, INK_QUANTILE), white - MIN_CONTRAST);
  const levels = Uint8ClampedArray.from(histogram, (_, level) => ((level - black) * 255) / (white - black));
  levels[OUTSIDE] = 255;
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = levels[image.pixels[index]!]!;
  return { ...image, pixels };
}
