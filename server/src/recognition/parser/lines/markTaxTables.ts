import { MIN_FIRM_STRENGTH } from './classifyLine';
import type { ReceiptLine } from './ReceiptLine';
import { hasKeyword } from '../vocabulary/keywordMatch';

const MAX_ROW_COUNT = 5;

function isTaxTableHeader({ amounts, keywords }: ReceiptLine): boolean {
  const columnCount = keywords.filter((keyword) =>
    hasKeyword([keyword], 'tax', 'columnHeader', 'subtotal', 'total'),
  ).length;
  return amounts.length === 0 && hasKeyword(keywords, 'tax') && columnCount > 2;
}

function isTableRow({ numbers, amounts, kind }: ReceiptLine): boolean {
  return (
    amounts.length > 0 && numbers.length > 1 && (kind === 'other' || kind === 'total' || kind === 'subtotal')
  );
}

/** Classifies the rows of a tax table below the total as notes, since they look like items and totals. */
export function markTaxTables(lines: ReceiptLine[]): ReceiptLine[] {
  const totalIndex = lines.findIndex(
    ({ kind, strength, amounts }) =>
      (kind === 'total' || kind === 'amountDue') && strength >= MIN_FIRM_STRENGTH && amounts.length > 0,
  );
  const rowIndexes = new Set<number>();
  for (const header of lines.filter(
    (line) => totalIndex >= 0 && line.index > totalIndex && isTaxTableHeader(line),
  )) {
    for (const line of lines.slice(header.index + 1, header.index + 1 + MAX_ROW_COUNT)) {
      if (line.kind !== 'tax' && !isTableRow(line)) break;
      // Below a card slip's total, the header can be that of the items.
      if (isTableRow(line) && (line.kind !== 'other' || line.label.text.length < 5))
        rowIndexes.add(line.index);
    }
  }
  return lines.map((line) => (rowIndexes.has(line.index) ? { ...line, kind: 'note', strength: 1 } : line));
}
