const MASK = '••••';
const VISIBLE_CHARACTER_COUNT = 4;
const MIN_IBAN_DIGIT_COUNT = 6;

const SEPARATOR = '[\\s\\u2010-\\u2015\\u2212-]';
const SEPARATOR_PATTERN = new RegExp(SEPARATOR, 'g');
const DIGIT_RUN_PATTERN = new RegExp(`\\d(?:${SEPARATOR}*\\d){11,}`, 'g');
/** A country code, two check digits, then 11 to 30 letters or digits, compact or in groups. */
const IBAN_PATTERN = new RegExp(`[a-z]{2} ?\\d{2}(?:${SEPARATOR}*[a-z0-9]){11,30}`, 'gi');
/** Words that follow an IBAN also match IBAN_PATTERN. They are the trailing groups without a digit. */
const TRAILING_WORDS_PATTERN = new RegExp(`(?:${SEPARATOR}+[a-z]+)+$`, 'i');

function maskNumber(number: string): string {
  return MASK + number.replace(SEPARATOR_PATTERN, '').slice(-VISIBLE_CHARACTER_COUNT);
}

function maskIban(candidate: string): string {
  const iban = candidate.replace(TRAILING_WORDS_PATTERN, '');
  const digitCount = iban.replace(/\D/g, '').length;
  if (digitCount < MIN_IBAN_DIGIT_COUNT) return candidate;
  return maskNumber(iban) + candidate.slice(iban.length);
}

/** Replaces each IBAN and each run of 12 or more digits with "••••" and its last 4 characters. */
export function maskAccountNumbers(text: string): string {
  return text.replace(IBAN_PATTERN, maskIban).replace(DIGIT_RUN_PATTERN, maskNumber);
}
