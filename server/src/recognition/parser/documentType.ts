import { MIN_FIRM_STRENGTH } from './lines/classifyLine';
import type { ReceiptLine } from './lines/ReceiptLine';
import type { Solution } from './solver/solveReceipt';
import { hasExactKeyword } from './vocabulary/keywordMatch';

const MIN_TITLE_STRENGTH = 0.9;

/** A letter has no amounts. A menu or price list has, but no sum, payment, date or till data. */
export function isReceipt(
  lines: ReceiptLine[],
  { totalCandidate, total, gap }: Solution,
  hasDate: boolean,
): boolean {
  const hasSummary = lines.some(
    ({ keywords, strength }) =>
      strength >= MIN_FIRM_STRENGTH &&
      hasExactKeyword(keywords, 'amountDue', 'total', 'subtotal', 'payment', 'change', 'tax'),
  );
  const hasAmounts = lines.some(({ amounts }) => amounts[0] !== undefined && amounts[0].cost < 1);
  if (!hasAmounts) return hasSummary && (hasDate || total !== 0);
  const addsUp = totalCandidate !== null && gap === 0;
  return (
    addsUp || hasSummary || hasDate || lines.some(({ keywords }) => hasExactKeyword(keywords, 'metadata'))
  );
}

/** Many tills print a refund with positive amounts, under a title or beside a total that says so. */
export function isUnsignedRefund(headerLines: ReceiptLine[], { totalCandidate, total }: Solution): boolean {
  const labelLines = totalCandidate ? [...headerLines, totalCandidate.line] : headerLines;
  return (
    total > 0 &&
    labelLines.some(
      ({ keywords, strength }) => strength > MIN_TITLE_STRENGTH && hasExactKeyword(keywords, 'refund'),
    )
  );
}
