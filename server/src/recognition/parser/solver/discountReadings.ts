import { getKeywordCost } from './keywordCost';
import type { Reading, Role, SolverContext, Tally } from './Reading';
import { MIN_FIRM_STRENGTH } from '../lines/classifyLine';
import { matchesPercentage } from '../lines/multiplication';
import type { AmountCandidate, ReceiptLine } from '../lines/ReceiptLine';

type RoleCosts = Partial<Record<Role, number>>;

/** The cost of each role of a reduction, by what its position and wording suggest. */
const ROLE_COSTS = {
  repeatedSavings: { ignored: -0.5, discount: 1.5 },
  savingsSummary: { ignored: 0, discount: 0.7 },
  belowSubtotal: { discount: 0, ignored: 1 },
  belowTotal: { discount: 0.6, ignored: 0.1 },
  provenContained: { saving: 0, discount: 1.5 },
  savingKeyword: { saving: 0, discount: 1 },
  signed: { discount: 0, saving: 1.5 },
  unsigned: { discount: 0, saving: 1 },
  offColumn: { discount: 0.5, saving: 0.3 },
} satisfies Record<string, RoleCosts>;

const COSTS = {
  otherColumn: 1,
  weakUnsignedKeyword: 1.5,
  otherKeyword: 2,
  basketRemainder: 1.5,
  provenRegularPrice: -0.2,
  repeatedNetPrice: -0.3,
  unexplainedNetPrice: 1,
  derivedReduction: 0.3,
  lostSign: 4,
  lostSignPercentageRebate: 1.5,
  lostSignSubtotalRebate: 1,
};
const MAX_KEYWORD_DISTANCE = 3;

/** A discount line may print its base or the net price too: "Desconto -0,50  4,99", "Saved 0.60 off 4.09". */
function listPrintedAmounts({ amounts, earlierAmounts, keywords }: ReceiptLine): AmountCandidate[] {
  const savingKeyword = keywords.find((keyword) => keyword.kinds.has('saving'));
  const statedAmount =
    earlierAmounts.find(
      ({ start }) =>
        savingKeyword && start >= savingKeyword.end && start - savingKeyword.end <= MAX_KEYWORD_DISTANCE,
    ) ?? (amounts[0]!.isNegative ? undefined : earlierAmounts.findLast(({ isNegative }) => isNegative));
  const likelyAmounts = statedAmount ? [statedAmount] : amounts;
  return [...amounts, ...earlierAmounts.slice(-2)].map((amount) =>
    likelyAmounts.includes(amount) ? amount : { ...amount, cost: amount.cost + COSTS.otherColumn },
  );
}

/** A percentage, or a regular price on the line above, can show that the item's amount is already reduced. */
function isProvenContained(
  line: ReceiptLine,
  reduction: number,
  { lastItemAmount }: Tally,
  lineAbove?: ReceiptLine,
): boolean {
  const regularAmount = lastItemAmount + reduction;
  if (lineAbove?.amounts[0]?.magnitude === regularAmount && lineAbove.kind !== 'netPrice') return true;
  return (
    matchesPercentage(line, reduction, regularAmount) && !matchesPercentage(line, reduction, lastItemAmount)
  );
}

/** Among the items, a reduction equals the sum of the earlier ones by chance, unless it ends the list. */
function repeatsSavings(line: ReceiptLine, reduction: number, tally: Tally, lines: ReceiptLine[]): boolean {
  if (reduction !== tally.savingSum) return false;
  if (tally.section !== 'items' || line.kind === 'savingsSummary') return true;
  const nextAmountLine = lines.slice(line.index + 1).find(({ isInPriceColumn }) => isInPriceColumn);
  return tally.savingCount > 1 && line.kind !== 'other' && nextAmountLine?.kind !== 'other';
}

function getRoleCosts(
  line: ReceiptLine,
  { magnitude, isNegative }: AmountCandidate,
  tally: Tally,
  lines: ReceiptLine[],
): RoleCosts {
  const hasSavingKeyword = line.kind === 'saving' && !isNegative;
  if (repeatsSavings(line, magnitude, tally, lines)) return ROLE_COSTS.repeatedSavings;
  if (line.kind === 'savingsSummary') return ROLE_COSTS.savingsSummary;
  if (tally.section === 'subtotal' && !hasSavingKeyword) return ROLE_COSTS.belowSubtotal;
  if (tally.section !== 'items') return ROLE_COSTS.belowTotal;
  if (isProvenContained(line, magnitude, tally, lines[line.index - 1])) return ROLE_COSTS.provenContained;
  if (hasSavingKeyword) return ROLE_COSTS.savingKeyword;
  if (isNegative) return ROLE_COSTS.signed;
  return line.isInPriceColumn ? ROLE_COSTS.unsigned : ROLE_COSTS.offColumn;
}

/** "15% off 3.62" under an item of 3.08 states the regular price. */
function isRegularPrice(
  line: ReceiptLine,
  { magnitude, isNegative }: AmountCandidate,
  { lastItemAmount }: Tally,
): boolean {
  return (
    !isNegative &&
    magnitude > lastItemAmount &&
    matchesPercentage(line, magnitude - lastItemAmount, magnitude)
  );
}

