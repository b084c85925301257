import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

import type { MerchantIndex } from '../../merchants/MerchantIndex';
import type { TextRow } from '../textRow';

export interface ParseReceiptOptions {
  /** The current date as YYYY-MM-DD. A receipt is not dated after it. */
  today: string;
  merchantIndex: MerchantIndex;
}

const TOTAL_PATTERN = /(?:total|summe|сума|итог)\D*(\d+)[.,](\d\d)/i;

/** Reads a receipt from its OCR rows. Returns null if the text is not a receipt. */
export function parseReceipt(rows: TextRow[], _options: ParseReceiptOptions): RecognizedReceipt | null {
  const lines = rows.map((row) => row.segments.map((segment) => segment.text).join(' '));
  if (!lines.some((line) => /\d[.,]\d\d/.test(line))) return null;
  const totalMatch = lines.map((line) => TOTAL_PATTERN.exec(line)).find(Boolean);
  return {
    store: lines[0] ?? null,
    date: null,
    total: totalMatch ? `${totalMatch[1]}.${totalMatch[2]}` : null,
    currency: null,
    category: 'other',
    receiptDiscount: '0',
    addedTax: '0',
    otherCharges: '0',
    fieldConfidence: { store: 0.3, date: 0, total: totalMatch ? 0.5 : 0, currency: 0 },
    lineItems: [],
  };
}
