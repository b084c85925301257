import type { TextRow, TextSegment } from '../textRow';
import { alignRightColumn } from './alignRightColumn';
import { flattenBoxes } from './flattenBoxes';
import { rotatePoint, type TextBox } from './geometry';
import {
  COLUMN_GAP,
  computeMeanConfidence,
  findMatches,
  getText,
  type Reading,
  type RecognizedBox,
} from './reading';
import { computeMean } from './statistics';

/** A box in the coordinates of the upright receipt. */
interface PageBox extends TextBox {
  reading: Reading;
}

/** Boxes share a row if their centres differ by less than this share of their height. */
const MAX_ROW_OFFSET = 0.45;
const MAX_MARK_OFFSET = 0.6;
const MIN_STACKED_OFFSET = 0.4;
/** About half a character, in text heights. */
const OVERLAP_MARGIN = 0.15;
/** Below this, a box holds a barcode, a picture or a stain. */
const MIN_BOX_CONFIDENCE = 0.45;
/** Matches the text between column gaps, without its outer spaces. */
const SEGMENT_PATTERN = new RegExp(`\\S([^${COLUMN_GAP}]*\\S)?`, 'g');

const SPLIT_AMOUNT_PATTERN = new RegExp(
  `(?<![\\d.,])\\d+([.,]${COLUMN_GAP}|${COLUMN_GAP}[.,])\\d\\d(?![\\d.,])`,
);
const MAX_DECIMAL_GAP = 0.6;

function isStacked(first: TextBox, second: TextBox): boolean {
  const overlap = (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  const height = Math.min(first.height, second.height);
  // Boxes of one row overlap too, by their margins or where one has grown over a lone character.
  return overlap > height && Math.abs(first.y - second.y) > MIN_STACKED_OFFSET * height;
}

/** A mark, such as a tax letter or a count, has too imprecise a position to define a row. */
function isMark({ reading }: PageBox): boolean {
  return reading.length <= 2;
}

function getCenterY(row: PageBox[]): number {
  const words = row.filter((box) => !isMark(box));
  return computeMean((words.length > 0 ? words : row).map(({ y }) => y));
}

function belongsToRow(box: PageBox, row: PageBox[]): boolean {
  const maxOffset =
    (isMark(box) ? MAX_MARK_OFFSET : MAX_ROW_OFFSET) * computeMean([box, ...row].map(({ height }) => height));
  return Math.abs(getCenterY(row) - box.y) < maxOffset && !row.some((other) => isStacked(box, other));
}

/** Adds each box to the nearest row that can take it, or else to a new row. */
function formRows(boxes: PageBox[]): PageBox[][] {
  const rows: PageBox[][] = [];
  const topDownBoxes = boxes.toSorted((upper, lower) => upper.y - lower.y);
  for (const box of [...topDownBoxes.filter((box) => !isMark(box)), ...topDownBoxes.filter(isMark)]) {
    const getDistance = (row: PageBox[]) => Math.abs(getCenterY(row) - box.y);
    const [nearestRow] = rows
      .filter((row) => belongsToRow(box, row))
      .sort((left, right) => getDistance(left) - getDistance(right));
    if (nearestRow) nearestRow.push(box);
    else rows.push([box]);
  }
  return rows.sort((upper, lower) => getCenterY(upper) - getCenterY(lower));
}

function getPageX({ x, width }: TextBox, position: number): number {
  return x + (position - 0.5) * width;
}

/** Where two boxes of `row` overlap, both read the characters there. The longer box keeps them. */
function removeOverlap(box: PageBox, row: PageBox[]): PageBox {
  const margin = OVERLAP_MARGIN * box.height;
  const longerBoxes = row.filter(({ width }) => width > box.width);
  const isReadTwice = (x: number) =>
    longerBoxes.some(
      (other) =>
        x > getPageX(other, other.reading[0]!.position) - margin &&
        x < getPageX(other, other.reading.at(-1)!.position) + margin,
    );
  return { ...box, reading: box.reading.filter(({ position }) => !isReadTwice(getPageX(box, position))) };
}

function toSegments(box: PageBox, originX: number): TextSegment[] {
  const parts = findMatches(box.reading, SEGMENT_PATTERN);
  return parts.map((part, index) => ({
    text: getText(part),
    characterConfidences: part.map(({ confidence }) => Math.min(confidence, 1)),
    left: getPageX(box, index === 0 ? 0 : part[0]!.position) - originX,
    right: getPageX(box, index === parts.length - 1 ? 1 : part.at(-1)!.position) - originX,
  }));
}

/** Joins an amount that the wide gap at its decimal separator has split in two. */
function joinDecimals(segments: TextSegment[], textHeight: number): TextSegment[] {
  const joinedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const previous = joinedSegments.at(-1);
    const isAdjacent = previous && segment.left - previous.right < MAX_DECIMAL_GAP * textHeight;
    if (isAdjacent && SPLIT_AMOUNT_PATTERN.test(previous.text + COLUMN_GAP + segment.text)) {
      previous.text += segment.text;
      previous.characterConfidences.push(...segment.characterConfidences);
      previous.right = segment.right;
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments;
}

/** Groups boxes into printed rows. `pageAngle` is the reading direction in the image. */
export function groupRows(recognizedBoxes: RecognizedBox[], pageAngle: number): TextRow[] {
  const boxes = recognizedBoxes
    .filter(({ reading }) => computeMeanConfidence(reading) >= MIN_BOX_CONFIDENCE)
    .map(({ box, reading }) => ({
      ...box,
      ...rotatePoint(box, -pageAngle),
      angle: box.angle - pageAngle,
      reading,
    }));
  if (boxes.length === 0) return [];
  const rows = formRows(alignRightColumn(flattenBoxes(boxes)));

  const originX = Math.min(...boxes.map(({ x, width }) => x - width / 2));
  const originY = Math.min(...rows.flat().map(({ y, height }) => y - height / 2));
  return rows.map((row) => {
    const height = computeMean(row.map((box) => box.height));
    const segments = row
      .sort((left, right) => left.x - right.x)
      .flatMap((box) => toSegments(removeOverlap(box, row), originX));
    return { segments: joinDecimals(segments, height), centerY: getCenterY(row) - originY, height };
  });
}
