import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseCsv, summarizeCsv } from '../../../../test/statements/parseTestStatement';

const HEADER = 'Date;Description;Amount';
const FIRST_ROW = '14.03.2025;Shop;-1,00';
const parseLines = (...lines) => parseCsv([HEADER, FIRST_ROW, ...lines].join('\n'));

describe('unparseable rows', () => {
  it.each([
    ['31.02.2025;Diner;-5,00', 'invalidDate', '31.02.2025'],
    [';Diner;-5,00', 'missingDate', ''],
    ['15.03.2025;Diner;five', 'invalidAmount', 'five'],
    ['15.03.2025;Diner;—', 'missingAmount', ''],
    ['15.03.2025;Diner;-5,00x;95,00', 'invalidAmount', '-5,00x'],
  ])('lists %s as %s', (line, reason, offendingCell) => {
    expect(parseLines(line, FIRST_ROW).unparseableRows).toEqual([
      { lineNumber: 3, cells: line.split(';'), reason, offendingCell },
    ]);
  });

  it('lists an amount that an unquoted comma has split', () => {
    expect(summarizeCsv('Date,Description,Amount\n2025-03-14,Rent,-1,250.00')).toEqual([
      'invalidAmount: -1,250.00',
    ]);
  });
});

describe('skipped rows', () => {
  it.each([
    [HEADER, 'title'],
    ['Page 1 of 2', 'title'],
    ['Total;;-1,00', 'balance'],
    ['31.03.2025;Closing balance;99,00', 'balance'],
    [';Salem branch;', 'continuation'],
  ])('lists %s as %s', (line, reason) => {
    expect(parseLines(line).skippedRows.at(-1)).toEqual({ lineNumber: 3, cells: line.split(';'), reason });
  });

  it.each(['TOTAL 1234 PARIS', 'New Balance', 'Balance transfer'])('keeps a payment to %s', (description) => {
    expect(parseLines(`15.03.2025;${description};-5,00`).rows).toHaveLength(2);
  });

  it('adds a continuation line to the description above it', () => {
    expect(parseLines(';Salem branch;').rows[0].description).toBe('Shop · Salem branch');
  });

  it('puts each row of any file in exactly one list', () => {
    const cells = fc.constantFrom(
      '',
      '15.03.2025',
      '99.99.99',
      'Total',
      'Diner',
      '-5,00',
      'Date',
      'Amount',
      '"',
    );
    fc.assert(
      fc.property(fc.array(fc.array(cells, { maxLength: 5 })), (lines) => {
        const { table, rows, unparseableRows, skippedRows } = parseLines(
          ...lines.map((line) => line.join(';')),
        );
        const lineNumbers = [...rows, ...unparseableRows, ...skippedRows].map(({ lineNumber }) => lineNumber);
        expect(lineNumbers.sort((left, right) => left - right)).toEqual(table.lineNumbers);
      }),
      { numRuns: 500 },
    );
  });
});

describe('amounts', () => {
  it('keeps the currency and exponent of each row', () => {
    const csv = `${HEADER};Currency\n14.03.2025;A;-1500;JPY\n14.03.2025;B;-1,250;KWD\n14.03.2025;C;-2,50;EUR`;
    expect(parseCsv(csv).rows.map(({ amount, currency }) => [amount, currency])).toEqual([
      [-1500, 'JPY'],
      [-1250, 'KWD'],
      [-250, 'EUR'],
    ]);
  });

  it('reads a negative amount among positive debits as a reversal', () => {
    const csv = 'Date;Text;Debit;Credit\n14.03.2025;A;5,00;\n14.03.2025;B;7,00;\n15.03.2025;B;-7,00;';
    expect(parseCsv(csv).rows.map(({ amount }) => amount)).toEqual([-500, -700, 700]);
  });

  it('reads scientific notation', () => {
    expect(parseLines('15.03.2025;Diner;-2,55E+01').rows[1].amount).toBe(-2550);
  });

  it('pairs a deposit column with the unknown column beside it', () => {
    const csv = 'Date;Text;Payment;Deposit\n14.03.2025;A;5,00;\n15.03.2025;B;;7,00';
    expect(parseCsv(csv).rows.map(({ amount }) => amount)).toEqual([-500, 700]);
  });

  it('prefers the amount whose name has a currency', () => {
    const csv = 'Date;Text;Amount;Currency;Amount (EUR)\n14.03.2025;Diner;-10,00;USD;-9,20';
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -9.20 EUR Diner (-10.00 USD)']);
  });

  it('survives every combination of separators, signs and symbols', () => {
    const separators = fc.constantFrom(
      ['', '.'],
      [',', '.'],
      ["'", '.'],
      ['', ','],
      ['.', ','],
      [' ', ','],
      ['\u202f', ','],
    );
    const negativeForms = fc.constantFrom('-#', '- #', '#-', '(#)', '−#', '# DR');
    const symbolForms = fc.constantFrom('#', '€#', '# €', '# EUR');
    const amountLists = fc.array(fc.integer({ min: -1e11, max: 1e11 }), { maxLength: 20 });
    fc.assert(
      fc.property(
        amountLists,
        separators,
        negativeForms,
        symbolForms,
        (otherAmounts, [group, decimal], negativeForm, symbolForm) => {
          const amounts = [-1, ...otherAmounts];
          const lines = amounts.map((amount) => {
            const [integerPart, fraction] = (Math.abs(amount) / 100).toFixed(2).split('.');
            const text = symbolForm.replace(
              '#',
              integerPart.replace(/\B(?=(\d{3})+$)/g, group) + decimal + fraction,
            );
            return `14.03.2025;${amount < 0 ? 'Purchase' : 'Salary'};${amount < 0 ? negativeForm.replace('#', text) : text}`;
          });
          expect(parseCsv([HEADER, ...lines].join('\n')).rows.map(({ amount }) => amount)).toEqual(amounts);
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe('cash withdrawals', () => {
  const isCashWithdrawal = (description, amount = '-50,00') =>
    parseLines(`15.03.2025;${description};${amount}`).rows[1].isCashWithdrawal;

  it.each([
    'ATM 762019',
    'Saque com cartão',
    'Reintegro, Cajero 0049, Comisión 0,00',
    'Зняття готівки',
    'Выдача наличных',
    'Retirada de efectivo',
    'Saque Banco24Horas',
    'Bargeldauszahlung',
    'RETRAIT DAB 11/02',
    'Prelievo bancomat',
    'İSTANBUL İSTİKLAL İÇİ ATM',
  ])('marks "%s"', (description) => {
    expect(isCashWithdrawal(description)).toBe(true);
  });

  it.each([
    'ATM fee',
    'Комиссия за снятие наличных',
    'Spa treatment',
    'Pagamento Bancomat',
    'Cash & Carry',
    'Caisse de retraite',
  ])('does not mark "%s"', (description) => {
    expect(isCashWithdrawal(description)).toBe(false);
  });

  it('does not mark a deposit at a cash machine', () => {
    expect(isCashWithdrawal('ATM deposit', '50,00')).toBe(false);
  });
});
