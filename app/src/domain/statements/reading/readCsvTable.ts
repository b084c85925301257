import Papa from 'papaparse';

import type { ChunkedTask } from '../../runInChunks';
import { isTransactionLike } from '../detection/cellShapes';
import type { StatementTable } from '../types';
import { appendRow } from './appendRow';
import { detectDelimiter } from './detectDelimiter';

const MAX_CHUNK_LINE_COUNT = 2048;
/** Also the most lines that one quoted cell can span when it starts a chunk. */
const MIN_CHUNK_LINE_COUNT = 64;
const WRAPPED_SAMPLE_ROW_COUNT = 50;

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

/** Returns the rows of `lines` up to the first one with an unclosed quote, which has absorbed later lines. */
function parseChunk(lines: readonly string[], delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  const error = errors.find(({ code, row }) => code === 'MissingQuotes' || countLines(data[row!] ?? []) > 1);
  return error ? data.slice(0, error.row) : data;
}

function* readLines(lines: readonly string[]): ChunkedTask<StatementTable> {
  const delimiter = detectDelimiter(lines);
  const table: StatementTable = { rows: [], lineNumbers: [] };
  let lineIndex = 0;
  let chunkLineCount = MAX_CHUNK_LINE_COUNT;
  while (lineIndex < lines.length) {
    const chunk = lines.slice(lineIndex, lineIndex + chunkLineCount);
    const rows = parseChunk(chunk, delimiter);
    // A stray quote is text: its line is split without regard to quotes.
    if (rows.length === 0) rows.push(chunk[0]!.split(delimiter));

    const hasOneLinePerRow = rows.length === chunk.length;
    for (const cells of rows) {
      appendRow(table, cells, lineIndex + 1);
      lineIndex += hasOneLinePerRow ? 1 : countLines(cells);
    }
    // Short chunks after a stray quote keep the time linear when every line has one.
    chunkLineCount = Math.min(MAX_CHUNK_LINE_COUNT, MIN_CHUNK_LINE_COUNT + 4 * rows.length);
    yield lineIndex / lines.length;
  }
  return table;
}

/** A spreadsheet that opens a CSV file with the wrong delimiter saves each line whole in the first column. */
export function* unwrapSingleColumn(table: StatementTable): ChunkedTask<StatementTable> {
  const sampleRows = table.rows.slice(0, WRAPPED_SAMPLE_ROW_COUNT);
  const wrappedRowCount = sampleRows.filter((cells) => cells.slice(1).join('') === '').length;
  if (wrappedRowCount * 2 < sampleRows.length || sampleRows.some(isTransactionLike)) return table;

  const lines = table.rows.map((cells) => cells.filter(Boolean).join(',').replaceAll('\n', ' '));
  const { rows, lineNumbers } = yield* readLines(lines);
  if (!rows.slice(0, WRAPPED_SAMPLE_ROW_COUNT).some(isTransactionLike)) return table;
  return { rows, lineNumbers: lineNumbers.map((lineNumber) => table.lineNumbers[lineNumber - 1]!) };
}

export function* readCsvTable(text: string): ChunkedTask<StatementTable> {
  // On Hermes, papaparse's own newline detection takes minutes on a large quoted file.
  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
  return yield* unwrapSingleColumn(yield* readLines(lines));
}
