import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { parseRateFile } from './parseRateFile';

const ECB_CSV = 'Date,USD,RUB,\r\n2024-03-15,1.25,N/A,\r\n2024-03-14,1.5,100,\r\n';
const ECB_DAYS = [
  { source: 'ecb', date: '2024-03-15', rates: { EUR: 1, USD: 1.25 } },
  { source: 'ecb', date: '2024-03-14', rates: { EUR: 1, USD: 1.5, RUB: 100 } },
];
const parseContent = (content) => parseRateFile(Buffer.from(content));

it('reads the ECB history and skips N/A', () => {
  expect(parseContent(ECB_CSV)).toEqual(ECB_DAYS);
});

it('reads a zipped ECB file', () => {
  expect(parseContent(zipSync({ 'rates.csv': strToU8(ECB_CSV) }))).toEqual(ECB_DAYS);
});

it('reads the one-day ECB file', () => {
  expect(parseContent('Date, USD, \n15 March 2024, 1.25, \n')).toEqual([ECB_DAYS[0]]);
});

it('groups NBU records by day', () => {
  const records = [
    { r030: 840, txt: 'Долар США', rate: 40, cc: 'USD', exchangedate: '01.03.2024' },
    { r030: 978, txt: 'Євро', rate: 50, cc: 'EUR', exchangedate: '01.03.2024' },
  ];
  expect(parseContent(JSON.stringify(records))).toEqual([
    { source: 'nbu', date: '2024-03-01', rates: { UAH: 1, USD: 40, EUR: 50 } },
  ]);
});

it.each([
  ['an empty file', '', 'Expected ECB CSV'],
  ['an HTML page', '<html>Maintenance</html>', 'Expected ECB CSV'],
  ['a header alone', 'Date,USD,\n', 'no rates'],
  ['a row truncated inside its last rate', 'Date,USD,\n2024-03-15,1.0', 'Row 2 has 2 columns'],
  ['a zero rate', 'Date,USD,\n2024-03-15,0,', 'USD rate "0"'],
  ['a negative rate', 'Date,USD,\n2024-03-15,-1,', 'USD rate "-1"'],
  ['an impossible date', 'Date,USD,\n2024-02-30,1.1,', '"2024-02-30" is not a date'],
  ['a future date', 'Date,USD,\n2999-01-01,1.1,', '"2999-01-01" is not a date'],
  ['an empty NBU reply', '[]', 'no rates'],
  ['invalid JSON', '[{ Wrong date format }]', 'JSON'],
  ['an NBU record without a rate', '[{"cc":"USD","exchangedate":"01.03.2024"}]', '[0].rate'],
  ['an archive without a CSV file', zipSync({ 'notes.txt': strToU8('text') }), 'one .csv file'],
  ['a truncated archive', zipSync({ 'rates.csv': strToU8(ECB_CSV) }).slice(0, 40), 'invalid zip'],
])('refuses %s', (_, content, message) => {
  expect(() => parseContent(content)).toThrow(message);
});

it('never reads a wrong rate from a truncated file', () => {
  const rateArbitrary = fc.integer({ min: 1, max: 1e9 }).map((integer) => integer / 1e4);
  fc.assert(
    fc.property(rateArbitrary, rateArbitrary, fc.nat(30), (usdRate, jpyRate, removedLength) => {
      const csv = `Date,USD,JPY,\n2024-03-15,${usdRate},${jpyRate},\n`;
      const parseTruncated = () => parseContent(csv.slice(0, csv.length - removedLength));
      if (removedLength > 1) expect(parseTruncated).toThrow();
      else expect(parseTruncated()[0].rates).toEqual({ EUR: 1, USD: usdRate, JPY: jpyRate });
    }),
  );
});
