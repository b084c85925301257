import type { RecognizedItem, RecognizedReceipt } from '@tallyroll/common/api/scan';

function createItem(name: string, total: string, fields: Partial<RecognizedItem> = {}): RecognizedItem {
  return {
    name,
    qty: '1',
    unitPrice: total,
    discount: '0.00',
    total,
    category: 'groceries',
    confidence: 0.98,
    ...fields,
  };
}

export const CANNED_RECEIPT: RecognizedReceipt = {
  store: 'REWE',
  date: '2026-03-18',
  total: '21.46',
  currency: 'EUR',
  category: 'groceries',
  receiptDiscount: '0.00',
  addedTax: '0.00',
  otherCharges: '0.00',
  fieldConfidence: { store: 0.98, date: 0.97, total: 0.99, currency: 0.99 },
  lineItems: [
    createItem('Caffè crema 1 kg', '9.99', { unitPrice: '11.99', discount: '2.00' }),
    createItem('Bananen', '1.46', { qty: '0.734', unitPrice: '1.99' }),
    createItem('Joghurt natur', '2.96', { qty: '4', unitPrice: '0.79', discount: '0.20' }),
    createItem('Spülmittel', '1.85', { category: 'household' }),
    createItem('Zahnpasta', '2.45', { category: 'personalCare' }),
    createItem('Vollkornbrot', '2.75'),
  ],
};
