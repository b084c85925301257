const MASK = '••••';
const VISIBLE_CHARACTER_COUNT = 4;

const SEPARATOR = '[\\s\\u2010-\\u2015\\u2212-]';
const SEPARATOR_PATTERN = new RegExp(SEPARATOR, 'g');

/** Each IBAN starts with a country code and two check digits, and has at least 11 more characters. */
const COMPACT_IBAN = `[a-z]{2}\\d{2} ?(?=[a-z]{0,8}\\d)[a-z0-9]{11,}`;
/** Groups of four. After the bank code each has a digit, which tells it from a word that follows. */
const GROUP_WITH_DIGIT = `${SEPARATOR}+(?=[a-z]{0,3}\\d)[a-z0-9]{1,4}(?![a-z0-9])`;
const GROUPED_IBAN = `[a-z]{2}\\d{2}${SEPARATOR}+[a-z0-9]{4}(?:${GROUP_WITH_DIGIT}){2,}`;

const IBAN_PATTERN = new RegExp(`${COMPACT_IBAN}|${GROUPED_IBAN}`, 'gi');
const DIGIT_RUN_PATTERN = new RegExp(`\\d(?:${SEPARATOR}*\\d){11,}`, 'g');

/** Returns the index of each character of `text` that belongs to an IBAN or to a long run of digits. */
function findSensitiveIndexes(text: string): Set<number> {
  const indexes = new Set<number>();
  // Matches can overlap, as when a reference like "AB12" precedes a card number, so each pattern sees all text.
  for (const match of [...text.matchAll(IBAN_PATTERN), ...text.matchAll(DIGIT_RUN_PATTERN)]) {
    for (let offset = 0; offset < match[0].length; offset++) indexes.add(match.index + offset);
  }
  return indexes;
}

/** Replaces each IBAN and each run of 12 or more digits with "••••" and its last 4 characters. */
export function maskAccountNumbers(text: string): string {
  const sensitiveIndexes = findSensitiveIndexes(text);
  let maskedText = '';
  let number = '';
  for (let index = 0; index < text.length; index++) {
    if (!sensitiveIndexes.has(index)) {
      maskedText += text[index];
      continue;
    }
    number += text[index];
    if (sensitiveIndexes.has(index + 1)) continue;
    maskedText += MASK + number.replace(SEPARATOR_PATTERN, '').slice(-VISIBLE_CHARACTER_COUNT);
    number = '';
  }
  return maskedText;
}
