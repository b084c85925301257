/** Regular expression sources for the short marks that stand beside numbers. All need the flags `iu`. */

/** Units of weight and volume. OCR reads "lb" as "1b" and "kg" as "k9". */
export const MEASURE_UNIT =
  '(?:k[g9q]s?|[l1i]bs?|oz|gr?|ml|cl|lts?|ltrs?|lit(?:er|re|ro|ri)s?|l|gal(?:lons?)?|k[rг]|к[гr]|гр?|мл|л)';

export const PIECE_UNIT =
  '(?:st[uü]ck|stk?|pcs?|qty|pkts?|pce|pz|ea|each|units?|unid|und?|uds?|u|cx|pct|шт|wt|уп|пач|бут|порц)';

export const UNIT = `(?:${MEASURE_UNIT}|${PIECE_UNIT})(?!\\p{L})\\.?`;

export const CURRENCY_MARK =
  '(?:[$€£₴₽¥₹₩]|r\\$|(?<!\\p{L})(?:euro?|usd|gbp|chf|cad|aud|uah|rub|myr|r[mp]|rs|fr|грн|руб|р)(?!\\p{L})\\.?)';

export const MULTIPLICATION_SIGN = '(?:[×*@]|(?<!\\p{L})(?:[xх]|à|at)(?!\\p{L}))';
