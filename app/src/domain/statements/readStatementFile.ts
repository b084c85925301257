import { type ChunkOptions, runInChunks, scaleProgress } from '../runInChunks';
import { MAX_FILE_BYTES } from './limits';
import { decodeText } from './reading/decodeText';
import { readCsvTable } from './reading/readCsvTable';
import { StatementError } from './StatementError';
import type { StatementTable } from './types';

const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of XLS files and of encrypted XLSX files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** jschardet reports this byte order mark as "utf-16", which TextDecoder reads as little-endian. */
const UTF_16_BE_SIGNATURE = [0xfe, 0xff];
/** Some banks give a web page the extension .xls. */
const MARKUP_PATTERN = /^\s*(?:<(?:[!?]|html|head|meta|style|body|div|table|ofx)|OFXHEADER|MIME-Version)/i;
const DECODED_PROGRESS = 0.8;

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
  const text = await decodeText(bytes, {
    ...options,
    onProgress: (progress) => options.onProgress?.(progress * DECODED_PROGRESS),
  });
  if (MARKUP_PATTERN.test(text)) {
    throw new StatementError('unsupportedFormat', 'The file is an HTML, XML or OFX document');
  }
  return runInChunks(scaleProgress(readCsvTable(text), DECODED_PROGRESS, 1), options);
}

/** Reads a CSV file or a workbook into cells. The content decides the format. Rejects with StatementError. */
export async function readStatementFile(
  bytes: Uint8Array,
  options: ChunkOptions = {},
): Promise<StatementTable> {
  assertFileSize(bytes.length);
  if (hasSignature(bytes, PDF_SIGNATURE)) throw new StatementError('pdfFile', 'The file is a PDF document');
  if (hasSignature(bytes, UTF_16_BE_SIGNATURE)) {
    throw new StatementError('unsupportedFormat', 'The file is UTF-16BE text; save it as UTF-8');
  }
  const table = await readTable(bytes, options);
  if (table.rows.length === 0) throw new StatementError('emptyFile', 'The file is empty');
  return table;
}
