import { Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';

import type { ChunkedTask } from '../../runInChunks';
import { MAX_EXPANDED_WORKBOOK_BYTES } from '../limits';
import { StatementError } from '../StatementError';
import { assertRowCount } from './appendRow';

/** Deflate expands at most about 1,000 times, which bounds the output of one step. */
const INPUT_STEP_BYTES = 8192;
const WORKSHEET_PATH_PATTERN = /worksheets\/[^/]+\.xml$/;
const FILLED_ROW_END = Array.from('</v></c></row', (character) => character.charCodeAt(0));

function assertExpandedSize(byteCount: number): void {
  if (byteCount > MAX_EXPANDED_WORKBOOK_BYTES) {
    throw new StatementError(
      'workbookTooLarge',
      `The workbook expands past ${MAX_EXPANDED_WORKBOOK_BYTES} bytes`,
    );
  }
}

function getDeclaredSize(archive: Uint8Array): number {
  let byteCount = 0;
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** A lower bound of the rows in worksheet XML, so that too many are refused before the slow parse. */
function countFilledRows(xml: Uint8Array): number {
  const lastOffset = FILLED_ROW_END.length - 1;
  const lastByte = FILLED_ROW_END[lastOffset]!;
  let rowCount = 0;
  for (let index = xml.indexOf(lastByte); index >= 0; index = xml.indexOf(lastByte, index + 1)) {
    if (FILLED_ROW_END.every((byte, offset) => xml[index - lastOffset + offset] === byte)) rowCount++;
  }
  return rowCount;
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns `archive` with every entry uncompressed. xlsx inflates in one blocking call with no size limit,
 * and declared sizes can be false, so the entries are inflated and measured here.
 */
export function* expandArchive(archive: Uint8Array): ChunkedTask<Uint8Array> {
  assertExpandedSize(getDeclaredSize(archive));

  const entries = new Map<string, Uint8Array>();
  let byteCount = 0;
  let rowCount = 0;
  const input = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      assertExpandedSize((byteCount += chunk.length));
      if (WORKSHEET_PATH_PATTERN.test(entry.name)) assertRowCount((rowCount += countFilledRows(chunk)));
      chunks.push(chunk);
      if (isFinal && !entry.name.endsWith('/')) entries.set(entry.name, concatenateBytes(chunks.splice(0)));
    };
    entry.start();
  });
  input.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += INPUT_STEP_BYTES) {
    const end = offset + INPUT_STEP_BYTES;
    input.push(archive.subarray(offset, end), end >= archive.length);
    yield offset / archive.length;
  }
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
