import type { TextBox } from './geometry';
import { computeWeightedMedian } from './statistics';
import { measureTextHeight } from './textDirection';

/** The vertical shifts to try, in text heights. */
const SHIFTS = Array.from({ length: 31 }, (_, index) => (index - 15) / 10);
/** The distance between the rows of densely printed text, in text heights. */
const ROW_PITCH = 0.85;
/** Where the column begins, from the middle of the page (0) to the usual left side of the amounts (1). */
const BOUNDARY_POSITION = 0.3;
const UNPAIRED_COST = 0.15;
const SHIFT_COST = 0.4;
const SHIFT_CHANGE_COST = 10;

interface ShiftPath {
  cost: number;
  shifts: number[];
}

function getLeft({ x, width }: TextBox): number {
  return x - width / 2;
}

function getRight({ x, width }: TextBox): number {
  return x + width / 2;
}

/** Returns the x from which a box belongs to the amounts. Medians ignore text beside the receipt. */
function findColumnBoundary(boxes: TextBox[]): number {
  const middle = computeWeightedMedian(
    boxes,
    ({ x }) => x,
    ({ width }) => width,
  );
  const rightBoxes = boxes.filter((box) => getLeft(box) > middle);
  return middle + BOUNDARY_POSITION * (computeWeightedMedian(rightBoxes, getLeft, () => 1) - middle);
}

/**
 * Shifts the boxes of the right column vertically onto the rows on their left. No text shows how the paper bends in
 * the blank between the two, so the slope alone can miss by half a row. The Viterbi algorithm finds small shifts that
 * change slowly down the page and put each box on a row.
 */
export function alignRightColumn<Box extends TextBox>(boxes: Box[]): Box[] {
  const textHeight = measureTextHeight(boxes);
  const boundary = findColumnBoundary(boxes);
  const leftBoxes = boxes.filter((box) => getLeft(box) <= boundary);
  const rightBoxes = boxes.filter((box) => getLeft(box) > boundary).sort((upper, lower) => upper.y - lower.y);

  function getPlacementCost(box: Box, shift: number): number {
    const getDistance = (other: Box) => Math.abs(box.y + shift * textHeight - other.y) / textHeight;
    const neighbors = leftBoxes.filter((other) => getDistance(other) < ROW_PITCH);
    const isBlocked = neighbors.some(
      (other) => getDistance(other) < ROW_PITCH / 2 && getRight(other) > getLeft(box) + textHeight,
    );
    const distance = Math.min(ROW_PITCH, ...neighbors.map(getDistance));
    // A box fits on a row or in a blank row of its own, and worst halfway between two rows.
    const misalignment = isBlocked ? 1 : Math.sin((Math.PI * distance) / ROW_PITCH) ** 2;
    // A lone character's position is imprecise, so it follows its neighbours.
    const weight = Math.min(1, box.width / (1.5 * textHeight)) ** 3;
    return weight * (misalignment + UNPAIRED_COST * (distance / ROW_PITCH) + SHIFT_COST * shift ** 2);
  }

  const findCheapest = (paths: ShiftPath[]) =>
    paths.reduce((best, path) => (path.cost < best.cost ? path : best));
  let paths: ShiftPath[] = SHIFTS.map(() => ({ cost: 0, shifts: [] }));
  rightBoxes.forEach((box, boxIndex) => {
    const rowDistance = Math.max(1, (box.y - (rightBoxes[boxIndex - 1]?.y ?? box.y)) / textHeight);
    paths = SHIFTS.map((shift) => {
      const { cost, shifts } = findCheapest(
        paths.map((path, index) => ({
          ...path,
          cost: path.cost + (SHIFT_CHANGE_COST * (shift - SHIFTS[index]!) ** 2) / rowDistance,
        })),
      );
      return { cost: cost + getPlacementCost(box, shift), shifts: [...shifts, shift] };
    });
  });
  const { shifts } = findCheapest(paths);
  return [
    ...leftBoxes,
    ...rightBoxes.map((box, index) => ({ ...box, y: box.y + shifts[index]! * textHeight })),
  ];
}
