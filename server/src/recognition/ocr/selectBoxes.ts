import { containsPoint, wrapHalfTurn, type TextBox } from './geometry';
import { computeSum } from './statistics';
import { hasDirection, isLongBox, measureTextHeight } from './textDirection';

/** These two ratios are to the receipt's text height. */
const MIN_HEIGHT_RATIO = 0.4;
const MIN_LARGE_HEIGHT_RATIO = 1.4;
const MIN_COVERED_FRACTION = 0.7;
const MAX_ANGLE_DEVIATION = Math.PI / 7;

function isParallel(box: TextBox, angle: number): boolean {
  return Math.abs(wrapHalfTurn(box.angle - angle)) < MAX_ANGLE_DEVIATION;
}

/** Drops the lines that cross `pageAngle`, and gives it to the boxes that are too short for an angle of their own. */
function alignBoxes(boxes: TextBox[], pageAngle: number): TextBox[] {
  return boxes
    .filter((box) => !isLongBox(box) || isParallel(box, pageAngle))
    .map((box) => {
      const angle =
        hasDirection(box) && isParallel(box, pageAngle)
          ? pageAngle + wrapHalfTurn(box.angle - pageAngle)
          : pageAngle;
      return { ...box, angle };
    });
}

/** Removes the short boxes that are too low for a character or lie inside a longer box. */
function removeSpecks(boxes: TextBox[]): TextBox[] {
  const minHeight = MIN_HEIGHT_RATIO * measureTextHeight(boxes);
  const isNested = (box: TextBox) =>
    boxes.some((other) => other.width > box.width && containsPoint(other, box));
  return boxes.filter((box) => isLongBox(box) || (box.height >= minHeight && !isNested(box)));
}

/** Adds the large `coarseBoxes`, such as a logo, that the fine pass missed or split into fragments. */
function restoreLargeBoxes(fineBoxes: TextBox[], coarseBoxes: TextBox[]): TextBox[] {
  const minHeight = MIN_LARGE_HEIGHT_RATIO * measureTextHeight(fineBoxes);
  const largeBoxes = coarseBoxes.filter((box) => {
    if (box.height < minHeight || box.width < 1.5 * box.height) return false;
    const parts = fineBoxes.filter((fineBox) => containsPoint(box, fineBox) || containsPoint(fineBox, box));
    return computeSum(parts.map(({ width }) => width)) < MIN_COVERED_FRACTION * box.width;
  });
  return [
    ...largeBoxes,
    ...fineBoxes.filter((fineBox) => !largeBoxes.some((box) => containsPoint(box, fineBox))),
  ];
}

/** Returns the boxes of the two detection passes that are worth reading, each with a usable angle. */
export function selectBoxes(fineBoxes: TextBox[], coarseBoxes: TextBox[], pageAngle: number): TextBox[] {
  return alignBoxes(removeSpecks(restoreLargeBoxes(fineBoxes, coarseBoxes)), pageAngle);
}