function readReduction(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  { lines }: SolverContext,
): Reading[] {
  const keywordCost = amount.isNegative ? 0 : COSTS.weakUnsignedKeyword * (1 - line.strength);
  if (amount.magnitude === 0) return [{ role: 'ignored', amount: 0, cost: 2 * keywordCost }];
  if (isRegularPrice(line, amount, tally))
    return [{ role: 'regularPrice', amount: amount.magnitude, cost: COSTS.provenRegularPrice }];

  const key = `${line.kind} ${line.keyword} ${amount.isNegative} ${tally.section}`;
  const readings = Object.entries(getRoleCosts(line, amount, tally, lines)).map(([role, cost]): Reading => ({
    role: role as Role,
    amount: amount.magnitude,
    cost: cost + keywordCost + amount.cost,
    source: amount,
    convention: { key, cost: cost + keywordCost },
  }));
  // A discount total can hold the item discounts and a further basket discount.
  const remainder = amount.magnitude - tally.savingSum;
  if (tally.savingSum > 0 && remainder > 0 && line.kind !== 'other') {
    readings.push({
      role: 'basketDiscount',
      amount: remainder,
      cost: COSTS.basketRemainder + keywordCost + amount.cost,
    });
  }
  return readings;
}

/** A line such as "price you pay" either repeats the item's net amount or is the only sign of its discount. */
function readNetPrice(line: ReceiptLine, netPrice: number, { lastItemAmount }: Tally): Reading[] {
  const difference = lastItemAmount - netPrice;
  const repetitionCost = difference === 0 ? COSTS.repeatedNetPrice : COSTS.unexplainedNetPrice;
  const readings: Reading[] = [{ role: 'ignored', amount: 0, cost: getKeywordCost(line) + repetitionCost }];
  if (difference > 0)
    readings.push({
      role: 'discount',
      amount: difference,
      cost: getKeywordCost(line) + COSTS.derivedReduction,
    });
  return readings;
}

/** A row with an old and a new price can explain the item above it, whichever of the two that prints. */
function readOldAndNewPrice(newPrice: number, saving: number, { lastItemAmount }: Tally): Reading[] {
  const role =
    lastItemAmount === newPrice ? 'saving' : lastItemAmount === newPrice + saving ? 'discount' : undefined;
  return role ? [{ role, amount: saving, cost: COSTS.derivedReduction }] : [];
}

/** A line with neither a keyword nor a minus is a discount only if OCR lost the sign. */
function readLostSign(line: ReceiptLine, amount: AmountCandidate, tally: Tally): Reading[] {
  const fits =
    tally.section === 'items' ? amount.magnitude <= tally.lastItemAmount : amount.magnitude < tally.sum;
  if (!fits || (line.strength >= MIN_FIRM_STRENGTH && line.kind !== 'note')) return [];
  const cost =
    COSTS.lostSign +
    amount.cost -
    (line.numbers.some((token) => token.isPercentage) ? COSTS.lostSignPercentageRebate : 0) -
    (tally.section === 'subtotal' ? COSTS.lostSignSubtotalRebate : 0);
  return [
    {
      role: 'discount',
      amount: amount.magnitude,
      cost,
      source: amount,
      convention: { key: line.label.text, cost: cost / 2 },
    },
  ];
}

function readByKind(line: ReceiptLine, tally: Tally, context: SolverContext): Reading[] {
  const amount = line.amounts[0]!;
  if (line.pricing?.discount && (line.label.text === '' || line.kind === 'netPrice')) {
    return readOldAndNewPrice(amount.magnitude, line.pricing.discount, tally);
  }
  switch (line.kind) {
    case 'discount':
    case 'saving':
    case 'savingsSummary':
    case 'voucher':
      return listPrintedAmounts(line).flatMap((candidate) => readReduction(line, candidate, tally, context));
    case 'netPrice':
      return amount.isNegative
        ? readReduction(line, amount, tally, context)
        : readNetPrice(line, amount.magnitude, tally);
    case 'regularPrice':
      return [{ role: 'regularPrice', amount: amount.magnitude, cost: getKeywordCost(line) + amount.cost }];
    case 'depositReturn':
    case 'void':
    case 'rounding':
      return [];
    default: {
      if (!amount.isNegative) return readLostSign(line, amount, tally);
      const keywordCost = line.kind === 'note' ? 0 : COSTS.otherKeyword * line.strength;
      return readReduction(line, { ...amount, cost: amount.cost + keywordCost }, tally, context);
    }
  }
}

/** Lists the ways in which a line can state a reduction. No discount exceeds the sum so far. */
export function listDiscountReadings(line: ReceiptLine, tally: Tally, context: SolverContext): Reading[] {
  if (tally.itemCount === 0) return [];
  return readByKind(line, tally, context).filter(
    ({ role, amount }) => (role !== 'discount' && role !== 'basketDiscount') || amount <= tally.sum,
  );
}
