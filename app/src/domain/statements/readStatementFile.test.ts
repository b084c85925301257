import { TextEncoder } from '@kayahr/text-encoding';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { CFB, utils, write } from 'xlsx';

import { installTextDecoder } from './installTextDecoder';
import { MAX_EXPANDED_WORKBOOK_BYTES, MAX_FILE_BYTES, MAX_ROW_COUNT } from './limits';
import { readStatementFile } from './readStatementFile';
import { formatRow, parseTable } from '../../../../test/statements/parseTestStatement';

const HEADER = ['Date', 'Description', 'Amount'];
const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';
/** The serial of 2025-03-14. */
const SERIAL = 45730;

const encode = (text, encoding = 'utf-8') => new TextEncoder(encoding).encode(text);
const toDateCell = (serial) => ({ t: 'n', v: serial, z: 'dd/mm/yyyy' });

function createWorkbook(worksheets, { bookType = 'xlsx', properties } = {}) {
  const workbook = utils.book_new();
  for (const rows of worksheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  if (properties) workbook.Workbook = properties;
  return new Uint8Array(write(workbook, { type: 'array', bookType, compression: true }));
}

function replaceWorksheet(xml) {
  return zipSync({ ...unzipSync(createWorkbook([[HEADER]])), [WORKSHEET_PATH]: xml }, { level: 1 });
}

async function readRows(bytes) {
  return parseTable(await readStatementFile(bytes)).rows.map(formatRow);
}

const expectError = (bytes, code) => expect(readStatementFile(bytes)).rejects.toMatchObject({ code });

beforeAll(installTextDecoder);

describe('text encodings', () => {
  const CYRILLIC_CSV = 'Дата;Опис операції;Сума\n14.03.2025;Крамниця Їжачок;-248,70';

  it.each([
    ['utf-8', ''],
    ['utf-8', '\ufeff'],
    ['utf-16le', '\ufeff'],
    ['windows-1251', ''],
  ])('reads %s after the mark %j', async (encoding, byteOrderMark) => {
    expect(await readRows(encode(byteOrderMark + CYRILLIC_CSV, encoding))).toEqual([
      '2025-03-14 -248.70 Крамниця Їжачок',
    ]);
  });

  it('reads UTF-16 without a byte order mark', async () => {
    const bytes = encode(`${HEADER}\n2025-03-14,Café,-2.00`, 'utf-16le');
    expect(await readRows(bytes)).toEqual(['2025-03-14 -2.00 Café']);
  });

  it('reads characters that straddle the chunks of a large file', async () => {
    const csv = `${HEADER}\n${'2025-03-14,Крамниця,-1.00\n'.repeat(5000)}`;
    expect(new Set(await readRows(encode(csv)))).toEqual(new Set(['2025-03-14 -1.00 Крамниця']));
  });

  it('reads the euro sign of windows-1252', async () => {
    const bytes = encode('Datum;Empfänger;Betrag\n14.03.2025;Bäckerei;-6,80 €', 'windows-1252');
    expect(await readRows(bytes)).toEqual(['2025-03-14 -6.80 EUR Bäckerei']);
  });

  it.each(['utf-8', 'windows-1252'])(
    'reads %s whose first non-ASCII character comes late',
    async (encoding) => {
      const csv = `${HEADER}\n${'2025-03-14,Corner Shop,-1.00\n'.repeat(40_000)}2025-03-15,Café Müller,-2.00`;
      expect((await readRows(encode(csv, encoding))).at(-1)).toBe('2025-03-15 -2.00 Café Müller');
    },
  );
});

describe('workbooks', () => {
  it('keeps the day of a serial date that is late in the evening', async () => {
    const bytes = createWorkbook([[HEADER, [toDateCell(SERIAL + 0.999), 'Diner', -5]]]);
    expect(await readRows(bytes)).toEqual(['2025-03-14 -5.00 Diner']);
  });

  it('reads serial dates that have no date format', async () => {
    expect(await readRows(createWorkbook([[HEADER, [SERIAL, 'Diner', -5]]]))).toEqual([
      '2025-03-14 -5.00 Diner',
    ]);
  });

  it('reads the 1904 date system', async () => {
    const bytes = createWorkbook([[HEADER, [toDateCell(SERIAL - 1462), 'Diner', -5]]], {
      properties: { WBProps: { date1904: true } },
    });
    expect(await readRows(bytes)).toEqual(['2025-03-14 -5.00 Diner']);
  });

  it('reads numbers among text with decimal commas', async () => {
    const rows = [
      HEADER,
      ['14.03.2025', 'A', '-1.234,50'],
      ['14.03.2025', 'B', '-7,25'],
      ['14.03.2025', 'C', -1.234],
    ];
    expect(await readRows(createWorkbook([rows]))).toEqual([
      '2025-03-14 -1234.50 A',
      '2025-03-14 -7.25 B',
      '2025-03-14 -1.23 C',
    ]);
  });

  it('takes the currency from a number format', async () => {
    const bytes = createWorkbook([
      [HEADER, [toDateCell(SERIAL), 'Diner', { t: 'n', v: -5, z: '#,##0.00 [$€-407]' }]],
    ]);
    expect(await readRows(bytes)).toEqual(['2025-03-14 -5.00 EUR Diner']);
  });

  it('reads every worksheet that holds transactions, and no other', async () => {
    const bytes = createWorkbook([
      [['Created', '2025-04-30', 2]],
      [HEADER, ['2025-03-14', 'Diner', -5]],
      [HEADER, ['2025-04-14', 'Cinema', -9]],
    ]);
    expect(await readRows(bytes)).toEqual(['2025-03-14 -5.00 Diner', '2025-04-14 -9.00 Cinema']);
  });

  it('reads CSV lines that were saved whole in the first column', async () => {
    const bytes = createWorkbook([[['Date,Description,Amount'], ['2025-03-14,"Diner, Salem",-5.00']]]);
    expect(await readRows(bytes)).toEqual(['2025-03-14 -5.00 Diner, Salem']);
  });

  it('reads an XLS workbook', async () => {
    const bytes = createWorkbook([[HEADER, [toDateCell(SERIAL), 'Diner', -5]]], { bookType: 'xls' });
    expect(await readRows(bytes)).toEqual(['2025-03-14 -5.00 Diner']);
  });
});

describe('files that cannot be imported', () => {
  it('refuses a file without bytes', () => expectError(new Uint8Array(), 'emptyFile'));

  it('refuses a file of blank lines', () => expectError(encode(' \r\n;;\r\n;;\r\n'), 'emptyFile'));

  it('refuses a PDF document', () => expectError(encode('%PDF-1.7\n1 0 obj'), 'pdfFile'));

  it('refuses a web page', () => expectError(encode('<html><table><tr><td>1</table>'), 'unsupportedFormat'));

  it('refuses UTF-16BE text', () => expectError(encode(`\ufeff${HEADER}`, 'utf-16be'), 'unsupportedFormat'));

  it('refuses an image', () => expectError(readFileSync('app/assets/logo.png'), 'unsupportedFormat'));

  it('refuses a file over the size limit', () =>
    expectError(new Uint8Array(MAX_FILE_BYTES + 1), 'fileTooLarge'));

  it('refuses a CSV file over the row limit', () =>
    expectError(encode('2025-03-14,A,-1\n'.repeat(MAX_ROW_COUNT + 1000)), 'tooManyRows'));

  it('refuses a workbook over the row limit', () =>
    expectError(
      replaceWorksheet(strToU8('<row><c><v>1</v></c></row>'.repeat(2 * MAX_ROW_COUNT))),
      'tooManyRows',
    ));

  it('refuses a truncated workbook', () =>
    expectError(createWorkbook([[HEADER]]).slice(0, 2000), 'corruptWorkbook'));

  it('refuses an archive that is not a workbook', () =>
    expectError(zipSync({ 'a.txt': strToU8('a') }), 'corruptWorkbook'));

  it('refuses a password-protected workbook', () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptionInfo', [4, 0, 4, 0, 0x40, 0, 0, 0]);
    CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3, 4]);
    return expectError(Uint8Array.from(CFB.write(container, { type: 'buffer' })), 'passwordProtected');
  });

  describe('a workbook that expands past the limit', () => {
    const expandedSize = MAX_EXPANDED_WORKBOOK_BYTES + 1;
    let bytes;
    beforeAll(() => {
      bytes = Buffer.from(replaceWorksheet(new Uint8Array(expandedSize)));
    });

    it('is refused', () => expectError(bytes, 'workbookTooLarge'));

    it('is refused when it declares a small size', () => {
      const sizeField = Buffer.from(Uint32Array.of(expandedSize).buffer);
      const forgedBytes = Buffer.from(bytes);
      for (const offset of [bytes.indexOf(sizeField), bytes.lastIndexOf(sizeField)])
        forgedBytes.writeUInt32LE(100, offset);
      return expectError(forgedBytes, 'workbookTooLarge');
    });
  });
});
