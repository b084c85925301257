import { isAmountToken, type NumberedLine, toMagnitude } from './findAmounts';
import {
  canBeQuantity,
  findFactors,
  listMultiplications,
  type Multiplication,
  multiply,
} from './multiplication';
import type { NumberToken } from './numberTokens';
import type { AmountCandidate, Pricing } from './ReceiptLine';
import { countLetters } from './textLine';
import { hasKeyword, type KeywordMatch } from '../vocabulary/keywordMatch';

const MAX_IMPLIED_COUNT = 24;
/** A larger number without a unit price is more likely a code or part of the name. */
const MAX_BARE_COUNT = 49;

export function toPricing(
  { quantity, unitPrice }: Multiplication,
  discount = 0,
  otherTokens: NumberToken[] = [],
): Pricing {
  return {
    quantity: quantity.decimal,
    unitPrice: unitPrice.decimal,
    discount,
    tokens: [quantity, unitPrice, ...otherTokens],
  };
}

/** Returns the numbers between the name and the amount. */
function listColumnTokens(line: NumberedLine, tokens: NumberToken[], amount: AmountCandidate): NumberToken[] {
  return tokens.filter((token) => !/\p{L}{4}/u.test(line.text.slice(token.end, amount.start)));
}

/** Reads "1 @ 2/5.00": one of a group that costs 5.00 together. */
function findGroupPricing(line: NumberedLine, tokens: NumberToken[]): Pricing | undefined {
  const index = tokens.findIndex(
    (token, tokenIndex) =>
      token.followsMultiplication &&
      tokens[tokenIndex + 1] &&
      /^\s?(?:\/|for)\s?\W?$/i.test(line.text.slice(token.end, tokens[tokenIndex + 1]!.start)),
  );
  const quantity = tokens[index - 1];
  return (
    quantity && {
      quantity: quantity.decimal,
      unitPrice: null,
      discount: 0,
      tokens: tokens.slice(index - 1, index + 2),
    }
  );
}

/** Reads columns in which a saving, or a regular price beside a promotional one, explains the amount. */
function findPromotionalPricing(
  tokens: NumberToken[],
  columnTokens: NumberToken[],
  magnitude: number,
  fractionLength: number,
): Pricing | undefined {
  const prices = columnTokens.filter((token) => isAmountToken(token, fractionLength) && !token.isMeasure);
  const netFactors = findFactors(tokens, magnitude, fractionLength);
  for (const pair of listMultiplications(tokens, fractionLength)) {
    const saving = multiply(pair, fractionLength) - magnitude;
    if (saving <= 0 || !prices.includes(pair.unitPrice)) continue;
    const savingToken = columnTokens.find((token) => {
      if (token === pair.quantity || token.start <= pair.unitPrice.start) return false;
      const percentageSaving = ((saving + magnitude) * token.value) / 100;
      return token.isPercentage
        ? Math.abs(percentageSaving - saving) <= 1
        : prices.includes(token) && toMagnitude(token.value, fractionLength) === saving;
    });
    const precedesNetPrice =
      netFactors?.quantity === pair.quantity && pair.unitPrice.start < netFactors.unitPrice.start;
    if (savingToken || precedesNetPrice) return toPricing(pair, saving, prices);
  }
  // With the count missing or misread, the promotional price is still printed twice, or the saving is.
  const [regularPrice, secondPrice] = prices.slice(-2);
  if (!regularPrice || !secondPrice) return undefined;
  const saving = toMagnitude(regularPrice.value, fractionLength) - magnitude;
  if (saving <= 0 || ![magnitude, saving].includes(toMagnitude(secondPrice.value, fractionLength)))
    return undefined;
  return { quantity: '1', unitPrice: regularPrice.decimal, discount: saving, tokens: prices };
}

