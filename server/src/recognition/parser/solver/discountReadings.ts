import { isAmountToken, toMagnitude } from '../lines/findAmounts';
import { matchesPercentage } from '../lines/findPricing';
import type { AmountCandidate, ReceiptLine } from '../lines/ReceiptLine';
import { getKeywordCost } from './keywordCost';
import type { Reading, Role, SolverContext, Tally } from './Reading';

/** The cost of an unlabelled, unsigned amount being a discount whose minus was lost. */
const LOST_SIGN_COST = 4;
const OTHER_COLUMN_COST = 1;

type RoleCosts = Partial<Record<Role, number>>;

/** A discount line may print its base or the net price too: "Desconto -0,50  4,99". */
function listPrintedAmounts(line: ReceiptLine, fractionLength: number): AmountCandidate[] {
  const otherAmounts = line.numbers
    .filter(
      (token) =>
        fractionLength > 0 && isAmountToken(token, fractionLength) && token.end <= line.amounts[0]!.start,
    )
    .map((token) => ({
      ...token,
      magnitude: toMagnitude(token.value, fractionLength),
      cost: OTHER_COLUMN_COST,
    }));
  const amounts = [...line.amounts, ...otherAmounts.slice(-2)];
  // "Saved 0.60 off 4.09"
  const savingKeyword = line.keywords.find((keyword) => keyword.kinds.has('saving'));
  const statedSaving =
    savingKeyword &&
    otherAmounts.find(({ start }) => start >= savingKeyword.end && start - savingKeyword.end < 4);
  if (statedSaving)
    return amounts.map((amount) => ({ ...amount, cost: amount === statedSaving ? 0 : OTHER_COLUMN_COST }));
  if (line.amounts[0]!.isNegative || !otherAmounts.some(({ isNegative }) => isNegative)) return amounts;
  return amounts.map((amount) => ({ ...amount, cost: amount.isNegative ? 0 : OTHER_COLUMN_COST }));
}

function getRoleCosts(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  lineAbove?: ReceiptLine,
): RoleCosts {
  const isAmongItems = tally.section === 'items';
  const repeatsSavings = amount.magnitude === tally.savingSum && (tally.savingCount > 1 || !isAmongItems);
  if (line.kind === 'savingsSummary' || (repeatsSavings && (line.kind !== 'other' || !isAmongItems))) {
    return { ignored: 0, discount: repeatsSavings ? 1.5 : 0.7 };
  }
  if (!isAmongItems) {
    const isLikely = tally.section === 'subtotal' && (amount.isNegative || line.kind !== 'saving');
    return isLikely ? { discount: 0, ignored: 1 } : { discount: 0.6, ignored: 0.1 };
  }
  // A percentage, or a regular price on the line above, tells whether the item's amount is from before or after the reduction.
  const isOfNetAmount = matchesPercentage(line, amount.magnitude, tally.lastItemAmount + amount.magnitude);
  const isRegularPriceAbove =
    lineAbove?.amounts[0]?.magnitude === tally.lastItemAmount + amount.magnitude &&
    lineAbove.kind !== 'netPrice';
  if (
    isRegularPriceAbove ||
    (isOfNetAmount && !matchesPercentage(line, amount.magnitude, tally.lastItemAmount))
  )
    return { saving: 0, discount: 1.5 };
  if (line.kind === 'saving' && !amount.isNegative) return { saving: 0, discount: 1 };
  const isSubtractionLikely = amount.isNegative || line.isInPriceColumn;
  return isSubtractionLikely
    ? { discount: 0, saving: amount.isNegative ? 1.5 : 1 }
    : { discount: 0.5, saving: 0.3 };
}

