import { computeMedian } from './computeMedian';
import type { ReceiptLine } from './ReceiptLine';

/** A blank line or a rule makes the distance between two rows about twice the usual one. */
const MIN_GAP_RATIO = 1.6;
const PITCH_SAMPLE_RADIUS = 4;

export function hasGapAbove(lines: ReceiptLine[], index: number): boolean {
  const getPitch = (lineIndex: number) => lines[lineIndex]!.centerY - lines[lineIndex - 1]!.centerY;
  if (index <= 0 || index >= lines.length) return false;
  const nearLines = lines.slice(Math.max(1, index - PITCH_SAMPLE_RADIUS), index + PITCH_SAMPLE_RADIUS);
  return getPitch(index) > MIN_GAP_RATIO * computeMedian(nearLines.map((line) => getPitch(line.index)));
}

/** Returns how far the label of `line` starts to the right of that of `reference`, in character widths. */
export function measureIndent(line: ReceiptLine, reference: ReceiptLine): number {
  const { start } = reference.label;
  const characterWidth = reference.rights[start]! - reference.lefts[start]!;
  return (line.lefts[line.label.start]! - reference.lefts[start]!) / characterWidth;
}
