import { cropImage } from './cropImage';
import { toImagePoint, type TextBox } from './geometry';
import type { GrayImage } from './grayImage';
import { clampValue } from './statistics';
import { T } from './tuning';

const PROFILE_ROW_COUNT = 40;
/** The profile covers this multiple of the box's height. */
const SEARCH_HEIGHT_RATIO = 1.8;
/** The text ends where the edge strength has fallen this far from its peak to the gap beside it. */
const EDGE_THRESHOLD = T('ET', 0.2);
const BOX_TO_INK_RATIO = T('BI', 1.35);

/** Returns the horizontal edge strength of each row, to which shadows and ruled lines add nothing. */
function measureRowEdges({ pixels, width, height }: GrayImage): number[] {
  return Array.from({ length: height }, (_, rowIndex) => {
    let sum = 0;
    for (let index = rowIndex * width + 1; index < (rowIndex + 1) * width; index++) {
      sum += Math.abs(pixels[index]! - pixels[index - 1]!);
    }
    return sum;
  });
}

/** Returns the number of leading `edges` that belong to the text line at which they start. */
function countInkRows(edges: number[], peak: number): number {
  const gap = Math.min(...edges);
  return edges.findIndex((edge) => edge <= gap + EDGE_THRESHOLD * (peak - gap));
}

/** Centres `box` on its ink and corrects its height, which the detector misjudges for wide and condensed fonts. */
export function fitBoxToInk(image: GrayImage, box: TextBox): TextBox {
  const searchArea = { ...box, height: box.height * SEARCH_HEIGHT_RATIO };
  const rowHeight = searchArea.height / PROFILE_ROW_COUNT;
  const edges = measureRowEdges(
    cropImage(image, searchArea, Math.ceil(box.width / rowHeight), PROFILE_ROW_COUNT),
  );
  const middleIndex = PROFILE_ROW_COUNT / 2;
  const peak = Math.max(...edges.slice(middleIndex - 4, middleIndex + 4));
  const rowsAbove = countInkRows(edges.slice(0, middleIndex).reverse(), peak);
  const rowsBelow = countInkRows(edges.slice(middleIndex), peak);
  const height = (rowsAbove + rowsBelow) * rowHeight * BOX_TO_INK_RATIO;
  return {
    ...box,
    ...toImagePoint(box, {
      x: 0,
      y: clampValue(((rowsBelow - rowsAbove) / 2) * rowHeight, -0.2 * box.height, 0.2 * box.height),
    }),
    height: clampValue(height, T('LO', 0.8) * box.height, 1.5 * box.height),
  };
}
