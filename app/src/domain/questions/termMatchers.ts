import { foldText, tokenizeText } from '@tallyroll/common/text';

import { getWordForms } from './getWordForms';
import { getMerchantTokens } from '../merchants/getMerchantKey';
import { normalizeSpelling } from '../merchants/isSimilarMerchant';
import { BUSINESS_WORDS, PARTICLES } from '../merchants/merchantWords';

export type TextMatcher = (text: string) => boolean;

const LETTER = '[a-zа-яєіґœ]';
/** Articles and prepositions inside a term, which receipts and banks often omit. */
const LINKING_WORDS = new Set([...PARTICLES, ...'d l s el la le para pra pour per для'.split(' ')]);
/** The first part of a compound has a vowel: "Wein" ends "Rotwein" but not "Schwein". */
const COMPOUND_MODIFIER = `${LETTER}+[aeiou]${LETTER}+`;
const MIN_COMPOUND_HEAD_LENGTH = 4;
/** A shorter word often starts a compound that is another product: "Milchschokolade". */
const MIN_PREFIX_LENGTH = 6;

function omitWords(words: string[], omittedWords: ReadonlySet<string>): string[] {
  const keptWords = words.filter((word) => !omittedWords.has(word));
  return keptWords.length > 0 ? keptWords : words;
}

/** `word` holds only letters and digits, so it needs no escaping. */
function createWordPattern(word: string): RegExp {
  const alternatives = getWordForms(word);
  if (word.length >= MIN_COMPOUND_HEAD_LENGTH) alternatives.push(COMPOUND_MODIFIER + word);
  if (word.length >= MIN_PREFIX_LENGTH) alternatives.push(`${word}${LETTER}+`);
  return new RegExp(`(?<!${LETTER})(?:${alternatives.join('|')})(?!${LETTER})`);
}

function cacheMatcher(isMatch: TextMatcher): TextMatcher {
  const resultByText = new Map<string, boolean>();
  return (text) => {
    let result = resultByText.get(text);
    if (result === undefined) resultByText.set(text, (result = isMatch(text)));
    return result;
  };
}

/** Returns a matcher for text that has every word of one of `terms`, in any inflection. */
export function createItemMatcher(terms: readonly string[]): TextMatcher {
  const patternLists = terms
    .map((term) => omitWords(tokenizeText(term), LINKING_WORDS).map(createWordPattern))
    .filter((patterns) => patterns.length > 0);
  return cacheMatcher((text) => {
    const foldedText = foldText(text);
    return patternLists.some((patterns) => patterns.every((pattern) => pattern.test(foldedText)));
  });
}

function createNameMatcher(term: string): TextMatcher {
  const termWords = omitWords(tokenizeText(term), LINKING_WORDS);
  const distinctiveWords = getMerchantTokens(term).filter(
    (word) => !LINKING_WORDS.has(word) && !BUSINESS_WORDS.has(word),
  );
  const spellingSets = (distinctiveWords.length > 0 ? distinctiveWords : termWords).map(
    (word) => new Set(getWordForms(word).map(normalizeSpelling)),
  );
  const compactTerm = termWords.join('');
  return (merchant) => {
    const merchantWords = tokenizeText(merchant);
    // Spaces can differ: "Media Markt" and "MediaMarkt Berlin".
    if (compactTerm.length >= MIN_PREFIX_LENGTH && merchantWords.join('').startsWith(compactTerm))
      return true;
    const spellings = [...merchantWords, ...getMerchantTokens(merchant)].map(normalizeSpelling);
    return (
      spellingSets.length > 0 &&
      spellingSets.every((termSpellings) => spellings.some((spelling) => termSpellings.has(spelling)))
    );
  };
}

/** Returns a matcher for merchant names that contain one of `terms`, in any inflection and either script. */
export function createMerchantMatcher(terms: readonly string[]): TextMatcher {
  const matchers = terms.map(createNameMatcher);
  return cacheMatcher((merchant) => matchers.some((isMatch) => isMatch(merchant)));
}
