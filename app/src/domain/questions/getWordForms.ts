const MIN_LATIN_STEM_LENGTH = 3;
const MIN_CYRILLIC_STEM_LENGTH = 2;
const CYRILLIC_PATTERN = /[а-яєі]/;

/** The endings of one declension or plural, folded. A hyphen stands for no ending. */
const LATIN_ENDING_SETS = ['- s es x', '- e n en er', 'y ies', 'o i', 'a e', 'e i', 'm ns'];
/** Portuguese "pão" has a stem of one letter. */
const NASAL_ENDING_SET = 'ao oes aes';
const CYRILLIC_ENDING_SETS = [
  '- а я у ю е є и ы і о ь ом ем ои еи ою ею ам ям ах ях ами ями ов ев ів',
  'ии ыи іи ои ая яя ое ее ую юю ие ые а е і у ого ому их ых им ым ою',
  // Ukrainian changes the last consonant in the locative: "Розетка", "на Розетці".
  'ка ку ки ці ок',
  'га гу ги зі',
];

function applyEndings(word: string, endingSet: string, minStemLength: number): string[] {
  const endings = endingSet.split(' ').map((ending) => ending.replace('-', ''));
  return endings
    .filter((ending) => word.endsWith(ending) && word.length - ending.length >= minStemLength)
    .flatMap((ending) => endings.map((other) => word.slice(0, word.length - ending.length) + other));
}

/** Returns `foldedWord` with its possible plurals and cases. Many are not real words, and so match nothing. */
export function getWordForms(foldedWord: string): string[] {
  const forms = CYRILLIC_PATTERN.test(foldedWord)
    ? CYRILLIC_ENDING_SETS.flatMap((endings) => applyEndings(foldedWord, endings, MIN_CYRILLIC_STEM_LENGTH))
    : LATIN_ENDING_SETS.flatMap((endings) => applyEndings(foldedWord, endings, MIN_LATIN_STEM_LENGTH));
  return [...new Set([foldedWord, ...forms, ...applyEndings(foldedWord, NASAL_ENDING_SET, 1)])];
}
