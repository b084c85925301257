import { listDiscountReadings } from './discountReadings';
import { analyzeItemLine, type ItemAnalysis, listItemReadings } from './itemReadings';
import { listTotalCandidates, type TotalCandidate } from './listTotalCandidates';
import { getMismatchCost, isSingleDigitError, MISMATCH_COST } from './mismatchCost';
import { readAsOmitted } from './omissionCost';
import type { Reading, Role, Section, SolverContext, Step, Tally } from './Reading';
import { listSummaryReadings } from './summaryReadings';
import { MIN_FIRM_STRENGTH } from '../lines/classifyLine';
import type { LineKind, ReceiptLayout, ReceiptLine } from '../lines/ReceiptLine';
import type { Country } from '../locale/countries';

export interface Solution {
  /** The chosen reading of each line with an amount, down to the total. */
  steps: Step[];
  /** Null when the receipt prints no total. */
  totalCandidate: TotalCandidate | null;
  total: number;
  /** The total minus the sum of `steps`. 0 when the receipt adds up. */
  gap: number;
  /** Rounding to the smallest coin that no line states. */
  cashRounding: number;
  cost: number;
}

/** A sequence of readings, as a list linked from its last line. */
interface Path extends Tally {
  cost: number;
  gap: number;
  roleByConvention: ReadonlyMap<string, Role>;
  last: { line: ReceiptLine; reading: Reading; previous: Path } | null;
}

/** The paths kept after each line. It bounds the time to lines × BEAM_WIDTH × readings. */
const BEAM_WIDTH = 80;
const MAX_COST_SPREAD = MISMATCH_COST + 3;
const CONVENTION_CHANGE_COST = 1.5;
const REPEATED_CONVENTION_REBATE = 0.9;
const CASH_ROUNDING_COST = 3;
/** The cost of taking the sum of the items, for a photo that ends above the total. */
const MISSING_TOTAL_COST = 10;
const SUM_KINDS: LineKind[] = ['amountDue', 'total', 'subtotal', 'payment'];
const SECTIONS: Section[] = ['items', 'subtotal', 'closed'];

const EMPTY_PATH: Path = {
  sum: 0,
  savingSum: 0,
  savingCount: 0,
  itemCount: 0,
  lastItemAmount: 0,
  section: 'items',
  cost: 0,
  gap: 0,
  roleByConvention: new Map(),
  last: null,
};

/** Returns what a reading adds to the running sum. */
export function getContribution({ role, amount }: Reading): number {
  if (role === 'item' || role === 'addedTax' || role === 'charge') return amount;
  return role === 'discount' || role === 'basketDiscount' ? -amount : 0;
}

function getCost(path: Path, { convention, role, cost }: Reading): number {
  const establishedRole = convention && path.roleByConvention.get(convention.key);
  if (!convention || !establishedRole) return cost;
  return establishedRole === role
    ? cost - REPEATED_CONVENTION_REBATE * convention.cost
    : cost + CONVENTION_CHANGE_COST;
}

function extendPath(path: Path, line: ReceiptLine, reading: Reading, cost: number): Path {
  const { role, amount, convention, gap = 0 } = reading;
  const isItem = role === 'item';
  const statedSaving = role === 'discount' || role === 'saving' ? amount : 0;
  const saving = isItem ? (line.pricing?.discount ?? 0) : statedSaving;
  const isNewConvention = convention !== undefined && !path.roleByConvention.has(convention.key);
  return {
    sum: path.sum + getContribution(reading) + gap,
    savingSum: path.savingSum + saving,
    savingCount: path.savingCount + (saving > 0 ? 1 : 0),
    itemCount: path.itemCount + (isItem ? 1 : 0),
    lastItemAmount: isItem ? amount : path.lastItemAmount - (role === 'discount' ? amount : 0),
    section: reading.section ?? path.section,
    cost,
    gap: path.gap + gap,
    roleByConvention: isNewConvention
      ? new Map(path.roleByConvention).set(convention.key, role)
      : path.roleByConvention,
    last: { line, reading, previous: path },
  };
}

function listReadings(
  line: ReceiptLine,
  item: ItemAnalysis,
  tally: Tally,
  context: SolverContext,
): Reading[] {
  return [
    ...listItemReadings(line, item, tally),
    ...listDiscountReadings(line, tally, context),
    ...listSummaryReadings(line, tally, context),
    readAsOmitted(line, item.omission, tally),
  ];
}

