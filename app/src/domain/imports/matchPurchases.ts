import { runInSequence } from './forEachInChunks';
import { type Candidate, runMatchPass } from './runMatchPass';
import type { ReviewContext, ReviewRow } from './types';
import {
  BOOKING_DELAYS,
  classifyLink,
  CONVERSION_TOLERANCE,
  isCashAccount,
  type PurchaseRecord,
  toPurchaseRecord,
} from '../matching/classifyLink';
import type { ChunkedTask } from '../runInChunks';

const BAND_WIDTH = -Math.log(1 - CONVERSION_TOLERANCE);

/** Amounts within the conversion tolerance of each other have equal or adjacent bands. */
function getAmountBand(baseAmount: number): number {
  return Math.floor(Math.log(Math.abs(baseAmount)) / BAND_WIDTH);
}

export interface LinkSuggestion {
  row: ReviewRow;
  candidate: Candidate;
}

/** Links rows to `purchases`, and appends the pairs that are only possible to `suggestions`, the likeliest first. */
export function* matchPurchases(
  rows: readonly ReviewRow[],
  purchases: readonly Candidate[],
  suggestions: LinkSuggestion[],
  { accountId, accounts, getBaseAmount }: ReviewContext,
  isSimilarMerchant: (left: string, right: string) => boolean,
): ChunkedTask<void> {
  if (purchases.length === 0) return;
  const isCash = isCashAccount(accounts, accountId);

  function toRowRecord({ parsed, merchant }: ReviewRow): PurchaseRecord {
    const { originalAmount, originalCurrency } = parsed;
    const amounts: PurchaseRecord['amounts'] = [parsed];
    if (originalAmount && originalCurrency)
      amounts.push({ amount: originalAmount, currency: originalCurrency });
    return { merchant, amounts, baseAmount: getBaseAmount(parsed), isCashAccount: isCash };
  }

  function classify(row: ReviewRow, candidate: Candidate) {
    const kind = classifyLink(
      toRowRecord(row),
      toPurchaseRecord(candidate.transaction, accounts),
      isSimilarMerchant,
    );
    if (kind === 'suggestion' && !row.parsed.isCashWithdrawal) suggestions.push({ row, candidate });
    return kind === 'link' ? kind : undefined;
  }

  const pass = { candidates: purchases, dayOffsets: BOOKING_DELAYS, classify };
  const getAmounts = ({ transaction }: Candidate) =>
    transaction.linkedParts
      ? [transaction.amount, ...transaction.origins.map(({ amount }) => amount)]
      : transaction.amount;

  const unmatchedRows = rows.filter(({ match }) => !match);
  const matchConverted = (currency: string) =>
    runMatchPass(unmatchedRows, {
      ...pass,
      getCandidateKey({ transaction }) {
        if (transaction.currency === currency || !transaction.baseAmount) return undefined;
        const band = getAmountBand(transaction.baseAmount);
        return [band - 1, band, band + 1];
      },
      getRowKey({ parsed }) {
        const baseAmount = parsed.currency === currency && getBaseAmount(parsed);
        return baseAmount ? getAmountBand(baseAmount) : undefined;
      },
    });

  yield* runInSequence([
    runMatchPass(unmatchedRows, {
      ...pass,
      getCandidateKey: getAmounts,
      getRowKey: ({ parsed }) => parsed.amount,
    }),
    runMatchPass(
      unmatchedRows.filter(({ parsed }) => parsed.originalAmount),
      {
        ...pass,
        getCandidateKey: getAmounts,
        getRowKey: ({ parsed }) => parsed.originalAmount!,
      },
    ),
    ...[...new Set(unmatchedRows.map(({ parsed }) => parsed.currency))].map(matchConverted),
  ]);
}
