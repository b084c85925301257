import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { createCsvExport } from './createCsvExport';
import { buildTransaction } from '../../../../test/support/buildTransaction';

const labels = {
  getHeader: (column) => column,
  getCategoryName: String,
  getAccountName: String,
  getSourceName: String,
  getExcludeReasonName: String,
};
const exportCsv = (fields) => createCsvExport([buildTransaction(fields)], 'EUR', labels);
const exportRow = (fields) => Papa.parse(exportCsv(fields), { header: true }).data[0];

test('writes spending as a plain negative number', () => {
  expect(exportRow({ amount: -1250 })).toMatchObject({ amount: '-12.50', baseAmount: '-12.50' });
});

test('leaves the converted amount empty while the rate is pending', () => {
  expect(exportRow({ amount: -1250, currency: 'JPY' })).toMatchObject({ amount: '-1250', baseAmount: '' });
});

test.each(['=1+1', '+49 Shop', '-2+3', '@SUM(A1)', '  =1+1', '\t=1', '=1\n+1'])(
  'keeps the merchant %j as text',
  (merchant) => {
    expect(exportRow({ merchant }).merchant).toBe(`'${merchant}`);
  },
);

test('quotes text with a semicolon', () => {
  expect(exportCsv({ note: 'a;=1+1' })).toContain('"a;=1+1"');
});
