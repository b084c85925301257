import { LOW_CONFIDENCE_THRESHOLD } from '@tallyroll/common/api/scan';
import { describe, expect, it } from 'vitest';

import { formatItems, parseReceiptText } from '../../../../test/recognition/parseReceiptText';

const ITEMS = ['Oat milk | 2.49', 'Rye bread | 3.85', 'Olive oil | 7.20'];
const isFlagged = (confidence) => confidence < LOW_CONFIDENCE_THRESHOLD;
const listFlaggedItems = (receipt) =>
  receipt.lineItems.filter((item) => isFlagged(item.confidence)).map(({ name }) => name);

describe('text that is no receipt', () => {
  it.each([
    ['no text', []],
    ['a letter', ['Dear Anna,', 'we arrive on 12/05/2026 at 10:30.', 'Thank you for the keys.']],
    ['a price list', ['Margherita | 8.50', 'Funghi | 9.50', 'Diavola | 11.00']],
  ])('returns null for %s', (_, lines) => {
    expect(parseReceiptText(lines)).toBeNull();
  });
});

describe('OCR errors', () => {
  it('repairs the one doubtful digit that makes the items add up', () => {
    const receipt = parseReceiptText([
      'Oat milk | 2.49',
      'Rye bread | 3.?35',
      'Olive oil | 7.20',
      'TOTAL | 13.54',
    ]);
    expect(formatItems(receipt)).toContain('Rye bread: 3.85');
  });

  it('repairs nothing when two digits could be at fault', () => {
    const receipt = parseReceiptText([
      'Oat milk | 2.?39',
      'Rye bread | 3.?35',
      'Olive oil | 7.20',
      'TOTAL | 13.44',
    ]);
    expect(listFlaggedItems(receipt)).toEqual(['Oat milk', 'Rye bread']);
  });

  it('takes the payment over a misread total', () => {
    expect(parseReceiptText([...ITEMS, 'TOTAL | 18.54', 'VISA | 13.54']).total).toBe('13.54');
  });

  it('takes quantity times unit price over a misread amount', () => {
    const receipt = parseReceiptText([...ITEMS, 'Eggs | 2 x 1.50 | 8.00', 'TOTAL | 16.54']);
    expect(formatItems(receipt)).toContain('Eggs: 2 × 1.50 = 3.00');
  });

  it.each([
    ['a colon for the point', '3:85'],
    ['a space for the point', '3 85'],
    ['no point', '385'],
    ['a joined tax code', '3.850'],
    ['a letter for a digit', '3.8S'],
  ])('reads an amount with %s', (_, amount) => {
    const receipt = parseReceiptText([
      'Oat milk | 2.49',
      `Rye bread | ${amount}`,
      'Olive oil | 7.20',
      'TOTAL | 13.54',
    ]);
    expect(formatItems(receipt)).toContain('Rye bread: 3.85');
  });

  it.each(['T0TAL', 'TO TAL', 'TOTAI.', 'CYMA', '~~~'])('finds the total under the label "%s"', (label) => {
    expect(parseReceiptText([...ITEMS, `${label} | 13.54`, 'Cash | 20.00']).total).toBe('13.54');
  });

  it('takes the rounded amount that was paid when its label is unreadable', () => {
    expect(
      parseReceiptText([...ITEMS, 'TOTAL | 13.54', 'Rounding | 0.04', 'XKW | 13.50', 'Cash | 13.50']).total,
    ).toBe('13.50');
  });

  it('does not take a misread unit for the name', () => {
    const receipt = parseReceiptText([
      'Oat milk',
      '2.49 | 2.49 | Ipe | 2.49',
      'Rye bread',
      '3.85 | 3.85 | 1pc | 3.85',
      'TOTAL | 6.34',
    ]);
    expect(formatItems(receipt)).toEqual(['Oat milk: 2.49', 'Rye bread: 3.85']);
  });

  it('reads a discount that lost its minus and has no keyword', () => {
    const receipt = parseReceiptText([
      'Oat milk | 2.49',
      'Zest Week | 0.50',
      'Olive oil | 7.20',
      'TOTAL | 9.19',
    ]);
    expect(formatItems(receipt)).toEqual(['Oat milk: 2.49 − 0.50 = 1.99', 'Olive oil: 7.20']);
  });

  it('gives the gap to the only name without an amount, and flags it', () => {
    const receipt = parseReceiptText([ITEMS[0], 'Green tea', ...ITEMS.slice(1), 'TOTAL | 15.67']);
    expect([formatItems(receipt)[1], listFlaggedItems(receipt)]).toEqual(['Green tea: 2.13', ['Green tea']]);
  });

  it('invents no item to close a gap', () => {
    expect(parseReceiptText([...ITEMS, 'TOTAL | 15.67']).lineItems).toHaveLength(3);
  });

  it('keeps a product whose name holds a keyword', () => {
    const receipt = parseReceiptText([
      'Total Care Toothpaste | 3.00',
      'Cash Box Steel | 9.00',
      'TOTAL | 12.00',
    ]);
    expect(formatItems(receipt)).toEqual(['Total Care Toothpaste: 3.00', 'Cash Box Steel: 9.00']);
  });
});