function readReduction(
  line: ReceiptLine,
  amount: AmountCandidate,
  tally: Tally,
  { lines }: SolverContext,
): Reading[] {
  const keywordCost = amount.isNegative ? 0 : 1.5 * (1 - line.strength);
  if (amount.magnitude === 0) return [{ role: 'ignored', amount: 0, cost: 2 * keywordCost }];
  const key = `${line.kind} ${line.keyword} ${amount.isNegative} ${tally.section}`;
  const readings: Reading[] = Object.entries(getRoleCosts(line, amount, tally, lines[line.index - 1])).map(
    ([role, cost]) => ({
      role: role as Role,
      amount: amount.magnitude,
      cost: cost + keywordCost + amount.cost,
      source: amount,
      convention: { key, cost: cost + keywordCost },
    }),
  );
  // "15% off 3.62" under an item of 3.08 states the regular price.
  const isRegularPrice = line.numbers.some(
    ({ isPercentage, value }) =>
      isPercentage &&
      value !== 50 &&
      Math.abs(amount.magnitude * (1 - value / 100) - tally.lastItemAmount) <= 1,
  );
  if (isRegularPrice && !amount.isNegative)
    return [{ role: 'regularPrice', amount: amount.magnitude, cost: -0.2 }];
  // A discount total can hold the item discounts and a further basket discount.
  const remainder = amount.magnitude - tally.savingSum;
  if (tally.savingSum > 0 && remainder > 0 && line.kind !== 'other') {
    readings.push({ role: 'basketDiscount', amount: remainder, cost: 1.5 + keywordCost + amount.cost });
  }
  return readings;
}

/** A line such as "price you pay" either repeats the item's net amount or is the only sign of its discount. */
function readNetPrice(amount: AmountCandidate, tally: Tally, keywordCost: number): Reading[] {
  const difference = tally.lastItemAmount - amount.magnitude;
  const repetition: Reading = {
    role: 'ignored',
    amount: 0,
    cost: keywordCost + (difference === 0 ? -0.3 : 1),
  };
  return difference > 0
    ? [repetition, { role: 'discount', amount: difference, cost: keywordCost + 0.3 }]
    : [repetition];
}

/** A row with an old and a new price can explain the item above it, whichever of the two that prints. */
function readOldAndNewPrice(newPrice: number, saving: number, { lastItemAmount }: Tally): Reading[] {
  if (lastItemAmount === newPrice) return [{ role: 'saving', amount: saving, cost: 0.2 }];
  return lastItemAmount === newPrice + saving ? [{ role: 'discount', amount: saving, cost: 0.2 }] : [];
}

function listCandidateReadings(line: ReceiptLine, tally: Tally, context: SolverContext): Reading[] {
  const amount = line.amounts[0]!;
  const keywordCost = getKeywordCost(line);
  switch (line.kind) {
    case 'discount':
    case 'saving':
    case 'savingsSummary':
    case 'voucher':
      return listPrintedAmounts(line, context.fractionLength).flatMap((candidate) =>
        readReduction(line, candidate, tally, context),
      );
    case 'netPrice':
      return amount.isNegative
        ? readReduction(line, amount, tally, context)
        : readNetPrice(amount, tally, keywordCost);
    case 'regularPrice':
      return [{ role: 'regularPrice', amount: amount.magnitude, cost: keywordCost + amount.cost }];
    case 'depositReturn':
    case 'void':
    case 'rounding':
      return [];
    default: {
      if (amount.isNegative) {
        const otherKindCost = line.kind === 'other' || line.kind === 'note' ? 0 : 2 * line.strength;
        return readReduction(line, { ...amount, cost: amount.cost + otherKindCost }, tally, context);
      }
      const isPlausible =
        tally.section === 'items' ? amount.magnitude <= tally.lastItemAmount : amount.magnitude < tally.sum;
      const hasPercentage = line.numbers.some((token) => token.isPercentage);
      const cost =
        LOST_SIGN_COST - (hasPercentage ? 1.5 : 0) - (tally.section === 'subtotal' ? 1 : 0) + amount.cost;
      const convention = { key: `unsigned ${line.label.text.replace(/\P{L}/gu, '')}`, cost: cost / 2 };
      return isPlausible && (line.kind === 'other' || line.strength < 0.6 || line.kind === 'note')
        ? [{ role: 'discount', amount: amount.magnitude, cost, source: amount, convention }]
        : [];
    }
  }
}

/** Lists the ways in which a line can state a reduction. */
export function listDiscountReadings(line: ReceiptLine, tally: Tally, context: SolverContext): Reading[] {
  if (tally.itemCount === 0) return [];
  if (line.pricing?.discount && (line.label.text === '' || line.kind === 'netPrice'))
    return readOldAndNewPrice(line.amounts[0]!.magnitude, line.pricing.discount, tally);
  const isSubtracted = ({ role }: Reading) => role === 'discount' || role === 'basketDiscount';
  return listCandidateReadings(line, tally, context).filter(
    (reading) => !isSubtracted(reading) || reading.amount <= tally.sum,
  );
}
