import { recognizedReceiptSchema } from '@tallyroll/common/api/scan';
import { sumAmounts, toDecimalString, toMinorUnits } from '@tallyroll/common/money';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseReceiptText } from '../../../../test/recognition/parseReceiptText';

const NAMES = [
  'Walnut loaf',
  'Green lentils',
  'Lemon soap',
  'Plum jam',
  'Goat yoghurt',
  'Basmati rice',
  'Fennel tea',
];

const itemArbitrary = fc
  .record({
    name: fc.constantFrom(...NAMES),
    count: fc.integer({ min: 1, max: 6 }),
    unitPrice: fc.integer({ min: 20, max: 9000 }),
    discountShare: fc.oneof(fc.constant(0), fc.double({ min: 0.05, max: 0.6, noNaN: true })),
  })
  .map((item) => ({ ...item, discount: Math.round(item.count * item.unitPrice * item.discountShare) }));

const receiptArbitrary = fc.record({
  items: fc.array(itemArbitrary, { minLength: 1, maxLength: 25 }),
  currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
  quantityLayout: fc.constantFrom('above', 'below', 'beside'),
  discountLayout: fc.constantFrom('leadingMinus', 'trailingMinus', 'unsigned', 'contained'),
  taxRate: fc.constantFrom(0, 0.08),
});

const getItemTotal = ({ count, unitPrice, discount }) => count * unitPrice - discount;

function printItem(item, { currency, quantityLayout, discountLayout }) {
  const format = (amount) => toDecimalString(amount, currency);
  const isContained = discountLayout === 'contained';
  const amount = format(isContained ? getItemTotal(item) : item.count * item.unitPrice);
  const quantity = `${item.count} x ${format(item.unitPrice)}`;
  const linesByLayout = {
    above: [quantity, `${item.name} | ${amount}`],
    below: [item.name, `${quantity} | ${amount}`],
    beside: [`${item.name} | ${quantity} | ${amount}`],
  };
  const discountLineByLayout = {
    leadingMinus: `Discount | -${format(item.discount)}`,
    trailingMinus: `Discount | ${format(item.discount)}-`,
    unsigned: `Discount | ${format(item.discount)}`,
    contained: `You saved | ${format(item.discount)}`,
  };
  return [
    ...(item.count > 1 ? linesByLayout[quantityLayout] : [`${item.name} | ${amount}`]),
    ...(item.discount > 0 ? [discountLineByLayout[discountLayout]] : []),
  ];
}

function printReceipt(receipt) {
  const format = (amount) => toDecimalString(amount, receipt.currency);
  const subtotal = sumAmounts(receipt.items.map(getItemTotal));
  const tax = Math.round(subtotal * receipt.taxRate);
  const lines = [
    'Corner Pantry',
    'Receipt 2026-05-12 10:15',
    ...receipt.items.flatMap((item) => printItem(item, receipt)),
    ...(tax > 0 ? [`Subtotal | ${format(subtotal)}`, `Tax | ${format(tax)}`] : []),
    `TOTAL ${receipt.currency} | ${format(subtotal + tax)}`,
    `Card ${receipt.currency} | ${format(subtotal + tax)}`,
  ];
  return { lines, total: subtotal + tax };
}

describe('a generated receipt', () => {
  it('is read back with its total, items and discounts', () => {
    fc.assert(
      fc.property(receiptArbitrary, (generated) => {
        const { lines, total } = printReceipt(generated);
        const receipt = parseReceiptText(lines);
        const toUnits = (amount) => toMinorUnits(amount, generated.currency);
        expect([receipt.currency, toUnits(receipt.total)]).toEqual([generated.currency, total]);
        expect(
          receipt.lineItems.map((item) => [
            item.name,
            Number(item.qty),
            toUnits(item.discount),
            toUnits(item.total),
          ]),
        ).toEqual(generated.items.map((item) => [item.name, item.count, item.discount, getItemTotal(item)]));
      }),
    );
  });

  it('keeps its total when any one row above the total is lost', () => {
    fc.assert(
      fc.property(receiptArbitrary, fc.nat(), (generated, seed) => {
        const { lines, total } = printReceipt(generated);
        const receipt = parseReceiptText(lines.toSpliced(seed % (lines.length - 2), 1));
        expect(toMinorUnits(receipt.total, generated.currency)).toBe(total);
      }),
    );
  });
});

describe('arbitrary text', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom(
      'TOTAL',
      'Discount',
      'VOID',
      'REFUND',
      'Tax',
      'Cash',
      'Change',
      'СУМА',
      'x',
      '@',
      '|',
      '|',
      '%',
      '-',
      'kg',
      '0',
      '0.00',
      ...NAMES,
    ),
    fc.integer({ min: -99999, max: 99999 }).map((amount) => toDecimalString(amount, 'EUR')),
    fc.nat().map(String),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  const linesArbitrary = fc.array(
    fc.array(wordArbitrary, { maxLength: 6 }).map((words) => words.join(' ')),
    { maxLength: 30, size: 'max' },
  );

  it('gives null or a receipt that fits the API schema', () => {
    fc.assert(
      fc.property(linesArbitrary, (lines) => {
        expect(recognizedReceiptSchema.nullable().safeParse(parseReceiptText(lines)).error).toBeUndefined();
      }),
    );
  });
});
