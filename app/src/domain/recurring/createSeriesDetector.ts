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
  const fullNamesByKey = new Map<string, Set<string>>();
  const seriesByGroupKey = new Map<string, MerchantSeries[]>();
  let previousGroupsByMonth: GroupsByMonth = new Map();

  function addMerchant(merchant: string) {
    const parsedMerchant = parseMerchant(merchant);
    const { leadingWord, fullName } = parsedMerchant;
    parsedMerchants.set(merchant, parsedMerchant);
    fullNamesByKey.set(leadingWord, (fullNamesByKey.get(leadingWord) ?? new Set<string>()).add(fullName));
    return parsedMerchant;
  }

  // One loop without callbacks, because it visits every transaction of the history at launch.
  const groupMonth = memoizeByMonth((transactions) => {
    const chargesByKey = new Map<string, Transaction[]>();
    for (const transaction of transactions) {
      const { amount, merchant } = transaction;
      if (amount >= 0 || merchant === '' || !isSpending(transaction)) continue;
      const { leadingWord } = parsedMerchants.get(merchant) ?? addMerchant(merchant);
      const group = chargesByKey.get(leadingWord);
      if (group) group.push(transaction);
      else chargesByKey.set(leadingWord, [transaction]);
    }
    return chargesByKey;
  });

  /** Unrelated merchants can share a leading word, so what the group leaves over is examined name by name. */
  function findGroupSeries(groupKey: string, charges: readonly Transaction[]): Series[] {
    const groupSeries = findSeries(charges);
    if (fullNamesByKey.get(groupKey)!.size === 1) return groupSeries;
    const chargesByName = groupCharges(charges, ({ merchant }) => parsedMerchants.get(merchant)!.fullName);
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
      const groupSeries = findGroupSeries(groupKey, charges).map((series) => ({ ...series, groupKey }));
      if (groupSeries.length > 0) seriesByGroupKey.set(groupKey, groupSeries);
      else seriesByGroupKey.delete(groupKey);
    }
    return [...seriesByGroupKey.values()].flat();
  };
}
