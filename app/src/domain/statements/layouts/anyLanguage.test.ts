import { describe, expect, it } from 'vitest';

import { parseCsv, summarizeCsv } from '../../../../../test/statements/parseTestStatement';

describe('signs', () => {
  it('takes the sign of unsigned amounts from the balance', () => {
    const csv = `
      Date,Description,Amount,Balance
      2025-03-14,Deli,12.50,87.50
      2025-03-15,Elm Ltd,200.00,287.50
      2025-03-16,Bus,2.50,285.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -12.50 Deli',
      '2025-03-15 200.00 Elm Ltd',
      '2025-03-16 -2.50 Bus',
    ]);
  });

  it('lists an unsigned amount that the balance does not explain as unparseable', () => {
    const csv = `
      Date,Description,Amount,Balance
      2025-03-17,Bus,2.50,280.00
      2025-03-16,Elm Ltd,200.00,282.50
      2025-03-15,Deli,7.00,82.50
      2025-03-14,Salary,100.00,100.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-17 -2.50 Bus',
      '2025-03-16 200.00 Elm Ltd',
      '2025-03-14 100.00 Salary',
      'invalidAmount: 82.50',
    ]);
  });

  it('reads direction and cash from type labels of several words', () => {
    const csv = `
      Date,Transaction Type,Description,Amount
      2025-03-14,Debit Card Purchase,Deli,12.00
      2025-03-15,POS Purchase Refund,Deli,2.00
      2025-03-16,ATM Withdrawal,Main St,40.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -12.00 Deli',
      '2025-03-15 2.00 Deli',
      '2025-03-16 -40.00 Main St [cash]',
    ]);
  });

  it('does not count a card payment as evidence of negative spending', () => {
    const csv = `
      Date,Description,Amount
      2025-03-14,Zorblat,12.00
      2025-03-15,Quux,8.00
      2025-03-16,Payment,-100.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -12.00 Zorblat',
      '2025-03-15 -8.00 Quux',
      '2025-03-16 100.00 Payment',
    ]);
  });

  it('keeps signs that are written on both debits and credits', () => {
    const csv = `
      Date,Description,Amount
      2025-03-14,Rent,+450.00
      2025-03-15,Pizza,+9.00
      2025-03-16,Sam,-8.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 450.00 Rent',
      '2025-03-15 9.00 Pizza',
      '2025-03-16 -8.00 Sam',
    ]);
  });

  it('reads a doubled minus as a credit', () => {
    const csv = `
      2025-03-14,Deli,-4.00
      2025-03-15,Elm Ltd,--90.00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -4.00 Deli', '2025-03-15 90.00 Elm Ltd']);
  });

  it('finds the credit column of an unnamed pair by its descriptions', () => {
    const csv = `
      2025-03-14,Deli,,12.40
      2025-03-15,Payment received,-200.00,`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -12.40 Deli', '2025-03-15 200.00 Payment received']);
  });
});

describe('columns', () => {
  it('reads a debit column that is named like a cheque number', () => {
    const csv = `
      Fecha;Detalle;Cheque o Cargo;Abono
      14/03/2025;Almacén;12.990;0
      17/03/2025;Soto;0;1.250.000`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -12990.00 Almacén', '2025-03-17 1250000.00 Soto']);
  });

  it('pairs a credit column with a neighbour of whole amounts', () => {
    const csv = `
      Date,Payee,Payment,Deposit
      2025-03-14,Deli,3,
      2025-03-15,Elm,,20`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -3.00 Deli', '2025-03-15 20.00 Elm']);
  });

  it('prefers, of two amounts with one name, the one in a single currency', () => {
    const csv = `
      Date,Description,Amount,Currency,Amount,Currency
      2025-03-14,Deli,-3.10,EUR,-3.10,EUR
      2025-03-15,Tube,-10.00,GBP,-11.90,EUR`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -3.10 EUR Deli',
      '2025-03-15 -11.90 EUR Tube (-10.00 GBP)',
    ]);
  });

  it('adds a fee that follows the currency of the amount', () => {
    const csv = `
      Date,Description,Amount,Currency,Fee
      2025-03-14,Sam,-100.00,EUR,1.00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -101.00 EUR Sam']);
  });

  it("takes the payee from the name of the counterparty's account", () => {
    const csv = `
      Date,Counterparty account name,Description,Amount
      2025-03-14,Elm Ltd,Invoice 12,-3.10`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -3.10 Elm Ltd']);
  });

  it("does not take an account line's balance for a credit column", () => {
    const csv = `
      Compte;Chèques;****1234;31/03/2025;1 234,56
      14/03/2025;CB;Boulangerie;-54,20
      17/03/2025;VIR;Ateliers Merle;1 900,00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -54.20 Boulangerie', '2025-03-17 1900.00 Ateliers Merle']);
  });
});

