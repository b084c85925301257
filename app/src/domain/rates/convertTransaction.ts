import { convertAmount } from '@tallyroll/common/money';
import Big from 'big.js';

import { findRate, type FxRate, type RateKey, type RateTable } from './rateTable';
import type { Transaction } from '../ledger/transaction';

/** As many as the server sends. */
const SIGNIFICANT_DIGITS = 10;

type RateSubject = Pick<Transaction, 'currency' | 'date' | 'manualRate'>;

export interface AppliedRate extends FxRate {
  isManual?: boolean;
}

/** A typed rate stops applying when the transaction changes to another currency. */
function getManualRate({ manualRate, currency }: RateSubject): Transaction['manualRate'] {
  return manualRate?.currency === currency ? manualRate : undefined;
}

/** Returns the published rates that resolveRate may read for `subject`. */
export function listRateKeys(subject: RateSubject, baseCurrency: string): RateKey[] {
  const { currency, date } = subject;
  const manualRate = getManualRate(subject);
  if (currency === baseCurrency || manualRate?.baseCurrency === baseCurrency) return [];
  const ownKey = { currency, date };
  return manualRate ? [{ currency: manualRate.baseCurrency, date }, ownKey] : [ownKey];
}

/**
 * Returns the rate of a foreign transaction: undefined while it is pending, or null when the user must type it.
 * A rate that was typed for another base currency is carried over with the published rate between the two.
 */
export function resolveRate(
  subject: RateSubject,
  baseCurrency: string,
  rateTable: RateTable,
): AppliedRate | null | undefined {
  const { date } = subject;
  const manualRate = getManualRate(subject);
  if (!manualRate) return findRate(rateTable, baseCurrency, subject);
  if (manualRate.baseCurrency === baseCurrency) return { rate: manualRate.rate, date, isManual: true };

  const bridgeRate = findRate(rateTable, baseCurrency, { currency: manualRate.baseCurrency, date });
  if (bridgeRate === undefined) return undefined;
  if (bridgeRate === null) return findRate(rateTable, baseCurrency, subject);
  const rate = new Big(manualRate.rate).times(bridgeRate.rate).prec(SIGNIFICANT_DIGITS).toFixed();
  return { ...bridgeRate, rate, isManual: true };
}

/** Recomputes `baseAmount`, `fxRate` and `fxDate`, so no earlier date, currency or base currency affects them. */
export function convertTransaction(
  transaction: Transaction,
  baseCurrency: string,
  rateTable: RateTable,
): Transaction {
  const { amount, currency } = transaction;
  const isForeign = currency !== baseCurrency;
  const appliedRate = isForeign ? resolveRate(transaction, baseCurrency, rateTable) : undefined;
  if (appliedRate) {
    const { rate, date } = appliedRate;
    const baseAmount = convertAmount(amount, currency, baseCurrency, rate);
    return { ...transaction, baseAmount, fxRate: rate, fxDate: date };
  }
  const baseAmount = isForeign ? null : amount;
  // A rest pattern is slow without a JIT compiler, and most transactions have no rate to remove.
  if (transaction.fxRate === undefined) return { ...transaction, baseAmount };
  const { fxRate, fxDate, ...fields } = transaction;
  return { ...fields, baseAmount };
}

/** `rate` must not be 0. */
export function invertRate(rate: string): string {
  return new Big(1).div(rate).prec(SIGNIFICANT_DIGITS).toFixed();
}
