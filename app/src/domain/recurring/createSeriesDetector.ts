import { findSeries, groupCharges, omitSeries, type Series } from './findSeries';
import { type Month, shiftMonth } from '../calendar/calendarDates';
import { type Ledger, listMonths, memoizeByMonth } from '../ledger/ledger';
import { isSpending } from '../ledger/spending';
import type { Transaction } from '../ledger/transaction';
import { getMerchantTokens } from '../merchants/getMerchantKey';
import { BUSINESS_WORDS, PARTICLES } from '../merchants/merchantWords';

export interface MerchantSeries extends Series {
  /** The leading word of the merchant's name. */
  groupKey: string;
}

type GroupsByMonth = ReadonlyMap<Month, ReadonlyMap<string, readonly Transaction[]>>;

/** Three yearly charges and the two missed periods after which they lapse. */
const HISTORY_MONTH_COUNT = 49;

/** Banks vary the end of a description ("Spotify", "Spotify Stockholm") and keep its leading word. */
function parseMerchant(merchant: string) {
  const tokens = getMerchantTokens(merchant);
  const leadingWord = tokens.find((token) => !BUSINESS_WORDS.has(token) && !PARTICLES.has(token));
  const fullName = tokens.join('');
  return { leadingWord: leadingWord ?? fullName, fullName };
}

const isCharge = (transaction: Transaction) =>
  transaction.amount < 0 && transaction.merchant !== '' && isSpending(transaction);

function areChargesEqual(left: readonly Transaction[], right: readonly Transaction[] = []): boolean {
  return left.length === right.length && left.every((charge, index) => charge === right[index]);
}

/** Returns the whole history of each group whose charges differ between `previous` and `next`. */
function collectChangedGroups(previous: GroupsByMonth, next: GroupsByMonth): Map<string, Transaction[]> {
  const chargesByKey = new Map<string, Transaction[]>();
  function addChangedKeys(from: GroupsByMonth, to: GroupsByMonth) {
    for (const [month, groups] of from) {
      const otherGroups = to.get(month);
      if (groups === otherGroups) continue;
      groups.forEach((charges, key) => {
        if (!chargesByKey.has(key) && !areChargesEqual(charges, otherGroups?.get(key)))
          chargesByKey.set(key, []);
      });
    }
  }
  addChangedKeys(previous, next);
  addChangedKeys(next, previous);
  next.forEach((groups) => groups.forEach((charges, key) => chargesByKey.get(key)?.push(...charges)));
  return chargesByKey;
}

/**
 * Returns a function that finds the series in a ledger. It remembers its last input and examines only the
 * merchants whose charges have changed, so saving a transaction costs the same in a ledger of any size.
 */
export function createSeriesDetector(): (ledger: Ledger, currentMonth: Month) => MerchantSeries[] {
  const parsedMerchants = new Map<string, ReturnType<typeof parseMerchant>>();
  const seriesByGroupKey = new Map<string, MerchantSeries[]>();
  let previousGroupsByMonth: GroupsByMonth = new Map();

  function getParsedMerchant(merchant: string) {
    return (
      parsedMerchants.get(merchant) ?? parsedMerchants.set(merchant, parseMerchant(merchant)).get(merchant)!
    );
  }

  const groupMonth = memoizeByMonth((transactions) =>
    groupCharges(transactions.filter(isCharge), ({ merchant }) => getParsedMerchant(merchant).leadingWord),
  );

  /** Unrelated merchants can share a leading word, so what the group leaves over is examined name by name. */
  function findGroupSeries(charges: readonly Transaction[]): Series[] {
    const groupSeries = findSeries(charges);
    if (charges.every(({ merchant }) => merchant === charges[0]!.merchant)) return groupSeries;
    const chargesByName = groupCharges(charges, ({ merchant }) => getParsedMerchant(merchant).fullName);
    const otherNames = [...chargesByName.values()].filter(
      (nameCharges) => omitSeries(nameCharges, groupSeries).length === nameCharges.length,
    );
    return [...groupSeries, ...otherNames.flatMap(findSeries)];
  }

  return (ledger, currentMonth) => {
    const firstMonth = shiftMonth(currentMonth, -HISTORY_MONTH_COUNT);
    const months = listMonths(ledger).filter((month) => month >= firstMonth);
    const groupsByMonth = new Map(months.map((month) => [month, groupMonth(ledger[month]!)]));
    const changedGroups = collectChangedGroups(previousGroupsByMonth, groupsByMonth);
    previousGroupsByMonth = groupsByMonth;

    for (const [groupKey, charges] of changedGroups) {
      const groupSeries = findGroupSeries(charges).map((series) => ({ ...series, groupKey }));
      if (groupSeries.length > 0) seriesByGroupKey.set(groupKey, groupSeries);
      else seriesByGroupKey.delete(groupKey);
    }
    return [...seriesByGroupKey.values()].flat();
  };
}
