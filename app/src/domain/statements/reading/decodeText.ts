import { StatementError } from '../StatementError';

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1251', 'windows-1252'];

/** Needs `installTextDecoder`. jschardet is 1.1 MB, so it loads on first use. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const { detect } = await import('jschardet');
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (encoding === null)
    throw new StatementError('unsupportedFormat', 'The file is neither text nor a workbook');
  return new TextDecoder(encoding).decode(bytes);
}