/** Reads an old price beside the new one: "statt 2,99  1,99". */
function findLabelledRegularPrice(
  tokens: NumberToken[],
  keywords: KeywordMatch[],
  magnitude: number,
  fractionLength: number,
): Pricing | undefined {
  const keyword = keywords.find(({ kinds }) => kinds.has('regularPrice'));
  const price =
    keyword && tokens.find((token) => token.start >= keyword.end && isAmountToken(token, fractionLength));
  const discount = price ? toMagnitude(price.value, fractionLength) - magnitude : 0;
  const isSavingLine = hasKeyword(keywords, 'saving', 'discount');
  return price && discount > 0 && !isSavingLine
    ? { quantity: '1', unitPrice: price.decimal, discount, tokens: [price] }
    : undefined;
}

/** Reads a unit price that divides the amount evenly, where the count is missing or misread. */
function findImpliedCount(
  columnTokens: NumberToken[],
  magnitude: number,
  fractionLength: number,
): Pricing | undefined {
  const prices = columnTokens.filter((token) => isAmountToken(token, fractionLength) && !token.hasUnit);
  const unitPrice = prices.findLast(
    ({ value }) => value > 0 && magnitude % toMagnitude(value, fractionLength) === 0,
  );
  if (!unitPrice || fractionLength === 0 || magnitude === 0) return undefined;
  const count = magnitude / toMagnitude(unitPrice.value, fractionLength);
  // Beside a weight, the amount is printed twice.
  const weight =
    count === 1 &&
    columnTokens.find((token) => token.fractionLength === fractionLength + 1 && token.value > 0);
  if (weight) return { quantity: weight.decimal, unitPrice: null, discount: 0, tokens: [weight, ...prices] };
  return count <= MAX_IMPLIED_COUNT
    ? { quantity: String(count), unitPrice: unitPrice.decimal, discount: 0, tokens: prices }
    : undefined;
}

/** Reads a count or weight without a unit price: before the name, after a multiplication sign or in a column. */
function findBareQuantity(
  line: NumberedLine,
  tokens: NumberToken[],
  columnTokens: NumberToken[],
  magnitude: number,
): Pricing | undefined {
  const isCountOrWeight = (token: NumberToken) =>
    canBeQuantity(token) &&
    (token.fractionLength === 3 ||
      (Number.isInteger(token.value) &&
        token.value <= MAX_BARE_COUNT &&
        magnitude % token.value === 0 &&
        !token.isMeasure));
  const isInOwnColumn = ({ start, end }: NumberToken) =>
    /\t(?:[x×*] ?)?$|\*$/i.test(line.text.slice(0, start)) &&
    /^ ?\p{L}{0,3}[\t=]/u.test(line.text.slice(end));
  const isLeading = ({ start, end }: NumberToken) =>
    countLetters(line.text.slice(0, start)) === 0 &&
    /^(?:[1-9]|0[.,])/.test(line.text.slice(start)) &&
    /^(?:\s|[x×*]\s)/i.test(line.text.slice(end));
  const quantity =
    columnTokens.findLast((token) => isCountOrWeight(token) && isInOwnColumn(token)) ??
    tokens.slice(0, 1).find((token) => isCountOrWeight(token) && isLeading(token));
  return quantity && { quantity: quantity.decimal, unitPrice: null, discount: 0, tokens: [quantity] };
}

/** Finds the quantity, unit price and saving that a line prints beside its amount. */
export function findPricing(
  line: NumberedLine,
  amount: AmountCandidate,
  keywords: KeywordMatch[],
  fractionLength: number,
): Pricing | null {
  const tokens = line.numbers.filter((token) => token.end <= amount.start);
  const columnTokens = listColumnTokens(line, tokens, amount);
  const factors = findFactors(tokens, amount.magnitude, fractionLength);
  return (
    findGroupPricing(line, tokens) ??
    findPromotionalPricing(tokens, columnTokens, amount.magnitude, fractionLength) ??
    findLabelledRegularPrice(tokens, keywords, amount.magnitude, fractionLength) ??
    (factors && toPricing(factors)) ??
    findImpliedCount(columnTokens, amount.magnitude, fractionLength) ??
    findBareQuantity(line, tokens, columnTokens, amount.magnitude) ??
    null
  );
}
