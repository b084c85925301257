import { type ChunkOptions, runInChunks } from '../runInChunks';
import { MAX_FILE_BYTES } from './limits';
import { decodeText } from './reading/decodeText';
import { readCsvTable } from './reading/readCsvTable';
import { StatementError } from './StatementError';
import type { StatementTable } from './types';

const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS files and of encrypted XLSX files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new StatementError(
      'fileTooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
}

async function readTable(bytes: Uint8Array, options: ChunkOptions): Promise<StatementTable> {
  const isZipArchive = hasSignature(bytes, ZIP_SIGNATURE);
  if (isZipArchive || hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    // xlsx is large, so it loads on first use.
    const { readWorkbookTable } = await import('./reading/readWorkbookTable');
    return runInChunks(readWorkbookTable(bytes, isZipArchive), options);
  }
  return runInChunks(readCsvTable(await decodeText(bytes)), options);
}

/** Reads a CSV file or a workbook into cells. The content decides the format. Rejects with StatementError. */
export async function readStatementFile(
  bytes: Uint8Array,
  options: ChunkOptions = {},
): Promise<StatementTable> {
  assertFileSize(bytes.length);
  if (hasSignature(bytes, PDF_SIGNATURE)) throw new StatementError('pdfFile', 'The file is a PDF document');
  const table = await readTable(bytes, options);
  if (table.rows.length === 0) throw new StatementError('emptyFile', 'The file is empty');
  return table;
}
