import { StatementError } from '../StatementError';

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1251', 'windows-1252'];

/** Needs `installTextDecoder`. jschardet is 1.1 MB, so it loads on first use. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const { chardet } = await import('jschardet');
  // By default it reads 200 kB, and takes UTF-8 whose first accent comes later for windows-1252.
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length || 1 });
  if (encoding === null)
    throw new StatementError('unsupportedFormat', 'The file is neither text nor a workbook');
  // jschardet spells the label "utf-16le" as "utf-16-le".
  return new TextDecoder(encoding.replace('16-', '16')).decode(bytes);
}
