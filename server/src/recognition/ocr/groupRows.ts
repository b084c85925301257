import type { TextRow, TextSegment } from '../textRow';
import { rotatePoint, type TextBox } from './geometry';
import { COLUMN_GAP, findMatches, getText, type Reading, type RecognizedBox } from './reading';
import { computeMean } from './statistics';
import { alignRightColumn } from './alignRightColumn';
import { flattenBoxes } from './flattenBoxes';

/** A box in the coordinates of the upright receipt. */
interface PageBox extends TextBox {
  reading: Reading;
}

/** Boxes share a row if their centres differ by less than this share of their height. */
const MAX_ROW_OFFSET = 0.45;
/** Matches the text between column gaps, without its outer spaces. */
const SEGMENT_PATTERN = new RegExp(`\\S([^${COLUMN_GAP}]*\\S)?`, 'g');

function isStacked(first: TextBox, second: TextBox): boolean {
  const overlap = (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  return overlap > Math.min(first.height, second.height);
}

function getCenterY(row: TextBox[]): number {
  return computeMean(row.map(({ y }) => y));
}

function belongsToRow(box: TextBox, row: TextBox[]): boolean {
  const maxOffset = MAX_ROW_OFFSET * computeMean([box, ...row].map(({ height }) => height));
  return Math.abs(getCenterY(row) - box.y) < maxOffset && !row.some((other) => isStacked(box, other));
}

function toSegments({ reading, x, width }: PageBox, originX: number): TextSegment[] {
  const parts = findMatches(reading, SEGMENT_PATTERN);
  const toPageX = (position: number) => x + (position - 0.5) * width - originX;
  return parts.map((part, index) => ({
    text: getText(part),
    characterConfidences: part.map(({ confidence }) => Math.min(confidence, 1)),
    left: toPageX(index === 0 ? 0 : part[0]!.position),
    right: toPageX(index === parts.length - 1 ? 1 : part.at(-1)!.position),
  }));
}

/** Groups boxes into printed rows. `pageAngle` is the reading direction in the image. */
export function groupRows(recognizedBoxes: RecognizedBox[], pageAngle: number): TextRow[] {
  const boxes = recognizedBoxes
    .filter(({ reading }) => getText(reading).trim() !== '')
    .map(({ box, reading }) => ({
      ...box,
      ...rotatePoint(box, -pageAngle),
      angle: box.angle - pageAngle,
      reading,
    }));
  if (boxes.length === 0) return [];
  const flattenedBoxes = alignRightColumn(flattenBoxes(boxes));

  const rows: PageBox[][] = [];
  for (const box of flattenedBoxes.sort((upper, lower) => upper.y - lower.y)) {
    const lastRow = rows.at(-1);
    if (lastRow && belongsToRow(box, lastRow)) lastRow.push(box);
    else rows.push([box]);
  }

  const originX = Math.min(...boxes.map(({ x, width }) => x - width / 2));
  const originY = flattenedBoxes[0]!.y - flattenedBoxes[0]!.height / 2;
  return rows.map((row) => ({
    segments: row.sort((left, right) => left.x - right.x).flatMap((box) => toSegments(box, originX)),
    centerY: getCenterY(row) - originY,
    height: computeMean(row.map(({ height }) => height)),
  }));
}