describe('savings that equal each other', () => {
  it('records the last one too, rather than taking it for their sum', () => {
    const receipt = parseReceiptText([
      'Oat milk | 2.49',
      'You saved 0.50',
      'Rye bread | 3.85',
      'You saved 0.50',
      'TOTAL | 6.34',
    ]);
    expect(formatItems(receipt)).toEqual(['Oat milk: 2.99 − 0.50 = 2.49', 'Rye bread: 4.35 − 0.50 = 3.85']);
  });
});

describe('confidence', () => {
  it('flags no amount of a receipt that adds up', () => {
    const receipt = parseReceiptText([...ITEMS, 'TOTAL | 1?3.54']);
    expect([isFlagged(receipt.fieldConfidence.total), listFlaggedItems(receipt)]).toEqual([false, []]);
  });

  it('flags a doubtful total that nothing confirms', () => {
    expect(isFlagged(parseReceiptText([...ITEMS, 'TOTAL | ?21.17']).fieldConfidence.total)).toBe(true);
  });

  it('flags the sum of the items when the photo ends above the total', () => {
    const receipt = parseReceiptText(['Receipt 12/05/2026', ...ITEMS.toReversed()]);
    expect([receipt.total, isFlagged(receipt.fieldConfidence.total)]).toEqual(['13.54', true]);
  });

  it('flags an item whose name is doubtful', () => {
    expect(
      listFlaggedItems(parseReceiptText(['?O?a?t ?m?i?l?k | 2.49', ...ITEMS.slice(1), 'TOTAL | 13.54'])),
    ).toEqual(['Oat milk']);
  });
});

describe('date', () => {
  const parseDate = (...lines) => parseReceiptText([...lines, ...ITEMS, 'TOTAL | 13.54']);

  it.each([
    ['Salem, OR 97301', '03/04/2026', '2026-03-04'],
    ['VAT No GB 123 4567 89', '03/04/2026', '2026-04-03'],
    ['Salem, OR 97301', '23/04/2026', '2026-04-23'],
    ['', '2026-04-03T10:15:00', '2026-04-03'],
    ['', "Apr03'26 10:15AM", '2026-04-03'],
    ['', '3 de abril de 2026', '2026-04-03'],
    ['', '3 квітня 2026', '2026-04-03'],
    ['Steuernummer 12/345', '03.04.2610:15', '2026-04-03'],
    ['Steuernummer 12/345', 'O3.O4.2026', '2026-04-03'],
  ])('under "%s" reads %s as %s', (header, text, expected) => {
    expect(parseDate(header, text).date).toBe(expected);
  });

  it('prefers the purchase date to an expiry date', () => {
    expect(parseDate('Valid until 30/05/2026', 'Date 14/05/2026').date).toBe('2026-05-14');
  });

  it('flags an order that the country leaves open', () => {
    expect(isFlagged(parseDate('Toronto ON M5V 2T6', '03/04/2026').fieldConfidence.date)).toBe(true);
  });

  it.each([
    ['missing', 'Date: ##/##/##'],
    ['impossible', 'Date: 31.02.2026'],
    ['in the future', 'Date: 24.12.2031'],
  ])('is null with confidence 0 when %s', (_, line) => {
    expect(parseDate(line)).toMatchObject({ date: null, fieldConfidence: { date: 0 } });
  });
});

