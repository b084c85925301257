import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { readCsvTable } from './readCsvTable';
import { runSynchronously } from '../../runInChunks';

const readTable = (text) => runSynchronously(readCsvTable(text));

describe('readCsvTable', () => {
  it('prefers the semicolon to the decimal comma', () => {
    expect(readTable('sep=;\n14.03.2025;Ammer, Ulm;-6,80').rows[1]).toEqual([
      '14.03.2025',
      'Ammer, Ulm',
      '-6,80',
    ]);
  });

  it('reads quoted cells after a comma and a space', () => {
    expect(readTable('2025-03-14, "Diner, Salem", -5.00').rows).toEqual([
      ['2025-03-14', 'Diner, Salem', '-5.00'],
    ]);
  });

  it('numbers rows by the line on which they start', () => {
    expect(readTable('2025-03-14,"A\r\nB",-1\r\n\r\n2025-03-15,C,-2\r2025-03-16,D,-3').lineNumbers).toEqual([
      1, 4, 5,
    ]);
  });

  it('keeps the rows that follow an unclosed quote', () => {
    const { rows } = readTable('2025-03-14,"Best" Cafe,-1\n2025-03-15,Shop,-2\n2025-03-16,"Diner",-3');
    expect(rows.map((cells) => cells[1])).toEqual(['"Best" Cafe', 'Shop', 'Diner']);
  });

  it('keeps multi-line cells whole across chunks', () => {
    const { rows } = readTable('2025-03-14,"A\nB\nC",-1\n'.repeat(3000));
    expect(rows).toEqual(Array(3000).fill(['2025-03-14', 'A\nB\nC', '-1']));
  });

  it('reads lines that a spreadsheet has quoted whole', () => {
    expect(readTable('"Date,Text,Amount"\n"2025-03-14,Diner,""-5,00"""').rows[1]).toEqual([
      '2025-03-14',
      'Diner',
      '-5,00',
    ]);
  });

  it('recovers any text under any delimiter', () => {
    const texts = fc.array(fc.string({ unit: fc.constantFrom(...'ab ,;|\t"\n') }), { minLength: 1 });
    fc.assert(
      fc.property(texts, fc.constantFrom(',', ';', '\t', '|'), (descriptions, delimiter) => {
        const rows = descriptions.map((description) => ['2025-03-14', description, '-1.50']);
        expect(readTable(Papa.unparse(rows, { delimiter })).rows).toEqual(rows);
      }),
    );
  });
});
