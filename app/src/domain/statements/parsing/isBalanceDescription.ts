import { foldText } from '@tallyroll/common/text';

import { createMatcher, splitPhrases, toKeywordText } from '../keywords';
import { BALANCE_PHRASES } from './rowKeywords';

const PREFIX_LENGTH = 5;
const LEADING_MARKS = '|*=( -';

const phrases = splitPhrases(BALANCE_PHRASES);
const startsWithBalancePhrase = createMatcher(phrases.map((phrase) => `^${phrase}`).join(','));
/** Rules out almost every description with one lookup. */
const prefixes = new Set(
  phrases.map((phrase) => phrase.slice(0, PREFIX_LENGTH)).flatMap((prefix) => [prefix, foldText(prefix)]),
);

/** True for "Opening balance", "SALDO DO DIA" and the like, which banks list as dated rows. */
export function isBalanceDescription(description: string): boolean {
  const start = LEADING_MARKS.includes(description.charAt(0))
    ? description.replace(/^[|*=( -]+/, '')
    : description;
  return (
    prefixes.has(start.slice(0, PREFIX_LENGTH).toLowerCase()) &&
    startsWithBalancePhrase(toKeywordText(description))
  );
}
