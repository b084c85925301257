import Papa from 'papaparse';

import { isTransactionLike } from '../detection/cellShapes';

/** papaparse recognises a quote only directly after the delimiter, so the spaced forms are delimiters too. */
const DELIMITERS = [';', '\t', ',', '|', '; ', ', '];
const SAMPLE_LINE_COUNT = 120;
const MAX_SAMPLE_LENGTH = 65_536;
const MAX_SCORED_ROW_COUNT = 20;

/** Counts the rows with a date and an amount, among the rows that share the most common cell count. */
function scoreDelimiter(sample: string, delimiter: string): number {
  if (!sample.includes(delimiter)) return 0;
  const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
  const rowCountByCellCount = new Map<number, number>();
  let scoredRowCount = 0;
  for (const cells of data) {
    if (!isTransactionLike(cells)) continue;
    const hasSplitQuote = cells.some((cell) => cell.startsWith(' "'));
    const rowCount = rowCountByCellCount.get(cells.length) ?? 0;
    rowCountByCellCount.set(cells.length, rowCount + (hasSplitQuote ? 0.5 : 1));
    if (++scoredRowCount === MAX_SCORED_ROW_COUNT) break;
  }
  return Math.max(0, ...rowCountByCellCount.values());
}

/** papaparse's own guess reads ten rows by cell count alone, which title rows and decimal commas mislead. */
export function detectDelimiter(lines: readonly string[]): string {
  const sample = lines.slice(0, SAMPLE_LINE_COUNT).join('\n').slice(0, MAX_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  if (bestScore > 0) return DELIMITERS[scores.indexOf(bestScore)]!;
  return Papa.parse(sample, { newline: '\n', preview: 1, skipEmptyLines: true }).meta.delimiter;
}
