import type { TextRow } from '../textRow';
import { rotatePoint, type Point, type TextBox } from './geometry';
import { getText, type Reading } from './reading';
import { computeMean } from './statistics';
import { estimateLocalAngle, isLongBox } from './textDirection';

export interface RecognizedBox {
  box: TextBox;
  reading: Reading;
}

const STEP_COUNT = 6;

function projectY(lines: TextBox[], start: Point, targetX: number): number {
  const step = (targetX - start.x) / STEP_COUNT;
  let y = start.y;
  for (let index = 0; index < STEP_COUNT; index++) {
    y += step * Math.tan(estimateLocalAngle(lines, { x: start.x + step * (index + 0.5), y }));
  }
  return y;
}

export function groupRows(recognizedBoxes: RecognizedBox[], pageAngle: number): TextRow[] {
  const boxes = recognizedBoxes.map(({ box, reading }) => ({
    ...box,
    ...rotatePoint(box, -pageAngle),
    angle: box.angle - pageAngle,
    reading,
  }));
  const lines = boxes.filter(isLongBox);
  if (lines.length === 0) return [];
  const centerX = computeMean(lines.map(({ x }) => x));
  const originX = Math.min(...boxes.map(({ x, width }) => x - width / 2));
  const placed = boxes.map((box) => ({ ...box, y: projectY(lines, box, centerX) })).sort((a, b) => a.y - b.y);
  const rows: (typeof placed)[] = [];
  for (const box of placed) {
    const row = rows.at(-1);
    const fits =
      row &&
      Math.abs(computeMean(row.map(({ y }) => y)) - box.y) < 0.45 * Math.min(box.height, row[0]!.height) &&
      row.every((other) => (other.width + box.width) / 2 - Math.abs(other.x - box.x) < box.height);
    if (fits) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => ({
    centerY: computeMean(row.map(({ y }) => y)) - placed[0]!.y,
    height: computeMean(row.map(({ height }) => height)),
    segments: row
      .sort((a, b) => a.x - b.x)
      .map(({ reading, x, width }) => ({
        text: getText(reading),
        characterConfidences: reading.map(({ confidence }) => confidence),
        left: x - width / 2 - originX,
        right: x + width / 2 - originX,
      })),
  }));
}
