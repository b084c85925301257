import { describe, expect, it } from 'vitest';

import { hasRefundKeyword, hasTransferKeyword } from './descriptionKeywords';

describe('hasRefundKeyword', () => {
  it.each([
    'Refund Lumo',
    'Повернення коштів',
    'Возврат покупки',
    'DEVOLUCION',
    'Estorno',
    'Rückerstattung',
    'AVOIR LUMO',
    'Rimborso',
  ])('recognises "%s"', (description) => {
    expect(hasRefundKeyword(description)).toBe(true);
  });

  it.each(['Tax refund', 'Steuererstattung', 'Lumo Resort'])('rejects "%s"', (description) => {
    expect(hasRefundKeyword(description)).toBe(false);
  });
});

describe('hasTransferKeyword', () => {
  it.each([
    'Top-up',
    'PAYMENT - THANK YOU',
    'Переказ',
    'Перевод между счетами',
    'Traspaso',
    'Pagamento de fatura',
    'UEBERTRAG',
    'VIR SEPA',
    'Giroconto',
  ])('recognises "%s"', (description) => {
    expect(hasTransferKeyword(description)).toBe(true);
  });

  it.each(['Transfer fee', 'Поповнення мобільного', 'Virginia Books'])('rejects "%s"', (description) => {
    expect(hasTransferKeyword(description)).toBe(false);
  });
});
