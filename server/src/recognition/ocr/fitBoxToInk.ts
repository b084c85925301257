import { cropImage } from './cropImage';
import { findBlankColumns } from './findBlankColumns';
import { getCenterLinePoint, toImagePoint, type TextBox } from './geometry';
import type { GrayImage } from './grayImage';
import { clampValue } from './statistics';

const PROFILE_ROW_COUNT = 40;
/** The profile covers this multiple of the box's height. */
const SEARCH_HEIGHT_RATIO = 1.8;
/** The text ends where the edge strength has fallen this far from its peak to the gap beside it. */
const EDGE_THRESHOLD = 0.2;
const BOX_TO_INK_RATIO = 1.35;
/** The search beside a box has this resolution. The lengths after it are in its pixels. */
const SIDE_SEARCH_HEIGHT = 24;
const SIDE_SEARCH_WIDTH = 36;
const MAX_CHARACTER_GAP = 12;
const SIDE_MARGIN = 7;
const MIN_EXTENSION = 2;

const MIN_PAPER_BRIGHTNESS = 150;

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
function fitHeight(image: GrayImage, box: TextBox): TextBox {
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
    height: clampValue(height, 0.8 * box.height, 1.5 * box.height),
  };
}

/** Returns how far to move a box's side. `blankColumns` run outwards from SIDE_MARGIN inside that side. */
function measureExtension(blankColumns: boolean[]): number {
  let inkEnd = 0;
  for (const [index, isBlank] of blankColumns.entries()) {
    if (!isBlank) inkEnd = index + 1;
    else if (index - inkEnd >= MAX_CHARACTER_GAP) return Math.max(inkEnd, MIN_EXTENSION);
  }
  // Ink that goes on belongs to another box, a dotted line or the table.
  return MIN_EXTENSION;
}

/** Widens `box` over the ink at its ends. The detector often leaves out a minus, a comma or a leading 1. */
function fitWidth(image: GrayImage, box: TextBox): TextBox {
  const pixelSize = box.height / SIDE_SEARCH_HEIGHT;
  const searchArea = { ...box, width: box.width + 2 * SIDE_SEARCH_WIDTH * pixelSize };
  const line = cropImage(image, searchArea, Math.round(searchArea.width / pixelSize), SIDE_SEARCH_HEIGHT);
  // A dark table has no contrast either, and the paper's edge before it would pass for a character.
  const middleRow = line.pixels.subarray((SIDE_SEARCH_HEIGHT / 2) * line.width);
  const blankColumns = findBlankColumns(line).map(
    (isBlank, index) => isBlank && middleRow[index]! >= MIN_PAPER_BRIGHTNESS,
  );
  const columnCount = SIDE_SEARCH_WIDTH + SIDE_MARGIN;
  const left = measureExtension(blankColumns.slice(0, columnCount).reverse()) * pixelSize;
  const right = measureExtension(blankColumns.slice(-columnCount)) * pixelSize;
  return { ...box, ...getCenterLinePoint(box, (right - left) / 2), width: box.width + left + right };
}

export function fitBoxToInk(image: GrayImage, box: TextBox): TextBox {
  return fitWidth(image, fitHeight(image, box));
}
