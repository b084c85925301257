import { describe, expect, it } from 'vitest';

import { formatItems, parseReceiptText } from '../../../../test/recognition/parseReceiptText';

const LAYOUTS = [
  {
    layout: 'a Brazilian NFC-e with figures under each name',
    text: `SUPERMERCADO BOA SAFRA LTDA
CNPJ: 12.345.678/0001-90
Rua das Acácias, 120 - Centro
Documento Auxiliar da Nota Fiscal de Consumidor Eletrônica
# CÓDIGO DESCRIÇÃO | QTD UN | VL UNIT | VL TOTAL
001 7891234500017 LEITE COND 395G
2 UN X 5,49 | 10,98
Desconto no item 1 | -1,00 | 9,98
002 2000417 BANANA PRATA KG
1,235 KG X 6,99 (1,12) | 8,63
003 7891234500024 ARROZ TIPO 1 5KG 1 UN X 24,90 | 24,90
QTD. TOTAL DE ITENS | 3
VALOR TOTAL R$ | 44,51
Descontos R$ | 1,00
VALOR A PAGAR R$ | 43,51
FORMA DE PAGAMENTO | VALOR PAGO R$
Dinheiro | 50,00
Troco R$ | 6,49
Tributos Totais Incidentes (Lei Federal 12.741/2012) | 9,12
NFC-e 004512 Série 1 03/04/2026 10:21:07`,
    fields: {
      store: 'SUPERMERCADO BOA SAFRA LTDA',
      date: '2026-04-03',
      total: '43.51',
      currency: 'BRL',
      receiptDiscount: '0.00',
    },
    items: [
      'LEITE COND 395G: 2 × 5.49 − 1.00 = 9.98',
      'BANANA PRATA KG: 1.235 × 6.99 = 8.63',
      'ARROZ TIPO 1 5KG: 24.90',
    ],
  },
  {
    layout: 'a Brazilian fiscal printer with tax codes',
    text: `PADARIA SOL NASCENTE
CNPJ 12.345.678/0001-90
12/02/2015 08:15:40 CCF:01234
CUPOM FISCAL
ITEM CÓDIGO DESCRIÇÃO QTD.UN.VL UNIT( R$) ST VL ITEM( R$)
001 00000123 PAO FRANCES
0,350KG X 12,00 | T07,00% | 4,20G
002 00000456 SUCO LARANJA 1UN F1 | 6,50G
desconto item 002 | -0,50
TOTAL R$ | 10,20
Dinheiro | 10,20
Val Aprox Tributos: R$ 2,10 (20,59%) Fonte: IBPT`,
    fields: { date: '2015-02-12', total: '10.20', currency: 'BRL' },
    items: ['PAO FRANCES: 0.35 × 12.00 = 4.20', 'SUCO LARANJA: 6.50 − 0.50 = 6.00'],
  },
  {
    layout: 'a Ukrainian fiscal receipt with the quantity above a wrapped name',
    text: `ТОВ "ЗЕЛЕНИЙ КОШИК"
м. Київ, вул. Садова, 12
ПН 123456789012
2 X 41,90
Штрих код 4820000123456
Молоко пастеризоване Лугове 2,5%
пляшка 900г | 83,80 А
Знижка | -12,00 А
0,486 X 289,00
Сир твердий Карпатський ваговий | 140,45 А
УКТЗЕД 2203000100
Пиво світле 0,5л | 32,50 АД
ЗНИЖКА 10,00% | 3,25
ГОТІВКА | 300,00 ГРН
РЕШТА | 58,50 ГРН
СУМА | 241,50
ПДВ А 20,00% | 40,02
Акцизний податок Д 5,00% | 1,39
в т.ч. знижка | 15,25
05-03-2026 18:40:11
ФІСКАЛЬНИЙ ЧЕК`,
    fields: { store: 'ТОВ "ЗЕЛЕНИЙ КОШИК"', date: '2026-03-05', total: '241.50', currency: 'UAH' },
    items: [
      'Молоко пастеризоване Лугове 2,5% пляшка 900г: 2 × 41.90 − 12.00 = 71.80',
      'Сир твердий Карпатський ваговий: 0.486 × 289.00 = 140.45',
      'Пиво світле 0,5л: 32.50 − 3.25 = 29.25',
    ],
  },
  {
    layout: 'a Russian receipt with columns for the discount and the net price',
    text: `ООО "БЕРЁЗКА"
Кассовый чек
Наименование | Цена | Скидка | Цена со скидкой | Кол-во | Итого
*3412345 Творог 5% 200г
НДС 10% | 89.99 | 20.00 | 69.99 * 2 | 139.98
3498765 Бананы 1кг
НДС 20% | 120.00 | 120.00 * 0.850 | 102.00
СКИДКА: 40.00 | ПОДЫТОГ: | 241.98
ОКРУГЛЕНИЕ: 0.98 | ИТОГ: | 241.00
НАЛИЧНЫМИ: 0.00 | ЭЛЕКТРОННЫМИ: | 241.00
ИНН 7701234567 14.02.26 12:01`,
    fields: {
      date: '2026-02-14',
      total: '241.00',
      currency: 'RUB',
      otherCharges: '-0.98',
      receiptDiscount: '0.00',
    },
    items: ['Творог 5% 200г: 2 × 89.99 − 40.00 = 139.98', 'Бананы 1кг: 0.85 × 120.00 = 102.00'],
  },
  {
    layout: 'a Russian receipt with fiscal attributes under each item',
    text: `ИП Соколова А.В.
КАССОВЫЙ ЧЕК / ПРИХОД
Дрель ударная 650 Вт
1 шт x 1 900,00 | =1 900,00
НДС 20% | =316,67
ТОВАР | ПОЛНЫЙ РАСЧЕТ
Сверло 6 мм
2 шт x 85,00 | =170,00
НДС 20% | =28,33
ТОВАР | ПОЛНЫЙ РАСЧЕТ
ИТОГ | =2 070,00
СУММА НДС 20% | =345,00
БЕЗНАЛИЧНЫМИ | =2 070,00`,
    fields: { total: '2070.00', addedTax: '0.00' },
    items: ['Дрель ударная 650 Вт: 1900.00', 'Сверло 6 мм: 2 × 85.00 = 170.00'],
  },
  {
    layout: 'a French hypermarket with departments and a list of discounts',
    text: `HYPER DES LILAS
12 rue des Lilas
Tél : 01.23.45.67.89
TVA DESCRIPTION | QTE x P.U. | MONTANT TTC
>> EPICERIE
5.5% BISCUITS SABLES 200G | 2 x 1.80 | 3.60€
5.5% HUILE OLIVE 75CL | 7.90€
>> CREMERIE
5.5% CAMEMBERT 250G | 2.45€
Total avant remises | 13.95€
Vos remises immédiates
BISCUITS SABLES 2ème à -50% | -0.90€
HUILE OLIVE 75CL | -1.58€
4 ARTICLE(S) TOTAL A PAYER | 11.47€
CB SANS CONTACT | 11.47€
Total éligible TR | 9.02€
Cagnotte fidélité | 0.35€
Le 09/01/2026 à 17h42`,
    fields: { store: 'HYPER DES LILAS', date: '2026-01-09', total: '11.47', currency: 'EUR' },
    items: [
      'BISCUITS SABLES 200G: 2 × 1.80 − 0.90 = 2.70',
      'HUILE OLIVE 75CL: 7.90 − 1.58 = 6.32',
      'CAMEMBERT 250G: 2.45',
    ],
  },
  {
    layout: 'a French restaurant with a tax table above the total',
    text: `LE PETIT ZINC
TABLE 4 | 2 COUVERTS
2 x Plat du jour | 14,50 | 29,00
1 x Carafe rouge | 9,00
TVA 10% | HT 26,36 | TVA 2,64 | TTC 29,00
TVA 20% | HT 7,50 | TVA 1,50 | TTC 9,00
Total HT | 33,86
Total TVA | 4,14
TOTAL TTC | 38,00
Soit 19,00 par couvert`,
    fields: { store: 'LE PETIT ZINC', total: '38.00', addedTax: '0.00', category: 'eatingOut' },
    items: ['Plat du jour: 2 × 14.50 = 29.00', 'Carafe rouge: 9.00'],
  },
  {
    layout: 'a Spanish supermarket with offers after the first total',
    text: `SUPERMERCADOS EL OLIVO, S.A.
CIF A-12345678
FACTURA SIMPLIFICADA 21/03/2026 19:05
Descripción | P. Unit | Importe
2 YOGUR GRIEGO | 1,40 | 2,80
1 BOLSA PAPEL | ,10
1 PLATANO
  0,812 kg | 2,10 €/kg | 1,71
TOTAL COMPRA | 4,61
OFERTAS
YOGUR GRIEGO 2ª UNIDAD | -0,70
TOTAL A PAGAR | 3,91
TARJETA BANCARIA | 3,91
IVA | BASE IMPONIBLE | CUOTA
4% | 3,66 | 0,15
TOTAL | 3,74 | 0,17`,
    fields: { date: '2026-03-21', total: '3.91', currency: 'EUR' },
    items: ['YOGUR GRIEGO: 2 × 1.40 − 0.70 = 2.10', 'BOLSA PAPEL: 0.10', 'PLATANO: 0.812 × 2.10 = 1.71'],
  },
  {
    layout: 'an Argentinian receipt with tax rates in brackets',
    text: `ALMACEN DON TITO SRL
CUIT 30-12345678-9
Inicio de Actividades: 01/03/2004
IVA RESPONSABLE INSCRIPTO
Fecha 08/05/2026 Hora 11:02:10
2,000 x 1.250,00
YERBA SUAVE 500G (21,00) | 2.500,00
GALLETITAS AGUA (21,00) | 890,50
DESCUENTO GALLETITAS (21,00) | -90,50
TOTAL | $ 3.300,00
Efectivo | 4.000,00
Su vuelto | 700,00`,
    fields: { date: '2026-05-08', total: '3300.00', currency: 'ARS' },
    items: ['YERBA SUAVE 500G: 2 × 1250.00 = 2500.00', 'GALLETITAS AGUA: 890.50 − 90.50 = 800.00'],
  },
  {
    layout: 'a Chilean receipt without decimals',
    text: `MINIMARKET LOS ANDES
RUT: 76.123.456-7
BOLETA ELECTRONICA
2 X $1.290
PAN MOLDE BLANCO | $ 2.580
PALTA HASS | $ 3.990
DESCUENTO | $ -500
BOLSA | $ 200
NETO | $ 5.269
IVA | $ 1.001
TOTAL | $ 6.270
EFECTIVO | $ 10.000
VUELTO | $ 3.730`,
    fields: { total: '6270', currency: 'CLP' },
    items: ['PAN MOLDE BLANCO: 2 × 1290 = 2580', 'PALTA HASS: 3990 − 500 = 3490', 'BOLSA: 200'],
  },
  {
    layout: 'a Kuwaiti receipt with three decimals',
    text: `PEARL BAKERY
Salmiya, Kuwait
Date bread | 1.250
Tea
2 x 0.375 | 0.750
Discount | -0.125
TOTAL KWD | 1.875`,
    fields: { total: '1.875', currency: 'KWD' },
    items: ['Date bread: 1.250', 'Tea: 2 × 0.375 − 0.125 = 0.625'],
  },
  {
    layout: 'a Mexican receipt with the quantity in the first column',
    text: `ABARROTES LA LUNA SA DE CV
RFC ALU010203AB1
CANT ARTICULO | PRECIO | TOTAL
2 REFRESCO COLA 600ML | 18.50 | 37.00
0.750 JITOMATE | 32.00 | 24.00
SUBTOTAL | $61.00
TOTAL M.N. | $61.00
EFECTIVO | $100.00
CAMBIO | $39.00
IVA INCLUIDO | $5.10
04/ene/2026 09:15`,
    fields: { date: '2026-01-04', total: '61.00', currency: 'MXN' },
    items: ['REFRESCO COLA 600ML: 2 × 18.50 = 37.00', 'JITOMATE: 0.75 × 32.00 = 24.00'],
  },
  {
    layout: 'an Italian commercial document with a tax rate column',
    text: `MARKET AURORA S.R.L.
P.IVA 01234567890
DOCUMENTO COMMERCIALE
di vendita o prestazione
DESCRIZIONE | IVA | Prezzo(€)
2 x 1,19
PASTA PENNE 500G | 4,00% | 2,38
PROSCIUTTO COTTO | 10,00% | 3,90
SCONTO FIDELITY 30% | 10,00% | 1,17-S
SHOPPER BIO | 22,00% | 0,12
SUBTOTALE | 5,23
TOTALE COMPLESSIVO | 5,23
di cui IVA | 0,36
Pagamento contante | 10,00
Resto | 4,75
Arrotondamento | 0,02
Importo pagato | 5,25
11-04-2026 12:30`,
    fields: { date: '2026-04-11', total: '5.23', currency: 'EUR' },
    items: ['PASTA PENNE 500G: 2 × 1.19 = 2.38', 'PROSCIUTTO COTTO: 3.90 − 1.17 = 2.73', 'SHOPPER BIO: 0.12'],
  },
  {
    layout: 'a US warehouse club with coupons by item number',
    text: `HARBOR WHOLESALE
Tacoma, WA 98402
E 512345 ORG SPINACH | 4.99
1234567 PAPER TOWEL | 21.99 A
E 88123 ALMONDS | 12.49
0000301122 /1234567 | 4.00-A
SUBTOTAL | 35.47
TAX | 1.85
**** TOTAL | 37.32
VISA | 37.32
CHANGE | 0.00
INSTANT SAVINGS | $ 4.00
03/04/2026 14:20`,
    fields: { date: '2026-03-04', total: '37.32', currency: 'USD', addedTax: '1.85' },
    items: ['ORG SPINACH: 4.99', 'PAPER TOWEL: 21.99 − 4.00 = 17.99', 'ALMONDS: 12.49'],
  },
  {
    layout: 'a US supermarket with card savings under net prices',
    text: `VALLEY FOODS
(555) 010-2233
GROCERY
2 QTY TOMATO SOUP | 3.00 F
  Regular Price | 4.58
  Card Savings | 1.58-
PRODUCE
1.52 lb @ $0.69 /lb
WT BANANAS | 1.05 F
CEREAL | 3.49 F
  Regular Price | 4.99
  Card Savings | 1.00-
  Store Coupon | 0.50-
TAX | 0.00
**** BALANCE | 7.54`,
    fields: { total: '7.54', currency: 'USD' },
    items: [
      'TOMATO SOUP: 2 × 2.29 − 1.58 = 3.00',
      'BANANAS: 1.52 × 0.69 = 1.05',
      'CEREAL: 4.99 − 1.50 = 3.49',
    ],
  },
  {
    layout: 'a US store that prints a percentage off the regular price',
    text: `CORNER DRUG
Salem, OR 97301
SHAMPOO | $3.08
  Club 15% off $3.62
ICE CREAM | $3.49
  Saved $0.60 off $4.09
TOTAL | $6.57`,
    fields: { total: '6.57' },
    items: ['SHAMPOO: 3.62 − 0.54 = 3.08', 'ICE CREAM: 4.09 − 0.60 = 3.49'],
  },
  {
    layout: 'a US till with tax and balance on one row',
    text: `GREEN GROCER
OAT MILK | 4.29 B
SOAP BAR | 2.50 T
**** TAX | .21 | BAL | 7.00`,
    fields: { total: '7.00', addedTax: '0.21' },
    items: ['OAT MILK: 4.29', 'SOAP BAR: 2.50'],
  },
  {
    layout: 'a British supermarket with wrapped names and a savings block',
    text: `BRAMLEY STORES
VAT Number: GB 123 4567 89
1 Mature Cheddar Cheese Extra Strong | £4.00
  Block 350g
  Cc £3.25 | -£0.75
2 Sparkling Water 2l | £1.30
  £0.65 each
Subtotal: | £5.30
Savings: | -£0.75
Promotions: | -£0.75
TOTAL: | £4.55
05/02/2026 13:27`,
    fields: { date: '2026-02-05', total: '4.55', currency: 'GBP', receiptDiscount: '0.00' },
    items: [
      'Mature Cheddar Cheese Extra Strong Block 350g: 4.00 − 0.75 = 3.25',
      'Sparkling Water 2l: 2 × 0.65 = 1.30',
    ],
  },
  {
    layout: 'an Australian supermarket with included GST',
    text: `WATTLE GROCERS
TAX INVOICE - ABN 12 345 678 901
Carrots Loose
0.512 kg NET @ $2.50/kg | 1.28
^#Lemonade 1.25L
Qty 2 @ $2.20 each | 4.40
BUY 2 for $3.50 | -0.90
3 SUBTOTAL | $4.78
ROUNDING | $0.02
TOTAL | $4.80
TOTAL includes GST | $0.32`,
    fields: { total: '4.80', currency: 'AUD', otherCharges: '0.02', addedTax: '0.00' },
    items: ['Carrots Loose: 0.512 × 2.50 = 1.28', 'Lemonade 1.25L: 2 × 2.20 − 0.90 = 3.50'],
  },
  {
    layout: 'a Quebec receipt with two added taxes',
    text: `DÉPANNEUR DU PARC
Montréal QC H2X 1Y4
CROUSTILLES | 4,00 FP
LIMONADE | 6,00 FP
SOUS-TOTAL | 10,00
TPS 5% | 0,50
TVQ 9,975% | 1,00
TOTAL | 11,50`,
    fields: { total: '11.50', currency: 'CAD', addedTax: '1.50' },
    items: ['CROUSTILLES: 4.00', 'LIMONADE: 6.00'],
  },
  {
    layout: 'a Malaysian invoice with names under the figures',
    text: `BINTANG HARDWARE SDN BHD
(123456-A)
Date: 02/03/2018
Item | Qty | S/Price | Amount
1432 | 3 | 2.12 | 6.36
COTTON GLOVE
2210 | 1 | 10.60 | 10.60
SPRAY PAINT
Total Qty: | 4 | 16.96
Total Sales (Excluding GST) : | 16.00
Total GST : | 0.96
Rounding : | -0.01
Total Sales (Inclusive of GST) : | 16.95
GST SUMMARY
SR | 6 | 16.00 | 0.96
Total : | 16.00 | 0.96`,
    fields: { store: 'BINTANG HARDWARE SDN BHD', date: '2018-03-02', total: '16.95', currency: 'MYR' },
    items: ['COTTON GLOVE: 3 × 2.12 = 6.36', 'SPRAY PAINT: 10.60'],
  },
  {
    layout: 'a German supermarket with a discount below the deposit',
    text: `Getränke Sommer
Steuernummer 12/345/67890
Mineralwasser | 0,89 x 6 | 5,34 B
Pfand | 0,25 x 6 | 1,50 B
Rabatt 20% | -1,07
Gurken | 0,79 A
SUMME EUR | 6,56`,
    fields: { total: '6.56', currency: 'EUR' },
    items: ['Mineralwasser: 6 × 0.89 − 1.07 = 4.27', 'Pfand: 6 × 0.25 = 1.50', 'Gurken: 0.79'],
  },
  {
    layout: 'a German fuel receipt with the volume and price on separate lines',
    text: `Tankstelle Nord
* 40,00 Liter Säule 3 *
*Super E10 | 68,36 EUR*
1,709 EUR/Liter
Gesamtbetrag | 68,36 EUR`,
    fields: { total: '68.36', category: 'transport' },
    items: ['Super E10: 40 × 1.709 = 68.36'],
  },
  {
    layout: 'a French pump ticket with the amount only as the total',
    text: `STATION DU PONT
SIRET 123 456 789
Gazole
Quantité = 30,50 L
Prix unit. = 1,679 EUR
MONTANT TTC | 51,21 EUR`,
    fields: { total: '51.21' },
    items: ['Gazole: 30.5 × 1.679 = 51.21'],
  },
  {
    layout: 'a US pump ticket with three-decimal figures in the price column',
    text: `FUELSTOP
Salem, OR 97301
Unleaded
Gallons | 10.512
Price/Gal | $3.459
Fuel Sale | $36.36
Credit | $36.36`,
    fields: { store: 'Fuelstop', total: '36.36' },
    items: ['Unleaded: 10.512 × 3.459 = 36.36'],
  },
  {
    layout: 'a US supermarket that repeats a promotion as a saving',
    text: `PALM MARKET
Miami, FL 33101
OAT CEREAL | 4.99 F
Promotion | -2.50 F
You Saved 2.50
BREAD
1 @ 2 FOR 5.00 | 2.50 F
You Saved 1.09
Order Total | 4.99`,
    fields: { total: '4.99' },
    items: ['OAT CEREAL: 4.99 − 2.50 = 2.49', 'BREAD: 3.59 − 1.09 = 2.50'],
  },
  {
    layout: 'a Portuguese supermarket with savings in brackets',
    text: `MERCADO DA VILA
NIF 500000000
ARROZ AGULHA 1KG | 1,29
  Poupança Imediata | (0,30)
BANANA | 1,105 X 1,15 | 1,27
TOTAL | 2,56
TOTAL POUPANÇA | (0,30)
TOTAL A PAGAR | 2,26
Multibanco | 2,26`,
    fields: { total: '2.26', currency: 'EUR' },
    items: ['ARROZ AGULHA 1KG: 1.29 − 0.30 = 0.99', 'BANANA: 1.105 × 1.15 = 1.27'],
  },
  {
    layout: 'a Swiss restaurant with a euro conversion',
    text: `Gasthaus Alpenblick
CHE-123.456.789 MWST
2x Rösti | à 18.50 CHF | 37.00
1x Apfelsaft | à 5.00 CHF | 5.00
Total: CHF | 42.00
Incl. 8.1% MwSt 42.00 CHF: 3.15
Entspricht in Euro 44.10 EUR`,
    fields: { total: '42.00', currency: 'CHF' },
    items: ['Rösti: 2 × 18.50 = 37.00', 'Apfelsaft: 5.00'],
  },
  {
    layout: 'a restaurant bill in whole roubles',
    text: `Кафе "Причал"
Гостевой счет
Блюдо | Кол-во | Сумма
Борщ | 2 | 700
Морс клюквенный | 1 | 150
Пельмени | 1 | 1 050
Итого к оплате: | 1 900`,
    fields: { total: '1900.00', currency: 'RUB' },
    items: ['Борщ: 2 × 350.00 = 700.00', 'Морс клюквенный: 150.00', 'Пельмени: 1050.00'],
  },
];

describe.each(LAYOUTS)('$layout', ({ text, fields, items }) => {
  const receipt = parseReceiptText(text.split('\n'));

  it('has its fields read', () => {
    expect(receipt).toMatchObject(fields);
  });

  it('has its items read', () => {
    expect(formatItems(receipt)).toEqual(items);
  });
});
