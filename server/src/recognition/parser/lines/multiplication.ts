import { type NumberedLine, toMagnitude } from './findAmounts';
import type { NumberToken } from './numberTokens';

export interface Multiplication {
  quantity: NumberToken;
  unitPrice: NumberToken;
}

const MAX_QUANTITY = 999;
/** Bounds the pairs tried on a line of noise. */
const MAX_TOKEN_COUNT = 8;
/** Swiss tills round each weighed line to 0.05. */
const WEIGHED_TOLERANCE = 3;

const isWeighed = (quantity: NumberToken) => !Number.isInteger(quantity.value);

export function canBeQuantity(token: NumberToken): boolean {
  return (
    token.value > 0 &&
    token.value <= MAX_QUANTITY &&
    !token.isPercentage &&
    !token.isPerUnit &&
    !token.isInWord
  );
}

function canBeUnitPrice(token: NumberToken, fractionLength: number): boolean {
  const isPriceLike =
    token.fractionLength >= fractionLength || (token.fractionLength > 0 && token.followsMultiplication);
  return isPriceLike && !token.isPercentage && !token.isInWord;
}

export function multiply({ quantity, unitPrice }: Multiplication, fractionLength: number): number {
  return toMagnitude(quantity.value * unitPrice.value, fractionLength);
}

export function isProductOf(pair: Multiplication, magnitude: number, fractionLength: number): boolean {
  const isRounded = isWeighed(pair.quantity) || pair.unitPrice.fractionLength > fractionLength;
  const tolerance = !isRounded ? 0 : magnitude % 5 === 0 ? WEIGHED_TOLERANCE : 1;
  return Math.abs(multiply(pair, fractionLength) - magnitude) <= tolerance;
}

/** Tells whether a percentage printed on the line takes `part` out of `base`, allowing for rounding. */
export function matchesPercentage({ numbers }: NumberedLine, part: number, base: number): boolean {
  return numbers.some(
    ({ isPercentage, value }) => isPercentage && Math.abs((base * value) / 100 - part) <= 1 + base / 2000,
  );
}

/** Scores how clearly the marks around two numbers say which is the quantity. */
function scoreRoles({ quantity, unitPrice }: Multiplication, fractionLength: number): number {
  const isOrdered = quantity.start < unitPrice.start;
  const signs = [
    isOrdered,
    quantity.hasUnit && (isWeighed(quantity) || !quantity.isMeasure),
    quantity.fractionLength !== fractionLength,
    quantity.fractionLength === 0,
    unitPrice.isPerUnit,
    unitPrice.isPerUnit,
    !unitPrice.hasUnit,
    isOrdered ? quantity.precedesMultiplication : quantity.followsMultiplication,
  ];
  return signs.filter(Boolean).length;
}

/** Lists the pairs of `tokens` that can be a quantity and a unit price, the most clearly marked first. */
export function listMultiplications(tokens: NumberToken[], fractionLength: number): Multiplication[] {
  const lastTokens =
    tokens.length > MAX_TOKEN_COUNT ? [tokens[0]!, ...tokens.slice(-MAX_TOKEN_COUNT)] : tokens;
  return lastTokens
    .filter(canBeQuantity)
    .flatMap((quantity) =>
      lastTokens
        .filter((unitPrice) => unitPrice !== quantity && canBeUnitPrice(unitPrice, fractionLength))
        .map((unitPrice) => ({ quantity, unitPrice })),
    )
    .sort(
      (left, right) =>
        scoreRoles(right, fractionLength) - scoreRoles(left, fractionLength) ||
        right.quantity.start - left.quantity.start ||
        right.unitPrice.start - left.unitPrice.start,
    );
}

/** Finds the two of `tokens` whose product is `magnitude`. */
export function findFactors(
  tokens: NumberToken[],
  magnitude: number,
  fractionLength: number,
): Multiplication | undefined {
  return listMultiplications(tokens, fractionLength).find((pair) =>
    isProductOf(pair, magnitude, fractionLength),
  );
}

/** Finds two neighbouring numbers with a multiplication sign between them. */
export function findPrintedMultiplication(
  tokens: NumberToken[],
  fractionLength: number,
): Multiplication | undefined {
  return listMultiplications(tokens, fractionLength).find(({ quantity, unitPrice }) => {
    const [first, second] = quantity.start < unitPrice.start ? [quantity, unitPrice] : [unitPrice, quantity];
    const isAdjacent = tokens.indexOf(second) === tokens.indexOf(first) + 1;
    return isAdjacent && first.precedesMultiplication && second.followsMultiplication;
  });
}
