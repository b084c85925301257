import { isSpace, type Reading, type RecognizedCharacter } from './reading';

/** The characters that the two engines read at one position. At least one is present. */
export interface CharacterPair {
  paddle?: RecognizedCharacter;
  tesseract?: RecognizedCharacter;
}

const GAP_COST = 0.7;

/**
 * Pairs the characters of two readings of one line at the least edit distance. A space pairs only with a space.
 * `isEquivalent` tells which characters pair at no cost.
 */
export function alignReadings(
  paddle: Reading,
  tesseract: Reading,
  isEquivalent: (paddleText: string, tesseractText: string) => boolean,
): CharacterPair[] {
  function getPairCost(left: RecognizedCharacter, right: RecognizedCharacter): number {
    if (isSpace(left) || isSpace(right)) return isSpace(left) && isSpace(right) ? 0 : Infinity;
    return isEquivalent(left.text, right.text) ? 0 : 1;
  }

  // costs[row][column] aligns the readings from those indexes to their ends.
  const costs = Array.from({ length: paddle.length + 1 }, () => new Float64Array(tesseract.length + 1));
  const getStepCosts = (row: number, column: number) => ({
    both:
      paddle[row] && tesseract[column]
        ? getPairCost(paddle[row], tesseract[column]) + costs[row + 1]![column + 1]!
        : Infinity,
    paddleOnly: paddle[row] ? GAP_COST + costs[row + 1]![column]! : Infinity,
    tesseractOnly: tesseract[column] ? GAP_COST + costs[row]![column + 1]! : Infinity,
  });
  for (let row = paddle.length; row >= 0; row--) {
    for (let column = tesseract.length; column >= 0; column--) {
      const { both, paddleOnly, tesseractOnly } = getStepCosts(row, column);
      if (paddle[row] || tesseract[column]) costs[row]![column] = Math.min(both, paddleOnly, tesseractOnly);
    }
  }

  const pairs: CharacterPair[] = [];
  for (let row = 0, column = 0; paddle[row] || tesseract[column];) {
    const { both, paddleOnly } = getStepCosts(row, column);
    if (costs[row]![column] === both) pairs.push({ paddle: paddle[row++], tesseract: tesseract[column++] });
    else if (costs[row]![column] === paddleOnly) pairs.push({ paddle: paddle[row++] });
    else pairs.push({ tesseract: tesseract[column++] });
  }
  return pairs;
}
