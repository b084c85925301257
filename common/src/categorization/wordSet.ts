import { tokenizeText } from '../text';

/** Returns the folded words of a list that is separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(tokenizeText(words));
}
