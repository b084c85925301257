import { type ChunkedTask, type ChunkOptions, runInChunks } from '../../runInChunks';
import { StatementError } from '../StatementError';

/** With "ascii" in the list, detection of a plain file ends early. */
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1251', 'windows-1252'];
const CHUNK_BYTE_COUNT = 16_384;

function* decodeChunks(bytes: Uint8Array, encoding: string): ChunkedTask<string> {
  const decoder = new TextDecoder(encoding);
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    parts.push(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), { stream: true }));
    yield offset / bytes.length;
  }
  return parts.join('') + decoder.decode();
}

/** Needs `installTextDecoder`. jschardet is 1.1 MB, so it loads on first use. */
export async function decodeText(bytes: Uint8Array, options: ChunkOptions = {}): Promise<string> {
  const { chardet } = await import('jschardet');
  // By default it reads 200 kB, and takes UTF-8 whose first accent comes later for windows-1252.
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length || 1 });
  if (encoding === null)
    throw new StatementError('unsupportedFormat', 'The file is neither text nor a workbook');
  // jschardet spells the label "utf-16le" as "utf-16-le".
  return runInChunks(decodeChunks(bytes, encoding.replace('16-', '16')), options);
}
