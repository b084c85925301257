import type { GrayImage } from './grayImage';

/** The share of a line's height, at its top and at its bottom, in which neighbouring lines can intrude. */
const MARGIN_FRACTION = 0.2;
/** A column is blank if its contrast is below this share of the contrast of a typical stroke. */
const MAX_BLANK_CONTRAST = 0.4;
const STROKE_QUANTILE = 0.85;

/** Returns for each column of `line` whether it has no ink. Each is compared with its own paper, for shadows. */
export function findBlankColumns({ pixels, width, height }: GrayImage): boolean[] {
  const margin = Math.round(height * MARGIN_FRACTION);
  const contrasts = Array.from({ length: width }, (_, columnIndex) => {
    let paper = 0;
    let ink = 255;
    for (let rowIndex = 0; rowIndex < height; rowIndex++) {
      const pixel = pixels[rowIndex * width + columnIndex]!;
      paper = Math.max(paper, pixel);
      if (rowIndex >= margin && rowIndex < height - margin) ink = Math.min(ink, pixel);
    }
    return paper - ink;
  });
  const strokeContrast = contrasts.toSorted((left, right) => left - right)[
    Math.floor(width * STROKE_QUANTILE)
  ]!;
  return contrasts.map((contrast) => contrast < MAX_BLANK_CONTRAST * strokeContrast);
}
