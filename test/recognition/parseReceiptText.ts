import { createMerchantIndex } from '../../server/src/merchants/createMerchantIndex';
import { parseReceipt } from '../../server/src/recognition/parser/parseReceipt';
import type { TextRow, TextSegment } from '../../server/src/recognition/textRow';

import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

const CHARACTER_WIDTH = 10;
const ROW_HEIGHT = 20;
const RIGHT_EDGE = 56 * CHARACTER_WIDTH;
const COLUMN_GAP = 3 * CHARACTER_WIDTH;
/** Precedes a character that OCR was unsure of. */
const DOUBT_MARK = '?';

const merchantIndex = createMerchantIndex([
  { name: 'Kornhaus', category: 'groceries', countryCodes: ['DE'] },
  { name: 'Beeko', category: 'shopping', countryCodes: ['DE'] },
  { name: 'Fuelstop', category: 'transport', countryCodes: [] },
]);

function createSegment(markedText: string, getLeft: (width: number) => number): TextSegment {
  const characters = markedText.match(/\??./g) ?? [];
  const width = characters.length * CHARACTER_WIDTH;
  return {
    text: characters.map((character) => character.at(-1)).join(''),
    characterConfidences: characters.map((character) =>
      character.length > 1 && character.startsWith(DOUBT_MARK) ? 0.5 : 0.995,
    ),
    left: getLeft(width),
    right: getLeft(width) + width,
  };
}

function createSegments(line: string): TextSegment[] {
  const [firstColumn = '', ...otherColumns] = line.split('|');
  const rightSegments: TextSegment[] = [];
  for (const column of otherColumns.reverse()) {
    const right = rightSegments[0] ? rightSegments[0].left - COLUMN_GAP : RIGHT_EDGE;
    rightSegments.unshift(createSegment(column.trim(), (width) => right - width));
  }
  const firstSegment = createSegment(firstColumn.trim(), () => firstColumn.search(/\S/) * CHARACTER_WIDTH);
  return [firstSegment, ...rightSegments].filter(({ text }) => text !== '');
}

/** Lays out text as OCR rows. Columns after a `|` are aligned to the right, and an empty line leaves a gap. */
export function toTextRows(lines: string[]): TextRow[] {
  return lines
    .map((line, index) => ({
      segments: createSegments(line),
      centerY: index * ROW_HEIGHT * 1.2,
      height: ROW_HEIGHT,
    }))
    .filter(({ segments }) => segments.length > 0);
}

export function parseReceiptText(lines: string[]): RecognizedReceipt | null {
  return parseReceipt(toTextRows(lines), { today: '2026-06-15', merchantIndex });
}

/** Writes each item as "name: 2 × 1.50 − 0.30 = 2.70", or "name: 1.50" for one piece without a discount. */
export function formatItems(receipt: RecognizedReceipt | null): string[] {
  return (receipt?.lineItems ?? []).map(({ name, qty, unitPrice, discount, total }) => {
    const product = qty === '1' ? unitPrice : `${qty} × ${unitPrice}`;
    const expression = Number(discount) === 0 ? product : `${product} − ${discount}`;
    return expression === total ? `${name}: ${total}` : `${name}: ${expression} = ${total}`;
  });
}