/** Extends every path by every reading of `line`, and keeps the cheapest path to each running sum. */
function advancePaths(paths: Path[], line: ReceiptLine, context: SolverContext): Path[] {
  const item = analyzeItemLine(line, context);
  const pathByState = new Map<number, Path>();
  for (const path of paths) {
    for (const reading of listReadings(line, item, path, context)) {
      const cost = path.cost + getCost(path, reading);
      const sum = path.sum + getContribution(reading) + (reading.gap ?? 0);
      const state = sum * SECTIONS.length + SECTIONS.indexOf(reading.section ?? path.section);
      if (cost < (pathByState.get(state)?.cost ?? Infinity))
        pathByState.set(state, extendPath(path, line, reading, cost));
    }
  }
  const sortedPaths = [...pathByState.values()].sort((left, right) => left.cost - right.cost);
  // A path that restarts from a printed sum is costly but is the only one left when an item is misread.
  const restartedPaths = sortedPaths
    .slice(BEAM_WIDTH)
    .filter(({ gap }) => gap !== 0)
    .slice(0, BEAM_WIDTH / 4);
  return [...sortedPaths.slice(0, BEAM_WIDTH), ...restartedPaths].filter(
    ({ cost }) => cost <= sortedPaths[0]!.cost + MAX_COST_SPREAD,
  );
}

type Ending = Omit<Solution, 'steps'> & { path: Path };

function endPath(
  path: Path,
  totalCandidate: TotalCandidate,
  { country, fractionLength }: SolverContext,
): Ending {
  const total = path.sum < 0 ? -totalCandidate.magnitude : totalCandidate.magnitude;
  const difference = total - path.sum;
  const ending = {
    path,
    totalCandidate,
    total,
    gap: path.gap,
    cashRounding: 0,
    cost: path.cost + totalCandidate.cost,
  };
  const hasTerms = path.itemCount > 0 || path.gap !== 0;
  if (difference === 0 && hasTerms) return ending;

  const step = fractionLength === 2 ? (country.cashRoundingStep ?? 1) : 1;
  if (hasTerms && total % step === 0 && Math.abs(difference) < step) {
    return { ...ending, cashRounding: difference, cost: ending.cost + CASH_ROUNDING_COST };
  }
  if (totalCandidate.requiresMatch && !isSingleDigitError(difference, total))
    return { ...ending, cost: Infinity };

  const mismatchCost = getMismatchCost(difference, total);
  return { ...ending, gap: path.gap + difference, cost: total === 0 ? Infinity : ending.cost + mismatchCost };
}

function findLargestSum(lines: ReceiptLine[]): number {
  const sums = lines.filter(
    ({ kind, strength }) => SUM_KINDS.includes(kind) && strength >= MIN_FIRM_STRENGTH,
  );
  return Math.max(0, ...sums.flatMap(({ amounts }) => amounts.map(({ magnitude }) => magnitude))) || Infinity;
}

function listSteps(path: Path): Step[] {
  const steps: Step[] = [];
  for (let link = path.last; link; link = link.previous.last)
    steps.push({ ...link.reading, line: link.line });
  return steps.reverse();
}

/**
 * Chooses a reading of each line and a total, so that the readings are likely and add up to the total.
 * It is a beam search over the lines from top to bottom, whose state is the running sum.
 */
export function solveReceipt(layout: ReceiptLayout, country: Country): Solution {
  const context = { ...layout, country, largestSum: findLargestSum(layout.lines) };
  const totalCandidates = listTotalCandidates(context);
  let paths = [EMPTY_PATH];
  let best: Ending | undefined;
  for (const line of context.lines.filter(({ amounts }) => amounts.length > 0)) {
    for (const candidate of totalCandidates.filter((totalCandidate) => totalCandidate.line === line)) {
      for (const path of paths) {
        const ending = endPath(path, candidate, context);
        if (ending.cost < (best?.cost ?? Infinity)) best = ending;
      }
    }
    paths = advancePaths(paths, line, context);
  }
  const path = paths[0]!;
  const cost = path.cost + MISSING_TOTAL_COST;
  if (!best || cost < best.cost)
    best = { path, totalCandidate: null, total: path.sum, gap: path.gap, cashRounding: 0, cost };
  return { ...best, steps: listSteps(best.path) };
}