describe('currency', () => {
  it.each([
    ['TOTAL | £13.54', 'GBP'],
    ['TOTAL SGD | 13.54', 'SGD'],
    ['TOTAL | 13.54 ₾', 'GEL'],
    ['TOTAL incl. HST | $13.54', 'CAD'],
    ['SUMME | 13,54', 'EUR'],
    ['ДО СПЛАТИ | 13,54', 'UAH'],
  ])('of "%s" is %s', (line, expected) => {
    expect(parseReceiptText([...ITEMS, line]).currency).toBe(expected);
  });

  it('is flagged when only a shared symbol and language show it', () => {
    const receipt = parseReceiptText([...ITEMS, 'TOTAL A PAGAR | $13.54', 'EFECTIVO | $13.54', 'Gracias']);
    expect(isFlagged(receipt.fieldConfidence.currency)).toBe(true);
  });
});

describe('store', () => {
  const parseStore = (header, footer = []) =>
    parseReceiptText([...header, ...ITEMS, 'SUMME | 13.54', ...footer]);

  it.each([
    [
      'the brand below a slogan',
      ['Wir lieben frische Ideen!', 'KORNHAUS Filiale 12', 'Lindenweg 4'],
      'Kornhaus',
    ],
    ['a misread brand', ['K0RNHAUS', 'Lindenweg 4'], 'Kornhaus'],
    ['the brand of a web address', ['Lindenweg 4', '12345 Neustadt', 'www.kornhaus.de'], 'Kornhaus'],
    ['the brand of a survey address', ['Lindenweg 4', '12345 Neustadt', 'tellkornhaus.com'], 'Kornhaus'],
    ['a short brand misread in a web address', ['Lindenweg 4', '12345 Neustadt', 'www.boeko.de'], 'Beeko'],
    ['the name below the document type', ['RECHNUNG', 'Blumen Vogel', 'Lindenweg 4'], 'Blumen Vogel'],
    ['the name after a greeting', ['Willkommen bei Blumen Vogel', 'Lindenweg 4'], 'Blumen Vogel'],
    ['a name in spaced letters', ['*** V O G E L ***', 'Lindenweg 4'], 'VOGEL'],
  ])('is %s', (_, header, expected) => {
    expect(parseStore(header).store).toBe(expected);
  });

  it('is the company in the footer when the header has no name', () => {
    expect(parseStore(['Lindenweg 4', '12345 Neustadt'], ['Vogel Handel GmbH']).store).toBe(
      'Vogel Handel GmbH',
    );
  });

  it('is null when only an address is printed', () => {
    expect(parseStore(['Lindenweg 4', '12345 Neustadt'])).toMatchObject({
      store: null,
      fieldConfidence: { store: 0 },
    });
  });
});

describe('categories', () => {
  const receipt = parseReceiptText([
    'Kornhaus',
    'Lindenweg 4',
    'Zahnpasta | 1,95',
    'XQ 4711 | 2,00',
    'SUMME | 3,95',
  ]);

  it("takes the store's category from its brand", () => {
    expect(receipt.category).toBe('groceries');
  });

  it("takes an item's category from its name, or else from the store", () => {
    expect(receipt.lineItems.map(({ category }) => category)).toEqual(['personalCare', 'groceries']);
  });
});
