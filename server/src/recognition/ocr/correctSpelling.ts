import { getText, UNREAD_INK, type Reading } from './reading';

/** A global pattern that matches one character, and its replacement. An empty replacement deletes it. */
type SpellingRule = [pattern: RegExp, replacement: string];

/** Tells 0 from O and 1 from l by their neighbours, as many receipt fonts do not. Each comment gives examples. */
const GENERAL_RULES: SpellingRule[] = [
  [new RegExp(UNREAD_INK, 'g'), ''],
  [/×/g, 'x'],
  [/(?<=\dО?)[Оо]/g, '0'], // 4ООг, with a Cyrillic О
  [/(?<=\d[.,]?[Oo]?)[Oo](?=[Oo]?\d)/g, '0'], // 1O5
  [/(?<=\d[.,][OoОо]?|[.,]\d)[OoОо](?![^\P{L}OoОо])/gu, '0'], // 2,5O but not 1.5OZ
  [/(?<!\p{L})[OoОо](?=[.,]\d\d)/gu, '0'], // O,50
  [/(?<=(?<!\d)[a-z]{2}0?)0(?=0?[a-z])/g, 'o'], // Cho0se
  [/(?<=\b[A-Z][A-Z0]*)0(?=[A-Z0]*[A-Z]0?(?![\dA-Z]))/g, 'O'], // C0LA
  [/(?<=\b[A-Z][A-Z0]*[A-Z])0(?![\d.,])/g, 'O'], // POLL0 but not EUR0.50
  [/(?<![\w.,])0(?=[A-Za-z]{3})/g, 'O'], // 0liven
  [/(?<=(?<!\d)[A-Za-z][a-z]1?)1(?=1?[a-z-]|1\b)/g, 'l'], // Gri11
  [/(?<=\d ?\/|\d )1(?=bs?\b)/g, 'l'], // 0.83 1b
  // Tesseract reads the А of many receipt fonts as Д, which does not occur between these consonants.
  [/(?<=[БВГДЖЗКМПСТФХЦЧШ])Д(?=[БГДЖЗКЛНПСТФХЦЧШ])|(?<=[КЧ])Д(?!\p{L})/gu, 'А'],
];

/** Restores the letters of Russian that the Ukrainian model lacks or replaces with its own. */
const RUSSIAN_RULES: SpellingRule[] = [
  [/ь(?=ы)/giu, ''],
  [/ь(?=[іїийх]|ми?(?!\p{L}))/giu, 'ы'],
  [/(?<=ы)[іїи]/giu, ''],
  [/(?<!\p{L})(є|з(?=лек|ко|кс|нер|ск|то))/giu, 'э'],
  [/є/giu, 'е'],
  // The legal forms АО, ЗАО, ОАО and ПАО, before a quoted name.
  [/(?<=(?<!\p{L})[ЗОП]?)[ДЛ](?=О ?["«])/gu, 'А'],
  [/(?<=\p{L})[ії]/giu, 'и'],
];

function applyRule(reading: Reading, [pattern, replacement]: SpellingRule): Reading {
  const indexes = new Set([...getText(reading).matchAll(pattern)].map(({ index }) => index));
  return reading.flatMap((character, index) => {
    if (!indexes.has(index)) return character;
    const text = /\p{Lu}/u.test(character.text) ? replacement.toUpperCase() : replacement;
    return text ? { ...character, text } : [];
  });
}

export function correctSpelling(reading: Reading, isRussian: boolean): Reading {
  return [...GENERAL_RULES, ...(isRussian ? RUSSIAN_RULES : [])].reduce(applyRule, reading);
}
