import { chains } from '@tallyroll/common/categorization/merchantTerms/chains';
import { onlineServices } from '@tallyroll/common/categorization/merchantTerms/onlineServices';
import { suggestItemCategory } from '@tallyroll/common/categorization/suggestItemCategory';
import { tokenizeText } from '@tallyroll/common/text';

import { PhraseTrie } from './PhraseTrie';

/** Brands that people say in a shorter form than a bank statement prints. */
const SPOKEN_BRANDS = `google, steam, paypal, pret, costa, m&s, marks and spencer, sainsbury's, trader joe's,
  nando's, mcdonald's, mcdo, macdo, maccies, el corte inglés, the body shop, la poste, disney+, 99 app, яндекс,
  яндекс такси, нов* пошт*, розетці, красно* и бело*, метро, амазон, нетфлікс, нетфликс, убер, болт, глово, спотіфай, спотифай`;
const CYRILLIC_WORD_PATTERN = /(\p{Script=Cyrillic}{4,}?)[аеиоуыяіє]?(?!\p{L}|\*)/gu;
const CASE_ENDING_PATTERN = /(?<=\p{Script=Cyrillic}{2})(?:ою|ой|ом|ів|ов|[аеиоуыюяі])$/u;
const DICTIONARY_ENDINGS = ['', 'а', 'о'];

let brands: PhraseTrie<true> | undefined;

function createBrandTrie(): PhraseTrie<true> {
  const trie = new PhraseTrie<true>();
  for (const terms of [...Object.values(chains), ...Object.values(onlineServices), SPOKEN_BRANDS]) {
    // Ukrainian and Russian names take case endings.
    trie.addPhrases(terms.replace(CYRILLIC_WORD_PATTERN, '$1*'), true);
  }
  return trie;
}

/** Returns the count of `words` from `index` that name a well-known merchant, or 0. */
export function countBrandWords(words: readonly string[], index: number): number {
  brands ??= createBrandTrie();
  return brands.findPhrase(words, index)?.wordCount ?? 0;
}

export function isKnownBrand(name: string): boolean {
  return countBrandWords(tokenizeText(name), 0) > 0;
}

/** True when `term` contains the name of a common product, in any grammatical case. */
export function isKnownItem(term: string): boolean {
  const stem = term.replace(CASE_ENDING_PATTERN, '');
  const forms = stem === term ? [term] : [term, ...DICTIONARY_ENDINGS.map((ending) => stem + ending)];
  return forms.some((form) => suggestItemCategory(form, null) !== 'other');
}
