import { type Language, LANGUAGES } from '@tallyroll/common/languages';

import { ALL_LANGUAGES_TABLE, buildTable, VOCABULARIES } from './keywordTables';
import { listPhrases, splitWords } from './skeleton';

const tableByLanguage = new Map(
  LANGUAGES.map((language) => [language, buildTable([VOCABULARIES[language]])]),
);

/** Scores each language by the length of its keywords in `texts`. A shared keyword is split between its languages. */
export function scoreLanguages(texts: string[]): Map<Language, number> {
  const skeletons = new Set<string>();
  for (const words of texts.map(splitWords)) {
    for (const index of words.keys()) {
      for (const { skeleton } of listPhrases(words, index)) {
        if (skeleton.length > 2 && ALL_LANGUAGES_TABLE.has(skeleton)) skeletons.add(skeleton);
      }
    }
  }
  const scores = new Map(LANGUAGES.map((language) => [language, 0]));
  for (const skeleton of skeletons) {
    const languages = LANGUAGES.filter((language) => tableByLanguage.get(language)!.has(skeleton));
    for (const language of languages) {
      scores.set(language, scores.get(language)! + (skeleton.length - 2) / languages.length);
    }
  }
  return scores;
}
