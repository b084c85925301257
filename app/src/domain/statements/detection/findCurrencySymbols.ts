import { findCurrencyCandidates } from '@tallyroll/common/currencySymbols';

const SYMBOL_OR_WORD_PATTERN = /[A-Za-zÀ-žА-яЄІЇєії]{3,}|[A-Z]{0,2}\$|[€£₴₽¥₹₩₺₸₪]/g;
/** ISO codes that are also words or names, and the currency words with another common meaning. */
const HOMONYMS = new Set(
  'ALL TOP TRY CUP MAD GEL SOS BOB BAM PEN RON MOP DOP PESO LEI YEN STERLING FRANKEN SOLES'.split(' '),
);

/** Returns the currency symbols, codes and words in free text. */
export function findCurrencySymbols(text: string): string[] {
  return (text.match(SYMBOL_OR_WORD_PATTERN) ?? []).filter(
    (token) => !HOMONYMS.has(token.toUpperCase()) && findCurrencyCandidates(token).length > 0,
  );
}
