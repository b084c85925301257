import { describe, expect, it } from 'vitest';

import { parseCsv } from '../../../../test/statements/parseTestStatement';

const HEADER = 'Date,Description,Amount';
const detectFromRows = (...rows) => parseCsv([HEADER, ...rows].join('\n')).layout;
const detectFromDates = (...dates) => detectFromRows(...dates.map((date) => `${date},Shop,-1.00`));

describe('date order', () => {
  it('reports one date read both ways when every date fits both orders', () => {
    expect(detectFromDates('05/05/2025', '03/04/2025').dateAmbiguity).toEqual({
      text: '03/04/2025',
      dayFirstDate: '2025-04-03',
      monthFirstDate: '2025-03-04',
    });
  });

  it('lets one date late in a long file decide', () => {
    const layout = detectFromDates(...Array(5000).fill('03/04/2025'), '03/14/2025', '03/04/2025');
    expect(layout).toMatchObject({ dateAmbiguity: null, mapping: { dateOrder: 'MDY' } });
  });

  it('lets the second date column decide', () => {
    const { layout } = parseCsv('Date,Value date,Text,Amount\n12.03.2025,13.03.2025,Shop,-1.00');
    expect(layout.dateAmbiguity).toBeNull();
  });

  it('asks nothing about dates with a month name', () => {
    expect(detectFromDates('03 Apr 2025').dateAmbiguity).toBeNull();
  });

  it('reads a two-digit year first when the other orders spread the dates over years', () => {
    expect(detectFromDates('25-03-14', '25-03-18', '25-03-27').mapping.dateOrder).toBe('YMD');
  });
});

describe('currency', () => {
  it('is null when the file names none', () => {
    expect(detectFromDates('2025-03-14').mapping.currency).toBeNull();
  });

  it("reads a dollar sign as the account's dollar", () => {
    expect(parseCsv(`${HEADER}\n2025-03-14,Shop,-$5.00`, 'CAD').rows[0].currency).toBe('CAD');
  });

  it('ignores a title word that is also a currency code', () => {
    expect(parseCsv(`ALL transactions\n${HEADER}\n2025-03-14,Shop,-5.00`).layout.mapping.currency).toBeNull();
  });

  it('is found in a footer', () => {
    expect(detectFromRows('2025-03-14,Shop,-5.00', 'Total,,-5.00 GBP').mapping.currency).toBe('GBP');
  });
});

describe('sign', () => {
  it('keeps a file of income positive', () => {
    const layout = detectFromRows(
      '2025-03-14,Interest earned,1.20',
      '2025-03-15,Transfer from J Smith,50.00',
    );
    expect(layout.mapping.isSpendingPositive).toBe(false);
  });

  it('keeps a file of spending negative, whatever its words', () => {
    const layout = detectFromRows('2025-03-14,Mobile top up,-10.00', '2025-03-15,Return ticket,-5.00');
    expect(layout.mapping.isSpendingPositive).toBe(false);
  });

  it('keeps unexplained positive amounts under the header of a bank account', () => {
    const { layout } = parseCsv('Date,Counterparty,Amount\n2025-03-14,Zorblax,10.00\n2025-03-15,Quux,20.00');
    expect(layout.mapping.isSpendingPositive).toBe(false);
  });

  it('does not take descriptions for debit/credit marks', () => {
    const layout = detectFromRows('2025-03-14,Purchase,10.00', '2025-03-15,Refund,20.00');
    expect(layout.mapping.descriptionColumns).toEqual([1]);
  });

  it('keeps positive amounts by which the balance rises', () => {
    const { layout } = parseCsv(
      `${HEADER},Balance\n2025-03-14,Zorblax,10.00,110.00\n2025-03-15,Quux,20.00,130.00`,
    );
    expect(layout.mapping.isSpendingPositive).toBe(false);
  });

  it('flips positive amounts by which the balance falls', () => {
    const { layout } = parseCsv(
      `${HEADER},Balance\n2025-03-14,Zorblax,10.00,90.00\n2025-03-15,Quux,20.00,70.00`,
    );
    expect(layout.mapping.isSpendingPositive).toBe(true);
  });

  it('keeps the signs when a purchase is negative among mostly positive rows', () => {
    const layout = detectFromRows(
      '2025-03-14,Client A,100',
      '2025-03-15,Client B,200',
      '2025-03-16,Client C,50',
      '2025-03-17,Shop,-5',
    );
    expect(layout.mapping.isSpendingPositive).toBe(false);
  });
});

describe('header', () => {
  it('has the same signature under other titles, delimiters and letter case', () => {
    const { layout } = parseCsv('My account\nDATE;DESCRIPTION;AMOUNT;\n2025-03-14;Shop;-1,00;');
    expect(layout.headerSignature).toBe(detectFromDates('2025-03-14').headerSignature);
  });

  it('has no signature in a file without one', () => {
    expect(parseCsv('2025-03-14,Shop,-1.00').layout.headerSignature).toBeNull();
  });

  it('is refused without any transaction under it', () => {
    expect(() => parseCsv(HEADER)).toThrow(expect.objectContaining({ code: 'noTransactions' }));
  });
});
