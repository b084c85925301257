import { CATEGORY_KEYS } from '@tallyroll/common/categories';
import { LANGUAGES } from '@tallyroll/common/languages';
import { describe, expect, it } from 'vitest';

import { parseQuestion } from '../../../../server/src/questions/parseQuestion';
import { MESSAGES } from '../../i18n/i18n';

const TOPIC_QUESTIONS = {
  en: 'How much on',
  uk: 'Скільки на',
  ru: 'Сколько на',
  es: 'Cuánto en',
  pt: 'Quanto com',
  de: 'Wie viel für',
  fr: 'Combien en',
  it: 'Quanto per',
};

describe.each(LANGUAGES)('in %s, the server understands', (language) => {
  const { ask, common } = MESSAGES[language];

  it.each(Object.keys(ask.examples))('the example "%s" as in English', (key) => {
    const { itemTerms, ...expectedQuery } = parseQuestion(MESSAGES.en.ask.examples[key]);
    expect(parseQuestion(ask.examples[key])).toEqual({
      ...expectedQuery,
      itemTerms: itemTerms.map(() => expect.any(String)),
    });
  });

  it.each(CATEGORY_KEYS)('the displayed name of %s', (key) => {
    const query = parseQuestion(`${TOPIC_QUESTIONS[language]} ${common.categories[key]}?`);
    expect(query).toMatchObject({ categories: [key], merchants: [], itemTerms: [] });
  });
});