describe('rows', () => {
  it('rejoins a description that contains an unquoted delimiter', () => {
    const csv = `
      Date,Description,Amount
      2025-03-14,Deli,-1.00
      2025-03-15,Smith, Jones,-20.00
      2025-03-16,Bus,-2.50`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -1.00 Deli',
      '2025-03-15 -20.00 Smith, Jones',
      '2025-03-16 -2.50 Bus',
    ]);
  });

  it('skips a dated total, and keeps a shop of that name', () => {
    const csv = `
      Date,Description,Amount
      2025-03-14,Total,-30.00
      2025-03-15,Deli,-3.00
      2025-03-31,Total,-33.00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -30.00 Total', '2025-03-15 -3.00 Deli']);
  });

  it('keeps a payment that starts like a balance', () => {
    const csv = `
      Дата;Опис;Сума
      13.03.2025;Залишок на 13.03.2025;100,00
      14.03.2025;Залишок на депозит;-12,50`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -12.50 Залишок на депозит']);
  });

  it('skips a row with a decline reason', () => {
    const csv = `
      created,amount,description,decline_reason
      2025-03-14,-3.10,Deli,
      2025-03-15,-300.00,Phones,INSUFFICIENT_FUNDS`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -3.10 Deli']);
  });

  it('reads a date that is labelled as pending', () => {
    const csv = `
      Date,Description,Amount
      PENDING - 03/17/2025,Deli,-5.25
      2025-03-14,Bus,-2.00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-17 -5.25 Deli [pending]', '2025-03-14 -2.00 Bus']);
  });

  it('ignores text direction marks and a twice-encoded pound sign', () => {
    const csv = `
      Date,Description,Amount
      \u200e14/03/2025,Deli,\u202a-Â£3.10\u202c`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -3.10 GBP Deli']);
  });
});

describe('dates', () => {
  it.each(['03/17/2025 as of 03/15/2025', '20250317120000.000[-5:EST]', '2025-03-17-10.11.12.123456'])(
    'reads %s',
    (date) => {
      expect(summarizeCsv(`Date,Description,Amount\n${date},Deli,-1.00`)).toEqual(['2025-03-17 -1.00 Deli']);
    },
  );

  it.each(['14/03', '14.03.', '14.03', 'Mar 14'])('refuses dates without a year, such as %s', (date) => {
    expect(() => parseCsv(`Date;Description;Amount\n${date};Deli;-1.00`)).toThrow(
      expect.objectContaining({ code: 'datesWithoutYear' }),
    );
  });
});

describe('cash withdrawals', () => {
  const isCash = (description, amount) =>
    parseCsv(`Date;Description;Amount\n2025-03-14;${description};${amount}`).rows[0].isCashWithdrawal;

  it.each([
    'Retiro sin tarjeta',
    'Auszahlung girocard',
    'DAB Lyon',
    'SAQUE24H',
    'PREL. CONTANTE',
    'Выдача денежных средств',
    'Geldautomat Entgelt 4,95 EUR',
  ])('counts %s as cash', (description) => {
    expect(isCash(description, '-104.95')).toBe(true);
  });

  it.each(['Point retrait colis', 'Geldautomat Entgelt 4,95 EUR'])(
    'counts %s of 4.95 as spending',
    (description) => {
      expect(isCash(description, '-4.95')).toBe(false);
    },
  );
});
