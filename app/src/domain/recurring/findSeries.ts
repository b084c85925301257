import { isPeriodGap, RECURRING_PERIODS, type RecurringPeriod } from './recurringPeriods';
import { getDayNumber } from '../calendar/calendarDates';
import type { Transaction } from '../ledger/transaction';

/** Charges at a regular interval. Every list of charges in this file is ordered newest first. */
export interface Series {
  period: RecurringPeriod;
  charges: readonly Transaction[];
}

const MIN_CHARGE_COUNT = 3;
const AMOUNT_TOLERANCE = 0.1;
/** A series of varying amounts is at least half of a merchant's charges, so it starts among the newest. */
const REFERENCE_CHARGE_COUNT = 4;
const MAX_SERIES_LENGTH = 12;
const MAX_PRICE_CHANGE_FACTOR = 2;
/** Charges on 10 days within three weeks are everyday shopping. */
const NEAR_DAILY = { chargeDayCount: 10, spanDays: 21 };

function getGapDays(newer: Transaction, older: Transaction): number {
  return getDayNumber(newer.date) - getDayNumber(older.date);
}

export function isSimilarAmount(amount: number, referenceAmount: number): boolean {
  return Math.abs(amount - referenceAmount) <= Math.abs(referenceAmount) * AMOUNT_TOLERANCE;
}

export function groupCharges<Key>(
  charges: readonly Transaction[],
  getKey: (charge: Transaction) => Key,
): Map<Key, Transaction[]> {
  const chargesByKey = new Map<Key, Transaction[]>();
  for (const charge of charges) {
    const key = getKey(charge);
    const group = chargesByKey.get(key);
    if (group) group.push(charge);
    else chargesByKey.set(key, [charge]);
  }
  return chargesByKey;
}

export function omitSeries(
  charges: readonly Transaction[],
  series: readonly Series[],
): readonly Transaction[] {
  if (series.length === 0) return charges;
  const seriesCharges = new Set(series.flatMap((oneSeries) => oneSeries.charges));
  return charges.filter((charge) => !seriesCharges.has(charge));
}

function isNearDaily(charges: readonly Transaction[]): boolean {
  if (charges.length < NEAR_DAILY.chargeDayCount) return false;
  const dates = new Set<string>();
  const oldestCharge = charges.find(({ date }) => dates.add(date).size === NEAR_DAILY.chargeDayCount);
  return oldestCharge !== undefined && getGapDays(charges[0]!, oldestCharge) < NEAR_DAILY.spanDays;
}

/** Returns the series at the start of `charges`. It may miss single periods, but not between three charges. */
function matchPeriod(charges: readonly Transaction[], period: RecurringPeriod): Series | undefined {
  let chargeCount = 1;
  let unbrokenCount = 1;
  let isEstablished = false;
  for (; chargeCount < charges.length; chargeCount++) {
    const gapDays = getGapDays(charges[chargeCount - 1]!, charges[chargeCount]!);
    if (isPeriodGap(gapDays, period)) unbrokenCount += 1;
    else if (isPeriodGap(gapDays, period, 2)) unbrokenCount = 1;
    else break;
    isEstablished ||= unbrokenCount >= MIN_CHARGE_COUNT;
  }
  return isEstablished ? { period, charges: charges.slice(0, chargeCount) } : undefined;
}

function matchAnyPeriod(charges: readonly Transaction[]): Series | undefined {
  if (charges.length < MIN_CHARGE_COUNT) return undefined;
  for (const period of RECURRING_PERIODS) {
    const series = matchPeriod(charges, period);
    if (series) return series;
  }
  return undefined;
}

/** True when `series` is at least half of `charges` since its start. A smaller part can be regular by chance. */
function isDominant(series: Series, charges: readonly Transaction[]): boolean {
  return charges.indexOf(series.charges.at(-1)!) < series.charges.length * 2;
}

/** Finds bills whose amounts lie within the tolerance of one of them, such as a phone bill. */
function findVariablePriceSeries(charges: readonly Transaction[]): Series[] {
  const recentCharges = charges.slice(0, MAX_SERIES_LENGTH * 2);
  const longestSeries = recentCharges
    .slice(0, REFERENCE_CHARGE_COUNT)
    .flatMap(
      (reference) =>
        matchAnyPeriod(recentCharges.filter(({ amount }) => isSimilarAmount(amount, reference.amount))) ?? [],
    )
    .filter((series) => isDominant(series, recentCharges))
    .sort((left, right) => right.charges.length - left.charges.length)[0];
  if (!longestSeries) return [];
  return [longestSeries, ...findVariablePriceSeries(omitSeries(recentCharges, [longestSeries]))];
}

/** Finds subscriptions with one exact price among other purchases, such as a shop's membership fee. */
function findFixedPriceSeries(charges: readonly Transaction[]): Series[] {
  return [...groupCharges(charges, ({ amount }) => amount).values()]
    .flatMap((equalCharges) => matchAnyPeriod(equalCharges) ?? [])
    .filter((series) => series.period !== 'weekly' || isDominant(series, charges));
}

/** Continues `series` with the newer `otherCharges` if they all keep its schedule, as after a price change. */
function continueSeries(series: Series, otherCharges: readonly Transaction[]): Series {
  const latestCharge = series.charges[0]!;
  const newerCharges = otherCharges.filter(({ date }) => date > latestCharge.date);
  const isContinued = newerCharges.every((charge, index) => {
    const priceFactor = charge.amount / latestCharge.amount;
    return (
      Math.max(priceFactor, 1 / priceFactor) <= MAX_PRICE_CHANGE_FACTOR &&
      isPeriodGap(getGapDays(charge, newerCharges[index + 1] ?? latestCharge), series.period)
    );
  });
  return isContinued ? { ...series, charges: [...newerCharges, ...series.charges] } : series;
}

/** True when `laterSeries` continues the schedule of `series`, as it does three charges after a price change. */
function isSuperseded(series: Series, laterSeries: Series): boolean {
  const gapDays = getGapDays(laterSeries.charges.at(-1)!, series.charges[0]!);
  return laterSeries.period === series.period && isPeriodGap(gapDays, series.period);
}

/** Rejects most occasional merchants before the search, which is slower. */
function hasSimilarAmounts(charges: readonly Transaction[]): boolean {
  const amounts = new Float64Array(charges.map(({ amount }) => amount)).sort();
  for (let index = 1; index < amounts.length - 1; index++) {
    const amount = amounts[index]!;
    if (isSimilarAmount(amounts[index - 1]!, amount) && isSimilarAmount(amounts[index + 1]!, amount))
      return true;
  }
  return false;
}

function findCurrencySeries(charges: readonly Transaction[]): Series[] {
  const variablePriceSeries = findVariablePriceSeries(charges);
  const allSeries = [
    ...variablePriceSeries,
    ...findFixedPriceSeries(omitSeries(charges, variablePriceSeries)),
  ];
  const otherCharges = omitSeries(charges, allSeries);
  return allSeries
    .filter((series) => !allSeries.some((laterSeries) => isSuperseded(series, laterSeries)))
    .map((series) => continueSeries(series, otherCharges));
}

/** Finds the series among the `charges` of one merchant. */
export function findSeries(charges: readonly Transaction[]): Series[] {
  if (charges.length < MIN_CHARGE_COUNT || isNearDaily(charges) || !hasSimilarAmounts(charges)) return [];
  return [...groupCharges(charges, ({ currency }) => currency).values()].flatMap(findCurrencySeries);
}
