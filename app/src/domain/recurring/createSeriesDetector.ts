import { findSeries, groupCharges, omitSeries, type Series } from './findSeries';
import { type Month, shiftMonth } from '../calendar/calendarDates';
import { type Ledger, memoizeByMonth } from '../ledger/ledger';
import { isSpending } from '../ledger/spending';
import type { Transaction } from '../ledger/transaction';
import { getMerchantTokens } from '../merchants/getMerchantKey';
import { BUSINESS_WORDS, PARTICLES } from '../merchants/merchantWords';

export interface MerchantSeries extends Series {
  /** The currency and the leading word of the merchant's name. */
  groupKey: string;
}

type ChargeGroups = ReadonlyMap<string, readonly Transaction[]>;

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

function areChargesEqual(left: readonly Transaction[] = [], right: readonly Transaction[] = []): boolean {
  return left.length === right.length && left.every((charge, index) => charge === right[index]);
}

function listChangedKeys(previous: ChargeGroups | undefined, next: ChargeGroups | undefined): string[] {
  if (previous === next) return [];
  const keys = [...(previous?.keys() ?? []), ...(next?.keys() ?? [])];
  return keys.filter((key) => !areChargesEqual(previous?.get(key), next?.get(key)));
}

/**
 * Returns a function that finds the series in a ledger. It remembers its last input and examines only the
 * merchants whose charges have changed, so saving a transaction costs the same in a ledger of any size.
 */
export function createSeriesDetector(): (ledger: Ledger, currentMonth: Month) => MerchantSeries[] {
  const parsedMerchants = new Map<string, ReturnType<typeof parseMerchant>>();
  const seriesByGroupKey = new Map<string, MerchantSeries[]>();
  let previousGroupsByMonth = new Map<Month, ChargeGroups>();

  function getParsedMerchant({ merchant }: Transaction) {
    const parsedMerchant = parsedMerchants.get(merchant);
    return parsedMerchant ?? parsedMerchants.set(merchant, parseMerchant(merchant)).get(merchant)!;
  }

  const groupMonth = memoizeByMonth((transactions) =>
    groupCharges(
      transactions.filter(isCharge),
      (charge) => charge.currency + getParsedMerchant(charge).leadingWord,
    ),
  );

  /** Unrelated merchants can share a leading word, so what the group leaves over is examined name by name. */
  function findGroupSeries(charges: readonly Transaction[]): Series[] {
    const groupSeries = findSeries(charges);
    if (charges.every(({ merchant }) => merchant === charges[0]!.merchant)) return groupSeries;
    const chargesByName = groupCharges(charges, (charge) => getParsedMerchant(charge).fullName);
    const otherNames = [...chargesByName.values()].filter(
      (nameCharges) => omitSeries(nameCharges, groupSeries).length === nameCharges.length,
    );
    return [...groupSeries, ...otherNames.flatMap(findSeries)];
  }

  return (ledger, currentMonth) => {
    const firstMonth = shiftMonth(currentMonth, -HISTORY_MONTH_COUNT);
    const months = Object.keys(ledger).filter((month) => month >= firstMonth);
    const groupsByMonth = new Map(
      months
        .sort()
        .reverse()
        .map((month) => [month, groupMonth(ledger[month]!)]),
    );
    const changedKeys = [...new Set([...months, ...previousGroupsByMonth.keys()])].flatMap((month) =>
      listChangedKeys(previousGroupsByMonth.get(month), groupsByMonth.get(month)),
    );
    previousGroupsByMonth = groupsByMonth;

    const monthGroups = [...groupsByMonth.values()];
    for (const groupKey of new Set(changedKeys)) {
      const charges = monthGroups.flatMap((groups) => groups.get(groupKey) ?? []);
      const groupSeries = findGroupSeries(charges).map((series) => ({ ...series, groupKey }));
      if (groupSeries.length > 0) seriesByGroupKey.set(groupKey, groupSeries);
      else seriesByGroupKey.delete(groupKey);
    }
    return [...seriesByGroupKey.values()].flat();
  };
}
