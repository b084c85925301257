import { describe, expect, it } from 'vitest';

import { formatItems, parseReceiptText } from '../../../../test/recognition/parseReceiptText';

const PHRASES = {
  language: ['English', 'German', 'French', 'Spanish', 'Italian', 'Portuguese', 'Ukrainian', 'Russian'],
  header: [
    'VAT No GB 123 4567 89',
    'Steuernummer 12/345',
    'SIRET 123456',
    'CIF B12345678',
    'P.IVA 0123',
    'CNPJ 12.345',
    'ФІСКАЛЬНИЙ ЧЕК',
    'КАССОВЫЙ ЧЕК ИНН 7701',
  ],
  coffee: [
    'Coffee',
    'Kaffee',
    'Moka moulu',
    'Cafetera',
    'Miscela',
    'Cafezinho',
    'Кава мелена',
    'Кофе молотый',
  ],
  cheese: ['Cheddar', 'Bergkäse', 'Fromage', 'Queso', 'Formaggio', 'Queijo', 'Бринза', 'Брынза'],
  apples: ['Apples', 'Äpfel', 'Pommes', 'Manzanas', 'Mele rosse', 'Maçãs', 'Яблука', 'Яблоки'],
  total: ['TOTAL', 'SUMME', 'TOTAL', 'TOTAL', 'TOTALE', 'TOTAL', 'СУМА', 'ВСЕГО'],
  amountDue: [
    'BALANCE DUE',
    'ZU ZAHLEN',
    'NET A PAYER',
    'A PAGAR',
    'TOTALE DA PAGARE',
    'VALOR A PAGAR',
    'ДО СПЛАТИ',
    'К ОПЛАТЕ',
  ],
  subtotal: [
    'Subtotal',
    'Zwischensumme',
    'Sous-total',
    'Subtotal',
    'Subtotale',
    'Subtotal',
    'Підсумок',
    'Подытог',
  ],
  grossTotal: [
    'Total before savings',
    'Summe ohne Rabatt',
    'Total avant remises',
    'Total sin descuento',
    'Totale senza sconto',
    'Total sem desconto',
    'Сума без знижки',
    'Итого без скидки',
  ],
  discount: ['Discount', 'Preisvorteil', 'Remise', 'Descuento', 'Sconto', 'Desconto', 'ЗНИЖКА', 'СКИДКА'],
  saving: [
    'You saved',
    'Aktionsersparnis',
    'Economie',
    'Ahorro',
    'Risparmio',
    'Poupança',
    'Економія',
    'Получена скидка',
  ],
  savingsSummary: [
    'Total savings',
    'Sie sparen',
    'Vous avez économisé',
    'Has ahorrado',
    'Hai risparmiato',
    'Você economizou',
    'в т.ч. знижка',
    'Ваша выгода',
  ],
  regularPrice: [
    'Regular price',
    'statt',
    'au lieu de',
    'Precio normal',
    'anziché',
    'Preço normal',
    'Стара ціна',
    'Цена без скидки',
  ],
  netPrice: [
    'Price you pay',
    'Aktionspreis',
    'Prix remisé',
    'Precio final',
    'Prezzo scontato',
    'Valor líquido',
    'Ціна зі знижкою',
    'Стоимость со скидкой',
  ],
  multibuy: [
    '2 for £3',
    '2 für 3',
    '2ème à -50%',
    '2ª unidad',
    '2x1',
    'Leve 2 pague 1',
    'Акція 1+1',
    'Акция 1+1',
  ],
  voucher: [
    'Voucher',
    'Gutschein',
    "Bon d'achat",
    'Cupón',
    'Buono spesa',
    'Vale desconto',
    'Списано бонусів',
    'Списано баллов',
  ],
  loyalty: [
    'Points earned',
    'Guthaben gesammelt',
    'Cagnotte',
    'Saldo acumulado',
    'Saldo punti',
    'Desconto Cartão',
    'Нараховано бонусів',
    'Начислено бонусов',
  ],
  piece: ['ea', 'Stk', 'pce', 'ud', 'pz', 'UN', 'шт', 'шт'],
  kilogram: ['kg', 'kg', 'kg', 'kg', 'kg', 'KG', 'кг', 'кг'],
  deposit: [
    'Bottle deposit',
    'Pfand',
    'Consigne',
    'Envase',
    'Cauzione',
    'Vasilhame',
    'Заставна тара',
    'Залог',
  ],
  depositReturn: [
    'Bottle return',
    'Leergut',
    'Retour consigne',
    'Devolución envase',
    'Reso vuoti',
    'Devolução vasilhame',
    'Повернення тари',
    'Возврат тары',
  ],
  void: ['VOID', 'STORNO', 'ANNULATION', 'ANULACIÓN', 'STORNO', 'CANCELAMENTO', 'СТОРНО', 'СТОРНО'],
  refund: [
    'REFUND',
    'RETOURE',
    'REMBOURSEMENT',
    'DEVOLUCIÓN',
    'RESO MERCE',
    'DEVOLUÇÃO',
    'ПОВЕРНЕННЯ',
    'ВОЗВРАТ ПРИХОДА',
  ],
  tax: ['VAT', 'MwSt', 'TVA', 'IVA', 'IVA', 'ICMS', 'ПДВ', 'НДС'],
  tip: ['Gratuity', 'Trinkgeld', 'Pourboire', 'Propina', 'Mancia', 'Gorjeta', 'Чайові', 'Чаевые'],
  rounding: [
    'Rounding',
    'Rundung',
    'Arrondi',
    'Redondeo',
    'Arrotondamento',
    'Arredondamento',
    'Заокруглення',
    'Округление',
  ],
  cash: ['Cash', 'Bar', 'Espèces', 'Efectivo', 'Contanti', 'Dinheiro', 'Готівка', 'Наличными'],
  change: ['Change', 'Rückgeld', 'Rendu', 'Cambio', 'Resto', 'Troco', 'Решта', 'Сдача'],
};

