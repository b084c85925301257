import { expect, test } from 'vitest';

import { changeReceiptCurrency, createReceiptDraft, createReceiptTransaction } from './receiptDraft';
import { CANNED_RECEIPT } from '../../../../test/fakeServer/cannedReplies';
import { createCategorizer } from '../categorization/createCategorizer';
import { SYSTEM_CATEGORIES } from '../ledger/category';

function createDraft(recognitionFields = {}, corrections = []) {
  return createReceiptDraft(
    { ...CANNED_RECEIPT, ...recognitionFields },
    {
      today: '2026-03-19',
      accounts: [
        { id: 'dollars', currency: 'USD' },
        { id: 'euros', currency: 'EUR' },
      ],
      nameCorrections: [],
      categorize: createCategorizer([], corrections, SYSTEM_CATEGORIES),
    },
  );
}

test('prefills an unreadable date with today and marks it', () => {
  expect(createDraft({ date: null })).toMatchObject({ date: '2026-03-19', uncertainFields: ['date'] });
});

test('prefills an unreadable currency with that of the default account and marks it', () => {
  expect(createDraft({ currency: null })).toMatchObject({
    receipt: { currency: 'USD' },
    uncertainFields: ['currency'],
  });
});

test('prefills an unreadable total with the sum of the items and marks it', () => {
  expect(createDraft({ total: null })).toMatchObject({
    receipt: { total: 2146 },
    uncertainFields: ['total'],
  });
});

test('marks only a confidence below 0.7', () => {
  const fieldConfidence = { store: 0.69, date: 0.7, total: 1, currency: 1 };

  expect(createDraft({ fieldConfidence }).uncertainFields).toEqual(['store']);
});

test('chooses an account in the currency of the receipt', () => {
  expect(createDraft().accountId).toBe('euros');
});

test('applies a correction of the store only to items that have the category of the store', () => {
  const { items } = createDraft({}, [{ merchant: 'REWE', toCategoryId: 'travel' }]).receipt;

  expect(items.map(({ categoryId }) => categoryId).slice(2, 4)).toEqual(['travel', 'household']);
});

test('keeps the printed numbers through a currency without decimals', () => {
  const { receipt } = createDraft();
  const receiptInYen = changeReceiptCurrency(receipt, 'JPY', CANNED_RECEIPT);

  expect(changeReceiptCurrency(receiptInYen, 'EUR', CANNED_RECEIPT)).toEqual(receipt);
});

test('keeps an edited amount when the currency changes', () => {
  const receipt = { ...createDraft().receipt, total: 3000 };

  expect(changeReceiptCurrency(receipt, 'KWD', CANNED_RECEIPT).total).toBe(30_000);
});

test('turns a refund receipt into a positive amount', () => {
  expect(createReceiptTransaction('id', createDraft({ total: '-5.00' })).amount).toBe(500);
});
