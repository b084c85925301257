const CYRILLIC_LETTER_PATTERN = /[а-яєіґ]/g;

/** Folding has already reduced й, ё and ї to и, е and і. */
// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', ґ: 'g', д: 'd', е: 'e', є: 'e', ж: 'zh', з: 'z', и: 'i', і: 'i', к: 'k',
  л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'kh', ц: 'ts', ч: 'ch',
  ш: 'sh', щ: 'shch', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'yu', я: 'ya',
};

/** Spells the Ukrainian and Russian letters of `foldedText` in Latin letters. */
export function transliterate(foldedText: string): string {
  return foldedText.replace(CYRILLIC_LETTER_PATTERN, (letter) => LATIN_BY_CYRILLIC[letter]!);
}
