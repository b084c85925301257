import { isCurrencyCode } from './currencies';
import { foldText } from './text';

/** Pairs of space-separated symbols and the ISO 4217 codes that they can mean, the most likely first. */
const SYMBOL_TABLE: readonly (readonly [symbols: string, currencies: string])[] = [
  ['€ euro euros евро євро', 'EUR'],
  ['$', 'USD CAD AUD MXN NZD SGD HKD ARS CLP COP UYU'],
  ['dollar dollars dólar dólares dollaro dollari', 'USD CAD AUD NZD SGD HKD'],
  ['us$ $us u$s u$d дол долл долар доларів долари доллар долларов доллары', 'USD'],
  ['c$ ca$ can$ $ca', 'CAD'],
  ['a$ au$ $au', 'AUD'],
  ['nz$ $nz', 'NZD'],
  ['s$ sg$', 'SGD'],
  ['hk$', 'HKD'],
  ['nt$', 'TWD'],
  ['mx$ mex$ mxp', 'MXN'],
  ['rd$', 'DOP'],
  ['$u', 'UYU'],
  ['peso pesos', 'MXN ARS CLP COP UYU DOP'],
  ['r$ reais', 'BRL'],
  ['s/ soles', 'PEN'],
  // "Â£" is a pound sign that was encoded as UTF-8 twice.
  ['£ Â£ £gb sterling', 'GBP'],
  ['₴ грн гривня гривні гривень гривна гривны гривен hryvnia', 'UAH'],
  ['₽ р руб рубль рубля рубли рублей рублях rur', 'RUB'],
  ['fr sfr franken', 'CHF'],
  ['zł zl', 'PLN'],
  ['kč', 'CZK'],
  ['ft', 'HUF'],
  ['lei', 'RON MDL'],
  ['kr', 'SEK NOK DKK ISK'],
  ['₺ tl', 'TRY'],
  ['¥ ￥', 'JPY CNY'],
  ['円 jp¥ yen', 'JPY'],
  ['元 cn¥ rmb', 'CNY'],
  ['₩ 원', 'KRW'],
  ['₹', 'INR'],
  ['rs', 'INR PKR LKR NPR'],
  ['rm', 'MYR'],
  ['rp', 'IDR'],
  ['฿', 'THB'],
  ['₫', 'VND'],
  ['₱', 'PHP'],
  ['₪', 'ILS'],
  ['₸ тг тенге', 'KZT'],
  ['₾', 'GEL'],
  ['₼', 'AZN'],
  ['֏', 'AMD'],
  ['₦', 'NGN'],
  ['₡', 'CRC'],
  ['₲', 'PYG'],
];

const currenciesBySymbol = new Map(
  SYMBOL_TABLE.flatMap(([symbols, currencies]) =>
    symbols.split(' ').map((symbol) => [foldText(symbol), currencies.split(' ')] as const),
  ),
);

/**
 * Returns the ISO 4217 codes that `symbol` can mean, the most likely first, or none.
 * `symbol` is one sign, local word or ISO code in any letter case: "€", "грн.", "usd".
 * Some codes are also words ("all", "top"), so a caller that scans prose must filter its tokens.
 */
export function findCurrencyCandidates(symbol: string): readonly string[] {
  const key = foldText(symbol).replace(/\s|\.$/g, '');
  const code = key.toUpperCase();
  return currenciesBySymbol.get(key) ?? (isCurrencyCode(code) ? [code] : []);
}