const PHRASEBOOKS = PHRASES.language.map((_, index) =>
  Object.fromEntries(Object.entries(PHRASES).map(([key, phrases]) => [key, phrases[index]])),
);

describe.each(PHRASEBOOKS)('a receipt in $language', (phrases) => {
  const { coffee, cheese, apples, total, amountDue, subtotal, discount, saving, tax, cash, change } = phrases;
  const toLocalNumbers = (line) =>
    phrases.language === 'English' ? line : line.replace(/(?<=\d)\.(?=\d)/g, ',');
  const parse = (...lines) => parseReceiptText(['Linden', phrases.header, '', ...lines.map(toLocalNumbers)]);
  const cheeseLine = `${cheese} | 3.20`;
  const cheeseItem = `${cheese}: 3.20`;
  const discountedItems = [`${coffee}: 6.00 − 1.50 = 4.50`, cheeseItem];
  const plainItems = [`${coffee}: 6.00`, cheeseItem];

  describe('with a discount to subtract', () => {
    it.each([
      ['a leading minus', `${discount} | -1.50`],
      ['a trailing minus', `${discount} | 1.50-`],
      ['no minus', `${discount} | 1.50`],
      ['a percentage', `${discount} 25% | -1.50`],
      ['only a campaign name', 'Zest Week | -1.50'],
      ['only an article code', '0000318841 | 1.50-'],
    ])('subtracts a line under the item with %s', (_, discountLine) => {
      expect(formatItems(parse(`${coffee} | 6.00`, discountLine, cheeseLine, `${total} | 7.70`))).toEqual(
        discountedItems,
      );
    });

    it('does not count the net line after a discount as an item', () => {
      const receipt = parse(
        `${coffee} | 6.00`,
        `${discount} | -1.50`,
        `${phrases.netPrice} | 4.50`,
        cheeseLine,
        `${total} | 7.70`,
      );
      expect(formatItems(receipt)).toEqual(discountedItems);
    });

    it('derives the discount from a net line alone', () => {
      expect(
        formatItems(parse(`${coffee} | 6.00`, `${phrases.netPrice} | 4.50`, cheeseLine, `${total} | 7.70`)),
      ).toEqual(discountedItems);
    });

    it('gives a line after all items to the product that it names', () => {
      const receipt = parse(
        `${coffee} | 6.00`,
        cheeseLine,
        `${discount} ${coffee} | -1.50`,
        `${total} | 7.70`,
      );
      expect(formatItems(receipt)).toEqual(discountedItems);
    });

    it('gives a line after the subtotal to the item number that it names', () => {
      const receipt = parse(
        `731905 ${coffee} | 6.00`,
        `204417 ${cheeseLine}`,
        `${subtotal} | 9.20`,
        `${discount} 731905 | -1.50`,
        `${total} | 7.70`,
      );
      expect(formatItems(receipt)).toEqual(discountedItems);
    });

    it('gives a multibuy to the last qualifying line', () => {
      const receipt = parse(
        `${apples} | 2.00`,
        `${apples} | 2.00`,
        cheeseLine,
        `${phrases.multibuy} ${apples} | -1.00`,
        `${total} | 6.20`,
      );
      expect(formatItems(receipt)).toEqual([`${apples}: 2.00`, `${apples}: 2.00 − 1.00 = 1.00`, cheeseItem]);
    });

    it('discounts a free item to zero', () => {
      const receipt = parse(`${coffee} | 6.00`, `${discount} 100% | -6.00`, cheeseLine, `${total} | 3.20`);
      expect(formatItems(receipt)).toEqual([`${coffee}: 6.00 − 6.00 = 0.00`, cheeseItem]);
    });

    it.each([
      ['an unsigned amount', [`${subtotal} | 9.20`, `${discount} | 0.92`]],
      ['a bare percentage', ['10% | -0.92']],
      ['a voucher', [`${phrases.voucher} | -0.92`]],
      ['a line after a total before discounts', [`${phrases.grossTotal} | 9.20`, `${discount} | 0.92`]],
    ])('takes %s off the basket', (_, lines) => {
      const receipt = parse(`${coffee} | 6.00`, cheeseLine, ...lines, `${total} | 8.28`);
      expect([receipt.receiptDiscount, receipt.total, formatItems(receipt)]).toEqual([
        '0.92',
        '8.28',
        plainItems,
      ]);
    });

    it('takes off the basket only the part of a discount total that no item explains', () => {
      const receipt = parse(
        `${coffee} | 6.00`,
        `${discount} | -1.50`,
        cheeseLine,
        `${phrases.grossTotal} | 9.20`,
        `${discount} | 2.20`,
        `${total} | 7.00`,
      );
      expect([receipt.receiptDiscount, formatItems(receipt)]).toEqual(['0.70', discountedItems]);
    });
  });

  describe('with a promotional price', () => {
    it.each([
      ['a saving below', [`${coffee} | 4.50`, `${saving} 1.50`]],
      ['a signed discount that the total leaves out', [`${coffee} | 4.50`, `${discount} | -1.50`]],
      ['a regular price below', [`${coffee} | 4.50`, `${phrases.regularPrice} 6.00`]],
      [
        'a regular price and a saving below',
        [`${coffee} | 4.50`, `${phrases.regularPrice} 6.00, ${saving} 1.50`],
      ],
      ['the old and new price on one row', [`${coffee} ${phrases.regularPrice} 6.00 | 4.50`]],
      ['the old and new price on the row below', [coffee, `${phrases.regularPrice} 6.00 | 4.50`]],
      ['columns for the promotional price', [`${coffee} | 1 | 6.00 | 4.50 | 4.50`]],
      ['columns for the saving', [`${coffee} | 1 | 6.00 | 1.50 | 4.50`]],
    ])('records the saving and subtracts nothing for %s', (_, lines) => {
      expect(formatItems(parse(...lines, cheeseLine, `${total} | 7.70`))).toEqual(discountedItems);
    });
  });

  describe('with amounts that are no discounts', () => {
    it.each([
      ['before', [`${phrases.savingsSummary} | -1.50`, `${total} | 7.70`]],
      ['after', [`${total} | 7.70`, `${phrases.savingsSummary} | -1.50`]],
    ])('ignores a savings summary %s the total', (_, lines) => {
      const receipt = parse(`${coffee} | 6.00`, `${discount} | -1.50`, cheeseLine, ...lines);
      expect([receipt.receiptDiscount, formatItems(receipt)]).toEqual(['0.00', discountedItems]);
    });

    it.each([
      ['loyalty credit earned', `${phrases.loyalty} | 0.60`],
      ['a promotion mark without an amount', `* ${discount} *`],
      ['an advertised percentage', `${discount} 20%!`],
    ])('ignores %s', (_, line) => {
      expect(formatItems(parse(`${coffee} | 6.00`, line, cheeseLine, `${total} | 9.20`))).toEqual(plainItems);
    });
  });

  describe('with quantities', () => {
    it.each([
      ['n × p below the amount', [`${coffee} | 6.00`, '3 x 2.00']],
      ['n × p above the name', ['3 x 2.00', `${coffee} | 6.00`]],
      ['n × p below, with the amount', [coffee, '3 x 2.00 | 6.00']],
      ['n × p with the amount on both lines', [`${coffee} | 6.00`, '3 x 2.00 | 6.00']],
      ['p × n beside the name', [`${coffee} | 2.00 x 3 | 6.00`]],
      ['n @ p', [`${coffee} | 6.00`, '3 @ 2.00']],
      ['a unit of count', [`${coffee} | 6.00`, `3 ${phrases.piece} x 2.00`]],
      ['a group price', [coffee, '3 @ 2/4.00 | 6.00']],
      ['a leading count', [`3 ${coffee} | 6.00`]],
    ])('reads %s', (_, lines) => {
      expect(formatItems(parse(cheeseLine, ...lines, `${apples} | 1.10`, `${total} | 10.30`))).toEqual([
        cheeseItem,
        `${coffee}: 3 × 2.00 = 6.00`,
        `${apples}: 1.10`,
      ]);
    });

    it('reads a weight', () => {
      const receipt = parse(
        apples,
        `0.745 ${phrases.kilogram} x 2.99 /${phrases.kilogram} | 2.23`,
        cheeseLine,
        `${total} | 5.43`,
      );
      expect(formatItems(receipt)).toEqual([`${apples}: 0.745 × 2.99 = 2.23`, cheeseItem]);
    });

    it('reads fuel with a three-decimal price', () => {
      expect(formatItems(parse('Diesel B7 | 70.51', '41.50 l x 1.699', `${total} | 70.51`))).toEqual([
        'Diesel B7: 41.5 × 1.699 = 70.51',
      ]);
    });

    it('joins a wrapped name across barcode and tax lines', () => {
      const receipt = parse(
        `${coffee} Arabica Grande Reserva`,
        'Altura 500g',
        '4006381333931',
        '1 x 6.00 | 6.00',
        `${tax} 20% | 1.00`,
        cheese,
        '1 x 3.20 | 3.20',
        `${total} | 9.20`,
      );
      expect(formatItems(receipt)).toEqual([
        `${coffee} Arabica Grande Reserva Altura 500g: 6.00`,
        cheeseItem,
      ]);
    });

    it('keeps deposits and their returns as items', () => {
      const receipt = parse(
        cheeseLine,
        `${phrases.deposit} | 0.25`,
        `${phrases.depositReturn} | -1.00`,
        `${total} | 2.45`,
      );
      expect(formatItems(receipt)).toEqual([
        cheeseItem,
        `${phrases.deposit}: 0.25`,
        `${phrases.depositReturn}: -1.00`,
      ]);
    });

    it.each([
      ['under a heading', [phrases.void, `${coffee} | -6.00`]],
      ['with its keyword alone', [`${phrases.void} | -6.00`]],
      ['without a keyword', [`${coffee} | 6.00-`]],
    ])('removes both lines of a void %s', (_, lines) => {
      expect(formatItems(parse(`${coffee} | 6.00`, ...lines, cheeseLine, `${total} | 3.20`))).toEqual([
        cheeseItem,
      ]);
    });
  });

  describe('with several amounts near the total', () => {
    const parseSummary = (...lines) => parse(`${coffee} | 6.00`, cheeseLine, ...lines);

    it.each([
      ['cash and change follow', [`${total} | 9.20`, `${cash} | 20.00`, `${change} | 10.80`]],
      ['the payment comes first', [`${cash} | 20.00`, `${change} | 10.80`, `${total} | 9.20`]],
      ['a tax table follows', [`${total} | 9.20`, `${tax} 20% | 7.67 | 1.53`, `${total} | 7.67 | 1.53`]],
      ['a conversion follows', [`${total} | 9.20`, `${total} USD | 10.12`]],
      [
        'tips are suggested',
        [`${total} | 9.20`, `${phrases.tip} 15% | 1.38 | 10.58`, `${phrases.tip} 20% | 1.84 | 11.04`],
      ],
      ['it follows an equals sign', [`${total} | =9.20`]],
      ['it stands on the next row', [total, '| 9.20']],
    ])('finds the total when %s', (_, lines) => {
      expect(parseSummary(...lines)).toMatchObject({ total: '9.20', addedTax: '0.00', otherCharges: '0.00' });
    });

    it('adds tax that the total adds', () => {
      expect(parseSummary(`${subtotal} | 9.20`, `${tax} 10% | 0.92`, `${total} | 10.12`)).toMatchObject({
        total: '10.12',
        addedTax: '0.92',
      });
    });

    it('does not add tax that the prices include', () => {
      expect(parseSummary(`${subtotal} | 9.20`, `${tax} 10% | 0.84`, `${total} | 9.20`)).toMatchObject({
        total: '9.20',
        addedTax: '0.00',
      });
    });

    it('adds a tip', () => {
      expect(parseSummary(`${total} | 9.20`, `${phrases.tip} | 1.80`, `${amountDue} | 11.00`)).toMatchObject({
        total: '11.00',
        otherCharges: '1.80',
      });
    });

    it.each([
      ['9.00', '-0.20'],
      ['9.40', '0.20'],
    ])('signs unsigned rounding to %s by the two totals', (roundedTotal, otherCharges) => {
      const receipt = parseSummary(
        `${total} | 9.20`,
        `${phrases.rounding} | 0.20`,
        `${amountDue} | ${roundedTotal}`,
      );
      expect(receipt).toMatchObject({ total: roundedTotal, otherCharges });
    });

    it.each([
      ['negative amounts', [`${coffee} | -6.00`, `${total} | -6.00`]],
      ['a title', [phrases.refund, `${coffee} | 6.00`, `${total} | 6.00`]],
    ])('reads a refund marked by %s', (_, lines) => {
      const receipt = parse(...lines);
      expect([receipt.total, formatItems(receipt)]).toEqual(['-6.00', [`${coffee}: -6.00`]]);
    });
  });
});
