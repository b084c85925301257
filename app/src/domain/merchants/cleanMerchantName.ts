import { ACRONYMS, PARTICLES } from './merchantWords';
import { parseDescription } from './parseDescription';

const BLANK_NAME = '—';
const DOMAIN_PATTERN = /^www\.|\.(?:com|net|org|co|io|de|fr|es|it|ua|ru|br)(?:[./].*)?$/gi;
const SHORT_CONSONANT_WORD_PATTERN = /^[b-df-hj-np-tv-xz&\d]{2,4}$|^.&.$/;
const INNER_INITIAL_PATTERN = /[-./']/;
/** The first letter of a word, or of its part after a hyphen, a full stop, a slash or an elided article. */
const INITIAL_PATTERN = /(?:^[dlo]'|^|[-./])./g;

function capitalizeWord(word: string, index: number): string {
  if (index > 0 && PARTICLES.has(word)) return word;
  if (ACRONYMS.has(word) || SHORT_CONSONANT_WORD_PATTERN.test(word)) return word.toUpperCase();
  if (!INNER_INITIAL_PATTERN.test(word)) return word.charAt(0).toUpperCase() + word.slice(1);
  return word.replace(INITIAL_PATTERN, (initial) => initial.toUpperCase());
}

/** Mixed case is the merchant's own spelling, so only a name in one case is changed. */
function formatName(name: string): string {
  const lowerCaseName = name.toLowerCase();
  if (name !== lowerCaseName && name !== name.toUpperCase()) return name;
  return lowerCaseName.split(' ').map(capitalizeWord).join(' ');
}

const removeDomain = (word: string) => (word.includes('.') && word.replace(DOMAIN_PATTERN, '')) || word;

/**
 * Returns the display name of the payee: "CARD PAYMENT TO TESCO STORES 3297" becomes "Tesco Stores".
 * A description without a payee, such as "KARTENZAHLUNG", is returned whole. The result is never empty.
 */
export function cleanMerchantName(description: string): string {
  const name = parseDescription(description)?.nameWords.map(removeDomain).join(' ') ?? description.trim();
  return formatName(name) || BLANK_NAME;
}
