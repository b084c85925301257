import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { cleanMerchantName } from './cleanMerchantName';

describe('cleanMerchantName', () => {
  it.each([
    'CARD PAYMENT TO LUMO VERDE ON 12 JAN',
    'PURCHASE AUTHORIZED ON 03/02 LUMO VERDE SAN DIEGO CA S3812 CARD 9921',
    'SEPA-Lastschrift Lumo Verde GmbH & Co. KG',
    'Kartenzahlung · LUMO VERDE SAGT DANKE//Berlin/DE',
    'CARTE 02/03/26 LUMO VERDE CB*9921',
    'PAIEMENT CB 0203 LUMO VERDE PARIS',
    'COMPRA TARJ. 5540XXXXXXXX9921 LUMO VERDE S.L.',
    'Compra no débito - Lumo Verde - Parcela 2/12',
    'PAGAMENTO POS LUMO VERDE MILANO IT',
    'Оплата товарів ТОВ "LUMO VERDE" Київ UA',
    'Покупка LUMO VERDE MOSCOW RUS',
    'SQ *LUMO VERDE #12',
    'PAYPAL *LUMO VERDE 4029357733',
    'SumUp *Lumo Verde',
    'Lumo Verde · Invoice 2291',
  ])('extracts the payee from "%s"', (description) => {
    expect(cleanMerchantName(description)).toBe('Lumo Verde');
  });

  it.each([
    ['WWW.LUMO.COM*2K4AB9', 'Lumo'],
    ["JOE'S BBQ", "Joe's BBQ"],
    ['H&M 0412', 'H&M'],
    ['7-ELEVEN 20412', '7-Eleven'],
    ["L'ATELIER DU PAIN", "L'Atelier du Pain"],
    ['СІМЕЙНА КОМОРА', 'Сімейна Комора'],
  ])('formats "%s" as "%s"', (description, expected) => {
    expect(cleanMerchantName(description)).toBe(expected);
  });

  it.each(['Card Factory', 'Café de Paris', 'iFood', 'Studio 54', 'Kartenzahlung', '****9921'])(
    'leaves "%s" unchanged',
    (description) => {
      expect(cleanMerchantName(description)).toBe(description);
    },
  );

  it('never returns a blank name', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (description) => {
        expect(cleanMerchantName(description).trim()).not.toBe('');
      }),
    );
  });

  it('gives one name to every branch of a store', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 1e9 }), (storeNumber) => {
        expect(cleanMerchantName(`POS LUMO VERDE ${storeNumber}`)).toBe('Lumo Verde');
      }),
    );
  });
});
