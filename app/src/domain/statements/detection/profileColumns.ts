import { findCurrencyCandidates } from '@tallyroll/common/currencySymbols';

import { memoize } from '../memoize';
import { type AmountCell, isWrittenDate, readAmountCell } from './cellShapes';
import { toHeaderText } from './headerKeywords';
import { findMostCommon } from './statistics';
import { cleanCell } from '../parsing/cellText';

const MAX_CURRENCY_TEXT_LENGTH = 8;
const SHAPE_SAMPLE_SIZE = 25;

export type ColumnShape = 'empty' | 'date' | 'number' | 'currency' | 'text';

/** What a sample of rows shows about one column. */
export interface ColumnProfile {
  index: number;
  name: string;
  /** `name` as keyword text. */
  headerText: string;
  /** The shape of most filled cells. */
  shape: ColumnShape;
  /** One cleaned cell for each sample row. */
  texts: string[];
  filledTexts: string[];
  /** One entry for each sample row: null where the cell is not an amount. */
  amounts: (AmountCell | null)[];
}

export function profileColumns(
  sampleRows: readonly string[][],
  names: readonly string[],
  columnCount: number,
): ColumnProfile[] {
  const readAmount = memoize(readAmountCell);
  const getShape = memoize((text): ColumnShape => {
    if (readAmount(text)) return 'number';
    if (isWrittenDate(text)) return 'date';
    const isCurrency = text.length <= MAX_CURRENCY_TEXT_LENGTH && findCurrencyCandidates(text).length > 0;
    return isCurrency ? 'currency' : 'text';
  });

  return Array.from({ length: columnCount }, (_, index) => {
    const name = names[index] ?? '';
    const texts = sampleRows.map((cells) => cleanCell(cells[index]));
    const filledTexts = texts.filter(Boolean);
    const shape = findMostCommon(filledTexts.slice(0, SHAPE_SAMPLE_SIZE).map(getShape)) ?? 'empty';
    const amounts = texts.map((text) => (shape === 'number' ? readAmount(text) : null));
    return { index, name, headerText: toHeaderText(name), shape, texts, filledTexts, amounts };
  });
}
